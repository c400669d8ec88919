import { describeTrip } from '@quadhop/domain/map/network-index';
import { getTripSelection, type TripSelection } from '@quadhop/domain/map/selection';
import { formatTime } from '@quadhop/domain/time/format-time';
import type { ReactElement } from 'react';

import { useMapModel } from '../../../hooks/map/use-map-model';
import { useTripDetail } from '../../../hooks/map/use-trip-detail';
import { Chip, ChipRow } from '../../ui/chip';
import { Panel, RowSection } from '../panel-layout';
import { RouteRow } from '../item-rows';
import { RouteBadgeView } from '../route-badge';
import { RouteVehicles } from '../route-vehicles';
import { OperatorAttribution } from '../source-links';
import { TripTimeline } from '../trip-timeline';

/** One departure from a stop, with chips that switch to the later ones. */
export function TripPanel({ selection }: { selection: TripSelection }): ReactElement {
  const { network, selectedStop, selectedRoute, transit, now, actions } = useMapModel();
  const { operatorId, tripId, serviceDate, stopId, routeId } = selection;
  const state = useTripDetail({ operatorId, tripId, serviceDate }, now);
  const trip = state.status === 'available' ? state.trip : undefined;

  const board = selectedStop && transit.getBoard(selectedStop);
  const groups = board?.status === 'available' ? board.groups : [];
  const departures =
    groups.find((group) => group.departures.some((departure) => departure.tripId === tripId))
      ?.departures ?? [];
  const headsign = departures[0]?.headsign ?? trip?.headsign ?? '';
  const { badge, destination } = describeTrip(network, operatorId, { routeId, headsign });

  return (
    <Panel
      title={destination}
      subtitle={badge.name}
      updatedAt={trip?.updatedAt}
      leading={<RouteBadgeView badge={badge} />}
    >
      {departures.length > 1 && (
        <ChipRow isInset>
          {departures.map((departure) => (
            <Chip
              key={`${departure.tripId}:${departure.expectedAt.getTime()}`}
              role="radio"
              label={formatTime(departure.expectedAt)}
              isSelected={departure.tripId === tripId}
              onPress={() => actions.replace(getTripSelection(operatorId, stopId, departure))}
            />
          ))}
        </ChipRow>
      )}
      <TripTimeline operatorId={operatorId} state={state} />
      {selectedRoute && <RouteVehicles route={selectedRoute} />}
      <RowSection title="Route">{selectedRoute && <RouteRow route={selectedRoute} />}</RowSection>
      <OperatorAttribution operatorIds={[operatorId]} />
    </Panel>
  );
}
