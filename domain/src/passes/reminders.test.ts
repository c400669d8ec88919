import { describe, expect, it } from 'vitest';

import { buildEvent, TEST_NOW } from '../testing/builders';
import { buildPass } from '../testing/pass-builders';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { getReminders, MAX_REMINDER_COUNT, REMINDER_LEAD_MS } from './reminders';

const pass = buildPass();

describe('getReminders', () => {
  it('schedules one an hour before, in words that stay true after a cancellation', () => {
    expect(getReminders([{ pass, event: buildEvent() }], TEST_NOW)).toEqual([
      {
        eventId: 'event-1',
        title: 'Jazz Under the Oaks',
        body: 'Your RSVP was for 8:00 PM at Frost Amphitheater. Open your pass for the latest.',
        triggerAt: new Date('2027-01-15T19:00:00-08:00'),
      },
    ]);
  });

  it.each([
    ['a cancelled event', pass, buildEvent({ status: 'cancelled' })],
    ['an all-day event', pass, buildEvent({ isAllDay: true })],
    ['a used pass', buildPass({ status: 'used' }), buildEvent()],
    ['a due reminder', pass, buildEvent({ startAt: addMilliseconds(TEST_NOW, REMINDER_LEAD_MS) })],
  ])('returns none for %s', (_description, entryPass, event) => {
    expect(getReminders([{ pass: entryPass, event }], TEST_NOW)).toEqual([]);
  });

  it('keeps the soonest when there are too many', () => {
    const entries = Array.from({ length: MAX_REMINDER_COUNT + 1 }, (_, index) => ({
      pass,
      event: buildEvent({
        id: `e${index}`,
        startAt: addMilliseconds(TEST_NOW, (99 - index) * DAY_MS),
      }),
    }));

    const eventIds = getReminders(entries, TEST_NOW).map(({ eventId }) => eventId);

    expect(eventIds).toHaveLength(MAX_REMINDER_COUNT);
    expect(eventIds).not.toContain('e0');
  });
});
