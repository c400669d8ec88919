import { describe, expect, it } from 'vitest';

import { buildEvent, TEST_NOW } from '../testing/builders';
import { addMilliseconds, HOUR_MS } from '../time/durations';
import { selectPeriod } from './pass-entry';

const items = [5, -30, -1, -2, 2].map((hourOffset) => ({
  hourOffset,
  event: buildEvent({ startAt: addMilliseconds(TEST_NOW, hourOffset * HOUR_MS) }),
}));

describe('selectPeriod', () => {
  it('lists events in progress and later ones soonest first', () => {
    const upcomingItems = selectPeriod(items, 'upcoming', TEST_NOW);

    expect(upcomingItems.map(({ hourOffset }) => hourOffset)).toEqual([-1, 2, 5]);
  });

  it('lists ended events latest first', () => {
    const pastItems = selectPeriod(items, 'past', TEST_NOW);

    expect(pastItems.map(({ hourOffset }) => hourOffset)).toEqual([-2, -30]);
  });
});
