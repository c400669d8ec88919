import { AppError } from '@quadhop/domain/errors/app-error';
import { eventSchema, isHostOrCoHost, type CampusEvent } from '@quadhop/domain/events/event';

import type { MemberContext } from '../platform/context';
import { parseDocument } from '../platform/documents';

/** Returns the event, or refuses unless the caller is its host or a co-host. */
export async function readHostedEvent(
  { db, uid }: MemberContext,
  eventId: string,
): Promise<CampusEvent> {
  const event = parseDocument(eventSchema, await db.doc(`events/${eventId}`).get());
  if (!event) throw new AppError('eventNotFound', `event ${eventId} does not exist`);
  if (!isHostOrCoHost(event, uid)) {
    throw new AppError('notEventHost', `the caller is not a host or co-host of event ${eventId}`);
  }
  return event;
}
