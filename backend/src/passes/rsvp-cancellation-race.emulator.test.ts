import { getErrorCode } from '@quadhop/domain/errors/app-error';
import { describe, expect, it } from 'vitest';

import { cancelEvent } from '../events/cancel-event';
import { createGuests, createPassFixture, readAllPasses } from '../testing/pass-fixtures';
import { createPass } from './create-pass';
import { scanPass } from './scan-pass';

/** Cancels the event as soon as the first of 30 simultaneous RSVPs has a pass. */
async function raceRsvpsWithCancellation() {
  const { eventId, host } = await createPassFixture();
  const rsvps = (await createGuests(host, 30)).map((guest) => createPass({ eventId }, guest));
  const [results] = await Promise.all([
    Promise.allSettled(rsvps),
    Promise.any(rsvps).then(() => cancelEvent({ eventId }, host)),
  ]);
  const tokens = results.flatMap((result) => ('value' in result ? [result.value.token] : []));
  const errors = results.flatMap((result) => ('reason' in result ? [result.reason] : []));
  return { eventId, host, tokens, errorCodes: errors.map(getErrorCode) };
}

describe('RSVPs that race a cancellation', () => {
  it('leave no pass that scans valid', async () => {
    const { eventId, host, tokens } = await raceRsvpsWithCancellation();

    const responses = await Promise.all(
      tokens.map((token) => scanPass({ eventId, token, scanId: 'scan-1' }, host)),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set(['revoked']));
  });

  it('leave no pass stored as active', async () => {
    const { host } = await raceRsvpsWithCancellation();

    const passes = await readAllPasses(host);

    expect(new Set(passes.map(({ status }) => status))).toEqual(new Set(['revoked']));
  });

  it('fail for no other reason than the cancellation', async () => {
    const { errorCodes } = await raceRsvpsWithCancellation();

    expect(errorCodes.filter((code) => code !== 'rsvpEventCancelled')).toEqual([]);
  });
});
