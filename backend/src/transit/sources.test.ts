import { HOUR_MS } from '@quadhop/domain/time/durations';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MIN_HOURLY_QUOTA } from './quota';
import { readTransitSources, type GtfsRealtimeSource } from './sources';

const KEY = { TRANSIT_511_API_KEY: 'a key&more' };

function list511Feeds(hourlyQuota: number) {
  const { caltrain, samtrans } = readTransitSources({
    ...KEY,
    TRANSIT_511_HOURLY_QUOTA: String(hourlyQuota),
  });
  return [caltrain.realtime, samtrans.realtime].flatMap((source) => {
    const { tripUpdates, vehiclePositions, alerts } = source as GtfsRealtimeSource;
    return [tripUpdates, vehiclePositions, alerts].filter((feed) => feed !== null);
  });
}

describe('readTransitSources', () => {
  it('puts the agency and the escaped key into 511’s URLs', () => {
    expect(readTransitSources(KEY).samtrans).toMatchObject({
      scheduleUrl: 'https://api.511.org/transit/datafeeds?operator_id=SM&api_key=a+key%26more',
      realtime: {
        tripUpdates: {
          url: 'https://api.511.org/transit/tripupdates?agency=SM&api_key=a+key%26more',
        },
      },
    });
  });

  it('asks ETA SPOT for predictions with the vehicles, and sends the token', () => {
    expect(
      readTransitSources({ ...KEY, MARGUERITE_ETA_SPOT_TOKEN: 'T' }).marguerite.realtime,
    ).toMatchObject({
      vehicles: {
        url: expect.stringMatching(
          /\?service=get_vehicles&includeETAData=1&orderedETAArray=1&token=T$/,
        ),
      },
    });
  });

  it('names a missing key', () => {
    expect(() => readTransitSources({})).toThrow('TRANSIT_511_API_KEY');
  });

  it('names a quota that is too small for six feeds', () => {
    expect(() => list511Feeds(MIN_HOURLY_QUOTA - 1)).toThrow('TRANSIT_511_HOURLY_QUOTA');
  });

  it('refreshes every 15 s when the quota allows', () => {
    expect(list511Feeds(2000)[0].refreshIntervalMs).toBe(15_000);
  });

  it('leaves room for both schedule imports within any quota', () => {
    const property = fc.property(
      fc.integer({ min: MIN_HOURLY_QUOTA, max: 5000 }),
      (hourlyQuota) => {
        const requestCounts = list511Feeds(hourlyQuota).map(
          (feed) => Math.floor(HOUR_MS / feed.retryIntervalMs) + 1,
        );

        expect(requestCounts.reduce((sum, count) => sum + count) + 2).toBeLessThanOrEqual(
          hourlyQuota,
        );
      },
    );

    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});
