import type { Coordinates } from '../geo/distance';
import { MAX_SNAPSHOT_STOP_COUNT } from '../transit/contracts';
import type { RouteVariant, TransitStop } from '../transit/network';
import { getNearest } from './nearby';
import { findRoute, getStops, type NetworkIndex } from './network-index';
import { isInRegion, type MapRegion } from './region';
import { getSelectedStopId, type MapSelection } from './selection';

const MAX_NEARBY_STOP_COUNT = 8;
const MAX_NEARBY_METERS = 1500;
/** One snapshot request holds the saved and the nearby stops. */
export const MAX_SAVED_STOP_COUNT = MAX_SNAPSHOT_STOP_COUNT - MAX_NEARBY_STOP_COUNT;

/** Returns the member's `location` while the map shows it, and otherwise the map's centre. */
export function getSearchOrigin(location: Coordinates | null, region: MapRegion): Coordinates {
  return location && isInRegion(location, region) ? location : region;
}

export function getNearbyStops(
  stops: TransitStop[],
  savedStops: TransitStop[],
  origin: Coordinates,
): TransitStop[] {
  const unsavedStops = stops.filter((stop) => !savedStops.includes(stop));
  const limits = { maxCount: MAX_NEARBY_STOP_COUNT, maxMeters: MAX_NEARBY_METERS };
  return getNearest(unsavedStops, origin, limits);
}

/** Returns the stop of `variant` nearest to `origin`. Nothing departs from the final stop. */
function findBoardingStop(
  network: NetworkIndex,
  variant: RouteVariant,
  origin: Coordinates,
): TransitStop | undefined {
  return getNearest(getStops(network, variant.stopIds.slice(0, -1)), origin)[0];
}

/** Returns the stop whose departures the panel of `selection` needs, if any. */
export function findSelectionStop(
  selection: MapSelection,
  network: NetworkIndex,
  origin: Coordinates,
): TransitStop | undefined {
  if (selection.kind !== 'route') return network.stopsById.get(getSelectedStopId(selection) ?? '');
  const variant = findRoute(network, selection.routeId)?.variants[selection.variantIndex];
  return variant && findBoardingStop(network, variant, origin);
}
