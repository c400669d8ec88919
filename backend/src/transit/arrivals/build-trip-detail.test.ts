import { describe, expect, it } from 'vitest';

import { buildScheduleIndex, getTestInstant, LINE_TRIP } from '../testing/gtfs-builders';
import {
  buildView,
  formatClockTime,
  getSnapshot,
  getWireTime,
  type Scenario,
} from '../testing/operator-views';
import { StopRelationship, TripRelationship } from '../testing/wire-formats';
import { buildTripDetail, findRun } from './build-trip-detail';

function getDetail(scenario: Scenario, tripId = 't1', serviceDate: string | null = null) {
  const view = buildView(scenario);
  const run = findRun(view, tripId, serviceDate);
  return run && buildTripDetail(view, run);
}

function listStopTimes(...parameters: Parameters<typeof getDetail>) {
  return getDetail(...parameters)?.stopTimes.map(
    ({ stopId, expectedAt, status }) => `${stopId} ${formatClockTime(expectedAt)} ${status}`,
  );
}

describe('a trip’s detail', () => {
  it('lists the remaining stops through the final one, without skipped stops', () => {
    const stopTimeUpdate = [
      { stopId: 'C', departure: { delay: 60 } },
      { stopId: 'D', scheduleRelationship: StopRelationship.SKIPPED },
    ];

    const stopTimes = listStopTimes({
      updates: [{ trip: { tripId: 't1' }, stopTimeUpdate }],
      now: getTestInstant('08:25'),
    });

    expect(stopTimes).toEqual(['caltrain:C 08:31 live', 'caltrain:E 08:51 live']);
  });

  it('names stations, not platforms', () => {
    expect(listStopTimes({ trips: [{ id: 't1', stops: 'S1 08:10, A 08:20' }] })).toEqual([
      'caltrain:S 08:10 scheduled',
      'caltrain:A 08:20 scheduled',
    ]);
  });

  it('has no stops once the trip has ended', () => {
    expect(listStopTimes({ now: getTestInstant('09:00') })).toEqual([]);
  });

  it('describes the requested service date', () => {
    expect(getDetail({}, 't1', '2027-01-18')?.stopTimes[0].expectedAt).toBe(
      '2027-01-18T16:10:00.000Z',
    );
  });

  it('does not exist for a date years away', () => {
    expect(getDetail({}, 't1', '2050-01-01')).toBeUndefined();
  });

  it('reports a cancellation', () => {
    const updates = [{ trip: { tripId: 't1', scheduleRelationship: TripRelationship.CANCELED } }];

    expect(getDetail({ updates })?.status).toBe('cancelled');
  });

  it('names the vehicle', () => {
    const vehicles = [
      {
        trip: { tripId: 't1' },
        vehicle: { id: 'bus' },
        position: { latitude: 37.4, longitude: -122.17 },
      },
    ];

    expect(getDetail({ vehicles })?.vehicleId).toBe('caltrain:bus');
  });

  it('includes its route’s alerts', () => {
    const alerts = [
      { headerText: { translation: [{ text: 'Detour' }] }, informedEntity: [{ routeId: 'r1' }] },
    ];

    expect(getDetail({ alerts })?.alerts).toMatchObject([{ title: 'Detour' }]);
  });

  it('describes an added trip', () => {
    const trip = { tripId: 'extra', scheduleRelationship: TripRelationship.ADDED };
    const updates = [
      { trip, stopTimeUpdate: [{ stopId: 'B', departure: { time: getWireTime('08:05') } }] },
    ];

    expect(listStopTimes({ updates }, 'extra')).toEqual(['caltrain:B 08:05 live']);
  });

  it('describes the run of a frequency that an arrival names', () => {
    const frequencies = [
      { trip_id: 't1', start_time: '08:00:00', end_time: '09:00:00', headway_secs: 1800 },
    ];
    const index = buildScheduleIndex([LINE_TRIP], { 'frequencies.txt': frequencies });
    const { tripId } = getSnapshot(buildView({ index }), 'A').arrivals[1];

    expect(listStopTimes({ index }, tripId)?.[0]).toBe('caltrain:A 08:30 scheduled');
  });

  it.each([
    ['an unknown trip', {}, 'unknown'],
    ['a date without service', { trips: [{ ...LINE_TRIP, serviceId: 'mondays' }] }, 't1'],
    [
      'a deleted trip',
      { updates: [{ trip: { tripId: 't1', scheduleRelationship: TripRelationship.DELETED } }] },
      't1',
    ],
  ])('does not exist for %s', (_description, scenario, tripId) => {
    expect(getDetail(scenario, tripId, '2027-01-15')).toBeUndefined();
  });
});
