import type { UserUpdate } from '@quadhop/domain/accounts/user';
import { useState, type ReactElement } from 'react';

import { Banner } from '../../components/ui/banner';
import { RowGroup } from '../../components/ui/card';
import { SectionHeader } from '../../components/ui/headers';
import type { IconName } from '../../components/ui/icon';
import { ListRow, SwitchRow } from '../../components/ui/list-row';
import { ScrollScreen } from '../../components/ui/screen';
import { useLocationSharing } from '../../hooks/assistant/use-location-sharing';
import { useNotificationPermission } from '../../hooks/passes/use-notification-permission';
import { useAction } from '../../hooks/use-action';
import { useIsOnline } from '../../hooks/use-device';
import { useLinks } from '../../hooks/use-links';
import { useLocation } from '../../hooks/use-location';
import { useMember, useUpdateMember } from '../../hooks/use-member';
import { useOverlays } from '../../hooks/use-overlays';

type SettingName = 'isReminderEnabled' | 'isEmailEnabled';

interface SettingRowProps {
  icon: IconName;
  label: string;
  description: string;
  name: SettingName;
  /** Called when the member turns the setting on. */
  onEnable?(): void;
}

/** The switch moves at once, and moves back if the save fails. */
function SettingRow({ name, onEnable, ...rowProps }: SettingRowProps): ReactElement {
  const member = useMember();
  const isOnline = useIsOnline();
  const { showErrorToast } = useOverlays();
  const save = useAction<[UserUpdate]>(useUpdateMember(), { onError: showErrorToast });
  const [requestedValue, setRequestedValue] = useState(member[name]);

  function handleChange(isOn: boolean): void {
    if (save.isPending) return;
    setRequestedValue(isOn);
    void save.run({ [name]: isOn });
    if (isOn) onEnable?.();
  }

  const isOn = save.isPending ? requestedValue : member[name];
  return <SwitchRow {...rowProps} isOn={isOn} onChange={handleChange} isDisabled={!isOnline} />;
}

export function SettingsScreen(): ReactElement {
  const member = useMember();
  const isOnline = useIsOnline();
  const { openSettings } = useLinks();
  const notifications = useNotificationPermission();
  const location = useLocation();
  const locationSharing = useLocationSharing();
  const isNotificationMissing =
    notifications.permission !== null && notifications.permission !== 'granted';
  const isNotificationBlocked = notifications.permission === 'blocked';
  const isLocationGranted = location.permission === 'granted';

  return (
    <ScrollScreen title="Settings">
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message="You’re offline. Reconnect to change settings."
        />
      )}
      <SectionHeader title="Notifications" />
      <RowGroup>
        <SettingRow
          name="isReminderEnabled"
          icon="alarm-outline"
          label="Event reminders"
          description="On this phone, an hour before each event you’re going to"
          onEnable={
            isNotificationMissing ? () => void notifications.requestPermission() : undefined
          }
        />
        {member.isReminderEnabled && isNotificationMissing && (
          <ListRow
            icon="notifications-off-outline"
            label={isNotificationBlocked ? 'Open Settings' : 'Allow notifications'}
            description="Reminders can’t appear until you allow notifications for Quadhop"
            onPress={
              isNotificationBlocked ? openSettings : () => void notifications.requestPermission()
            }
          />
        )}
        <SettingRow
          name="isEmailEnabled"
          icon="mail-outline"
          label="E-mail updates"
          description="Cancellations, a new time or venue, and co-host invitations"
        />
      </RowGroup>
      <SectionHeader title="Sharing" />
      <RowGroup>
        <SwitchRow
          isOn={locationSharing.isOn}
          onChange={locationSharing.setIsOn}
          isDisabled={!isOnline}
          icon="sparkles-outline"
          label="Share my location with the assistant"
          description="When this is off, the assistant asks you for a place"
        />
        <ListRow
          icon="location-outline"
          label="Location access"
          description={
            isLocationGranted
              ? 'On · for walking times and nearby stops'
              : 'Off · turn it on for walking times and nearby stops'
          }
          onPress={isLocationGranted ? openSettings : () => void location.enableLocation()}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
