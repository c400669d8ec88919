import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import type { getCheckInCountContract } from '@quadhop/domain/passes/contracts';

import type { MemberContext } from '../platform/context';
import { readHostedEvent } from './read-hosted-event';

export async function getCheckInCount(
  { eventId }: RequestOutput<typeof getCheckInCountContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof getCheckInCountContract>> {
  await readHostedEvent(context, eventId);
  const usedPasses = context.db
    .collection('passes')
    .where('eventId', '==', eventId)
    .where('status', '==', 'used');
  const aggregate = await usedPasses.count().get();
  return { checkedInCount: aggregate.data().count };
}
