// Hermes's Intl is incomplete, so all zone arithmetic uses js-joda and its bundled zone data.
import { Instant, ZoneId, type ZoneRules } from '@js-joda/core';
import '@js-joda/timezone/dist/js-joda-timezone-60-year-range.js';

import { CAMPUS } from '../campus';
import { DAY_MS, MINUTE_MS, SECOND_MS } from './durations';

/** A calendar date without a zone, as `YYYY-MM-DD`. Local dates compare correctly as strings. */
export type LocalDate = string;

export interface LocalTime {
  date: LocalDate;
  /** Wall-clock minutes since midnight, 0–1439. */
  minuteOfDay: number;
}

export interface TimeWindow {
  startAt: Date;
  /** Exclusive. */
  endAt: Date;
}

const rulesByTimeZone = new Map<string, ZoneRules>();

function getOffsetMs(epochMs: number, timeZone: string): number {
  const rules = rulesByTimeZone.get(timeZone) ?? ZoneId.of(timeZone).rules();
  rulesByTimeZone.set(timeZone, rules);
  return rules.offset(Instant.ofEpochMilli(epochMs)).totalSeconds() * SECOND_MS;
}

export function getLocalTime(instant: Date, timeZone: string = CAMPUS.timeZone): LocalTime {
  const wallClock = new Date(instant.getTime() + getOffsetMs(instant.getTime(), timeZone));
  return {
    date: wallClock.toISOString().slice(0, 10),
    minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
  };
}

export function getLocalDate(instant: Date, timeZone: string = CAMPUS.timeZone): LocalDate {
  return getLocalTime(instant, timeZone).date;
}

/**
 * Returns the instant at which the wall clock in `timeZone` reads `minuteOfDay` on `date`.
 * A `minuteOfDay` of 1440 or more falls on a later date. A time skipped by a daylight-saving
 * change moves forward; a repeated time resolves to its first occurrence.
 */
export function getInstant(
  date: LocalDate,
  minuteOfDay: number,
  timeZone: string = CAMPUS.timeZone,
): Date {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  // js-joda's `atZone` gives the same result, but is too slow to call for each day of a list.
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(wallClockMs - (validOffsetMs ?? offsetBeforeMs));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getDayDifference(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getDayWindow(date: LocalDate): TimeWindow {
  return { startAt: getInstant(date, 0), endAt: getInstant(addDays(date, 1), 0) };
}

export function isOverlapping(first: TimeWindow, second: TimeWindow): boolean {
  return (
    first.startAt.getTime() < second.endAt.getTime() &&
    second.startAt.getTime() < first.endAt.getTime()
  );
}
