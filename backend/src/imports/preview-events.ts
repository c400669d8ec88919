import type { CampusEvent } from '@quadhop/domain/events/event';
import type { Venue } from '@quadhop/domain/venues/venue';

import { buildEvents } from './build-events';
import type { EventSource } from './event-source';
import { FEED_LIMITS, getImportWindow, type Rejection } from './feed';
import { parseIcalFeed } from './ical/parse-ical';
import { getLocalistFeed, parseLocalistPage } from './localist/parse-localist';
import { createVenueMatcher } from './normalize/venue-matcher';

export interface PreviewOptions extends Pick<
  EventSource,
  'format' | 'fallbackUrl' | 'defaultVenue'
> {
  now: Date;
  dayCount?: number;
  venues: Venue[];
}

export interface EventPreview {
  events: CampusEvent[];
  rejected: Omit<Rejection, 'key'>[];
}

/** Returns what an import would make of one iCalendar file or one Localist page. */
export function previewEvents(bytes: Buffer, options: PreviewOptions): EventPreview {
  if (bytes.byteLength > FEED_LIMITS.maxByteCount) {
    throw new Error(`the file has ${bytes.byteLength} bytes, over ${FEED_LIMITS.maxByteCount}`);
  }
  const { format, fallbackUrl, defaultVenue } = options;
  const window = getImportWindow(options.now, options.dayCount);
  const feed =
    format === 'ical' ? parseIcalFeed(bytes, window) : getLocalistFeed([parseLocalistPage(bytes)]);
  const { events, rejected } = buildEvents(feed, {
    source: { id: 'preview', name: 'Preview', fallbackUrl, defaultVenue },
    window,
    findVenue: createVenueMatcher(options.venues),
  });
  return { events, rejected: rejected.map(({ key, ...rejection }) => rejection) };
}
