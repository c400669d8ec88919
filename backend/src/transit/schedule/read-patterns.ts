import { appendToGroup, getItem, getOrCreate } from '../collections';
import { readTable, type GtfsArchive } from './gtfs-archive';
import { requireGtfsTime } from './gtfs-values';
import { encodePath, readShapes } from './read-shapes';
import { readStopTimes, type StopTime } from './read-stop-times';
import type { Pattern, PatternStop, Route, Stop, Trip } from './schedule';

const MAX_FREQUENCY_TRIP_COUNT = 200_000;

/** Returns the start times that `frequencies.txt` gives each trip id. */
function readFrequencies(archive: GtfsArchive): Map<string, number[]> {
  const startTimesByTripId = new Map<string, number[]>();
  let tripCount = 0;
  readTable(
    archive,
    {
      name: 'frequencies.txt',
      isOptional: true,
      requiredColumns: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    },
    (row) => {
      const headwaySeconds = Number(row.headway_secs);
      if (!(headwaySeconds >= 1)) {
        throw new Error(`frequencies.txt has the invalid headway_secs "${row.headway_secs}"`);
      }
      const startSeconds = requireGtfsTime(row.start_time, 'frequencies.txt');
      const endSeconds = requireGtfsTime(row.end_time, 'frequencies.txt');
      for (let seconds = startSeconds; seconds < endSeconds; seconds += headwaySeconds) {
        appendToGroup(startTimesByTripId, row.trip_id, seconds);
        tripCount += 1;
      }
      if (tripCount > MAX_FREQUENCY_TRIP_COUNT) {
        throw new Error(`frequencies.txt yields more than ${MAX_FREQUENCY_TRIP_COUNT} trips`);
      }
    },
  );
  return startTimesByTripId;
}

function createPatternStops(stopTimes: StopTime[]): PatternStop[] {
  return stopTimes.map(({ stop, stopSequence, headsign, hasPickup, hasDropOff }, index) => {
    // Feeds do not mark the final stop with pickup_type, and some list a layover as two rows.
    const nextStop = stopTimes[index + 1]?.stop;
    const isLeavingStation = nextStop !== undefined && nextStop.stationId !== stop.stationId;
    return {
      stopId: stop.id,
      stopSequence,
      headsign,
      canBoard: hasPickup && isLeavingStation,
      canAlight: hasDropOff && index > 0,
    };
  });
}

function isSameStop(first: PatternStop, second: PatternStop | undefined): boolean {
  return (
    first.stopId === second?.stopId &&
    first.stopSequence === second.stopSequence &&
    first.headsign === second.headsign &&
    first.canBoard === second.canBoard &&
    first.canAlight === second.canAlight
  );
}

function getDefaultHeadsign(route: Route, stopTimes: StopTime[]): string {
  const finalStop = getItem(stopTimes, stopTimes.length - 1).stop;
  const isLoop = finalStop.stationId === getItem(stopTimes, 0).stop.stationId;
  return isLoop ? route.longName || `${route.shortName} loop` : finalStop.name;
}

function createTrip(id: string, serviceId: string, stopTimes: StopTime[]): Trip {
  const startSeconds = getItem(stopTimes, 0).departureSeconds;
  return {
    id,
    serviceId,
    isFrequencyBased: false,
    startSeconds,
    arrivalOffsets: stopTimes.map((stopTime) => stopTime.arrivalSeconds - startSeconds),
    departureOffsets: stopTimes.map((stopTime) => stopTime.departureSeconds - startSeconds),
  };
}

/** Groups the feed's trips into patterns. A trip needs a known route and two timed stops. */
export function readPatterns(
  archive: GtfsArchive,
  stopsById: Map<string, Stop>,
  routesById: Map<string, Route>,
): Pattern[] {
  const stopTimesByTripId = readStopTimes(archive, stopsById);
  const pathsByShapeId = readShapes(archive);
  const startTimesByTripId = readFrequencies(archive);
  const patternsByKey = new Map<string, Pattern[]>();

  readTable(
    archive,
    {
      name: 'trips.txt',
      requiredColumns: ['route_id', 'service_id', 'trip_id'],
      optionalColumns: ['trip_headsign', 'direction_id', 'shape_id'],
    },
    (row) => {
      const route = routesById.get(row.route_id);
      const stopTimes = stopTimesByTripId.get(row.trip_id) ?? [];
      if (!route || stopTimes.length < 2) return;

      const stops = createPatternStops(stopTimes);
      const headsign = row.trip_headsign || getDefaultHeadsign(route, stopTimes);
      const key = JSON.stringify([
        route.id,
        row.direction_id,
        row.shape_id,
        headsign,
        stops.length,
      ]);
      const similarPatterns = getOrCreate(patternsByKey, key, (): Pattern[] => []);
      let pattern = similarPatterns.find((candidate) =>
        stops.every((stop, index) => isSameStop(stop, candidate.stops[index])),
      );
      if (!pattern) {
        const encodedPath =
          pathsByShapeId.get(row.shape_id) ?? encodePath(stopTimes.map(({ stop }) => stop));
        const directionId = row.direction_id;
        pattern = { routeId: route.id, directionId, headsign, encodedPath, stops, trips: [] };
        similarPatterns.push(pattern);
      }

      const trip = createTrip(row.trip_id, row.service_id, stopTimes);
      const startTimes = startTimesByTripId.get(trip.id);
      if (!startTimes) pattern.trips.push(trip);
      for (const startSeconds of startTimes ?? []) {
        pattern.trips.push({ ...trip, isFrequencyBased: true, startSeconds });
      }
    },
  );
  return [...patternsByKey.values()].flat();
}
