import type { CampusEvent } from '../events/event';
import { addMilliseconds, HOUR_MS } from '../time/durations';
import { formatTime } from '../time/format-time';
import type { PassEntry } from './pass-entry';
import { getPassStatus } from './pass-status';

export const REMINDER_LEAD_MS = HOUR_MS;

/** iOS keeps at most 64 pending local notifications. */
export const MAX_REMINDER_COUNT = 60;

export interface Reminder {
  eventId: string;
  title: string;
  body: string;
  triggerAt: Date;
}

/** A closed app cannot learn of a change, so the text states only what the member signed up for. */
function createReminder(event: CampusEvent): Reminder {
  const venue = event.venueText ? ` at ${event.venueText}` : '';
  return {
    eventId: event.id,
    title: event.title,
    body: `Your RSVP was for ${formatTime(event.startAt)}${venue}. Open your pass for the latest.`,
    triggerAt: addMilliseconds(event.startAt, -REMINDER_LEAD_MS),
  };
}

/** Returns the reminders that should be pending, soonest first. An all-day event has none. */
export function getReminders(entries: PassEntry[], now: Date): Reminder[] {
  return entries
    .filter(({ pass, event }) => getPassStatus(pass, event) === 'active' && !event.isAllDay)
    .map(({ event }) => createReminder(event))
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
