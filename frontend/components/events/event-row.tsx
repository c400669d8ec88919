import type { CampusEvent } from '@quadhop/domain/events/event';
import { formatEventTime, getVenueName } from '@quadhop/domain/events/event-text';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Touchable } from '../ui/touchable';
import { EventCover } from './event-cover';

interface EventRowProps {
  event: CampusEvent;
  now: Date;
  onPress(): void;
  /** A tag or an icon. It must not be a control. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A compact event, for sheets, pickers and posts. */
export function EventRow({ event, now, onPress, trailing, style }: EventRowProps): ReactElement {
  const timeText = event.status === 'cancelled' ? 'Cancelled' : formatEventTime(event, now, true);
  const summary = `${timeText} · ${getVenueName(event)}`;
  return (
    <Touchable
      label={`${event.title}, ${summary}`}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      <EventCover event={event} iconSize={16} style={styles.cover} />
      <View style={styles.text}>
        <AppText variant="headline" numberOfLines={3}>
          {event.title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {summary}
        </AppText>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  cover: { width: 48, height: 48, borderRadius: RADII.tag },
  text: { flex: 1 },
});
