import type { CampusEvent } from '@quadhop/domain/events/event';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { createPass } from '../passes/create-pass';
import type { ServerContext } from '../platform/context';
import { createTestContext, createTestMember } from '../testing/emulator-project';
import { importEvents } from './import-events';
import { readUnfinishedEvents } from './stored-events';
import {
  buildLocalistItem,
  buildVevent,
  formatCalendar,
  formatLocalistPage,
} from './testing/feed-builders';
import { startFeedServer, type FeedServer } from './testing/feed-server';

const ITEM = buildLocalistItem();
const OTHER_ITEM = buildLocalistItem({ title: 'Organ Recital' }, { id: 2 });

let context: ServerContext;
let server: FeedServer;

beforeEach(async () => {
  context = createTestContext();
  server = await startFeedServer();
});
afterEach(() => server.close());

function importPages(...pages: string[]) {
  server.setPages('campus', ...pages);
  return importEvents(context, [server.getSource('campus', 'localist')]);
}

function importItems(...items: object[]) {
  return importPages(formatLocalistPage(items));
}

/** Returns the stored event of `ITEM`. */
async function readEvent(): Promise<CampusEvent> {
  const events = await readUnfinishedEvents(context);
  const [event, duplicate] = events.filter(({ title }) => title.includes('Octopuses'));
  if (!event || duplicate) throw new Error('expected exactly one stored event for ITEM');
  return event;
}

async function readField(collectionName: string, field: string): Promise<unknown[]> {
  const snapshot = await context.db.collection(collectionName).get();
  return snapshot.docs.map((document) => document.get(field));
}

async function readUpdateTimes(): Promise<unknown[]> {
  return (await context.db.collection('events').get()).docs.map(({ updateTime }) => updateTime);
}

test('follows next_page through the import window', async () => {
  const summary = await importPages(
    formatLocalistPage([ITEM], { next_page: 2 }),
    formatLocalistPage([OTHER_ITEM]),
  );

  expect([summary.createdCount, server.requestUrls.map((url) => url.search)]).toEqual([
    2,
    ['?pp=100&days=30&page=1', '?pp=100&days=30&page=2'],
  ]);
});

test('imports one source while another fails', async () => {
  server.setPages('town', formatCalendar([buildVevent()]));
  const sources = [server.getSource('campus', 'localist'), server.getSource('town', 'ical')];

  expect(await importEvents(context, sources)).toMatchObject({
    createdCount: 1,
    failures: [{ sourceId: 'campus', error: expect.stringContaining('HTTP status 503') }],
  });
});

test('stores an event from two sources once', async () => {
  server.setPages('campus', formatLocalistPage([ITEM]));
  server.setPages('town', formatCalendar([buildVevent()]));

  await importEvents(context, [
    server.getSource('campus', 'localist'),
    server.getSource('town', 'ical'),
  ]);

  expect(await readField('events', 'sourceId')).toEqual(['campus']);
});

test('deletes a stored event that has become a duplicate', async () => {
  const sources = [server.getSource('campus', 'localist'), server.getSource('town', 'ical')];
  server.setPages('campus', formatLocalistPage([ITEM]));
  server.setPages('town', formatCalendar([buildVevent({ DTSTART: '20270120T210000Z' })]));
  await importEvents(context, sources);
  server.setPages('town', formatCalendar([buildVevent()]));

  await importEvents(context, sources);

  expect(await readField('events', 'sourceId')).toEqual(['campus']);
});

describe('after a first import', () => {
  beforeEach(() => importItems(ITEM, OTHER_ITEM));

  test.each([
    ['an unchanged feed', [formatLocalistPage([ITEM, OTHER_ITEM])]],
    [
      'a new id for the event',
      [formatLocalistPage([buildLocalistItem({}, { id: 9 }), OTHER_ITEM])],
    ],
    ['a failed request', []],
    ['an HTML page', ['<!doctype html>']],
    ['a failed second page', [formatLocalistPage([OTHER_ITEM], { next_page: 2 })]],
    ['a page that names itself as next', [formatLocalistPage([OTHER_ITEM], { next_page: 1 })]],
    ['fewer records than announced', [formatLocalistPage([OTHER_ITEM], { total_items: 2 })]],
    ['an empty feed', [formatLocalistPage([])]],
    ['a feed of unreadable records', [formatLocalistPage([{}, {}])]],
  ])('writes nothing for %s', async (_case, pages) => {
    const expectedUpdateTimes = await readUpdateTimes();
    context.now = new Date('2027-01-16T09:00:00-08:00');

    await importPages(...pages);

    expect(await readUpdateTimes()).toEqual(expectedUpdateTimes);
  });

  test('cancels a missing event', async () => {
    await importItems(OTHER_ITEM);

    expect((await readEvent()).status).toBe('cancelled');
  });

  test('restores an event that returns', async () => {
    await importItems(OTHER_ITEM);

    await importItems(ITEM, OTHER_ITEM);

    expect((await readEvent()).status).toBe('published');
  });

  test('follows an event that moves past the window', async () => {
    const start = '2027-04-01T12:00:00-07:00';

    await importItems(buildLocalistItem({}, { start, end: null }), OTHER_ITEM);

    expect(await readEvent()).toMatchObject({ status: 'published', startAt: new Date(start) });
  });

  test('gives an event that has ended its new date', async () => {
    const start = '2027-02-01T12:00:00-08:00';
    context.now = new Date('2027-01-25T12:00:00-08:00');

    await importItems(buildLocalistItem({}, { start, end: null }));

    expect((await readEvent()).startAt).toEqual(new Date(start));
  });

  describe('with the event hidden', () => {
    beforeEach(async () => {
      const reference = context.db.doc(`events/${(await readEvent()).id}`);
      await reference.update({ status: 'hidden', restoredStatus: 'published' });
    });

    test('keeps it hidden through an edit and a new id', async () => {
      await importItems(buildLocalistItem({ description_text: 'Edited' }, { id: 9 }));

      expect(await readEvent()).toMatchObject({ status: 'hidden', description: 'Edited' });
    });

    test('records its cancellation for a later restore', async () => {
      await importItems(OTHER_ITEM);

      expect(await readEvent()).toMatchObject({ status: 'hidden', restoredStatus: 'cancelled' });
    });
  });

  describe('with a guest', () => {
    const cancelledItem = buildLocalistItem({ status: 'canceled' });

    beforeEach(async () => {
      await createPass({ eventId: (await readEvent()).id }, await createTestMember(context));
    });

    test.each([
      ['is missing', [OTHER_ITEM]],
      ['is marked cancelled', [cancelledItem, OTHER_ITEM]],
    ])('revokes the pass and tells the guest once when the event %s', async (_case, items) => {
      await importItems(...items);
      await importItems(...items);

      expect(await readField('passes', 'status')).toEqual(['revoked']);
      expect(await readField('notificationJobs', 'subject')).toEqual([
        expect.stringMatching(/^Cancelled: /),
      ]);
    });

    test.each([
      ['is missing', [OTHER_ITEM]],
      ['is marked cancelled', [cancelledItem, OTHER_ITEM]],
    ])('finishes an interrupted cancellation of an event that %s', async (_case, items) => {
      await context.db.doc(`events/${(await readEvent()).id}`).update({ status: 'cancelled' });

      await importItems(...items);

      expect(await readField('passes', 'status')).toEqual(['revoked']);
    });

    test('reactivates the pass and tells the guest when the event returns', async () => {
      await importItems(OTHER_ITEM);

      await importItems(ITEM, OTHER_ITEM);

      expect(await readField('passes', 'status')).toEqual(['active']);
      expect(await readField('notificationJobs', 'subject')).toContainEqual(
        expect.stringMatching(/^Back on: /),
      );
    });

    test('tells the guest of a new time', async () => {
      await importItems(buildLocalistItem({}, { start: '2027-01-20T11:00:00-08:00' }), OTHER_ITEM);

      expect(await readField('notificationJobs', 'subject')).toEqual([
        expect.stringMatching(/^New time: /),
      ]);
    });
  });
});
