import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CAMPUS } from '../campus';
import { buildEvent, TEST_NOW } from '../testing/builders';
import { addMilliseconds, DAY_MS } from '../time/durations';
import type { CampusEvent } from './event';
import { EMPTY_FILTERS, filterEvents, getTonightWindow, type EventFilters } from './event-filters';

function isMatch(event: Partial<CampusEvent>, filters: Partial<EventFilters>, now = TEST_NOW) {
  return (
    filterEvents([buildEvent(event)], { ...EMPTY_FILTERS, ...filters }, now, CAMPUS.center)
      .length === 1
  );
}

it('omits an event at its end time', () => {
  expect(isMatch({ startAt: addMilliseconds(TEST_NOW, -1), endAt: TEST_NOW }, {})).toBe(false);
});

describe('now', () => {
  it('matches an event at its start time', () => {
    expect(isMatch({ startAt: TEST_NOW }, { time: 'now' })).toBe(true);
  });

  it('omits an event 1 ms before its start time', () => {
    expect(isMatch({ startAt: addMilliseconds(TEST_NOW, 1) }, { time: 'now' })).toBe(false);
  });
});

describe('tonight', () => {
  const morning = new Date('2027-01-15T09:00:00-08:00');

  it.each([
    ['2027-01-15T15:00:00-08:00', false],
    ['2027-01-15T15:00:00.001-08:00', true],
    ['2027-01-16T03:59:59.999-08:00', true],
    ['2027-01-16T04:00:00-08:00', false],
  ])('for a two-hour event at %s is %s', (startAt, expectedMatch) => {
    expect(isMatch({ startAt: new Date(startAt) }, { time: 'tonight' }, morning)).toBe(
      expectedMatch,
    );
  });

  it('is the night in progress at 01:00', () => {
    expect(getTonightWindow(new Date('2027-01-16T01:00:00-08:00'))).toEqual({
      startAt: new Date('2027-01-15T17:00:00-08:00'),
      endAt: new Date('2027-01-16T04:00:00-08:00'),
    });
  });

  it('never matches an all-day event', () => {
    expect(isMatch({ isAllDay: true }, { time: 'tonight' })).toBe(false);
  });

  it('always ends after now', () => {
    const instants = fc.date({
      min: new Date('2026-01-01'),
      max: new Date('2036-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(instants, (now) => getTonightWindow(now).endAt > now),
      { seed: 1 },
    );
  });
});

describe('this week', () => {
  it('matches an event 1 ms before seven days from now', () => {
    expect(
      isMatch({ startAt: addMilliseconds(TEST_NOW, 7 * DAY_MS - 1) }, { time: 'thisWeek' }),
    ).toBe(true);
  });

  it('omits an event seven days from now', () => {
    expect(isMatch({ startAt: addMilliseconds(TEST_NOW, 7 * DAY_MS) }, { time: 'thisWeek' })).toBe(
      false,
    );
  });
});

describe('walking distance', () => {
  it('matches an event 300 m away within 5 minutes', () => {
    expect(isMatch({ lat: CAMPUS.center.lat + 0.0027 }, { maxWalkingMinutes: 5 })).toBe(true);
  });

  it('omits an event 311 m away, which rounds up to 6 minutes', () => {
    expect(isMatch({ lat: CAMPUS.center.lat + 0.0028 }, { maxWalkingMinutes: 5 })).toBe(false);
  });

  it('omits an event without coordinates', () => {
    expect(isMatch({ lat: null, lng: null }, { maxWalkingMinutes: 20 })).toBe(false);
  });

  it('does not apply without a location', () => {
    const filters = { ...EMPTY_FILTERS, maxWalkingMinutes: 5 };
    expect(filterEvents([buildEvent({ lat: 38 })], filters, TEST_NOW, null)).toHaveLength(1);
  });
});

describe('vibes', () => {
  it('matches any selected vibe', () => {
    expect(isMatch({ vibe: 'food' }, { vibes: ['talk', 'food'] })).toBe(true);
  });

  it('omits another vibe', () => {
    expect(isMatch({ vibe: 'music' }, { vibes: ['talk', 'food'] })).toBe(false);
  });
});

describe('search', () => {
  it('matches terms across title and venue, ignoring case and accents', () => {
    expect(
      isMatch({ title: 'Open mic', venueText: 'Coupa Café' }, { searchText: ' CAFE  mic' }),
    ).toBe(true);
  });

  it('requires every term', () => {
    expect(isMatch({ title: 'Open mic' }, { searchText: 'open house' })).toBe(false);
  });

  it('matches the start of a word', () => {
    expect(isMatch({ title: 'Modern artists' }, { searchText: 'art' })).toBe(true);
  });

  it('does not match inside a word', () => {
    expect(isMatch({ title: 'Department party' }, { searchText: 'art' })).toBe(false);
  });

  it('treats pattern syntax as text', () => {
    expect(isMatch({ title: 'Intro to C++ (part 1)' }, { searchText: 'c++ (part' })).toBe(true);
  });
});
