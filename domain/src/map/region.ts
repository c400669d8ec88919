import { CAMPUS } from '../campus';
import type { Coordinates } from '../geo/distance';

export const TILE_SIZE_POINTS = 256;
const EQUATOR_METERS = 40_075_017;
const STREET_SPAN_DEGREES = 0.0055;
const MIN_FIT_SPAN_DEGREES = 0.0025;
const FIT_MARGIN_FACTOR = 1.4;

/** A centre and the span, in degrees, of the area around it. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

type BoundingBox = [west: number, south: number, east: number, north: number];

export const CAMPUS_REGION: MapRegion = { ...CAMPUS.center, latDelta: 0.008, lngDelta: 0.0125 };

/** Returns a few blocks around `center`. */
export function getStreetRegion({ lat, lng }: Coordinates): MapRegion {
  return { lat, lng, latDelta: STREET_SPAN_DEGREES, lngDelta: STREET_SPAN_DEGREES };
}

/** Returns the region that holds all `points`, or null when there are none. */
export function getEnclosingRegion(points: Coordinates[]): MapRegion | null {
  if (points.length === 0) return null;
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: Math.max((north - south) * FIT_MARGIN_FACTOR, MIN_FIT_SPAN_DEGREES),
    lngDelta: Math.max((east - west) * FIT_MARGIN_FACTOR, MIN_FIT_SPAN_DEGREES),
  };
}

export function scaleRegion(region: MapRegion, factor: number): MapRegion {
  return { ...region, latDelta: region.latDelta * factor, lngDelta: region.lngDelta * factor };
}

export function getBoundingBox({ lat, lng, latDelta, lngDelta }: MapRegion): BoundingBox {
  return [lng - lngDelta / 2, lat - latDelta / 2, lng + lngDelta / 2, lat + latDelta / 2];
}

export function isInRegion(point: Coordinates, region: MapRegion): boolean {
  return (
    Math.abs(point.lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(point.lng - region.lng) <= region.lngDelta / 2
  );
}

export function isRegionOverlapping(first: MapRegion, second: MapRegion): boolean {
  const latDelta = first.latDelta + second.latDelta;
  const lngDelta = first.lngDelta + second.lngDelta;
  return isInRegion(first, { ...second, latDelta, lngDelta });
}

/** Returns the Web Mercator zoom level at which `region` fills a view `widthPoints` wide. */
export function getZoomLevel(region: MapRegion, widthPoints: number): number {
  return Math.log2((360 * widthPoints) / (TILE_SIZE_POINTS * region.lngDelta));
}

export function getMetersPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_METERS * Math.cos((lat * Math.PI) / 180)) / (TILE_SIZE_POINTS * 2 ** zoom);
}
