import { AppError } from '@quadhop/domain/errors/app-error';
import { storedDateSchema } from '@quadhop/domain/schemas';
import { addMilliseconds, SECOND_MS } from '@quadhop/domain/time/durations';
import * as z from 'zod';

import type { ServerContext } from './context';
import { parseDocument } from './documents';
import { getSha256 } from './hash';
import { retryOnConflict } from './retry-on-conflict';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

const counterSchema = z.object({ count: z.number(), expiresAt: storedDateSchema });

/**
 * Counts one use of `limit` by `subject` (a uid, an e-mail address or an IP address), or throws
 * `rateLimited`. The window starts at the first use. The subject is stored only as a hash.
 */
export async function consumeRateLimit(
  { db, now }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const reference = db.doc(`rateLimits/${limit.name}_${getSha256(subject)}`);
  await retryOnConflict(async () => {
    const snapshot = await reference.get();
    const storedCounter = parseDocument(counterSchema, snapshot);
    const { count, expiresAt } =
      storedCounter && storedCounter.expiresAt > now
        ? storedCounter
        : { count: 0, expiresAt: addMilliseconds(now, limit.windowMs) };
    if (count >= limit.maxCount) {
      throw new AppError(
        'rateLimited',
        `${limit.name} allows ${limit.maxCount} calls per ${limit.windowMs} ms`,
        {
          retryAfterSeconds: Math.ceil((expiresAt.getTime() - now.getTime()) / SECOND_MS),
        },
      );
    }
    const counter = { count: count + 1, expiresAt };
    if (snapshot.exists) await reference.update(counter, { lastUpdateTime: snapshot.updateTime });
    else await reference.create(counter);
  });
}
