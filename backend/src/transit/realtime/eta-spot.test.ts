import { describe, expect, it } from 'vitest';

import type { OperatorView } from '../arrivals/describe-run';
import { createTimetable } from '../arrivals/timetable';
import {
  buildScheduleIndex,
  getTestInstant,
  LINE_TRIP,
  LOOP_TRIP,
  TEST_STOPS,
  type TestTrip,
} from '../testing/gtfs-builders';
import { getSnapshot, listRows } from '../testing/operator-views';
import { convertEtaSpot } from './eta-spot';
import { parseRoutes, parseStops, parseVehicles } from './eta-spot-responses';

const NOW = getTestInstant('08:15');
/** Vendor stops 1 to 7 stand at A to G. */
const VENDOR_STOPS = TEST_STOPS.slice(0, 7).map((stop, index) => ({
  id: index + 1,
  lat: stop.stop_lat,
  lng: stop.stop_lon,
}));
const VENDOR_ROUTES = [
  { id: 21, name: 'X Route', abbr: 'x' },
  { id: 22, name: 'Game Day', abbr: 'GD' },
];
const AT_B = { stopID: 2, minutes: 7, time: '08:22AM', equipmentID: '601' };

function buildBus(overrides: object = {}) {
  return {
    equipmentID: '601',
    routeID: 21,
    lat: 37.405,
    lng: -122.17,
    h: 10,
    inService: 1,
    receiveTime: NOW.getTime(),
    scheduleNumber: '08:10:00-21',
    minutesToNextStops: [AT_B],
    ...overrides,
  };
}

const encodeService = (service: string, records: unknown) =>
  Buffer.from(JSON.stringify({ [service]: records }));

interface Scenario {
  buses?: object[];
  trips?: TestTrip[];
  stops?: object[];
  tables?: Parameters<typeof buildScheduleIndex>[1];
  now?: Date;
}

function buildView({
  buses = [buildBus()],
  trips = [LINE_TRIP],
  stops = VENDOR_STOPS,
  tables,
  now = NOW,
}: Scenario): OperatorView {
  const index = buildScheduleIndex(trips, tables);
  const data = convertEtaSpot(index, {
    vehicles: parseVehicles(encodeService('get_vehicles', buses)),
    stops: parseStops(encodeService('get_stops', stops)),
    routes: parseRoutes(encodeService('get_routes', VENDOR_ROUTES)),
    fetchedAtMs: now.getTime(),
  });
  return {
    operatorId: 'marguerite',
    timetable: createTimetable(index, data),
    nowMs: now.getTime(),
  };
}

const buildPredictingView = (minutesToNextStops: object[], scenario: Scenario = {}) =>
  buildView({ ...scenario, buses: [buildBus({ minutesToNextStops })] });

describe('a bus matched by route short name and start time', () => {
  it('carries its delay forward to the later stops', () => {
    expect(listRows(buildView({}), 'B', 'C', 'D')).toEqual([
      'B 08:22 live',
      'C 08:32 live',
      'D 08:42 live',
    ]);
  });

  it('is a vehicle of that trip', () => {
    expect(getSnapshot(buildView({})).vehicles).toMatchObject([
      { id: 'marguerite:601', routeId: 'marguerite:r1', tripId: 't1', bearing: 10 },
    ]);
  });

  it('has passed every stop before its first prediction', () => {
    const view = buildPredictingView([{ stopID: 3, minutes: 15, time: '08:30AM' }]);

    expect(listRows(view, 'B')).toEqual([]);
  });

  it('stays listed while it is due', () => {
    const view = buildPredictingView([{ ...AT_B, minutes: 0, time: '08:15AM' }], {
      now: getTestInstant('08:15:20'),
    });

    expect(listRows(view, 'B')).toEqual(['B 08:15:50 live']);
  });

  it('gets the direction that fits its next stops when both start at once', () => {
    const returnTrip = {
      id: 'return',
      stops: 'E 08:10, D 08:20, C 08:30, B 08:40',
      directionId: 1,
    };
    const predictions = [
      { stopID: 4, minutes: 5, time: '08:20AM' },
      { stopID: 3, minutes: 15, time: '08:30AM' },
    ];

    const view = buildPredictingView(predictions, { trips: [LINE_TRIP, returnTrip] });

    expect(getSnapshot(view).vehicles).toMatchObject([{ tripId: 'return' }]);
  });

  it('predicts its next trip after a loop’s terminal', () => {
    const trips = [LOOP_TRIP, { id: 'next', stops: 'A 08:55, B 09:05, A 09:15' }];
    const minutesToNextStops = [
      { stopID: 1, minutes: 3, time: '08:51AM', scheduleNumber: '08:10:00-21' },
      { stopID: 2, minutes: 18, time: '09:06AM', scheduleNumber: '08:55:00-21' },
    ];
    const now = getTestInstant('08:48');

    const view = buildView({
      trips,
      now,
      buses: [buildBus({ minutesToNextStops, receiveTime: now.getTime() })],
    });

    expect(listRows(view, 'A', 'B')).toEqual(['A 08:55 scheduled', 'B 09:06 live']);
  });

  it('predicts across midnight', () => {
    const now = getTestInstant('23:58');
    const minutesToNextStops = [{ stopID: 2, minutes: 9, time: '12:07AM' }];
    const buses = [
      buildBus({ scheduleNumber: '23:55:00-21', minutesToNextStops, receiveTime: now.getTime() }),
    ];

    const view = buildView({
      trips: [{ id: 't1', stops: 'A 23:55, B 24:05, C 24:15' }],
      buses,
      now,
    });

    expect(listRows(view, 'B')).toEqual(['B 00:07 live']);
  });

  it('may have ids and numbers written as strings', () => {
    const buses = [
      buildBus({
        equipmentID: 601,
        routeID: '21',
        lat: '37.405',
        inService: '1',
        minutesToNextStops: [{ ...AT_B, stopID: '2' }],
      }),
    ];

    expect(listRows(buildView({ buses }), 'B')).toEqual(['B 08:22 live']);
  });
});

describe('an unmatched bus', () => {
  const buses = [buildBus({ scheduleNumber: '08:07:00-21' })];

  it('is listed once, in place of its route’s started trips', () => {
    expect(listRows(buildView({ buses }), 'B')).toEqual(['B 08:22 live']);
  });

  it('leaves later trips and other routes scheduled', () => {
    const trips = [
      { id: 'later', stops: 'A 08:30, B 08:40, C 08:50' },
      { ...LINE_TRIP, routeId: 'r2' },
    ];

    expect(listRows(buildView({ buses, trips }), 'B')).toEqual([
      'B 08:20 scheduled',
      'B 08:22 live',
      'B 08:40 scheduled',
    ]);
  });

  it('on a route that the schedule lacks carries the vendor’s name', () => {
    const { arrivals } = getSnapshot(buildView({ buses: [buildBus({ routeID: 22 })] }), 'B');

    expect(arrivals[1]).toMatchObject({ routeId: null, headsign: 'Game Day', status: 'live' });
  });
});

describe('a vendor stop', () => {
  const [, stopB] = VENDOR_STOPS;
  const neighbour = {
    stop_id: '2',
    stop_name: 'Across from B',
    stop_lat: 37.4103,
    stop_lon: -122.17,
  };
  const tables = { 'stops.txt': [...TEST_STOPS, neighbour] };
  const trips = [{ id: 't1', stops: 'A 08:10, B 08:20, 2 08:21, C 08:30' }];

  it('is matched by distance, never by its own id', () => {
    expect(listRows(buildView({ tables, trips }), 'B')).toEqual(['B 08:22 live']);
  });

  it('is matched by extID when that stop is near', () => {
    const view = buildView({ tables, trips, stops: [{ ...stopB, extID: 2 }] });

    expect(listRows(view, 'B', '2')).toEqual(['2 08:22 live']);
  });

  it('is matched by distance when extID names a distant stop', () => {
    expect(listRows(buildView({ stops: [{ ...stopB, extID: 'D' }] }), 'B')).toEqual([
      'B 08:22 live',
    ]);
  });

  it('is not matched to a nearer stop that the trip does not serve', () => {
    const view = buildView({ tables, stops: [{ ...stopB, lat: 37.4103 }] });

    expect(listRows(view, 'B')).toEqual(['B 08:22 live']);
  });

  it('far from every stop yields no prediction', () => {
    expect(listRows(buildView({ stops: [{ ...stopB, lat: 37.415 }] }), 'B')).toEqual([
      'B 08:20 scheduled',
    ]);
  });
});

describe('a prediction', () => {
  it('with the equipmentID "-" is not live', () => {
    expect(listRows(buildPredictingView([{ ...AT_B, equipmentID: '-' }]), 'B')).toEqual([
      'B 08:20 scheduled',
    ]);
  });

  it.each([
    [11, 'B 08:22 live'],
    [12, 'B 08:20 scheduled'],
    [2, 'B 08:20 scheduled'],
  ])('of 08:22 that counts %i minutes from 08:15 yields "%s"', (minutes, expectedRow) => {
    expect(listRows(buildPredictingView([{ ...AT_B, minutes }]), 'B')).toEqual([expectedRow]);
  });

  it('is dated by its bus’s report', () => {
    const view = buildView({
      buses: [
        buildBus({ receiveTime: getTestInstant('08:11').getTime() }),
        buildBus({ inService: 0 }),
      ],
    });

    expect(getSnapshot(view, 'B')).toMatchObject({
      updatedAt: NOW,
      arrivals: [{ updatedAt: getTestInstant('08:11') }],
    });
  });
});

it.each([
  ['that is out of service', { inService: 0 }],
  ['whose scheduleNumber is NIS', { scheduleNumber: 'NIS' }],
  ['whose equipmentID is "-"', { equipmentID: '-' }],
  ['at 0,0', { lat: 0, lng: 0 }],
  ['whose report has expired', { receiveTime: getTestInstant('08:04').getTime() }],
  ['with a malformed record', { lat: null }],
])('drops a bus %s', (_description, overrides) => {
  const view = buildView({
    buses: [buildBus(overrides), buildBus({ equipmentID: 'parked', inService: 0 })],
  });

  expect(getSnapshot(view, 'B')).toMatchObject({
    vehicles: [],
    arrivals: [{ status: 'scheduled' }],
  });
});

it('is current when no bus is in service, however old their reports', () => {
  const view = buildView({ buses: [buildBus({ inService: 0, receiveTime: 1 })] });

  expect(getSnapshot(view).updatedAt).toEqual(NOW);
});
