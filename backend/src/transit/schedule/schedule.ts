import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { LocalDate } from '@quadhop/domain/time/campus-time';

/** Increment when the types below change, since they are stored as JSON. */
export const SCHEDULE_FORMAT_VERSION = 1;

export interface Stop extends Coordinates {
  id: string;
  name: string;
  /** The parent station, or the stop's own id when it has none. */
  stationId: string;
}

export interface Route {
  id: string;
  shortName: string;
  longName: string;
  color: string | null;
}

export interface Service {
  id: string;
  /** `weekdays` holds 0 for Sunday through 6 for Saturday. */
  periods: { startDate: LocalDate; endDate: LocalDate; weekdays: number[] }[];
  addedDates: LocalDate[];
  removedDates: LocalDate[];
}

export interface PatternStop {
  stopId: string;
  stopSequence: number;
  /** Overrides the pattern's headsign unless empty. */
  headsign: string;
  canBoard: boolean;
  canAlight: boolean;
}

export interface Trip {
  /** Shared by all trips that one row of `trips.txt` yields through `frequencies.txt`. */
  id: string;
  serviceId: string;
  isFrequencyBased: boolean;
  /** The first departure, in seconds from the start of the service day. */
  startSeconds: number;
  /** Seconds from `startSeconds`, one per pattern stop. Offsets repeat, so they compress well. */
  arrivalOffsets: number[];
  departureOffsets: number[];
}

/** The trips of a route that serve the same stops along the same path. */
export interface Pattern {
  /** Null only in the pattern of a trip that a real-time feed added. */
  routeId: string | null;
  directionId: string;
  headsign: string;
  encodedPath: string | null;
  stops: PatternStop[];
  trips: Trip[];
}

/** A compiled GTFS feed. */
export interface Schedule {
  timeZone: string;
  firstServiceDate: LocalDate;
  lastServiceDate: LocalDate;
  stops: Stop[];
  routes: Route[];
  services: Service[];
  patterns: Pattern[];
}
