import { zipSync } from 'fflate';
import bindings, { type transit_realtime as Wire } from 'gtfs-realtime-bindings';
import Papa from 'papaparse';

import { WEEKDAY_COLUMNS } from '../schedule/read-services';

export type FeedEntity = Wire.IFeedEntity;
export type WireTripUpdate = Wire.ITripUpdate;
export type WireStopUpdate = Wire.TripUpdate.IStopTimeUpdate;

/** Rows, or the file's exact text or bytes. */
export type GtfsTable = Record<string, string | number>[] | string | Uint8Array;

const { FeedMessage, TripDescriptor, TripUpdate } = bindings.transit_realtime;
export const TripRelationship = TripDescriptor.ScheduleRelationship;
export const StopRelationship = TripUpdate.StopTimeUpdate.ScheduleRelationship;

function encodeTable(table: GtfsTable): Uint8Array {
  if (typeof table === 'string') return Buffer.from(table);
  if (!Array.isArray(table)) return table;
  const columns = [...new Set(table.flatMap((row) => Object.keys(row)))];
  return Buffer.from(Papa.unparse(table, { columns }));
}

export function createGtfsZip(tablesByFileName: Record<string, GtfsTable>): Buffer {
  const files = Object.entries(tablesByFileName).map(([name, table]) => [name, encodeTable(table)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}

/** 91800 → "25:30:00" */
export function formatGtfsTime(seconds: number): string {
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns a `calendar.txt` row without practical date limits. `weekdays` holds 0 for Sunday. */
export function createCalendarRow(
  serviceId: string,
  weekdays = [0, 1, 2, 3, 4, 5, 6],
): Record<string, string | number> {
  const flags = WEEKDAY_COLUMNS.map((column, weekday) => [
    column,
    Number(weekdays.includes(weekday)),
  ]);
  return {
    service_id: serviceId,
    ...Object.fromEntries(flags),
    start_date: '20200101',
    end_date: '20991231',
  };
}

export function getEpochSeconds(timeMs: number): number {
  return Math.floor(timeMs / 1000);
}

export function encodeFeedMessage(entities: Omit<FeedEntity, 'id'>[], timeMs: number): Buffer {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: getEpochSeconds(timeMs) };
  const entity = entities.map((content, index) => ({ id: `entity-${index}`, ...content }));
  return Buffer.from(FeedMessage.encode({ header, entity }).finish());
}
