import { expect, test } from 'vitest';

import { TEST_NOW } from '../testing/builders';
import { getWeekHours } from './week-hours';

const HOURS = [
  { day: 5, open: '17:00', close: '02:00' },
  { day: 5, open: '07:30', close: '10:00' },
  { day: 6, open: '00:00', close: '00:00' },
  { day: 1, open: '08:00', close: '00:00' },
];

test('lists seven days from today', () => {
  const rows = getWeekHours({ hours: HOURS, hoursValidThrough: null }, TEST_NOW);

  expect(rows).toMatchObject([
    { dayLabel: 'Friday', isToday: true, lines: ['7:30 AM – 10 AM', '5 PM – 2 AM'] },
    { dayLabel: 'Saturday', isToday: false, lines: ['Open 24 hours'] },
    { dayLabel: 'Sunday', lines: ['Closed'] },
    { dayLabel: 'Monday', lines: ['8 AM – midnight'] },
    { dayLabel: 'Tuesday' },
    { dayLabel: 'Wednesday' },
    { dayLabel: 'Thursday', date: '2027-01-21' },
  ]);
});

test('gives no hours for the days after hoursValidThrough', () => {
  const rows = getWeekHours({ hours: HOURS, hoursValidThrough: '2027-01-16' }, TEST_NOW);

  expect(rows?.map((row) => row.lines[0]).slice(1, 4)).toEqual([
    'Open 24 hours',
    'Not published',
    'Not published',
  ]);
});

test.each([
  { hours: null, hoursValidThrough: null },
  { hours: HOURS, hoursValidThrough: '2027-01-14' },
])('returns null for hours that are absent or past', (venue) => {
  expect(getWeekHours(venue, TEST_NOW)).toBeNull();
});
