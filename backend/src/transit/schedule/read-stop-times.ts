import { getDistanceMeters } from '@quadhop/domain/geo/distance';

import { appendToGroup, getItem, getOrCreate } from '../collections';
import { readTable, type GtfsArchive } from './gtfs-archive';
import { requireGtfsTime } from './gtfs-values';
import type { Stop } from './schedule';

const NOT_AVAILABLE = '1';
const SECONDS_PER_DAY = 86_400;

export interface StopTime {
  stop: Stop;
  stopSequence: number;
  /** NaN while blank, until interpolation. */
  arrivalSeconds: number;
  departureSeconds: number;
  headsign: string;
  hasPickup: boolean;
  hasDropOff: boolean;
}

function isTimed(stopTime: StopTime): boolean {
  return !Number.isNaN(stopTime.departureSeconds);
}

/** Some feeds restart at 00:00:00 after midnight where GTFS continues with 24:00:00. */
function unwrapMidnight(stopTimes: StopTime[]): void {
  let previousSeconds = 0;
  const unwrapSeconds = (seconds: number): number => {
    const isWrapped = previousSeconds - seconds > SECONDS_PER_DAY / 2;
    previousSeconds = isWrapped ? seconds + SECONDS_PER_DAY : seconds;
    return previousSeconds;
  };
  for (const stopTime of stopTimes.filter(isTimed)) {
    stopTime.arrivalSeconds = unwrapSeconds(stopTime.arrivalSeconds);
    stopTime.departureSeconds = unwrapSeconds(stopTime.departureSeconds);
  }
}

/** Fills the blank times between the timed ends of `segment` in proportion to distance. */
function interpolateSegment(segment: StopTime[]): void {
  const start = getItem(segment, 0);
  const durationSeconds =
    getItem(segment, segment.length - 1).arrivalSeconds - start.departureSeconds;
  let totalMeters = 0;
  const cumulativeMeters = segment.map(({ stop }, index) => {
    totalMeters += getDistanceMeters(segment[index - 1]?.stop ?? stop, stop);
    return totalMeters;
  });
  segment.forEach((stopTime, index) => {
    if (isTimed(stopTime)) return;
    const fraction = totalMeters === 0 ? 0 : getItem(cumulativeMeters, index) / totalMeters;
    stopTime.departureSeconds = start.departureSeconds + Math.round(fraction * durationSeconds);
    stopTime.arrivalSeconds = stopTime.departureSeconds;
  });
}

/** Orders and times a trip's rows. Rows outside its first and last time cannot be interpolated. */
function completeStopTimes(rows: StopTime[]): StopTime[] {
  rows.sort((first, second) => first.stopSequence - second.stopSequence);
  const stopTimes = rows.slice(rows.findIndex(isTimed), rows.findLastIndex(isTimed) + 1);
  unwrapMidnight(stopTimes);
  let previousTimedIndex = 0;
  stopTimes.forEach((stopTime, index) => {
    if (!isTimed(stopTime)) return;
    if (index - previousTimedIndex > 1) {
      interpolateSegment(stopTimes.slice(previousTimedIndex, index + 1));
    }
    previousTimedIndex = index;
  });
  return stopTimes;
}

/** Returns each trip's stop times by trip id. Rows for unknown stops are left out. */
export function readStopTimes(
  archive: GtfsArchive,
  stopsById: Map<string, Stop>,
): Map<string, StopTime[]> {
  // A feed has far fewer distinct times than rows.
  const secondsByText = new Map([['', NaN]]);
  const parseSeconds = (text: string): number =>
    getOrCreate(secondsByText, text, () => requireGtfsTime(text, 'stop_times.txt'));

  const rowsByTripId = new Map<string, StopTime[]>();
  readTable(
    archive,
    {
      name: 'stop_times.txt',
      requiredColumns: ['trip_id', 'stop_id', 'stop_sequence'],
      optionalColumns: [
        'arrival_time',
        'departure_time',
        'stop_headsign',
        'pickup_type',
        'drop_off_type',
      ],
    },
    (row) => {
      const stop = stopsById.get(row.stop_id);
      if (!stop) return;
      appendToGroup(rowsByTripId, row.trip_id, {
        stop,
        stopSequence: Number(row.stop_sequence),
        arrivalSeconds: parseSeconds(row.arrival_time || row.departure_time),
        departureSeconds: parseSeconds(row.departure_time || row.arrival_time),
        headsign: row.stop_headsign,
        hasPickup: row.pickup_type !== NOT_AVAILABLE,
        hasDropOff: row.drop_off_type !== NOT_AVAILABLE,
      });
    },
  );
  return new Map([...rowsByTripId].map(([tripId, rows]) => [tripId, completeStopTimes(rows)]));
}
