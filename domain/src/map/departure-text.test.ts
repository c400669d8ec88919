import { describe, expect, it } from 'vitest';

import { TEST_NOW } from '../testing/builders';
import { buildArrival, getTimeInMinutes } from '../testing/map-builders';
import type { Arrival } from '../transit/snapshot';
import { formatDataAge, formatGroupDetail, formatSpokenWait } from './departure-text';

function formatDetail(first: Partial<Arrival>, laterMinutes: number[] = []) {
  const later = laterMinutes.map((count) => buildArrival({ expectedAt: getTimeInMinutes(count) }));
  return formatGroupDetail({ key: '', departures: [buildArrival(first), ...later] }, TEST_NOW);
}

describe('formatGroupDetail', () => {
  it('names the next two departures', () => {
    expect(formatDetail({}, [14, 26, 38])).toBe('Then 14, 26 min');
  });

  it.each([
    [{}, '6:43 PM'],
    [{ isLastTrip: true }, 'Last trip'],
    [{ delaySeconds: 119 }, '6:43 PM'],
    [{ delaySeconds: 250 }, '4 min late · 6:43 PM'],
    [{ delaySeconds: -130 }, '2 min early · 6:43 PM'],
    [{ status: 'cancelled' as const, isLastTrip: true }, '6:43 PM'],
  ])('describes a single departure with %o as "%s"', (overrides, expectedText) => {
    expect(formatDetail(overrides)).toBe(expectedText);
  });
});

describe('formatDataAge', () => {
  it.each([
    [1, 'Updated 0 s ago'],
    [-0.5, 'Updated 30 s ago'],
    [-3.5, 'Updated 3 min ago'],
  ])('formats a timestamp %d minutes from now as "%s"', (minuteCount, expectedText) => {
    expect(formatDataAge(getTimeInMinutes(minuteCount), TEST_NOW)).toBe(expectedText);
  });
});

describe('formatSpokenWait', () => {
  it.each([
    [0.9, 'now'],
    [1, 'in 1 minute'],
    [2.9, 'in 2 minutes'],
  ])('formats %d minutes as "%s"', (minuteCount, expectedText) => {
    expect(formatSpokenWait(getTimeInMinutes(minuteCount), TEST_NOW)).toBe(expectedText);
  });
});
