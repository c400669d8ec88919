import * as z from 'zod';

import { storedDateSchema } from '../schemas';

/** `passes/{eventId}_{uid}` */
export const passSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  userId: z.string(),
  /** Lower-case hex SHA-256 of the base64url token text. */
  tokenHash: z.string(),
  status: z.enum(['active', 'used', 'revoked']),
  usedAt: storedDateSchema.nullable(),
  /** The scan that used the pass, so that a retry of it is answered `valid` again. */
  scanId: z.string().nullable(),
  createdAt: storedDateSchema,
});
export type Pass = z.infer<typeof passSchema>;

export function getPassId(eventId: string, uid: string): string {
  return `${eventId}_${uid}`;
}

export function createActivePass(eventId: string, uid: string, tokenHash: string, now: Date): Pass {
  return {
    id: getPassId(eventId, uid),
    eventId,
    userId: uid,
    tokenHash,
    status: 'active',
    usedAt: null,
    scanId: null,
    createdAt: now,
  };
}
