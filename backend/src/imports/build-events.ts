import type { CampusEvent } from '@quadhop/domain/events/event';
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
  return [event.startAt.getTime(), event.title, event.venueText].join('\n').toLowerCase();
}

/** Turns each record of `feed` into events, in order of start time, or into a rejection. */
export function buildEvents(feed: Feed, options: BuildOptions): BuiltEvents {
  const rejected = [...feed.rejected];
  const eventByListingKey = new Map<string, CampusEvent>();
  const eventIds = new Set<string>();

  function addEvent(event: CampusEvent): boolean {
    const listingKey = getListingKey(event);
    const listedEvent = eventByListingKey.get(listingKey);
    // An organizer who cancels a listing and posts it again leaves both in the feed.
    const isRelisted = listedEvent?.status === 'cancelled' && event.status === 'published';
    if (eventIds.has(event.id) || (listedEvent && !isRelisted)) return false;
    eventIds.add(event.id);
    eventByListingKey.set(listingKey, event);
    return true;
  }

  for (const record of feed.records) {
    const { key, title } = record;
    try {
      const events = buildRecordEvents(record, options);
      const addedCount = events.filter(addEvent).length;
      if (events.length === 0) rejected.push({ key, title, reason: 'outsideWindow' });
      else if (addedCount === 0) rejected.push({ key, title, reason: 'duplicate' });
    } catch (error) {
      rejected.push(createRejection(key, title, error));
    }
    assertOccurrenceCount(eventIds.size);
  }

  const events = [...eventByListingKey.values()].sort(
    (first, second) => first.startAt.getTime() - second.startAt.getTime(),
  );
  return { events, rejected };
}
