import { MINUTE_MS, SECOND_MS } from '../time/durations';

export const POLL_INTERVAL_MS = 10 * SECOND_MS;
export const MAX_POLL_DELAY_MS = 2 * MINUTE_MS;
/** One lost request leaves the last times on screen, with their age. The next removes them. */
export const MAX_TOLERATED_FAILURE_COUNT = 1;

/** Doubles `intervalMs` for each consecutive failure, up to `MAX_POLL_DELAY_MS`. */
export function getPollDelayMs(intervalMs: number, failureCount: number): number {
  return Math.min(intervalMs * 2 ** failureCount, MAX_POLL_DELAY_MS);
}
