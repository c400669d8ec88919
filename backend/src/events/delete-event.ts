import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import type { deleteEventContract } from '@quadhop/domain/hosting/contracts';

import { removeAttachedImages } from '../media/attachments';
import type { MemberContext, ServerContext } from '../platform/context';
import { applyCancellation } from './cancel-event';
import { assertPrimaryHost, findEventRecord } from './event-access';

async function deleteEventChildren(
  { db }: ServerContext,
  collectionName: 'passes' | 'coHostInvites',
  eventId: string,
): Promise<void> {
  const { docs } = await db
    .collection(collectionName)
    .where('eventId', '==', eventId)
    .select()
    .get();
  const writer = db.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}

/** The event document is deleted last, so a retry finishes an interrupted deletion. */
export async function deleteEvent(
  { eventId }: RequestOutput<typeof deleteEventContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof deleteEventContract>> {
  const record = await findEventRecord(context, eventId);
  if (!record) return {};
  assertPrimaryHost(record.event, context.uid);
  await applyCancellation(context, eventId);
  await Promise.all([
    deleteEventChildren(context, 'passes', eventId),
    deleteEventChildren(context, 'coHostInvites', eventId),
    removeAttachedImages(context, `events/${eventId}`),
  ]);
  await record.reference.delete();
  return {};
}
