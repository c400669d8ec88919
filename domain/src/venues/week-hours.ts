import { addDays, getLocalDate, getWeekday, type LocalDate } from '../time/campus-time';
import { getWeekdayName } from '../time/format-time';
import { getEffectiveHours, type VenueHours } from './open-state';
import {
  DAYS_PER_WEEK,
  formatOpeningTime,
  getDayRanges,
  MINUTES_PER_DAY,
  type MinuteRange,
} from './opening-period';
import type { OpeningPeriod } from './venue';

export interface DayHoursRow {
  date: LocalDate;
  /** "Friday" */
  dayLabel: string;
  isToday: boolean;
  /** One line a period, such as "8 AM – 10 PM"; or the single line "Closed" or "Not published". */
  lines: string[];
}

function formatRange({ openMinute, closeMinute }: MinuteRange): string {
  if (openMinute === 0 && closeMinute === MINUTES_PER_DAY) return 'Open 24 hours';
  const openText = openMinute === 0 ? 'Midnight' : formatOpeningTime(openMinute);
  return `${openText} – ${formatOpeningTime(closeMinute)}`;
}

function formatDayLines(hours: OpeningPeriod[], weekday: number): string[] {
  const ranges = getDayRanges(hours, weekday);
  return ranges.length === 0 ? ['Closed'] : ranges.map(formatRange);
}

/** Returns today and the six days after it, or null when hours are not published. */
export function getWeekHours(venue: VenueHours, now: Date): DayHoursRow[] | null {
  const hours = getEffectiveHours(venue, now);
  if (hours === null) return null;
  const today = getLocalDate(now);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) => {
    const date = addDays(today, dayOffset);
    const weekday = getWeekday(date);
    const isPublished = venue.hoursValidThrough === null || date <= venue.hoursValidThrough;
    return {
      date,
      dayLabel: getWeekdayName(weekday),
      isToday: dayOffset === 0,
      lines: isPublished ? formatDayLines(hours, weekday) : ['Not published'],
    };
  });
}
