import * as z from 'zod';

import { SECOND_MS } from '../time/durations';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const RESEND_INTERVAL_MS = 30 * SECOND_MS;

export const signInCodeSchema = z.string().regex(/^\d*$/).length(CODE_LENGTH);

/** Returns the code's digits from typed or pasted text, such as "Code: 123 456". */
export function getCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Returns the whole seconds, from 30 down to 0, until another code can be sent. */
export function getResendWaitSeconds(sentAt: Date, now: Date): number {
  const elapsedMs = Math.max(0, now.getTime() - sentAt.getTime());
  return Math.max(0, Math.ceil((RESEND_INTERVAL_MS - elapsedMs) / SECOND_MS));
}
