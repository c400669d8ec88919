import { describe, expect, it } from 'vitest';

import { getPointNorth } from '../testing/map-builders';
import { getNearest } from './nearby';

const origin = getPointNorth(0);
const [far, near, middle] = [getPointNorth(900), getPointNorth(-50), getPointNorth(300)];

describe('getNearest', () => {
  it('sorts by distance', () => {
    expect(getNearest([far, near, middle], origin)).toEqual([near, middle, far]);
  });

  it('keeps the nearest maxCount', () => {
    expect(getNearest([far, near, middle], origin, { maxCount: 1 })).toEqual([near]);
  });

  it('omits items beyond maxMeters', () => {
    expect(getNearest([far, near, middle], origin, { maxMeters: 500 })).toEqual([near, middle]);
  });
});
