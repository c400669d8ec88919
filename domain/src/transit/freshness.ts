import { MINUTE_MS } from '../time/durations';
import type { Arrival, ArrivalStatus } from './snapshot';

// On the phone, every `now` here is server time, so that a wrong device clock changes nothing.

export const STALE_AGE_MS = 2 * MINUTE_MS;
export const EXPIRED_AGE_MS = 10 * MINUTE_MS;
export const ARRIVAL_WINDOW_MS = 90 * MINUTE_MS;

export type DisplayStatus = ArrivalStatus | 'stale';

export function isStale(updatedAt: Date, now: Date): boolean {
  return now.getTime() - updatedAt.getTime() > STALE_AGE_MS;
}

/** Expired data yields no times and no vehicles. */
export function isExpired(updatedAt: Date, now: Date): boolean {
  return now.getTime() - updatedAt.getTime() > EXPIRED_AGE_MS;
}

export function getDisplayStatus(
  { status, updatedAt }: Pick<Arrival, 'status' | 'updatedAt'>,
  now: Date,
): DisplayStatus {
  return status !== 'cancelled' && isStale(updatedAt, now) ? 'stale' : status;
}

/** Rounds down, so that a rider who trusts the number is never late. */
export function getMinutesUntil(expectedAt: Date, now: Date): number {
  return Math.max(0, Math.floor((expectedAt.getTime() - now.getTime()) / MINUTE_MS));
}
