import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addDays, getLocalDate, getLocalTime, getWeekday } from '../time/campus-time';
import { getOpenState, type VenueHours } from './open-state';
import { formatClockTime } from './opening-period';
import type { OpeningPeriod } from './venue';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const FRIDAY = 5;

function buildHours(days: number[], open: string, close: string): OpeningPeriod[] {
  return days.map((day) => ({ day, open, close }));
}

/** `time` is campus time on Friday, January 15, 2027. */
function getFridayLabel(hours: OpeningPeriod[], time: string, validThrough: string | null = null) {
  const now = new Date(`2027-01-15T${time}-08:00`);
  return getOpenState({ hours, hoursValidThrough: validThrough }, now)?.label;
}

describe('labels', () => {
  const daytime = buildHours(EVERY_DAY, '08:00', '22:00');

  test.each([
    ['07:59:59.999', 'Closed · opens 8 AM'],
    ['08:00', 'Open until 10 PM'],
    ['21:59:59.999', 'Open until 10 PM'],
    ['22:00', 'Closed · opens 8 AM tomorrow'],
  ])('at %s reads %j', (time, expectedLabel) => {
    expect(getFridayLabel(daytime, time)).toBe(expectedLabel);
  });

  test.each([
    ["last night's period", buildHours([4], '17:00', '02:00'), '01:00', 'Open until 2 AM'],
    ['a period to midnight', buildHours([5], '08:00', '00:00'), '12:00', 'Open until midnight'],
    ['a later day', buildHours([1], '08:30', '17:00'), '12:00', 'Closed · opens 8:30 AM Mon'],
    ['one day a week', buildHours([5], '08:00', '11:00'), '12:00', 'Closed · opens 8 AM next Fri'],
    ['no break', buildHours(EVERY_DAY, '00:00', '00:00'), '12:00', 'Open 24 hours'],
    ['days in a row', buildHours([5, 6, 0], '00:00', '00:00'), '12:00', 'Open until midnight Sun'],
    ['no period', [], '12:00', 'Closed'],
    [
      'adjacent periods',
      [...buildHours([FRIDAY], '11:00', '14:00'), ...buildHours([FRIDAY], '08:00', '11:00')],
      '09:00',
      'Open until 2 PM',
    ],
  ])('with %s', (_case, hours, time, expectedLabel) => {
    expect(getFridayLabel(hours, time)).toBe(expectedLabel);
  });

  test('names no opening after the last valid day', () => {
    expect(getFridayLabel(daytime, '23:00', '2027-01-15')).toBe('Closed');
  });

  test('names no closing when the hours run out first', () => {
    const allDay = buildHours(EVERY_DAY, '00:00', '00:00');

    expect(getFridayLabel(allDay, '12:00', '2027-01-15')).toBe('Open now');
  });
});

describe('properties', () => {
  const clockTimeArbitrary = fc
    .integer({ min: 0, max: 47 })
    .map((step) => formatClockTime(step * 30));
  const hoursArbitrary = fc.array(
    fc.record({
      day: fc.constantFrom(...EVERY_DAY),
      open: clockTimeArbitrary,
      close: clockTimeArbitrary,
    }),
  );
  const nowArbitrary = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  const SETTINGS = { seed: 1, numRuns: 500 };

  /** The definition of "open", period by period. */
  function isInPeriod({ day, open, close }: OpeningPeriod, now: Date): boolean {
    const { date, minuteOfDay } = getLocalTime(now);
    const time = formatClockTime(minuteOfDay);
    if (day === getWeekday(date)) return time >= open && (close <= open || time < close);
    return day === getWeekday(addDays(date, -1)) && close <= open && time < close;
  }

  test('is open exactly inside a period', () => {
    const property = fc.property(hoursArbitrary, nowArbitrary, (hours, now) => {
      expect(getOpenState({ hours, hoursValidThrough: null }, now)?.isOpen).toBe(
        hours.some((period) => isInPeriod(period, now)),
      );
    });
    fc.assert(property, SETTINGS);
  });

  test('has no state without hours', () => {
    const venue: VenueHours = { hours: null, hoursValidThrough: null };
    fc.assert(
      fc.property(nowArbitrary, (now) => getOpenState(venue, now) === null),
      SETTINGS,
    );
  });

  test('has no state after hoursValidThrough', () => {
    const property = fc.property(hoursArbitrary, nowArbitrary, (hours, now) => {
      const hoursValidThrough = addDays(getLocalDate(now), -1);
      expect(getOpenState({ hours, hoursValidThrough }, now)).toBeNull();
    });
    fc.assert(property, SETTINGS);
  });

  test("ignores tomorrow's hours on the last valid day", () => {
    const property = fc.property(hoursArbitrary, nowArbitrary, (hours, now) => {
      const today = getLocalDate(now);
      const otherHours = hours.filter((period) => period.day !== getWeekday(addDays(today, 1)));
      expect(getOpenState({ hours, hoursValidThrough: today }, now)).toEqual(
        getOpenState({ hours: otherHours, hoursValidThrough: today }, now),
      );
    });
    fc.assert(property, SETTINGS);
  });
});
