import {
  addDays,
  getDayDifference,
  getLocalDate,
  getLocalTime,
  getWeekday,
  type LocalDate,
} from '../time/campus-time';
import { getWeekdayName } from '../time/format-time';
import {
  DAYS_PER_WEEK,
  formatOpeningTime,
  getDayRanges,
  MINUTES_PER_DAY,
  type MinuteRange,
} from './opening-period';
import type { OpeningPeriod, Venue } from './venue';

export const HOURS_NOT_PUBLISHED_LABEL = 'Hours not published';

/** Today and the seven days after it: the next opening of a weekly period is at most that far. */
const SEARCH_DAY_COUNT = DAYS_PER_WEEK + 1;

export type VenueHours = Pick<Venue, 'hours' | 'hoursValidThrough'>;

export interface OpenState {
  isOpen: boolean;
  /** "Open until 10 PM" or "Closed · opens 8 AM" */
  label: string;
}

/** Returns null when the venue publishes no hours, or `hoursValidThrough` has passed. */
export function getEffectiveHours(venue: VenueHours, now: Date): OpeningPeriod[] | null {
  if (venue.hours === null || venue.hoursValidThrough === null) return venue.hours;
  return venue.hoursValidThrough < getLocalDate(now) ? null : venue.hours;
}

/** Returns the disjoint ranges that open from yesterday on, relative to the start of `today`. */
function getMergedRanges(
  hours: OpeningPeriod[],
  today: LocalDate,
  dayCount: number,
): MinuteRange[] {
  const todayWeekday = getWeekday(today);
  const ranges: MinuteRange[] = [];
  for (let dayOffset = -1; dayOffset < dayCount; dayOffset += 1) {
    const weekday = (todayWeekday + dayOffset + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    for (const dayRange of getDayRanges(hours, weekday)) {
      const openMinute = dayRange.openMinute + dayOffset * MINUTES_PER_DAY;
      const closeMinute = dayRange.closeMinute + dayOffset * MINUTES_PER_DAY;
      const previousRange = ranges.at(-1);
      if (previousRange && openMinute <= previousRange.closeMinute) {
        previousRange.closeMinute = Math.max(previousRange.closeMinute, closeMinute);
      } else {
        ranges.push({ openMinute, closeMinute });
      }
    }
  }
  return ranges;
}

/** "8 AM", "8 AM tomorrow", "8 AM Mon" or "8 AM next Fri" */
function formatDayTime(minute: number, today: LocalDate): string {
  // Midnight is named for the day that it ends: "midnight Fri" is Friday night.
  const dayOffset = Math.ceil(minute / MINUTES_PER_DAY) - 1;
  const timeText = formatOpeningTime(minute);
  if (dayOffset === 0) return timeText;
  if (dayOffset === 1) return `${timeText} tomorrow`;
  const weekdayText = getWeekdayName(getWeekday(addDays(today, dayOffset))).slice(0, 3);
  return `${timeText} ${dayOffset === DAYS_PER_WEEK ? 'next ' : ''}${weekdayText}`;
}

/**
 * Returns null when hours are not published. The label names no time after `hoursValidThrough`:
 * it then reads "Open now" or "Closed".
 */
export function getOpenState(venue: VenueHours, now: Date): OpenState | null {
  const hours = getEffectiveHours(venue, now);
  if (hours === null) return null;

  const { date: today, minuteOfDay } = getLocalTime(now);
  const validDayCount =
    venue.hoursValidThrough === null
      ? Infinity
      : getDayDifference(today, venue.hoursValidThrough) + 1;
  const dayCount = Math.min(SEARCH_DAY_COUNT, validDayCount);
  const range = getMergedRanges(hours, today, dayCount).find(
    ({ closeMinute }) => closeMinute > minuteOfDay,
  );

  if (!range) return { isOpen: false, label: 'Closed' };
  if (range.openMinute > minuteOfDay) {
    return { isOpen: false, label: `Closed · opens ${formatDayTime(range.openMinute, today)}` };
  }
  if (range.closeMinute >= dayCount * MINUTES_PER_DAY) {
    return { isOpen: true, label: dayCount > 1 ? 'Open 24 hours' : 'Open now' };
  }
  const isWithinOneDay = range.closeMinute - minuteOfDay < MINUTES_PER_DAY;
  const closeText = isWithinOneDay
    ? formatOpeningTime(range.closeMinute)
    : formatDayTime(range.closeMinute, today);
  return { isOpen: true, label: `Open until ${closeText}` };
}
