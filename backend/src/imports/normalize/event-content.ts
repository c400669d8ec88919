import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
  type CampusEvent,
} from '@quadhop/domain/events/event';
import { httpUrlSchema } from '@quadhop/domain/schemas';
import { decodeHTMLStrict } from 'entities';

import type { EventSource } from '../event-source';
import { RecordError, type SourceRecord } from '../feed';
import { getEventLocation, type EventLocation } from './location';
import { isMeetingLink, removeMeetingSentences } from './meeting-details';
import { getPlainText, shortenText } from './plain-text';
import { parseTitle } from './title';
import type { VenueMatcher } from './venue-matcher';
import { getVibe } from './vibe';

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

/** Returns what `record` says apart from its times, or throws a `RecordError`. */
export function getEventContent(
  record: SourceRecord,
  source: Pick<EventSource, 'fallbackUrl' | 'defaultVenue'>,
  findVenue: VenueMatcher,
): EventContent {
  if (record.isPrivate) throw new RecordError('private', 'the source marks the event private');
  const location = getEventLocation(record, source.defaultVenue, findVenue);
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
    ...location,
    description,
    flyerUrl,
    flyerThumbnailUrl: flyerUrl,
    sourceUrl,
    status: record.isCancelled || isCancelled ? 'cancelled' : 'published',
  };
}
