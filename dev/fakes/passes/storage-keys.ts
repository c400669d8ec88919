/** The `localStorage` entries through which a person or a test sets and inspects the fakes. */
export const FAKE_STORAGE_KEYS = {
  cameraPermission: 'fake.cameraPermission',
  cameraFailure: 'fake.cameraFailure',
  openedReminder: 'fake.openedReminder',
  notificationPermission: 'fake.notificationPermission',
  reminders: 'fake.reminders',
  calendarEntry: 'fake.calendarEntry',
} as const;
