import { describe, expect, it } from 'vitest';

import { TEST_NOW } from '../testing/builders';
import { addMilliseconds } from '../time/durations';
import { getDisplayStatus, getMinutesUntil, isExpired } from './freshness';

describe('getDisplayStatus', () => {
  it.each([
    ['live', 120_000, 'live'],
    ['live', 120_001, 'stale'],
    ['scheduled', 120_001, 'stale'],
    ['cancelled', 120_001, 'cancelled'],
  ] as const)('shows a %s row that is %i ms old as %s', (status, ageMs, expectedStatus) => {
    const updatedAt = addMilliseconds(TEST_NOW, -ageMs);

    expect(getDisplayStatus({ status, updatedAt }, TEST_NOW)).toBe(expectedStatus);
  });
});

describe('isExpired', () => {
  it.each([
    [600_000, false],
    [600_001, true],
  ])('for an age of %i ms is %s', (ageMs, expected) => {
    expect(isExpired(addMilliseconds(TEST_NOW, -ageMs), TEST_NOW)).toBe(expected);
  });
});

describe('getMinutesUntil', () => {
  it.each([
    [-1, 0],
    [119_999, 1],
    [120_000, 2],
  ])('counts %i ms as %i minutes', (durationMs, expectedMinutes) => {
    expect(getMinutesUntil(addMilliseconds(TEST_NOW, durationMs), TEST_NOW)).toBe(expectedMinutes);
  });
});
