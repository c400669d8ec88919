import type { Reminder } from '@quadhop/domain/passes/reminders';

import type {
  PassServices,
  PermissionSource,
  QrCameraProps,
} from '../services/passes/pass-services';
import type { PermissionStatus } from '../services/services';

interface TestPermission extends PermissionSource {
  permission: PermissionStatus;
  /** What the member answers to the system prompt. */
  promptAnswer: PermissionStatus;
}

export type TestPassServices = PassServices & {
  push: TestPermission & { reminders: Reminder[]; openNotification(eventId: string): void };
  camera: TestPermission & { Preview: jest.Mock<null, [QrCameraProps]> };
  display: { isAwake: boolean; isBright: boolean };
};

function createTestPermission(): TestPermission {
  return {
    permission: 'granted',
    promptAnswer: 'granted',
    async getPermission() {
      return this.permission;
    },
    async requestPermission() {
      this.permission = this.promptAnswer;
      return this.permission;
    },
  };
}

function createTestPush(): TestPassServices['push'] {
  const listeners = new Set<(eventId: string) => void>();
  let launchEventId: string | null = null;
  return {
    ...createTestPermission(),
    reminders: [],
    register: async () => 'test-push-token',
    onReceive(onOpen) {
      if (launchEventId) onOpen(launchEventId);
      listeners.add(onOpen);
      return () => listeners.delete(onOpen);
    },
    openNotification(eventId) {
      if (listeners.size === 0) launchEventId = eventId;
      for (const listener of listeners) listener(eventId);
    },
    async setReminders(reminders) {
      this.reminders = reminders;
    },
    async cancelAllReminders() {
      this.reminders = [];
    },
  };
}

function createTestDisplay(): TestPassServices['display'] {
  return {
    isAwake: false,
    isBright: false,
    keepAwake() {
      this.isAwake = true;
      return () => (this.isAwake = false);
    },
    maximizeBrightness() {
      this.isBright = true;
      return () => (this.isBright = false);
    },
  };
}

export function createTestPassServices(): TestPassServices {
  return {
    push: createTestPush(),
    camera: { ...createTestPermission(), Preview: jest.fn((_props: QrCameraProps) => null) },
    display: createTestDisplay(),
    calendar: { addEntry: jest.fn(async () => 'saved') },
  };
}
