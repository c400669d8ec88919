import { describe, expect, it } from 'vitest';

import { previewArrivals } from './preview-arrivals';
import { buildGtfsZip, getTestInstant } from './testing/gtfs-builders';
import { encodeFeedMessage } from './testing/wire-formats';

const NOW = getTestInstant('08:00');
const INPUT = {
  gtfsZip: buildGtfsZip([{ id: 't1', stops: 'S1 08:10, A 08:20' }]),
  tripUpdates: null,
  stopId: 'S',
  now: NOW,
};
const TRIP_UPDATES = encodeFeedMessage(
  [{ tripUpdate: { trip: { tripId: 't1' }, delay: 60 } }],
  NOW.getTime(),
);

describe('previewArrivals', () => {
  it('lists departures with the feed’s own ids', () => {
    expect(previewArrivals({ ...INPUT, tripUpdates: TRIP_UPDATES })).toEqual([
      {
        tripId: 't1',
        routeId: 'r1',
        stopId: 'S1',
        headsign: 'Stop A',
        expectedAt: '2027-01-15T16:11:00.000Z',
        status: 'live',
      },
    ]);
  });

  it('lists the schedule without trip updates', () => {
    expect(previewArrivals(INPUT)).toMatchObject([{ status: 'scheduled' }]);
  });

  it('refuses an unknown stop', () => {
    expect(() => previewArrivals({ ...INPUT, stopId: 'Z' })).toThrow('no stop_id "Z"');
  });

  it('refuses truncated trip updates', () => {
    expect(() => previewArrivals({ ...INPUT, tripUpdates: TRIP_UPDATES.subarray(0, -3) })).toThrow(
      'Arrivals unavailable',
    );
  });

  it('refuses expired trip updates', () => {
    const input = { ...INPUT, tripUpdates: TRIP_UPDATES, now: getTestInstant('08:10:01') };

    expect(() => previewArrivals(input)).toThrow('have expired');
  });
});
