import { getErrorCode } from '@quadhop/domain/errors/app-error';
import { buildEvent, buildImportedEvent, TEST_NOW } from '@quadhop/domain/testing/builders';
import { buildPass } from '@quadhop/domain/testing/pass-builders';
import { describe, expect, it } from 'vitest';

import { getSha256 } from '../platform/hash';
import { storeDocument } from '../testing/emulator-project';
import {
  createGuests,
  createPassFixture,
  readAllPasses,
  readRsvpCount,
} from '../testing/pass-fixtures';
import { CREATE_PASS_RATE_LIMIT, createPass } from './create-pass';

describe('createPass', () => {
  it('returns a token of 32 bytes', async () => {
    const { eventId, guest } = await createPassFixture();

    const { token } = await createPass({ eventId }, guest);

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });

  it('stores an active pass with only the hash of the token', async () => {
    const { eventId, guest } = await createPassFixture();

    const { token } = await createPass({ eventId }, guest);

    expect(await readAllPasses(guest)).toEqual([
      buildPass({ userId: guest.uid, tokenHash: getSha256(token) }),
    ]);
  });

  it('increments rsvpCount', async () => {
    const { eventId, guest } = await createPassFixture(buildEvent({ rsvpCount: 7 }));

    await createPass({ eventId }, guest);

    expect(await readRsvpCount(guest, eventId)).toBe(8);
  });

  it('replaces the token on a repeated call, even when the event is full', async () => {
    const { eventId, guest } = await createPassFixture(buildEvent({ capacity: 1 }));
    await createPass({ eventId }, guest);

    const { token } = await createPass({ eventId }, guest);

    expect(await readAllPasses(guest)).toMatchObject([{ tokenHash: getSha256(token) }]);
  });

  it('counts a member once when their calls overlap', async () => {
    const { eventId, guest } = await createPassFixture();

    await Promise.all(Array.from({ length: 5 }, () => createPass({ eventId }, guest)));

    expect(await readRsvpCount(guest, eventId)).toBe(1);
  });

  it('never reissues a used pass', async () => {
    const { eventId, guest } = await createPassFixture();
    await storeDocument(guest, 'passes', buildPass({ userId: guest.uid, status: 'used' }));

    await expect(createPass({ eventId }, guest)).rejects.toMatchObject({ code: 'passAlreadyUsed' });
  });

  it('never reissues the pass of a cancelled event', async () => {
    const { eventId, guest } = await createPassFixture(buildEvent({ status: 'cancelled' }));
    await storeDocument(guest, 'passes', buildPass({ userId: guest.uid, status: 'revoked' }));

    await expect(createPass({ eventId }, guest)).rejects.toMatchObject({
      code: 'rsvpEventCancelled',
    });
  });

  it('leaves the attendance of an imported event unknown', async () => {
    const { eventId, guest } = await createPassFixture(buildImportedEvent());

    await createPass({ eventId }, guest);

    expect(await readRsvpCount(guest, eventId)).toBeNull();
  });

  it.each([
    ['eventFull', buildEvent({ capacity: 3, rsvpCount: 3 })],
    ['rsvpEventCancelled', buildEvent({ status: 'cancelled' })],
    ['rsvpEventEnded', buildEvent({ endAt: TEST_NOW })],
    ['eventNotFound', buildEvent({ status: 'hidden' })],
    ['eventNotFound', buildEvent({ id: 'another-event' })],
  ])('refuses with %s (case %#)', async (expectedCode, event) => {
    const { guest } = await createPassFixture(event);

    await expect(createPass({ eventId: 'event-1' }, guest)).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  it('refuses a member who is past the rate limit', async () => {
    const { eventId, guest } = await createPassFixture();
    for (let index = 0; index < CREATE_PASS_RATE_LIMIT.maxCount; index += 1) {
      await createPass({ eventId }, guest);
    }

    await expect(createPass({ eventId }, guest)).rejects.toMatchObject({ code: 'rateLimited' });
  });

  it('gives 200 simultaneous RSVPs for 50 spots exactly 50 passes and 150 eventFull', async () => {
    const { eventId, host } = await createPassFixture(buildEvent({ capacity: 50 }));
    const guests = await createGuests(host, 200);

    const outcomes = await Promise.all(
      guests.map((guest) => createPass({ eventId }, guest).then(() => 'pass', getErrorCode)),
    );

    expect(outcomes.filter((outcome) => outcome === 'pass')).toHaveLength(50);
    expect(outcomes.filter((outcome) => outcome === 'eventFull')).toHaveLength(150);
    expect(await readAllPasses(host)).toHaveLength(50);
    expect(await readRsvpCount(host, eventId)).toBe(50);
  });
});
