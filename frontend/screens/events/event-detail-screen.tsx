import {
  hasEventEnded,
  isHostOrCoHost,
  VIBE_LABELS,
  type CampusEvent,
} from '@quadhop/domain/events/event';
import { hasCoordinates } from '@quadhop/domain/geo/distance';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { EventDetailHeader } from '../../components/events/event-detail-header';
import { EventFacts } from '../../components/events/event-facts';
import { EventHero } from '../../components/events/event-hero';
import { EventHosts } from '../../components/events/event-hosts';
import { SongLink } from '../../components/events/song-link';
import { VIBE_ICONS } from '../../components/events/vibe-icons';
import { HostPanel } from '../../components/hosting/host-panel';
import { InvitationCard } from '../../components/hosting/invitation-card';
import { GetThereCard } from '../../components/map/get-there-card';
import { RsvpBar } from '../../components/passes/rsvp-bar';
import { AppText } from '../../components/ui/app-text';
import { Banner, OfflineBanner } from '../../components/ui/banner';
import { EmptyState, ErrorState } from '../../components/ui/empty-state';
import { Screen, ScrollScreen } from '../../components/ui/screen';
import { Skeleton, SkeletonGroup } from '../../components/ui/skeleton';
import { Tag } from '../../components/ui/tag';
import { Touchable } from '../../components/ui/touchable';
import { useEvent } from '../../hooks/use-event';
import { useLinks } from '../../hooks/use-links';
import type { LiveData } from '../../hooks/use-live-data';
import { useMember } from '../../hooks/use-member';
import { useNow } from '../../hooks/use-now';
import type { RootScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/tokens';

const OPAQUE_HEADER_OFFSET = 140;

function EventDetail({
  event,
  source,
}: {
  event: CampusEvent;
  source: LiveData<unknown>;
}): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const member = useMember();
  const { openUrl } = useLinks();
  const [isScrolled, setIsScrolled] = useState(false);
  const canTravel =
    event.status === 'published' && hasCoordinates(event) && !hasEventEnded(event, now);

  return (
    <Screen>
      <EventDetailHeader event={event} isOpaque={isScrolled} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)
        }
      >
        <EventHero event={event} />
        <View style={styles.content}>
          <View style={styles.heading}>
            <View style={styles.tags}>
              <Tag label={VIBE_LABELS[event.vibe]} icon={VIBE_ICONS[event.vibe].outline} />
              <Touchable
                role="link"
                label="View source"
                onPress={() => openUrl(event.sourceUrl)}
                style={styles.sourceLink}
              >
                <Tag label="View source" icon="link-outline" />
              </Touchable>
            </View>
            <AppText variant="largeTitle" role="heading">
              {event.title}
            </AppText>
            <EventHosts event={event} />
          </View>
          <OfflineBanner source={source} />
          {event.status === 'cancelled' && (
            <Banner tone="danger" icon="close-circle-outline" message="This event was cancelled" />
          )}
          {event.status === 'hidden' && (
            <Banner
              tone="danger"
              icon="eye-off-outline"
              message="Hidden by moderator"
              detail="Other members can’t see it."
            />
          )}
          <EventFacts event={event} now={now} />
          {isHostOrCoHost(event, member.id) ? (
            <HostPanel event={event} />
          ) : (
            <InvitationCard event={event} />
          )}
          {canTravel && <GetThereCard event={event} />}
          {event.song && <SongLink song={event.song} />}
          {event.description !== '' && (
            <AppText selectable style={styles.description}>
              {event.description}
            </AppText>
          )}
        </View>
      </ScrollView>
      <RsvpBar event={event} />
    </Screen>
  );
}

export function EventDetailScreen({
  route,
  navigation,
}: RootScreenProps<'EventDetail'>): ReactElement {
  const styles = useStyles();
  const source = useEvent(route.params.eventId);
  if (source.data) return <EventDetail event={source.data} source={source} />;

  return (
    <ScrollScreen title="Event">
      {source.error && (
        <ErrorState title="This event didn’t load" error={source.error} onRetry={source.retry} />
      )}
      {source.isLoading && (
        <SkeletonGroup label="Loading event" style={styles.skeletons}>
          <Skeleton height={200} radius={RADII.card} />
          <Skeleton width="80%" height={28} />
          <Skeleton width="45%" height={14} />
          <Skeleton height={44} />
          <Skeleton height={44} />
        </SkeletonGroup>
      )}
      {source.data === null && (
        <EmptyState
          icon="calendar-clear-outline"
          title="Event not available"
          message="It was removed, or its link is out of date."
          action={{
            label: 'Browse events',
            onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
          }}
        />
      )}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    gap: SPACING.md,
    marginTop: -RADII.sheet,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  heading: { gap: SPACING.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  sourceLink: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  description: { marginTop: SPACING.xs },
  skeletons: { gap: SPACING.md },
}));
