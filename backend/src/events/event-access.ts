import { AppError } from '@quadhop/domain/errors/app-error';
import { eventSchema, isHostOrCoHost, type CampusEvent } from '@quadhop/domain/events/event';
import { MAX_CO_HOST_COUNT } from '@quadhop/domain/hosting/co-host-invite';
import { isEventCancelled } from '@quadhop/domain/hosting/save-rules';
import type { DocumentReference, Precondition } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform/context';
import { parseDocument } from '../platform/documents';

export interface EventRecord {
  event: CampusEvent;
  reference: DocumentReference;
  /** Fails a write when the event has changed since this read. */
  precondition: Precondition;
}

export async function findEventRecord(
  { db }: ServerContext,
  eventId: string,
): Promise<EventRecord | null> {
  const snapshot = await db.doc(`events/${eventId}`).get();
  const event = parseDocument(eventSchema, snapshot);
  const precondition = { lastUpdateTime: snapshot.updateTime };
  return event && { event, reference: snapshot.ref, precondition };
}

export async function getEventRecord(
  context: ServerContext,
  eventId: string,
): Promise<EventRecord> {
  const record = await findEventRecord(context, eventId);
  if (!record) throw new AppError('eventNotFound', `event ${eventId} does not exist`);
  return record;
}

export function assertHostOrCoHost(event: CampusEvent, uid: string): void {
  if (!isHostOrCoHost(event, uid)) {
    throw new AppError('notEventHost', `the caller is not a host or co-host of event ${event.id}`);
  }
}

export function assertPrimaryHost(event: CampusEvent, uid: string): void {
  if (event.hostId !== uid) {
    throw new AppError('notPrimaryHost', `the caller is not the host of event ${event.id}`);
  }
}

export function assertNotCancelled(event: CampusEvent): void {
  if (isEventCancelled(event)) {
    throw new AppError('editOfCancelledEvent', `event ${event.id} is cancelled`);
  }
}

export function assertBelowCoHostLimit(event: CampusEvent): void {
  if (event.coHostIds.length >= MAX_CO_HOST_COUNT) {
    throw new AppError('coHostLimitReached', `event ${event.id} has ${MAX_CO_HOST_COUNT} co-hosts`);
  }
}
