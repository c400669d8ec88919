import type {
  RouteVariant,
  TransitNetwork,
  TransitRoute,
  TransitStop,
} from '@quadhop/domain/transit/network';
import { OPERATORS, type OperatorId } from '@quadhop/domain/transit/operators';
import { getQualifiedId } from '@quadhop/domain/transit/qualified-id';

import { appendToGroup, getOrCreate } from '../collections';
import { roundCoordinates } from '../wire-values';
import type { Pattern } from './schedule';
import { getStationId, type ScheduleIndex } from './schedule-index';

/** Returns the most used patterns that together cover each direction's stops. */
function selectCoveringPatterns(index: ScheduleIndex, patterns: Pattern[]): Pattern[] {
  const getStopTimeCount = ({ stops, trips }: Pattern): number => stops.length * trips.length;
  const coveredKeys = new Set<string>();
  return patterns
    .toSorted((first, second) => getStopTimeCount(second) - getStopTimeCount(first))
    .filter(({ stops, directionId, headsign }) => {
      const previousKeyCount = coveredKeys.size;
      // Without direction_id, only the headsign tells the directions apart.
      const direction = directionId || headsign;
      for (const { stopId } of stops)
        coveredKeys.add(`${direction} ${getStationId(index, stopId)}`);
      return coveredKeys.size > previousKeyCount;
    });
}

function createVariant(
  operatorId: OperatorId,
  index: ScheduleIndex,
  pattern: Pattern,
): RouteVariant {
  const stopIds = pattern.stops
    .map(({ stopId }) => getQualifiedId(operatorId, getStationId(index, stopId)))
    .filter((stopId, stopIndex, allIds) => stopId !== allIds[stopIndex - 1]);
  return { headsign: pattern.headsign, stopIds, encodedPath: pattern.encodedPath ?? '' };
}

function buildRoutes(operatorId: OperatorId, index: ScheduleIndex): TransitRoute[] {
  const patternsByRouteId = new Map<string | null, Pattern[]>();
  for (const pattern of index.schedule.patterns) {
    appendToGroup(patternsByRouteId, pattern.routeId, pattern);
  }
  return index.schedule.routes.map((route) => ({
    ...route,
    id: getQualifiedId(operatorId, route.id),
    operatorId,
    color: route.color ?? OPERATORS[operatorId].color,
    variants: selectCoveringPatterns(index, patternsByRouteId.get(route.id) ?? []).map((pattern) =>
      createVariant(operatorId, index, pattern),
    ),
  }));
}

function buildStops(
  operatorId: OperatorId,
  index: ScheduleIndex,
  routes: TransitRoute[],
): TransitStop[] {
  const routeIdsByStopId = new Map<string, Set<string>>();
  for (const route of routes) {
    for (const stopId of route.variants.flatMap((variant) => variant.stopIds)) {
      getOrCreate(routeIdsByStopId, stopId, () => new Set<string>()).add(route.id);
    }
  }
  return index.schedule.stops.flatMap((stop) => {
    const id = getQualifiedId(operatorId, stop.id);
    const routeIds = routeIdsByStopId.get(id);
    if (!routeIds) return [];
    return { id, operatorId, name: stop.name, ...roundCoordinates(stop), routeIds: [...routeIds] };
  });
}

/** Returns the operator's routes that have trips, and the stations that they serve. */
export function buildOperatorNetwork(
  operatorId: OperatorId,
  index: ScheduleIndex,
): Omit<TransitNetwork, 'version'> {
  const routes = buildRoutes(operatorId, index).filter((route) => route.variants.length > 0);
  return { stops: buildStops(operatorId, index, routes), routes };
}
