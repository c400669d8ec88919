import {
  DAILY_MESSAGE_LIMIT,
  getRemainingMessageCount,
  usageSchema,
  type Usage,
} from '@quadhop/domain/assistant/usage';
import { AppError } from '@quadhop/domain/errors/app-error';
import { getLocalDate } from '@quadhop/domain/time/campus-time';
import { addMilliseconds, DAY_MS } from '@quadhop/domain/time/durations';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';

import type { MemberContext } from '../platform/context';
import { parseDocument } from '../platform/documents';
import { retryOnConflict } from '../platform/retry-on-conflict';

const RETENTION_MS = 2 * DAY_MS;

const storedUsageSchema = usageSchema.extend({ requestHashes: z.array(z.string()) });
type StoredUsage = z.infer<typeof storedUsageSchema>;

/** Reads today’s usage. Throws when the limit is reached and `requestHash` is not yet counted. */
async function readUsage(
  { db, uid, now }: MemberContext,
  requestHash: string,
): Promise<{ snapshot: DocumentSnapshot; usage: Usage; requestHashes: string[] }> {
  const snapshot = await db.doc(`assistantUsage/${uid}`).get();
  const storedUsage = parseDocument(storedUsageSchema, snapshot);
  const date = getLocalDate(now);
  const { messageCount, requestHashes }: Omit<StoredUsage, 'date'> =
    storedUsage?.date === date ? storedUsage : { messageCount: 0, requestHashes: [] };
  const usage = { date, messageCount };
  if (getRemainingMessageCount(usage, now) === 0 && !requestHashes.includes(requestHash)) {
    throw new AppError(
      'assistantLimitReached',
      `messageCount ${messageCount} has reached the limit of ${DAILY_MESSAGE_LIMIT} on ${date}`,
    );
  }
  return { snapshot, usage, requestHashes };
}

/** Throws `assistantLimitReached`, so that a refused call costs one read and no search. */
export async function assertMessageAllowed(
  context: MemberContext,
  requestHash: string,
): Promise<void> {
  await readUsage(context, requestHash);
}

/** Counts the request once, however often it is retried, or throws `assistantLimitReached`. */
export function countMessage(context: MemberContext, requestHash: string): Promise<void> {
  return retryOnConflict(async () => {
    const { snapshot, usage, requestHashes } = await readUsage(context, requestHash);
    if (requestHashes.includes(requestHash)) return;

    const data = {
      date: usage.date,
      messageCount: usage.messageCount + 1,
      requestHashes: [...requestHashes, requestHash],
      expiresAt: addMilliseconds(context.now, RETENTION_MS),
    };
    if (snapshot.exists) await snapshot.ref.update(data, { lastUpdateTime: snapshot.updateTime });
    else await snapshot.ref.create(data);
  });
}
