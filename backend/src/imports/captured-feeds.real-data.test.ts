import { readdirSync, readFileSync } from 'node:fs';

import { eventSchema } from '@quadhop/domain/events/event';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { createTestContext } from '../testing/emulator-project';
import { getRealDataPath } from '../testing/real-data';
import { importVenues } from '../venues/import-venues';
import { VENUES_CSV_PATH } from '../venues/venues-csv-path';
import type { EventSource } from './event-source';
import { importEvents } from './import-events';
import { readUnfinishedEvents } from './stored-events';
import { previewIcal } from './testing/feed-builders';
import { startFeedServer, type FeedServer } from './testing/feed-server';

const FALLBACKS = { fallbackUrl: 'https://calendar.example/', defaultVenue: 'Old Union' };
const UNEXPECTED_TEXT_PATTERN =
  /zoom\.us|pwd=|passcode:|meeting id:|<\/?(?:p|br|a|div)\b|&(?:amp|nbsp|#\d+);/i;

let server: FeedServer;

beforeEach(async () => {
  server = await startFeedServer();
});
afterEach(() => server.close());

function readCapture(relativePath: string): Buffer {
  return readFileSync(getRealDataPath(`events/${relativePath}`));
}

/** Returns the pages of a capture. The last captured page is made the last page of the feed. */
function readLocalistPages(pathPrefix: string, pageCount: number): string[] {
  return Array.from({ length: pageCount }, (_, index) => {
    const page = JSON.parse(readCapture(`localist/${pathPrefix}${index + 1}.json`).toString());
    if (index === pageCount - 1) page.page.next_page = null;
    return JSON.stringify(page);
  });
}

/** Imports `sources` twice into an empty project that has the campus venues. */
async function importTwice(sources: EventSource[], now: string) {
  const context = createTestContext(new Date(now));
  await importVenues(context, readFileSync(VENUES_CSV_PATH));
  const firstSummary = await importEvents(context, sources);
  const secondSummary = await importEvents(context, sources);
  return { firstSummary, secondSummary, events: await readUnfinishedEvents(context) };
}

const NO_WRITES = { createdCount: 0, updatedCount: 0, cancelledCount: 0, deletedCount: 0 };

test.each([
  ['2026-09-28/events-page', 2, '2026-09-27T00:00:00-07:00', 92, 8],
  ['2026-11-11/events-types-page', 4, '2026-11-09T00:00:00-08:00', 126, 40],
  ['2026-11-11/events-untyped-page', 1, '2026-11-09T00:00:00-08:00', 20, 2],
])(
  'imports every in-person record of localist/%s*, and nothing the second time',
  async (pathPrefix, pageCount, now, createdCount, onlineOnly) => {
    server.setPages('campus', ...readLocalistPages(pathPrefix, pageCount));

    const result = await importTwice([server.getSource('campus', 'localist')], now);

    expect(result.firstSummary.createdCount).toBe(createdCount);
    expect(result.firstSummary.sources[0]?.rejectedCounts).toEqual({ onlineOnly });
    expect(result.secondSummary).toMatchObject(NO_WRITES);
    expect(JSON.stringify(result.events)).not.toMatch(UNEXPECTED_TEXT_PATTERN);
  },
);

test('refuses the Localist list of filters, which holds no events', async () => {
  server.setPages('campus', readCapture('localist/2026-11-11/events-filters.json'));

  const { firstSummary } = await importTwice(
    [server.getSource('campus', 'localist')],
    '2026-11-09',
  );

  expect(firstSummary.failures).toMatchObject([
    { error: expect.stringContaining('not a Localist') },
  ]);
});

describe.each(readdirSync(getRealDataPath('events/ical')))('ical/%s', (fileName) => {
  const bytes = readCapture(`ical/${fileName}`);

  test('imports through the HTTP client, and nothing the second time', async () => {
    server.setPages('town', bytes);
    const source = { ...server.getSource('town', 'ical'), ...FALLBACKS };
    const now = /middlebury|law/.test(fileName) ? '2026-09-20' : '2026-10-25';

    const { firstSummary, secondSummary } = await importTwice([source], now);

    expect(firstSummary.createdCount).toBeGreaterThan(0);
    expect(secondSummary).toMatchObject({ ...NO_WRITES, failures: [] });
  });

  test('gives valid events without markup or meeting details over a year', () => {
    const options = { now: new Date('2026-09-01'), dayCount: 365, ...FALLBACKS };

    const { events, rejected } = previewIcal(bytes, options);

    const expectedReasons = ['duplicate', 'outsideWindow', 'onlineOnly'];
    expect(rejected.filter(({ reason }) => !expectedReasons.includes(reason))).toEqual([]);
    expect(JSON.stringify(eventSchema.array().parse(events))).not.toMatch(UNEXPECTED_TEXT_PATTERN);
  });
});

test("stores Stanford's events once when both of its feeds are sources", async () => {
  server.setPages('campus', ...readLocalistPages('2026-11-11/events-types-page', 4));
  server.setPages('town', readCapture('ical/stanford-events-calendar.ics'));
  const sources = [server.getSource('campus', 'localist'), server.getSource('town', 'ical')];

  const { events, secondSummary } = await importTwice(sources, '2026-11-09T00:00:00-08:00');

  const listings = events.map((event) => `${event.startAt.toISOString()} ${event.title}`);
  expect(listings.filter((listing, index) => listings.indexOf(listing) !== index)).toEqual([]);
  expect(secondSummary).toMatchObject(NO_WRITES);
});
