import { TRENDING_WINDOW_MS } from '@quadhop/domain/feed/trending';
import { buildEvent, buildImportedEvent, TEST_NOW } from '@quadhop/domain/testing/builders';
import { buildPass } from '@quadhop/domain/testing/pass-builders';
import { addMilliseconds } from '@quadhop/domain/time/durations';
import { beforeEach, describe, expect, it } from 'vitest';

import type { ServerContext } from '../platform/context';
import { createTestContext, storeDocument } from '../testing/emulator-project';
import { computeTrending, getTrendingReference } from './compute-trending';

let context: ServerContext;

beforeEach(() => {
  context = createTestContext();
});

async function storePass(ageMs: number): Promise<void> {
  const createdAt = addMilliseconds(TEST_NOW, -ageMs);
  await storeDocument(context, 'passes', buildPass({ eventId: 'event-1', createdAt }));
}

async function computeEventIds(): Promise<unknown> {
  await computeTrending(context);
  return (await getTrendingReference(context.db).get()).get('eventIds');
}

describe('computeTrending', () => {
  it('counts an RSVP just inside the last 24 hours', async () => {
    await storeDocument(context, 'events', buildEvent({ rsvpCount: 1 }));
    await storePass(TRENDING_WINDOW_MS - 1);
    expect(await computeEventIds()).toEqual(['event-1']);
  });

  it('ignores an RSVP that is 24 hours old', async () => {
    await storeDocument(context, 'events', buildEvent({ rsvpCount: 1 }));
    await storePass(TRENDING_WINDOW_MS);
    expect(await computeEventIds()).toEqual([]);
  });

  it('lists an event that is filling up without recent RSVPs', async () => {
    await storeDocument(context, 'events', buildEvent({ rsvpCount: 7, capacity: 10 }));
    expect(await computeEventIds()).toEqual(['event-1']);
  });

  it('omits an imported event that has passes', async () => {
    await storeDocument(context, 'events', buildImportedEvent());
    await storePass(0);
    expect(await computeEventIds()).toEqual([]);
  });
});
