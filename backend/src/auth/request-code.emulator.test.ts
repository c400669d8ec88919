import { RESEND_INTERVAL_MS } from '@quadhop/domain/auth/sign-in-code';
import { HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';
import { describe, expect, it, vi } from 'vitest';

import { consumeRateLimit } from '../platform/rate-limit';
import { createSignInFixture, getOutcomes, TEST_EMAIL } from '../testing/sign-in-fixture';
import { CODE_RATE_LIMITS, requestCode } from './request-code';
import { getCodeReference } from './stored-code';
import { verifyCode } from './verify-code';

const REQUEST = { email: TEST_EMAIL };

async function receiveCodes(fixture, count, intervalMs) {
  for (let index = 0; index < count; index += 1) await fixture.receiveCode(index * intervalMs);
}

async function exhaustRateLimit(context, limit, subject) {
  await consumeRateLimit(context, limit, subject);
  const [counter] = (await context.db.collection('rateLimits').get()).docs;
  await counter.ref.update({ count: limit.maxCount });
}

it('mails a six-digit code to the address', async () => {
  const { context, inbox } = await createSignInFixture();
  await requestCode(REQUEST, context);
  expect(inbox.messages).toEqual([
    {
      to: TEST_EMAIL,
      subject: expect.stringMatching(/^\d{6} is your Quadhop code$/),
      text: expect.stringContaining('10 minutes'),
    },
  ]);
});

it('stores neither the code nor the address', async () => {
  const { context, receiveCode } = await createSignInFixture();
  const code = await receiveCode();
  const snapshot = await getCodeReference(context.db, TEST_EMAIL).get();
  expect(JSON.stringify([snapshot.id, snapshot.data()])).not.toMatch(new RegExp(`"${code}"|maya`));
});

it('creates no account', async () => {
  const { context, receiveCode } = await createSignInFixture();
  await receiveCode();
  expect((await context.db.collection('users').get()).size).toBe(0);
});

it('accepts a second configured domain', async () => {
  const { context, inbox } = await createSignInFixture();
  await requestCode({ email: 'maya@slac.stanford.edu' }, context);
  expect(inbox.messages).toHaveLength(1);
});

it('refuses another domain and sends nothing', async () => {
  const { context, inbox } = await createSignInFixture();
  await expect(requestCode({ email: 'maya@alumni.stanford.edu' }, context)).rejects.toMatchObject({
    code: 'universityAddressRequired',
  });
  expect(inbox.messages).toEqual([]);
});

it('names UNIVERSITY_DOMAINS when it is not configured', async () => {
  const { context } = await createSignInFixture();
  vi.stubEnv('UNIVERSITY_DOMAINS', undefined);
  await expect(requestCode(REQUEST, context)).rejects.toThrow(/configuration: UNIVERSITY_DOMAINS/);
});

describe('a mail failure', () => {
  it('is reported, also on an immediate retry', async () => {
    const { context, inbox } = await createSignInFixture();
    await inbox.close();
    await expect(requestCode(REQUEST, context)).rejects.toMatchObject({ code: 'codeNotSent' });
    await expect(requestCode(REQUEST, context)).rejects.toMatchObject({ code: 'codeNotSent' });
  });

  it('leaves the previous code valid', async () => {
    const { context, inbox, receiveCode } = await createSignInFixture();
    const code = await receiveCode();
    await inbox.close();
    await expect(receiveCode(MINUTE_MS)).rejects.toMatchObject({ code: 'codeNotSent' });
    await expect(verifyCode({ ...REQUEST, code }, context)).resolves.toHaveProperty('token');
  });
});

describe('a repeated request', () => {
  it.each([
    [RESEND_INTERVAL_MS - 1, 1],
    [RESEND_INTERVAL_MS, 2],
  ])('after %i ms leaves %i messages in the inbox', async (intervalMs, expectedCount) => {
    const fixture = await createSignInFixture();
    await receiveCodes(fixture, 2, intervalMs);
    expect(fixture.inbox.messages).toHaveLength(expectedCount);
  });

  it('is refused for the sixth code in an hour', async () => {
    const fixture = await createSignInFixture();
    await receiveCodes(fixture, 5, MINUTE_MS);
    await expect(fixture.receiveCode(HOUR_MS - 1)).rejects.toMatchObject({ code: 'rateLimited' });
  });

  it('is refused for the eleventh code in a day', async () => {
    const fixture = await createSignInFixture();
    await receiveCodes(fixture, 10, HOUR_MS);
    await expect(fixture.receiveCode(23 * HOUR_MS)).rejects.toMatchObject({ code: 'rateLimited' });
  });

  it('sends at most five messages for 20 parallel requests', async () => {
    const { context, inbox } = await createSignInFixture();
    await getOutcomes(Array.from({ length: 20 }, () => requestCode(REQUEST, context)));
    expect(inbox.messages.length).toBeLessThanOrEqual(5);
  });
});

it('refuses an IP address that has used up its limit', async () => {
  const { context } = await createSignInFixture();
  await exhaustRateLimit(context, CODE_RATE_LIMITS.ipAddress, context.ipAddress);
  await expect(requestCode(REQUEST, context)).rejects.toMatchObject({ code: 'rateLimited' });
});

it('refuses everyone once the total limit is used up', async () => {
  const { context } = await createSignInFixture();
  await exhaustRateLimit(context, CODE_RATE_LIMITS.total, 'all');
  await expect(requestCode(REQUEST, context)).rejects.toMatchObject({ code: 'rateLimited' });
});
