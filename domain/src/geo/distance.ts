import * as z from 'zod';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const WALKING_DETOUR_FACTOR = 1.3;
const WALKING_METERS_PER_MINUTE = 80;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Returns the great-circle distance. */
export function getDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  const latSine = Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lngSine * lngSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function getWalkingMinutes(origin: Coordinates, destination: Coordinates): number {
  const walkingMeters = getDistanceMeters(origin, destination) * WALKING_DETOUR_FACTOR;
  return Math.ceil(walkingMeters / WALKING_METERS_PER_MINUTE);
}

export function hasCoordinates<T extends { lat: number | null; lng: number | null }>(
  value: T,
): value is T & Coordinates {
  return value.lat !== null && value.lng !== null;
}

/** "4 min walk" or "1 h 20 min walk" */
export function formatWalkingMinutes(walkingMinutes: number): string {
  if (walkingMinutes < 60) return `${Math.max(walkingMinutes, 1)} min walk`;
  const hourText = `${Math.floor(walkingMinutes / 60)} h`;
  return walkingMinutes % 60 === 0
    ? `${hourText} walk`
    : `${hourText} ${walkingMinutes % 60} min walk`;
}
