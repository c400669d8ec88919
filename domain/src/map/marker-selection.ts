import { getDistanceMeters } from '../geo/distance';
import type { TransitStop } from '../transit/network';
import { OPERATORS } from '../transit/operators';
import type { Venue } from '../venues/venue';
import { createClusterIndex, type ClusterIndex } from './clusters';
import type { LocatedEvent } from './map-data';
import { createEventItem, createStopItem, createVenueItem, type MarkerItem } from './marker-items';
import { getNearest } from './nearby';
import { getMetersPerPoint, isInRegion, type MapRegion } from './region';

export const MAX_MARKER_COUNT = 150;
/** Vehicles are views, not images, and cost more to draw. */
export const MAX_VEHICLE_COUNT = 50;

const MIN_ZOOM_LEVELS = { stations: 9, events: 12, stops: 13.5, venues: 14.5, allVenues: 16 };
const CLUSTER_RADIUS_POINTS = { stops: 26, events: 36, venues: 44 };
const MIN_VENUE_CLEARANCE_POINTS = 42;

interface StopIndex {
  stations: ClusterIndex<TransitStop>;
  stops: ClusterIndex<TransitStop>;
}

interface CampusIndex {
  venues: ClusterIndex<Venue>;
  events: ClusterIndex<LocatedEvent>;
}

/** In two parts, because events change often and stops are many. */
export type MarkerIndex = StopIndex & CampusIndex;

export function createStopIndex(stops: TransitStop[]): StopIndex {
  const indexStops = (mode: 'bus' | 'train'): ClusterIndex<TransitStop> =>
    createClusterIndex(
      stops.filter((stop) => OPERATORS[stop.operatorId].mode === mode),
      CLUSTER_RADIUS_POINTS.stops,
    );
  return { stations: indexStops('train'), stops: indexStops('bus') };
}

export function createCampusIndex(venues: Venue[], events: LocatedEvent[]): CampusIndex {
  return {
    venues: createClusterIndex(venues, CLUSTER_RADIUS_POINTS.venues),
    events: createClusterIndex(events, CLUSTER_RADIUS_POINTS.events),
  };
}

/** Omits each of `items` that would cover one of `obstacles` or an earlier item. */
function omitColliding(items: MarkerItem[], obstacles: MarkerItem[], zoom: number): MarkerItem[] {
  const drawnItems = [...obstacles];
  return items.filter((item) => {
    const minMeters = MIN_VENUE_CLEARANCE_POINTS * getMetersPerPoint(item.lat, zoom);
    if (drawnItems.some((other) => getDistanceMeters(item, other) < minMeters)) return false;
    drawnItems.push(item);
    return true;
  });
}

/**
 * Returns the markers that do not move, nearest to the centre of `region` first. Overlapping stops
 * show one of them. Until street level, a venue gives way to the stops and events beside it.
 */
export function getStaticItems(index: MarkerIndex, region: MapRegion, zoom: number): MarkerItem[] {
  const query = <T>(clusters: ClusterIndex<T>, minZoom: number): ReturnType<ClusterIndex<T>> =>
    zoom >= minZoom ? clusters(region, zoom) : [];
  const items = [
    ...query(index.stations, MIN_ZOOM_LEVELS.stations).map(([stop]) => createStopItem(stop)),
    ...query(index.stops, MIN_ZOOM_LEVELS.stops).map(([stop]) => createStopItem(stop)),
    ...query(index.events, MIN_ZOOM_LEVELS.events).map(createEventItem),
  ];
  const venueItems = query(index.venues, MIN_ZOOM_LEVELS.venues).map(createVenueItem);
  const shownVenueItems =
    zoom >= MIN_ZOOM_LEVELS.allVenues ? venueItems : omitColliding(venueItems, items, zoom);
  return getNearest([...items, ...shownVenueItems], region);
}

export interface MarkerCandidates {
  selectedItems: MarkerItem[];
  vehicleItems: MarkerItem[];
  staticItems: MarkerItem[];
}

/** Returns at most `MAX_MARKER_COUNT` items: the selection, then vehicles, then the rest. */
export function limitMarkerItems(
  { selectedItems, vehicleItems, staticItems }: MarkerCandidates,
  region: MapRegion,
): MarkerItem[] {
  const visibleVehicles = vehicleItems.filter((item) => isInRegion(item, region));
  const nearestVehicles = getNearest(visibleVehicles, region, { maxCount: MAX_VEHICLE_COUNT });
  const itemsById = new Map<string, MarkerItem>();
  for (const item of [...selectedItems, ...nearestVehicles, ...staticItems]) {
    if (itemsById.size === MAX_MARKER_COUNT) break;
    if (!itemsById.has(item.marker.id)) itemsById.set(item.marker.id, item);
  }
  // A stable order keeps React from moving native views, which removes and adds their markers.
  return [...itemsById.values()].sort((first, second) =>
    first.marker.id < second.marker.id ? -1 : 1,
  );
}
