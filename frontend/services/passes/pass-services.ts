import type { CalendarEntry } from '@quadhop/domain/passes/calendar-entry';
import type { Reminder } from '@quadhop/domain/passes/reminders';
import type { ComponentType } from 'react';

import type { Unsubscribe } from '../database';
import type { PermissionStatus } from '../services';

export interface PermissionSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface PushService extends PermissionSource {
  /** Returns the device token that is stored as `pushId`. */
  register(): Promise<string>;
  /** Reports the event of each notification that the member opens, also at launch. */
  onReceive(onOpen: (eventId: string) => void): Unsubscribe;
  /** Makes `reminders` the only pending ones. */
  setReminders(reminders: Reminder[]): Promise<void>;
  cancelAllReminders(): Promise<void>;
}

export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called many times a second while a code is in view. */
  onCode(text: string): void;
  onError(): void;
}

export interface QrCameraService extends PermissionSource {
  /** Fills its parent. */
  Preview: ComponentType<QrCameraProps>;
}

/** Each effect lasts until the returned function is called. */
export interface DisplayService {
  keepAwake(): Unsubscribe;
  maximizeBrightness(): Unsubscribe;
}

/** Android never reports whether the entry was saved, so its result is always `closed`. */
export type CalendarResult = 'saved' | 'closed' | 'permissionDenied';

export interface CalendarService {
  /** Opens the system's new-event form, filled in with `entry`. */
  addEntry(entry: CalendarEntry): Promise<CalendarResult>;
}

export interface PassServices {
  push: PushService;
  camera: QrCameraService;
  display: DisplayService;
  calendar: CalendarService;
}
