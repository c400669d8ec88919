import { describe, expect, it } from 'vitest';

import { buildEvent, buildImportedEvent } from '../testing/builders';
import { createCalendarEntry } from './calendar-entry';

describe('createCalendarEntry', () => {
  it('holds the times, the venue, the description and the source link', () => {
    const event = buildEvent({ description: 'Bring a blanket.' });

    expect(createCalendarEntry(event)).toEqual({
      title: 'Jazz Under the Oaks',
      startDate: event.startAt,
      endDate: event.endAt,
      allDay: false,
      timeZone: 'America/Los_Angeles',
      location: 'Frost Amphitheater',
      notes: `Bring a blanket.\n\n${event.sourceUrl}`,
    });
  });

  it('invents no duration when the end time is unknown', () => {
    const event = buildImportedEvent({ isEndTimeKnown: false });

    expect(createCalendarEntry(event).endDate).toEqual(event.startAt);
  });

  it('keeps an all-day event within its own day', () => {
    const event = buildImportedEvent({
      isAllDay: true,
      startAt: new Date('2027-01-16T00:00:00-08:00'),
      endAt: new Date('2027-01-17T00:00:00-08:00'),
    });

    expect(createCalendarEntry(event).endDate).toEqual(new Date('2027-01-16T12:00:00-08:00'));
  });
});
