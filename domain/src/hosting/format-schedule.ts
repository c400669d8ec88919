import { formatEventHours, type EventTimes } from '../events/event-text';
import { getLocalDate } from '../time/campus-time';
import { formatDate } from '../time/format-time';

/** "Fri, Jan 15 · 8:00 – 10:30 PM". It never says "Today", so it stays true in mail and links. */
export function formatAbsoluteSchedule(event: EventTimes): string {
  return `${formatDate(getLocalDate(event.startAt))} · ${formatEventHours(event)}`;
}
