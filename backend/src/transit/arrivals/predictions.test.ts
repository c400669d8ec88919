import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildScheduleIndex, getTestInstant, LINE_TRIP, LOOP_TRIP } from '../testing/gtfs-builders';
import { buildView, getSnapshot, getWireTime, listRows } from '../testing/operator-views';
import { StopRelationship, type WireStopUpdate } from '../testing/wire-formats';

const LINE_STOP_IDS = ['A', 'B', 'C', 'D', 'E'];

function listLineRows(stopTimeUpdate: WireStopUpdate[], time = '08:00') {
  const updates = [{ trip: { tripId: 't1' }, stopTimeUpdate }];
  return listRows(buildView({ updates, now: getTestInstant(time) }), ...LINE_STOP_IDS);
}

function listLoopRows(stopTimeUpdate: WireStopUpdate[], time = '08:00') {
  const updates = [{ trip: { tripId: 'loop' }, stopTimeUpdate }];
  return listRows(
    buildView({ trips: [LOOP_TRIP], updates, now: getTestInstant(time) }),
    'A',
    'B',
    'C',
  );
}

describe('updates that cover only some stops', () => {
  it('carry the last delay forward and never backward', () => {
    expect(listLineRows([{ stopId: 'C', departure: { delay: 120 } }])).toEqual([
      'A 08:10 scheduled',
      'B 08:20 scheduled',
      'C 08:32 live',
      'D 08:42 live',
    ]);
  });

  it('keep an imminent earlier stop scheduled when the bus is too late to have passed it', () => {
    expect(listLineRows([{ stopId: 'C', departure: { delay: 600 } }], '08:18')).toEqual([
      'B 08:20 scheduled',
      'C 08:40 live',
      'D 08:50 live',
    ]);
  });

  it('replace the carried delay at the next update', () => {
    const rows = listLineRows([
      { stopId: 'A', departure: { delay: 300 } },
      { stopId: 'C', departure: { delay: 60 } },
    ]);

    expect(rows).toEqual(['A 08:15 live', 'B 08:25 live', 'C 08:31 live', 'D 08:41 live']);
  });

  it('derive the delay from a time', () => {
    expect(listLineRows([{ stopId: 'C', departure: { time: getWireTime('08:33:15') } }])).toContain(
      'D 08:43:15 live',
    );
  });

  it('prefer the time to a delay that disagrees', () => {
    expect(
      listLineRows([{ stopId: 'C', departure: { time: getWireTime('08:33'), delay: 0 } }]),
    ).toContain('C 08:33 live');
  });

  it('apply an arrival delay to the departure', () => {
    expect(listLineRows([{ stopSequence: 30, arrival: { delay: 120 } }])).toContain('C 08:32 live');
  });

  it('apply a delay of the whole trip', () => {
    const view = buildView({ updates: [{ trip: { tripId: 't1' }, delay: 180 }] });

    expect(listRows(view, 'B')).toEqual(['B 08:23 live']);
  });

  it('shift every later stop by exactly the delay', () => {
    const index = buildScheduleIndex([LINE_TRIP]);
    const property = fc.property(
      fc.integer({ min: 0, max: 3 }),
      fc.integer({ min: -300, max: 2400 }),
      (stopIndex, delay) => {
        const stopTimeUpdate = [{ stopId: LINE_STOP_IDS[stopIndex], departure: { delay } }];
        const view = buildView({ index, updates: [{ trip: { tripId: 't1' }, stopTimeUpdate }] });

        const liveArrivals = getSnapshot(view, ...LINE_STOP_IDS).arrivals.filter(
          ({ status }) => status === 'live',
        );

        expect(liveArrivals.map((arrival) => arrival.delaySeconds)).toEqual(
          Array(4 - stopIndex).fill(delay),
        );
      },
    );

    fc.assert(property, { seed: 3 });
  });
});

describe('a stop relationship', () => {
  const delayAtA = { stopId: 'A', departure: { delay: 120 } };

  it('SKIPPED removes the stop and keeps the delay for later ones', () => {
    const rows = listLineRows([
      delayAtA,
      { stopId: 'B', scheduleRelationship: StopRelationship.SKIPPED },
    ]);

    expect(rows).toEqual(['A 08:12 live', 'C 08:32 live', 'D 08:42 live']);
  });

  it('SKIPPED alone leaves the other stops scheduled', () => {
    const rows = listLineRows([{ stopId: 'C', scheduleRelationship: StopRelationship.SKIPPED }]);

    expect(rows).toEqual(['A 08:10 scheduled', 'B 08:20 scheduled', 'D 08:40 scheduled']);
  });

  it('NO_DATA makes stops scheduled until the next update', () => {
    const rows = listLineRows([
      delayAtA,
      { stopId: 'B', scheduleRelationship: StopRelationship.NO_DATA },
      { stopId: 'D', departure: { delay: 60 } },
    ]);

    expect(rows).toEqual([
      'A 08:12 live',
      'B 08:20 scheduled',
      'C 08:30 scheduled',
      'D 08:41 live',
    ]);
  });
});

describe('a loop that visits a stop twice', () => {
  it('matches on stop_sequence', () => {
    const rows = listLoopRows([{ stopId: 'B', stopSequence: 40, departure: { delay: 120 } }]);

    expect(rows.filter((row) => row.startsWith('B'))).toEqual([
      'B 08:20 scheduled',
      'B 08:42 live',
    ]);
  });

  it('matches in order without stop_sequence', () => {
    const rows = listLoopRows([
      { stopId: 'B', departure: { delay: 60 } },
      { stopId: 'B', departure: { delay: 240 } },
    ]);

    expect(rows.filter((row) => row.startsWith('B'))).toEqual(['B 08:21 live', 'B 08:44 live']);
  });

  it('matches the second visit when the time shows that the first has passed', () => {
    const updates = [
      { stopId: 'B', departure: { time: getWireTime('08:41') } },
      { stopId: 'A', arrival: { time: getWireTime('08:51') } },
    ];

    expect(listLoopRows(updates, '08:35')).toEqual(['B 08:41 live']);
  });

  it('matches the first visit of a very late bus when the following stop requires it', () => {
    const updates = [
      { stopId: 'B', departure: { time: getWireTime('08:39') } },
      { stopId: 'C', departure: { time: getWireTime('08:49') } },
    ];

    expect(listLoopRows(updates, '08:35')).toEqual([
      'B 08:39 live',
      'C 08:49 live',
      'B 08:59 live',
    ]);
  });

  it('trusts stop_id when stop_sequence contradicts it', () => {
    const rows = listLoopRows([{ stopId: 'C', stopSequence: 20, departure: { delay: 120 } }]);

    expect(rows).toEqual([
      'A 08:10 scheduled',
      'B 08:20 scheduled',
      'C 08:32 live',
      'B 08:42 live',
    ]);
  });
});

describe('a bus that has passed a stop early', () => {
  it('does not return as scheduled once its update is gone', () => {
    const rows = listLineRows([{ stopId: 'C', departure: { delay: -360 } }], '08:15');

    expect(rows).toEqual(['C 08:24 live', 'D 08:34 live']);
  });

  it('does not return when it is predicted on time at the next stop', () => {
    const rows = listLineRows([{ stopId: 'C', departure: { delay: 0 } }], '08:19');

    expect(rows).toEqual(['C 08:30 live', 'D 08:40 live']);
  });

  it('does not return while its update is still in the feed', () => {
    expect(
      listLineRows([{ stopId: 'B', departure: { time: getWireTime('08:14') } }], '08:15'),
    ).toEqual(['C 08:24 live', 'D 08:34 live']);
  });
});

describe('an absent field', () => {
  it('delay is not a prediction of 0', () => {
    expect(listLineRows([{ stopId: 'A', departure: { uncertainty: 30 } }])).toContain(
      'A 08:10 scheduled',
    );
  });

  it('delay differs from a delay of 0, which is a prediction', () => {
    expect(listLineRows([{ stopId: 'A', departure: { delay: 0 } }])).toContain('A 08:10 live');
  });

  it('stop_sequence does not match the stop whose sequence is 0', () => {
    const stopTimes =
      'trip_id,departure_time,stop_id,stop_sequence\nt1,08:10:00,A,0\nt1,08:20:00,B,1';
    const index = buildScheduleIndex([LINE_TRIP], { 'stop_times.txt': stopTimes });
    const updates = [{ trip: { tripId: 't1' }, stopTimeUpdate: [{ departure: { delay: 60 } }] }];

    expect(listRows(buildView({ index, updates }), 'A')).toEqual(['A 08:10 scheduled']);
  });
});

it('applies an update for another platform of the scheduled station', () => {
  const trips = [{ id: 't1', stops: 'S1 08:10, A 08:20' }];
  const updates = [
    { trip: { tripId: 't1' }, stopTimeUpdate: [{ stopId: 'S2', departure: { delay: 60 } }] },
  ];

  expect(listRows(buildView({ trips, updates }), 'S')).toEqual(['S 08:11 live']);
});

it('lists a late bus after its scheduled time', () => {
  expect(listLineRows([{ stopId: 'D', departure: { delay: 1800 } }], '09:00')).toEqual([
    'D 09:10 live',
  ]);
});
