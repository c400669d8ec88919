import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { getStatusUpdate } from '@quadhop/domain/events/event';
import type { cancelEventContract } from '@quadhop/domain/hosting/contracts';
import { isEventCancelled } from '@quadhop/domain/hosting/save-rules';

import type { MemberContext, ServerContext } from '../platform/context';
import { retryOnConflict } from '../platform/retry-on-conflict';
import { assertPrimaryHost, findEventRecord, getEventRecord } from './event-access';
import { revokeEventPasses } from './guest-updates';

/**
 * Cancels an event, revokes its passes and e-mails its guests, with no permission check. It is
 * idempotent. The status is stored first, because it stops new RSVPs and valid scans.
 */
export async function applyCancellation(context: ServerContext, eventId: string): Promise<void> {
  const event = await retryOnConflict(async () => {
    const record = await findEventRecord(context, eventId);
    if (record && !isEventCancelled(record.event)) {
      const statusUpdate = getStatusUpdate(record.event, 'cancelled');
      await record.reference.update(statusUpdate, record.precondition);
    }
    return record?.event;
  });
  if (event) await revokeEventPasses(context, event);
}

export async function cancelEvent(
  { eventId }: RequestOutput<typeof cancelEventContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof cancelEventContract>> {
  const { event } = await getEventRecord(context, eventId);
  assertPrimaryHost(event, context.uid);
  await applyCancellation(context, eventId);
  return {};
}
