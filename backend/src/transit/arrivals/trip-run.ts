import { SECOND_MS } from '@quadhop/domain/time/durations';
import type { ArrivalStatus } from '@quadhop/domain/transit/snapshot';

import { getItem } from '../collections';
import type { Trip } from '../schedule/schedule';
import type { PatternTrip } from '../schedule/schedule-index';
import type { ServiceDay } from '../schedule/service-calendar';

export interface StopTimeEstimate {
  /** `omitted`: the trip skips the stop, has passed it, or was deleted. */
  status: ArrivalStatus | 'omitted';
  arrivalMs: number;
  departureMs: number;
}

export interface RunRealtime {
  kind: 'updated' | 'added' | 'cancelled' | 'deleted';
  /** One per pattern stop. */
  estimates: StopTimeEstimate[];
  vehicleId: string | null;
  /** ISO 8601, formatted once per refresh. */
  updatedAt: string;
}

/** A trip on one service date, with what the real-time feed says about it. */
export interface TripRun extends PatternTrip {
  day: ServiceDay;
  realtime: RunRealtime | null;
}

/** Returns the id that clients see, which tells the trips of one frequency apart. */
export function getPublicTripId(trip: Trip): string {
  return trip.isFrequencyBased ? `${trip.id}@${trip.startSeconds}` : trip.id;
}

export function getStartMs({ trip, day }: TripRun): number {
  return day.startMs + trip.startSeconds * SECOND_MS;
}

export function getScheduledEstimate(run: TripRun, stopIndex: number): StopTimeEstimate {
  const startMs = getStartMs(run);
  return {
    status: 'scheduled',
    arrivalMs: startMs + getItem(run.trip.arrivalOffsets, stopIndex) * SECOND_MS,
    departureMs: startMs + getItem(run.trip.departureOffsets, stopIndex) * SECOND_MS,
  };
}

export function getEstimate(run: TripRun, stopIndex: number): StopTimeEstimate {
  return run.realtime?.estimates[stopIndex] ?? getScheduledEstimate(run, stopIndex);
}

/** Returns how far `timeMs` lies outside the run's scheduled duration, or 0 within it. */
export function getDistanceFromRunMs(run: TripRun, timeMs: number): number {
  const endMs = getScheduledEstimate(run, run.pattern.stops.length - 1).arrivalMs;
  return Math.max(0, getStartMs(run) - timeMs, timeMs - endMs);
}
