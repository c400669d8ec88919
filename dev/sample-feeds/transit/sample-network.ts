import type { Waypoint } from './streets';

/** `[stopId, name, lat, lng]` */
export type SampleStop = [string, string, number, number];

/** One direction of a route. Its trips start at every hour of every day. */
export interface SampleLine {
  routeId: string;
  headsign: string;
  directionId: 0 | 1;
  stops: SampleStop[];
  path: Waypoint[];
  headwayMinutes: number;
  /** When the first trip starts, in minutes after midnight. */
  offsetMinutes: number;
}

export interface SampleNetwork {
  /** `color` is six hexadecimal digits, or empty. */
  routes: { id: string; shortName: string; longName: string; color: string }[];
  lines: SampleLine[];
  metersPerSecond: number;
  dwellSeconds: number;
  /** True when each stop is a station with one platform per direction. */
  hasPlatforms: boolean;
}

/** Returns `line` and the line that serves the same stops in the opposite direction. */
export function createBothDirections(
  line: Omit<SampleLine, 'directionId'>,
  returnHeadsign: string,
): SampleLine[] {
  return [
    { ...line, directionId: 0 },
    {
      ...line,
      directionId: 1,
      headsign: returnHeadsign,
      stops: line.stops.toReversed(),
      path: line.path.toReversed(),
    },
  ];
}
