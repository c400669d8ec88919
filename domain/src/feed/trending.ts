import * as z from 'zod';

import { hasEventEnded, type CampusEvent } from '../events/event';
import { DAY_MS } from '../time/durations';

export const TRENDING_COLLECTION = 'trending';
export const TRENDING_DOCUMENT_ID = 'flyers';
export const MAX_TRENDING_COUNT = 10;
export const TRENDING_WINDOW_MS = DAY_MS;
const MIN_FILL_RATIO = 0.7;

/** `trending/flyers`. It holds ids only, so the rules on `events` decide what a member sees. */
export const trendingSchema = z.object({ id: z.string(), eventIds: z.array(z.string()) });
export type Trending = z.infer<typeof trendingSchema>;

export interface TrendingCandidate {
  event: CampusEvent;
  /** RSVPs within `TRENDING_WINDOW_MS` that still stand. */
  recentRsvpCount: number;
}

export function canEventTrend(event: CampusEvent, now: Date): boolean {
  return event.status === 'published' && event.rsvpCount !== null && !hasEventEnded(event, now);
}

/** Returns the share of spots taken, or null when the event has no capacity or no known count. */
export function getFillRatio({ rsvpCount, capacity }: CampusEvent): number | null {
  return rsvpCount === null || capacity === null ? null : rsvpCount / capacity;
}

function compareByGain(first: TrendingCandidate, second: TrendingCandidate): number {
  return (
    second.recentRsvpCount - first.recentRsvpCount ||
    first.event.startAt.getTime() - second.event.startAt.getTime()
  );
}

function compareByFillRatio(first: TrendingCandidate, second: TrendingCandidate): number {
  const ratioDifference = (getFillRatio(second.event) ?? 0) - (getFillRatio(first.event) ?? 0);
  return ratioDifference || compareByGain(first, second);
}

/**
 * Returns the ids of the top events. It takes in turn from those that gained the most RSVPs and
 * those that are filling up, so that neither kind displaces the other.
 */
export function rankTrendingEvents(candidates: TrendingCandidate[], now: Date): string[] {
  const eligible = candidates.filter(({ event }) => canEventTrend(event, now));
  const gaining = eligible.filter(({ recentRsvpCount }) => recentRsvpCount > 0).sort(compareByGain);
  const filling = eligible
    .filter(({ event }) => (getFillRatio(event) ?? 0) >= MIN_FILL_RATIO)
    .sort(compareByFillRatio);

  const eventIds = new Set<string>();
  for (let rank = 0; rank < MAX_TRENDING_COUNT; rank += 1) {
    for (const candidate of [gaining[rank], filling[rank]]) {
      if (candidate) eventIds.add(candidate.event.id);
    }
  }
  return [...eventIds].slice(0, MAX_TRENDING_COUNT);
}
