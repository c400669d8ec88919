import { setTimeout as sleep } from 'node:timers/promises';

import { downloadBytes } from '../../platform/http-client';
import type { EventSource } from '../event-source';
import { FEED_LIMITS, IMPORT_DAY_COUNT, type Feed } from '../feed';
import { getLocalistFeed, parseLocalistPage, type LocalistPage } from './parse-localist';

const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 100;

function getPageUrl(source: EventSource, pageNumber: number): string {
  const url = new URL(source.url);
  url.searchParams.set('pp', String(PAGE_SIZE));
  url.searchParams.set('days', String(IMPORT_DAY_COUNT));
  url.searchParams.set('page', String(pageNumber));
  return url.href;
}

/** Fetches every page. It throws when any page fails, so a caller never sees part of a feed. */
export async function fetchLocalistFeed(source: EventSource): Promise<Feed> {
  const pages: LocalistPage[] = [];
  let byteCount = 0;
  let pageNumber = 1;
  while (pages.length < MAX_PAGE_COUNT) {
    const bytes = await downloadBytes(getPageUrl(source, pageNumber), FEED_LIMITS);
    byteCount += bytes.byteLength;
    if (byteCount > FEED_LIMITS.maxByteCount) {
      throw new Error(`the pages of the feed exceed ${FEED_LIMITS.maxByteCount} bytes`);
    }
    const page = parseLocalistPage(bytes);
    pages.push(page);

    const nextPageNumber = page.page.next_page;
    if (!nextPageNumber) return getLocalistFeed(pages);
    if (nextPageNumber <= pageNumber) {
      throw new Error(`page ${pageNumber} gives ${nextPageNumber} as its next_page`);
    }
    pageNumber = nextPageNumber;
    await sleep(source.pageIntervalMs);
  }
  throw new Error(`the feed has more than ${MAX_PAGE_COUNT} pages`);
}
