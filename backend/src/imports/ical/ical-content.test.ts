import { describe, expect, test } from 'vitest';

import { FEED_LIMITS } from '../feed';
import { buildVevent, formatCalendar, previewIcal } from '../testing/feed-builders';

function previewVevent(...properties: Parameters<typeof buildVevent>) {
  return previewIcal([buildVevent(...properties)]).events[0];
}

describe('text', () => {
  test('unescapes a value that has parameters', () => {
    const event = previewVevent({ 'DESCRIPTION;ALTREP="cid:a;b"': 'Tea\\, cake\\nand more' });

    expect(event?.description).toBe('Tea, cake\nand more');
  });

  test('reads an escaped backslash before "n" as text', () => {
    expect(previewVevent({ DESCRIPTION: 'C:\\\\notes' })?.description).toBe('C:\\notes');
  });

  test('keeps a title that holds a Unicode line separator', () => {
    expect(previewVevent({ SUMMARY: 'Salt\u2028and Silver' })?.title).toBe('Salt and Silver');
  });

  test('reads a file with a BOM and LF line ends', () => {
    const text = `\ufeff${formatCalendar([buildVevent()]).replaceAll('\r', '')}`;

    expect(previewIcal(Buffer.from(text)).events).toHaveLength(1);
  });

  test('joins a line that is folded inside a character', () => {
    const bytes = Buffer.from(formatCalendar([buildVevent({ SUMMARY: 'Café' })]));
    const index = bytes.indexOf('é') + 1;
    const folded = [bytes.subarray(0, index), Buffer.from('\r\n '), bytes.subarray(index)];

    expect(previewIcal(Buffer.concat(folded)).events[0]?.title).toBe('Café');
  });

  test("ignores an alarm's description", () => {
    const alarm = { BEGIN: 'VALARM', DESCRIPTION: 'Reminder', END: 'VALARM' };

    expect(previewVevent(alarm)?.description).toBe('');
  });

  test('takes the link of a Luma event from its description', () => {
    const description = 'Get up-to-date information at: https://luma.com/abc\\n\\nHosted by us';

    expect(previewVevent({ URL: null, DESCRIPTION: description })).toMatchObject({
      sourceUrl: 'https://luma.com/abc',
      description: 'Hosted by us',
    });
  });

  test('decodes the entities in a URL', () => {
    const event = previewVevent({ URL: 'https://a.example/?a=1&amp;b=2' });

    expect(event?.sourceUrl).toBe('https://a.example/?a=1&b=2');
  });

  test.each([
    ['TENTATIVE', 'published'],
    ['CANCELLED', 'cancelled'],
  ])('reads STATUS:%s as %s', (status, expectedStatus) => {
    expect(previewVevent({ STATUS: status })?.status).toBe(expectedStatus);
  });
});

describe('location', () => {
  test.each([
    ['@ Law School\\, 559 Nathan Abbott Way\\, Stanford\\, CA\\, 94305', 'Law School'],
    ['600 E Meadow Dr\\, Palo Alto\\, CA 94303', '600 E Meadow Dr, Palo Alto'],
    ['Old Union (520 Lasuen Mall\\, Stanford\\, CA 94305\\, United States)', 'Old Union'],
    ['Old Union (2nd floor)', 'Old Union (2nd floor)'],
    ['Room 104 and Zoom', 'Room 104 and Zoom'],
    ['Room 104\\; https://zoom.us/j/5550100', 'Room 104'],
  ])('shows %j as %j', (location, expectedText) => {
    expect(previewVevent({ LOCATION: location })?.venueText).toBe(expectedText);
  });

  test('reads GEO', () => {
    expect(previewVevent({ GEO: '37.43;-122.17' })).toMatchObject({ lat: 37.43, lng: -122.17 });
  });

  test('reads the coordinates that Apple Calendar writes', () => {
    const property = 'X-APPLE-STRUCTURED-LOCATION;VALUE=URI;X-TITLE="Park: north lawn"';

    expect(previewVevent({ [property]: 'geo:37.44,-122.14' })).toMatchObject({
      lat: 37.44,
      lng: -122.14,
    });
  });

  test('uses the default venue when there is no location', () => {
    const { events } = previewIcal([buildVevent({ LOCATION: '' })], {
      defaultVenue: 'Green Library',
    });

    expect(events[0]).toMatchObject({ venueId: 'green-library', venueText: 'Green Library' });
  });

  test.each(['Zoom', 'Online via Zoom', 'https://zoom.us/j/5550100', 'Microsoft Teams Meeting'])(
    'rejects the location %j even with a default venue',
    (location) => {
      const preview = previewIcal([buildVevent({ LOCATION: location })], { defaultVenue: 'Hall' });

      expect(preview).toMatchObject({ events: [], rejected: [{ reason: 'onlineOnly' }] });
    },
  );
});

describe('bad input', () => {
  test.each([
    ['missingVenue', { LOCATION: null }],
    ['missingSourceUrl', { URL: null }],
    ['private', { CLASS: 'PRIVATE' }],
    ['invalidRecord', { DTSTART: null }],
    ['invalidRecord', { DTSTART: '20270132T120000Z' }],
    ['invalidRecord', { 'DTSTART;TZID=Middle/Earth': '20270120T120000' }],
    ['invalidRecord', { RRULE: 'FREQ=SOMETIMES' }],
    ['invalidRecord', { RRULE: 'FREQ=DAILY;INTERVAL=0' }],
    ['invalidRecord', { RRULE: 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30' }],
    ['tooManyOccurrences', { RRULE: 'FREQ=SECONDLY' }],
    ['tooManyOccurrences', { RRULE: 'FREQ=HOURLY;BYMINUTE=0,30' }],
  ])('gives %s for %j and imports the rest', (reason, properties) => {
    const calendar = [buildVevent({ UID: 'bad', ...properties }), buildVevent()];

    expect(previewIcal(calendar)).toMatchObject({
      events: [{ status: 'published' }],
      rejected: [{ reason }],
    });
  });

  test.each([
    ['an HTML page', '<!doctype html>', 'not an iCalendar file'],
    ['a truncated file', `BEGIN:VCALENDAR\n${buildVevent()}`, 'truncated'],
  ])('refuses %s', (_case, text, expectedMessage) => {
    expect(() => previewIcal(Buffer.from(text))).toThrow(expectedMessage);
  });

  test('rejects a series that lists too many dates', () => {
    const vevent = buildVevent({ RDATE: '20270121T200000Z,'.repeat(5001) });

    expect(previewIcal([vevent]).rejected).toMatchObject([{ reason: 'tooManyOccurrences' }]);
  });

  test('refuses a file over the size limit', () => {
    expect(() => previewIcal(Buffer.alloc(FEED_LIMITS.maxByteCount + 1))).toThrow('bytes, over');
  });

  test('refuses a calendar over the occurrence limit', () => {
    const calendar = Array.from({ length: 50_001 }, (_, index) => buildVevent({ UID: `${index}` }));

    expect(() => previewIcal(calendar)).toThrow('more than 50000 occurrences');
  });
});
