import { EXPIRED_AGE_MS } from '@quadhop/domain/transit/freshness';
import type { OperatorId } from '@quadhop/domain/transit/operators';
import type { ArrivalStatus, tripRunSchema } from '@quadhop/domain/transit/snapshot';
import type * as z from 'zod';

import { qualifyNullableId } from '../wire-values';
import type { Departure, Timetable, TrackedVehicle } from './timetable';
import { getPublicTripId, type StopTimeEstimate, type TripRun } from './trip-run';

/** An operator's timetable at the time of one request. */
export interface OperatorView {
  operatorId: OperatorId;
  timetable: Timetable;
  nowMs: number;
}

export function isCurrentVehicle({ nowMs }: OperatorView, vehicle: TrackedVehicle): boolean {
  return nowMs - vehicle.updatedAtMs <= EXPIRED_AGE_MS;
}

/** Returns the vehicle that reports `run`, or else the one that its update names. */
export function findRunVehicle(view: OperatorView, run: TripRun): TrackedVehicle | undefined {
  if (run.realtime?.kind === 'cancelled') return undefined;
  const { vehiclesByTrip, vehiclesById } = view.timetable;
  const reportingVehicle = vehiclesByTrip.get(run.trip);
  const vehicle =
    reportingVehicle?.run?.day === run.day
      ? reportingVehicle
      : vehiclesById.get(run.realtime?.vehicleId ?? '');
  return vehicle && isCurrentVehicle(view, vehicle) ? vehicle : undefined;
}

export function getHeadsign({ pattern }: TripRun, stopIndex: number): string {
  return pattern.stops[stopIndex]?.headsign || pattern.headsign;
}

export function getArrivalStatus({ status }: StopTimeEstimate): ArrivalStatus {
  return status === 'omitted' ? 'cancelled' : status;
}

/** Returns the fields that an arrival, a ride and a trip's detail share. */
export function describeRun(
  { operatorId, timetable }: OperatorView,
  { run, stopIndex, estimate }: Departure,
): z.input<typeof tripRunSchema> {
  const tripUpdatedAt = estimate.status === 'live' ? run.realtime?.updatedAt : undefined;
  return {
    tripId: getPublicTripId(run.trip),
    serviceDate: run.day.date,
    routeId: qualifyNullableId(operatorId, run.pattern.routeId),
    headsign: getHeadsign(run, stopIndex),
    status: getArrivalStatus(estimate),
    updatedAt: tripUpdatedAt ?? timetable.updatedAt,
  };
}
