import { describe, expect, it } from 'vitest';

import {
  buildGtfsTables,
  buildGtfsZip,
  buildScheduleIndex,
  getTestInstant,
  LINE_TRIP,
  LOOP_TRIP,
} from '../testing/gtfs-builders';
import { buildView, getSnapshot, listRows } from '../testing/operator-views';
import { createGtfsZip } from '../testing/wire-formats';
import { compileSchedule } from './compile-schedule';

const HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';
const ROWS = ['t1,08:10:00,08:10:00,A,1', 't1,08:20:00,08:20:00,B,2'];

function listRowsAtA(overrides: Parameters<typeof buildScheduleIndex>[1]) {
  return listRows(buildView({ index: buildScheduleIndex([LINE_TRIP], overrides) }), 'A');
}

describe('a table imports with', () => {
  it.each([
    ['a BOM', ['\uFEFF' + HEADER, ...ROWS].join('\n')],
    [
      'quoted headers after a BOM',
      ['\uFEFF"' + HEADER.replaceAll(',', '","') + '"', ...ROWS].join('\r\n'),
    ],
    ['space-padded headers and values', [HEADER, ...ROWS].join('\n').replaceAll(',', ' , ')],
    [
      'space-padded quoted headers',
      [' "' + HEADER.replaceAll(',', '", "') + '"', ...ROWS].join('\n'),
    ],
    [
      'space-padded quoted values',
      [HEADER, ...ROWS].map((row) => `"${row.replaceAll(',', '", "')}"`).join('\r\n'),
    ],
    ['mixed line endings and empty lines', `${HEADER}\r\n${ROWS[0]}\n\r\n${ROWS[1]}\r\n,,,,\n`],
    ['one-digit hours', [HEADER, ...ROWS].join('\n').replaceAll('08:', '8:')],
    ['rows out of order', [HEADER, ...ROWS.toReversed()].join('\n')],
    ['a row for an unknown stop', [HEADER, ...ROWS, 't1,08:30:00,08:30:00,unknown,3'].join('\n')],
  ])('%s', (_description, stopTimes) => {
    expect(listRowsAtA({ 'stop_times.txt': stopTimes })).toEqual(['A 08:10 scheduled']);
  });
});

describe('an archive imports with', () => {
  const expectedSchedule = compileSchedule(buildGtfsZip([LINE_TRIP]));

  it('__MACOSX entries', () => {
    const zip = buildGtfsZip([LINE_TRIP], {
      '__MACOSX/stops.txt': 'binary',
      '__MACOSX/._trips.txt': 'binary',
    });

    expect(compileSchedule(zip)).toEqual(expectedSchedule);
  });

  it('its tables in a directory', () => {
    const entries = Object.entries(buildGtfsTables([LINE_TRIP])).map(([name, table]) => [
      `gtfs/${name}`,
      table,
    ]);

    expect(compileSchedule(createGtfsZip(Object.fromEntries(entries)))).toEqual(expectedSchedule);
  });

  it('HTML after its end', () => {
    const zip = Buffer.concat([
      buildGtfsZip([LINE_TRIP]),
      Buffer.from('<html>api_key=secret</html>'),
    ]);

    expect(compileSchedule(zip)).toEqual(expectedSchedule);
  });

  it('calendar_dates.txt in place of calendar.txt', () => {
    const dates = [{ service_id: 'daily', date: '20270115', exception_type: 1 }];

    expect(listRowsAtA({ 'calendar.txt': null, 'calendar_dates.txt': dates })).toEqual([
      'A 08:10 scheduled',
    ]);
  });
});

it('interpolates blank stop times by distance', () => {
  const trips = [{ id: 't1', stops: 'A 08:10, B, D, E 08:50' }];

  expect(listRows(buildView({ trips }), 'B', 'D')).toEqual([
    'B 08:20 scheduled',
    'D 08:40 scheduled',
  ]);
});

it('continues a trip whose times restart at midnight', () => {
  const view = buildView({
    trips: [{ id: 't1', stops: 'A 23:50, B 00:05, C 00:15' }],
    now: getTestInstant('23:45'),
  });

  expect(getSnapshot(view, 'B').arrivals).toMatchObject([{ serviceDate: '2027-01-15' }]);
});

it('expands frequencies.txt up to its exclusive end', () => {
  const frequencies = [
    { trip_id: 't1', start_time: '08:05:00', end_time: '08:45:00', headway_secs: 1200 },
  ];

  expect(listRowsAtA({ 'frequencies.txt': frequencies })).toEqual([
    'A 08:05 scheduled',
    'A 08:25 scheduled',
  ]);
});

it('does not board where pickup_type is 1', () => {
  expect(
    listRowsAtA({ 'stop_times.txt': `${HEADER},pickup_type\n${ROWS[0]},1\n${ROWS[1]},0` }),
  ).toEqual([]);
});

describe('the headsign', () => {
  it('is the stop’s own where it has one', () => {
    const stopTimes = `${HEADER},stop_headsign\n${ROWS[0]},"Via Main, then B"\n${ROWS[1]},`;
    const index = buildScheduleIndex([LINE_TRIP], { 'stop_times.txt': stopTimes });

    expect(getSnapshot(buildView({ index }), 'A').arrivals).toMatchObject([
      { headsign: 'Via Main, then B' },
    ]);
  });

  it.each([
    ['the final stop', { ...LINE_TRIP, headsign: '' }, 'Stop E'],
    ['the route’s name on a loop', LOOP_TRIP, 'Line X'],
  ])('defaults to %s', (_description, trip, headsign) => {
    expect(compileSchedule(buildGtfsZip([trip])).patterns).toMatchObject([{ headsign }]);
  });
});

describe('an invalid archive is refused', () => {
  const everySecond = {
    trip_id: 't1',
    start_time: '00:00:00',
    end_time: '99:00:00',
    headway_secs: 1,
  };

  it.each([
    [{ 'stops.txt': null }, 'has no stops.txt'],
    [{ 'trips.txt': 'route_id,trip_id\nr1,t1' }, 'trips.txt has no service_id column'],
    [
      { 'stop_times.txt': `${HEADER}\nt1,8am,8am,A,1` },
      'stop_times.txt has the invalid time "8am"',
    ],
    [{ 'stop_times.txt': HEADER }, 'no trip with two timed stops'],
    [{ 'calendar.txt': null }, 'no service date'],
    [
      { 'calendar_dates.txt': 'service_id,date,exception_type\ndaily,1/15/27,1' },
      'invalid date "1/15/27"',
    ],
    [{ 'agency.txt': 'agency_timezone\nMars/Olympus' }, 'unknown agency_timezone "Mars/Olympus"'],
    [{ 'frequencies.txt': [{ ...everySecond, headway_secs: 0 }] }, 'invalid headway_secs "0"'],
    [{ 'frequencies.txt': [everySecond] }, 'more than 200000 trips'],
  ])('case %#: with a message that names the cause', (overrides, expectedMessage) => {
    expect(() => compileSchedule(buildGtfsZip([LINE_TRIP], overrides))).toThrow(expectedMessage);
  });

  it('when it is an HTML page', () => {
    expect(() => compileSchedule(Buffer.from('<html>Service Unavailable</html>'))).toThrow(
      'invalid zip data',
    );
  });
});
