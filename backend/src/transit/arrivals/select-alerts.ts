import type { ServiceAlert } from '@quadhop/domain/transit/snapshot';

import type { Alert } from '../realtime/realtime-data';
import { getStationId } from '../schedule/schedule-index';
import type { Timetable } from './timetable';

/** What a rider is looking at: a stop with its routes and trips, or a trip with its stops. */
export interface AlertSubject {
  stopIds: string[];
  routeIds: (string | null)[];
  tripIds: string[];
}

function isActive({ periods }: Alert, nowMs: number): boolean {
  return (
    periods.length === 0 || periods.some(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs)
  );
}

/** Returns the active alerts that concern `subject` or the whole operator. */
export function selectAlerts(
  { index, alerts }: Timetable,
  subject: AlertSubject,
  nowMs: number,
): ServiceAlert[] {
  const stationIds = subject.stopIds.map((stopId) => getStationId(index, stopId));
  const isRelevant = ({ selectors }: Alert): boolean =>
    selectors.length === 0 ||
    selectors.some(
      ({ stopId, routeId, tripId }) =>
        (stopId === null || stationIds.includes(getStationId(index, stopId))) &&
        (routeId === null || subject.routeIds.includes(routeId)) &&
        (tripId === null || subject.tripIds.includes(tripId)),
    );
  return alerts
    .filter((alert) => isActive(alert, nowMs) && isRelevant(alert))
    .map(({ id, title, description, url }) => ({ id, title, description, url }));
}
