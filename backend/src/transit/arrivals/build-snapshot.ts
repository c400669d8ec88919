import { SECOND_MS } from '@quadhop/domain/time/durations';
import { ARRIVAL_WINDOW_MS } from '@quadhop/domain/transit/freshness';
import { getQualifiedId } from '@quadhop/domain/transit/qualified-id';
import type { availableOperatorSchema } from '@quadhop/domain/transit/snapshot';
import type * as z from 'zod';

import { getOrCreate } from '../collections';
import { formatInstant, qualifyNullableId, roundCoordinates } from '../wire-values';
import { describeRun, findRunVehicle, isCurrentVehicle, type OperatorView } from './describe-run';
import { findNextDeparture, isRunning, listDepartures, selectLastTrips } from './list-departures';
import { selectAlerts } from './select-alerts';
import type { Departure, TrackedVehicle } from './timetable';
import { getPublicTripId, getScheduledEstimate } from './trip-run';

type WireOperator = z.input<typeof availableOperatorSchema>;
type WireArrival = WireOperator['arrivals'][number];
type WireAlert = WireOperator['alerts'][number];

interface StopDepartures {
  stopId: string;
  departures: Departure[];
}

function getDelaySeconds({ run, stopIndex, estimate }: Departure): number | null {
  if (estimate.status !== 'live' || run.realtime?.kind === 'added') return null;
  const scheduledMs = getScheduledEstimate(run, stopIndex).departureMs;
  return Math.round((estimate.departureMs - scheduledMs) / SECOND_MS);
}

function describeArrivals(
  view: OperatorView,
  { stopId, departures }: StopDepartures,
): WireArrival[] {
  const { operatorId, timetable } = view;
  const qualifiedStopId = getQualifiedId(operatorId, stopId);
  const lastTrips = selectLastTrips(timetable, stopId, departures);
  return departures.map((departure) => {
    const vehicle = findRunVehicle(view, departure.run);
    const { tripId, serviceDate, routeId, headsign, status, updatedAt } = describeRun(
      view,
      departure,
    );
    return {
      operator: operatorId,
      stopId: qualifiedStopId,
      routeId,
      headsign,
      serviceDate,
      status,
      updatedAt,
      tripId,
      expectedAt: formatInstant(departure.estimate.departureMs),
      delaySeconds: getDelaySeconds(departure),
      isLastTrip: lastTrips.includes(departure),
      vehicle: vehicle
        ? { id: getQualifiedId(operatorId, vehicle.id), ...roundCoordinates(vehicle) }
        : null,
    };
  });
}

function describeVehicle(
  { operatorId, timetable }: OperatorView,
  vehicle: TrackedVehicle,
): WireOperator['vehicles'][number] {
  const { run, bearing } = vehicle;
  const reportedRoute = timetable.index.routesById.get(vehicle.routeId ?? '');
  return {
    id: getQualifiedId(operatorId, vehicle.id),
    routeId: qualifyNullableId(operatorId, run?.pattern.routeId ?? reportedRoute?.id ?? null),
    tripId: run && getPublicTripId(run.trip),
    headsign: run?.pattern.headsign ?? '',
    ...roundCoordinates(vehicle),
    bearing: bearing !== null && Number.isFinite(bearing) ? Math.round(bearing) : null,
    updatedAt: formatInstant(vehicle.updatedAtMs),
  };
}

function listNextService(
  view: OperatorView,
  { stopId, departures }: StopDepartures,
): WireArrival[] {
  if (departures.some(isRunning)) return [];
  const departure = findNextDeparture(view.timetable, stopId, view.nowMs + ARRIVAL_WINDOW_MS);
  return departure ? describeArrivals(view, { stopId, departures: [departure] }) : [];
}

function listStopAlerts(
  { operatorId, timetable, nowMs }: OperatorView,
  stops: StopDepartures[],
): WireAlert[] {
  if (timetable.alerts.length === 0) return [];
  const alertsById = new Map<string, WireAlert>();
  for (const { stopId, departures } of stops) {
    const boardingPoints = timetable.index.boardingPointsByStopId.get(stopId) ?? [];
    const subject = {
      stopIds: [stopId],
      routeIds: boardingPoints.map(({ pattern }) => pattern.routeId),
      tripIds: departures.map(({ run }) => run.trip.id),
    };
    for (const alert of selectAlerts(timetable, subject, nowMs)) {
      const wireAlert = getOrCreate(alertsById, alert.id, () => ({ ...alert, stopIds: [] }));
      wireAlert.stopIds.push(getQualifiedId(operatorId, stopId));
    }
  }
  return [...alertsById.values()];
}

/** Returns one operator's part of a snapshot. `stopIds` are unprefixed. */
export function buildOperatorSnapshot(
  view: OperatorView,
  { stopIds, includesVehicles }: { stopIds: string[]; includesVehicles: boolean },
): WireOperator {
  const { operatorId, timetable, nowMs } = view;
  const range = { startMs: nowMs, endMs: nowMs + ARRIVAL_WINDOW_MS };
  const stops = stopIds.map((stopId) => ({
    stopId,
    departures: listDepartures(timetable, stopId, range),
  }));
  const arrivals = stops.flatMap((stop) => describeArrivals(view, stop));
  const vehicles = includesVehicles ? [...timetable.vehiclesById.values()] : [];
  return {
    operatorId,
    status: 'available',
    updatedAt: timetable.updatedAt,
    vehicles: vehicles
      .filter((vehicle) => isCurrentVehicle(view, vehicle))
      .map((vehicle) => describeVehicle(view, vehicle)),
    hasVehicleError: timetable.hasVehicleError,
    // ISO instants in UTC sort chronologically as strings.
    arrivals: arrivals.sort(
      (a, b) => Number(a.expectedAt > b.expectedAt) - Number(a.expectedAt < b.expectedAt),
    ),
    nextServices: stops.flatMap((stop) => listNextService(view, stop)),
    alerts: listStopAlerts(view, stops),
  };
}
