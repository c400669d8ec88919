import { formatCount } from '../format-count';
import { getLocalDate } from '../time/campus-time';
import { HOUR_MS } from '../time/durations';
import { formatRelativeDate, formatTime, formatTimeRange } from '../time/format-time';
import { isEventFull, isEventInProgress, type CampusEvent } from './event';

const LOW_SPOT_COUNT = 20;
/** Further ahead, a time of day alone reads as earlier today. */
const MAX_UNDATED_END_MS = 12 * HOUR_MS;

export type EventTimes = Pick<CampusEvent, 'startAt' | 'endAt' | 'isAllDay' | 'isEndTimeKnown'> &
  Partial<Pick<CampusEvent, 'status'>>;
type Attendance = Pick<CampusEvent, 'rsvpCount' | 'capacity'>;

/** "All day", "8:00 PM" when the end is unknown, or "8:00 – 10:30 PM" */
export function formatEventHours(event: EventTimes): string {
  if (event.isAllDay) return 'All day';
  return event.isEndTimeKnown
    ? formatTimeRange(event.startAt, event.endAt)
    : formatTime(event.startAt);
}

/** "Today", "Tomorrow", or "Fri, Jan 15" */
export function formatEventDay(event: EventTimes, now: Date): string {
  return formatRelativeDate(getLocalDate(event.startAt), now);
}

export function isTimedEventInProgress(event: EventTimes, now: Date): boolean {
  return event.status !== 'cancelled' && !event.isAllDay && isEventInProgress(event, now);
}

/** "Now · until 7:30 PM" while in progress; otherwise the hours, after the day if `isDayShown`. */
export function formatEventTime(event: EventTimes, now: Date, isDayShown: boolean): string {
  if (isTimedEventInProgress(event, now)) {
    if (!event.isEndTimeKnown) return `Started ${formatTime(event.startAt)}`;
    const endsLateTomorrow =
      getLocalDate(event.endAt) !== getLocalDate(now) &&
      event.endAt.getTime() - now.getTime() > MAX_UNDATED_END_MS;
    return `Now · until ${formatTime(event.endAt)}${endsLateTomorrow ? ' tomorrow' : ''}`;
  }
  const hours = formatEventHours(event);
  return isDayShown ? `${formatEventDay(event, now)} · ${hours}` : hours;
}

/** "108 going" or "Attendance unknown" */
export function formatAttendance(event: Attendance): string {
  return event.rsvpCount === null ? 'Attendance unknown' : `${event.rsvpCount} going`;
}

/** "Full", "12 spots left", or null when there is no limit. */
export function formatSpotsLeft(event: Attendance): string | null {
  if (event.capacity === null || event.rsvpCount === null) return null;
  return isEventFull(event)
    ? 'Full'
    : `${formatCount(event.capacity - event.rsvpCount, 'spot')} left`;
}

/** The attendance, followed by the spots left once they are few. */
export function formatAttendanceSummary(event: Attendance): string {
  const isFillingUp =
    event.capacity !== null &&
    event.rsvpCount !== null &&
    event.rsvpCount > 0 &&
    event.capacity - event.rsvpCount <= LOW_SPOT_COUNT;
  return isFillingUp
    ? `${formatAttendance(event)} · ${formatSpotsLeft(event)}`
    : formatAttendance(event);
}

export function getVenueName(event: Pick<CampusEvent, 'venueText'>): string {
  return event.venueText ?? 'Pinned on the map';
}

export function getSourceName(event: Pick<CampusEvent, 'sourceName'>): string {
  return event.sourceName ?? 'Member';
}
