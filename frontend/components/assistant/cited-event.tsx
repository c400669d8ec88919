import type { CampusEvent } from '@quadhop/domain/events/event';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEvent } from '../../hooks/use-event';
import { useLinks } from '../../hooks/use-links';
import { useNow } from '../../hooks/use-now';
import { createThemedStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { EventCard, EventCardSkeletons } from '../events/event-card';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

interface CitedEventProps {
  eventId: string;
  /** Why the event matches the request. */
  reason: string | undefined;
}

function describeSource({ sourceType, sourceUrl }: CampusEvent): string {
  return sourceType === 'user' ? 'Posted on Quadhop' : `From ${sourceUrl.split('/')[2]}`;
}

/** Shows the event as it is now, so that an old reply reflects a later change or cancellation. */
export function CitedEvent({ eventId, reason }: CitedEventProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const { openUrl } = useLinks();
  const { data: event, isLoading } = useEvent(eventId);

  if (isLoading) return <EventCardSkeletons count={1} />;
  if (!event) {
    return (
      <Card style={styles.unavailable}>
        <Icon
          name={event === null ? 'close-circle-outline' : 'cloud-offline-outline'}
          color="textSecondary"
        />
        <AppText variant="footnote" color="textSecondary" style={styles.reason}>
          {event === null ? 'This event is no longer available.' : 'Reconnect to see this event.'}
        </AppText>
      </Card>
    );
  }

  const footer = (
    <View style={styles.footer}>
      <AppText variant="footnote" color="textSecondary" style={styles.reason}>
        {reason ?? describeSource(event)}
      </AppText>
      <Touchable
        role="link"
        label={`View source for ${event.title}`}
        onPress={() => openUrl(event.sourceUrl)}
        style={styles.sourceLink}
      >
        <AppText variant="label" color="brand">
          View source
        </AppText>
        <Icon name="open-outline" size={15} color="brand" />
      </Touchable>
    </View>
  );
  return <EventCard event={event} now={now} footer={footer} />;
}

const useStyles = createThemedStyles((colors) => ({
  unavailable: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  reason: { flex: 1, minWidth: '50%', paddingVertical: SPACING.sm },
  sourceLink: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
}));
