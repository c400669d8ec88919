import { getInstant } from '@quadhop/domain/time/campus-time';

import { indexById } from '../collections';
import { openGtfsArchive, readTable, type GtfsArchive } from './gtfs-archive';
import { readPatterns } from './read-patterns';
import { readServices } from './read-services';
import type { Route, Schedule, Stop } from './schedule';

const BOARDING_LOCATION_TYPES = ['', '0', '1'];

function readTimeZone(archive: GtfsArchive): string {
  let timeZone = '';
  readTable(archive, { name: 'agency.txt', requiredColumns: ['agency_timezone'] }, (row) => {
    timeZone ||= row.agency_timezone;
  });
  try {
    getInstant('2000-01-01', 0, timeZone);
  } catch (error) {
    throw new Error(`agency.txt has the unknown agency_timezone "${timeZone}"`, { cause: error });
  }
  return timeZone;
}

function readStops(archive: GtfsArchive): Stop[] {
  const stops: Stop[] = [];
  readTable(
    archive,
    {
      name: 'stops.txt',
      requiredColumns: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
      optionalColumns: ['location_type', 'parent_station'],
    },
    (row) => {
      if (!BOARDING_LOCATION_TYPES.includes(row.location_type)) return;
      const lat = Number.parseFloat(row.stop_lat);
      const lng = Number.parseFloat(row.stop_lon);
      if (Number.isNaN(lat) || Number.isNaN(lng)) return;
      stops.push({ id: row.stop_id, name: row.stop_name, lat, lng, stationId: row.parent_station });
    },
  );
  const stopIds = new Set(stops.map((stop) => stop.id));
  return stops.map((stop) =>
    stopIds.has(stop.stationId) ? stop : { ...stop, stationId: stop.id },
  );
}

function readRoutes(archive: GtfsArchive): Route[] {
  const routes: Route[] = [];
  readTable(
    archive,
    {
      name: 'routes.txt',
      requiredColumns: ['route_id'],
      optionalColumns: ['route_short_name', 'route_long_name', 'route_color'],
    },
    (row) => {
      const colorDigits = /^#?([0-9a-f]{6})$/i.exec(row.route_color)?.[1];
      routes.push({
        id: row.route_id,
        shortName: row.route_short_name || row.route_long_name || row.route_id,
        longName: row.route_long_name,
        color: colorDigits ? `#${colorDigits.toUpperCase()}` : null,
      });
    },
  );
  return routes;
}

/** Compiles a GTFS zip, or throws an error that names the table and value at fault. */
export function compileSchedule(zipBytes: Uint8Array): Schedule {
  const archive = openGtfsArchive(zipBytes);
  const timeZone = readTimeZone(archive);
  const stops = readStops(archive);
  const routes = readRoutes(archive);
  const services = readServices(archive);
  const patterns = readPatterns(archive, indexById(stops), indexById(routes));
  if (patterns.length === 0) throw new Error('the GTFS archive has no trip with two timed stops');

  const boundaryDates = services
    .flatMap(({ periods, addedDates }) => [
      ...addedDates,
      ...periods.flatMap(({ startDate, endDate }) => [startDate, endDate]),
    ])
    .sort();
  const firstServiceDate = boundaryDates[0];
  const lastServiceDate = boundaryDates.at(-1);
  if (!firstServiceDate || !lastServiceDate) {
    throw new Error('the GTFS archive has no service date in calendar.txt or calendar_dates.txt');
  }
  return { timeZone, firstServiceDate, lastServiceDate, stops, routes, services, patterns };
}
