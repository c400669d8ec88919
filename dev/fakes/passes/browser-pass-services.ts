import type {
  PassServices,
  PermissionSource,
} from '@quadhop/frontend/services/passes/pass-services';
import type { PermissionStatus } from '@quadhop/frontend/services/services';

import { FakeCameraPreview } from './camera-preview';
import { FAKE_STORAGE_KEYS } from './storage-keys';

/** The permission is granted unless its `localStorage` entry holds another status. */
function createFakePermission(storageKey: string): PermissionSource {
  const getPermission = async (): Promise<PermissionStatus> =>
    (localStorage.getItem(storageKey) as PermissionStatus | null) ?? 'granted';
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) !== 'blocked') localStorage.removeItem(storageKey);
      return getPermission();
    },
  };
}

/** Stand-ins for the browser preview. What a phone would schedule or save goes to `localStorage`. */
export const browserPassServices: PassServices = {
  push: {
    ...createFakePermission(FAKE_STORAGE_KEYS.notificationPermission),
    register: async () => 'browser-preview',
    onReceive(onOpen) {
      const eventId = localStorage.getItem(FAKE_STORAGE_KEYS.openedReminder);
      localStorage.removeItem(FAKE_STORAGE_KEYS.openedReminder);
      if (eventId) onOpen(eventId);
      return () => undefined;
    },
    setReminders: async (reminders) =>
      localStorage.setItem(FAKE_STORAGE_KEYS.reminders, JSON.stringify(reminders)),
    cancelAllReminders: async () => localStorage.removeItem(FAKE_STORAGE_KEYS.reminders),
  },
  camera: {
    ...createFakePermission(FAKE_STORAGE_KEYS.cameraPermission),
    Preview: FakeCameraPreview,
  },
  display: { keepAwake: () => () => undefined, maximizeBrightness: () => () => undefined },
  calendar: {
    async addEntry(entry) {
      localStorage.setItem(FAKE_STORAGE_KEYS.calendarEntry, JSON.stringify(entry));
      return 'saved';
    },
  },
};
