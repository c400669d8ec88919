import { buildEvent, TEST_NOW } from '@quadhop/domain/testing/builders';
import { addMilliseconds, MINUTE_MS } from '@quadhop/domain/time/durations';
import { describe, expect, it } from 'vitest';

import { createTestMember, storeDocument } from '../testing/emulator-project';
import { createPassFixture, readAllPasses } from '../testing/pass-fixtures';
import { cancelRsvp } from './cancel-rsvp';
import { createPass } from './create-pass';
import { getCheckInCount } from './get-check-in-count';
import { scanPass } from './scan-pass';

async function createScanFixture() {
  const { eventId, host, guest } = await createPassFixture(buildEvent({ coHostIds: ['cohost'] }));
  const { token } = await createPass({ eventId }, guest);
  return { eventId, host, guest, request: { eventId, token, scanId: 'scan-1' } };
}

describe('scanPass', () => {
  it('returns only the status valid to a co-host', async () => {
    const { host, request } = await createScanFixture();
    const coHost = await createTestMember(host, { id: 'cohost' });

    expect(await scanPass(request, coHost)).toStrictEqual({ status: 'valid' });
  });

  it('marks the pass used', async () => {
    const { host, request } = await createScanFixture();

    await scanPass(request, host);

    expect(await readAllPasses(host)).toMatchObject([{ status: 'used', usedAt: TEST_NOW }]);
  });

  it('returns only alreadyUsed and the time of first use for a second scan', async () => {
    const { host, request } = await createScanFixture();
    await scanPass(request, host);
    const laterHost = { ...host, now: addMilliseconds(TEST_NOW, MINUTE_MS) };

    expect(await scanPass({ ...request, scanId: 'scan-2' }, laterHost)).toStrictEqual({
      status: 'alreadyUsed',
      usedAt: TEST_NOW.toISOString(),
    });
  });

  it('returns valid again for a retry with the same scanId', async () => {
    const { host, request } = await createScanFixture();
    await scanPass(request, host);

    expect(await scanPass(request, host)).toStrictEqual({ status: 'valid' });
  });

  it('returns only wrongEvent at another event, and leaves the pass active', async () => {
    const { host, request } = await createScanFixture();
    await storeDocument(host, 'events', buildEvent({ id: 'event-2' }));

    const response = await scanPass({ ...request, eventId: 'event-2' }, host);

    expect(response).toStrictEqual({ status: 'wrongEvent' });
    expect(await readAllPasses(host)).toMatchObject([{ status: 'active' }]);
  });

  it('returns only revoked for a token that was replaced', async () => {
    const { eventId, host, guest, request } = await createScanFixture();
    await createPass({ eventId }, guest);

    expect(await scanPass(request, host)).toStrictEqual({ status: 'revoked' });
  });

  it('returns revoked after the guest cancels the RSVP', async () => {
    const { eventId, host, guest, request } = await createScanFixture();
    await cancelRsvp({ eventId }, guest);

    expect(await scanPass(request, host)).toStrictEqual({ status: 'revoked' });
  });

  it('returns revoked for an active pass of a hidden event', async () => {
    const { eventId, host, request } = await createScanFixture();
    await host.db.doc(`events/${eventId}`).update({ status: 'hidden' });

    expect(await scanPass(request, host)).toStrictEqual({ status: 'revoked' });
  });

  it('refuses a member who is not a host', async () => {
    const { guest, request } = await createScanFixture();

    await expect(scanPass(request, guest)).rejects.toMatchObject({ code: 'notEventHost' });
  });

  it('does not write the event', async () => {
    const { eventId, host, request } = await createScanFixture();
    const eventReference = host.db.doc(`events/${eventId}`);
    const expectedUpdateTime = (await eventReference.get()).updateTime;

    await scanPass(request, host);

    expect((await eventReference.get()).updateTime).toEqual(expectedUpdateTime);
  });

  it('returns valid to exactly one of 20 simultaneous scans', async () => {
    const { host, request } = await createScanFixture();

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => scanPass({ ...request, scanId: `s${index}` }, host)),
    );

    expect(responses.filter(({ status }) => status === 'valid')).toHaveLength(1);
    expect(responses.filter(({ status }) => status === 'alreadyUsed')).toHaveLength(19);
  });
});

describe('getCheckInCount', () => {
  it('counts only the used passes of the event', async () => {
    const { eventId, host, guest, request } = await createScanFixture();
    await storeDocument(host, 'events', buildEvent({ id: 'event-2' }));
    const otherPass = await createPass({ eventId: 'event-2' }, guest);
    await createPass({ eventId }, host);
    await scanPass(request, host);
    await scanPass({ ...otherPass, eventId: 'event-2', scanId: 'scan-2' }, host);

    expect(await getCheckInCount({ eventId }, host)).toStrictEqual({ checkedInCount: 1 });
  });

  it('refuses a member who is not a host', async () => {
    const { eventId, guest } = await createScanFixture();

    await expect(getCheckInCount({ eventId }, guest)).rejects.toMatchObject({
      code: 'notEventHost',
    });
  });
});
