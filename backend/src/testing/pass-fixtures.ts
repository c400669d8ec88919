import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import { passSchema, type Pass } from '@quadhop/domain/passes/pass';
import { buildEvent } from '@quadhop/domain/testing/builders';

import type { MemberContext, ServerContext } from '../platform/context';
import { parseDocument, parseDocuments } from '../platform/documents';
import { createTestContext, createTestMember, storeDocument } from './emulator-project';

export interface PassFixture {
  eventId: string;
  host: MemberContext;
  guest: MemberContext;
}

/** Returns a new project with one event, its host and one member who has no pass yet. */
export async function createPassFixture(event: CampusEvent = buildEvent()): Promise<PassFixture> {
  const context = createTestContext();
  const [host, guest] = await Promise.all([
    createTestMember(context, { id: 'host' }),
    createTestMember(context, { id: 'guest', displayName: 'Maya Chen' }),
    storeDocument(context, 'events', event),
  ]);
  return { eventId: event.id, host, guest };
}

export function createGuests(context: ServerContext, guestCount: number): Promise<MemberContext[]> {
  return Promise.all(
    Array.from({ length: guestCount }, (_, index) =>
      createTestMember(context, { id: `guest-${index}` }),
    ),
  );
}

export async function readAllPasses({ db }: ServerContext): Promise<Pass[]> {
  return parseDocuments(passSchema, await db.collection('passes').get());
}

export async function readRsvpCount(
  { db }: ServerContext,
  eventId: string,
): Promise<number | null | undefined> {
  return parseDocument(eventSchema, await db.doc(`events/${eventId}`).get())?.rsvpCount;
}
