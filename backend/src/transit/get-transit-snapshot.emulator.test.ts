import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';
import { getTransitSnapshotContract } from '@quadhop/domain/transit/contracts';
import { OPERATOR_IDS, type OperatorId } from '@quadhop/domain/transit/operators';
import { describe, expect, it } from 'vitest';

import { getTransitSnapshot } from './get-transit-snapshot';
import { importSchedules } from './schedule/import-schedules';
import { getTestInstant } from './testing/gtfs-builders';
import {
  createEmptyFixture,
  createImportedFixture,
  type TransitFixture,
} from './testing/transit-fixture';
import { encodeFeedMessage } from './testing/wire-formats';

const FULL_REQUEST = {
  operatorIds: [...OPERATOR_IDS],
  stopIds: OPERATOR_IDS.map((id) => `${id}:B`),
};
const NOW_MS = getTestInstant('08:00').getTime();
const TRIP_UPDATE = { tripUpdate: { trip: { tripId: 't1' }, delay: 120 } };
const VEHICLE = {
  vehicle: { trip: { tripId: 't1' }, position: { latitude: 37.4, longitude: -122.17 } },
};

async function loadOperator(
  { context, createInstance }: TransitFixture,
  operatorId: OperatorId,
  instance = createInstance(),
) {
  const request = { operatorIds: [operatorId], stopIds: [`${operatorId}:B`] };
  const response = await getTransitSnapshot(request, context, instance);
  return getTransitSnapshotContract.responseSchema.parse(response).operators[0];
}

describe('getTransitSnapshot', () => {
  it('returns predictions with their vehicle', async () => {
    const fixture = await createImportedFixture();
    fixture.upstream.replies.set('caltrain/tripupdates', encodeFeedMessage([TRIP_UPDATE], NOW_MS));
    fixture.upstream.replies.set('caltrain/vehiclepositions', encodeFeedMessage([VEHICLE], NOW_MS));

    expect(await loadOperator(fixture, 'caltrain')).toMatchObject({
      arrivals: [
        {
          operator: 'caltrain',
          routeId: 'caltrain:r1',
          stopId: 'caltrain:B',
          expectedAt: getTestInstant('08:22'),
          vehicle: { lat: 37.4, lng: -122.17 },
        },
      ],
    });
  });

  it('returns no vehicles for an operator that only a stop names', async () => {
    const { context, upstream, createInstance } = await createImportedFixture();
    upstream.replies.set('caltrain/vehiclepositions', encodeFeedMessage([VEHICLE], NOW_MS));

    const { operators } = await getTransitSnapshot(
      { operatorIds: [], stopIds: ['caltrain:B'] },
      context,
      createInstance(),
    );

    expect(operators).toMatchObject([
      { operatorId: 'caltrain', vehicles: [], arrivals: [{ tripId: 't1' }] },
    ]);
  });

  it('requests nothing from operators that nobody looks at', async () => {
    const fixture = await createImportedFixture();
    fixture.upstream.requests.length = 0;

    await loadOperator(fixture, 'bart');

    expect(fixture.upstream.requests.toSorted()).toEqual(['bart/alerts', 'bart/tripupdates']);
  });

  it('keeps arrivals when only vehicle positions and alerts fail', async () => {
    const fixture = await createImportedFixture();
    fixture.upstream.replies
      .set('caltrain/vehiclepositions', 500)
      .set('caltrain/servicealerts', '<html>');

    expect(await loadOperator(fixture, 'caltrain')).toMatchObject({
      hasVehicleError: true,
      arrivals: [{ tripId: 't1' }],
    });
  });
});

describe('an operator is unavailable, with no times,', () => {
  it.each([
    [
      'truncated protobuf',
      'caltrain',
      'tripupdates',
      encodeFeedMessage([TRIP_UPDATE], NOW_MS).subarray(0, -3),
    ],
    ['an empty body', 'caltrain', 'tripupdates', ''],
    [
      'an HTML error page',
      'bart',
      'tripupdates',
      '<!DOCTYPE html><html><body>Server Error</body></html>',
    ],
    ['status 429', 'samtrans', 'tripupdates', 429],
    ['an HTML page in place of JSON', 'marguerite', 'get_vehicles', '<html></html>'],
    ['a failed list of stops', 'marguerite', 'get_stops', 503],
  ] as const)('after %s', async (_description, operatorId, resourceName, reply) => {
    const fixture = await createImportedFixture();
    fixture.upstream.replies.set(`${operatorId}/${resourceName}`, reply);

    expect(await loadOperator(fixture, operatorId)).toEqual({
      operatorId,
      status: 'unavailable',
      reason: 'sourceFailed',
    });
  });

  it('when its feed never answers', async () => {
    const fixture = await createImportedFixture();
    fixture.upstream.replies.set('bart/tripupdates', () => {});

    const operator = await loadOperator(
      fixture,
      'bart',
      fixture.createInstance({ TRANSIT_TIMEOUT_MS: '200' }),
    );

    expect(operator).toMatchObject({ reason: 'sourceFailed' });
  });

  it('when its feed sends headers and then stalls', async () => {
    const fixture = await createImportedFixture();
    fixture.upstream.replies.set('bart/tripupdates', (response) => response.write('\n'));

    const operator = await loadOperator(
      fixture,
      'bart',
      fixture.createInstance({ TRANSIT_TIMEOUT_MS: '200' }),
    );

    expect(operator).toMatchObject({ reason: 'sourceFailed' });
  });

  it('when its data is over 10 minutes old', async () => {
    const fixture = await createImportedFixture();
    fixture.upstream.replies.set(
      'bart/tripupdates',
      encodeFeedMessage([TRIP_UPDATE], NOW_MS - 601_000),
    );

    expect(await loadOperator(fixture, 'bart')).toMatchObject({ reason: 'dataExpired' });
  });

  it('before its first import', async () => {
    expect(await loadOperator(await createEmptyFixture(), 'bart')).toMatchObject({
      reason: 'noSchedule',
    });
  });

  it.each([
    ['before its schedule begins', '2019-12-31T08:00-08:00'],
    ['after its schedule has ended', '2100-01-02T08:00-08:00'],
  ])('%s', async (_description, now) => {
    const fixture = await createImportedFixture();
    fixture.context.now = new Date(now);

    expect(await loadOperator(fixture, 'bart')).toMatchObject({ reason: 'noSchedule' });
  });

  it('and the others keep working', async () => {
    const { context, upstream, createInstance } = await createImportedFixture();
    upstream.replies.set('caltrain/tripupdates', 429);

    const { operators } = await getTransitSnapshot(FULL_REQUEST, context, createInstance());

    expect(operators.map(({ status }) => status)).toEqual([
      'available',
      'unavailable',
      'available',
      'available',
    ]);
  });
});

describe('upstream traffic', () => {
  it('is one request per feed for 1,000 snapshots over five instances', async () => {
    const { context, upstream, createInstance } = await createImportedFixture();
    upstream.requests.length = 0;
    const instances = Array.from({ length: 5 }, () =>
      createInstance({ TRANSIT_REFRESH_INTERVAL_MS: '120000' }),
    );

    const responses = await Promise.all(
      Array.from({ length: 1000 }, (_, index) => {
        const now = addMilliseconds(context.now, index * 10);
        return getTransitSnapshot(FULL_REQUEST, { ...context, now }, instances[index % 5]);
      }),
    );

    expect(upstream.requests).toHaveLength(11);
    expect(new Set(upstream.requests).size).toBe(11);
    expect(
      new Set(responses.flatMap(({ operators }) => operators.map(({ status }) => status))),
    ).toEqual(new Set(['available']));
  });

  /** Polls every 100 s from alternating instances, with the nightly import and hours of errors. */
  async function simulateDay({ context, upstream, createInstance }: TransitFixture) {
    const instances = [createInstance(), createInstance()];
    const request = { operatorIds: ['caltrain', 'samtrans'] as OperatorId[], stopIds: [] };
    const stepMs = 100_500;
    const requestTimesMs: number[] = [];
    for (let stepIndex = 0; stepIndex * stepMs < DAY_MS; stepIndex += 1) {
      const stepContext = { ...context, now: addMilliseconds(context.now, stepIndex * stepMs) };
      if (stepIndex === 200) upstream.replies.set('caltrain/tripupdates', 500);
      if (stepIndex === 300) upstream.replies.clear();
      if (stepIndex === 600) await importSchedules(stepContext, upstream.getSources());
      await getTransitSnapshot(request, stepContext, instances[stepIndex % 2]);
      const requests511 = upstream.requests
        .splice(0)
        .filter((name) => /^(caltrain|samtrans)/.test(name));
      requestTimesMs.push(...requests511.map(() => stepIndex * stepMs));
    }
    return requestTimesMs;
  }

  it(
    'stays within the 511 quota in every hour of a simulated day',
    { timeout: 10 * MINUTE_MS },
    async () => {
      const requestTimesMs = await simulateDay(await createImportedFixture());

      const hourlyCounts = requestTimesMs.map(
        (startMs) =>
          requestTimesMs.filter((timeMs) => timeMs >= startMs && timeMs <= startMs + HOUR_MS)
            .length,
      );

      expect(Math.max(...hourlyCounts)).toBeLessThanOrEqual(60);
      expect(requestTimesMs.length).toBeGreaterThan(24 * 40);
    },
  );
});
