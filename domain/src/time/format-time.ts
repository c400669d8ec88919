import {
  getDayDifference,
  getLocalDate,
  getLocalTime,
  getWeekday,
  type LocalDate,
} from './campus-time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** `weekday` 5 → "Friday" */
export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

/** 1230 → "8:30 PM" */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "8:30 PM", in campus time. */
export function formatTime(instant: Date): string {
  return formatMinuteOfDay(getLocalTime(instant).minuteOfDay);
}

/** "8:00 – 10:30 PM" or "10:00 PM – 1:00 AM" */
export function formatTimeRange(startAt: Date, endAt: Date): string {
  const startText = formatTime(startAt);
  const endText = formatTime(endAt);
  const isSameHalfDay =
    startText.slice(-2) === endText.slice(-2) && getLocalDate(startAt) === getLocalDate(endAt);
  return `${isSameHalfDay ? startText.slice(0, -3) : startText} – ${endText}`;
}

/** "Jan 15" */
export function formatMonthDay(date: LocalDate): string {
  const midnight = new Date(date);
  return `${MONTH_NAMES[midnight.getUTCMonth()]} ${midnight.getUTCDate()}`;
}

/** "Fri, Jan 15" */
export function formatDate(date: LocalDate): string {
  return `${getWeekdayName(getWeekday(date)).slice(0, 3)}, ${formatMonthDay(date)}`;
}

/** "Yesterday", "Today", "Tomorrow", or "Fri, Jan 15" */
export function formatRelativeDate(date: LocalDate, now: Date): string {
  const dayDifference = getDayDifference(getLocalDate(now), date);
  if (dayDifference === -1) return 'Yesterday';
  if (dayDifference === 0) return 'Today';
  if (dayDifference === 1) return 'Tomorrow';
  return formatDate(date);
}

/** "6:32 PM" for today, otherwise "Jan 14, 6:32 PM", so that old data never reads as recent. */
export function formatUpdateTime(updatedAt: Date, now: Date): string {
  const date = getLocalDate(updatedAt);
  if (date === getLocalDate(now)) return formatTime(updatedAt);
  return `${formatMonthDay(date)}, ${formatTime(updatedAt)}`;
}

/** "Just now", "12 min ago", "3 h ago", or "Jan 15" */
export function formatTimeAgo(instant: Date, now: Date): string {
  const ageMs = now.getTime() - instant.getTime();
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return formatMonthDay(getLocalDate(instant));
}
