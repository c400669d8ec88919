import { createTestContext } from '@quadhop/backend/src/testing/emulator-project';
import { getTransitNetwork } from '@quadhop/backend/src/transit/get-transit-network';
import { getTransitSnapshot } from '@quadhop/backend/src/transit/get-transit-snapshot';
import {
  assertNoImportFailed,
  importSchedules,
} from '@quadhop/backend/src/transit/schedule/import-schedules';
import { readTransitSources, type TransitSources } from '@quadhop/backend/src/transit/sources';
import {
  startLoopbackServer,
  type LoopbackServer,
} from '@quadhop/backend/src/transit/testing/loopback-server';
import { TransitInstance } from '@quadhop/backend/src/transit/transit-instance';
import { getDistanceMeters } from '@quadhop/domain/geo/distance';
import { TEST_NOW } from '@quadhop/domain/testing/builders';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';
import { getTransitNetworkContract } from '@quadhop/domain/transit/contracts';
import { getDisplayStatus } from '@quadhop/domain/transit/freshness';
import { OPERATOR_IDS } from '@quadhop/domain/transit/operators';
import { availableOperatorSchema } from '@quadhop/domain/transit/snapshot';
import express from 'express';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createTransitFeeds } from './transit-feeds';

const STOP_IDS = ['marguerite:tresidder', 'caltrain:palo_alto', 'bart:POWL', 'samtrans:346048'];

const context = createTestContext();
let now = TEST_NOW;
let isStale = false;
let server: LoopbackServer;
let sources: TransitSources;

beforeAll(async () => {
  const group = createTransitFeeds({ usesCaptures: false, getNowMs: () => now.getTime() });
  const app = express();
  for (const feed of group.feeds)
    app.use(
      `/${feed.id}`,
      feed.createRouter(() => isStale),
    );
  server = await startLoopbackServer(app);
  sources = readTransitSources({
    ...group.getEnvironment(server.url),
    TRANSIT_TIMEOUT_MS: '60000',
  });
  assertNoImportFailed(await importSchedules(context, sources));
});

beforeEach(() => {
  // A later day, so that no cached response applies.
  now = addMilliseconds(now, DAY_MS);
  isStale = false;
});

afterAll(() => server.close());

async function loadOperators() {
  const request = { operatorIds: [...OPERATOR_IDS], stopIds: STOP_IDS };
  const instance = new TransitInstance(context.db, sources);
  const { operators } = await getTransitSnapshot(request, { ...context, now }, instance);
  const [marguerite, caltrain, bart, samtrans] = operators.map((operator) =>
    availableOperatorSchema.parse(operator),
  );
  return { marguerite, caltrain, bart, samtrans };
}

describe('the sample transit feeds, read by the production clients', () => {
  it('import as a network of every operator', async () => {
    const response = await getTransitNetwork({}, context, new TransitInstance(context.db, sources));

    expect(getTransitNetworkContract.responseSchema.parse(response)).toMatchObject({
      network: {
        stops: expect.arrayContaining(STOP_IDS.map((id) => expect.objectContaining({ id }))),
      },
    });
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'have live departures at 3-hour step %i of the day',
    async () => {
      now = addMilliseconds(now, 3 * HOUR_MS);

      const operators = Object.values(await loadOperators());

      expect(
        operators.map(({ arrivals }) => arrivals.some(({ status }) => status === 'live')),
      ).toEqual([true, true, true, true]);
    },
  );

  it('match every Marguerite bus to a scheduled trip', async () => {
    const { marguerite } = await loadOperators();

    expect(marguerite.vehicles.length).toBeGreaterThan(5);
    expect(marguerite.vehicles.filter(({ tripId }) => !/^\d-\d-\d+$/.test(tripId ?? ''))).toEqual(
      [],
    );
  });

  it('move a vehicle between refreshes', async () => {
    const before = (await loadOperators()).caltrain.vehicles;
    now = addMilliseconds(now, 2 * MINUTE_MS);

    const after = (await loadOperators()).caltrain.vehicles;

    const distances = after.map((vehicle) =>
      getDistanceMeters(vehicle, before.find(({ id }) => id === vehicle.id) ?? vehicle),
    );
    expect(Math.max(...distances)).toBeGreaterThan(1000);
  });

  it('include a cancellation at Palo Alto', async () => {
    const { caltrain } = await loadOperators();

    expect(caltrain.arrivals.map(({ status }) => status)).toContain('cancelled');
  });

  it('include an alert at Palo Alto', async () => {
    const { caltrain } = await loadOperators();

    expect(caltrain.alerts).toMatchObject([{ stopIds: ['caltrain:palo_alto'] }]);
  });

  it('include no BART vehicles', async () => {
    const { bart } = await loadOperators();

    expect(bart).toMatchObject({ vehicles: [], hasVehicleError: false });
  });

  it('read as stale under the stale fault', async () => {
    isStale = true;

    const arrivals = Object.values(await loadOperators()).flatMap((operator) => operator.arrivals);

    expect(new Set(arrivals.map((arrival) => getDisplayStatus(arrival, now)))).toEqual(
      new Set(['stale', 'cancelled']),
    );
  });
});
