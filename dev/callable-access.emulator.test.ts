import { randomUUID } from 'node:crypto';

import * as functions from '@quadhop/backend/src/index';
import { createSignInToken } from '@quadhop/backend/src/auth/sign-in-token';
import { createTestMember } from '@quadhop/backend/src/testing/emulator-project';
import { beforeAll, describe, expect, it } from 'vitest';

import { createEmulatorContext } from './emulator-context';
import { fetchIdToken, postCallable } from './functions-client';

const PUBLIC_NAMES = ['requestCode', 'verifyCode'];
const CALLABLE_NAMES = Object.entries(functions)
  .filter(([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger)
  .map(([name]) => name);
const MEMBER_NAMES = CALLABLE_NAMES.filter((name) => !PUBLIC_NAMES.includes(name));

const context = createEmulatorContext();
const idTokens = {};

async function getRefusalCode(name, data, idToken) {
  return (await postCallable(name, data, idToken)).error?.details?.code;
}

beforeAll(async () => {
  const moderator = await createTestMember(context, { id: randomUUID(), isModerator: true });
  idTokens.moderator = await fetchIdToken(await createSignInToken(context.auth, moderator.user));

  const unclaimed = await createTestMember(context, { id: randomUUID() });
  idTokens.withoutClaim = await fetchIdToken(await context.auth.createCustomToken(unclaimed.uid));

  const deletedUser = { id: randomUUID(), isModerator: true };
  idTokens.deletedMember = await fetchIdToken(await createSignInToken(context.auth, deletedUser));
});

it('finds the callable functions', () => {
  expect(CALLABLE_NAMES).toEqual(expect.arrayContaining([...PUBLIC_NAMES, 'scanPass']));
});

describe.each(MEMBER_NAMES)('%s', (name) => {
  it('refuses a signed-out caller', async () => {
    expect(await getRefusalCode(name, {})).toBe('notMember');
  });

  it('refuses a signed-in caller without the isMember claim', async () => {
    expect(await getRefusalCode(name, {}, idTokens.withoutClaim)).toBe('notMember');
  });

  it('refuses a deleted member whose token is still valid', async () => {
    expect(await getRefusalCode(name, {}, idTokens.deletedMember)).toBe('notMember');
  });
});

describe.each(CALLABLE_NAMES)('%s', (name) => {
  it.each([
    ['an array', [1, 2]],
    ['a string', 'text'],
  ])('refuses %s as its request', async (_description, data) => {
    expect(await getRefusalCode(name, data, idTokens.moderator)).toBe('invalidRequest');
  });
});
