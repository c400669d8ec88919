import { getDistanceMeters } from '@quadhop/domain/geo/distance';
import { HOUR_MS } from '@quadhop/domain/time/durations';

import { getDistanceFromRunMs, type TripRun } from '../arrivals/trip-run';
import { findMinimum } from '../collections';
import { parseGtfsTime } from '../schedule/gtfs-values';
import type { Route, Stop } from '../schedule/schedule';
import type { ScheduleIndex } from '../schedule/schedule-index';
import type { EtaSpotRoute, EtaSpotStop } from './eta-spot-responses';

// Vendor ids differ from GTFS ids and overlap with them numerically, so they are never compared.

const MAX_EXTERNAL_ID_DISTANCE_METERS = 150;
const MAX_NEAREST_DISTANCE_METERS = 60;
const MAX_RUN_DISTANCE_MS = 3 * HOUR_MS;
const SECONDS_PER_DAY = 86_400;

/** Matches by `extID` when that stop is near, otherwise the nearest of `candidates`. */
export function matchStop(vendorStop: EtaSpotStop, candidates: Stop[]): Stop | undefined {
  const getDistance = (stop: Stop): number => getDistanceMeters(stop, vendorStop);
  const namedStop = candidates.find((stop) => stop.id === vendorStop.extID);
  if (namedStop && getDistance(namedStop) <= MAX_EXTERNAL_ID_DISTANCE_METERS) return namedStop;
  const nearbyStops = candidates.filter((stop) => getDistance(stop) <= MAX_NEAREST_DISTANCE_METERS);
  return findMinimum(nearbyStops, getDistance);
}

/** Returns the routes with the vendor route's short name. A feed may reuse one for several. */
export function matchRoutes(index: ScheduleIndex, vendorRoute: EtaSpotRoute): Route[] {
  const shortName = vendorRoute.abbr.trim().toLowerCase();
  return index.schedule.routes.filter((route) => route.shortName.toLowerCase() === shortName);
}

/** Returns the runs of `routes` around `nowMs` that start at the time in `scheduleNumber`. */
export function matchRuns(
  index: ScheduleIndex,
  routes: Route[],
  scheduleNumber: string,
  nowMs: number,
): TripRun[] {
  const startSeconds = parseGtfsTime(scheduleNumber.split('-')[0] ?? '');
  if (startSeconds === null) return [];
  const days = index.calendar.listAdjacentDays(nowMs);
  return index.schedule.patterns
    .filter((pattern) => routes.some((route) => route.id === pattern.routeId))
    .flatMap((pattern) =>
      pattern.trips
        // The vendor may write 00:10:00 where the schedule has 24:10:00.
        .filter((trip) => (trip.startSeconds - startSeconds) % SECONDS_PER_DAY === 0)
        .flatMap((trip) => days.map((day) => ({ pattern, trip, day, realtime: null }))),
    )
    .filter((run) => run.day.serviceIds.has(run.trip.serviceId))
    .filter((run) => getDistanceFromRunMs(run, nowMs) <= MAX_RUN_DISTANCE_MS);
}
