import { ARRIVAL_WINDOW_MS, isExpired } from '@quadhop/domain/transit/freshness';
import type { ArrivalStatus } from '@quadhop/domain/transit/snapshot';

import { getArrivalStatus, getHeadsign } from './arrivals/describe-run';
import { listDepartures } from './arrivals/list-departures';
import { createTimetable } from './arrivals/timetable';
import { getErrorMessage } from './log-failure';
import { decodeTripUpdates } from './realtime/gtfs-realtime';
import type { RealtimeData } from './realtime/realtime-data';
import { compileSchedule } from './schedule/compile-schedule';
import { createScheduleIndex } from './schedule/schedule-index';
import { formatInstant } from './wire-values';

export interface PreviewInput {
  gtfsZip: Uint8Array;
  tripUpdates: Uint8Array | null;
  stopId: string;
  now: Date;
}

export interface PreviewArrival {
  tripId: string;
  routeId: string | null;
  /** The platform, also when the input names its station. */
  stopId: string;
  headsign: string;
  expectedAt: string;
  status: ArrivalStatus;
}

function readRealtimeData({ tripUpdates, now }: PreviewInput): RealtimeData {
  const nowMs = now.getTime();
  const emptyData = {
    updatedAtMs: nowMs,
    tripUpdates: [],
    unmatchedRouteIds: [],
    vehicles: [],
    alerts: [],
  };
  if (!tripUpdates) return emptyData;
  try {
    return { ...emptyData, ...decodeTripUpdates(tripUpdates, nowMs) };
  } catch (error) {
    const reason = `the trip updates are not GTFS-Realtime (${getErrorMessage(error)})`;
    throw new Error(`Arrivals unavailable: ${reason}`, { cause: error });
  }
}

/** Lists a stop's departures from local files, with the ids that the feed uses. */
export function previewArrivals(input: PreviewInput): PreviewArrival[] {
  const { stopId, now } = input;
  const index = createScheduleIndex(compileSchedule(input.gtfsZip));
  if (!index.stopsById.has(stopId)) throw new Error(`stops.txt has no stop_id "${stopId}"`);
  const data = readRealtimeData(input);
  if (isExpired(new Date(data.updatedAtMs), now)) {
    throw new Error(
      `Arrivals unavailable: the trip updates of ${formatInstant(data.updatedAtMs)} have expired`,
    );
  }
  const range = { startMs: now.getTime(), endMs: now.getTime() + ARRIVAL_WINDOW_MS };
  return listDepartures(createTimetable(index, data), stopId, range).map(
    ({ run, stopIndex, estimate }) => ({
      tripId: run.trip.id,
      routeId: run.pattern.routeId,
      stopId: run.pattern.stops[stopIndex]?.stopId ?? stopId,
      headsign: getHeadsign(run, stopIndex),
      expectedAt: formatInstant(estimate.departureMs),
      status: getArrivalStatus(estimate),
    }),
  );
}
