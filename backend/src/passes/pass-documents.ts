import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import { getPassId, passSchema, type Pass } from '@quadhop/domain/passes/pass';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform/context';
import { parseDocument } from '../platform/documents';

export interface PassDocuments {
  event: CampusEvent | null;
  eventSnapshot: DocumentSnapshot;
  pass: Pass | null;
  passSnapshot: DocumentSnapshot;
}

/** Reads an event and one member's pass for it, both at the same read time. */
export async function readPassDocuments(
  { db }: ServerContext,
  eventId: string,
  uid: string,
): Promise<PassDocuments> {
  const [eventSnapshot, passSnapshot] = (await db.getAll(
    db.doc(`events/${eventId}`),
    db.doc(`passes/${getPassId(eventId, uid)}`),
  )) as [DocumentSnapshot, DocumentSnapshot];
  return {
    event: parseDocument(eventSchema, eventSnapshot),
    eventSnapshot,
    pass: parseDocument(passSchema, passSnapshot),
    passSnapshot,
  };
}
