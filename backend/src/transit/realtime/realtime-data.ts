import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { LocalDate } from '@quadhop/domain/time/campus-time';
import type { ServiceAlert } from '@quadhop/domain/transit/snapshot';

// What GTFS-Realtime and ETA SPOT both decode to. Null marks a field that the feed left out.

export interface TripReference {
  tripId: string | null;
  routeId: string | null;
  startDate: LocalDate | null;
  startSeconds: number | null;
}

export interface StopEvent {
  timeMs: number | null;
  delaySeconds: number | null;
}

export interface StopUpdate {
  stopId: string | null;
  stopSequence: number | null;
  relationship: 'scheduled' | 'skipped' | 'noData';
  arrival: StopEvent | null;
  departure: StopEvent | null;
}

export interface TripUpdate extends TripReference {
  relationship: 'scheduled' | 'added' | 'cancelled' | 'deleted';
  /** For an added trip. */
  headsign: string | null;
  /** Applies until the first stop update. */
  delaySeconds: number | null;
  /** True when the first stop update is known to be for the vehicle's next stop. */
  startsAtNextStop: boolean;
  /** True when the last stop update of an added trip is known to be for its final stop. */
  endsAtFinalStop: boolean;
  stopUpdates: StopUpdate[];
  vehicleId: string | null;
  updatedAtMs: number;
}

export interface VehicleReport extends TripReference, Coordinates {
  id: string;
  bearing: number | null;
  updatedAtMs: number;
}

export interface Alert extends ServiceAlert {
  /** Empty when the alert is always active. */
  periods: { startMs: number; endMs: number }[];
  /** A selector matches when all of its non-null fields do. */
  selectors: { routeId: string | null; stopId: string | null; tripId: string | null }[];
}

export interface RealtimeData {
  updatedAtMs: number;
  tripUpdates: TripUpdate[];
  /** Routes with a vehicle that matches no scheduled trip. */
  unmatchedRouteIds: string[];
  /** Null when the feed of vehicle positions failed. */
  vehicles: VehicleReport[] | null;
  alerts: Alert[];
}

export function getUpdateTimeMs({ arrival, departure }: StopUpdate): number | null {
  return departure?.timeMs ?? arrival?.timeMs ?? null;
}

/** Returns the first absolute time among the stop updates, or null when they give only delays. */
export function getFirstTimeMs({ stopUpdates }: TripUpdate): number | null {
  return stopUpdates.map(getUpdateTimeMs).find((timeMs) => timeMs !== null) ?? null;
}
