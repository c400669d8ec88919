import type { OperatorVehicle } from '@quadhop/domain/map/live-transit';
import { describeTrip } from '@quadhop/domain/map/network-index';
import type { VehicleSelection } from '@quadhop/domain/map/selection';
import { findSelectedVehicle } from '@quadhop/domain/map/selection-features';
import { isStale } from '@quadhop/domain/transit/freshness';
import { OPERATORS } from '@quadhop/domain/transit/operators';
import type { ReactElement } from 'react';

import { useMapModel } from '../../../hooks/map/use-map-model';
import { useTripDetail } from '../../../hooks/map/use-trip-detail';
import { ArrivalsUnavailable } from '../arrivals-unavailable';
import { Panel, PanelNote, RowSection } from '../panel-layout';
import { RouteRow } from '../item-rows';
import { RouteBadgeView } from '../route-badge';
import { RouteVehicles } from '../route-vehicles';
import { OperatorAttribution } from '../source-links';
import { TripTimeline } from '../trip-timeline';

function VehicleTrip({ operatorId, tripId }: OperatorVehicle & { tripId: string }): ReactElement {
  const state = useTripDetail({ operatorId, tripId }, useMapModel().now);
  return <TripTimeline operatorId={operatorId} state={state} />;
}

export function VehiclePanel({ selection }: { selection: VehicleSelection }): ReactElement {
  const { network, vehicles, selectedRoute, transit, now } = useMapModel();
  const { operatorId, routeId } = selection;
  const { mode } = OPERATORS[operatorId];
  const vehicle = findSelectedVehicle(selection, vehicles);
  const headsign = vehicle?.headsign ?? '';
  const { badge, destination } = describeTrip(network, operatorId, { routeId, headsign });
  const isPositionStale = vehicle && isStale(vehicle.updatedAt, now);

  function renderStops(): ReactElement {
    if (transit.isUnavailable || transit.failedOperatorIds.includes(operatorId)) {
      return <ArrivalsUnavailable onRetry={transit.retry} />;
    }
    if (!vehicle) return <PanelNote>{`This ${mode} isn’t reporting its position.`}</PanelNote>;
    const { tripId } = vehicle;
    if (tripId === null) return <PanelNote>{`This ${mode} isn’t reporting its stops.`}</PanelNote>;
    return <VehicleTrip key={tripId} {...vehicle} tripId={tripId} />;
  }

  return (
    <Panel
      title={destination}
      subtitle={isPositionStale ? `${badge.name} · Stale` : badge.name}
      updatedAt={vehicle?.updatedAt}
      leading={<RouteBadgeView badge={badge} />}
    >
      {renderStops()}
      {selectedRoute && <RouteVehicles route={selectedRoute} />}
      <RowSection title="Route">{selectedRoute && <RouteRow route={selectedRoute} />}</RowSection>
      <OperatorAttribution operatorIds={[operatorId]} />
    </Panel>
  );
}
