import type { TransitNetwork, TransitRoute, TransitStop } from '../transit/network';
import type { OperatorId } from '../transit/operators';
import { getRouteBadge, type RouteBadge } from './route-badge';

export interface NetworkIndex extends TransitNetwork {
  stopsById: ReadonlyMap<string, TransitStop>;
  routesById: ReadonlyMap<string, TransitRoute>;
}

export function indexNetwork(network: TransitNetwork): NetworkIndex {
  return {
    ...network,
    stopsById: new Map(network.stops.map((stop) => [stop.id, stop])),
    routesById: new Map(network.routes.map((route) => [route.id, route])),
  };
}

export function findRoute(network: NetworkIndex, routeId: string | null): TransitRoute | undefined {
  return routeId === null ? undefined : network.routesById.get(routeId);
}

/** Omits the `stopIds` that a schedule change has removed. */
export function getStops(network: NetworkIndex, stopIds: readonly string[]): TransitStop[] {
  return stopIds.flatMap((stopId) => network.stopsById.get(stopId) ?? []);
}

export function getRouteStops(network: NetworkIndex, route: TransitRoute): TransitStop[] {
  return getStops(network, [...new Set(route.variants.flatMap((variant) => variant.stopIds))]);
}

export function getRouteTitle(route: TransitRoute): string {
  return route.longName || route.shortName;
}

/** Returns a trip's badge, and its headsign or, when the feed gives none, its route's name. */
export function describeTrip(
  network: NetworkIndex,
  operatorId: OperatorId,
  { routeId, headsign }: { routeId: string | null; headsign: string },
): { badge: RouteBadge; destination: string } {
  const route = findRoute(network, routeId);
  const destination = headsign || (route ? getRouteTitle(route) : 'Unknown destination');
  return { badge: getRouteBadge(route, operatorId), destination };
}
