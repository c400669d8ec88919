import { expect, it } from 'vitest';

import { getDefaultTimes, moveStart } from './event-times';

it.each([
  ['2027-01-15T18:30:00-08:00', '2027-01-15T19:00:00-08:00'],
  ['2027-01-15T18:31:00-08:00', '2027-01-15T20:00:00-08:00'],
  ['2027-01-15T23:10:00-08:00', '2027-01-16T18:00:00-08:00'],
  ['2027-03-14T01:10:00-08:00', '2027-03-14T18:00:00-07:00'],
])('at %s, the default start is %s', (now, expectedStart) => {
  expect(getDefaultTimes(new Date(now)).startAt).toEqual(new Date(expectedStart));
});

it('keeps the duration when the start moves', () => {
  const times = { startAt: new Date(1000), endAt: new Date(4000) };
  expect(moveStart(times, new Date(9000)).endAt).toEqual(new Date(12_000));
});

it('keeps an end that precedes the old start', () => {
  const times = { startAt: new Date(9000), endAt: new Date(4000) };
  expect(moveStart(times, new Date(1000)).endAt).toEqual(new Date(4000));
});
