import type { ServerContext } from '@quadhop/backend/src/platform/context';
import { getDocumentData } from '@quadhop/backend/src/platform/documents';
import { readVenues } from '@quadhop/backend/src/venues/read-venues';
import { getInviteId } from '@quadhop/domain/hosting/co-host-invite';

import { buildSampleEvents } from './build-sample-events';
import { buildSamplePasses } from './build-sample-passes';

/** Stores the members' events with their passes and accepted invitations. It needs the venues. */
export async function seedEvents(context: ServerContext, publicHost: string): Promise<void> {
  const { db, now } = context;
  for (const sampleEvent of buildSampleEvents(await readVenues(context), now, publicHost)) {
    const { event } = sampleEvent;
    const batch = db.batch().set(db.doc(`events/${event.id}`), getDocumentData(event));
    for (const pass of buildSamplePasses(sampleEvent, now)) {
      batch.set(db.doc(`passes/${pass.id}`), getDocumentData(pass));
    }
    for (const inviteeId of event.coHostIds) {
      batch.set(db.doc(`coHostInvites/${getInviteId(event.id, inviteeId)}`), {
        eventId: event.id,
        inviteeId,
        status: 'accepted',
        createdAt: event.createdAt,
      });
    }
    await batch.commit();
  }
}
