import { getNearest } from '@quadhop/domain/map/nearby';
import { formatVenueSummary } from '@quadhop/domain/map/item-text';
import { getOpenState, HOURS_NOT_PUBLISHED_LABEL } from '@quadhop/domain/venues/open-state';
import type { Venue } from '@quadhop/domain/venues/venue';
import { getWeekHours, type DayHoursRow } from '@quadhop/domain/venues/week-hours';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapModel } from '../../../hooks/map/use-map-model';
import { SPACING } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text';
import { IconTile } from '../../ui/icon';
import { Tag } from '../../ui/tag';
import { MapEventRow } from '../map-event-row';
import { Panel, RowSection } from '../panel-layout';
import { StopRow, VenueIcon } from '../item-rows';
import { SourceLink, VENUE_ATTRIBUTION } from '../source-links';
import { TransitRow } from '../transit-row';
import { MissingPanel } from './missing-panel';

const MAX_EVENT_COUNT = 10;
const NEAREST_STOP_LIMITS = { maxCount: 1, maxMeters: 800 };

function DayHours({ dayLabel, isToday, lines }: DayHoursRow): ReactElement {
  const variant = isToday ? 'headline' : 'body';
  const color = isToday ? 'text' : 'textSecondary';
  return (
    <View accessible style={styles.day}>
      <AppText variant={variant} color={color}>
        {isToday ? 'Today' : dayLabel}
      </AppText>
      <AppText variant={variant} color={color} style={styles.periods}>
        {lines.join('\n')}
      </AppText>
    </View>
  );
}

function VenueHours({ venue }: { venue: Venue }): ReactElement {
  const { now } = useMapModel();
  const openState = getOpenState(venue, now);
  const weekHours = getWeekHours(venue, now);
  if (!openState || !weekHours) {
    return (
      <RowSection>
        <TransitRow
          title={HOURS_NOT_PUBLISHED_LABEL}
          detail="We show hours only when a venue publishes them."
          leading={<IconTile name="time-outline" />}
        />
      </RowSection>
    );
  }
  return (
    <View>
      <View style={styles.openState}>
        <Tag
          label={openState.label}
          icon={openState.isOpen ? 'checkmark-circle' : 'moon'}
          tone={openState.isOpen ? 'success' : 'danger'}
        />
      </View>
      {weekHours.map((row) => (
        <DayHours key={row.date} {...row} />
      ))}
      {venue.hoursSource && (
        <SourceLink text="View source for these hours" url={venue.hoursSource} />
      )}
    </View>
  );
}

export function VenuePanel({ venueId }: { venueId: string }): ReactElement {
  const { venues, venuesState, events, layerStops, location } = useMapModel();
  const venue = venues.find(({ id }) => id === venueId);
  if (!venue) {
    return (
      <MissingPanel title="Venue" message="This venue is no longer listed." source={venuesState} />
    );
  }
  const venueEvents = events.filter((event) => event.venueId === venueId).slice(0, MAX_EVENT_COUNT);

  return (
    <Panel
      title={venue.name}
      subtitle={formatVenueSummary(venue, location)}
      leading={<VenueIcon venue={venue} />}
    >
      <VenueHours venue={venue} />
      <RowSection title="Events here">
        {venueEvents.map((event) => (
          <MapEventRow key={event.id} event={event} />
        ))}
      </RowSection>
      <RowSection title="Nearest stop">
        {getNearest(layerStops, venue, NEAREST_STOP_LIMITS).map((stop) => (
          <StopRow key={stop.id} stop={stop} />
        ))}
      </RowSection>
      <SourceLink {...VENUE_ATTRIBUTION} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  openState: { flexDirection: 'row', paddingBottom: SPACING.sm },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  periods: { flexGrow: 1, textAlign: 'right' },
});
