import type { Coordinates } from '@quadhop/domain/geo/distance';

import { appendToGroup, indexById } from '../collections';
import type { Pattern, Route, Schedule, Stop, Trip } from './schedule';
import { ServiceCalendar } from './service-calendar';

/** About 20 km, which allows for detours and depots. */
const REGION_MARGIN_DEGREES = 0.2;

export interface PatternTrip {
  pattern: Pattern;
  trip: Trip;
}

export interface BoardingPoint {
  pattern: Pattern;
  stopIndex: number;
}

/** A schedule with its lookup tables, built once per instance and version. */
export interface ScheduleIndex {
  schedule: Schedule;
  calendar: ServiceCalendar;
  stopsById: Map<string, Stop>;
  routesById: Map<string, Route>;
  tripsById: Map<string, PatternTrip[]>;
  /** Keyed by platform id and by station id. */
  boardingPointsByStopId: Map<string, BoardingPoint[]>;
  region: { southWest: Coordinates; northEast: Coordinates };
}

type StopLookup = Pick<ScheduleIndex, 'stopsById'>;

export function getStationId({ stopsById }: StopLookup, stopId: string): string {
  return stopsById.get(stopId)?.stationId ?? stopId;
}

/** Returns the ids by which a request can name the platform `stopId`: its own and its station's. */
export function getStopAliases(index: StopLookup, stopId: string): string[] {
  const stationId = getStationId(index, stopId);
  return stationId === stopId ? [stopId] : [stopId, stationId];
}

function getRegion(stops: Stop[]): ScheduleIndex['region'] {
  const locatedStops = stops.filter(({ lat, lng }) => lat !== 0 || lng !== 0);
  const lats = locatedStops.map((stop) => stop.lat);
  const lngs = locatedStops.map((stop) => stop.lng);
  const margin = REGION_MARGIN_DEGREES;
  return {
    southWest: { lat: Math.min(...lats) - margin, lng: Math.min(...lngs) - margin },
    northEast: { lat: Math.max(...lats) + margin, lng: Math.max(...lngs) + margin },
  };
}

export function isInRegion({ region }: ScheduleIndex, { lat, lng }: Coordinates): boolean {
  const { southWest, northEast } = region;
  return (
    lat >= southWest.lat && lat <= northEast.lat && lng >= southWest.lng && lng <= northEast.lng
  );
}

export function createScheduleIndex(schedule: Schedule): ScheduleIndex {
  const stopsById = indexById(schedule.stops);
  const tripsById = new Map<string, PatternTrip[]>();
  const boardingPointsByStopId = new Map<string, BoardingPoint[]>();
  for (const pattern of schedule.patterns) {
    for (const trip of pattern.trips) appendToGroup(tripsById, trip.id, { pattern, trip });
    pattern.stops.forEach(({ stopId, canBoard }, stopIndex) => {
      if (!canBoard) return;
      for (const alias of getStopAliases({ stopsById }, stopId)) {
        appendToGroup(boardingPointsByStopId, alias, { pattern, stopIndex });
      }
    });
  }
  return {
    schedule,
    calendar: new ServiceCalendar(schedule),
    stopsById,
    routesById: indexById(schedule.routes),
    tripsById,
    boardingPointsByStopId,
    region: getRegion(schedule.stops),
  };
}
