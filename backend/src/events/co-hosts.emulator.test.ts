import { buildEvent } from '@quadhop/domain/testing/builders';
import { beforeEach, describe, expect, it } from 'vitest';

import type { MemberContext } from '../platform/context';
import { createTestContext, createTestMember, storeDocument } from '../testing/emulator-project';
import { answerCoHostInvite, removeCoHost } from './co-host-role';
import { findInvitee, inviteCoHost, LOOKUP_RATE_LIMIT } from './invite-co-host';
import { readEvent, readField } from './testing/hosting-fixtures';

const eventId = 'event-1';
const acceptance = { eventId, status: 'accepted' } as const;

let host: MemberContext;

beforeEach(async () => {
  host = await createTestMember(createTestContext(), { id: 'host', displayName: 'Hana' });
  await storeDocument(host, 'events', buildEvent());
});

async function createInvitee(uid = 'friend'): Promise<MemberContext> {
  const invitee = await createTestMember(host, { id: uid });
  await inviteCoHost({ eventId, email: invitee.user.email }, host);
  return invitee;
}

async function createCoHost(uid = 'friend'): Promise<MemberContext> {
  const invitee = await createInvitee(uid);
  await answerCoHostInvite(acceptance, invitee);
  return invitee;
}

describe('inviteCoHost', () => {
  it('stores a pending invite and grants no role', async () => {
    await createInvitee();
    expect(await readField(host, 'coHostInvites', 'status')).toEqual(['pending']);
    expect((await readEvent(host))?.coHostIds).toEqual([]);
  });

  it('queues one e-mail across a retry', async () => {
    await createInvitee();
    await createInvitee();
    expect(await readField(host, 'notificationJobs', 'subject')).toEqual([
      'Hana invited you to co-host Jazz Under the Oaks',
    ]);
  });

  it('declines without an e-mail for an invitee who blocked the host', async () => {
    const { user } = await createTestMember(host, { blockedUserIds: ['host'] });
    await inviteCoHost({ eventId, email: user.email }, host);
    expect(await readField(host, 'coHostInvites', 'status')).toEqual(['declined']);
    expect(await readField(host, 'notificationJobs', 'subject')).toEqual([]);
  });

  it.each([
    ['nobody@stanford.edu', 'inviteeNotFound'],
    ['host@stanford.edu', 'inviteeIsCaller'],
    ['friend@stanford.edu', 'inviteeAlreadyHost'],
  ])('refuses %s with %s', async (email, code) => {
    await createCoHost();
    await expect(inviteCoHost({ eventId, email }, host)).rejects.toMatchObject({ code });
  });

  it('refuses a co-host as the caller', async () => {
    const promise = inviteCoHost({ eventId, email: 'x@stanford.edu' }, await createCoHost());
    await expect(promise).rejects.toMatchObject({ code: 'notPrimaryHost' });
  });
});

describe('findInvitee', () => {
  it('returns only the display name', async () => {
    const { user } = await createTestMember(host, { displayName: 'Femi' });
    expect(await findInvitee({ email: user.email }, host)).toEqual({ displayName: 'Femi' });
  });

  it('counts misses against the rate limit', async () => {
    const request = { email: 'nobody@stanford.edu' };
    await Promise.allSettled(
      Array.from({ length: LOOKUP_RATE_LIMIT.maxCount }, () => findInvitee(request, host)),
    );
    await expect(findInvitee(request, host)).rejects.toMatchObject({ code: 'rateLimited' });
  });
});

describe('answerCoHostInvite', () => {
  it('grants the role once across a retry', async () => {
    await answerCoHostInvite(acceptance, await createCoHost());
    expect((await readEvent(host))?.coHostIds).toEqual(['friend']);
  });

  it('grants no role on decline', async () => {
    await answerCoHostInvite({ eventId, status: 'declined' }, await createInvitee());
    expect((await readEvent(host))?.coHostIds).toEqual([]);
  });

  it('refuses a member without an invite', async () => {
    const promise = answerCoHostInvite(acceptance, await createTestMember(host));
    await expect(promise).rejects.toMatchObject({ code: 'inviteNotFound' });
  });

  it('admits five of eight simultaneous accepts', async () => {
    const invitees = await Promise.all([...'abcdefgh'].map((uid) => createInvitee(uid)));
    const results = await Promise.allSettled(
      invitees.map((invitee) => answerCoHostInvite(acceptance, invitee)),
    );
    expect((await readEvent(host))?.coHostIds).toHaveLength(5);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
      Array(3).fill({ reason: { code: 'coHostLimitReached' } }),
    );
  });
});

describe('removeCoHost', () => {
  const removal = { eventId, userId: 'friend' };

  it('lets the host remove a co-host', async () => {
    await createCoHost();
    await removeCoHost(removal, host);
    expect((await readEvent(host))?.coHostIds).toEqual([]);
  });

  it('lets a co-host leave', async () => {
    await removeCoHost(removal, await createCoHost());
    expect((await readEvent(host))?.coHostIds).toEqual([]);
  });

  it('stops a removed co-host from accepting again', async () => {
    const coHost = await createCoHost();
    await removeCoHost(removal, host);
    await expect(answerCoHostInvite(acceptance, coHost)).rejects.toMatchObject({
      code: 'inviteNotFound',
    });
  });

  it('refuses a co-host who removes another', async () => {
    await createCoHost();
    const promise = removeCoHost(removal, await createCoHost('rival'));
    await expect(promise).rejects.toMatchObject({ code: 'notPrimaryHost' });
  });
});
