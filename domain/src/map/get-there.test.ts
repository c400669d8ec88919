import { describe, expect, it } from 'vitest';

import { TEST_NOW } from '../testing/builders';
import {
  buildNetwork,
  buildRide,
  getPointNorth,
  getTimeInMinutes,
  OVAL_STOP,
} from '../testing/map-builders';
import type { DirectRide } from '../transit/trip';
import { chooseRide, getArriveBy, getRideStopIds } from './get-there';
import { indexNetwork } from './network-index';

const network = indexNetwork(buildNetwork());

// The walk takes 31 minutes. The first stop is 2 minutes from the origin, and the last is
// 2 minutes from the destination.
function chooseTestRide(rides: DirectRide[], startMinute = 80) {
  const journey = { origin: getPointNorth(0), destination: getPointNorth(1900) };
  const startAt = getTimeInMinutes(startMinute);
  return chooseRide(rides, { ...journey, startAt }, network, TEST_NOW);
}

function buildTimedRide(departureMinute: number, arrivalMinute: number) {
  return buildRide({
    departsAt: getTimeInMinutes(departureMinute),
    arrivesAt: getTimeInMinutes(arrivalMinute),
  });
}

describe('chooseRide', () => {
  it('adds the walks at both ends', () => {
    expect(chooseTestRide([buildTimedRide(65, 72)])).toMatchObject({
      leaveBy: getTimeInMinutes(63),
      arriveAt: getTimeInMinutes(74),
    });
  });

  it('chooses the last ride that arrives on time', () => {
    const lastOnTime = buildTimedRide(71, 78);

    const plan = chooseTestRide([buildTimedRide(50, 57), lastOnTime, buildTimedRide(72, 79)]);

    expect(plan?.ride).toBe(lastOnTime);
  });

  it('offers a ride that saves exactly three minutes', () => {
    expect(chooseTestRide([buildTimedRide(50, 74)])).not.toBeNull();
  });

  it('offers no ride that saves less than three minutes', () => {
    expect(chooseTestRide([buildTimedRide(50, 74.1)])).toBeNull();
  });

  it('offers no ride that leaves before the member can reach its stop', () => {
    expect(chooseTestRide([buildTimedRide(1, 8)])).toBeNull();
  });

  it('offers no late ride while the walk can be on time', () => {
    expect(chooseTestRide([buildTimedRide(78, 85)])).toBeNull();
  });

  it('chooses the first ride to arrive once the event has started', () => {
    const firstRide = buildTimedRide(4, 11);

    expect(chooseTestRide([buildTimedRide(14, 21), firstRide], -10)?.ride).toBe(firstRide);
  });

  it('offers no late ride when the wait uses up the saving', () => {
    expect(chooseTestRide([buildTimedRide(20, 27)], -10)).toBeNull();
  });

  it('offers no ride whose data has expired', () => {
    expect(chooseTestRide([buildRide({ updatedAt: getTimeInMinutes(-11) })])).toBeNull();
  });

  it('offers no ride from a stop that the network lacks', () => {
    expect(chooseTestRide([buildRide({ originStopId: 'marguerite:removed' })])).toBeNull();
  });
});

describe('getArriveBy', () => {
  it.each([
    [80, 30, 80],
    [10, 30, 30],
    [10, 600, 60],
  ])('for a start in %i and a walk of %i minutes is in %i', (start, walk, expectedMinute) => {
    const arriveBy = getArriveBy(getTimeInMinutes(start), walk, TEST_NOW);

    expect(arriveBy).toEqual(getTimeInMinutes(expectedMinute));
  });
});

describe('getRideStopIds', () => {
  it('returns only the stops within walking distance', () => {
    expect(getRideStopIds(network, getPointNorth(0))).toEqual([OVAL_STOP.id]);
  });
});
