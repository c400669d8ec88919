import type { CampusEvent } from '../events/event';
import { getLocalDate } from '../time/campus-time';
import { formatDate, formatTime, formatTimeRange } from '../time/format-time';

type Schedule = Pick<CampusEvent, 'startAt' | 'endAt' | 'isAllDay' | 'isEndTimeKnown'>;

/** "Fri, Jan 15 · 8:00 – 10:30 PM". It never says "Today", so it stays true in mail and links. */
export function formatAbsoluteSchedule(event: Schedule): string {
  const dateText = formatDate(getLocalDate(event.startAt));
  if (event.isAllDay) return `${dateText} · All day`;
  if (!event.isEndTimeKnown) return `${dateText} · ${formatTime(event.startAt)}`;
  return `${dateText} · ${formatTimeRange(event.startAt, event.endAt)}`;
}
