import { decodePath } from '../transit/decode-path';
import type { TransitRoute } from '../transit/network';
import type { MapPolyline } from './map-features';
import {
  getEnclosingRegion,
  isRegionOverlapping,
  TILE_SIZE_POINTS,
  type MapRegion,
} from './region';

/** Multiples of `LANE_SHIFT_POINTS`, in the order that routes receive them. */
const LANES = [0, 1, -1, 2, -2];
/** Diagonal to the campus grid, so that lines separate on streets of both directions. */
const LANE_SHIFT_POINTS = { east: 4.6, north: 2.8 };

export interface RouteLine extends Omit<MapPolyline, 'emphasis'> {
  region: MapRegion;
  /** How far the line is drawn beside its street, so that it hides no other route's. */
  lane: number;
}

/** Returns one line, or none when `encodedPath` is empty. */
function createLines(id: string, encodedPath: string, color: string, lane: number): RouteLine[] {
  const points = decodePath(encodedPath);
  const region = getEnclosingRegion(points);
  return region ? [{ id, color, points, region, lane }] : [];
}

/** Routes that share a stop get different lanes, for as long as lanes are left. */
export function getRouteLines(routes: TransitRoute[]): RouteLine[] {
  const lanesByStopId = new Map<string, number[]>();
  return routes.flatMap((route) => {
    const stopIds = route.variants.flatMap((variant) => variant.stopIds);
    const usedLanes = new Set(stopIds.flatMap((stopId) => lanesByStopId.get(stopId) ?? []));
    const lane = LANES.find((candidate) => !usedLanes.has(candidate)) ?? 0;
    for (const stopId of stopIds) {
      lanesByStopId.set(stopId, [...(lanesByStopId.get(stopId) ?? []), lane]);
    }
    return route.variants.flatMap((variant, index) =>
      createLines(`${route.id}:${index}`, variant.encodedPath, route.color, lane),
    );
  });
}

/** Moves `line` into its lane, whose distance on the screen is the same at every `zoom`. */
export function shiftToLane(line: RouteLine, zoom: number): RouteLine {
  if (line.lane === 0) return line;
  const degreesPerPoint = 360 / (TILE_SIZE_POINTS * 2 ** zoom);
  const latScale = Math.cos((line.region.lat * Math.PI) / 180);
  const lngShift = line.lane * LANE_SHIFT_POINTS.east * degreesPerPoint;
  const latShift = line.lane * LANE_SHIFT_POINTS.north * degreesPerPoint * latScale;
  const points = line.points.map(({ lat, lng }) => ({ lat: lat + latShift, lng: lng + lngShift }));
  return { ...line, points };
}

/** Returns the line that one trip follows, which can be a branch or a part of its route. */
export function getTripLines(encodedPath: string, route: TransitRoute): RouteLine[] {
  return createLines(`${route.id}:trip`, encodedPath, route.color, 0);
}

/** Returns the lines that reach into `region`. `selectedLines` replace theirs, and come last. */
export function selectPolylines(
  lines: RouteLine[],
  selectedLines: RouteLine[],
  region: MapRegion,
): MapPolyline[] {
  const toPolylines = (source: RouteLine[], emphasis: MapPolyline['emphasis']): MapPolyline[] =>
    source
      .filter((line) => isRegionOverlapping(line.region, region))
      .map(({ id, points, color }) => ({ id, points, color, emphasis }));
  const otherLines = lines.filter((line) => !selectedLines.some(({ id }) => id === line.id));
  return [
    ...toPolylines(otherLines, selectedLines.length > 0 ? 'dimmed' : 'normal'),
    ...toPolylines(selectedLines, 'highlighted'),
  ];
}
