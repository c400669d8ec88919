import { describe, expect, it } from 'vitest';

import type { CampusEvent } from '../events/event';
import { buildEvent, TEST_NOW } from '../testing/builders';
import { rankTrendingEvents, type TrendingCandidate } from './trending';

function buildCandidate(overrides: Partial<CampusEvent>, recentRsvpCount = 0): TrendingCandidate {
  return { event: buildEvent(overrides), recentRsvpCount };
}

function buildGainingCandidates(count: number): TrendingCandidate[] {
  return Array.from({ length: count }, (_, index) =>
    buildCandidate({ id: `gain-${index + 1}`, rsvpCount: 50 }, index + 1),
  );
}

describe('rankTrendingEvents', () => {
  it('includes an event at exactly 70% of capacity', () => {
    const candidate = buildCandidate({ id: 'filling', capacity: 90, rsvpCount: 63 });
    expect(rankTrendingEvents([candidate], TEST_NOW)).toEqual(['filling']);
  });

  it('omits an event below 70% of capacity that gained no RSVP', () => {
    expect(
      rankTrendingEvents([buildCandidate({ capacity: 100, rsvpCount: 69 })], TEST_NOW),
    ).toEqual([]);
  });

  it('returns the ten events that gained the most RSVPs', () => {
    const expectedIds = [12, 11, 10, 9, 8, 7, 6, 5, 4, 3].map((gain) => `gain-${gain}`);
    expect(rankTrendingEvents(buildGainingCandidates(12), TEST_NOW)).toEqual(expectedIds);
  });

  it('keeps a filling event when more than ten others gained RSVPs', () => {
    const filling = buildCandidate({ id: 'filling', capacity: 10, rsvpCount: 9 });
    expect(rankTrendingEvents([...buildGainingCandidates(12), filling], TEST_NOW)).toContain(
      'filling',
    );
  });

  it('lists an event that meets both rules once', () => {
    const candidate = buildCandidate({ id: 'both', capacity: 10, rsvpCount: 9 }, 9);
    expect(rankTrendingEvents([candidate], TEST_NOW)).toEqual(['both']);
  });

  it.each<[string, Partial<CampusEvent>]>([
    ['an ended event', { endAt: TEST_NOW }],
    ['a cancelled event', { status: 'cancelled' }],
    ['a hidden event', { status: 'hidden' }],
    ['an event whose attendance is unknown', { rsvpCount: null }],
  ])('omits %s', (_description, overrides) => {
    const candidate = buildCandidate({ capacity: 10, rsvpCount: 10, ...overrides }, 10);
    expect(rankTrendingEvents([candidate], TEST_NOW)).toEqual([]);
  });
});
