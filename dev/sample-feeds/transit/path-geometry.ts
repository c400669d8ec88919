import { findMinimum, getItem } from '@quadhop/backend/src/transit/collections';
import { getDistanceMeters, type Coordinates } from '@quadhop/domain/geo/distance';

const STEP_METERS = 10;
/** Breaks ties in favour of the earlier pass where a path comes near a stop twice. */
const DISTANCE_ALONG_PATH_WEIGHT = 0.01;

export interface PathPoint extends Coordinates {
  /** From the start of the path. */
  meters: number;
  bearing: number;
}

function getBearing(start: Coordinates, end: Coordinates): number {
  const eastward = (end.lng - start.lng) * Math.cos((start.lat * Math.PI) / 180);
  return Math.round((Math.atan2(eastward, end.lat - start.lat) * 180) / Math.PI + 360) % 360;
}

/** Returns points along `waypoints`, at most 10 m apart. */
export function samplePath(waypoints: Coordinates[]): PathPoint[] {
  let startMeters = 0;
  return waypoints.slice(1).flatMap((end, index) => {
    const start = getItem(waypoints, index);
    const lengthMeters = getDistanceMeters(start, end);
    const stepCount = Math.ceil(lengthMeters / STEP_METERS);
    const points = Array.from({ length: stepCount }, (_, stepIndex) => {
      const fraction = (stepIndex + 1) / stepCount;
      return {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lng: start.lng + (end.lng - start.lng) * fraction,
        meters: startMeters + lengthMeters * fraction,
        bearing: getBearing(start, end),
      };
    });
    startMeters += lengthMeters;
    return points;
  });
}

/** Returns each stop's distance from the start of the path, in non-decreasing order. */
export function locateStops(points: PathPoint[], stops: Coordinates[]): number[] {
  let previousMeters = 0;
  return stops.map((stop) => {
    const nearestPoint = findMinimum(
      points.filter(({ meters }) => meters >= previousMeters),
      (point) => getDistanceMeters(point, stop) + point.meters * DISTANCE_ALONG_PATH_WEIGHT,
    );
    previousMeters = nearestPoint?.meters ?? previousMeters;
    return previousMeters;
  });
}
