import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import {
  rankTrendingEvents,
  TRENDING_COLLECTION,
  TRENDING_DOCUMENT_ID,
  TRENDING_WINDOW_MS,
} from '@quadhop/domain/feed/trending';
import { addMilliseconds } from '@quadhop/domain/time/durations';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform/context';
import { parseDocuments } from '../platform/documents';

export function getTrendingReference(db: Firestore): DocumentReference {
  return db.collection(TRENDING_COLLECTION).doc(TRENDING_DOCUMENT_ID);
}

/** A count query costs one read per 1,000 passes, where listing them would cost one each. */
async function countRecentRsvps({ db, now }: ServerContext, event: CampusEvent): Promise<number> {
  const snapshot = await db
    .collection('passes')
    .where('eventId', '==', event.id)
    .where('createdAt', '>', addMilliseconds(now, -TRENDING_WINDOW_MS))
    .count()
    .get();
  return snapshot.data().count;
}

export async function computeTrending(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const snapshot = await db
    .collection('events')
    .where('status', '==', 'published')
    .where('sourceType', '==', 'user')
    .where('endAt', '>', now)
    .get();
  const attendedEvents = parseDocuments(eventSchema, snapshot).filter((event) => event.rsvpCount);
  const candidates = await Promise.all(
    attendedEvents.map(async (event) => ({
      event,
      recentRsvpCount: await countRecentRsvps(context, event),
    })),
  );
  await getTrendingReference(db).set({ eventIds: rankTrendingEvents(candidates, now) });
}
