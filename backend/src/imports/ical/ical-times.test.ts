import { getLocalTime } from '@quadhop/domain/time/campus-time';
import { formatClockTime } from '@quadhop/domain/venues/opening-period';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { buildVevent, previewIcal } from '../testing/feed-builders';

const DAY_COUNT = 70;
const EASTERN_DEFINITION = `BEGIN:VTIMEZONE
TZID:Office time
BEGIN:STANDARD
DTSTART:16010101T020000
TZOFFSETFROM:-0400
TZOFFSETTO:-0500
RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010101T020000
TZOFFSETFROM:-0500
TZOFFSETTO:-0400
RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3
END:DAYLIGHT
END:VTIMEZONE`;

function formatCampusTime(instant: Date): string {
  const { date, minuteOfDay } = getLocalTime(instant);
  return `${date.slice(5)} ${formatClockTime(minuteOfDay)}`;
}

/** Returns each start in campus time, as "01-20 12:00". */
function getStarts(...components: string[]): string[] {
  const { events } = previewIcal(components, { dayCount: DAY_COUNT });
  return events.map((event) => formatCampusTime(event.startAt));
}

describe.each(['UTC', 'Asia/Tokyo', 'America/New_York'])('with the process in %s', (timeZone) => {
  beforeEach(() => vi.stubEnv('TZ', timeZone));
  afterEach(() => vi.unstubAllEnvs());

  test.each([
    ['DTSTART', '01-20 12:00'],
    ['DTSTART;TZID=America/Chicago', '01-20 10:00'],
    ['DTSTART;TZID=us/central', '01-20 10:00'],
    ['DTSTART;TZID=UTC', '01-20 04:00'],
    ['DTSTART;TZID="Eastern Standard Time"', '01-20 09:00'],
    ['DTSTART;TZID=Office time', '01-20 09:00'],
    ['DTSTART;TZID="GMT-07:00"', '01-20 11:00'],
  ])('reads noon in %s as %s', (property, expectedStart) => {
    const vevent = buildVevent({ [property]: '20270120T120000' });

    expect(getStarts(EASTERN_DEFINITION, vevent)).toEqual([expectedStart]);
  });

  test('reads a zone abbreviation from its definition', () => {
    const definition = EASTERN_DEFINITION.replace('Office time', 'EST');
    const vevent = buildVevent({ 'DTSTART;TZID=EST': '20270320T120000' });

    expect(getStarts(definition, vevent)).toEqual(['03-20 09:00']);
  });

  test("reads Outlook's all-day flag on an event between two midnights", () => {
    const vevent = buildVevent({
      'DTSTART;TZID=Eastern Standard Time': '20270120T000000',
      'DTEND;TZID=Eastern Standard Time': '20270121T000000',
      'X-MICROSOFT-CDO-ALLDAYEVENT': 'TRUE',
    });

    expect(previewIcal([vevent]).events).toMatchObject([
      { isAllDay: true, startAt: new Date('2027-01-20T00:00:00-08:00') },
    ]);
  });

  test('does not reject a series that continues past the window', () => {
    expect(previewIcal([buildVevent({ RRULE: 'FREQ=DAILY' })]).rejected).toEqual([]);
  });

  test('spans the campus day on which daylight saving begins', () => {
    const vevent = buildVevent({ 'DTSTART;VALUE=DATE': '20270314', DURATION: null });

    expect(previewIcal([vevent], { dayCount: DAY_COUNT }).events).toMatchObject([
      {
        isAllDay: true,
        startAt: new Date('2027-03-14T00:00:00-08:00'),
        endAt: new Date('2027-03-15T00:00:00-07:00'),
      },
    ]);
  });

  test('gives an all-day range one event a day, without its end date', () => {
    const vevent = buildVevent({ DTSTART: '20270313', DTEND: '20270316' });

    expect(getStarts(vevent)).toEqual(['03-13 00:00', '03-14 00:00', '03-15 00:00']);
  });

  test.each([
    [
      'a floating rule across daylight saving',
      { DTSTART: '20270310T120000', RRULE: 'FREQ=WEEKLY;COUNT=2' },
      ['03-10 12:00', '03-17 12:00'],
    ],
    [
      'a rule whose FREQ comes last',
      { RRULE: 'COUNT=2;FREQ=DAILY;' },
      ['01-20 12:00', '01-21 12:00'],
    ],
    [
      'an UNTIL without a time',
      { DTSTART: '20270120T200000', RRULE: 'FREQ=DAILY;UNTIL=20270121' },
      ['01-20 20:00', '01-21 20:00'],
    ],
    [
      'a rule that began decades ago',
      { DTSTART: '19950120T120000', RRULE: 'FREQ=DAILY;UNTIL=20270117T235959Z' },
      ['01-16 12:00', '01-17 12:00'],
    ],
    [
      'an all-day rule',
      { DTSTART: '20200120', RRULE: 'FREQ=YEARLY', DURATION: null },
      ['01-20 00:00'],
    ],
    [
      'an all-day rule that Google Calendar ends before January 22',
      { DTSTART: '20270120', RRULE: 'FREQ=DAILY;UNTIL=20270122T075959Z', DURATION: null },
      ['01-20 00:00', '01-21 00:00'],
    ],
    [
      'an all-day rule that Outlook in New York ends on January 21',
      { DTSTART: '20270120', RRULE: 'FREQ=DAILY;UNTIL=20270121T050000Z', DURATION: null },
      ['01-20 00:00', '01-21 00:00'],
    ],
    [
      'a rule whose time daylight saving skips once',
      { DTSTART: '20270313T023000', RRULE: 'FREQ=DAILY;COUNT=3' },
      ['03-13 02:30', '03-14 03:30', '03-15 02:30'],
    ],
    [
      'a rule in a fixed offset',
      { 'DTSTART;TZID=GMT-0700': '20270120T200000', RRULE: 'FREQ=WEEKLY;BYDAY=WE;COUNT=2' },
      ['01-20 19:00', '01-27 19:00'],
    ],
    [
      'a monthly rule',
      { RRULE: 'FREQ=MONTHLY;BYDAY=WE;BYSETPOS=3;COUNT=2' },
      ['01-20 12:00', '02-17 12:00'],
    ],
    [
      'an EXDATE in another zone',
      { RRULE: 'FREQ=DAILY;COUNT=2', 'EXDATE;TZID=Asia/Tokyo': '20270121T050000' },
      ['01-21 12:00'],
    ],
    [
      'an EXDATE without a time',
      { DTSTART: '20270120T200000', RRULE: 'FREQ=DAILY;COUNT=3', EXDATE: '20270120,20270122' },
      ['01-21 20:00'],
    ],
    [
      'RDATE values, one of which repeats the start',
      { RDATE: '20270120T200000Z,20270125T180000Z' },
      ['01-20 12:00', '01-25 10:00'],
    ],
  ])('expands %s', (_case, properties, expectedStarts) => {
    expect(getStarts(buildVevent(properties))).toEqual(expectedStarts);
  });

  test('gives an RDATE period its own end', () => {
    const vevent = buildVevent({ 'RDATE;VALUE=PERIOD': '20270125T180000Z/PT3H' });

    expect(previewIcal([vevent]).events[1]?.endAt).toEqual(new Date('2027-01-25T21:00:00Z'));
  });

  describe('overrides', () => {
    const master = buildVevent({ RRULE: 'FREQ=DAILY;COUNT=3' });
    const moved = { 'RECURRENCE-ID': '20270121T200000Z', DTSTART: '20270121T230000Z' };

    test('moves one occurrence, also when the override comes first', () => {
      expect(getStarts(buildVevent(moved), master)).toEqual([
        '01-20 12:00',
        '01-21 15:00',
        '01-22 12:00',
      ]);
    });

    test('keeps the id of a moved occurrence', () => {
      const { events } = previewIcal([master, buildVevent(moved)]);

      expect(events[1]?.id).toBe(previewIcal([master]).events[1]?.id);
    });

    test('moves the later occurrences too with RANGE=THISANDFUTURE', () => {
      const override = buildVevent({
        'RECURRENCE-ID;RANGE=THISANDFUTURE': moved['RECURRENCE-ID'],
        DTSTART: moved.DTSTART,
      });

      expect(getStarts(master, override)).toEqual(['01-20 12:00', '01-21 15:00', '01-22 15:00']);
    });

    test('keeps the wall-clock time of occurrences moved across daylight saving', () => {
      const series = buildVevent({ DTSTART: '20270312T120000', RRULE: 'FREQ=DAILY;COUNT=2' });
      const override = buildVevent({
        'RECURRENCE-ID;RANGE=THISANDFUTURE': '20270312T120000',
        DTSTART: '20270313T120000',
      });

      expect(getStarts(series, override)).toEqual(['03-13 12:00', '03-14 12:00']);
    });

    test('includes an occurrence moved into the window from outside it', () => {
      const laterMaster = buildVevent({ DTSTART: '20280121T200000Z', RRULE: 'FREQ=DAILY' });
      const override = buildVevent({ ...moved, 'RECURRENCE-ID': '20280122T200000Z' });

      expect(getStarts(laterMaster, override)).toEqual(['01-21 15:00']);
    });

    test('cancels one occurrence', () => {
      const override = buildVevent({ ...moved, STATUS: 'CANCELLED', SUMMARY: null, URL: null });

      const { events } = previewIcal([master, override]);

      expect(events.map((event) => event.status)).toEqual(['published', 'cancelled', 'published']);
    });

    test('imports an override whose series is absent', () => {
      expect(getStarts(buildVevent(moved))).toEqual(['01-21 15:00']);
    });

    test('takes the revision with the highest SEQUENCE', () => {
      const revised = buildVevent({ SEQUENCE: '2', DTSTART: moved.DTSTART });

      expect(getStarts(revised, buildVevent({ SEQUENCE: '1' }))).toEqual(['01-21 15:00']);
    });
  });
});
