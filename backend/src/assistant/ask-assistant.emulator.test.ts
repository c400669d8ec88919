import { DAILY_MESSAGE_LIMIT } from '@quadhop/domain/assistant/usage';
import { buildEvent, buildVenue } from '@quadhop/domain/testing/builders';
import { describe, expect, it } from 'vitest';

import type { MemberContext } from '../platform/context';
import { createTestContext, createTestMember, storeDocument } from '../testing/emulator-project';
import { askAssistant } from './ask-assistant';

const REQUEST = { message: 'music tonight', eventIds: ['event-1'] };

async function createMember(messageCount = 0): Promise<MemberContext> {
  const member = await createTestMember(createTestContext());
  await storeDocument(member, 'events', buildEvent());
  const usage = { id: member.uid, date: '2027-01-15', messageCount, requestHashes: [] };
  if (messageCount > 0) await storeDocument(member, 'assistantUsage', usage);
  return member;
}

async function readUsage({ db, uid }: MemberContext) {
  return (await db.doc(`assistantUsage/${uid}`).get()).data();
}

describe('citations', () => {
  it('cites a published event of the list once', async () => {
    const answer = await askAssistant(
      { ...REQUEST, eventIds: ['event-1', 'event-1', 'missing'] },
      await createMember(),
    );
    expect(answer.citedEventIds).toEqual(['event-1']);
  });

  it('does not cite an event outside the list', async () => {
    const answer = await askAssistant({ ...REQUEST, eventIds: [] }, await createMember());
    expect(answer.citedEventIds).toEqual([]);
  });

  it.each(['draft', 'cancelled', 'hidden'] as const)('does not cite a %s event', async (status) => {
    const member = await createMember();
    await storeDocument(member, 'events', buildEvent({ status }));
    expect((await askAssistant(REQUEST, member)).citedEventIds).toEqual([]);
  });

  it('finds a place among the stored venues', async () => {
    const member = await createMember();
    await storeDocument(member, 'venues', buildVenue());
    const answer = await askAssistant({ ...REQUEST, message: 'near green' }, member);
    expect(answer.citedEventIds).toEqual(['event-1']);
  });
});

describe('daily limit', () => {
  it('refuses the message after the limit', async () => {
    await expect(
      askAssistant(REQUEST, await createMember(DAILY_MESSAGE_LIMIT)),
    ).rejects.toMatchObject({
      code: 'assistantLimitReached',
    });
  });

  it('answers exactly the limit of parallel calls', async () => {
    const member = await createMember();
    const results = await Promise.allSettled(
      Array.from({ length: DAILY_MESSAGE_LIMIT + 6 }, () => askAssistant(REQUEST, member)),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(
      DAILY_MESSAGE_LIMIT,
    );
  });

  it('starts again at campus midnight', async () => {
    const member = await createMember(DAILY_MESSAGE_LIMIT);
    await askAssistant(REQUEST, { ...member, now: new Date('2027-01-16T00:00:00-08:00') });
    expect(await readUsage(member)).toMatchObject({ date: '2027-01-16', messageCount: 1 });
  });

  it('answers a retry of the last message without counting it', async () => {
    const member = await createMember(DAILY_MESSAGE_LIMIT - 1);
    await askAssistant({ ...REQUEST, messageId: 'm1' }, member);
    await askAssistant({ ...REQUEST, messageId: 'm1' }, member);
    expect(await readUsage(member)).toMatchObject({ messageCount: DAILY_MESSAGE_LIMIT });
  });

  it('counts another message that reuses an id', async () => {
    const member = await createMember();
    await askAssistant({ ...REQUEST, messageId: 'm1' }, member);
    await askAssistant({ ...REQUEST, messageId: 'm1', message: 'talks' }, member);
    expect(await readUsage(member)).toMatchObject({ messageCount: 2 });
  });

  it('does not count a failed call', async () => {
    const member = await createMember();
    await member.db.doc('events/event-1').set({ title: 'Missing every other field' });
    await expect(askAssistant(REQUEST, member)).rejects.toThrow();
    expect(await readUsage(member)).toBeUndefined();
  });
});

it('stores neither the message nor the location', async () => {
  const member = await createMember();
  await askAssistant({ ...REQUEST, location: { lat: 37.4311, lng: -122.1722 } }, member);
  const collections = await member.db.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const storedText = JSON.stringify(
    snapshots.flatMap(({ docs }) => docs.map((document) => document.data())),
  );
  expect(storedText).not.toMatch(/music tonight|37\.4311/);
});
