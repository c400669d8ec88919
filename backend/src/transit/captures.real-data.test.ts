import { readdirSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { getRealDataPath } from '../testing/real-data';
import { createTimetable } from './arrivals/timetable';
import { previewArrivals } from './preview-arrivals';
import { convertEtaSpot } from './realtime/eta-spot';
import { parseRoutes, parseStops, parseVehicles } from './realtime/eta-spot-responses';
import { decodeAlerts } from './realtime/gtfs-realtime';
import { buildOperatorNetwork } from './schedule/build-network';
import { compileSchedule } from './schedule/compile-schedule';
import { createScheduleIndex } from './schedule/schedule-index';
import { readCapture } from './testing/captures';
import { buildScheduleIndex } from './testing/gtfs-builders';
import { decodeView, formatClockTime, getSnapshot } from './testing/operator-views';

const CALTRAIN_NOW = '2026-02-17T17:33:14-08:00';
const BART_NOW = '2026-10-12T17:58:30-07:00';
const BLOOMINGTON = 'etaspot-gtfsrt-bloomington-2026-08';

const scheduleDirectories = readdirSync(getRealDataPath('transit'), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((filePath) => path.basename(filePath) === 'gtfs.zip')
  .map((filePath) => path.dirname(filePath));

const loadIndex = (directory: string) =>
  createScheduleIndex(compileSchedule(readCapture(directory)));

function loadView(directory: string, fileName: string, now: string) {
  return decodeView(loadIndex(directory), readCapture(directory, fileName), new Date(now));
}

describe('every captured schedule', () => {
  it.each(scheduleDirectories)(
    '%s yields routes, each with a path and known stops',
    (directory) => {
      const { stops, routes } = buildOperatorNetwork('bart', loadIndex(directory));

      const variants = routes.flatMap((route) => route.variants);
      expect(variants.length).toBeGreaterThan(0);
      expect(variants.filter((variant) => variant.encodedPath === '')).toEqual([]);
      expect(new Set(variants.flatMap((variant) => variant.stopIds))).toEqual(
        new Set(stops.map((stop) => stop.id)),
      );
    },
  );

  it('keeps all of SamTrans’s stop times', () => {
    const { patterns } = loadIndex('samtrans-2018').schedule;

    expect(patterns.reduce((sum, { stops, trips }) => sum + stops.length * trips.length, 0)).toBe(
      149_346,
    );
  });
});

describe('captured departures match to the second', () => {
  it.each([
    [
      'caltrain-2026-02',
      '70171',
      CALTRAIN_NOW,
      '523 17:43:18, 151 17:55:54, 425 18:10:54, 153 18:25:54, 527 18:43:18, 155 18:55:54',
    ],
    [
      'caltrain-2026-02',
      '70172',
      CALTRAIN_NOW,
      '148 17:44:54, 522 17:59:30, 150 18:14:54, 424 18:29:54, 152 18:44:54, 526 18:59:30',
    ],
    ['bart-2026-10', 'W40-3', BART_NOW, '1965705 18:11:36, 1965706 18:31:36'],
  ])('in %s at %s', (directory, stopId, now, expectedDepartures) => {
    const tripUpdates = readCapture(directory, 'trip_updates.pb');

    const arrivals = previewArrivals({
      gtfsZip: readCapture(directory),
      tripUpdates,
      stopId,
      now: new Date(now),
    });

    const liveArrivals = arrivals.filter(({ status }) => status === 'live');
    expect(
      liveArrivals
        .map(({ tripId, expectedAt }) => `${tripId} ${formatClockTime(expectedAt)}`)
        .join(', '),
    ).toBe(expectedDepartures);
  });
});

describe('captured GTFS-Realtime', () => {
  it.each([
    ['caltrain-2026-02', CALTRAIN_NOW, 25],
    ['caltrain-2023-11', '2023-11-07T17:05:34-08:00', 19],
    // 74 entities match, and two of them describe one trip.
    ['bart-2026-10', BART_NOW, 73],
    [BLOOMINGTON, '2026-08-26T10:02:44-04:00', 28],
  ])('trip updates of %s match scheduled trips', (directory, now, expectedCount) => {
    expect(loadView(directory, 'trip_updates.pb', now).timetable.updatedRunsByTrip.size).toBe(
      expectedCount,
    );
  });

  it.each([
    ['caltrain-2026-02', '2026-02-17T18:12:34-08:00', 14],
    ['caltrain-2023-11', '2023-11-07T17:05:59-08:00', 14],
    [BLOOMINGTON, '2026-08-26T10:02:44-04:00', 27],
  ])('vehicles of %s have trips', (directory, now, expectedCount) => {
    const { vehicles } = getSnapshot(loadView(directory, 'vehicle_positions.pb', now));

    expect(vehicles.filter((vehicle) => vehicle.tripId !== null)).toHaveLength(expectedCount);
  });

  it.each([
    ['caltrain-2023-11', 0],
    [BLOOMINGTON, 1],
  ])('alerts of %s decode', (directory, expectedCount) => {
    expect(decodeAlerts(readCapture(directory, 'alerts.pb'), 0)).toHaveLength(expectedCount);
  });

  it('shows Caltrain’s alert at the station that it names', () => {
    const view = loadView('caltrain-2026-02', 'alerts.pb', '2026-02-17T18:12:34-08:00');

    expect(getSnapshot(view, 'palo_alto', 'san_bruno').alerts).toMatchObject([
      { title: expect.stringContaining('elevator'), stopIds: ['caltrain:san_bruno'] },
    ]);
  });
});

describe('the captured ETA SPOT services', () => {
  // The capture has no schedule, so this one has the vendor's stops and none of its trips.
  function convertCapture() {
    const readService = (name: string) =>
      readCapture('etaspot-json-indiana-2026-08', `${name}.json`);
    const stops = parseStops(readService('get_stops'));
    const index = buildScheduleIndex([{ id: 't1', stops: 'gtfs-1 08:00, gtfs-2 08:10' }], {
      'agency.txt': [{ agency_timezone: 'America/Indiana/Indianapolis' }],
      'stops.txt': stops.map(({ id, lat, lng }) => ({
        stop_id: `gtfs-${id}`,
        stop_name: id,
        stop_lat: lat,
        stop_lon: lng,
      })),
    });
    const nowMs = Date.parse('2026-08-26T10:03:01-04:00');
    const vehicles = parseVehicles(readService('get_vehicles'));
    const routes = parseRoutes(readService('get_routes'));
    const timetable = createTimetable(
      index,
      convertEtaSpot(index, { vehicles, stops, routes, fetchedAtMs: nowMs }),
    );
    return { operatorId: 'marguerite' as const, timetable, nowMs };
  }

  it('yield the 17 buses in service', () => {
    expect(getSnapshot(convertCapture()).vehicles).toHaveLength(17);
  });

  it('yield the predictions for a stop', () => {
    const { arrivals } = getSnapshot(convertCapture(), 'gtfs-8');

    expect(
      arrivals.map(({ vehicle, expectedAt }) => [
        vehicle?.id,
        expectedAt.toISOString().slice(11, 16),
      ]),
    ).toEqual([
      ['marguerite:691', '14:04'],
      ['marguerite:681', '14:05'],
      ['marguerite:683', '14:07'],
      ['marguerite:686', '14:10'],
    ]);
  });
});
