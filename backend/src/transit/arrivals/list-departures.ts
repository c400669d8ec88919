import { DAY_MS, HOUR_MS, SECOND_MS } from '@quadhop/domain/time/durations';

import type { Pattern, Trip } from '../schedule/schedule';
import type { BoardingPoint } from '../schedule/schedule-index';
import { listActiveTrips, type ServiceDay } from '../schedule/service-calendar';
import { findUpdatedRun, type Departure, type Timetable } from './timetable';
import { getScheduledEstimate, getStartMs, type TripRun } from './trip-run';

const NEXT_SERVICE_DAY_COUNT = 7;
const LAST_TRIP_GAP_MS = 4 * HOUR_MS;

/** Both ends are inclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

function listScheduledTrips(
  { pattern, stopIndex }: BoardingPoint,
  day: ServiceDay,
  range: TimeRange,
): Trip[] {
  const minSeconds = (range.startMs - day.startMs) / SECOND_MS;
  const maxSeconds = (range.endMs - day.startMs) / SECOND_MS;
  return listActiveTrips(day, pattern).filter(({ startSeconds, departureOffsets }) => {
    if (startSeconds > maxSeconds) return false;
    const seconds = startSeconds + (departureOffsets[stopIndex] ?? NaN);
    return seconds >= minSeconds && seconds <= maxSeconds;
  });
}

/** An unmatched vehicle may be serving any started trip of its route, and is listed already. */
function isPossibleDuplicate(timetable: Timetable, run: TripRun): boolean {
  return (
    timetable.unmatchedRouteIds.has(run.pattern.routeId) && getStartMs(run) <= timetable.updatedAtMs
  );
}

/** Returns the departures from a platform or station within `range`, soonest first. */
export function listDepartures(
  timetable: Timetable,
  stopId: string,
  range: TimeRange,
): Departure[] {
  const { index, updatedDeparturesByStopId } = timetable;
  const departures = (updatedDeparturesByStopId.get(stopId) ?? []).filter(
    ({ estimate }) => estimate.departureMs >= range.startMs && estimate.departureMs <= range.endMs,
  );
  for (const day of index.calendar.listDays(range.startMs, range.endMs)) {
    for (const point of index.boardingPointsByStopId.get(stopId) ?? []) {
      const { pattern, stopIndex } = point;
      for (const trip of listScheduledTrips(point, day, range)) {
        if (findUpdatedRun(timetable, trip, day)) continue;
        const run = { pattern, trip, day, realtime: null };
        if (isPossibleDuplicate(timetable, run)) continue;
        departures.push({ run, stopIndex, estimate: getScheduledEstimate(run, stopIndex) });
      }
    }
  }
  return departures.sort(
    (first, second) => first.estimate.departureMs - second.estimate.departureMs,
  );
}

export function isRunning({ estimate }: Departure): boolean {
  return estimate.status !== 'cancelled';
}

/** Returns the first departure that is not cancelled in the week from `startMs`. */
export function findNextDeparture(
  timetable: Timetable,
  stopId: string,
  startMs: number,
): Departure | undefined {
  for (let dayIndex = 0; dayIndex < NEXT_SERVICE_DAY_COUNT; dayIndex += 1) {
    const range = {
      startMs: startMs + dayIndex * DAY_MS,
      endMs: startMs + (dayIndex + 1) * DAY_MS,
    };
    const departure = listDepartures(timetable, stopId, range).find(isRunning);
    if (departure) return departure;
  }
  return undefined;
}

function isSameDirection(first: Pattern, second: Pattern): boolean {
  return first.routeId === second.routeId && first.directionId === second.directionId;
}

/** Returns true when no trip of the route and direction is scheduled here for hours afterwards. */
function isLastScheduledTrip(
  { index }: Timetable,
  stopId: string,
  { run, stopIndex }: Departure,
): boolean {
  if (run.realtime?.kind === 'added') return false;
  const scheduledMs = getScheduledEstimate(run, stopIndex).departureMs;
  const range = { startMs: scheduledMs + 1, endMs: scheduledMs + LAST_TRIP_GAP_MS };
  const days = index.calendar.listDays(range.startMs, range.endMs);
  return !index.boardingPointsByStopId
    .get(stopId)
    ?.some(
      (point) =>
        isSameDirection(point.pattern, run.pattern) &&
        days.some((day) => listScheduledTrips(point, day, range).length > 0),
    );
}

/** Returns those of a stop's ordered `departures` that are the last of their route and direction. */
export function selectLastTrips(
  timetable: Timetable,
  stopId: string,
  departures: Departure[],
): Departure[] {
  return departures.filter(
    (departure) =>
      departure ===
        departures.findLast(({ run }) => isSameDirection(run.pattern, departure.run.pattern)) &&
      isLastScheduledTrip(timetable, stopId, departure),
  );
}
