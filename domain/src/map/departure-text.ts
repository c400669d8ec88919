import { formatCount } from '../format-count';
import { getLocalDate } from '../time/campus-time';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { formatRelativeDate, formatTime } from '../time/format-time';
import { getMinutesUntil, type DisplayStatus } from '../transit/freshness';
import type { Arrival } from '../transit/snapshot';
import type { DepartureGroup } from './departure-board';

const MAX_LATER_DEPARTURE_COUNT = 2;
const MIN_REPORTED_DELAY_MINUTES = 2;

export const STATUS_LABELS: Record<DisplayStatus, string> = {
  live: 'Live',
  scheduled: 'Scheduled',
  stale: 'Stale',
  cancelled: 'Cancelled',
};

/** "Updated 8 s ago" or "Updated 3 min ago" */
export function formatDataAge(updatedAt: Date, now: Date): string {
  const ageMs = Math.max(0, now.getTime() - updatedAt.getTime());
  if (ageMs < MINUTE_MS) return `Updated ${Math.floor(ageMs / SECOND_MS)} s ago`;
  return `Updated ${Math.floor(ageMs / MINUTE_MS)} min ago`;
}

/** "now" or "in 2 minutes", for screen readers. */
export function formatSpokenWait(expectedAt: Date, now: Date): string {
  const minuteCount = getMinutesUntil(expectedAt, now);
  return minuteCount === 0 ? 'now' : `in ${formatCount(minuteCount, 'minute')}`;
}

function formatDelay({ delaySeconds }: Arrival): string | null {
  const minuteCount = Math.trunc((delaySeconds ?? 0) / 60);
  if (Math.abs(minuteCount) < MIN_REPORTED_DELAY_MINUTES) return null;
  return minuteCount > 0 ? `${minuteCount} min late` : `${-minuteCount} min early`;
}

function formatLaterService({ departures }: DepartureGroup, now: Date): string {
  const [first, ...later] = departures;
  if (later.length === 0) return first.isLastTrip ? 'Last trip' : formatTime(first.expectedAt);
  const minuteCounts = later
    .slice(0, MAX_LATER_DEPARTURE_COUNT)
    .map((departure) => getMinutesUntil(departure.expectedAt, now));
  return `Then ${minuteCounts.join(', ')} min`;
}

/** The second line of a row: "Then 14, 26 min", "4 min late · Last trip" or "7:19 PM". */
export function formatGroupDetail(group: DepartureGroup, now: Date): string {
  const [first] = group.departures;
  if (first.status === 'cancelled') {
    return group.departures.map((departure) => formatTime(departure.expectedAt)).join(', ');
  }
  return [formatDelay(first), formatLaterService(group, now)].filter(Boolean).join(' · ');
}

/** "Tomorrow, 6:05 AM" */
export function formatServiceTime(expectedAt: Date, now: Date): string {
  return `${formatRelativeDate(getLocalDate(expectedAt), now)}, ${formatTime(expectedAt)}`;
}
