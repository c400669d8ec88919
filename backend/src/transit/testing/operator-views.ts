import { getLocalTime } from '@quadhop/domain/time/campus-time';
import { availableOperatorSchema, type AvailableOperator } from '@quadhop/domain/transit/snapshot';

import { buildOperatorSnapshot } from '../arrivals/build-snapshot';
import type { OperatorView } from '../arrivals/describe-run';
import { createTimetable } from '../arrivals/timetable';
import { decodeAlerts, decodeTripUpdates, decodeVehiclePositions } from '../realtime/gtfs-realtime';
import type { ScheduleIndex } from '../schedule/schedule-index';
import { buildScheduleIndex, getTestInstant, LINE_TRIP, type TestTrip } from './gtfs-builders';
import {
  encodeFeedMessage,
  formatGtfsTime,
  getEpochSeconds,
  type FeedEntity,
  type WireTripUpdate,
} from './wire-formats';

export interface Scenario {
  /** Defaults to `LINE_TRIP`. */
  trips?: TestTrip[];
  /** Replaces `trips`. */
  index?: ScheduleIndex;
  updates?: WireTripUpdate[];
  vehicles?: FeedEntity['vehicle'][];
  alerts?: FeedEntity['alert'][];
  /** Defaults to 08:00. */
  now?: Date;
}

/** Returns a campus time such as "08:12" on the test date as a GTFS-Realtime time. */
export function getWireTime(time: string): number {
  return getEpochSeconds(getTestInstant(time).getTime());
}

/** Decodes one GTFS-Realtime message, which may hold entities of every kind. */
export function decodeView(index: ScheduleIndex, body: Uint8Array, now: Date): OperatorView {
  const nowMs = now.getTime();
  const timetable = createTimetable(index, {
    ...decodeTripUpdates(body, nowMs),
    vehicles: decodeVehiclePositions(body, nowMs),
    alerts: decodeAlerts(body, nowMs),
    unmatchedRouteIds: [],
  });
  return { operatorId: 'caltrain', timetable, nowMs };
}

/** Sends the scenario through the wire format and the production decoders. */
export function buildView(scenario: Scenario): OperatorView {
  const { trips = [LINE_TRIP], updates = [], vehicles = [], alerts = [] } = scenario;
  const { index = buildScheduleIndex(trips), now = getTestInstant('08:00') } = scenario;
  const entities = [
    ...updates.map((tripUpdate) => ({ tripUpdate })),
    ...vehicles.map((vehicle) => ({ vehicle })),
    ...alerts.map((alert) => ({ alert })),
  ];
  return decodeView(index, encodeFeedMessage(entities, now.getTime()), now);
}

/** Returns what the phone would read. */
export function getSnapshot(view: OperatorView, ...stopIds: string[]): AvailableOperator {
  return availableOperatorSchema.parse(
    buildOperatorSnapshot(view, { stopIds, includesVehicles: true }),
  );
}

/** "08:12", or "08:12:30" when the seconds are not zero. */
export function formatClockTime(instant: Date | string): string {
  const date = new Date(instant);
  const seconds = getLocalTime(date).minuteOfDay * 60 + date.getUTCSeconds();
  return formatGtfsTime(seconds).replace(/:00$/, '');
}

/** Returns the departures of `stopIds` as lines such as "B 08:22 live". */
export function listRows(view: OperatorView, ...stopIds: string[]): string[] {
  return getSnapshot(view, ...stopIds).arrivals.map(
    ({ stopId, expectedAt, status }) =>
      `${stopId.split(':')[1]} ${formatClockTime(expectedAt)} ${status}`,
  );
}
