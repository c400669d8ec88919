import { MINUTE_MS, SECOND_MS } from '@quadhop/domain/time/durations';

import { getItem } from '../collections';
import type { StopEvent, StopUpdate, TripUpdate } from '../realtime/realtime-data';
import type { ScheduleIndex } from '../schedule/schedule-index';
import { matchStopUpdates } from './match-stop-updates';
import { getScheduledEstimate, type StopTimeEstimate, type TripRun } from './trip-run';

/** How much earlier a vehicle may have left a stop than its delay at a later stop implies. */
const PASSED_STOP_TOLERANCE_MS = 3 * MINUTE_MS;

/** Prefers `time` to `delay`: BART's two can disagree, and Caltrain sends only `time`. */
function getDelayMs(event: StopEvent | null | undefined, scheduledMs: number): number | null {
  if (!event) return null;
  return event.timeMs === null ? (event.delaySeconds ?? 0) * SECOND_MS : event.timeMs - scheduledMs;
}

/** Applies each stop's update, and carries the last delay forward to stops that have none. */
function propagateDelays(
  run: TripRun,
  updatesByStopIndex: Map<number, StopUpdate>,
  tripDelaySeconds: number | null,
): StopTimeEstimate[] {
  let carriedDelayMs = tripDelaySeconds === null ? null : tripDelaySeconds * SECOND_MS;
  return run.pattern.stops.map((_, stopIndex) => {
    const scheduled = getScheduledEstimate(run, stopIndex);
    const update = updatesByStopIndex.get(stopIndex);
    if (update?.relationship === 'skipped') return { ...scheduled, status: 'omitted' };

    const arrivalDelayMs = getDelayMs(update?.arrival, scheduled.arrivalMs);
    const departureDelayMs = getDelayMs(update?.departure, scheduled.departureMs);
    const isNoData = update?.relationship === 'noData';
    carriedDelayMs = isNoData ? null : (departureDelayMs ?? arrivalDelayMs ?? carriedDelayMs);
    if (carriedDelayMs === null) return scheduled;
    return {
      status: 'live',
      arrivalMs: scheduled.arrivalMs + (arrivalDelayMs ?? carriedDelayMs),
      departureMs: scheduled.departureMs + carriedDelayMs,
    };
  });
}

/**
 * Returns an estimate for each stop of `run`. Feeds drop a stop's update once the vehicle has
 * passed, so a stop before the first prediction is omitted unless the vehicle cannot be there yet.
 */
export function estimateStopTimes(
  index: ScheduleIndex,
  run: TripRun,
  update: TripUpdate,
): StopTimeEstimate[] {
  const updatesByStopIndex = matchStopUpdates(index, run, update.stopUpdates);
  const estimates = propagateDelays(run, updatesByStopIndex, update.delaySeconds);
  const firstLiveIndex = estimates.findIndex((estimate) => estimate.status === 'live');
  if (firstLiveIndex <= 0) return estimates;

  const firstUpdatedIndex = Math.min(...updatesByStopIndex.keys());
  const firstDelayMs =
    getItem(estimates, firstLiveIndex).arrivalMs -
    getScheduledEstimate(run, firstLiveIndex).arrivalMs;
  const passedBeforeMs = update.startsAtNextStop
    ? Infinity
    : update.updatedAtMs - firstDelayMs + PASSED_STOP_TOLERANCE_MS;
  return estimates.map((estimate, stopIndex) => {
    const isPassed = stopIndex < firstUpdatedIndex && estimate.departureMs < passedBeforeMs;
    return isPassed ? { ...estimate, status: 'omitted' } : estimate;
  });
}
