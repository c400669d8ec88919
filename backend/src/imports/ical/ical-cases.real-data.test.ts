import { readFileSync } from 'node:fs';

import { addDays, getDayDifference, getDayWindow } from '@quadhop/domain/time/campus-time';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@quadhop/domain/time/durations';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { getRealDataPath } from '../../testing/real-data';
import { previewIcal } from '../testing/feed-builders';

interface Occurrence {
  start: string;
  end: string;
  summary: string;
}

interface IcalCase {
  window_start: string;
  window_end: string;
  expected_occurrences: Occurrence[];
}

const readCase = (name: string) => readFileSync(getRealDataPath(`events/ical-cases/${name}`));
const { cases } = JSON.parse(readCase('expected-occurrences.json').toString()) as {
  cases: Record<string, IcalCase>;
};

/** Applies the import's rules: one event a day of a date range, and an hour for no length. */
function getExpectedEvents({ start, end, summary: title }: Occurrence) {
  if (!start.includes('T')) {
    return Array.from({ length: getDayDifference(start, end) }, (_, dayOffset) => ({
      title,
      ...getDayWindow(addDays(start, dayOffset)),
    }));
  }
  const startAt = new Date(start);
  return [
    { title, startAt, endAt: end === start ? addMilliseconds(startAt, HOUR_MS) : new Date(end) },
  ];
}

describe.each(['UTC', 'Asia/Tokyo'])('with the process in %s', (timeZone) => {
  afterEach(() => vi.unstubAllEnvs());

  test.each(Object.entries(cases))('%s gives its expected occurrences', (fileName, icalCase) => {
    vi.stubEnv('TZ', timeZone);
    const now = new Date(icalCase.window_start);
    const expectedEvents = icalCase.expected_occurrences.flatMap(getExpectedEvents);

    const { events } = previewIcal(readCase(fileName), {
      now,
      dayCount: (Date.parse(icalCase.window_end) - now.getTime()) / DAY_MS,
      fallbackUrl: 'https://calendar.example/',
      defaultVenue: 'Old Union',
    });

    expect(events).toMatchObject(
      expectedEvents.sort((first, second) => first.startAt.getTime() - second.startAt.getTime()),
    );
  });
});
