import { describe, expect, it } from 'vitest';

import { buildScheduleIndex, getTestInstant, LINE_TRIP } from '../testing/gtfs-builders';
import { buildView, getSnapshot, getWireTime, listRows } from '../testing/operator-views';
import { TripRelationship } from '../testing/wire-formats';

const DELAY_AT_A = [{ stopId: 'A', departure: { delay: 120 } }];
const POSITION = { latitude: 37.4, longitude: -122.17 };
const BUS = { trip: { tripId: 't1' }, vehicle: { id: 'bus' }, position: POSITION };
const ADDED_STOPS = [
  { stopId: 'B', departure: { time: getWireTime('08:05') } },
  { stopId: 'D', arrival: { time: getWireTime('08:15') } },
];

describe('a CANCELED trip', () => {
  const updates = [
    {
      trip: { tripId: 't1', scheduleRelationship: TripRelationship.CANCELED },
      vehicle: { id: 'bus' },
    },
  ];

  it('is listed as cancelled at its scheduled time', () => {
    expect(listRows(buildView({ updates }), 'B')).toEqual(['B 08:20 cancelled']);
  });

  it('has no vehicle', () => {
    const snapshot = getSnapshot(buildView({ updates, vehicles: [BUS] }), 'B');

    expect(snapshot).toMatchObject({ vehicles: [], arrivals: [{ vehicle: null }] });
  });

  it('stays cancelled however old its update is', () => {
    const oldUpdates = [{ ...updates[0], timestamp: getWireTime('06:00') }];

    expect(listRows(buildView({ updates: oldUpdates }), 'B')).toEqual(['B 08:20 cancelled']);
  });
});

it('does not list a DELETED trip', () => {
  const updates = [{ trip: { tripId: 't1', scheduleRelationship: TripRelationship.DELETED } }];

  expect(listRows(buildView({ updates }), 'B')).toEqual([]);
});

describe.each(['ADDED', 'NEW'] as const)('a trip marked %s', (relationshipName) => {
  const trip = { tripId: 'extra', scheduleRelationship: TripRelationship[relationshipName] };

  it('is built from its updates', () => {
    const view = buildView({
      updates: [{ trip: { ...trip, routeId: 'r2' }, stopTimeUpdate: ADDED_STOPS }],
    });

    expect(getSnapshot(view, 'B').arrivals[0]).toMatchObject({
      tripId: 'extra',
      routeId: 'caltrain:r2',
      headsign: 'Stop D',
      expectedAt: getTestInstant('08:05'),
      status: 'live',
      delaySeconds: null,
    });
  });

  it('needs no known route', () => {
    const view = buildView({
      updates: [{ trip: { ...trip, routeId: 'unknown' }, stopTimeUpdate: ADDED_STOPS }],
    });

    expect(getSnapshot(view, 'B').arrivals[0]).toMatchObject({ tripId: 'extra', routeId: null });
  });

  it('does not depart from its final stop', () => {
    const view = buildView({ updates: [{ trip, stopTimeUpdate: ADDED_STOPS }] });

    expect(listRows(view, 'D')).toEqual(['D 08:40 scheduled']);
  });
});

describe('the last update of an added trip, when it has a departure time', () => {
  const trips = [
    { id: 'out', stops: 'A 12:00, B 12:10, C 12:20, D 12:30' },
    { id: 'back', stops: 'D 13:00, C 13:10, A 13:20' },
  ];

  it.each([
    ['NEW', { stopId: 'C' }, []],
    ['ADDED', { stopId: 'C', stopSequence: 2 }, []],
    ['ADDED', { stopId: 'D' }, []],
    ['ADDED', { stopId: 'C' }, ['C 08:15 live']],
  ] as const)('marked %s, at %j, yields %j', (relationshipName, lastStop, expectedRows) => {
    const trip = { tripId: 'extra', scheduleRelationship: TripRelationship[relationshipName] };
    const stopTimeUpdate = [
      { stopId: 'B', departure: { time: getWireTime('08:05') } },
      { ...lastStop, departure: { time: getWireTime('08:15') } },
    ];

    const view = buildView({ trips, updates: [{ trip, stopTimeUpdate }] });

    expect(listRows(view, lastStop.stopId)).toEqual(expectedRows);
  });
});

it('lists a DUPLICATED trip beside its original', () => {
  const trip = { tripId: 't1', scheduleRelationship: TripRelationship.DUPLICATED };
  const updates = [{ trip, tripProperties: { tripId: 'copy' }, stopTimeUpdate: ADDED_STOPS }];

  expect(listRows(buildView({ updates }), 'B')).toEqual(['B 08:05 live', 'B 08:20 scheduled']);
});

it('merges the entities over which a feed splits one trip', () => {
  const updates = [
    {
      trip: { tripId: 't1' },
      stopTimeUpdate: [{ stopId: 'C', departure: { time: getWireTime('08:31') } }],
    },
    {
      trip: { tripId: 't1' },
      stopTimeUpdate: [{ stopId: 'B', departure: { time: getWireTime('08:22') } }],
    },
  ];

  expect(listRows(buildView({ updates }), 'B', 'C')).toEqual(['B 08:22 live', 'C 08:31 live']);
});

it('ignores an unknown trip that is not marked as added', () => {
  const updates = [{ trip: { tripId: 'unknown' }, stopTimeUpdate: ADDED_STOPS }];

  expect(listRows(buildView({ updates }), 'B')).toEqual(['B 08:20 scheduled']);
});

describe('start_date', () => {
  it.each([
    ['20270114', 'A 08:10 scheduled'],
    ['20270115', 'A 08:12 live'],
    ['20270116', 'A 08:10 scheduled'],
  ])('%s yields "%s" on January 15', (startDate, expectedRow) => {
    const updates = [{ trip: { tripId: 't1', startDate }, stopTimeUpdate: DELAY_AT_A }];

    expect(listRows(buildView({ updates }), 'A')).toEqual([expectedRow]);
  });

  it('defaults to the previous service date for a trip after midnight', () => {
    const trips = [{ id: 't1', stops: 'A 25:30, B 25:40' }];
    const updates = [{ trip: { tripId: 't1' }, stopTimeUpdate: DELAY_AT_A }];

    const { arrivals } = getSnapshot(
      buildView({ trips, updates, now: getTestInstant('01:00') }),
      'A',
    );

    expect(arrivals).toMatchObject([{ serviceDate: '2027-01-14', delaySeconds: 120 }]);
  });
});

it('selects the run of a frequency by start_time', () => {
  const frequencies = [
    { trip_id: 't1', start_time: '08:00:00', end_time: '09:00:00', headway_secs: 1800 },
  ];
  const index = buildScheduleIndex([LINE_TRIP], { 'frequencies.txt': frequencies });
  const updates = [{ trip: { tripId: 't1', startTime: '08:30:00' }, stopTimeUpdate: DELAY_AT_A }];

  expect(listRows(buildView({ index, updates }), 'A')).toEqual([
    'A 08:00 scheduled',
    'A 08:32 live',
  ]);
});

it('takes route and headsign from the trip when the update has no route id', () => {
  const view = buildView({ updates: [{ trip: { tripId: 't1' }, stopTimeUpdate: DELAY_AT_A }] });

  expect(getSnapshot(view, 'A').arrivals).toMatchObject([
    { routeId: 'caltrain:r1', headsign: 'Uptown', status: 'live' },
  ]);
});

describe('a trip’s own timestamp', () => {
  const buildUpdate = (time: string) => ({
    trip: { tripId: 't1' },
    stopTimeUpdate: DELAY_AT_A,
    timestamp: getWireTime(time),
  });

  it('dates its arrivals', () => {
    const { arrivals } = getSnapshot(buildView({ updates: [buildUpdate('07:55')] }), 'A');

    expect(arrivals).toMatchObject([{ status: 'live', updatedAt: getTestInstant('07:55') }]);
  });

  it('voids the prediction when over 10 minutes old', () => {
    expect(listRows(buildView({ updates: [buildUpdate('07:49:59')] }), 'A')).toEqual([
      'A 08:10 scheduled',
    ]);
  });

  it('decides between two updates for one run', () => {
    const olderUpdate = {
      ...buildUpdate('07:58'),
      stopTimeUpdate: [{ stopId: 'A', departure: { delay: 600 } }],
    };

    expect(listRows(buildView({ updates: [buildUpdate('07:59'), olderUpdate] }), 'A')).toEqual([
      'A 08:12 live',
    ]);
  });
});

describe('a vehicle', () => {
  it('takes its route and headsign from its trip', () => {
    expect(getSnapshot(buildView({ vehicles: [BUS] })).vehicles).toMatchObject([
      {
        id: 'caltrain:bus',
        routeId: 'caltrain:r1',
        tripId: 't1',
        headsign: 'Uptown',
        lat: 37.4,
        lng: -122.17,
      },
    ]);
  });

  it('appears on the arrivals of its trip', () => {
    const { arrivals } = getSnapshot(buildView({ vehicles: [BUS] }), 'B');

    expect(arrivals).toMatchObject([{ vehicle: { id: 'caltrain:bus', lat: 37.4, lng: -122.17 } }]);
  });

  it.each([
    ['at 0,0', { position: { latitude: 0, longitude: 0 } }],
    ['outside the region', { position: { latitude: 34.05, longitude: -118.24 } }],
    ['whose report is over 10 minutes old', { timestamp: getWireTime('07:49:59') }],
    ['without a trip or a route', { trip: null }],
  ])('%s is dropped', (_description, overrides) => {
    expect(getSnapshot(buildView({ vehicles: [{ ...BUS, ...overrides }] })).vehicles).toEqual([]);
  });

  it.each([
    [undefined, null],
    [0, 0],
  ])('with the bearing %s has the bearing %s', (bearing, expectedBearing) => {
    const vehicles = [{ ...BUS, position: { ...POSITION, bearing } }];

    expect(getSnapshot(buildView({ vehicles })).vehicles).toMatchObject([
      { bearing: expectedBearing },
    ]);
  });
});
