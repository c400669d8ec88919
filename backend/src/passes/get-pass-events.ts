import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { eventSchema } from '@quadhop/domain/events/event';
import type { getPassEventsContract } from '@quadhop/domain/passes/contracts';

import type { MemberContext } from '../platform/context';
import { parseDocument } from '../platform/documents';

/** Returns those of the events that the security rules let every member read. */
export async function getPassEvents(
  { eventIds }: RequestOutput<typeof getPassEventsContract>,
  { db }: MemberContext,
): Promise<ResponseInput<typeof getPassEventsContract>> {
  const snapshots = await db.getAll(...eventIds.map((eventId) => db.doc(`events/${eventId}`)));
  const events = snapshots
    .flatMap((snapshot) => parseDocument(eventSchema, snapshot) ?? [])
    .filter(({ status }) => status === 'published' || status === 'cancelled')
    .map((event) => ({
      ...event,
      startAt: event.startAt.toISOString(),
      endAt: event.endAt.toISOString(),
      createdAt: event.createdAt.toISOString(),
    }));
  return { events };
}
