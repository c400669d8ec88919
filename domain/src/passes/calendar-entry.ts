import { CAMPUS } from '../campus';
import type { CampusEvent } from '../events/event';
import { getInstant, getLocalDate } from '../time/campus-time';

const NOON_MINUTE_OF_DAY = 12 * 60;

export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  allDay: boolean;
  timeZone: string;
  location: string;
  notes: string;
}

function getEntryDates(event: CampusEvent): Pick<CalendarEntry, 'startDate' | 'endDate'> {
  if (event.isAllDay) {
    // Calendars count the day that contains `endDate`, so an end at midnight would add a second day.
    const noon = getInstant(getLocalDate(event.startAt), NOON_MINUTE_OF_DAY);
    return { startDate: noon, endDate: noon };
  }
  return { startDate: event.startAt, endDate: event.isEndTimeKnown ? event.endAt : event.startAt };
}

export function createCalendarEntry(event: CampusEvent): CalendarEntry {
  return {
    ...getEntryDates(event),
    title: event.title,
    allDay: event.isAllDay,
    timeZone: CAMPUS.timeZone,
    location: event.venueText ?? '',
    notes: [event.description, event.sourceUrl].filter(Boolean).join('\n\n'),
  };
}
