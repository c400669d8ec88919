import { expect, test } from 'vitest';

import { parseValidThroughDate } from './parse-date';

test.each([
  '2027-03-19',
  '2027/3/19',
  '20270319',
  '2027-03-19 00:00:00',
  '3/19/2027',
  '3/19/27',
  '19.03.2027',
  'March 19, 2027',
  '19 Mar 2027',
  '19-Mar-27',
])('reads %j', (text) => {
  expect(parseValidThroughDate(text)).toBe('2027-03-19');
});

test('names both readings of an ambiguous date', () => {
  expect(() => parseValidThroughDate('3/4/2027')).toThrow('can mean 2027-03-04 or 2027-04-03');
});

test.each(['2027-02-30', 'March 19', 'March 2027', 'next Friday', '46465'])(
  'refuses %j',
  (text) => {
    expect(() => parseValidThroughDate(text)).toThrow('is not a date');
  },
);
