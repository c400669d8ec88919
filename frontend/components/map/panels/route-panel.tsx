import { findNextDeparture } from '@quadhop/domain/map/departure-board';
import { getRouteTitle, getStops } from '@quadhop/domain/map/network-index';
import { formatVariantName } from '@quadhop/domain/map/item-text';
import { getRouteBadge } from '@quadhop/domain/map/route-badge';
import type { RouteSelection } from '@quadhop/domain/map/selection';
import type { RouteVariant, TransitRoute, TransitStop } from '@quadhop/domain/transit/network';
import type { Arrival } from '@quadhop/domain/transit/snapshot';
import type { ReactElement } from 'react';

import { useMapModel } from '../../../hooks/map/use-map-model';
import { useTripDetail } from '../../../hooks/map/use-trip-detail';
import { Banner } from '../../ui/banner';
import { Chip, ChipRow } from '../../ui/chip';
import { ARRIVALS_UNAVAILABLE_TITLE } from '../arrivals-unavailable';
import { RowSkeletons } from '../departure-row';
import { Panel, PanelNote } from '../panel-layout';
import { RouteBadgeView } from '../route-badge';
import { RouteVehicles } from '../route-vehicles';
import { OperatorAttribution } from '../source-links';
import { StopTimeline } from '../stop-timeline';
import { TripTimeline } from '../trip-timeline';
import { MissingPanel } from './missing-panel';

function NextTrip({ operator, tripId, serviceDate }: Arrival): ReactElement {
  const state = useTripDetail({ operatorId: operator, tripId, serviceDate }, useMapModel().now);
  return <TripTimeline operatorId={operator} state={state} />;
}

interface VariantStopsProps {
  route: TransitRoute;
  variant: RouteVariant;
  boardingStop: TransitStop;
}

/** The times of the next trip from `boardingStop`. Without one, every stop of `variant`. */
function VariantStops({ route, variant, boardingStop }: VariantStopsProps): ReactElement {
  const { network, transit } = useMapModel();
  const board = transit.getBoard(boardingStop);
  if (board.status === 'loading') return <RowSkeletons label="Loading stop times" count={3} />;

  const departure = board.status === 'available' && findNextDeparture(board.groups, route, variant);
  if (departure) return <NextTrip key={departure.tripId} {...departure} />;

  const stops = getStops(network, variant.stopIds);
  return (
    <>
      {board.status === 'unavailable' ? (
        <Banner icon="time-outline" message={ARRIVALS_UNAVAILABLE_TITLE} />
      ) : (
        <PanelNote>{`No departures from ${boardingStop.name} in the next 90 minutes.`}</PanelNote>
      )}
      <StopTimeline
        entries={stops.map((stop) => ({ stop }))}
        color={route.color}
        boardingIndex={stops.indexOf(boardingStop)}
      />
    </>
  );
}

export function RoutePanel({ selection }: { selection: RouteSelection }): ReactElement {
  const { selectedRoute: route, selectedStop, networkState, actions } = useMapModel();
  if (!route) {
    return (
      <MissingPanel title="Route" message="This route no longer runs." source={networkState} />
    );
  }
  const badge = getRouteBadge(route, route.operatorId);
  const selectedVariant = route.variants[selection.variantIndex];

  return (
    <Panel
      title={getRouteTitle(route)}
      subtitle={badge.name}
      leading={<RouteBadgeView badge={badge} />}
    >
      {route.variants.length > 1 && (
        <ChipRow isInset>
          {route.variants.map((variant, variantIndex) => (
            <Chip
              key={variantIndex}
              role="radio"
              label={formatVariantName(variant, route)}
              isSelected={variant === selectedVariant}
              onPress={() => actions.replace({ ...selection, variantIndex })}
            />
          ))}
        </ChipRow>
      )}
      {selectedVariant && selectedStop && (
        <VariantStops route={route} variant={selectedVariant} boardingStop={selectedStop} />
      )}
      <RouteVehicles route={route} />
      <OperatorAttribution operatorIds={[route.operatorId]} />
    </Panel>
  );
}
