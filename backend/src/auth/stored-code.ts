import { MAX_CODE_ATTEMPT_COUNT } from '@quadhop/domain/auth/sign-in-code';
import { storedDateSchema } from '@quadhop/domain/schemas';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { getSha256 } from '../platform/hash';

/** `signInCodes/{SHA-256 of the address}`: the latest code that was sent to one address. */
export const storedCodeSchema = z.object({
  codeHash: z.string(),
  failedAttemptCount: z.number(),
  sentAt: storedDateSchema,
  expiresAt: storedDateSchema,
});
export type StoredCode = z.infer<typeof storedCodeSchema>;

export function getCodeReference(db: Firestore, email: string): DocumentReference {
  return db.doc(`signInCodes/${getSha256(email)}`);
}

/** The address is part of the hash, so the document alone does not reveal the code. */
export function getCodeHash(email: string, code: string): string {
  return getSha256(`${email}:${code}`);
}

export function getRemainingAttemptCount(storedCode: StoredCode): number {
  return MAX_CODE_ATTEMPT_COUNT - storedCode.failedAttemptCount;
}
