import type { ScheduleIndex } from '@quadhop/backend/src/transit/schedule/schedule-index';
import { formatGtfsTime } from '@quadhop/backend/src/transit/testing/wire-formats';
import { CAMPUS } from '@quadhop/domain/campus';
import { MINUTE_MS } from '@quadhop/domain/time/durations';
import { formatTime } from '@quadhop/domain/time/format-time';

import type { SimulatedState, SimulatedTrip } from './simulation';

const PREDICTED_STOP_COUNT = 5;
const VENDOR_ID_OFFSET = 2;

const PARKED_VEHICLE = {
  equipmentID: '9001',
  routeID: 777,
  ...CAMPUS.center,
  h: 0,
  inService: 0,
  scheduleNumber: 'NIS',
  minutesToNextStops: [],
};

/** Like the real service's, these ids overlap numerically with GTFS ids without matching them. */
function getVendorId(items: { id: string }[], gtfsId: string | null): number {
  return items.findIndex(({ id }) => id === gtfsId) + VENDOR_ID_OFFSET;
}

/** "06:35PM" */
function formatVendorTime(timeMs: number): string {
  return formatTime(new Date(timeMs + MINUTE_MS / 2))
    .replace(' ', '')
    .padStart(7, '0');
}

function createVehicle({ schedule }: ScheduleIndex, trip: SimulatedTrip, nowMs: number): object {
  const { run, position } = trip;
  const routeID = getVendorId(schedule.routes, run.pattern.routeId);
  const scheduleNumber = `${formatGtfsTime(run.trip.startSeconds)}-${routeID}`;
  const identity = { equipmentID: trip.vehicleId, routeID, scheduleNumber };
  return {
    ...identity,
    lat: position.lat,
    lng: position.lng,
    h: position.bearing,
    inService: 1,
    minutesToNextStops: trip.upcomingStops.slice(0, PREDICTED_STOP_COUNT).map((stop) => ({
      ...identity,
      stopID: getVendorId(schedule.stops, stop.stopId),
      minutes: Math.floor((stop.departureMs - nowMs) / MINUTE_MS),
      time: formatVendorTime(stop.departureMs),
    })),
  };
}

export function listVehicles(
  index: ScheduleIndex,
  state: SimulatedState,
  nowMs: number,
  reportedAtMs: number,
): object[] {
  const vehicles = [
    ...state.trips.map((trip) => createVehicle(index, trip, nowMs)),
    PARKED_VEHICLE,
  ];
  return vehicles.map((vehicle) => ({ ...vehicle, receiveTime: reportedAtMs }));
}

/** A stop repeats once per route. */
export function listStops({ schedule }: ScheduleIndex): object[] {
  return schedule.routes.flatMap((route) => {
    const patterns = schedule.patterns.filter(({ routeId }) => routeId === route.id);
    const stopIds = patterns.flatMap(({ stops }) => stops.map(({ stopId }) => stopId));
    return schedule.stops
      .filter(({ id }) => stopIds.includes(id))
      .map(({ id, name, lat, lng }) => ({
        rid: getVendorId(schedule.routes, route.id),
        id: getVendorId(schedule.stops, id),
        name,
        lat,
        lng,
        extID: id,
      }));
  });
}

export function listRoutes({ schedule }: ScheduleIndex): object[] {
  return schedule.routes.map(({ id, shortName, longName, color }) => ({
    id: getVendorId(schedule.routes, id),
    name: longName,
    abbr: shortName,
    color,
  }));
}
