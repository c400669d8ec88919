import { MAX_EVENT_DURATION_HOURS, type CampusEvent } from '@quadhop/domain/events/event';
import {
  addDays,
  getDayWindow,
  getLocalDate,
  type LocalDate,
  type TimeWindow,
} from '@quadhop/domain/time/campus-time';
import { addMilliseconds, HOUR_MS } from '@quadhop/domain/time/durations';

import type { SourceRecord } from '../feed';

/** Filters treat an event without an end time as this long. */
const ASSUMED_DURATION_MS = HOUR_MS;

export interface Schedule extends Pick<
  CampusEvent,
  'startAt' | 'endAt' | 'isAllDay' | 'isEndTimeKnown'
> {
  /** Set on each day of a split record but its first, which keeps the record's own id. */
  continuationDate: LocalDate | null;
}

function splitByDay(span: TimeWindow, window: TimeWindow): Schedule[] {
  const firstDate = getLocalDate(span.startAt);
  const endMs = Math.min(span.endAt.getTime(), window.endAt.getTime());
  const schedules: Schedule[] = [];
  let date = span.startAt < window.startAt ? getLocalDate(window.startAt) : firstDate;
  for (let day = getDayWindow(date); day.startAt.getTime() < endMs; day = getDayWindow(date)) {
    schedules.push({
      startAt: span.startAt > day.startAt ? span.startAt : day.startAt,
      endAt: span.endAt < day.endAt ? span.endAt : day.endAt,
      isAllDay: span.startAt <= day.startAt && span.endAt >= day.endAt,
      isEndTimeKnown: true,
      continuationDate: date === firstDate ? null : date,
    });
    date = addDays(date, 1);
  }
  return schedules;
}

/** Returns the times of `record`. A record over 24 hours gives one schedule a day of `window`. */
export function getSchedules(record: SourceRecord, window: TimeWindow): Schedule[] {
  const { startAt, endAt, isAllDay } = record;
  if (endAt === null || endAt <= startAt) {
    const assumedEndAt = addMilliseconds(startAt, ASSUMED_DURATION_MS);
    return [
      { startAt, endAt: assumedEndAt, isAllDay, isEndTimeKnown: false, continuationDate: null },
    ];
  }
  if (endAt.getTime() - startAt.getTime() > MAX_EVENT_DURATION_HOURS * HOUR_MS) {
    return splitByDay({ startAt, endAt }, window);
  }
  return [{ startAt, endAt, isAllDay, isEndTimeKnown: true, continuationDate: null }];
}
