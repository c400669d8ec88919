import type { CampusEvent } from '@quadhop/domain/events/event';

import { assertHostOrCoHost, getEventRecord } from '../events/event-access';
import type { MemberContext } from '../platform/context';

/** Returns the event, or refuses unless the caller is its host or a co-host. */
export async function readHostedEvent(
  context: MemberContext,
  eventId: string,
): Promise<CampusEvent> {
  const { event } = await getEventRecord(context, eventId);
  assertHostOrCoHost(event, context.uid);
  return event;
}
