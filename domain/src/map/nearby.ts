import { getDistanceMeters, type Coordinates } from '../geo/distance';

interface NearestOptions {
  maxCount?: number;
  maxMeters?: number;
}

/** Returns `items` by their distance from `origin`, nearest first. */
export function getNearest<T extends Coordinates>(
  items: readonly T[],
  origin: Coordinates,
  { maxCount = Infinity, maxMeters = Infinity }: NearestOptions = {},
): T[] {
  return items
    .map((item) => ({ item, meters: getDistanceMeters(origin, item) }))
    .filter(({ meters }) => meters <= maxMeters)
    .sort((first, second) => first.meters - second.meters)
    .slice(0, maxCount)
    .map(({ item }) => item);
}
