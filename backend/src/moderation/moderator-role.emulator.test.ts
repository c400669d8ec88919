import { buildClub, buildPost } from '@quadhop/domain/testing/community-builders';
import { initializeApp } from 'firebase-admin/app';
import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import { beforeEach, describe, expect, it } from 'vitest';

import { readField } from '../events/testing/hosting-fixtures';
import { createServerContext } from '../platform/context';
import { createTestMember, storeDocument } from '../testing/emulator-project';
import { moderateContent, reviewClub } from './functions';
import { setModerator } from './set-moderator';

const EMAIL = 'member@stanford.edu';
const HIDE_REQUEST = { targetType: 'post', targetId: 'post-1', decision: 'hide' };
const VERIFY_REQUEST = { clubId: 'club-1', decision: 'verify', expectedName: 'Jazz Society' };
const REFUSAL = { details: { code: 'notModerator' } };

// The callables, which hold the role check, use the default app.
const context = createServerContext(initializeApp({ projectId: 'demo-test-moderator-role' }));

beforeEach(async () => {
  await context.auth.deleteUsers(['member']);
  await createTestMember(context, { id: 'member' });
  await storeDocument(context, 'posts', buildPost());
});

/** The token claims the role in every call, as it does for up to an hour after a revocation. */
async function callAsMember(callable: CallableFunction<unknown, unknown>, data: unknown) {
  const auth = { uid: 'member', token: { isMember: true, isModerator: true } };
  return callable.run({ data, auth } as unknown as CallableRequest);
}

describe('a member without the moderator role', () => {
  it('cannot hide a post', async () => {
    await expect(callAsMember(moderateContent, HIDE_REQUEST)).rejects.toMatchObject(REFUSAL);
  });

  it('cannot verify their own club', async () => {
    const club = buildClub({ adminIds: ['member'], verified: false });
    await storeDocument(context, 'clubs', { ...club, verificationRequest: 'pending' });
    await expect(callAsMember(reviewClub, VERIFY_REQUEST)).rejects.toMatchObject(REFUSAL);
  });
});

describe('setModerator', () => {
  it('grants the role for the next call', async () => {
    await setModerator(context, 'Member@Stanford.edu', true);
    await callAsMember(moderateContent, HIDE_REQUEST);
    expect(await readField(context, 'posts', 'status')).toEqual(['hidden']);
  });

  it('revokes the role for the next call', async () => {
    await setModerator(context, EMAIL, true);
    await setModerator(context, EMAIL, false);
    await expect(callAsMember(moderateContent, HIDE_REQUEST)).rejects.toMatchObject(REFUSAL);
  });

  it('sets the custom claim and keeps the others', async () => {
    await context.auth.createUser({ uid: 'member' });
    await context.auth.setCustomUserClaims('member', { isMember: true });
    await setModerator(context, EMAIL, true);
    const { customClaims } = await context.auth.getUser('member');
    expect(customClaims).toEqual({ isMember: true, isModerator: true });
  });

  it('names an address that belongs to no member', async () => {
    await expect(setModerator(context, 'x@stanford.edu', true)).rejects.toThrow('x@stanford.edu');
  });
});
