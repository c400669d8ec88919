import { hasEventEnded, type CampusEvent } from '@quadhop/domain/events/event';
import { addMilliseconds, HOUR_MS } from '@quadhop/domain/time/durations';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { EventCard } from '../events/event-card';
import { Button } from '../ui/button';

const SCAN_SHORTCUT_LEAD_MS = 3 * HOUR_MS;

/** An event that the member hosts, with a shortcut to the scanner around the time of the event. */
export function HostedEventCard({ event, now }: { event: CampusEvent; now: Date }): ReactElement {
  const navigation = useNavigation();
  const hasShortcut =
    event.status === 'published' &&
    event.startAt <= addMilliseconds(now, SCAN_SHORTCUT_LEAD_MS) &&
    !hasEventEnded(event, now);
  const footer = hasShortcut && (
    <Button
      label="Scan passes"
      accessibilityLabel={`Scan passes for ${event.title}`}
      icon="scan-outline"
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('Scanner', { eventId: event.id })}
      style={styles.shortcut}
    />
  );
  return <EventCard event={event} now={now} footer={footer} />;
}

const styles = StyleSheet.create({
  shortcut: { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm },
});
