import { isEventFull, type CampusEvent } from '@quadhop/domain/events/event';
import { formatAttendance, formatEventTime } from '@quadhop/domain/events/event-text';
import { getFillRatio } from '@quadhop/domain/feed/trending';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsReducedMotion } from '../../hooks/use-device';
import { createThemedStyles } from '../../styles/theme';
import { FIXED_COLORS, RADII, SPACING } from '../../styles/tokens';
import { EventCover } from '../events/event-cover';
import { AppText } from '../ui/app-text';
import { SectionHeader } from '../ui/headers';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';
import { Touchable } from '../ui/touchable';

const FLYER_WIDTH = 144;
const FLYER_HEIGHT = 180;
const METER_HEIGHT = 5;

/** "108 going · 12 left", "73 going", or "Full" */
function formatDemand(event: CampusEvent): string {
  if (isEventFull(event)) return 'Full';
  if (event.capacity === null || event.rsvpCount === null) return formatAttendance(event);
  return `${formatAttendance(event)} · ${event.capacity - event.rsvpCount} left`;
}

function TrendingFlyer({ event, now }: { event: CampusEvent; now: Date }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const fillRatio = getFillRatio(event);
  const demand = formatDemand(event);
  return (
    <Touchable
      label={`${event.title}, ${formatEventTime(event, now, true)}, ${demand}`}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.flyer}
    >
      <EventCover event={event} style={styles.cover}>
        <AppText variant="title" numberOfLines={5} allowFontScaling={false} style={styles.title}>
          {event.title}
        </AppText>
      </EventCover>
      {fillRatio !== null && (
        <View style={styles.meter}>
          <View style={[styles.meterFill, { width: `${Math.min(fillRatio, 1) * 100}%` }]} />
        </View>
      )}
      <AppText variant="caption" color="textSecondary">
        {fillRatio === null ? `${demand} · No limit` : demand}
      </AppText>
    </Touchable>
  );
}

export function TrendingCarousel({
  events,
  now,
}: {
  events: CampusEvent[];
  now: Date;
}): ReactElement {
  const styles = useStyles();
  const isReducedMotion = useIsReducedMotion();
  return (
    <View style={styles.section}>
      <SectionHeader title="Trending flyers" />
      <ScrollView
        horizontal
        role="group"
        aria-label="Trending flyers"
        showsHorizontalScrollIndicator={false}
        snapToInterval={isReducedMotion ? undefined : FLYER_WIDTH + SPACING.md}
        decelerationRate="fast"
        style={styles.carousel}
        contentContainerStyle={[styles.row, styles.gutters]}
      >
        {events.map((event) => (
          <TrendingFlyer key={event.id} event={event} now={now} />
        ))}
      </ScrollView>
    </View>
  );
}

export function TrendingSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeader title="Trending flyers" />
      <SkeletonGroup
        label="Loading trending flyers"
        style={[styles.carousel, styles.row, styles.gutters]}
      >
        {[0, 1, 2].map((index) => (
          <View key={index} style={styles.flyer}>
            <Skeleton height={FLYER_HEIGHT} radius={RADII.input} />
            <Skeleton height={METER_HEIGHT} />
            <Skeleton width="70%" height={16} />
          </View>
        ))}
      </SkeletonGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  carousel: { marginHorizontal: -SPACING.gutter },
  row: { flexDirection: 'row', gap: SPACING.md, overflow: 'hidden' },
  gutters: { paddingHorizontal: SPACING.gutter },
  flyer: { width: FLYER_WIDTH, gap: 6 },
  cover: { height: FLYER_HEIGHT },
  title: { padding: 10, color: FIXED_COLORS.white },
  meter: { height: METER_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.border },
  meterFill: { height: METER_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
