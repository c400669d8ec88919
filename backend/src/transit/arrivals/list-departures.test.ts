import { addDays, getInstant } from '@quadhop/domain/time/campus-time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildScheduleIndex, getTestInstant, LINE_TRIP, LOOP_TRIP } from '../testing/gtfs-builders';
import { buildView, getSnapshot, listRows } from '../testing/operator-views';
import { TripRelationship } from '../testing/wire-formats';

describe('the 90-minute window', () => {
  it.each([
    ['06:39:59.999', []],
    ['06:40', ['A 08:10 scheduled']],
    ['08:10', ['A 08:10 scheduled']],
    ['08:10:00.001', []],
  ])('at %s holds %j', (time, expectedRows) => {
    expect(listRows(buildView({ now: getTestInstant(time) }), 'A')).toEqual(expectedRows);
  });
});

describe('the final stop', () => {
  it('is not a departure', () => {
    expect(listRows(buildView({}), 'E')).toEqual([]);
  });

  it('of a loop does not list the terminal twice', () => {
    expect(listRows(buildView({ trips: [LOOP_TRIP] }), 'A')).toEqual(['A 08:10 scheduled']);
  });
});

it('lists a layover written as two rows once', () => {
  const trips = [{ id: 't1', stops: 'A 08:10, B 08:20, B 08:25, C 08:30' }];

  expect(listRows(buildView({ trips }), 'B')).toEqual(['B 08:25 scheduled']);
});

describe('a station', () => {
  const trips = [
    { id: 'north', stops: 'S1 08:20, A 08:30' },
    { id: 'south', stops: 'S2 08:10, B 08:30' },
  ];

  it('merges its platforms', () => {
    expect(listRows(buildView({ trips }), 'S')).toEqual(['S 08:10 scheduled', 'S 08:20 scheduled']);
  });

  it('still allows a query for one platform', () => {
    expect(listRows(buildView({ trips }), 'S1')).toEqual(['S1 08:20 scheduled']);
  });
});

describe('service dates', () => {
  const nightTrips = [{ id: 'night', stops: 'A 25:30, B 25:40', serviceId: 'weekdays' }];

  it('list Friday’s 25:30:00 at 01:00 on Saturday', () => {
    const view = buildView({ trips: nightTrips, now: new Date('2027-01-16T01:00-08:00') });

    expect(listRows(view, 'A')).toEqual(['A 01:30 scheduled']);
  });

  it('do not list a weekday 25:30:00 at 01:00 on Monday', () => {
    const view = buildView({ trips: nightTrips, now: new Date('2027-01-18T01:00-08:00') });

    expect(listRows(view, 'A')).toEqual([]);
  });

  it('list the next date’s first trip before midnight', () => {
    const view = buildView({
      trips: [{ id: 't1', stops: 'A 00:15, B 00:25' }],
      now: getTestInstant('23:30'),
    });

    expect(listRows(view, 'A')).toEqual(['A 00:15 scheduled']);
  });

  it.each([
    ['2027-03-14T07:30-07:00', '2027-03-14T08:00-07:00'],
    ['2027-11-07T07:30-08:00', '2027-11-07T08:00-08:00'],
  ])('keep 08:00:00 at 08:00 on the daylight-saving change at %s', (now, expectedTime) => {
    const view = buildView({
      trips: [{ id: 't1', stops: 'A 08:00, B 08:10' }],
      now: new Date(now),
    });

    expect(getSnapshot(view, 'A').arrivals).toMatchObject([{ expectedAt: new Date(expectedTime) }]);
  });

  it('list a daily trip exactly once at its wall-clock time on any date', () => {
    const index = buildScheduleIndex([LINE_TRIP]);
    const property = fc.property(fc.integer({ min: 0, max: 1500 }), (dayCount) => {
      const now = getInstant(addDays('2026-01-01', dayCount), 8 * 60);

      expect(listRows(buildView({ index, now }), 'B')).toEqual(['B 08:20 scheduled']);
    });

    fc.assert(property, { seed: 3 });
  });

  it('count from the agency’s zone', () => {
    const index = buildScheduleIndex([LINE_TRIP], {
      'agency.txt': [{ agency_timezone: 'Asia/Tokyo' }],
    });

    const view = buildView({ index, now: new Date('2027-01-15T08:00+09:00') });

    expect(getSnapshot(view, 'A').arrivals).toMatchObject([
      { expectedAt: new Date('2027-01-15T08:10+09:00') },
    ]);
  });

  it('leave out a date that calendar_dates.txt removes', () => {
    const index = buildScheduleIndex([LINE_TRIP], {
      'calendar_dates.txt': [{ service_id: 'daily', date: '20270115', exception_type: 2 }],
    });

    expect(listRows(buildView({ index }), 'A')).toEqual([]);
  });
});

describe('the next service', () => {
  it('is absent while something runs in 90 minutes', () => {
    expect(getSnapshot(buildView({}), 'A').nextServices).toEqual([]);
  });

  it('is the first departure after the weekend', () => {
    const view = buildView({
      trips: [{ ...LINE_TRIP, serviceId: 'weekdays' }],
      now: getTestInstant('20:00'),
    });

    expect(getSnapshot(view, 'A').nextServices).toMatchObject([
      { expectedAt: new Date('2027-01-18T08:10-08:00') },
    ]);
  });

  it('is given when every listed departure is cancelled', () => {
    const updates = [{ trip: { tripId: 't1', scheduleRelationship: TripRelationship.CANCELED } }];

    expect(getSnapshot(buildView({ updates }), 'A').nextServices).toMatchObject([
      { serviceDate: '2027-01-16' },
    ]);
  });
});

it('marks only the last trip of a route and direction', () => {
  const trips = [
    LINE_TRIP,
    { id: 't2', stops: 'A 09:00, B 09:10' },
    { id: 'otherRoute', stops: 'A 10:00, B 10:10', routeId: 'r2' },
    { id: 'otherDirection', stops: 'A 10:00, G 10:10', directionId: 1 },
  ];

  const { arrivals } = getSnapshot(buildView({ trips }), 'A');

  expect(arrivals.map((arrival) => arrival.isLastTrip)).toEqual([false, true]);
});

it('lists nothing for an unknown stop', () => {
  expect(getSnapshot(buildView({}), 'unknown')).toMatchObject({ arrivals: [], nextServices: [] });
});
