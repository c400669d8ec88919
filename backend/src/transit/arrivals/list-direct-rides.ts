import { HOUR_MS } from '@quadhop/domain/time/durations';
import { ARRIVAL_WINDOW_MS } from '@quadhop/domain/transit/freshness';
import { getQualifiedId } from '@quadhop/domain/transit/qualified-id';
import type { directRideSchema } from '@quadhop/domain/transit/trip';
import type * as z from 'zod';

import { appendToGroup } from '../collections';
import { getStopAliases } from '../schedule/schedule-index';
import { formatInstant } from '../wire-values';
import { describeRun, type OperatorView } from './describe-run';
import { isRunning, listDepartures } from './list-departures';
import type { Departure } from './timetable';
import { getEstimate } from './trip-run';

const MAX_RIDE_DURATION_MS = 3 * HOUR_MS;
const MAX_EARLY_ARRIVAL_MS = HOUR_MS;
const ON_TIME_RIDE_COUNT = 3;

export interface RideQuery {
  /** Unprefixed. */
  originStopIds: string[];
  destinationStopIds: string[];
  arriveByMs: number;
}

interface Ride {
  departure: Departure;
  originStopId: string;
  destinationStopId: string;
  arrivalMs: number;
}

/** Returns a ride to the first visit of each destination that follows `departure`. */
function listRidesFrom(
  { timetable }: OperatorView,
  originStopId: string,
  departure: Departure,
  destinationStopIds: string[],
): Ride[] {
  const { run } = departure;
  const ridesByDestination = new Map<string, Ride>();
  for (const [stopIndex, { stopId, canAlight }] of run.pattern.stops.entries()) {
    if (stopIndex <= departure.stopIndex) continue;
    const aliases = getStopAliases(timetable.index, stopId);
    // A loop that returns to the origin offers the remaining stops from that later visit.
    if (aliases.includes(originStopId)) break;
    const destinationStopId = aliases.find((alias) => destinationStopIds.includes(alias));
    if (!canAlight || destinationStopId === undefined || ridesByDestination.has(destinationStopId))
      continue;
    const { status, arrivalMs } = getEstimate(run, stopIndex);
    if (status === 'omitted' || arrivalMs < departure.estimate.departureMs) continue;
    ridesByDestination.set(destinationStopId, {
      departure,
      originStopId,
      destinationStopId,
      arrivalMs,
    });
  }
  return [...ridesByDestination.values()];
}

/** Reduces one route's rides between two stops, which are ordered by departure. */
function selectRides(rides: Ride[], arriveByMs: number, nowMs: number): Ride[] {
  const onTimeRides = rides.filter(
    ({ arrivalMs }) => arrivalMs <= arriveByMs && arrivalMs >= arriveByMs - MAX_EARLY_ARRIVAL_MS,
  );
  if (onTimeRides.length > 0) return onTimeRides.slice(-ON_TIME_RIDE_COUNT);
  const lateRide = rides.find(
    ({ arrivalMs, departure }) =>
      arrivalMs > arriveByMs && departure.estimate.departureMs <= nowMs + ARRIVAL_WINDOW_MS,
  );
  return lateRide ? [lateRide] : [];
}

export function listDirectRides(
  view: OperatorView,
  query: RideQuery,
): z.input<typeof directRideSchema>[] {
  const { operatorId, timetable, nowMs } = view;
  const { originStopIds, destinationStopIds, arriveByMs } = query;
  const range = {
    startMs: Math.max(nowMs, arriveByMs - MAX_EARLY_ARRIVAL_MS - MAX_RIDE_DURATION_MS),
    endMs: Math.max(arriveByMs, nowMs + ARRIVAL_WINDOW_MS),
  };
  if (timetable.index.calendar.hasEnded(range.startMs)) return [];

  const rideGroups = new Map<string, Ride[]>();
  for (const originStopId of originStopIds) {
    for (const departure of listDepartures(timetable, originStopId, range).filter(isRunning)) {
      for (const ride of listRidesFrom(view, originStopId, departure, destinationStopIds)) {
        const key = JSON.stringify([
          originStopId,
          ride.destinationStopId,
          departure.run.pattern.routeId,
        ]);
        appendToGroup(rideGroups, key, ride);
      }
    }
  }
  return [...rideGroups.values()]
    .flatMap((rides) => selectRides(rides, arriveByMs, nowMs))
    .map((ride) => ({
      ...describeRun(view, ride.departure),
      operatorId,
      originStopId: getQualifiedId(operatorId, ride.originStopId),
      destinationStopId: getQualifiedId(operatorId, ride.destinationStopId),
      departsAt: formatInstant(ride.departure.estimate.departureMs),
      arrivesAt: formatInstant(ride.arrivalMs),
    }));
}
