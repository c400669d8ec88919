import type { TimeWindow } from '@quadhop/domain/time/campus-time';

import { downloadBytes } from '../platform/http-client';
import type { EventSource } from './event-source';
import { FEED_LIMITS, type Feed } from './feed';
import { parseIcalFeed } from './ical/parse-ical';
import { fetchLocalistFeed } from './localist/fetch-localist';

export async function fetchFeed(source: EventSource, window: TimeWindow): Promise<Feed> {
  if (source.format === 'localist') return fetchLocalistFeed(source);
  return parseIcalFeed(await downloadBytes(source.url, FEED_LIMITS), window);
}
