import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';
import { coHostInviteSchema, getInviteId } from '@quadhop/domain/hosting/co-host-invite';
import type {
  answerCoHostInviteContract,
  removeCoHostContract,
} from '@quadhop/domain/hosting/contracts';
import { FieldValue } from 'firebase-admin/firestore';

import type { MemberContext } from '../platform/context';
import { parseDocument } from '../platform/documents';
import { retryOnConflict } from '../platform/retry-on-conflict';
import {
  assertBelowCoHostLimit,
  assertNotCancelled,
  assertPrimaryHost,
  getEventRecord,
} from './event-access';

export async function answerCoHostInvite(
  { eventId, status }: RequestOutput<typeof answerCoHostInviteContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof answerCoHostInviteContract>> {
  const { db, uid } = context;
  await retryOnConflict(async () => {
    const snapshot = await db.doc(`coHostInvites/${getInviteId(eventId, uid)}`).get();
    const invite = parseDocument(coHostInviteSchema, snapshot);
    if (invite?.status === status) return;
    if (invite?.status !== 'pending') {
      throw new AppError('inviteNotFound', `the caller has no pending invite to event ${eventId}`);
    }
    const batch = db.batch();
    batch.update(snapshot.ref, { status }, { lastUpdateTime: snapshot.updateTime });
    if (status === 'accepted') {
      // The precondition on the event serializes simultaneous accepts, so the limit holds.
      const { event, reference, precondition } = await getEventRecord(context, eventId);
      assertNotCancelled(event);
      assertBelowCoHostLimit(event);
      batch.update(reference, { coHostIds: FieldValue.arrayUnion(uid) }, precondition);
    }
    await batch.commit();
  });
  return {};
}

/** Removes the role and the invitation, whichever exist. */
export async function removeCoHost(
  { eventId, userId }: RequestOutput<typeof removeCoHostContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof removeCoHostContract>> {
  const { db, uid } = context;
  const { event, reference } = await getEventRecord(context, eventId);
  if (userId !== uid) assertPrimaryHost(event, uid);
  const batch = db.batch();
  batch.delete(db.doc(`coHostInvites/${getInviteId(eventId, userId)}`));
  // The host always writes the event, because an accept can land after the read above.
  if (event.hostId === uid || event.coHostIds.includes(uid)) {
    batch.update(reference, { coHostIds: FieldValue.arrayRemove(userId) });
  }
  await batch.commit();
  return {};
}
