import type { CampusEvent } from '@quadhop/domain/events/event';
import { isEventCancelled } from '@quadhop/domain/hosting/save-rules';
import { isOverlapping, type TimeWindow } from '@quadhop/domain/time/campus-time';

import { getSha256 } from '../platform/hash';
import type { EventSource } from './event-source';
import {
  assertOccurrenceCount,
  createRejection,
  type Feed,
  type Rejection,
  type SourceRecord,
} from './feed';
import { getEventContent } from './normalize/event-content';
import { getComparableText } from './normalize/plain-text';
import { getSchedules } from './normalize/schedules';
import type { VenueMatcher } from './normalize/venue-matcher';

const KEY_HASH_LENGTH = 16;

export interface BuildOptions {
  source: Pick<EventSource, 'id' | 'name' | 'fallbackUrl' | 'defaultVenue'>;
  /** It starts at the time of the import. */
  window: TimeWindow;
  findVenue: VenueMatcher;
  /** Events that are built even outside `window`, so that one moved out of it is not cancelled. */
  storedIds?: ReadonlySet<string>;
}

export interface BuiltEvents {
  events: CampusEvent[];
  rejected: Rejection[];
}

interface BuiltRecord extends Pick<SourceRecord, 'key' | 'title'> {
  events: CampusEvent[];
}

/** The id of every event that comes from the record `key` starts with this. */
export function getEventIdPrefix(sourceId: string, key: string): string {
  return `${sourceId}-${getSha256(key).slice(0, KEY_HASH_LENGTH)}`;
}

function buildRecordEvents(record: SourceRecord, options: BuildOptions): CampusEvent[] {
  const { source, window, findVenue, storedIds } = options;
  const idPrefix = getEventIdPrefix(source.id, record.key);
  const occurrences = getSchedules(record, window)
    .map(({ continuationDate, ...schedule }) => ({
      id: [idPrefix, record.occurrenceKey, continuationDate].filter(Boolean).join('-'),
      ...schedule,
    }))
    .filter((occurrence) => isOverlapping(occurrence, window) || storedIds?.has(occurrence.id));
  if (occurrences.length === 0) return [];

  const content = getEventContent(record, source, findVenue);
  return occurrences.map((occurrence) => ({
    ...occurrence,
    ...content,
    song: null,
    hostId: null,
    coHostIds: [],
    clubId: null,
    capacity: null,
    rsvpCount: null,
    sourceType: 'imported',
    sourceId: source.id,
    sourceName: source.name,
    restoredStatus: null,
    shareSlug: occurrence.id,
    revision: 0,
    createdAt: window.startAt,
  }));
}

/** Within one source, two records are one event only when title, start and venue all agree. */
function getListingKey(event: CampusEvent): string {
  return [event.startAt.getTime(), getComparableText(event.title), event.venueText].join('\n');
}

/** Turns each record of `feed` into events, in order of start time, or into a rejection. */
export function buildEvents(feed: Feed, options: BuildOptions): BuiltEvents {
  const rejected = [...feed.rejected];
  const publishedRecords: BuiltRecord[] = [];
  const cancelledRecords: BuiltRecord[] = [];
  let occurrenceCount = 0;
  for (const record of feed.records) {
    const { key, title } = record;
    try {
      const events = buildRecordEvents(record, options);
      occurrenceCount += events.length;
      if (events.length === 0) rejected.push({ key, title, reason: 'outsideWindow' });
      else if (events.some(isEventCancelled)) cancelledRecords.push({ key, title, events });
      else publishedRecords.push({ key, title, events });
    } catch (error) {
      rejected.push(createRejection(key, title, error));
    }
    assertOccurrenceCount(occurrenceCount);
  }

  const uniqueEvents: CampusEvent[] = [];
  const usedKeys = new Set<string>();
  // An organizer who cancels a listing and posts it again leaves both in the feed.
  for (const { key, title, events } of [...publishedRecords, ...cancelledRecords]) {
    const previousCount = uniqueEvents.length;
    for (const event of events) {
      const listingKey = getListingKey(event);
      if (usedKeys.has(event.id) || usedKeys.has(listingKey)) continue;
      usedKeys.add(event.id).add(listingKey);
      uniqueEvents.push(event);
    }
    if (uniqueEvents.length === previousCount) rejected.push({ key, title, reason: 'duplicate' });
  }
  uniqueEvents.sort((first, second) => first.startAt.getTime() - second.startAt.getTime());
  return { events: uniqueEvents, rejected };
}
