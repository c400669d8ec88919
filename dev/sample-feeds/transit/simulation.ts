import {
  getScheduledEstimate,
  getStartMs,
  type TripRun,
} from '@quadhop/backend/src/transit/arrivals/trip-run';
import { getItem, getOrCreate } from '@quadhop/backend/src/transit/collections';
import { compileSchedule } from '@quadhop/backend/src/transit/schedule/compile-schedule';
import type { Pattern, PatternStop } from '@quadhop/backend/src/transit/schedule/schedule';
import {
  createScheduleIndex,
  type ScheduleIndex,
} from '@quadhop/backend/src/transit/schedule/schedule-index';
import { decodePath } from '@quadhop/domain/transit/decode-path';
import { MINUTE_MS, SECOND_MS } from '@quadhop/domain/time/durations';
import { ARRIVAL_WINDOW_MS } from '@quadhop/domain/transit/freshness';

import { locateStops, samplePath, type PathPoint } from './path-geometry';

/** Successive trips of a line take these delays in turn. */
const DELAYS_SECONDS = [0, 40, -20, 200, 15, 75, 0];
/** On the operator's first line, one trip in this many is cancelled. */
const CANCELLATION_PERIOD = 4;
/** How long before its start a trip has a vehicle at its first stop, and predictions. */
const LEAD_TIME_MS = 5 * MINUTE_MS;

export interface SimulatedStop extends PatternStop {
  arrivalMs: number;
  departureMs: number;
  isFinal: boolean;
}

export interface SimulatedTrip {
  run: TripRun;
  vehicleId: string;
  delaySeconds: number;
  upcomingStops: SimulatedStop[];
  position: PathPoint;
}

export interface SimulatedState {
  trips: SimulatedTrip[];
  cancelledRuns: TripRun[];
}

interface PatternGeometry {
  points: PathPoint[];
  stopMeters: number[];
}

/** Runs the trips of any GTFS schedule. The state is a function of the time alone. */
export class Simulation {
  readonly index: ScheduleIndex;
  readonly gtfsZip: Buffer;
  private readonly hasCancellations: boolean;
  private readonly geometries = new Map<Pattern, PatternGeometry>();

  constructor(gtfsZip: Buffer, { hasCancellations }: { hasCancellations: boolean }) {
    this.gtfsZip = gtfsZip;
    this.index = createScheduleIndex(compileSchedule(gtfsZip));
    this.hasCancellations = hasCancellations;
  }

  getState(nowMs: number): SimulatedState {
    const state: SimulatedState = { trips: [], cancelledRuns: [] };
    const horizonMs = nowMs + ARRIVAL_WINDOW_MS;
    const days = this.index.calendar.listDays(nowMs - LEAD_TIME_MS, horizonMs);
    for (const [patternIndex, pattern] of this.index.schedule.patterns.entries()) {
      for (const [tripIndex, trip] of pattern.trips.entries()) {
        for (const day of days.filter(({ serviceIds }) => serviceIds.has(trip.serviceId))) {
          const run = { pattern, trip, day, realtime: null };
          const delaySeconds = getItem(
            DELAYS_SECONDS,
            (patternIndex + tripIndex) % DELAYS_SECONDS.length,
          );
          const endMs =
            getScheduledEstimate(run, pattern.stops.length - 1).arrivalMs +
            delaySeconds * SECOND_MS;
          if (endMs <= nowMs || getStartMs(run) > horizonMs) continue;

          if (
            this.hasCancellations &&
            patternIndex === 0 &&
            tripIndex % CANCELLATION_PERIOD === 0
          ) {
            state.cancelledRuns.push(run);
          } else if (getStartMs(run) <= nowMs + LEAD_TIME_MS) {
            const vehicleId = `${patternIndex + 1}${String(tripIndex).padStart(3, '0')}`;
            state.trips.push({
              run,
              vehicleId,
              delaySeconds,
              ...this.locateRun(run, delaySeconds, nowMs),
            });
          }
        }
      }
    }
    return state;
  }

  private locateRun(
    run: TripRun,
    delaySeconds: number,
    nowMs: number,
  ): Pick<SimulatedTrip, 'upcomingStops' | 'position'> {
    const delayMs = delaySeconds * SECOND_MS;
    const stops = run.pattern.stops.map((stop, stopIndex, allStops) => {
      const { arrivalMs, departureMs } = getScheduledEstimate(run, stopIndex);
      const isFinal = stopIndex === allStops.length - 1;
      return {
        ...stop,
        arrivalMs: arrivalMs + delayMs,
        departureMs: departureMs + delayMs,
        isFinal,
      };
    });
    const nextIndex = stops.findIndex(({ departureMs }) => departureMs > nowMs);
    const previousIndex = Math.max(0, nextIndex - 1);
    const { departureMs } = getItem(stops, previousIndex);
    const { arrivalMs } = getItem(stops, nextIndex);
    const fraction =
      arrivalMs > departureMs ? Math.min(1, (nowMs - departureMs) / (arrivalMs - departureMs)) : 1;

    const { points, stopMeters } = this.getGeometry(run.pattern);
    const previousMeters = getItem(stopMeters, previousIndex);
    const meters = previousMeters + fraction * (getItem(stopMeters, nextIndex) - previousMeters);
    const position = points.findLast((point) => point.meters <= meters) ?? getItem(points, 0);
    return { upcomingStops: stops.slice(nextIndex), position };
  }

  private getGeometry(pattern: Pattern): PatternGeometry {
    return getOrCreate(this.geometries, pattern, () => {
      const points = samplePath(decodePath(pattern.encodedPath ?? ''));
      const stops = pattern.stops.flatMap(({ stopId }) => this.index.stopsById.get(stopId) ?? []);
      return { points, stopMeters: locateStops(points, stops) };
    });
  }
}
