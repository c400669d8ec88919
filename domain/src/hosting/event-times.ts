import { getInstant, getLocalTime, type TimeWindow } from '../time/campus-time';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time/durations';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;
const MIN_LEAD_TIME_MS = 30 * MINUTE_MS;
const EARLIEST_DEFAULT_START_MINUTE = 8 * 60;
const EVENING_START_MINUTE = 18 * 60;

/** Returns two hours from the first full hour at least 30 minutes away. At night, the next 6 PM. */
export function getDefaultTimes(now: Date): TimeWindow {
  const earliestTime = getLocalTime(addMilliseconds(now, MIN_LEAD_TIME_MS));
  const nextHour = getInstant(earliestTime.date, Math.ceil(earliestTime.minuteOfDay / 60) * 60);
  const { date, minuteOfDay } = getLocalTime(nextHour);
  const startAt =
    minuteOfDay < EARLIEST_DEFAULT_START_MINUTE ? getInstant(date, EVENING_START_MINUTE) : nextHour;
  return { startAt, endAt: addMilliseconds(startAt, DEFAULT_DURATION_MS) };
}

/** Moves the end with the start. An end that is not after the old start stays where it is. */
export function moveStart(times: TimeWindow, startAt: Date): TimeWindow {
  const durationMs = times.endAt.getTime() - times.startAt.getTime();
  return { startAt, endAt: durationMs > 0 ? addMilliseconds(startAt, durationMs) : times.endAt };
}
