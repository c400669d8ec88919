import type { OperatorId } from '../transit/operators';

export interface TripSelection {
  kind: 'trip';
  operatorId: OperatorId;
  tripId: string;
  serviceDate: string;
  routeId: string | null;
  /** Where the member boards. */
  stopId: string;
}

export interface RouteSelection {
  kind: 'route';
  routeId: string;
  variantIndex: number;
}

export interface VehicleSelection {
  kind: 'vehicle';
  operatorId: OperatorId;
  vehicleId: string;
  routeId: string | null;
}

/** What the map's sheet shows in place of its home panel. */
export type MapSelection =
  | { kind: 'stop'; stopId: string }
  | RouteSelection
  | VehicleSelection
  | TripSelection
  | { kind: 'venue'; venueId: string }
  | { kind: 'routes' }
  /** Null ids stand for every venue, or all of today's events. */
  | { kind: 'venues'; venueIds: string[] | null }
  | { kind: 'events'; eventIds: string[] | null };

export function getTripSelection(
  operatorId: OperatorId,
  stopId: string,
  { tripId, serviceDate, routeId }: Pick<TripSelection, 'tripId' | 'serviceDate' | 'routeId'>,
): TripSelection {
  return { kind: 'trip', operatorId, tripId, serviceDate, routeId, stopId };
}

export function getSelectedRouteId(selection: MapSelection | null): string | null {
  return selection && 'routeId' in selection ? selection.routeId : null;
}

export function getSelectedStopId(selection: MapSelection | null): string | null {
  return selection && 'stopId' in selection ? selection.stopId : null;
}
