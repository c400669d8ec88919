import { SECOND_MS } from '../time/durations';
import { isExpired } from '../transit/freshness';
import type { RouteVariant, TransitRoute, TransitStop } from '../transit/network';
import type { Arrival, ServiceAlert } from '../transit/snapshot';
import { findOperator, isOperatorAvailable, type LiveTransit } from './live-transit';

/** A departure stays listed this long after its time, while the vehicle is at the stop. */
export const DEPARTURE_GRACE_MS = 30 * SECOND_MS;

/** The departures of one route and headsign, soonest first. */
export interface DepartureGroup {
  key: string;
  departures: [Arrival, ...Arrival[]];
}

export type DepartureBoard =
  | { status: 'loading' }
  | { status: 'unavailable' }
  | {
      status: 'available';
      updatedAt: Date;
      groups: DepartureGroup[];
      /** The next departure, when nothing runs in the next 90 minutes. */
      nextService: Arrival | null;
      alerts: ServiceAlert[];
    };

export function isUpcoming({ expectedAt }: { expectedAt: Date }, now: Date): boolean {
  return now.getTime() - expectedAt.getTime() <= DEPARTURE_GRACE_MS;
}

/** Cancelled trips form their own group, so that a row's times are all ones a rider can catch. */
export function groupDepartures(arrivals: Arrival[]): DepartureGroup[] {
  const groups = new Map<string, DepartureGroup>();
  for (const arrival of arrivals) {
    const key = JSON.stringify([arrival.routeId, arrival.headsign, arrival.status === 'cancelled']);
    const group = groups.get(key);
    if (group) group.departures.push(arrival);
    else groups.set(key, { key, departures: [arrival] });
  }
  return [...groups.values()];
}

/** `hasFailed` tells whether a stop that `live` does not cover is unavailable or still loading. */
export function getDepartureBoard(
  stop: TransitStop,
  live: LiveTransit | null,
  hasFailed: boolean,
  now: Date,
): DepartureBoard {
  const operator = live?.stopIds.includes(stop.id) && findOperator(live, stop.operatorId);
  if (!operator) return { status: hasFailed ? 'unavailable' : 'loading' };
  if (!isOperatorAvailable(operator, now)) return { status: 'unavailable' };

  const isListed = (arrival: Arrival): boolean =>
    arrival.stopId === stop.id && isUpcoming(arrival, now) && !isExpired(arrival.updatedAt, now);
  return {
    status: 'available',
    updatedAt: operator.updatedAt,
    groups: groupDepartures(operator.arrivals.filter(isListed)),
    nextService: operator.nextServices.find(isListed) ?? null,
    alerts: operator.alerts.filter((alert) => alert.stopIds.includes(stop.id)),
  };
}

/** Returns the next trip of `variant` that runs. A feed's headsigns tell its variants apart. */
export function findNextDeparture(
  groups: DepartureGroup[],
  route: TransitRoute,
  variant: RouteVariant,
): Arrival | undefined {
  return groups
    .map(({ departures }) => departures[0])
    .filter(({ routeId, status }) => routeId === route.id && status !== 'cancelled')
    .find(({ headsign }) => route.variants.length === 1 || headsign === variant.headsign);
}
