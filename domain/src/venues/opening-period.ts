import { formatMinuteOfDay } from '../time/format-time';
import type { OpeningPeriod } from './venue';

export const MINUTES_PER_DAY = 24 * 60;
export const DAYS_PER_WEEK = 7;

/** Wall-clock minutes since a reference midnight. `closeMinute` is exclusive. */
export interface MinuteRange {
  openMinute: number;
  closeMinute: number;
}

/** "08:30" → 510 */
function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

/** 510 → "08:30" */
export function formatClockTime(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  return [hour, minuteOfDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns the periods that open on `weekday`, in order, relative to that day's midnight. */
export function getDayRanges(hours: OpeningPeriod[], weekday: number): MinuteRange[] {
  return hours
    .filter((period) => period.day === weekday)
    .map((period) => {
      const openMinute = parseClockTime(period.open);
      const closeMinute = parseClockTime(period.close);
      const isPastMidnight = closeMinute <= openMinute;
      return { openMinute, closeMinute: closeMinute + (isPastMidnight ? MINUTES_PER_DAY : 0) };
    })
    .sort((first, second) => first.openMinute - second.openMinute);
}

/** 480 → "8 AM", 510 → "8:30 AM", 1440 → "midnight" */
export function formatOpeningTime(minute: number): string {
  if (minute % MINUTES_PER_DAY === 0) return 'midnight';
  return formatMinuteOfDay(minute).replace(':00', '');
}
