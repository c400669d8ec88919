import { MAX_LIST_LENGTH, type Period } from '@quadhop/domain/assistant/query';
import { getTonightWindow } from '@quadhop/domain/events/event-filters';
import {
  addDays,
  getInstant,
  getLocalDate,
  getWeekday,
  type LocalDate,
} from '@quadhop/domain/time/campus-time';
import { formatDate, formatMonthDay } from '@quadhop/domain/time/format-time';

/** A night out belongs to the day on which it began, so a day runs from 04:00 to 04:00. */
export const DAY_START_MINUTE = 4 * 60;
export const EVENING_START_MINUTE = 17 * 60;
export const ANY_TIME: Period = { label: 'at any time', windows: [] };
export const NOW_LABEL = 'right now';
/** Begins the label of a period that leaves out events already in progress. */
export const STARTING_PREFIX = 'starting ';
export const WEEKEND_LABEL_PATTERN = /weekend$/;

export function createPeriod(label: string, startMs: number, endMs: number): Period {
  return { label, windows: [{ startMs, endMs }] };
}

export function createDateRangePeriod(
  label: string,
  firstDate: LocalDate,
  lastDate: LocalDate,
  startMinute = DAY_START_MINUTE,
): Period {
  const endAt = getInstant(addDays(lastDate, 1), DAY_START_MINUTE);
  return createPeriod(label, getInstant(firstDate, startMinute).getTime(), endAt.getTime());
}

export function createDayPeriod(date: LocalDate, now: Date): Period {
  const today = getLocalDate(now);
  if (date === today) return createDateRangePeriod('today', date, date, 0);
  const label = date === addDays(today, 1) ? 'tomorrow' : `on ${formatDate(date)}`;
  return createDateRangePeriod(label, date, date);
}

export function createDaysPeriod(firstDate: LocalDate, lastDate: LocalDate): Period {
  const label = `from ${formatMonthDay(firstDate)} to ${formatMonthDay(lastDate)}`;
  return createDateRangePeriod(label, firstDate, lastDate);
}

export function createTonightPeriod(now: Date): Period {
  const { startAt, endAt } = getTonightWindow(now);
  return createPeriod('tonight', startAt.getTime(), endAt.getTime());
}

/** Returns the first `weekday` (0 for Sunday) on or after `date`. */
export function getNextWeekday(date: LocalDate, weekday: number): LocalDate {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

/** Runs from Friday evening to the end of `sunday`. */
export function createWeekendPeriod(label: string, sunday: LocalDate): Period {
  return createDateRangePeriod(label, addDays(sunday, -2), sunday, EVENING_START_MINUTE);
}

export function joinPeriods(periods: Period[]): Period | null {
  if (periods.length === 0) return null;
  const keptPeriods = periods.slice(0, MAX_LIST_LENGTH);
  return {
    label: keptPeriods.map((period) => period.label).join(' or '),
    windows: keptPeriods.flatMap((period) => period.windows),
  };
}
