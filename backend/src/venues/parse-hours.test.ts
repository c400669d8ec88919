import { expect, test } from 'vitest';

import { parseHours } from './parse-hours';

function formatPeriods(text: string): string[] {
  return parseHours(text).map(({ day, open, close }) => `${day} ${open}-${close}`);
}

test.each([
  [
    'Mon-Tue 08:00-22:00; Sat 10:00-14:00, 17:00-02:00',
    ['1 08:00-22:00', '2 08:00-22:00', '6 10:00-14:00', '6 17:00-02:00'],
  ],
  ['Sat-Mon 09:00-17:00', ['0 09:00-17:00', '1 09:00-17:00', '6 09:00-17:00']],
  ['MONDAY, thurs: 8:30 – 17:00;', ['1 08:30-17:00', '4 08:30-17:00']],
  ['Mon 12am-12:30 PM', ['1 00:00-12:30']],
  ['Mon 00:00-24:00', ['1 00:00-00:00']],
  ['Fri 17:00-2:00\nSat closed', ['5 17:00-02:00']],
  ['Daily closed', []],
])('reads %j', (text, expectedPeriods) => {
  expect(formatPeriods(text)).toEqual(expectedPeriods);
});

test.each([
  ['Mon 9-5', '"9" is not a time'],
  ['Mon 9:00-5:00', 'ambiguous'],
  ['Mon 1:00-5:00', 'ambiguous'],
  ['Mon 11:00-14:00, 5:00-10:00', 'ambiguous'],
  ['Mon 1:00-5:00pm', 'ambiguous'],
  ['Mon 08:00-25:00', '"25:00" is not a time'],
  ['Mon 24:00-02:00', 'opens at 24:00'],
  ['Mon 08:00', 'not a range of times'],
  ['T 08:00-17:00', '"t" is not a day'],
  ['08:00-17:00', 'not days followed by times'],
  ['Mon-Fri 08:00-17:00; Fri 08:00-12:00', 'Friday is named twice'],
  ['Mon 08:00-17:00 in term', 'not a time'],
  [';', 'names no day'],
])('refuses %j', (text, expectedMessage) => {
  expect(() => parseHours(text)).toThrow(expectedMessage);
});
