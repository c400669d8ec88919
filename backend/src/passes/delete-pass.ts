import { FieldValue } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform/context';
import type { PassDocuments } from './pass-documents';

/** Deletes the pass and frees its spot. It fails with a write conflict if the pass has changed. */
export async function deletePass(
  { db }: ServerContext,
  { event, eventSnapshot, pass, passSnapshot }: PassDocuments,
): Promise<void> {
  if (!pass) return;
  const batch = db.batch().delete(passSnapshot.ref, { lastUpdateTime: passSnapshot.updateTime });
  if (event?.rsvpCount) batch.update(eventSnapshot.ref, { rsvpCount: FieldValue.increment(-1) });
  await batch.commit();
}
