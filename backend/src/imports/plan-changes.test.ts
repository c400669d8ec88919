import type { CampusEvent } from '@quadhop/domain/events/event';
import { buildImportedEvent, TEST_NOW } from '@quadhop/domain/testing/builders';
import { describe, expect, test } from 'vitest';

import { getEventIdPrefix } from './build-events';
import { getImportWindow } from './feed';
import { planChanges, type SourceListing } from './plan-changes';

const TITLE = 'How Octopuses Taste with Their Arms';
const LATER = new Date('2027-01-15T21:00:00-08:00');
const WINDOW = getImportWindow(TEST_NOW);

/** An event's source is the first letter of its id. */
function buildSourceEvent(id: string, overrides: Partial<CampusEvent> = {}): CampusEvent {
  return buildImportedEvent({ id, sourceId: id.charAt(0), title: TITLE, ...overrides });
}

function buildListing(sourceId: string, ...events: CampusEvent[]): SourceListing {
  return { sourceId, events, rejected: [], isComplete: true };
}

/** Returns the plan by id. A match reads "stored<-listed". Empty parts are left out. */
function getPlanIds(storedEvents: CampusEvent[], ...listings: SourceListing[]) {
  const plan = planChanges(storedEvents, listings, WINDOW);
  const formatMatches = (matches: typeof plan.matches) =>
    matches.map((match) => `${match.storedEvent.id}<-${match.listedEvent.id}`);
  const parts = {
    created: plan.newEvents.map((event) => event.id),
    matched: formatMatches(plan.matches),
    redundant: formatMatches(plan.redundantMatches),
    missing: plan.missingEvents.map((event) => event.id),
  };
  return Object.fromEntries(Object.entries(parts).filter(([, ids]) => ids.length > 0));
}

const a1 = buildSourceEvent('a1');
const b1 = buildSourceEvent('b1');

describe('two sources', () => {
  test.each([
    ['the same title', {}],
    ['a series name added', { title: `Biology Seminar: ${TITLE.toUpperCase()}` }],
    ['no coordinates', { lat: null, lng: null, venueText: 'FA 101' }],
  ])('shows the first source of a duplicate with %s', (_case, overrides) => {
    const duplicate = buildSourceEvent('b1', overrides);

    expect(getPlanIds([], buildListing('a', a1), buildListing('b', duplicate))).toEqual({
      created: ['a1'],
    });
  });

  test.each([
    ['start', { startAt: LATER }],
    ['title', { title: 'How Squid Change Their Colour' }],
    ['venue', { lat: 37.44, lng: -122.16 }],
  ])('shows both when the %s differs', (_case, overrides) => {
    const other = buildSourceEvent('b1', overrides);

    expect(getPlanIds([], buildListing('a', a1), buildListing('b', other))).toEqual({
      created: ['a1', 'b1'],
    });
  });

  test('shows both when a generic title is at venues that cannot be compared', () => {
    const first = buildSourceEvent('a1', { title: 'Office Hours' });
    const second = buildSourceEvent('b1', { title: 'Office Hours', lat: null, venueText: 'Lab' });

    expect(getPlanIds([], buildListing('a', first), buildListing('b', second))).toEqual({
      created: ['a1', 'b1'],
    });
  });

  test('keeps the stored listing when an earlier source adds the event', () => {
    expect(getPlanIds([b1], buildListing('a', a1), buildListing('b', b1))).toEqual({
      matched: ['b1<-b1'],
    });
  });

  test('changes nothing while the source of the stored listing fails', () => {
    expect(getPlanIds([a1], buildListing('b', b1))).toEqual({});
  });

  test('keeps an event that only the other source still lists', () => {
    expect(getPlanIds([a1], buildListing('a'), buildListing('b', b1))).toEqual({
      matched: ['a1<-b1'],
    });
  });

  test('marks the second of two stored events that have become duplicates', () => {
    expect(getPlanIds([a1, b1], buildListing('a', a1), buildListing('b', b1))).toEqual({
      matched: ['a1<-a1'],
      redundant: ['b1<-b1'],
    });
  });
});

describe('a changed UID', () => {
  test.each([
    ['at the same time', {}],
    ['at another time of the day', { startAt: LATER }],
  ])('keeps the stored id %s', (_case, overrides) => {
    expect(getPlanIds([a1], buildListing('a', buildSourceEvent('a2', overrides)))).toEqual({
      matched: ['a1<-a2'],
    });
  });

  test('pairs two sessions of one day by their times', () => {
    const stored = [a1, buildSourceEvent('a2', { startAt: LATER })];
    const listing = buildListing('a', buildSourceEvent('a4', { startAt: LATER }));

    expect(getPlanIds(stored, listing)).toEqual({ matched: ['a2<-a4'], missing: ['a1'] });
  });
});

describe('an event that its source no longer lists', () => {
  test('is missing', () => {
    expect(getPlanIds([a1], buildListing('a'))).toEqual({ missing: ['a1'] });
  });

  test.each([
    ['it has started', TEST_NOW],
    ['it is on the last day of the window', new Date('2027-02-14T12:00:00-08:00')],
  ])('stays when %s', (_case, startAt) => {
    expect(getPlanIds([buildSourceEvent('a1', { startAt })], buildListing('a'))).toEqual({});
  });

  test('stays when the listing is incomplete', () => {
    expect(getPlanIds([a1], { ...buildListing('a'), isComplete: false })).toEqual({});
  });

  test('stays when its record is present but unreadable', () => {
    const stored = buildSourceEvent(getEventIdPrefix('a', 'uid'));
    const rejected = [{ key: 'uid', title: '', reason: 'invalidRecord' as const }];

    expect(getPlanIds([stored], { ...buildListing('a'), rejected })).toEqual({});
  });
});
