import { describe, expect, it } from 'vitest';

import { buildEvent, TEST_NOW } from '../testing/builders';
import { formatAttendanceSummary, formatEventTime } from './event-text';

describe('formatEventTime', () => {
  const afternoon = new Date('2027-01-15T18:00:00-08:00');

  it.each([
    ['a range in one half of the day', {}, '8:00 – 10:00 PM'],
    [
      'a range past midnight',
      { startAt: new Date('2027-01-15T23:00:00-08:00') },
      '11:00 PM – 1:00 AM',
    ],
    ['only the start when the end is unknown', { isEndTimeKnown: false }, '8:00 PM'],
    ['the end of an event in progress', { startAt: afternoon }, 'Now · until 8:00 PM'],
    [
      'no end for an event in progress without one',
      { startAt: afternoon, isEndTimeKnown: false },
      'Started 6:00 PM',
    ],
    [
      'an end tomorrow afternoon',
      { startAt: afternoon, endAt: new Date('2027-01-16T17:00:00-08:00') },
      'Now · until 5:00 PM tomorrow',
    ],
    [
      'an end tomorrow morning',
      { startAt: afternoon, endAt: new Date('2027-01-16T11:00:00-08:00') },
      'Now · until 11:00 AM tomorrow',
    ],
    [
      'an end later in the night',
      { startAt: afternoon, endAt: new Date('2027-01-16T02:00:00-08:00') },
      'Now · until 2:00 AM',
    ],
    ['an all-day event', { startAt: afternoon, isAllDay: true }, 'All day'],
    [
      'the hours of a cancelled event that would be in progress',
      { startAt: afternoon, status: 'cancelled' },
      '6:00 – 8:00 PM',
    ],
  ])('shows %s', (_, overrides, expectedText) => {
    expect(formatEventTime(buildEvent(overrides), TEST_NOW, false)).toBe(expectedText);
  });

  it('starts with the day when isDayShown is true', () => {
    expect(formatEventTime(buildEvent(), TEST_NOW, true)).toBe('Today · 8:00 – 10:00 PM');
  });
});

describe('formatAttendanceSummary', () => {
  it.each([
    [null, null, 'Attendance unknown'],
    [0, 10, '0 going'],
    [64, null, '64 going'],
    [64, 200, '64 going'],
    [119, 120, '119 going · 1 spot left'],
    [120, 120, '120 going · Full'],
  ])('shows rsvpCount %s with capacity %s as "%s"', (rsvpCount, capacity, expectedText) => {
    expect(formatAttendanceSummary({ rsvpCount, capacity })).toBe(expectedText);
  });
});
