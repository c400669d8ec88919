import type { DepartureBoard } from '@quadhop/domain/map/departure-board';
import { getNearest } from '@quadhop/domain/map/nearby';
import { findRoute } from '@quadhop/domain/map/network-index';
import { formatStopSummary } from '@quadhop/domain/map/item-text';
import type { TransitStop } from '@quadhop/domain/transit/network';
import { useMemo, type ReactElement } from 'react';

import { useMapModel } from '../../../hooks/map/use-map-model';
import { useSavedStops } from '../../../hooks/map/use-map-preferences';
import { IconButton } from '../../ui/icon-button';
import { ArrivalsUnavailable } from '../arrivals-unavailable';
import { DepartureRow, NextServiceRow, RowSkeletons } from '../departure-row';
import { Panel, PanelNote, RowSection } from '../panel-layout';
import { RouteRow, StopRow } from '../item-rows';
import { ServiceAlerts } from '../service-alerts';
import { OperatorAttribution } from '../source-links';
import { MissingPanel } from './missing-panel';

/** Stops this close can share one marker, so each lists the others. */
const ADJACENT_STOP_LIMITS = { maxCount: 6, maxMeters: 150 };

function Departures({ board }: { board: DepartureBoard }): ReactElement {
  const { transit } = useMapModel();
  if (board.status === 'loading') return <RowSkeletons label="Loading departures" count={3} />;
  if (board.status === 'unavailable') return <ArrivalsUnavailable onRetry={transit.retry} />;
  const isEmpty = board.groups.length === 0;
  return (
    <>
      <ServiceAlerts alerts={board.alerts} />
      <RowSection>
        {board.groups.map((group) => (
          <DepartureRow key={group.key} group={group} />
        ))}
        {isEmpty && <PanelNote>No departures in the next 90 minutes.</PanelNote>}
        {board.nextService && <NextServiceRow departure={board.nextService} />}
      </RowSection>
    </>
  );
}

function StopDetails({ stop }: { stop: TransitStop }): ReactElement {
  const { network, location, transit } = useMapModel();
  const { savedStops, toggleSavedStop } = useSavedStops(network);
  const isSaved = savedStops.includes(stop);
  const board = transit.getBoard(stop);
  const routes = stop.routeIds.flatMap((routeId) => findRoute(network, routeId) ?? []);
  const adjacentStops = useMemo(
    () => getNearest(network.stops, stop, ADJACENT_STOP_LIMITS).filter((other) => other !== stop),
    [network, stop],
  );

  return (
    <Panel
      title={stop.name}
      subtitle={formatStopSummary(stop, location)}
      updatedAt={board.status === 'available' ? board.updatedAt : undefined}
      action={
        <IconButton
          label={isSaved ? 'Remove saved stop' : 'Save stop'}
          icon={isSaved ? 'star' : 'star-outline'}
          onPress={() => toggleSavedStop(stop.id)}
        />
      }
    >
      <Departures board={board} />
      <RowSection title="Other stops here">
        {adjacentStops.map((other) => (
          <StopRow key={other.id} stop={other} />
        ))}
      </RowSection>
      <RowSection title="Routes at this stop">
        {routes.map((route) => (
          <RouteRow key={route.id} route={route} />
        ))}
      </RowSection>
      <OperatorAttribution operatorIds={[stop.operatorId]} />
    </Panel>
  );
}

export function StopPanel(): ReactElement {
  const { selectedStop, networkState } = useMapModel();
  if (selectedStop) return <StopDetails stop={selectedStop} />;
  return (
    <MissingPanel title="Stop" message="This stop is no longer served." source={networkState} />
  );
}
