import { MINUTE_MS } from '@quadhop/domain/time/durations';
import { describe, expect, it } from 'vitest';

import { createTestMember } from '../testing/emulator-project';
import { createSignInFixture, getOutcomes, TEST_EMAIL } from '../testing/sign-in-fixture';
import { verifyCode } from './verify-code';

function submitCode(context, code) {
  return verifyCode({ email: TEST_EMAIL, code }, context);
}

function submitWrongCodes(context, code, count) {
  const wrongCodes = Array.from({ length: count }, (_, index) =>
    String((Number(code) + index + 1) % 1_000_000).padStart(6, '0'),
  );
  return getOutcomes(wrongCodes.map((wrongCode) => submitCode(context, wrongCode)));
}

async function signIn({ context, receiveCode }) {
  const { token } = await submitCode(context, await receiveCode());
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

describe('a correct code', () => {
  it('creates a member who has not completed onboarding', async () => {
    const fixture = await createSignInFixture();
    const uid = await signIn(fixture);
    const user = await fixture.context.db.doc(`users/${uid}`).get();
    expect(user.data()).toMatchObject({ email: TEST_EMAIL, role: null, isModerator: false });
  });

  it.each([false, true])('grants isMember, and isModerator as %s', async (isModerator) => {
    const fixture = await createSignInFixture();
    await createTestMember(fixture.context, { email: TEST_EMAIL, isModerator });
    const account = await fixture.context.auth.getUser(await signIn(fixture));
    expect(account.customClaims).toEqual({ isMember: true, isModerator });
  });

  it('signs a returning member in to the same account', async () => {
    const fixture = await createSignInFixture();
    const firstUid = await signIn(fixture);
    expect(await signIn(fixture)).toBe(firstUid);
  });

  it('never signs in to an Auth account that only claims the address', async () => {
    const fixture = await createSignInFixture();
    const otherAccount = await fixture.context.auth.createUser({ email: TEST_EMAIL });
    expect(await signIn(fixture)).not.toBe(otherAccount.uid);
  });

  it('works once among parallel calls', async () => {
    const { context, receiveCode } = await createSignInFixture();
    const code = await receiveCode();
    const outcomes = await getOutcomes(Array.from({ length: 10 }, () => submitCode(context, code)));
    expect(outcomes.toSorted()).toEqual(['accepted', ...Array(9).fill('codeExpired')]);
  });

  it.each([
    [10 * MINUTE_MS - 1, 'accepted'],
    [10 * MINUTE_MS, 'codeExpired'],
  ])('after %i ms is %s', async (elapsedMs, expectedOutcome) => {
    const { getLaterContext, receiveCode } = await createSignInFixture();
    const code = await receiveCode();
    expect(await getOutcomes([submitCode(getLaterContext(elapsedMs), code)])).toEqual([
      expectedOutcome,
    ]);
  });

  it.each([
    [4, 'accepted'],
    [5, 'codeAttemptsExhausted'],
  ])('after %i wrong codes is %s', async (wrongCount, expectedOutcome) => {
    const { context, receiveCode } = await createSignInFixture();
    const code = await receiveCode();
    await submitWrongCodes(context, code, wrongCount);
    expect(await getOutcomes([submitCode(context, code)])).toEqual([expectedOutcome]);
  });

  it('does not sign in another address', async () => {
    const { context, receiveCode } = await createSignInFixture();
    const request = { email: 'other@stanford.edu', code: await receiveCode() };
    await expect(verifyCode(request, context)).rejects.toMatchObject({ code: 'codeExpired' });
  });
});

it('counts five attempts among 40 parallel wrong codes', async () => {
  const { context, receiveCode } = await createSignInFixture();
  const outcomes = await submitWrongCodes(context, await receiveCode(), 40);
  expect(outcomes.toSorted()).toEqual([
    ...Array(36).fill('codeAttemptsExhausted'),
    ...Array(4).fill('codeIncorrect'),
  ]);
});

it('accepts a new code after the attempts on the previous one ran out', async () => {
  const fixture = await createSignInFixture();
  await submitWrongCodes(fixture.context, await fixture.receiveCode(), 5);
  await expect(signIn(fixture)).resolves.toEqual(expect.any(String));
});
