import type { Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

import { retryOnConflict } from '../platform/retry-on-conflict';

const PAGE_SIZE = 200;

/**
 * Commits one write for each document that `query` matches, a page at a time. The write that
 * `stageWrite` adds must stop its document from matching, or the loop never ends.
 */
export async function writeMatches(
  query: Query,
  stageWrite: (batch: WriteBatch, snapshot: QueryDocumentSnapshot) => void,
): Promise<void> {
  let matchCount: number;
  do {
    matchCount = await retryOnConflict(async () => {
      const { docs } = await query.limit(PAGE_SIZE).get();
      const batch = query.firestore.batch();
      for (const snapshot of docs) stageWrite(batch, snapshot);
      if (docs.length > 0) await batch.commit();
      return docs.length;
    });
  } while (matchCount === PAGE_SIZE);
}
