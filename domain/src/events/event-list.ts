import { getDayWindow, getLocalDate, type LocalDate } from '../time/campus-time';
import type { CampusEvent } from './event';

export interface EventDay {
  date: LocalDate;
  timedEvents: CampusEvent[];
  allDayEvents: CampusEvent[];
}

export type EventListItem =
  | { type: 'day'; key: string; date: LocalDate; eventCount: number }
  | { type: 'allDay'; key: string; date: LocalDate; events: CampusEvent[]; isExpanded: boolean }
  | { type: 'event'; key: string; event: CampusEvent };

export function compareByStartTime(first: CampusEvent, second: CampusEvent): number {
  return first.startAt.getTime() - second.startAt.getTime();
}

/** Groups `events`, sorted by start time, by campus date. Earlier starts count as today. */
export function groupEventsByDay(events: CampusEvent[], now: Date): EventDay[] {
  const days: EventDay[] = [];
  let day: EventDay | undefined;
  let dayEndMs = 0;
  for (const event of events) {
    if (!day || event.startAt.getTime() >= dayEndMs) {
      const date = getLocalDate(event.startAt > now ? event.startAt : now);
      day = { date, timedEvents: [], allDayEvents: [] };
      dayEndMs = getDayWindow(date).endAt.getTime();
      days.push(day);
    }
    (event.isAllDay ? day.allDayEvents : day.timedEvents).push(event);
  }
  return days;
}

/** Flattens `days` into list rows. A day's all-day events share one row until it is expanded. */
export function getEventListItems(
  days: EventDay[],
  isDayExpanded: (date: LocalDate) => boolean,
): EventListItem[] {
  const items: EventListItem[] = [];
  for (const { date, timedEvents, allDayEvents } of days) {
    const isExpanded = isDayExpanded(date);
    items.push({
      type: 'day',
      key: `day:${date}`,
      date,
      eventCount: timedEvents.length + allDayEvents.length,
    });
    if (allDayEvents.length > 0) {
      items.push({ type: 'allDay', key: `allDay:${date}`, date, events: allDayEvents, isExpanded });
    }
    for (const event of isExpanded ? [...allDayEvents, ...timedEvents] : timedEvents) {
      items.push({ type: 'event', key: event.id, event });
    }
  }
  return items;
}
