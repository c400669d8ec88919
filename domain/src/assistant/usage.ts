import * as z from 'zod';

import { getLocalDate } from '../time/campus-time';

export const DAILY_MESSAGE_LIMIT = 30;

/** The part of `assistantUsage/{uid}` that the app reads. `date` is a campus date. */
export const usageSchema = z.object({ date: z.string(), messageCount: z.number() });
export type Usage = z.infer<typeof usageSchema>;

export function getRemainingMessageCount(usage: Usage | null, now: Date): number {
  const messageCount = usage?.date === getLocalDate(now) ? usage.messageCount : 0;
  return Math.max(0, DAILY_MESSAGE_LIMIT - messageCount);
}
