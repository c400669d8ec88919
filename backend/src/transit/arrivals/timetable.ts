import { EXPIRED_AGE_MS } from '@quadhop/domain/transit/freshness';

import { appendToGroup, getItem, getOrCreate, indexById } from '../collections';
import type { Alert, RealtimeData, TripUpdate, VehicleReport } from '../realtime/realtime-data';
import type { Trip } from '../schedule/schedule';
import { getStopAliases, isInRegion, type ScheduleIndex } from '../schedule/schedule-index';
import type { ServiceDay } from '../schedule/service-calendar';
import { formatInstant } from '../wire-values';
import { findScheduledRun, resolveRun, type UpdatedRun } from './resolve-runs';
import type { StopTimeEstimate, TripRun } from './trip-run';

export interface Departure {
  run: TripRun;
  stopIndex: number;
  estimate: StopTimeEstimate;
}

export interface TrackedVehicle extends VehicleReport {
  run: TripRun | null;
}

/** An operator's schedule merged with one set of real-time responses, built once per refresh. */
export interface Timetable {
  index: ScheduleIndex;
  updatedAtMs: number;
  /** `updatedAtMs` in ISO 8601. */
  updatedAt: string;
  updatedRunsByTrip: Map<Trip, Map<ServiceDay, UpdatedRun>>;
  addedRuns: UpdatedRun[];
  /** The departures of updated and added runs, keyed by platform id and by station id. */
  updatedDeparturesByStopId: Map<string, Departure[]>;
  unmatchedRouteIds: Set<string | null>;
  vehiclesById: Map<string, TrackedVehicle>;
  vehiclesByTrip: Map<Trip | undefined, TrackedVehicle>;
  hasVehicleError: boolean;
  alerts: Alert[];
}

type RunLookup = Pick<Timetable, 'index' | 'updatedRunsByTrip' | 'addedRuns'>;

export function findUpdatedRun(
  { updatedRunsByTrip }: RunLookup,
  trip: Trip,
  day: ServiceDay,
): UpdatedRun | undefined {
  return updatedRunsByTrip.get(trip)?.get(day);
}

/** A cancellation holds however old it is. A prediction does not. */
function isUsable(update: TripUpdate, feedTimeMs: number): boolean {
  const isRemoval = update.relationship === 'cancelled' || update.relationship === 'deleted';
  return isRemoval || feedTimeMs - update.updatedAtMs <= EXPIRED_AGE_MS;
}

function resolveRuns(index: ScheduleIndex, { tripUpdates, updatedAtMs }: RealtimeData): RunLookup {
  const lookup: RunLookup = { index, updatedRunsByTrip: new Map(), addedRuns: [] };
  const addedRunsByTripId = new Map<string, UpdatedRun>();
  // Oldest first, so that the newest of several updates for one run wins.
  for (const update of tripUpdates.toSorted((a, b) => a.updatedAtMs - b.updatedAtMs)) {
    const run = isUsable(update, updatedAtMs) ? resolveRun(index, update) : null;
    if (!run) continue;
    if (run.realtime.kind === 'added') addedRunsByTripId.set(run.trip.id, run);
    else
      getOrCreate(lookup.updatedRunsByTrip, run.trip, () => new Map<ServiceDay, UpdatedRun>()).set(
        run.day,
        run,
      );
  }
  return { ...lookup, addedRuns: [...addedRunsByTripId.values()] };
}

function indexDepartures({
  index,
  updatedRunsByTrip,
  addedRuns,
}: RunLookup): Map<string, Departure[]> {
  const updatedRuns = [...updatedRunsByTrip.values()].flatMap((runsByDay) => [
    ...runsByDay.values(),
  ]);
  const departuresByStopId = new Map<string, Departure[]>();
  for (const run of [...updatedRuns, ...addedRuns]) {
    run.realtime.estimates.forEach((estimate, stopIndex) => {
      const { stopId, canBoard } = getItem(run.pattern.stops, stopIndex);
      if (!canBoard || estimate.status === 'omitted') return;
      for (const alias of getStopAliases(index, stopId)) {
        appendToGroup(departuresByStopId, alias, { run, stopIndex, estimate });
      }
    });
  }
  return departuresByStopId;
}

function findVehicleRun(lookup: RunLookup, report: VehicleReport): TripRun | null {
  const addedRun = lookup.addedRuns.find(({ trip }) => trip.id === report.tripId);
  if (addedRun) return addedRun;
  const run = findScheduledRun(lookup.index, report, report.updatedAtMs);
  return run ? (findUpdatedRun(lookup, run.trip, run.day) ?? run) : null;
}

/** Leaves out vehicles outside the region, without a trip or route, or on a removed trip. */
function trackVehicles(lookup: RunLookup, reports: VehicleReport[]): TrackedVehicle[] {
  return reports
    .filter((report) => isInRegion(lookup.index, report))
    .filter(({ tripId, routeId }) => tripId !== null || routeId !== null)
    .map((report) => ({ ...report, run: findVehicleRun(lookup, report) }))
    .filter(({ run }) => run?.realtime?.kind !== 'cancelled' && run?.realtime?.kind !== 'deleted');
}

export function createTimetable(index: ScheduleIndex, data: RealtimeData): Timetable {
  const lookup = resolveRuns(index, data);
  const vehicles = trackVehicles(lookup, data.vehicles ?? []);
  return {
    ...lookup,
    updatedAtMs: data.updatedAtMs,
    updatedAt: formatInstant(data.updatedAtMs),
    updatedDeparturesByStopId: indexDepartures(lookup),
    unmatchedRouteIds: new Set(data.unmatchedRouteIds),
    vehiclesById: indexById(vehicles),
    vehiclesByTrip: new Map(vehicles.map((vehicle) => [vehicle.run?.trip, vehicle])),
    hasVehicleError: data.vehicles === null,
    alerts: data.alerts,
  };
}
