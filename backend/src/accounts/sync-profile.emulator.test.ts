import { describe, expect, it } from 'vitest';

import type { ServerContext } from '../platform/context';
import { createTestContext, createTestMember, storeDocument } from '../testing/emulator-project';
import { syncProfile } from './sync-profile';

async function readProfile({ db }: ServerContext) {
  return (await db.doc('profiles/member').get()).data();
}

describe('syncProfile', () => {
  it('copies the display name and nothing else', async () => {
    const context = await createTestMember(createTestContext(), { displayName: 'Maya Chen' });

    await syncProfile(context, 'member');

    expect(await readProfile(context)).toEqual({ displayName: 'Maya Chen' });
  });

  it('ends on the latest name when deliveries overlap a rename', async () => {
    const context = await createTestMember(createTestContext(), { displayName: 'Maya Chen' });

    const earlierDelivery = syncProfile(context, 'member');
    await context.db.doc('users/member').update({ displayName: 'Maya Okafor' });
    await Promise.all([syncProfile(context, 'member'), earlierDelivery]);

    expect(await readProfile(context)).toEqual({ displayName: 'Maya Okafor' });
  });

  it('stores no profile before onboarding', async () => {
    const context = await createTestMember(createTestContext(), { displayName: null });

    await syncProfile(context, 'member');

    expect(await readProfile(context)).toBeUndefined();
  });

  it('leaves no profile when a delivery arrives after the user is deleted', async () => {
    const context = createTestContext();
    await storeDocument(context, 'profiles', { id: 'member', displayName: 'Maya Chen' });

    await syncProfile(context, 'member');

    expect(await readProfile(context)).toBeUndefined();
  });
});
