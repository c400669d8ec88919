import { describe, expect, it } from 'vitest';

import { getTestInstant, LOOP_TRIP } from '../testing/gtfs-builders';
import { buildView, formatClockTime, type Scenario } from '../testing/operator-views';
import { StopRelationship, TripRelationship } from '../testing/wire-formats';
import { listDirectRides } from './list-direct-rides';

const FREQUENT_TRIPS = [1, 2, 3, 4, 5].map((digit) => ({
  id: `t${digit}`,
  stops: `A 08:${digit}0, B 08:${digit}5`,
}));

function listRides(
  scenario: Scenario,
  originStopId: string,
  destinationStopId: string,
  arriveBy: Date,
) {
  const query = {
    originStopIds: [originStopId],
    destinationStopIds: [destinationStopId],
    arriveByMs: arriveBy.getTime(),
  };
  return listDirectRides(buildView(scenario), query).map(
    ({ departsAt, arrivesAt, status }) =>
      `${formatClockTime(departsAt)}-${formatClockTime(arrivesAt)} ${status}`,
  );
}

describe('direct rides', () => {
  const nineOClock = getTestInstant('09:00');

  it('are the last three that arrive in time', () => {
    expect(listRides({ trips: FREQUENT_TRIPS }, 'A', 'B', getTestInstant('08:45'))).toEqual([
      '08:20-08:25 scheduled',
      '08:30-08:35 scheduled',
      '08:40-08:45 scheduled',
    ]);
  });

  it('are the next one when none arrives in time', () => {
    expect(listRides({ trips: FREQUENT_TRIPS }, 'A', 'B', getTestInstant('07:30'))).toEqual([
      '08:10-08:15 scheduled',
    ]);
  });

  it('use predictions', () => {
    const updates = [
      { trip: { tripId: 't1' }, stopTimeUpdate: [{ stopId: 'A', departure: { delay: 120 } }] },
    ];

    expect(listRides({ updates }, 'B', 'D', nineOClock)).toEqual(['08:22-08:42 live']);
  });

  it('can be on a later date', () => {
    expect(listRides({}, 'B', 'D', new Date('2027-01-20T09:00-08:00'))).toEqual([
      '08:20-08:40 scheduled',
    ]);
  });

  it('board a loop at the visit nearest the destination', () => {
    expect(listRides({ trips: [LOOP_TRIP] }, 'B', 'A', nineOClock)).toEqual([
      '08:40-08:50 scheduled',
    ]);
  });

  it('never go against the direction of travel', () => {
    expect(listRides({}, 'D', 'B', nineOClock)).toEqual([]);
  });

  it('leave out a trip that has departed', () => {
    expect(listRides({ now: getTestInstant('08:21') }, 'B', 'D', nineOClock)).toEqual([]);
  });

  it('leave out a trip that arrives over an hour early', () => {
    expect(listRides({}, 'B', 'D', getTestInstant('09:41'))).toEqual([]);
  });

  it('leave out a cancelled trip', () => {
    const updates = [{ trip: { tripId: 't1', scheduleRelationship: TripRelationship.CANCELED } }];

    expect(listRides({ updates }, 'B', 'D', nineOClock)).toEqual([]);
  });

  it('leave out a trip that skips the destination', () => {
    const stopTimeUpdate = [{ stopId: 'D', scheduleRelationship: StopRelationship.SKIPPED }];

    expect(
      listRides({ updates: [{ trip: { tripId: 't1' }, stopTimeUpdate }] }, 'B', 'D', nineOClock),
    ).toEqual([]);
  });

  it('do not exist after the schedule ends', () => {
    expect(listRides({}, 'B', 'D', new Date('9999-01-01T09:00-08:00'))).toEqual([]);
  });
});
