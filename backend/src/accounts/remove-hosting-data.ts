import { getInviteId } from '@quadhop/domain/hosting/co-host-invite';
import { FieldValue } from 'firebase-admin/firestore';

import { applyCancellation } from '../events/cancel-event';
import { findEventRecord } from '../events/event-access';
import { removeUnusedImages } from '../media/attachments';
import type { ServerContext } from '../platform/context';
import { retryOnConflict } from '../platform/retry-on-conflict';
import { writeMatches } from './write-matches';

/** Makes the earliest co-host the host. Returns false when the event has no co-host. */
function transferEvent(context: ServerContext, eventId: string, uid: string): Promise<boolean> {
  return retryOnConflict(async () => {
    const record = await findEventRecord(context, eventId);
    // An overlapping call has already dealt with this event.
    if (record?.event.hostId !== uid) return true;
    const [hostId, ...coHostIds] = record.event.coHostIds;
    if (!hostId) return false;
    await context.db
      .batch()
      .update(record.reference, { hostId, coHostIds }, record.precondition)
      .delete(context.db.doc(`coHostInvites/${getInviteId(eventId, hostId)}`))
      .commit();
    return true;
  });
}

/** `hostId` is cleared last, because it is how a retry finds an unfinished cancellation. */
async function cancelHostedEvent(context: ServerContext, eventId: string): Promise<void> {
  const { db } = context;
  await applyCancellation(context, eventId);
  await writeMatches(
    db.collection('coHostInvites').where('eventId', '==', eventId),
    (batch, { ref }) => batch.delete(ref),
  );
  await db.doc(`events/${eventId}`).update({ hostId: null });
}

async function releaseHostedEvents(context: ServerContext, uid: string): Promise<void> {
  const { docs } = await context.db.collection('events').where('hostId', '==', uid).select().get();
  for (const { id: eventId } of docs) {
    const isTransferred = await transferEvent(context, eventId, uid);
    if (!isTransferred) await cancelHostedEvent(context, eventId);
  }
}

async function removeCoHostRoles({ db }: ServerContext, uid: string): Promise<void> {
  await writeMatches(
    db.collection('coHostInvites').where('inviteeId', '==', uid),
    (batch, { ref }) => batch.delete(ref),
  );
  await writeMatches(
    db.collection('events').where('coHostIds', 'array-contains', uid),
    (batch, { ref }) => batch.update(ref, { coHostIds: FieldValue.arrayRemove(uid) }),
  );
}

function removeQueuedMail({ db }: ServerContext, uid: string): Promise<void> {
  const jobs = db.collection('notificationJobs').where('recipientIds', 'array-contains', uid);
  return writeMatches(jobs, (batch, snapshot) => {
    const isOnlyRecipient = (snapshot.get('recipientIds') as string[]).length === 1;
    if (isOnlyRecipient) batch.delete(snapshot.ref);
    else batch.update(snapshot.ref, { recipientIds: FieldValue.arrayRemove(uid) });
  });
}

/** A flyer that an event still shows stays, without its uploader. */
async function removeUploads(context: ServerContext, uid: string): Promise<void> {
  await removeUnusedImages(context, uid);
  const remainingUploads = context.db.collection('media').where('uploaderId', '==', uid).select();
  await writeMatches(remainingUploads, (batch, { ref }) => batch.update(ref, { uploaderId: null }));
}

/** Removes a member from events, invitations, queued mail and images. It is idempotent. */
export async function removeHostingData(context: ServerContext, uid: string): Promise<void> {
  await removeCoHostRoles(context, uid);
  await releaseHostedEvents(context, uid);
  await removeQueuedMail(context, uid);
  await removeUploads(context, uid);
}
