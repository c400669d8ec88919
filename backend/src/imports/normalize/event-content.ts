import { isDeepStrictEqual } from 'node:util';

import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
  type CampusEvent,
} from '@quadhop/domain/events/event';
import { httpUrlSchema } from '@quadhop/domain/schemas';
import { decodeHTMLStrict } from 'entities';

import type { EventSource } from '../event-source';
import { RecordError, type RecordContent } from '../feed';
import { getEventLocation, type EventLocation } from './location';
import { isMeetingLink, removeMeetingSentences } from './meeting-details';
import { getPlainText, shortenText } from './plain-text';
import { parseTitle } from './title';
import type { VenueMatcher } from './venue-matcher';
import { getVibe } from './vibe';

type SourceDefaults = Pick<EventSource, 'fallbackUrl' | 'defaultVenue'>;

export type EventContent = EventLocation &
  Pick<
    CampusEvent,
    'title' | 'vibe' | 'description' | 'flyerUrl' | 'flyerThumbnailUrl' | 'sourceUrl' | 'status'
  >;

/** Some calendars write "&amp;" in a URL. */
function parseUrl(rawUrl: string): string | null {
  const url = decodeHTMLStrict(rawUrl.trim());
  return httpUrlSchema.safeParse(url).success && !isMeetingLink(url) ? url : null;
}

function getEventContent(
  record: RecordContent,
  source: SourceDefaults,
  findVenue: VenueMatcher,
): EventContent {
  if (record.isPrivate) throw new RecordError('private', 'the source marks the event private');
  const { venueId, venueText, lat, lng } = getEventLocation(record, source.defaultVenue, findVenue);
  const { title, isCancelled } = parseTitle(record.title);
  if (title.length < MIN_TITLE_LENGTH) {
    throw new RecordError('missingTitle', `the title has under ${MIN_TITLE_LENGTH} characters`);
  }
  const sourceUrl = parseUrl(record.url) ?? source.fallbackUrl;
  if (!sourceUrl) {
    throw new RecordError('missingSourceUrl', 'the record has no http(s) URL, and no fallbackUrl');
  }

  const description = shortenText(
    removeMeetingSentences(getPlainText(record.description)),
    MAX_DESCRIPTION_LENGTH,
  );
  const flyerUrl = record.photoUrl ? parseUrl(record.photoUrl) : null;
  return {
    title: shortenText(title, MAX_TITLE_LENGTH),
    vibe: getVibe(record.types, title, description),
    venueId,
    venueText,
    lat,
    lng,
    description,
    flyerUrl,
    flyerThumbnailUrl: flyerUrl,
    sourceUrl,
    status: record.isCancelled || isCancelled ? 'cancelled' : 'published',
  };
}

/** Returns the event fields for what a record says, or throws a `RecordError`. */
export type ContentNormalizer = (record: RecordContent) => EventContent;

/** Calendars repeat a record in full for each of its dates, so the normalizer caches its results. */
export function createContentNormalizer(
  source: SourceDefaults,
  findVenue: VenueMatcher,
): ContentNormalizer {
  const lastResultByTitle = new Map<string, { record: RecordContent; content: EventContent }>();
  return (record) => {
    const lastResult = lastResultByTitle.get(record.title);
    if (lastResult && isDeepStrictEqual(lastResult.record, record)) return lastResult.content;
    const content = getEventContent(record, source, findVenue);
    lastResultByTitle.set(record.title, { record, content });
    return content;
  };
}
