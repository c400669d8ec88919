import { getItem, indexById } from '@quadhop/backend/src/transit/collections';
import {
  createCalendarRow,
  createGtfsZip,
  formatGtfsTime,
} from '@quadhop/backend/src/transit/testing/wire-formats';
import { CAMPUS } from '@quadhop/domain/campus';

import { locateStops, samplePath } from './path-geometry';
import type { SampleLine, SampleNetwork } from './sample-network';

const SERVICE_ID = 'daily';
const MINUTES_PER_DAY = 24 * 60;

type Row = Record<string, string | number>;

function getShapeId(line: SampleLine): string {
  return `${line.routeId}-${line.directionId}`;
}

function getPlatformId(network: SampleNetwork, line: SampleLine, stopId: string): string {
  return network.hasPlatforms ? `${stopId}-${line.directionId + 1}` : stopId;
}

function createStopRows(network: SampleNetwork): Row[] {
  const stops = network.lines.flatMap((line) =>
    line.stops.flatMap(([id, name, lat, lng]) => {
      const stop = { id, name, lat, lng, locationType: 0, parentId: '' };
      if (!network.hasPlatforms) return stop;
      return [
        { ...stop, locationType: 1 },
        { ...stop, id: getPlatformId(network, line, id), parentId: id },
      ];
    }),
  );
  return [...indexById(stops).values()].map((stop) => ({
    stop_id: stop.id,
    stop_name: stop.name,
    stop_lat: stop.lat,
    stop_lon: stop.lng,
    location_type: stop.locationType,
    parent_station: stop.parentId,
  }));
}

function listTrips(line: SampleLine): { tripId: string; startSeconds: number }[] {
  return Array.from({ length: MINUTES_PER_DAY / line.headwayMinutes }, (_, tripIndex) => ({
    tripId: `${getShapeId(line)}-${tripIndex}`,
    startSeconds: (line.offsetMinutes + tripIndex * line.headwayMinutes) * 60,
  }));
}

function createTripRows(line: SampleLine): Row[] {
  return listTrips(line).map(({ tripId }) => ({
    route_id: line.routeId,
    service_id: SERVICE_ID,
    trip_id: tripId,
    trip_headsign: line.headsign,
    direction_id: line.directionId,
    shape_id: getShapeId(line),
  }));
}

function createStopTimeRows(network: SampleNetwork, line: SampleLine): Row[] {
  const { metersPerSecond, dwellSeconds } = network;
  const stopMeters = locateStops(
    samplePath(line.path.map(([lat, lng]) => ({ lat, lng }))),
    line.stops.map(([, , lat, lng]) => ({ lat, lng })),
  );
  return listTrips(line).flatMap(({ tripId, startSeconds }) =>
    line.stops.map(([stopId], stopIndex) => {
      const meters = getItem(stopMeters, stopIndex) - getItem(stopMeters, 0);
      const departureSeconds =
        startSeconds + Math.round(meters / metersPerSecond) + stopIndex * dwellSeconds;
      return {
        trip_id: tripId,
        arrival_time: formatGtfsTime(departureSeconds - (stopIndex === 0 ? 0 : dwellSeconds)),
        departure_time: formatGtfsTime(departureSeconds),
        stop_id: getPlatformId(network, line, stopId),
        stop_sequence: stopIndex + 1,
      };
    }),
  );
}

function createShapeRows(line: SampleLine): Row[] {
  return line.path.map(([lat, lng], index) => ({
    shape_id: getShapeId(line),
    shape_pt_lat: lat,
    shape_pt_lon: lng,
    shape_pt_sequence: index,
  }));
}

export function createSampleGtfs(network: SampleNetwork): Buffer {
  const { routes, lines } = network;
  return createGtfsZip({
    'agency.txt': [{ agency_name: 'Sample', agency_timezone: CAMPUS.timeZone }],
    'calendar.txt': [createCalendarRow(SERVICE_ID)],
    'routes.txt': routes.map((route) => ({
      route_id: route.id,
      route_short_name: route.shortName,
      route_long_name: route.longName,
      route_color: route.color,
    })),
    'stops.txt': createStopRows(network),
    'trips.txt': lines.flatMap(createTripRows),
    'stop_times.txt': lines.flatMap((line) => createStopTimeRows(network, line)),
    'shapes.txt': lines.flatMap(createShapeRows),
  });
}
