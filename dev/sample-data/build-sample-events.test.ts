import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseVenuesCsv } from '@quadhop/backend/src/venues/parse-venues-csv';
import { isEventFull, isEventInProgress, VIBES } from '@quadhop/domain/events/event';
import { EMPTY_FILTERS, filterEvents } from '@quadhop/domain/events/event-filters';
import { TEST_NOW } from '@quadhop/domain/testing/builders';
import { addMilliseconds, HOUR_MS } from '@quadhop/domain/time/durations';
import { expect, it } from 'vitest';

import { LOOPBACK_HOST } from '../addresses';
import { buildSampleEvents } from './build-sample-events';
import { buildSamplePasses } from './build-sample-passes';
import { SAMPLE_EVENT_IDS } from './sample-ids';

const VENUES_PATH = path.resolve(__dirname, '../../backend/data/venues.csv');
const { venues } = parseVenuesCsv(readFileSync(VENUES_PATH));
const EVERY_HOUR = Array.from({ length: 24 }, (_, index) =>
  addMilliseconds(TEST_NOW, index * HOUR_MS),
);

function buildEvents(now = TEST_NOW) {
  return buildSampleEvents(venues, now, LOOPBACK_HOST).map(({ event }) => event);
}

it.each(EVERY_HOUR)('has the scanner’s event in progress at %s', (now) => {
  const event = buildEvents(now).find(({ id }) => id === SAMPLE_EVENT_IDS.inProgress);
  expect(isEventInProgress(event, now)).toBe(true);
});

it.each(EVERY_HOUR)('has at least three events tonight at %s', (now) => {
  const events = filterEvents(buildEvents(now), { ...EMPTY_FILTERS, time: 'tonight' }, now, null);
  expect(events.length).toBeGreaterThanOrEqual(3);
});

it('has events of every vibe', () => {
  expect(new Set(buildEvents().map(({ vibe }) => vibe))).toEqual(new Set(VIBES));
});

it('has one full event', () => {
  expect(
    buildEvents()
      .filter(isEventFull)
      .map(({ id }) => id),
  ).toEqual([SAMPLE_EVENT_IDS.full]);
});

it('gives each event as many distinct passes as its rsvpCount', () => {
  const sampleEvents = buildSampleEvents(venues, TEST_NOW, LOOPBACK_HOST);
  const passCounts = sampleEvents.map(
    (sampleEvent) => new Set(buildSamplePasses(sampleEvent, TEST_NOW).map(({ id }) => id)).size,
  );
  expect(passCounts).toEqual(sampleEvents.map(({ event }) => event.rsvpCount));
});
