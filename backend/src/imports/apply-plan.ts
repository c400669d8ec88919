import { isDeepStrictEqual } from 'node:util';

import { getStatusUpdate, type CampusEvent } from '@quadhop/domain/events/event';
import { isEventCancelled } from '@quadhop/domain/hosting/save-rules';

import { applyCancellation } from '../events/cancel-event';
import { findEventRecord } from '../events/event-access';
import { notifyGuestsOfChange, revokeEventPasses } from '../events/guest-updates';
import type { ServerContext } from '../platform/context';
import { getDocumentData } from '../platform/documents';
import { retryOnConflict } from '../platform/retry-on-conflict';
import type { EventMatch, ImportPlan } from './plan-changes';
import { restorePasses } from './restore-passes';

const CREATE_BATCH_SIZE = 400;
const UPDATE_CONCURRENCY = 25;

export interface WriteCounts {
  createdCount: number;
  updatedCount: number;
  cancelledCount: number;
  deletedCount: number;
}

function splitIntoChunks<T>(items: T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns the stored event with what its source now says. Its identity and `hidden` stay. */
function mergeEvent({ storedEvent, listedEvent }: EventMatch): CampusEvent {
  const { id, shareSlug, createdAt } = storedEvent;
  const status = isEventCancelled(listedEvent) ? 'cancelled' : 'published';
  return { ...listedEvent, id, shareSlug, createdAt, ...getStatusUpdate(storedEvent, status) };
}

async function createEvents({ db }: ServerContext, events: CampusEvent[]): Promise<void> {
  const batch = db.batch();
  for (const event of events) batch.create(db.doc(`events/${event.id}`), getDocumentData(event));
  await batch.commit();
}

async function updateEvent(context: ServerContext, match: EventMatch): Promise<void> {
  const wasCancelled = isEventCancelled(match.storedEvent);
  const isCancelled = isEventCancelled(match.listedEvent);
  // Passes come first: after a failure here the event is still cancelled, and the next run retries.
  if (wasCancelled && !isCancelled) await restorePasses(context, mergeEvent(match));

  // The event is read again, because a moderator may have hidden it during the fetch.
  const event = await retryOnConflict(async () => {
    const record = await findEventRecord(context, match.storedEvent.id);
    if (!record) return null;
    const mergedEvent = mergeEvent({ ...match, storedEvent: record.event });
    await record.reference.update(getDocumentData(mergedEvent), record.precondition);
    return mergedEvent;
  });
  if (!event || wasCancelled) return;
  if (isCancelled) await revokeEventPasses(context, event);
  else await notifyGuestsOfChange(context, match.storedEvent, event);
}

/** Deletes an event unless a member holds a pass for it. Returns whether it was deleted. */
function deleteUnusedEvent({ db }: ServerContext, eventId: string): Promise<boolean> {
  const passQuery = db.collection('passes').where('eventId', '==', eventId).limit(1);
  return db.runTransaction(async (transaction) => {
    const { empty: isUnused } = await transaction.get(passQuery);
    if (isUnused) transaction.delete(db.doc(`events/${eventId}`));
    return isUnused;
  });
}

/** Writes only what differs, because every write is billed to every listener. */
export async function applyPlan(context: ServerContext, plan: ImportPlan): Promise<WriteCounts> {
  for (const events of splitIntoChunks(plan.newEvents, CREATE_BATCH_SIZE)) {
    await createEvents(context, events);
  }

  const keptMatches = [...plan.matches];
  let deletedCount = 0;
  for (const match of plan.redundantMatches) {
    const { id, status } = match.storedEvent;
    if (status !== 'hidden' && (await deleteUnusedEvent(context, id))) deletedCount += 1;
    else keptMatches.push(match);
  }

  const changedMatches = keptMatches.filter(
    (match) => !isDeepStrictEqual(mergeEvent(match), match.storedEvent),
  );
  for (const matches of splitIntoChunks(changedMatches, UPDATE_CONCURRENCY)) {
    await Promise.all(matches.map((match) => updateEvent(context, match)));
  }

  const cancelledEvents = plan.missingEvents.filter((event) => !isEventCancelled(event));
  for (const events of splitIntoChunks(cancelledEvents, UPDATE_CONCURRENCY)) {
    await Promise.all(events.map((event) => applyCancellation(context, event.id)));
  }

  // An earlier run may have stopped between storing a cancellation and revoking its passes.
  const stillCancelledEvents = [
    ...keptMatches
      .filter((match) => isEventCancelled(match.listedEvent))
      .map((match) => match.storedEvent),
    ...plan.missingEvents,
  ].filter(isEventCancelled);
  for (const events of splitIntoChunks(stillCancelledEvents, UPDATE_CONCURRENCY)) {
    await Promise.all(events.map((event) => revokeEventPasses(context, event)));
  }

  return {
    createdCount: plan.newEvents.length,
    updatedCount: changedMatches.length,
    cancelledCount: cancelledEvents.length,
    deletedCount,
  };
}
