import type { CampusEvent } from '@quadhop/domain/events/event';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { EventRow } from '../events/event-row';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Skeleton } from '../ui/skeleton';

const ROW_HEIGHT = 64;

interface LinkedEventProps {
  /** Undefined while it loads, and null when it is deleted or hidden. */
  event: CampusEvent | null | undefined;
  now: Date;
}

export function LinkedEvent({ event, now }: LinkedEventProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  if (event === undefined) return <Skeleton height={ROW_HEIGHT} radius={RADII.input} />;
  if (event === null) return <UnavailableContent message="This event is no longer available." />;
  return (
    <EventRow
      event={event}
      now={now}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.inset}
    />
  );
}

export function UnavailableContent({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.inset, styles.unavailable]}>
      <Icon name="eye-off-outline" color="textSecondary" />
      <AppText variant="footnote" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inset: { padding: SPACING.sm, borderRadius: RADII.input, backgroundColor: colors.background },
  unavailable: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  message: { flex: 1 },
}));
