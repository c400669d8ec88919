import { setTimeout as sleep } from 'node:timers/promises';

import { AppError } from '@quadhop/domain/errors/app-error';
import { GrpcStatus } from 'firebase-admin/firestore';

const RETRY_TIMEOUT_MS = 50_000;
const BASE_DELAY_MS = 20;
const MAX_DELAY_MS = 1500;
const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

export function isWriteConflict(error: unknown): boolean {
  if (!(error instanceof Error) || !('code' in error)) return false;
  // A query without its composite index also fails with FAILED_PRECONDITION, and never recovers.
  return CONFLICT_STATUSES.includes(error.code) && !error.message.includes('requires an index');
}

/**
 * Repeats `readAndWrite` until its write preconditions (`lastUpdateTime`, or `create`) hold.
 * Use it for contended documents: under load, `runTransaction` aborts most callers on its locks.
 */
export async function retryOnConflict<T>(readAndWrite: () => Promise<T>): Promise<T> {
  const deadlineMs = Date.now() + RETRY_TIMEOUT_MS;
  for (let attemptIndex = 0; Date.now() < deadlineMs; attemptIndex += 1) {
    try {
      return await readAndWrite();
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
      await sleep(Math.random() * Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptIndex));
    }
  }
  throw new AppError('writeConflict', `write preconditions failed for ${RETRY_TIMEOUT_MS} ms`);
}
