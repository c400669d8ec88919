import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import type { resolveShareLinkContract } from '@quadhop/domain/hosting/contracts';
import { idSchema } from '@quadhop/domain/schemas';

import type { ServerContext } from '../platform/context';
import { parseDocuments } from '../platform/documents';

export type ShareTarget =
  | { status: 'published' | 'cancelled'; event: CampusEvent }
  | { status: 'hidden' | 'unknown'; event?: undefined };

/** The result carries the event only when everyone with the link may see it. */
export async function findShareTarget(
  { db }: ServerContext,
  shareSlug: string,
): Promise<ShareTarget> {
  if (!idSchema.safeParse(shareSlug).success) return { status: 'unknown' };
  const snapshot = await db.collection('events').where('shareSlug', '==', shareSlug).limit(1).get();
  const [event] = parseDocuments(eventSchema, snapshot);
  if (!event || event.status === 'draft') return { status: 'unknown' };
  return event.status === 'hidden' ? { status: 'hidden' } : { status: event.status, event };
}

export async function resolveShareLink(
  { shareSlug }: RequestOutput<typeof resolveShareLinkContract>,
  context: ServerContext,
): Promise<ResponseInput<typeof resolveShareLinkContract>> {
  const { status, event } = await findShareTarget(context, shareSlug);
  if (!event) return { status };
  if (status === 'published') return { status, eventId: event.id };
  return { status, eventId: event.id, title: event.title };
}
