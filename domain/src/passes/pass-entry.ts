import { hasEventEnded, type CampusEvent } from '../events/event';
import type { Pass } from './pass';

export interface PassEntry {
  pass: Pass;
  event: CampusEvent;
}

export type Period = 'upcoming' | 'past';

/** Upcoming items come soonest first, and past ones latest first. */
export function selectPeriod<T extends { event: CampusEvent }>(
  items: T[],
  period: Period,
  now: Date,
): T[] {
  const direction = period === 'upcoming' ? 1 : -1;
  return items
    .filter(({ event }) => hasEventEnded(event, now) === (period === 'past'))
    .sort(
      (first, second) =>
        direction * (first.event.startAt.getTime() - second.event.startAt.getTime()),
    );
}
