import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';

import type { ServerContext } from '../platform/context';
import { parseDocument, parseDocuments } from '../platform/documents';

/** Returns the imported events that have not ended, whatever their status. */
export async function readUnfinishedEvents({ db, now }: ServerContext): Promise<CampusEvent[]> {
  const query = db.collection('events').where('sourceType', '==', 'imported');
  return parseDocuments(eventSchema, await query.where('endAt', '>', now).get());
}

/** Returns those of `eventIds` that are stored. */
export async function readEvents(
  { db }: ServerContext,
  eventIds: string[],
): Promise<CampusEvent[]> {
  if (eventIds.length === 0) return [];
  const snapshots = await db.getAll(...eventIds.map((id) => db.doc(`events/${id}`)));
  return snapshots.flatMap((snapshot) => parseDocument(eventSchema, snapshot) ?? []);
}
