import { buildImportedEvent } from '@quadhop/domain/testing/builders';
import { describe, expect, it } from 'vitest';

import {
  createGuests,
  createPassFixture,
  readAllPasses,
  readRsvpCount,
} from '../testing/pass-fixtures';
import { cancelRsvp } from './cancel-rsvp';
import { createPass } from './create-pass';
import { scanPass } from './scan-pass';

describe('cancelRsvp', () => {
  it('deletes the pass and frees its spot', async () => {
    const { eventId, guest } = await createPassFixture();
    await createPass({ eventId }, guest);

    await cancelRsvp({ eventId }, guest);

    expect(await readAllPasses(guest)).toEqual([]);
    expect(await readRsvpCount(guest, eventId)).toBe(0);
  });

  it('frees one spot when the call is repeated', async () => {
    const { eventId, host, guest } = await createPassFixture();
    await Promise.all([createPass({ eventId }, host), createPass({ eventId }, guest)]);

    await Promise.all(Array.from({ length: 5 }, () => cancelRsvp({ eventId }, guest)));

    expect(await readRsvpCount(guest, eventId)).toBe(1);
  });

  it('refuses a used pass', async () => {
    const { eventId, host, guest } = await createPassFixture();
    const { token } = await createPass({ eventId }, guest);
    await scanPass({ eventId, token, scanId: 'scan-1' }, host);

    await expect(cancelRsvp({ eventId }, guest)).rejects.toMatchObject({ code: 'passAlreadyUsed' });
  });

  it('leaves the attendance of an imported event unknown', async () => {
    const { eventId, guest } = await createPassFixture(buildImportedEvent());
    await createPass({ eventId }, guest);

    await cancelRsvp({ eventId }, guest);

    expect(await readRsvpCount(guest, eventId)).toBeNull();
  });

  it('deletes a pass whose event no longer exists', async () => {
    const { eventId, guest } = await createPassFixture();
    await createPass({ eventId }, guest);
    await guest.db.doc(`events/${eventId}`).delete();

    await cancelRsvp({ eventId }, guest);

    expect(await readAllPasses(guest)).toEqual([]);
  });

  it('keeps rsvpCount equal to the pass count while others RSVP', async () => {
    const { eventId, host } = await createPassFixture();
    const guests = await createGuests(host, 20);
    const leavingGuests = guests.slice(0, 8);
    await Promise.all(leavingGuests.map((guest) => createPass({ eventId }, guest)));

    await Promise.all([
      ...leavingGuests.map((guest) => cancelRsvp({ eventId }, guest)),
      ...guests.slice(8).map((guest) => createPass({ eventId }, guest)),
    ]);

    expect(await readAllPasses(host)).toHaveLength(12);
    expect(await readRsvpCount(host, eventId)).toBe(12);
  });
});
