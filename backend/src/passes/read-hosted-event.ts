import { AppError } from '@quadhop/domain/errors/app-error';
import { isHostOrCoHost, type CampusEvent } from '@quadhop/domain/events/event';

import { getEventRecord } from '../events/event-access';
import type { MemberContext } from '../platform/context';

/** Returns the event, or refuses unless the caller is its host or a co-host. */
export async function readHostedEvent(
  context: MemberContext,
  eventId: string,
): Promise<CampusEvent> {
  const { event } = await getEventRecord(context, eventId);
  if (!isHostOrCoHost(event, context.uid)) {
    throw new AppError('notEventHost', `the caller is not a host or co-host of event ${eventId}`);
  }
  return event;
}
