import { formatCount } from '../format-count';
import { formatWalkingMinutes, getWalkingMinutes, type Coordinates } from '../geo/distance';
import type { RouteVariant, TransitRoute, TransitStop } from '../transit/network';
import { OPERATORS } from '../transit/operators';
import { VENUE_CATEGORY_LABELS } from '../venues/category-labels';
import type { Venue } from '../venues/venue';
import type { OperatorVehicle } from './live-transit';
import { getNearest } from './nearby';
import { findRoute, getRouteStops, type NetworkIndex } from './network-index';

const MAX_SHOWN_WALKING_MINUTES = 60;

function appendWalk(text: string, destination: Coordinates, location: Coordinates | null): string {
  const walkingMinutes = location ? getWalkingMinutes(location, destination) : Infinity;
  if (walkingMinutes > MAX_SHOWN_WALKING_MINUTES) return text;
  return `${text} · ${formatWalkingMinutes(walkingMinutes)}`;
}

/** "Marguerite · 2 min walk" */
export function formatStopSummary(stop: TransitStop, location: Coordinates | null): string {
  return appendWalk(OPERATORS[stop.operatorId].name, stop, location);
}

/** "Library · 5 min walk" */
export function formatVenueSummary(venue: Venue, location: Coordinates | null): string {
  return appendWalk(VENUE_CATEGORY_LABELS[venue.category], venue, location);
}

/** "Nearest stop: The Oval", so that a screen reader can tell where a vehicle is. */
export function formatVehiclePosition(vehicle: OperatorVehicle, network: NetworkIndex): string {
  const route = findRoute(network, vehicle.routeId);
  const [stop] = getNearest(route ? getRouteStops(network, route) : network.stops, vehicle);
  return stop ? `Nearest stop: ${stop.name}` : 'Nearest stop unknown';
}

/** "To Main Quad", with the stop count when two branches of `route` share the headsign. */
export function formatVariantName(variant: RouteVariant, route: TransitRoute): string {
  const stopCountText = formatCount(variant.stopIds.length, 'stop');
  if (variant.headsign === '') return stopCountText;
  const isAmbiguous = route.variants.some(
    (other) => other !== variant && other.headsign === variant.headsign,
  );
  return isAmbiguous ? `To ${variant.headsign} · ${stopCountText}` : `To ${variant.headsign}`;
}
