import { getLocalDate } from '@quadhop/domain/time/campus-time';
import { SECOND_MS } from '@quadhop/domain/time/durations';

import { findMinimum } from '../collections';
import {
  getFirstTimeMs,
  getUpdateTimeMs,
  type TripReference,
  type TripUpdate,
} from '../realtime/realtime-data';
import type { Pattern, Route, Stop, Trip } from '../schedule/schedule';
import { getStationId, type ScheduleIndex } from '../schedule/schedule-index';
import { formatInstant } from '../wire-values';
import { estimateStopTimes } from './estimate-stop-times';
import {
  getDistanceFromRunMs,
  getScheduledEstimate,
  type RunRealtime,
  type StopTimeEstimate,
  type TripRun,
} from './trip-run';

export type UpdatedRun = TripRun & { realtime: RunRealtime };

/** Returns the scheduled run that `reference` names. Without a date, the one nearest `timeMs`. */
export function findScheduledRun(
  index: ScheduleIndex,
  reference: TripReference,
  timeMs: number,
): TripRun | undefined {
  const { tripId, startDate, startSeconds } = reference;
  const trips = (tripId !== null && index.tripsById.get(tripId)) || [];
  const startingTrip =
    startSeconds === null
      ? undefined
      : findMinimum(trips, ({ trip }) => Math.abs(trip.startSeconds - startSeconds));
  const days = startDate
    ? [index.calendar.getDay(startDate)]
    : index.calendar.listAdjacentDays(timeMs);
  const runs = (startingTrip ? [startingTrip] : trips).flatMap(({ pattern, trip }) =>
    days.map((day) => ({ pattern, trip, day, realtime: null })),
  );
  return findMinimum(runs, (run) => getDistanceFromRunMs(run, timeMs));
}

function attachRealtime(
  run: TripRun,
  update: TripUpdate,
  estimates: StopTimeEstimate[],
): UpdatedRun {
  const { relationship, vehicleId, updatedAtMs } = update;
  const kind = relationship === 'scheduled' ? 'updated' : relationship;
  return {
    ...run,
    realtime: { kind, estimates, vehicleId, updatedAt: formatInstant(updatedAtMs) },
  };
}

/** Returns true when a scheduled trip of `route`, or of any route without one, ends at `stop`. */
function isTerminal(index: ScheduleIndex, stop: Stop, route: Route | undefined): boolean {
  return index.schedule.patterns.some(
    ({ routeId, stops }) =>
      (!route || routeId === route.id) &&
      getStationId(index, stops.at(-1)?.stopId ?? '') === stop.stationId,
  );
}

function createAddedRun(index: ScheduleIndex, update: TripUpdate): UpdatedRun | null {
  const visits = update.stopUpdates.flatMap((stopUpdate) => {
    const stop = index.stopsById.get(stopUpdate.stopId ?? '');
    const departureMs = getUpdateTimeMs(stopUpdate);
    if (!stop || departureMs === null || stopUpdate.relationship !== 'scheduled') return [];
    const arrivalMs = stopUpdate.arrival?.timeMs ?? departureMs;
    return { stop, arrivalMs, departureMs, hasDeparture: stopUpdate.departure !== null };
  });
  const [firstVisit] = visits;
  const lastVisit = visits.at(-1);
  if (!firstVisit || !lastVisit || update.tripId === null) return null;

  const route = index.routesById.get(update.routeId ?? '');
  // Some feeds omit the final stop, so the last update can still be a departure.
  const isLastVisitFinal =
    update.endsAtFinalStop ||
    !lastVisit.hasDeparture ||
    !index.boardingPointsByStopId.has(lastVisit.stop.id) ||
    isTerminal(index, lastVisit.stop, route);
  const startMs = firstVisit.departureMs;
  const day = index.calendar.getDay(
    update.startDate ?? getLocalDate(new Date(startMs), index.schedule.timeZone),
  );
  const trip: Trip = {
    id: update.tripId,
    serviceId: '',
    isFrequencyBased: false,
    startSeconds: (startMs - day.startMs) / SECOND_MS,
    arrivalOffsets: visits.map(({ arrivalMs }) => (arrivalMs - startMs) / SECOND_MS),
    departureOffsets: visits.map(({ departureMs }) => (departureMs - startMs) / SECOND_MS),
  };
  const pattern: Pattern = {
    routeId: route?.id ?? null,
    directionId: '',
    headsign: update.headsign ?? (isLastVisitFinal ? lastVisit.stop.name : (route?.longName ?? '')),
    encodedPath: null,
    stops: visits.map((visit, stopSequence) => ({
      stopId: visit.stop.id,
      stopSequence,
      headsign: '',
      canBoard: visit !== lastVisit || !isLastVisitFinal,
      canAlight: true,
    })),
    trips: [trip],
  };
  const estimates = visits.map(({ arrivalMs, departureMs }): StopTimeEstimate => ({
    status: 'live',
    arrivalMs,
    departureMs,
  }));
  return attachRealtime({ pattern, trip, day, realtime: null }, update, estimates);
}

/**
 * Returns the run that `update` describes. An unknown trip that is not marked as added yields null,
 * since it is usually a scheduled trip under another id and would be listed twice.
 */
export function resolveRun(index: ScheduleIndex, update: TripUpdate): UpdatedRun | null {
  if (update.relationship === 'added') return createAddedRun(index, update);

  const run = findScheduledRun(index, update, getFirstTimeMs(update) ?? update.updatedAtMs);
  if (!run) return null;
  const isActive = run.day.serviceIds.has(run.trip.serviceId);
  if (update.relationship === 'scheduled') {
    // A prediction shows that the trip runs, even on a date that the calendar excludes.
    const estimates = estimateStopTimes(index, run, update);
    const isRunning = isActive || estimates.some(({ status }) => status === 'live');
    return isRunning ? attachRealtime(run, update, estimates) : null;
  }
  if (!isActive) return null;
  const status = update.relationship === 'cancelled' ? 'cancelled' : 'omitted';
  const estimates = run.pattern.stops.map((_, stopIndex): StopTimeEstimate => ({
    ...getScheduledEstimate(run, stopIndex),
    status,
  }));
  return attachRealtime(run, update, estimates);
}
