import type { Reminder } from '@quadhop/domain/passes/reminders';
import * as Notifications from 'expo-notifications';

import { getPermissionStatus } from '../device/permission-status';
import type { PushService } from './pass-services';

const CHANNEL_ID = 'reminders';

/** Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Event reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createChannel();
  for (const { eventId, title, body, triggerAt } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { eventId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // Replacements run one at a time, so that an older one cannot schedule after a newer one.
  let lastReplacement: Promise<unknown> = Promise.resolve();
  function setReminders(reminders: Reminder[]): Promise<void> {
    const replacement = lastReplacement.then(() => replaceReminders(reminders));
    lastReplacement = Promise.allSettled([replacement]);
    return replacement;
  }

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(getPermissionStatus),
    async requestPermission() {
      await createChannel();
      return getPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    register: async () => String((await Notifications.getDevicePushTokenAsync()).data),
    onReceive(onOpen) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const eventId = response?.notification.request.content.data?.eventId;
        if (typeof eventId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        onOpen(eventId);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    setReminders,
    async cancelAllReminders() {
      await setReminders([]);
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
