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
import { createContentNormalizer, type ContentNormalizer } from './normalize/event-content';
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

interface BuiltRecord {
  key: string;
  title: string;
  events: CampusEvent[];
}

/** The id of every event that comes from the record `key` starts with this. */
export function getEventIdPrefix(sourceId: string, key: string): string {
  return `${sourceId}-${getSha256(key).slice(0, KEY_HASH_LENGTH)}`;
}

function buildRecordEvents(
  record: SourceRecord,
  normalizeContent: ContentNormalizer,
  { source, window, storedIds }: BuildOptions,
): CampusEvent[] {
  const idPrefix = getEventIdPrefix(source.id, record.key);
  const events: CampusEvent[] = [];
  for (const schedule of getSchedules(record, window)) {
    const id = [idPrefix, record.occurrenceKey, schedule.continuationDate]
      .filter(Boolean)
      .join('-');
    if (!isOverlapping(schedule, window) && !storedIds?.has(id)) continue;
    events.push({
      id,
      startAt: schedule.startAt,
      endAt: schedule.endAt,
      isAllDay: schedule.isAllDay,
      isEndTimeKnown: schedule.isEndTimeKnown,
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
      shareSlug: id,
      revision: 0,
      createdAt: window.startAt,
      ...normalizeContent(record.content),
    });
  }
  return events;
}

/** Within one source, two records are one event only when title, start and venue all agree. */
function getListingKey(event: CampusEvent): string {
  const title = event.title.toLowerCase().replace(/["'‘’“”.,:!–—-]/g, '');
  return `${event.startAt.getTime()}\n${title}\n${event.venueText}`;
}

/** Turns each record of `feed` into events, in order of start time, or into a rejection. */
export function buildEvents(feed: Feed, options: BuildOptions): BuiltEvents {
  const normalizeContent = createContentNormalizer(options.source, options.findVenue);
  const rejected = [...feed.rejected];
  const publishedRecords: BuiltRecord[] = [];
  const cancelledRecords: BuiltRecord[] = [];
  const outsideTitleByKey = new Map<string, string>();
  let occurrenceCount = 0;
  for (const record of feed.records) {
    const { key } = record;
    const { title } = record.content;
    try {
      const events = buildRecordEvents(record, normalizeContent, options);
      occurrenceCount += events.length;
      if (events.length === 0) outsideTitleByKey.set(key, title);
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
    outsideTitleByKey.delete(key);
    const previousCount = uniqueEvents.length;
    for (const event of events) {
      const listingKey = getListingKey(event);
      if (usedKeys.has(event.id) || usedKeys.has(listingKey)) continue;
      usedKeys.add(event.id).add(listingKey);
      uniqueEvents.push(event);
    }
    if (uniqueEvents.length === previousCount) rejected.push({ key, title, reason: 'duplicate' });
  }
  // A series is outside the window only when all of its occurrences are.
  for (const [key, title] of outsideTitleByKey) {
    rejected.push({ key, title, reason: 'outsideWindow' });
  }
  uniqueEvents.sort((first, second) => first.startAt.getTime() - second.startAt.getTime());
  return { events: uniqueEvents, rejected };
}
