import polyline from '@mapbox/polyline';

import type { Coordinates } from '../geo/distance';

/** Returns the points of a route variant's or a trip's `encodedPath`. */
export function decodePath(encodedPath: string): Coordinates[] {
  return polyline.decode(encodedPath).map(([lat, lng]) => ({ lat, lng }));
}
