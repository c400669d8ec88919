import { CAMPUS } from '@quadhop/domain/campus';

import { compileSchedule } from '../schedule/compile-schedule';
import { createScheduleIndex, type ScheduleIndex } from '../schedule/schedule-index';
import { createCalendarRow, createGtfsZip, type GtfsTable } from './wire-formats';

export interface TestTrip {
  id: string;
  /** Stop ids and times, as in "A 08:00, B 08:10". Sequences are 10, 20, … */
  stops: string;
  routeId?: string;
  serviceId?: string;
  headsign?: string;
  directionId?: number;
}

/** About 1.1 km apart along a meridian. Station S has the platforms S1 and S2. */
export const TEST_STOPS = [
  ...['A', 'B', 'C', 'D', 'E', 'F', 'G'].map((id, index) => ({
    stop_id: id,
    stop_name: `Stop ${id}`,
    stop_lat: (3740 + index) / 100,
    stop_lon: -122.17,
  })),
  { stop_id: 'S', stop_name: 'Station', stop_lat: 37.5, stop_lon: -122.17, location_type: 1 },
  {
    stop_id: 'S1',
    stop_name: 'Platform 1',
    stop_lat: 37.5,
    stop_lon: -122.17,
    parent_station: 'S',
  },
  {
    stop_id: 'S2',
    stop_name: 'Platform 2',
    stop_lat: 37.5,
    stop_lon: -122.17,
    parent_station: 'S',
  },
] as Record<string, string | number>[];

export const LINE_TRIP: TestTrip = {
  id: 't1',
  stops: 'A 08:10, B 08:20, C 08:30, D 08:40, E 08:50',
  headsign: 'Uptown',
};
export const LOOP_TRIP: TestTrip = {
  id: 'loop',
  stops: 'A 08:10, B 08:20, C 08:30, B 08:40, A 08:50',
};

/** Returns the instant of a campus time such as "08:00" on Friday, January 15, 2027. */
export function getTestInstant(time: string): Date {
  return new Date(`2027-01-15T${time}-08:00`);
}

function createStopTimeRows({ id, stops }: TestTrip): Record<string, string | number>[] {
  return stops.split(', ').map((visit, index) => {
    const [stopId = '', time] = visit.split(' ');
    const gtfsTime = time ? `${time}:00` : '';
    return {
      trip_id: id,
      arrival_time: gtfsTime,
      departure_time: gtfsTime,
      stop_id: stopId,
      stop_sequence: (index + 1) * 10,
    };
  });
}

/** `overrides` adds or replaces tables, and removes those that it sets to null. */
export function buildGtfsTables(
  trips: TestTrip[],
  overrides: Record<string, GtfsTable | null> = {},
): Record<string, GtfsTable> {
  const tables: Record<string, GtfsTable | null> = {
    'agency.txt': [{ agency_name: 'Test', agency_timezone: CAMPUS.timeZone }],
    'calendar.txt': [
      createCalendarRow('daily'),
      createCalendarRow('weekdays', [1, 2, 3, 4, 5]),
      createCalendarRow('mondays', [1]),
    ],
    'routes.txt': [
      { route_id: 'r1', route_short_name: 'X', route_long_name: 'Line X', route_color: 'b3362c' },
      { route_id: 'r2', route_short_name: 'Y', route_long_name: 'Line Y' },
    ],
    'stops.txt': TEST_STOPS,
    'trips.txt': trips.map((trip) => ({
      route_id: trip.routeId ?? 'r1',
      service_id: trip.serviceId ?? 'daily',
      trip_id: trip.id,
      trip_headsign: trip.headsign ?? '',
      direction_id: trip.directionId ?? 0,
    })),
    'stop_times.txt': trips.flatMap(createStopTimeRows),
    ...overrides,
  };
  return Object.fromEntries(
    Object.entries(tables).flatMap(([name, table]) => (table === null ? [] : [[name, table]])),
  );
}

export function buildGtfsZip(...parameters: Parameters<typeof buildGtfsTables>): Buffer {
  return createGtfsZip(buildGtfsTables(...parameters));
}

export function buildScheduleIndex(
  ...parameters: Parameters<typeof buildGtfsTables>
): ScheduleIndex {
  return createScheduleIndex(compileSchedule(buildGtfsZip(...parameters)));
}
