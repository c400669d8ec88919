import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { TEST_NOW } from '../testing/builders';
import {
  buildArrival,
  buildLiveTransit,
  buildOperator,
  getTimeInMinutes,
  OVAL_STOP,
  TERMINAL_STOP,
} from '../testing/map-builders';
import { addMilliseconds } from '../time/durations';
import type { AvailableOperator } from '../transit/snapshot';
import { DEPARTURE_GRACE_MS, getDepartureBoard, groupDepartures } from './departure-board';

function getBoard(overrides: Partial<AvailableOperator>, now = TEST_NOW) {
  const live = buildLiveTransit({ operators: [buildOperator(overrides)] });
  return getDepartureBoard(OVAL_STOP, live, false, now);
}

describe('groupDepartures', () => {
  const first = buildArrival({ tripId: 'first' });

  it('puts the trips of one route and headsign in one group', () => {
    const second = buildArrival({ tripId: 'second', status: 'scheduled' });

    expect(groupDepartures([first, second])).toMatchObject([{ departures: [first, second] }]);
  });

  it.each([
    { routeId: 'marguerite:x' },
    { headsign: 'Main Quad' },
    { status: 'cancelled' as const },
  ])('separates a trip with %o', (overrides) => {
    expect(groupDepartures([first, buildArrival(overrides)])).toHaveLength(2);
  });

  it('lists every arrival exactly once', () => {
    const arrivalArbitrary = fc
      .record({ routeId: fc.constantFrom('a', 'b', null), headsign: fc.constantFrom('', 'a', 'b') })
      .map((overrides) => buildArrival(overrides));

    fc.assert(
      fc.property(fc.array(arrivalArbitrary), (arrivals) => {
        const listed = groupDepartures(arrivals).flatMap((group) => group.departures);
        expect([listed.length, new Set(listed).size]).toEqual([arrivals.length, arrivals.length]);
      }),
      { seed: 1 },
    );
  });
});

describe('getDepartureBoard', () => {
  it('is loading for a stop that the request did not name', () => {
    const board = getDepartureBoard(TERMINAL_STOP, buildLiveTransit(), false, TEST_NOW);

    expect(board.status).toBe('loading');
  });

  it('is unavailable when the request failed without data', () => {
    expect(getDepartureBoard(OVAL_STOP, null, true, TEST_NOW).status).toBe('unavailable');
  });

  it('is unavailable when the source failed', () => {
    const live = buildLiveTransit({
      operators: [{ operatorId: 'marguerite', status: 'unavailable', reason: 'sourceFailed' }],
    });

    expect(getDepartureBoard(OVAL_STOP, live, false, TEST_NOW).status).toBe('unavailable');
  });

  it.each([
    [0, 'available'],
    [1, 'unavailable'],
  ])('%i ms after the data turns 10 minutes old, is %s', (elapsedMs, expectedStatus) => {
    const now = addMilliseconds(getTimeInMinutes(10), elapsedMs);

    expect(getBoard({}, now).status).toBe(expectedStatus);
  });

  it.each([
    [DEPARTURE_GRACE_MS, 1],
    [DEPARTURE_GRACE_MS + 1, 0],
  ])('%i ms after a departure, has %i groups', (elapsedMs, expectedCount) => {
    const arrivals = [buildArrival({ expectedAt: TEST_NOW })];

    const board = getBoard({ arrivals }, addMilliseconds(TEST_NOW, elapsedMs));

    expect(board).toHaveProperty('groups.length', expectedCount);
  });

  it('omits what belongs to another stop', () => {
    const arrivals = [buildArrival({ stopId: TERMINAL_STOP.id })];
    const alert = { id: 'a', title: 'Closed', description: '', url: null };
    const alerts = [{ ...alert, stopIds: [TERMINAL_STOP.id] }];

    const board = getBoard({ arrivals, nextServices: arrivals, alerts });

    expect(board).toMatchObject({ groups: [], nextService: null, alerts: [] });
  });
});
