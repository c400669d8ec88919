import type { Coordinates } from '../geo/distance';
import { isStale } from '../transit/freshness';
import type { TransitStop } from '../transit/network';
import { OPERATORS } from '../transit/operators';
import { VENUE_CATEGORIES, type Venue } from '../venues/venue';
import type { Cluster } from './clusters';
import type { OperatorVehicle } from './live-transit';
import type { LocatedEvent } from './map-data';
import { CLUSTER_SIZES, type ClusterSize, type MapMarker, type MarkerIcon } from './map-features';
import { findRoute, type NetworkIndex } from './network-index';
import { getRouteBadge } from './route-badge';
import type { MapSelection } from './selection';

/** A marker, and what a press on it selects. */
export interface MarkerItem extends Coordinates {
  marker: MapMarker;
  selection: MapSelection;
}

function createImageItem(
  id: string,
  { lat, lng }: Coordinates,
  icon: MarkerIcon,
  label: string,
  selection: MapSelection,
): MarkerItem {
  return { lat, lng, selection, marker: { kind: 'image', id, lat, lng, icon, label } };
}

function getClusterSize(cluster: Cluster<unknown>): ClusterSize {
  return CLUSTER_SIZES.find((size) => size === String(cluster.length)) ?? 'many';
}

export function createStopItem(stop: TransitStop, isSelected = false): MarkerItem {
  const { name, mode } = OPERATORS[stop.operatorId];
  const icon = mode === 'train' ? 'station' : 'stop';
  const label = `${stop.name}, ${name} ${icon}`;
  const selection = { kind: 'stop', stopId: stop.id } as const;
  return createImageItem(
    `stop:${stop.id}`,
    stop,
    isSelected ? 'stop-selected' : icon,
    label,
    selection,
  );
}

function getCategoryRank(venue: Venue): number {
  return VENUE_CATEGORIES.indexOf(venue.category);
}

/** A cluster takes the position and icon of the venue whose category is listed first. */
export function createVenueItem(venues: Cluster<Venue>): MarkerItem {
  const venue = venues.reduce((best, other) =>
    getCategoryRank(other) < getCategoryRank(best) ? other : best,
  );
  const id = `venue:${venue.id}`;
  if (venues.length === 1) {
    const selection = { kind: 'venue', venueId: venue.id } as const;
    return createImageItem(id, venue, `venue-${venue.category}`, venue.name, selection);
  }
  const selection = { kind: 'venues', venueIds: venues.map((item) => item.id) } as const;
  const label = `${venues.length} venues near ${venue.name}`;
  return createImageItem(id, venue, `venue-cluster-${venue.category}`, label, selection);
}

export function createEventItem(events: Cluster<LocatedEvent>): MarkerItem {
  const [event] = events;
  const id = `event:${event.id}`;
  const selection = { kind: 'events', eventIds: events.map((item) => item.id) } as const;
  if (events.length === 1) {
    return createImageItem(id, event, `event-${event.vibe}`, `Event: ${event.title}`, selection);
  }
  const label = `${events.length} events, including ${event.title}`;
  return createImageItem(id, event, `event-cluster-${getClusterSize(events)}`, label, selection);
}

/** The ring drawn under the selected `item`. */
export function createHighlightItem(item: MarkerItem): MarkerItem {
  const label = `Selected: ${item.marker.label}`;
  return createImageItem('highlight', item, 'highlight', label, item.selection);
}

export function getVehicleSelection({ operatorId, id, routeId }: OperatorVehicle): MapSelection {
  return { kind: 'vehicle', operatorId, vehicleId: id, routeId };
}

/** "Marguerite P bus to Main Quad" */
export function getVehicleLabel(vehicle: OperatorVehicle, network: NetworkIndex): string {
  const { name } = getRouteBadge(findRoute(network, vehicle.routeId), vehicle.operatorId);
  const label = `${name} ${OPERATORS[vehicle.operatorId].mode}`;
  return vehicle.headsign ? `${label} to ${vehicle.headsign}` : label;
}

export function createVehicleItem(
  vehicle: OperatorVehicle,
  network: NetworkIndex,
  now: Date,
): MarkerItem {
  const { lat, lng, bearing } = vehicle;
  const badge = getRouteBadge(findRoute(network, vehicle.routeId), vehicle.operatorId);
  const isPositionStale = isStale(vehicle.updatedAt, now);
  const marker: MapMarker = {
    kind: 'vehicle',
    id: `vehicle:${vehicle.id}`,
    label: getVehicleLabel(vehicle, network) + (isPositionStale ? ', Stale' : ''),
    lat,
    lng,
    bearing,
    badgeText: badge.text,
    color: badge.color,
    isStale: isPositionStale,
  };
  return { lat, lng, marker, selection: getVehicleSelection(vehicle) };
}
