import type { User } from '@quadhop/domain/accounts/user';
import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';
import { isHostOrCoHost } from '@quadhop/domain/events/event';
import {
  coHostInviteSchema,
  getInviteId,
  type CoHostInvite,
} from '@quadhop/domain/hosting/co-host-invite';
import type { findInviteeContract, inviteCoHostContract } from '@quadhop/domain/hosting/contracts';
import { HOUR_MS } from '@quadhop/domain/time/durations';

import { findUserByEmail } from '../accounts/find-user-by-email';
import type { MemberContext } from '../platform/context';
import { getDocumentData, parseDocument } from '../platform/documents';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { retryOnConflict } from '../platform/retry-on-conflict';
import {
  assertBelowCoHostLimit,
  assertNotCancelled,
  assertPrimaryHost,
  getEventRecord,
} from './event-access';
import { createInviteContent } from './notification-content';
import { stageNotification } from './notification-queue';

/** It counts misses too, because each lookup reveals whether an address belongs to a member. */
export const LOOKUP_RATE_LIMIT: RateLimit = {
  name: 'inviteeLookup',
  maxCount: 30,
  windowMs: HOUR_MS,
};

async function getInvitee(
  context: MemberContext,
  email: string,
): Promise<User & { displayName: string }> {
  await consumeRateLimit(context, LOOKUP_RATE_LIMIT, context.uid);
  const user = await findUserByEmail(context, email);
  if (!user?.displayName) {
    throw new AppError('inviteeNotFound', 'no onboarded member has the e-mail address');
  }
  if (user.id === context.uid) throw new AppError('inviteeIsCaller', 'the invitee is the caller');
  return { ...user, displayName: user.displayName };
}

/** Checks an address for the form of an event that is not published yet. */
export async function findInvitee(
  { email }: RequestOutput<typeof findInviteeContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof findInviteeContract>> {
  const { displayName } = await getInvitee(context, email);
  return { displayName };
}

export async function inviteCoHost(
  { eventId, email }: RequestOutput<typeof inviteCoHostContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof inviteCoHostContract>> {
  const { event } = await getEventRecord(context, eventId);
  assertPrimaryHost(event, context.uid);
  assertNotCancelled(event);
  if (event.status === 'hidden') {
    throw new AppError('inviteToHiddenEvent', `event ${eventId} is hidden`);
  }
  const invitee = await getInvitee(context, email);
  if (isHostOrCoHost(event, invitee.id)) {
    throw new AppError('inviteeAlreadyHost', `the invitee already hosts event ${eventId}`);
  }
  assertBelowCoHostLimit(event);

  // To the host, a block looks like any other decline.
  const isBlocked = invitee.blockedUserIds.includes(context.uid);
  const invite: CoHostInvite = {
    id: getInviteId(eventId, invitee.id),
    eventId,
    inviteeId: invitee.id,
    status: isBlocked ? 'declined' : 'pending',
    createdAt: context.now,
  };
  await retryOnConflict(async () => {
    const snapshot = await context.db.doc(`coHostInvites/${invite.id}`).get();
    if (parseDocument(coHostInviteSchema, snapshot)?.status === 'pending') return;
    const batch = context.db.batch();
    if (snapshot.exists) {
      batch.update(snapshot.ref, getDocumentData(invite), { lastUpdateTime: snapshot.updateTime });
    } else {
      batch.create(snapshot.ref, getDocumentData(invite));
    }
    if (!isBlocked) {
      const hostName = context.user.displayName ?? 'A member';
      stageNotification(context, batch, [invitee.id], createInviteContent(event, hostName));
    }
    await batch.commit();
  });
  return {};
}
