import { hasEventEnded, type CampusEvent } from '@quadhop/domain/events/event';
import { isEventCancelled } from '@quadhop/domain/hosting/save-rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useHostActions } from '../../hooks/hosting/use-host-actions';
import { useMember } from '../../hooks/use-member';
import { useNow } from '../../hooks/use-now';
import { useOverlays } from '../../hooks/use-overlays';
import type { MenuItem } from '../../stores/overlay-store';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Icon, type IconName } from '../ui/icon';
import { Touchable } from '../ui/touchable';

interface HostToolProps {
  text: string;
  label: string;
  icon: IconName;
  isPending?: boolean;
  onPress(): void;
}

function HostTool({ text, label, icon, isPending = false, onPress }: HostToolProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      aria-busy={isPending}
      isDisabled={isPending}
      onPress={() => onPress()}
      style={useStyles().tool}
    >
      {isPending ? (
        <ActivityIndicator color={colors.brand} aria-hidden />
      ) : (
        <Icon name={icon} color="brand" />
      )}
      <AppText variant="caption" color="brand" isCentered>
        {text}
      </AppText>
    </Touchable>
  );
}

/** The actions of a host or co-host on event detail. */
export function HostPanel({ event }: { event: CampusEvent }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { showMenu } = useOverlays();
  const actions = useHostActions(event);
  const isPrimaryHost = event.hostId === useMember().id;
  const hasEnded = hasEventEnded(event, useNow());
  const params = { eventId: event.id };

  async function deleteAndExit(): Promise<void> {
    if ((await actions.deleteEvent()) && navigation.isFocused()) navigation.goBack();
  }

  const cancelItem: MenuItem = {
    label: 'Cancel event',
    icon: 'close-circle-outline',
    isDestructive: true,
    onPress: actions.cancelEvent,
  };
  const exitItem: MenuItem = isPrimaryHost
    ? { label: 'Delete event', icon: 'trash-outline', isDestructive: true, onPress: deleteAndExit }
    : {
        label: 'Stop co-hosting',
        icon: 'exit-outline',
        isDestructive: true,
        onPress: actions.leaveEvent,
      };
  const items = isPrimaryHost && !hasEnded ? [cancelItem, exitItem] : [exitItem];

  if (isEventCancelled(event)) {
    return (
      <Button
        label={exitItem.label}
        icon={exitItem.icon}
        variant="secondary"
        size="small"
        isPending={actions.isPending}
        onPress={exitItem.onPress}
      />
    );
  }
  return (
    <View style={styles.panel}>
      <HostTool
        text="Edit"
        label="Edit event"
        icon="create-outline"
        onPress={() => navigation.navigate('EventForm', params)}
      />
      <HostTool
        text="Co-hosts"
        label="Co-hosts"
        icon="people-outline"
        onPress={() => navigation.navigate('CoHosts', params)}
      />
      {event.status === 'published' && (
        <HostTool
          text="Link & QR"
          label="Link & QR code"
          icon="qr-code-outline"
          onPress={() => navigation.navigate('EventShare', params)}
        />
      )}
      <HostTool
        text="Manage"
        label="Manage event"
        icon="options-outline"
        isPending={actions.isPending}
        onPress={() => showMenu({ title: 'Manage event', items })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tool: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: colors.brandSubtle,
  },
}));
