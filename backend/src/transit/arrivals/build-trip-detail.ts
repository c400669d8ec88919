import type { LocalDate } from '@quadhop/domain/time/campus-time';
import { DAY_MS } from '@quadhop/domain/time/durations';
import { getQualifiedId } from '@quadhop/domain/transit/qualified-id';
import type { tripDetailSchema } from '@quadhop/domain/transit/trip';
import type * as z from 'zod';

import { findMinimum } from '../collections';
import { getStationId } from '../schedule/schedule-index';
import { formatInstant, qualifyNullableId } from '../wire-values';
import { describeRun, findRunVehicle, getArrivalStatus, type OperatorView } from './describe-run';
import { selectAlerts } from './select-alerts';
import { findUpdatedRun } from './timetable';
import { getDistanceFromRunMs, getEstimate, getPublicTripId, type TripRun } from './trip-run';

/** The calendar keeps each date that it resolves, so a caller must not name any number of them. */
const MAX_DATE_DISTANCE_MS = 400 * DAY_MS;

/** Returns the run of `publicTripId` on `serviceDate`, or without a date the nearest one. */
export function findRun(
  { timetable, nowMs }: OperatorView,
  publicTripId: string,
  serviceDate: LocalDate | null,
): TripRun | undefined {
  const { index, addedRuns } = timetable;
  if (serviceDate && Math.abs(Date.parse(serviceDate) - nowMs) > MAX_DATE_DISTANCE_MS)
    return undefined;
  const addedRun = addedRuns.find(({ trip }) => trip.id === publicTripId);
  if (addedRun) return addedRun;

  const trips =
    index.tripsById.get(publicTripId) ?? index.tripsById.get(publicTripId.replace(/@\d+$/, ''));
  const patternTrip = trips?.find(({ trip }) => getPublicTripId(trip) === publicTripId);
  if (!patternTrip) return undefined;
  const { pattern, trip } = patternTrip;
  const days = serviceDate
    ? [index.calendar.getDay(serviceDate)]
    : index.calendar.listAdjacentDays(nowMs);
  const runs = days
    .map(
      (day): TripRun =>
        findUpdatedRun(timetable, trip, day) ?? { pattern, trip, day, realtime: null },
    )
    .filter(({ day, realtime }) =>
      realtime ? realtime.kind !== 'deleted' : day.serviceIds.has(trip.serviceId),
    );
  return findMinimum(runs, (run) => getDistanceFromRunMs(run, nowMs));
}

export function buildTripDetail(
  view: OperatorView,
  run: TripRun,
): z.input<typeof tripDetailSchema> {
  const { operatorId, timetable, nowMs } = view;
  const { stops, routeId, encodedPath } = run.pattern;
  const finalIndex = stops.length - 1;
  const upcomingStops = stops
    .map(({ stopId }, stopIndex) => {
      const estimate = getEstimate(run, stopIndex);
      const timeMs = stopIndex === finalIndex ? estimate.arrivalMs : estimate.departureMs;
      return { stationId: getStationId(timetable.index, stopId), stopIndex, estimate, timeMs };
    })
    .filter(({ estimate, timeMs }) => estimate.status !== 'omitted' && timeMs >= nowMs)
    .filter(({ stationId }, order, allStops) => stationId !== allStops[order + 1]?.stationId);
  const { stopIndex, estimate } = upcomingStops[0] ?? {
    stopIndex: finalIndex,
    estimate: getEstimate(run, finalIndex),
  };
  const alertSubject = {
    stopIds: upcomingStops.map((stop) => stop.stationId),
    routeIds: [routeId],
    tripIds: [run.trip.id],
  };
  return {
    ...describeRun(view, { run, stopIndex, estimate }),
    vehicleId: qualifyNullableId(operatorId, findRunVehicle(view, run)?.id ?? null),
    encodedPath,
    stopTimes: upcomingStops.map((stop) => ({
      stopId: getQualifiedId(operatorId, stop.stationId),
      expectedAt: formatInstant(stop.timeMs),
      status: getArrivalStatus(stop.estimate),
    })),
    alerts: selectAlerts(timetable, alertSubject, nowMs),
  };
}
