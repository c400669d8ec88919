import { getWeekdayName } from '@quadhop/domain/time/format-time';
import {
  DAYS_PER_WEEK,
  formatClockTime,
  MINUTES_PER_DAY,
} from '@quadhop/domain/venues/opening-period';
import type { OpeningPeriod } from '@quadhop/domain/venues/venue';

import { InvalidValueError } from './invalid-value-error';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const RULE_PATTERN = /^([a-z][a-z ,.-]*?):?\s*(closed|\d.*)$/;
const TIME_PATTERN = /^(\d{1,2})(?::([0-5]\d))?\s*(am|pm)?$/;

function createHoursError(problem: string): InvalidValueError {
  return new InvalidValueError(
    `hours: ${problem}; expected a value like "Mon-Fri 08:00-22:00; Sat 10:00-14:00, 17:00-02:00"`,
  );
}

function parseWeekday(text: string): number {
  const prefix = text.trim().replace(/\.$/, '');
  const weekday = WEEKDAYS.find((day) => getWeekdayName(day).toLowerCase().startsWith(prefix));
  if (weekday === undefined || prefix.length < 2) throw createHoursError(`"${text}" is not a day`);
  return weekday;
}

/** "fri-mon" → [5, 6, 0, 1] */
function parseDayRange(text: string): number[] {
  if (text.trim() === 'daily') return WEEKDAYS;
  const [firstDay = 0, lastDay = firstDay, ...otherDays] = text.split('-').map(parseWeekday);
  if (otherDays.length > 0) throw createHoursError(`"${text}" is not a range of days`);
  const dayCount = ((lastDay - firstDay + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (firstDay + offset) % DAYS_PER_WEEK);
}

/** Returns minutes since midnight. A bare hour such as "5" could be AM or PM, and is refused. */
function parseTime(text: string): number {
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (meridiem && hour >= 1 && hour <= 12) {
    return ((hour % 12) + (meridiem === 'pm' ? 12 : 0)) * 60 + minute;
  }
  if (!meridiem && minuteText && hour * 60 + minute <= MINUTES_PER_DAY) return hour * 60 + minute;
  throw createHoursError(`"${text}" is not a time`);
}

function parseTimeRange(text: string): Omit<OpeningPeriod, 'day'> {
  const [openText, closeText, ...otherTexts] = text.split('-').map((part) => part.trim());
  if (!openText || !closeText || otherTexts.length > 0) {
    throw createHoursError(`"${text}" is not a range of times`);
  }
  const openMinute = parseTime(openText);
  const closeMinute = parseTime(closeText);
  if (openMinute === MINUTES_PER_DAY) throw createHoursError(`"${text}" opens at 24:00`);
  // Read on a 24-hour clock, "9:00-5:00" would close at 5 AM, and "5:00-10:00" open at 5 AM.
  const hasMixedClocks = openText.endsWith('m') !== closeText.endsWith('m');
  const hasUnpaddedHour = [openText, closeText].some((timeText) => /^\d:\d\d$/.test(timeText));
  const fitsTwelveHourClock = Math.max(openMinute, closeMinute) < 13 * 60;
  if (hasMixedClocks || (hasUnpaddedHour && fitsTwelveHourClock)) {
    throw createHoursError(`"${text}" is ambiguous without two-digit hours, or AM and PM on both`);
  }
  return { open: formatClockTime(openMinute), close: formatClockTime(closeMinute) };
}

/** Parses `Mon-Fri 08:00-22:00; Sat 10:00-14:00, 17:00-02:00`. A day that is not named is closed. */
export function parseHours(text: string): OpeningPeriod[] {
  const rules = text
    .toLowerCase()
    .replace(/\p{Dash}/gu, '-')
    .split(/[;\n]/)
    .map((rule) => rule.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  if (rules.length === 0) throw createHoursError(`"${text}" names no day`);

  const namedDays = new Set<number>();
  const periods: OpeningPeriod[] = [];
  for (const rule of rules) {
    const [, daysText, timesText] = RULE_PATTERN.exec(rule) ?? [];
    if (!daysText || !timesText) throw createHoursError(`"${rule}" is not days followed by times`);
    const timeRanges = timesText === 'closed' ? [] : timesText.split(',').map(parseTimeRange);
    for (const day of daysText.split(',').flatMap(parseDayRange)) {
      // A second rule for a day could mean either an exception or an addition.
      if (namedDays.has(day)) throw createHoursError(`${getWeekdayName(day)} is named twice`);
      namedDays.add(day);
      periods.push(...timeRanges.map((timeRange) => ({ day, ...timeRange })));
    }
  }
  return periods.sort(
    (first, second) => first.day - second.day || first.open.localeCompare(second.open),
  );
}
