import { buildEvent, TEST_NOW } from '@quadhop/domain/testing/builders';
import { createCalendarEntry } from '@quadhop/domain/passes/calendar-entry';
import * as Brightness from 'expo-brightness';
import * as Calendar from 'expo-calendar/legacy';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { calendarService } from './calendar-service';
import { displayService } from './display-service';
import { createPushService } from './push-service';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.3),
  setBrightnessAsync: jest.fn(async () => undefined),
  restoreSystemBrightnessAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-notifications', () => {
  const scheduledTitles = [];
  return {
    scheduledTitles,
    AndroidImportance: {},
    SchedulableTriggerInputTypes: {},
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async () => null,
    scheduleNotificationAsync: async ({ content }) => scheduledTitles.push(content.title),
    cancelAllScheduledNotificationsAsync: async () => scheduledTitles.splice(0),
  };
});

function buildReminder(title) {
  return { eventId: title, title, body: '', triggerAt: TEST_NOW };
}

beforeEach(() => jest.clearAllMocks());

it('leaves only the later of two overlapping reminder lists scheduled', async () => {
  const push = createPushService();
  await Promise.all([
    push.setReminders([buildReminder('old 1'), buildReminder('old 2')]),
    push.setReminders([buildReminder('new')]),
  ]);
  expect(Notifications.scheduledTitles).toEqual(['new']);
});

it('restores the brightness of a screen that closes before it is raised', async () => {
  displayService.maximizeBrightness()();
  await jest.advanceTimersByTimeAsync(0);
  expect({
    levels: jest.mocked(Brightness.setBrightnessAsync).mock.calls.flat(),
    systemRestoreCount: jest.mocked(Brightness.restoreSystemBrightnessAsync).mock.calls.length,
  }).toEqual(
    Platform.select({
      ios: { levels: [1, 0.3], systemRestoreCount: 0 },
      android: { levels: [1], systemRestoreCount: 1 },
    }),
  );
});

it('opens the calendar form without a permission prompt from version 17 on', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('17.0');
  await calendarService.addEntry(createCalendarEntry(buildEvent()));
  expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it('needs calendar permission only on iOS 16', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.4');
  const result = await calendarService.addEntry(createCalendarEntry(buildEvent()));
  expect(result).toBe(Platform.select({ ios: 'permissionDenied', android: 'saved' }));
});
