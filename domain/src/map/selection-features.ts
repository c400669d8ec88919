import type { Coordinates } from '../geo/distance';
import type { OperatorVehicle } from './live-transit';
import { filterByIds, type MapData } from './map-data';
import {
  createEventItem,
  createHighlightItem,
  createStopItem,
  createVehicleItem,
  createVenueItem,
  type MarkerItem,
} from './marker-items';
import { findRoute, getRouteStops, getStops } from './network-index';
import { CAMPUS_REGION, getEnclosingRegion, getStreetRegion, type MapRegion } from './region';
import { getSelectedStopId, type MapSelection } from './selection';

/** Up to this multiple of the campus region's span, selecting a point keeps the zoom level. */
const MAX_KEPT_SPAN_FACTOR = 1.5;

export function findSelectedVehicle(
  selection: MapSelection,
  vehicles: OperatorVehicle[],
): OperatorVehicle | undefined {
  if (selection.kind === 'vehicle') return vehicles.find(({ id }) => id === selection.vehicleId);
  if (selection.kind !== 'trip') return undefined;
  return vehicles.find(
    ({ operatorId, tripId }) => operatorId === selection.operatorId && tripId === selection.tripId,
  );
}

function getSelectedPoints(selection: MapSelection, data: MapData): Coordinates[] {
  const vehicle = findSelectedVehicle(selection, data.vehicles);
  switch (selection.kind) {
    case 'stop':
    case 'trip':
      return [...getStops(data.network, [selection.stopId]), ...(vehicle ? [vehicle] : [])];
    case 'vehicle':
      return vehicle ? [vehicle] : [];
    case 'route': {
      const route = findRoute(data.network, selection.routeId);
      return route ? getRouteStops(data.network, route) : [];
    }
    case 'venue':
      return filterByIds(data.venues, [selection.venueId]);
    case 'venues':
      return filterByIds(data.venues, selection.venueIds ?? []);
    case 'events':
      return filterByIds(data.events, selection.eventIds ?? []);
    case 'routes':
      return [];
  }
}

/** Returns the region that shows `selection`. Null for a whole list, and until its data loads. */
export function getSelectionRegion(
  selection: MapSelection,
  data: MapData,
  currentRegion: MapRegion,
): MapRegion | null {
  const points = getSelectedPoints(selection, data);
  const [point] = points;
  if (!point || points.length > 1) return getEnclosingRegion(points);
  const isZoomedIn = currentRegion.lngDelta <= CAMPUS_REGION.lngDelta * MAX_KEPT_SPAN_FACTOR;
  return isZoomedIn ? { ...currentRegion, lat: point.lat, lng: point.lng } : getStreetRegion(point);
}

/** Returns the markers that `selection` shows at every zoom level, whatever the toggles. */
export function getSelectedItems(selection: MapSelection, data: MapData, now: Date): MarkerItem[] {
  if (selection.kind === 'venue') {
    const items = filterByIds(data.venues, [selection.venueId]).map((venue) =>
      createVenueItem([venue]),
    );
    return [...items, ...items.map(createHighlightItem)];
  }
  if (selection.kind === 'events' && selection.eventIds?.length === 1) {
    const items = filterByIds(data.events, selection.eventIds).map((event) =>
      createEventItem([event]),
    );
    return [...items, ...items.map(createHighlightItem)];
  }
  const stop = data.network.stopsById.get(getSelectedStopId(selection) ?? '');
  const vehicle = findSelectedVehicle(selection, data.vehicles);
  return [
    ...(stop ? [createStopItem(stop, true)] : []),
    ...(vehicle ? [createVehicleItem(vehicle, data.network, now)] : []),
  ];
}
