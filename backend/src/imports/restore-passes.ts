import type { CampusEvent } from '@quadhop/domain/events/event';
import { passSchema } from '@quadhop/domain/passes/pass';

import { createRestorationContent } from '../events/notification-content';
import { stageNotification } from '../events/notification-queue';
import type { ServerContext } from '../platform/context';
import { parseDocuments } from '../platform/documents';
import { retryOnConflict } from '../platform/retry-on-conflict';

/** Undoes the revocation of an event's passes, and tells the guests who were told of it. */
export async function restorePasses(context: ServerContext, event: CampusEvent): Promise<void> {
  const passCollection = context.db.collection('passes');
  const query = passCollection.where('eventId', '==', event.id).where('status', '==', 'revoked');
  await retryOnConflict(async () => {
    const passes = parseDocuments(passSchema, await query.get());
    if (passes.length === 0) return;
    const batch = context.db.batch();
    for (const pass of passes) {
      batch.update(passCollection.doc(pass.id), { status: pass.usedAt ? 'used' : 'active' });
    }
    if (event.status !== 'hidden') {
      const guestIds = passes.map((pass) => pass.userId);
      stageNotification(context, batch, guestIds, createRestorationContent(event));
    }
    await batch.commit();
  });
}
