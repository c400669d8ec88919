import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { TimeWindow } from '@quadhop/domain/time/campus-time';
import { addMilliseconds, DAY_MS, SECOND_MS } from '@quadhop/domain/time/durations';

import type { DownloadLimits } from '../platform/http-client';

export const IMPORT_DAY_COUNT = 30;
export const MAX_OCCURRENCE_COUNT = 50_000;
export const FEED_LIMITS: DownloadLimits = { timeoutMs: 60 * SECOND_MS, maxByteCount: 50_000_000 };

/** What a record says apart from its times. Text is raw and may hold HTML. */
export interface RecordContent {
  title: string;
  description: string;
  location: string;
  room: string;
  coordinates: Coordinates | null;
  attendanceMode: 'inPerson' | 'online' | 'unknown';
  url: string;
  photoUrl: string;
  /** The source's own event types or categories. */
  types: string[];
  isCancelled: boolean;
  isPrivate: boolean;
}

/** One occurrence as its source states it, whatever the format. */
export interface SourceRecord {
  /** The Localist instance id or the iCalendar UID. */
  key: string;
  /** Distinguishes the occurrences of one `key`. Null when it has only one. */
  occurrenceKey: string | null;
  startAt: Date;
  endAt: Date | null;
  isAllDay: boolean;
  content: RecordContent;
}

export type RejectionReason =
  | 'invalidRecord'
  | 'tooManyOccurrences'
  | 'missingTitle'
  | 'missingSourceUrl'
  | 'missingVenue'
  | 'onlineOnly'
  | 'private'
  | 'outsideWindow'
  | 'duplicate';

export interface Rejection {
  key: string;
  title: string;
  reason: RejectionReason;
  detail?: string;
}

/** Thrown while one record is read. The record is rejected and the rest of the feed continues. */
export class RecordError extends Error {
  override readonly name = 'RecordError';
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** Any error but a `RecordError` comes from a parser that could not read the record. */
export function createRejection(key: string, title: string, error: unknown): Rejection {
  const reason = error instanceof RecordError ? error.reason : 'invalidRecord';
  return { key, title, reason, detail: error instanceof Error ? error.message : String(error) };
}

export interface Feed {
  records: SourceRecord[];
  rejected: Rejection[];
  /** False when the source announced more records than it delivered. */
  isComplete: boolean;
}

export function getImportWindow(now: Date, dayCount = IMPORT_DAY_COUNT): TimeWindow {
  return { startAt: now, endAt: addMilliseconds(now, dayCount * DAY_MS) };
}

export function assertOccurrenceCount(occurrenceCount: number): void {
  if (occurrenceCount > MAX_OCCURRENCE_COUNT) {
    throw new Error(`the feed has more than ${MAX_OCCURRENCE_COUNT} occurrences`);
  }
}

/** Returns null unless both values are decimal degrees. Feeds give them as text. */
export function parseCoordinates(latText: unknown, lngText: unknown): Coordinates | null {
  const lat = Number.parseFloat(String(latText));
  const lng = Number.parseFloat(String(lngText));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
