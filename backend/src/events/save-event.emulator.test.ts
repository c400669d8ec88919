import { buildClub } from '@quadhop/domain/testing/community-builders';
import { buildEvent, buildImportedEvent, buildVenue } from '@quadhop/domain/testing/builders';
import { beforeEach, describe, expect, it } from 'vitest';

import type { MemberContext } from '../platform/context';
import { createTestContext, createTestMember, storeDocument } from '../testing/emulator-project';
import { getEventIdPrefix } from '../imports/build-events';
import { createPass } from '../passes/create-pass';
import { SAVE_RATE_LIMIT, saveEvent } from './save-event';
import {
  buildSaveRequest,
  readEvent,
  readField,
  storeGuest,
  stubHostingEnvironment,
} from './testing/hosting-fixtures';

let host: MemberContext;

beforeEach(async () => {
  stubHostingEnvironment();
  host = await createTestMember(createTestContext(), { id: 'host', displayName: 'Hana Host' });
});

describe('creating an event', () => {
  it('publishes it with the caller as host and nobody going', async () => {
    await saveEvent(buildSaveRequest(), host);
    expect(await readEvent(host)).toMatchObject({
      status: 'published',
      hostId: 'host',
      rsvpCount: 0,
    });
  });

  it('uses an unguessable share link as the source', async () => {
    const { shareUrl } = await saveEvent(buildSaveRequest(), host);
    expect(shareUrl).toMatch(/^https:\/\/quadhop\.example\/e\/[0-9a-f]{24}$/);
    expect((await readEvent(host))?.sourceUrl).toBe(shareUrl);
  });

  it('creates one event for simultaneous retries', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => saveEvent(buildSaveRequest(), host)));
    expect(new Set(responses.map(({ shareUrl }) => shareUrl)).size).toBe(1);
    expect(await readField(host, 'events', 'revision')).toEqual([1]);
  });

  it('applies a correction that follows a lost response', async () => {
    await saveEvent(buildSaveRequest(), host);
    await saveEvent(buildSaveRequest({ title: 'Corrected' }), host);
    expect(await readField(host, 'events', 'title')).toEqual(['Corrected']);
  });

  it('takes the name and coordinates of a known venue from its document', async () => {
    const venue = await storeDocument(host, 'venues', buildVenue());
    await saveEvent(buildSaveRequest({ venueId: venue.id, lat: 1, lng: 1 }), host);
    expect(await readEvent(host)).toMatchObject({ venueText: venue.name, lat: venue.lat });
  });

  it.each(['', '-20270120'])('refuses an imported event id with the suffix %j', async (suffix) => {
    const eventId = getEventIdPrefix('stanford', 'record-key') + suffix;
    const promise = saveEvent(buildSaveRequest({ eventId }), host);
    await expect(promise).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  it('refuses an unknown venueId', async () => {
    const promise = saveEvent(buildSaveRequest({ venueId: 'missing' }), host);
    await expect(promise).rejects.toMatchObject({ code: 'venueNotFound' });
  });

  it('stores a blank venueText of a pin as null', async () => {
    await saveEvent(buildSaveRequest({ venueText: ' ' }), host);
    expect((await readEvent(host))?.venueText).toBeNull();
  });

  it('lets an admin host as the club', async () => {
    await storeDocument(host, 'clubs', buildClub({ id: 'jazz', adminIds: ['host'] }));
    await saveEvent(buildSaveRequest({ clubId: 'jazz' }), host);
    expect((await readEvent(host))?.clubId).toBe('jazz');
  });

  it('refuses the clubId of a club that the caller does not administer', async () => {
    await storeDocument(host, 'clubs', buildClub({ id: 'jazz', adminIds: ['other'] }));
    const promise = saveEvent(buildSaveRequest({ clubId: 'jazz' }), host);
    await expect(promise).rejects.toMatchObject({ code: 'notClubAdmin' });
  });

  it('refuses a call past the rate limit', async () => {
    for (let index = 0; index < SAVE_RATE_LIMIT.maxCount; index += 1) {
      await saveEvent(buildSaveRequest(), host);
    }
    await expect(saveEvent(buildSaveRequest(), host)).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });
});

describe('editing an event', () => {
  const edit = buildSaveRequest({ title: 'Edited title', expectedRevision: 1 });

  it('lets a co-host edit, and keeps the counts and roles', async () => {
    const storedFields = { hostId: 'other', coHostIds: ['host'], rsvpCount: 14 };
    await storeDocument(host, 'events', buildEvent(storedFields));
    await saveEvent(edit, host);
    expect(await readEvent(host)).toMatchObject({
      ...storedFields,
      title: edit.title,
      revision: 2,
    });
  });

  it.each([
    ['notEventHost', buildEvent({ hostId: 'other' })],
    ['notEventHost', buildImportedEvent()],
    ['editOfCancelledEvent', buildEvent({ status: 'cancelled' })],
    ['revisionConflict', buildEvent({ revision: 2 })],
  ])('refuses with %s and changes nothing (case %#)', async (code, event) => {
    await storeDocument(host, 'events', event);
    await expect(saveEvent(edit, host)).rejects.toMatchObject({ code });
    expect(await readEvent(host)).toEqual(event);
  });

  it('keeps a known venue that is no longer listed', async () => {
    await storeDocument(host, 'events', buildEvent({ venueId: 'removed', venueText: 'Old Hall' }));
    await saveEvent({ ...edit, venueId: 'removed' }, host);
    expect(await readEvent(host)).toMatchObject({ title: edit.title, venueText: 'Old Hall' });
  });

  it('does not recreate a deleted event', async () => {
    await expect(saveEvent(edit, host)).rejects.toMatchObject({ code: 'eventNotFound' });
  });

  it('keeps a hidden event hidden', async () => {
    await storeDocument(
      host,
      'events',
      buildEvent({ status: 'hidden', restoredStatus: 'published' }),
    );
    await saveEvent(edit, host);
    expect(await readEvent(host)).toMatchObject({ status: 'hidden', title: edit.title });
  });

  it('accepts the retry of an applied edit', async () => {
    await storeDocument(host, 'events', buildEvent());
    await saveEvent(edit, host);
    await saveEvent(edit, host);
    expect((await readEvent(host))?.revision).toBe(2);
  });

  it('applies one of two simultaneous edits', async () => {
    await storeDocument(host, 'events', buildEvent());
    const results = await Promise.allSettled([
      saveEvent(edit, host),
      saveEvent({ ...edit, title: 'Another title' }, host),
    ]);
    expect(results.map(({ status }) => status).toSorted()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses a change of club by a co-host', async () => {
    await storeDocument(
      host,
      'events',
      buildEvent({ hostId: 'other', coHostIds: ['host'], clubId: 'jazz' }),
    );
    await expect(saveEvent(edit, host)).rejects.toMatchObject({ code: 'notPrimaryHost' });
  });

  it('lets a co-host edit the event of a club that the host administers', async () => {
    await storeDocument(host, 'clubs', buildClub({ id: 'jazz', adminIds: ['other'] }));
    const event = buildEvent({ hostId: 'other', coHostIds: ['host'], clubId: 'jazz' });
    await storeDocument(host, 'events', event);
    await saveEvent({ ...edit, clubId: 'jazz' }, host);
    expect((await readEvent(host))?.title).toBe(edit.title);
  });

  describe('whose host was removed as an admin of its club', () => {
    beforeEach(async () => {
      await storeDocument(host, 'clubs', buildClub({ id: 'jazz', adminIds: ['other'] }));
      await storeDocument(host, 'events', buildEvent({ clubId: 'jazz' }));
    });

    it('refuses an edit that keeps the club', async () => {
      await expect(saveEvent({ ...edit, clubId: 'jazz' }, host)).rejects.toMatchObject({
        code: 'hostNotClubAdmin',
      });
    });

    it('accepts an edit that drops the club', async () => {
      await saveEvent(edit, host);
      expect((await readEvent(host))?.clubId).toBeNull();
    });
  });

  it('refuses a capacity below rsvpCount', async () => {
    await storeDocument(host, 'events', buildEvent({ rsvpCount: 14 }));
    await expect(saveEvent({ ...edit, capacity: 13 }, host)).rejects.toMatchObject({
      code: 'capacityBelowRsvpCount',
      details: { rsvpCount: 14 },
    });
  });

  it('keeps rsvpCount within capacity under racing RSVPs', async () => {
    await storeDocument(host, 'events', buildEvent({ capacity: 100 }));
    const guests = await Promise.all(
      Array.from({ length: 20 }, (_, index) => createTestMember(host, { id: `guest-${index}` })),
    );
    await Promise.allSettled([
      saveEvent({ ...edit, capacity: 5 }, host),
      ...guests.map((guest) => createPass({ eventId: 'event-1' }, guest)),
    ]);
    const event = await readEvent(host);
    expect([
      [5, 5],
      [20, 100],
    ]).toContainEqual([event?.rsvpCount, event?.capacity]);
  });

  it.each([
    [{ endAt: '2027-01-15T23:00:00-08:00' }, ['New time: Jazz Under the Oaks']],
    [{ venueText: 'White Plaza' }, ['New venue: Jazz Under the Oaks']],
    [{ description: 'Bring a blanket.' }, []],
  ])('queues guest mail for %j as %j', async (change, expectedSubjects) => {
    await storeDocument(host, 'events', buildEvent());
    await storeGuest(host, 'guest');
    await saveEvent(buildSaveRequest({ ...change, expectedRevision: 1 }), host);
    expect(await readField(host, 'notificationJobs', 'subject')).toEqual(expectedSubjects);
  });
});
