import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { addDays, getDayWindow, getInstant, getLocalTime, getWeekday } from './campus-time';
import { HOUR_MS } from './durations';

afterEach(() => {
  vi.unstubAllGlobals();
});

describe('getLocalTime', () => {
  it('returns the campus date when UTC is already on the next date', () => {
    expect(getLocalTime(new Date('2027-01-16T02:41:00Z'))).toEqual({
      date: '2027-01-15',
      minuteOfDay: 18 * 60 + 41,
    });
  });

  it('applies daylight saving time without Intl', () => {
    vi.stubGlobal('Intl', {});
    expect(getLocalTime(new Date('2040-07-01T19:00:00Z')).minuteOfDay).toBe(12 * 60);
  });
});

describe('getInstant', () => {
  it('moves a skipped time forward', () => {
    expect(getInstant('2027-03-14', 150)).toEqual(new Date('2027-03-14T03:30:00-07:00'));
  });

  it('resolves a repeated time to its first occurrence', () => {
    expect(getInstant('2027-11-07', 90)).toEqual(new Date('2027-11-07T01:30:00-07:00'));
  });

  it('is the inverse of getLocalTime after 03:00', () => {
    const property = fc.property(
      fc.nat(7000),
      fc.integer({ min: 180, max: 1439 }),
      (dayIndex, minuteOfDay) => {
        const date = addDays('2020-01-01', dayIndex);
        expect(getLocalTime(getInstant(date, minuteOfDay))).toEqual({ date, minuteOfDay });
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

it('gives the spring daylight-saving date 23 hours', () => {
  const { startAt, endAt } = getDayWindow('2027-03-14');
  expect(endAt.getTime() - startAt.getTime()).toBe(23 * HOUR_MS);
});

it('numbers weekdays from Sunday', () => {
  expect(getWeekday('2027-01-17')).toBe(0);
});
