import { findOperator } from '@quadhop/domain/map/live-transit';
import type { TransitRoute } from '@quadhop/domain/transit/network';
import { OPERATORS } from '@quadhop/domain/transit/operators';
import type { ReactElement } from 'react';

import { useMapModel } from '../../hooks/map/use-map-model';
import { PanelNote, RowSection } from './panel-layout';
import { VehicleRow } from './item-rows';

export function RouteVehicles({ route }: { route: TransitRoute }): ReactElement | null {
  const { vehicles, transit } = useMapModel();
  const { name, mode, hasVehiclePositions } = OPERATORS[route.operatorId];
  const title = mode === 'bus' ? 'Buses on this route' : 'Trains on this route';
  const operator = findOperator(transit.live, route.operatorId);
  const routeVehicles = vehicles.filter((vehicle) => vehicle.routeId === route.id);

  function getEmptyText(): string | null {
    if (!hasVehiclePositions) return `${name} doesn’t publish ${mode} positions.`;
    if (!operator && !transit.isUnavailable) return null;
    if (operator?.status !== 'available' || operator.hasVehicleError)
      return 'Positions unavailable';
    return 'None is reporting its position right now.';
  }
  const emptyText = routeVehicles.length === 0 && getEmptyText();

  return (
    <RowSection title={title}>
      {emptyText && <PanelNote>{emptyText}</PanelNote>}
      {routeVehicles.map((vehicle) => (
        <VehicleRow key={vehicle.id} vehicle={vehicle} />
      ))}
    </RowSection>
  );
}
