import { findMinimum } from '../collections';
import { getUpdateTimeMs, type StopUpdate } from '../realtime/realtime-data';
import { getStationId, type ScheduleIndex } from '../schedule/schedule-index';
import { getScheduledEstimate, type TripRun } from './trip-run';

/** Returns the stop indexes, from `minIndex` on, that `update` can refer to. */
function listCandidateIndexes(
  index: ScheduleIndex,
  run: TripRun,
  update: StopUpdate,
  minIndex: number,
): number[] {
  const { stopId, stopSequence } = update;
  // Stations are compared, because a train may use another platform than the scheduled one.
  const stationId = stopId === null ? null : getStationId(index, stopId);
  const stationIndexes: number[] = [];
  for (const [stopIndex, stop] of run.pattern.stops.entries()) {
    if (stopIndex < minIndex) continue;
    const isSameStation = stationId === getStationId(index, stop.stopId);
    if (stop.stopSequence === stopSequence && (isSameStation || stationId === null))
      return [stopIndex];
    if (isSameStation) stationIndexes.push(stopIndex);
  }
  return stationIndexes;
}

/** Picks among several visits to one stop: in order, unless the update's time says otherwise. */
function selectVisit(
  run: TripRun,
  candidateIndexes: number[],
  update: StopUpdate,
  nextUpdateIndexes: number[],
): number | undefined {
  const lastNextIndex = nextUpdateIndexes.at(-1) ?? Infinity;
  const orderedIndexes = candidateIndexes.filter((stopIndex) => stopIndex < lastNextIndex);
  const timeMs = getUpdateTimeMs(update);
  if (timeMs === null || orderedIndexes.length === 0) return candidateIndexes[0];
  return findMinimum(orderedIndexes, (stopIndex) =>
    Math.abs(getScheduledEstimate(run, stopIndex).departureMs - timeMs),
  );
}

/** Returns the updates by stop index. When `stopSequence` contradicts `stopId`, `stopId` wins. */
export function matchStopUpdates(
  index: ScheduleIndex,
  run: TripRun,
  updates: StopUpdate[],
): Map<number, StopUpdate> {
  const updatesByStopIndex = new Map<number, StopUpdate>();
  let minIndex = 0;
  updates.forEach((update, updateIndex) => {
    const candidateIndexes = listCandidateIndexes(index, run, update, minIndex);
    const nextUpdate = updates[updateIndex + 1];
    const isAmbiguous = candidateIndexes.length > 1;
    const nextIndexes =
      isAmbiguous && nextUpdate ? listCandidateIndexes(index, run, nextUpdate, minIndex) : [];
    const stopIndex = selectVisit(run, candidateIndexes, update, nextIndexes);
    if (stopIndex === undefined) return;
    updatesByStopIndex.set(stopIndex, update);
    minIndex = stopIndex + 1;
  });
  return updatesByStopIndex;
}
