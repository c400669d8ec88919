import type { CampusEvent } from '@quadhop/domain/events/event';
import {
  formatAttendanceSummary,
  formatEventTime,
  getSourceName,
  getVenueName,
  isTimedEventInProgress,
} from '@quadhop/domain/events/event-text';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDistanceText } from '../../hooks/use-distance-text';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';
import { Tag } from '../ui/tag';
import { Touchable } from '../ui/touchable';
import { EventCover } from './event-cover';

const COVER_WIDTH = 88;
const COVER_HEIGHT = 104;

const STATUS_LABELS: Partial<Record<CampusEvent['status'], string>> = {
  cancelled: 'Cancelled',
  hidden: 'Hidden by moderator',
};

interface EventCardProps {
  event: CampusEvent;
  now: Date;
  /** False under a day heading. */
  isDayShown?: boolean;
  /** Controls under the card's own touch area. */
  footer?: ReactNode;
}

/** Opens the event's detail screen when pressed. */
export const EventCard = memo(function EventCard({
  event,
  now,
  isDayShown = true,
  footer,
}: EventCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const distanceText = useDistanceText(event);
  const statusLabel = STATUS_LABELS[event.status];
  const isInProgress = !statusLabel && isTimedEventInProgress(event, now);
  const timeText = formatEventTime(event, now, isDayShown);
  const venueName = getVenueName(event);
  const attendanceText = statusLabel ? null : formatAttendanceSummary(event);
  const label = [
    event.title,
    timeText,
    venueName,
    distanceText,
    statusLabel ?? getSourceName(event),
    attendanceText,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <Touchable
        label={label}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        style={styles.body}
      >
        <EventCover event={event} style={styles.cover} />
        <View style={styles.text}>
          <View style={styles.timeRow}>
            {isInProgress && <View style={styles.liveDot} />}
            <AppText
              variant="caption"
              color={isInProgress ? 'success' : 'accentText'}
              style={styles.time}
            >
              {timeText}
            </AppText>
          </View>
          <AppText variant="headline" numberOfLines={4}>
            {event.title}
          </AppText>
          <AppText
            variant="footnote"
            color="textSecondary"
          >{`${venueName} · ${distanceText}`}</AppText>
          <View style={styles.tagRow}>
            {statusLabel ? (
              <Tag label={statusLabel} icon="close-circle-outline" tone="danger" />
            ) : (
              <Tag label={getSourceName(event)} icon="link-outline" />
            )}
            {attendanceText !== null && (
              <AppText variant="footnote" color="textSecondary">
                {attendanceText}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
      {footer}
    </Card>
  );
});

export function EventCardSkeletons({ count = 4 }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup label="Loading events" style={styles.skeletons}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.body}>
          <Skeleton width={COVER_WIDTH} height={COVER_HEIGHT} radius={RADII.input} />
          <View style={[styles.text, styles.skeletons]}>
            <Skeleton width="40%" height={12} />
            <Skeleton width="90%" height={18} />
            <Skeleton width="65%" height={12} />
            <Skeleton width="30%" height={22} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0 },
  body: { flexDirection: 'row', gap: SPACING.md, padding: 10 },
  cover: { width: COVER_WIDTH, minHeight: COVER_HEIGHT, maxHeight: 140 },
  text: { flex: 1, gap: 2, paddingTop: 2 },
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  time: { flexShrink: 1 },
  liveDot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.success },
  tagRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
    marginTop: 'auto',
    paddingTop: 2,
  },
  skeletons: { gap: 10 },
}));
