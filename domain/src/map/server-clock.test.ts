import { describe, expect, it } from 'vitest';

import { TEST_NOW } from '../testing/builders';
import { getTimeInMinutes } from '../testing/map-builders';
import { createServerClock, getServerNow } from './server-clock';

describe('getServerNow', () => {
  it.each([-180, 0, 45])('follows the server when the device is off by %i minutes', (error) => {
    const clock = createServerClock(TEST_NOW, getTimeInMinutes(error), getTimeInMinutes(error));

    expect(getServerNow(clock, getTimeInMinutes(error + 3))).toEqual(getTimeInMinutes(3));
  });

  it('attributes half of the round trip to the response', () => {
    const clock = createServerClock(TEST_NOW, getTimeInMinutes(10), getTimeInMinutes(11));

    expect(getServerNow(clock, getTimeInMinutes(11))).toEqual(getTimeInMinutes(0.5));
  });

  it('does not precede the last response when the device clock is set back', () => {
    const clock = createServerClock(TEST_NOW, TEST_NOW, TEST_NOW);

    expect(getServerNow(clock, getTimeInMinutes(-60))).toEqual(TEST_NOW);
  });

  it('returns the device time before any response', () => {
    expect(getServerNow(null, TEST_NOW)).toEqual(TEST_NOW);
  });
});
