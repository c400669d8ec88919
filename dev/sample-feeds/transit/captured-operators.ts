import { createTimetable } from '@quadhop/backend/src/transit/arrivals/timetable';
import type { OperatorView } from '@quadhop/backend/src/transit/arrivals/describe-run';
import {
  decodeTripUpdates,
  decodeVehiclePositions,
} from '@quadhop/backend/src/transit/realtime/gtfs-realtime';
import { CAPTURE_DIRECTORIES, readCapture } from '@quadhop/backend/src/transit/testing/captures';
import { OPERATORS, type OperatorId } from '@quadhop/domain/transit/operators';

import { encodeTripUpdates, encodeVehiclePositions, SAMTRANS_DIALECT } from './gtfs-realtime-feeds';
import { Simulation } from './simulation';

/** A weekday rush hour within each captured schedule. */
const RUSH_HOURS: Record<OperatorId, string> = {
  marguerite: '2016-04-13T17:15:00-07:00',
  caltrain: '2026-02-17T17:15:00-08:00',
  bart: '2026-10-12T17:15:00-07:00',
  samtrans: '2018-03-20T07:45:00-07:00',
};

/** Returns an operator's captured schedule at rush hour, with a simulated update for every trip. */
export function createRushHourView(operatorId: OperatorId): OperatorView {
  const nowMs = Date.parse(RUSH_HOURS[operatorId]);
  const simulation = new Simulation(readCapture(CAPTURE_DIRECTORIES[operatorId]), {
    hasCancellations: false,
  });
  const state = simulation.getState(nowMs);
  const vehicles = decodeVehiclePositions(
    encodeVehiclePositions(SAMTRANS_DIALECT, state, nowMs),
    nowMs,
  )
    // Real vehicles report at different moments, which compresses less well.
    .map((vehicle, index) => ({ ...vehicle, updatedAtMs: nowMs - ((index * 7) % 30) * 1000 }));
  const timetable = createTimetable(simulation.index, {
    ...decodeTripUpdates(encodeTripUpdates(SAMTRANS_DIALECT, state, nowMs), nowMs),
    vehicles: OPERATORS[operatorId].hasVehiclePositions ? vehicles : [],
    unmatchedRouteIds: [],
    alerts: [],
  });
  return { operatorId, timetable, nowMs };
}
