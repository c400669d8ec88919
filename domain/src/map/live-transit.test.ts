import { describe, expect, it } from 'vitest';

import { TEST_NOW } from '../testing/builders';
import {
  buildLiveTransit,
  buildOperator,
  buildVehicle,
  getTimeInMinutes,
} from '../testing/map-builders';
import type { Vehicle } from '../transit/snapshot';
import { getVehicles, mergeLiveTransit } from './live-transit';

function buildLiveWithVehicles(vehicles: Vehicle[], serverTime = TEST_NOW) {
  return buildLiveTransit({ serverTime, operators: [buildOperator({ vehicles })] });
}

describe('mergeLiveTransit', () => {
  it('keeps the previous snapshot when the next is older', () => {
    const previous = buildLiveTransit();

    const merged = mergeLiveTransit(previous, buildLiveWithVehicles([], getTimeInMinutes(-1)));

    expect(merged).toBe(previous);
  });

  it('keeps the newer position of a vehicle', () => {
    const previous = buildLiveWithVehicles([buildVehicle({ lat: 37.43 })]);
    const olderPosition = buildVehicle({ lat: 37.42, updatedAt: getTimeInMinutes(-1) });

    const merged = mergeLiveTransit(previous, buildLiveWithVehicles([olderPosition]));

    expect(getVehicles(merged, TEST_NOW)).toMatchObject([{ lat: 37.43 }]);
  });

  it('drops a vehicle that the next snapshot omits', () => {
    const merged = mergeLiveTransit(buildLiveTransit(), buildLiveWithVehicles([]));

    expect(getVehicles(merged, TEST_NOW)).toEqual([]);
  });
});

describe('getVehicles', () => {
  it('omits a vehicle whose own position has expired', () => {
    const live = buildLiveWithVehicles([buildVehicle({ updatedAt: getTimeInMinutes(-11) })]);

    expect(getVehicles(live, TEST_NOW)).toEqual([]);
  });

  it('omits the vehicles of an expired feed', () => {
    const operators = [buildOperator({ updatedAt: getTimeInMinutes(-11) })];

    expect(getVehicles(buildLiveTransit({ operators }), TEST_NOW)).toEqual([]);
  });
});
