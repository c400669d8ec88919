import { buildEvent } from '@quadhop/domain/testing/builders';
import { beforeEach, describe, expect, it } from 'vitest';

import type { MemberContext } from '../platform/context';
import { createTestContext, createTestMember, storeDocument } from '../testing/emulator-project';
import { cancelEvent } from './cancel-event';
import { deleteEvent } from './delete-event';
import { inviteCoHost } from './invite-co-host';
import { MAX_RECIPIENT_COUNT } from './notification-queue';
import { saveEvent } from './save-event';
import {
  buildSaveRequest,
  readEvent,
  readField,
  storeGuest,
  stubHostingEnvironment,
  uploadTestImage,
} from './testing/hosting-fixtures';

const request = { eventId: 'event-1' };

let host: MemberContext;

beforeEach(async () => {
  stubHostingEnvironment();
  host = await createTestMember(createTestContext(), { id: 'host', displayName: 'Hana Host' });
});

describe('cancelEvent', () => {
  it('sets the status to cancelled', async () => {
    await storeDocument(host, 'events', buildEvent());
    await cancelEvent(request, host);
    expect((await readEvent(host))?.status).toBe('cancelled');
  });

  it('revokes more passes than fit in one batch', async () => {
    const guestIds = Array.from(
      { length: MAX_RECIPIENT_COUNT + 1 },
      (_, index) => `guest-${index}`,
    );
    await storeDocument(host, 'events', buildEvent());
    await Promise.all(guestIds.map((uid) => storeGuest(host, uid)));
    await cancelEvent(request, host);
    expect(await readField(host, 'passes', 'status')).toEqual(guestIds.map(() => 'revoked'));
  });

  it('queues one e-mail per guest across simultaneous calls', async () => {
    await storeDocument(host, 'events', buildEvent());
    await storeGuest(host, 'guest');
    await Promise.all([cancelEvent(request, host), cancelEvent(request, host)]);
    expect(await readField(host, 'notificationJobs', 'recipientIds')).toEqual([['guest']]);
  });

  it.each([
    ['has ended', buildEvent({ startAt: new Date('2027-01-10T20:00:00Z') })],
    ['is hidden', buildEvent({ status: 'hidden', restoredStatus: 'published' })],
  ])('queues no e-mail for an event that %s', async (_, event) => {
    await storeDocument(host, 'events', event);
    await storeGuest(host, 'guest');
    await cancelEvent(request, host);
    expect(await readField(host, 'notificationJobs', 'subject')).toEqual([]);
  });

  it('keeps a hidden event hidden', async () => {
    await storeDocument(
      host,
      'events',
      buildEvent({ status: 'hidden', restoredStatus: 'published' }),
    );
    await cancelEvent(request, host);
    expect(await readEvent(host)).toMatchObject({ status: 'hidden', restoredStatus: 'cancelled' });
  });
});

describe('deleteEvent', () => {
  it.each(['events', 'passes', 'coHostInvites', 'media'])('empties %s', async (collectionName) => {
    await saveEvent(buildSaveRequest({ flyerUrl: await uploadTestImage(host) }), host);
    await storeGuest(host, 'guest');
    await inviteCoHost({ ...request, email: 'guest@stanford.edu' }, host);
    await deleteEvent(request, host);
    expect((await host.db.collection(collectionName).get()).size).toBe(0);
  });

  it('tells the guests of the cancellation', async () => {
    await storeDocument(host, 'events', buildEvent());
    await storeGuest(host, 'guest');
    await deleteEvent(request, host);
    expect(await readField(host, 'notificationJobs', 'subject')).toEqual([
      'Cancelled: Jazz Under the Oaks',
    ]);
  });

  it('accepts a retry', async () => {
    await storeDocument(host, 'events', buildEvent());
    await deleteEvent(request, host);
    await expect(deleteEvent(request, host)).resolves.toEqual({});
  });
});

it.each([cancelEvent, deleteEvent])('$name refuses a co-host', async (handler) => {
  const event = await storeDocument(
    host,
    'events',
    buildEvent({ hostId: 'other', coHostIds: ['host'] }),
  );
  await expect(handler(request, host)).rejects.toMatchObject({ code: 'notPrimaryHost' });
  expect(await readEvent(host)).toEqual(event);
});
