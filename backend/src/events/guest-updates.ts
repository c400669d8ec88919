import { hasEventEnded, type CampusEvent } from '@quadhop/domain/events/event';
import { passSchema } from '@quadhop/domain/passes/pass';
import type { QuerySnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform/context';
import { parseDocuments } from '../platform/documents';
import { retryOnConflict } from '../platform/retry-on-conflict';
import { createCancellationContent, createChangeContent } from './notification-content';
import { MAX_RECIPIENT_COUNT, stageNotification } from './notification-queue';

/** Mail about a past event is noise, and mail about a hidden one would deliver what was hidden. */
function shouldNotifyGuests(event: CampusEvent, now: Date): boolean {
  return event.status !== 'hidden' && !hasEventEnded(event, now);
}

function getGuestIds(passSnapshot: QuerySnapshot): string[] {
  return parseDocuments(passSchema, passSnapshot).map((pass) => pass.userId);
}

/**
 * Revokes every pass of an event whose cancellation is stored, and e-mails the guests. A guest's
 * e-mail is queued atomically with the revocation, so a retry sends nothing twice.
 */
export async function revokeEventPasses(context: ServerContext, event: CampusEvent): Promise<void> {
  const query = context.db
    .collection('passes')
    .where('eventId', '==', event.id)
    .where('status', 'in', ['active', 'used'])
    .limit(MAX_RECIPIENT_COUNT);
  let revokedCount: number;
  do {
    revokedCount = await retryOnConflict(async () => {
      const snapshot = await query.get();
      if (snapshot.empty) return 0;
      const batch = context.db.batch();
      for (const { ref, updateTime } of snapshot.docs) {
        batch.update(ref, { status: 'revoked' }, { lastUpdateTime: updateTime });
      }
      if (shouldNotifyGuests(event, context.now)) {
        stageNotification(context, batch, getGuestIds(snapshot), createCancellationContent(event));
      }
      await batch.commit();
      return snapshot.size;
    });
  } while (revokedCount === MAX_RECIPIENT_COUNT);
}

/** E-mails the guests when the time or venue of `event` differs from `previousEvent`. */
export async function notifyGuestsOfChange(
  context: ServerContext,
  previousEvent: CampusEvent,
  event: CampusEvent,
): Promise<void> {
  const content = createChangeContent(previousEvent, event);
  if (!content || !shouldNotifyGuests(event, context.now)) return;
  const snapshot = await context.db
    .collection('passes')
    .where('eventId', '==', event.id)
    .where('status', '==', 'active')
    .get();
  if (snapshot.empty) return;
  const batch = context.db.batch();
  stageNotification(context, batch, getGuestIds(snapshot), content);
  await batch.commit();
}
