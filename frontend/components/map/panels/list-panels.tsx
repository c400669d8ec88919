import { formatCount } from '@quadhop/domain/format-count';
import { filterByIds, sortAllDayLast } from '@quadhop/domain/map/map-data';
import { getNearest } from '@quadhop/domain/map/nearby';
import { findRoute } from '@quadhop/domain/map/network-index';
import { OPERATOR_IDS, OPERATORS } from '@quadhop/domain/transit/operators';
import type { ReactElement } from 'react';

import { useMapModel } from '../../../hooks/map/use-map-model';
import { MapEventRow } from '../map-event-row';
import { Panel, RowSection } from '../panel-layout';
import { RouteRow, StopRow, VehicleRow, VenueRow } from '../item-rows';
import { OperatorAttribution, SourceLink, VENUE_ATTRIBUTION } from '../source-links';
import { MissingPanel } from './missing-panel';

const EVENT_STOP_LIMITS = { maxCount: 2, maxMeters: 800 };

export function RoutesPanel(): ReactElement {
  const { network, networkState, vehicles } = useMapModel();
  if (network.routes.length === 0) {
    return (
      <MissingPanel title="Routes" message="No routes are listed yet." source={networkState} />
    );
  }
  return (
    <Panel title="Routes" subtitle={formatCount(network.routes.length, 'route')}>
      {OPERATOR_IDS.map((operatorId) => (
        <RowSection key={operatorId} title={OPERATORS[operatorId].name}>
          {network.routes
            .filter((route) => route.operatorId === operatorId)
            .map((route) => (
              <RouteRow key={route.id} route={route} />
            ))}
        </RowSection>
      ))}
      <RowSection title="Vehicles without a route">
        {vehicles
          .filter((vehicle) => !findRoute(network, vehicle.routeId))
          .map((vehicle) => (
            <VehicleRow key={vehicle.id} vehicle={vehicle} />
          ))}
      </RowSection>
      <OperatorAttribution operatorIds={[...OPERATOR_IDS]} />
    </Panel>
  );
}

export function VenuesPanel({ venueIds }: { venueIds: string[] | null }): ReactElement {
  const { venues, venuesState, origin } = useMapModel();
  const listedVenues = getNearest(venueIds ? filterByIds(venues, venueIds) : venues, origin);
  if (listedVenues.length === 0) {
    return <MissingPanel title="Venues" message="No venues are listed yet." source={venuesState} />;
  }
  return (
    <Panel
      title={venueIds ? 'Venues here' : 'Venues'}
      subtitle={`${formatCount(listedVenues.length, 'venue')}, nearest first`}
    >
      <RowSection>
        {listedVenues.map((venue) => (
          <VenueRow key={venue.id} venue={venue} />
        ))}
      </RowSection>
      <SourceLink {...VENUE_ATTRIBUTION} />
    </Panel>
  );
}

export function EventsPanel({ eventIds }: { eventIds: string[] | null }): ReactElement {
  const { events, eventsState, venues, layerStops } = useMapModel();
  const listedEvents = eventIds
    ? sortAllDayLast(filterByIds(events, eventIds))
    : eventsState.todayEvents;
  const [firstEvent] = listedEvents;
  const listTitle = eventIds ? 'Events here' : 'Today’s events';
  if (!firstEvent) {
    const message = eventIds
      ? 'This is no longer on the map.'
      : 'Nothing else is on the map today.';
    return <MissingPanel title={listTitle} message={message} source={eventsState} />;
  }
  const isOneVenue =
    eventIds && listedEvents.every((event) => event.venueText === firstEvent.venueText);
  const venue = isOneVenue && venues.find(({ id }) => id === firstEvent.venueId);
  const nearestStops = isOneVenue ? getNearest(layerStops, firstEvent, EVENT_STOP_LIMITS) : [];

  return (
    <Panel
      title={(isOneVenue && firstEvent.venueText) || listTitle}
      subtitle={formatCount(listedEvents.length, 'event')}
    >
      <RowSection>
        {listedEvents.map((event) => (
          <MapEventRow key={event.id} event={event} />
        ))}
      </RowSection>
      <RowSection title="Venue">{venue && <VenueRow venue={venue} />}</RowSection>
      <RowSection title="Nearest stops">
        {nearestStops.map((stop) => (
          <StopRow key={stop.id} stop={stop} />
        ))}
      </RowSection>
    </Panel>
  );
}
