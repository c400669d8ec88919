import { getReminders, type Reminder } from '@quadhop/domain/passes/reminders';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useNotificationPermission } from './passes/use-notification-permission';
import { usePassSync } from './passes/use-pass-sync';
import { usePassEntries } from './passes/use-passes';
import { useIsAppActive } from './use-device';
import { useMember, useUpdateMember } from './use-member';
import { useServices } from './use-services';

function useScheduledReminders(isPermitted: boolean): void {
  const { push } = useServices();
  const { isReminderEnabled } = useMember();
  const { data: entries, isComplete, error } = usePassEntries();

  const getExpectedReminders = (): Reminder[] =>
    isReminderEnabled ? getReminders(entries ?? [], new Date()) : [];
  // While events are still loading, a replacement would drop reminders that are correct.
  const isKnown = isComplete || !isReminderEnabled || (entries !== undefined && error !== null);
  const changeKey = JSON.stringify(getExpectedReminders());

  const applyReminders = useEffectEvent(() => push.setReminders(getExpectedReminders()));
  useEffect(() => {
    if (isPermitted && isKnown) applyReminders().catch(console.warn);
  }, [changeKey, isPermitted, isKnown]);
}

function usePushRegistration(isPermitted: boolean): void {
  const { push } = useServices();
  const { pushId } = useMember();
  const updateMember = useUpdateMember();

  const storeToken = useEffectEvent(async (token: string) => {
    if (token !== pushId) await updateMember({ pushId: token });
  });
  useEffect(() => {
    if (!isPermitted) return;
    // Reminders are local, so they work on a phone that cannot get a token.
    push
      .register()
      .then((token) => storeToken(token))
      .catch(() => undefined);
  }, [push, isPermitted]);
}

function useNotificationNavigation(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  // At launch the notification is reported before the navigator mounts, so it waits for a render.
  const [passParams, setPassParams] = useState<{ eventId: string } | null>(null);
  useEffect(() => push.onReceive((eventId) => setPassParams({ eventId })), [push]);
  useEffect(() => {
    if (passParams) navigation.navigate('Pass', passParams);
  }, [navigation, passParams]);
}

/** Keeps the phone's passes and reminders in step with the server. The navigator calls it once. */
export function useReminderSync(): void {
  const { permission, refreshPermission } = useNotificationPermission();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isAppActive) void refreshPermission();
  }, [isAppActive, refreshPermission]);

  usePassSync();
  useScheduledReminders(permission === 'granted');
  usePushRegistration(permission === 'granted');
  useNotificationNavigation();
}
