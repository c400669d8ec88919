import { escapeRegExp } from '../escape-reg-exp';
import { getWalkingMinutes, hasCoordinates, type Coordinates } from '../geo/distance';
import {
  addDays,
  getInstant,
  getLocalTime,
  isOverlapping,
  type TimeWindow,
} from '../time/campus-time';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { hasEventEnded, type CampusEvent, type Vibe } from './event';

const NIGHT_START_MINUTE = 17 * 60;
const NIGHT_END_MINUTE = 4 * 60;

export const TIME_FILTERS = ['now', 'tonight', 'thisWeek'] as const;
export type TimeFilter = (typeof TIME_FILTERS)[number];
export const TIME_FILTER_LABELS: Record<TimeFilter, string> = {
  now: 'Now',
  tonight: 'Tonight',
  thisWeek: 'This week',
};

export const WALKING_MINUTE_OPTIONS = [5, 10, 20] as const;

export interface EventFilters {
  time: TimeFilter | null;
  /** An event matches any of these. Empty matches every vibe. */
  vibes: Vibe[];
  maxWalkingMinutes: number | null;
  searchText: string;
}

export const EMPTY_FILTERS: EventFilters = {
  time: null,
  vibes: [],
  maxWalkingMinutes: null,
  searchText: '',
};

export function hasActiveFilter(filters: EventFilters): boolean {
  return (
    filters.time !== null ||
    filters.vibes.length > 0 ||
    filters.maxWalkingMinutes !== null ||
    filters.searchText.trim() !== ''
  );
}

/** Returns 17:00–04:00 campus time. Before 04:00 it is the night in progress. */
export function getTonightWindow(now: Date): TimeWindow {
  const { date, minuteOfDay } = getLocalTime(now);
  const startDate = minuteOfDay < NIGHT_END_MINUTE ? addDays(date, -1) : date;
  return {
    startAt: getInstant(startDate, NIGHT_START_MINUTE),
    endAt: getInstant(addDays(startDate, 1), NIGHT_END_MINUTE),
  };
}

function getFilterWindow(time: TimeFilter, now: Date): TimeWindow {
  if (time === 'tonight') return getTonightWindow(now);
  return { startAt: now, endAt: addMilliseconds(now, time === 'now' ? 1 : 7 * DAY_MS) };
}

/** Returns null when the member's location or the event's coordinates are unknown. */
export function getEventWalkingMinutes(
  event: CampusEvent,
  location: Coordinates | null,
): number | null {
  return location && hasCoordinates(event) ? getWalkingMinutes(location, event) : null;
}

/** Lower-cases `text` and removes its accents, so that "cafe" finds "Café". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();
}

/** Returns one pattern for each term. A Latin term matches at the start of a word. */
function getSearchPatterns(searchText: string): RegExp[] {
  const terms = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  return terms.map((term) => {
    const escapedTerm = escapeRegExp(term);
    return new RegExp(/^\w/.test(term) ? `\\b${escapedTerm}` : escapedTerm);
  });
}

const searchTextByEvent = new WeakMap<CampusEvent, string>();

function getSearchText(event: CampusEvent): string {
  const cachedText = searchTextByEvent.get(event);
  if (cachedText !== undefined) return cachedText;
  const text = normalizeSearchText(
    `${event.title}\n${event.venueText ?? ''}\n${event.description}`,
  );
  searchTextByEvent.set(event, text);
  return text;
}

/**
 * Returns the `events` that have not ended and match every filter, in their given order.
 * The distance filter applies only with a `location`.
 */
export function filterEvents(
  events: CampusEvent[],
  filters: EventFilters,
  now: Date,
  location: Coordinates | null,
): CampusEvent[] {
  const timeWindow = filters.time && getFilterWindow(filters.time, now);
  const maxWalkingMinutes = location && filters.maxWalkingMinutes;
  const searchPatterns = getSearchPatterns(filters.searchText);

  return events.filter((event) => {
    if (hasEventEnded(event, now)) return false;
    if (filters.vibes.length > 0 && !filters.vibes.includes(event.vibe)) return false;
    if (filters.time === 'tonight' && event.isAllDay) return false;
    if (timeWindow && !isOverlapping(event, timeWindow)) return false;
    if (maxWalkingMinutes !== null) {
      const walkingMinutes = getEventWalkingMinutes(event, location);
      if (walkingMinutes === null || walkingMinutes > maxWalkingMinutes) return false;
    }
    return searchPatterns.every((pattern) => pattern.test(getSearchText(event)));
  });
}
