import type { Hours, Period, Query } from '@quadhop/domain/assistant/query';
import { hasEventEnded } from '@quadhop/domain/events/event';
import { getLocalTime, getWeekday } from '@quadhop/domain/time/campus-time';
import { HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';

import type { SearchableEvent } from '../assistant-request';
import {
  DAY_START_MINUTE,
  EVENING_START_MINUTE,
  STARTING_PREFIX,
  WEEKEND_LABEL_PATTERN,
} from '../parsing/periods';

const MINUTES_PER_DAY = 24 * 60;
const FRIDAY = 5;
const DROP_IN_DURATION_MS = 6 * HOUR_MS;

type Interval = [start: number, end: number];

/** An event fits a range that it starts in, or that it shares over half of either with. */
function isFitting([eventStart, eventEnd]: Interval, [rangeStart, rangeEnd]: Interval): boolean {
  if (eventStart >= rangeStart) return eventStart < rangeEnd;
  const overlap = Math.min(eventEnd, rangeEnd) - rangeStart;
  return 2 * overlap > Math.min(eventEnd - eventStart, rangeEnd - rangeStart);
}

function isInPeriod(event: SearchableEvent, period: Period, now: Date): boolean {
  if (period.windows.length === 0) return true;
  if (event.isAllDay && period.label === 'tonight') return false;
  const endMs = event.endAt.getTime();
  // An all-day event starts at midnight, which otherwise counts as the night before.
  const startMs = event.startAt.getTime() + (event.isAllDay ? DAY_START_MINUTE * MINUTE_MS : 0);
  const nowMs = now.getTime();
  if (period.label.startsWith(STARTING_PREFIX) && startMs < nowMs) return false;
  return period.windows.some((window) => {
    const isUnderway = startMs <= nowMs && window.startMs <= nowMs && nowMs < window.endMs;
    return isUnderway || isFitting([startMs, endMs], [window.startMs, window.endMs]);
  });
}

function isInHours(event: SearchableEvent, hours: Hours): boolean {
  if (event.isAllDay) return hours.startMinute < EVENING_START_MINUTE;
  const { minuteOfDay } = getLocalTime(event.startAt);
  const startMinute = minuteOfDay < DAY_START_MINUTE ? minuteOfDay + MINUTES_PER_DAY : minuteOfDay;
  const endMinute = startMinute + (event.endAt.getTime() - event.startAt.getTime()) / MINUTE_MS;
  return isFitting([startMinute, endMinute], [hours.startMinute, hours.endMinute]);
}

export function isTimeMatch(event: SearchableEvent, query: Query, now: Date): boolean {
  const { period, excludedPeriod, hours, excludedHours } = query;
  if (hasEventEnded(event, now)) return false;
  if (period && !isInPeriod(event, period, now)) return false;
  if (excludedPeriod && isInPeriod(event, excludedPeriod, now)) return false;
  if (hours && !isInHours(event, hours)) return false;
  return !(excludedHours && isInHours(event, excludedHours));
}

/** True for a listing that is open for much of the day, such as an exhibition. */
export function isDropInListing(event: SearchableEvent): boolean {
  return event.isAllDay || event.endAt.getTime() - event.startAt.getTime() >= DROP_IN_DURATION_MS;
}

/** Drop-in listings, and the Friday evening of a weekend, are cited after the other matches. */
export function isSecondaryTimeMatch(event: SearchableEvent, query: Query): boolean {
  if (isDropInListing(event)) return true;
  if (!WEEKEND_LABEL_PATTERN.test(query.period?.label ?? '')) return false;
  return getWeekday(getLocalTime(event.startAt).date) === FRIDAY;
}
