import { addMilliseconds, MINUTE_MS } from '@quadhop/domain/time/durations';
import {
  findDirectRidesContract,
  getTripStopTimesContract,
} from '@quadhop/domain/transit/contracts';
import { describe, expect, it } from 'vitest';

import { findDirectRides } from './find-direct-rides';
import { getTransitNetwork } from './get-transit-network';
import { getTransitSnapshot } from './get-transit-snapshot';
import { getTripStopTimes } from './get-trip-stop-times';
import { importSchedule } from './schedule/import-schedules';
import { buildGtfsZip, getTestInstant, LOOP_TRIP } from './testing/gtfs-builders';
import { createEmptyFixture, createImportedFixture } from './testing/transit-fixture';

describe('getTransitNetwork', () => {
  async function createVersionedFixture() {
    const { context, createInstance } = await createImportedFixture();
    const instance = createInstance();
    const { networkVersion } = await getTransitSnapshot(
      { operatorIds: [], stopIds: [] },
      context,
      instance,
    );
    return { context, instance, version: networkVersion };
  }

  it('answers "unchanged" for the version that a snapshot reports', async () => {
    const { context, instance, version } = await createVersionedFixture();

    expect(await getTransitNetwork({ version }, context, instance)).toEqual({
      status: 'unchanged',
    });
  });

  it('sends the network again from a running instance after an import', async () => {
    const { context, instance, version } = await createVersionedFixture();
    await getTransitNetwork({}, context, instance);
    await importSchedule(context, 'bart', buildGtfsZip([{ ...LOOP_TRIP, routeId: 'r2' }]));
    const now = addMilliseconds(context.now, MINUTE_MS);

    const response = await getTransitNetwork({ version }, { ...context, now }, instance);

    expect(response).toMatchObject({
      network: {
        routes: [
          { id: 'marguerite:r1' },
          { id: 'caltrain:r1' },
          { id: 'bart:r2' },
          { id: 'samtrans:r1' },
        ],
      },
    });
  });

  it('is empty before the first import', async () => {
    const { context, createInstance } = await createEmptyFixture();

    expect(await getTransitNetwork({}, context, createInstance())).toMatchObject({
      network: { stops: [], routes: [] },
    });
  });
});

describe('getTripStopTimes', () => {
  const request = { operatorId: 'bart', tripId: 't1' } as const;

  it('returns the trip’s stops', async () => {
    const { context, createInstance } = await createImportedFixture();

    const response = await getTripStopTimes(request, context, createInstance());

    expect(getTripStopTimesContract.responseSchema.parse(response).trip.stopTimes).toHaveLength(5);
  });

  it('refuses an unknown trip', async () => {
    const { context, createInstance } = await createImportedFixture();

    const response = getTripStopTimes({ ...request, tripId: 'unknown' }, context, createInstance());

    await expect(response).rejects.toMatchObject({ code: 'tripNotFound' });
  });

  it('gives no times when the source fails', async () => {
    const { context, upstream, createInstance } = await createImportedFixture();
    upstream.replies.set('bart/tripupdates', 503);

    await expect(getTripStopTimes(request, context, createInstance())).rejects.toMatchObject({
      code: 'arrivalsUnavailable',
    });
  });
});

describe('findDirectRides', () => {
  const request = {
    originStopIds: ['marguerite:A', 'bart:A', 'samtrans:A'],
    destinationStopIds: ['marguerite:C', 'bart:C', 'caltrain:C'],
    arriveBy: getTestInstant('09:00'),
  };

  it('returns the rides of each operator that has both stops', async () => {
    const { context, createInstance } = await createImportedFixture();

    const response = await findDirectRides(request, context, createInstance());

    expect(findDirectRidesContract.responseSchema.parse(response).rides).toMatchObject([
      { originStopId: 'marguerite:A', destinationStopId: 'marguerite:C' },
      { originStopId: 'bart:A', destinationStopId: 'bart:C' },
    ]);
  });

  it('returns no rides of an operator whose source fails', async () => {
    const { context, upstream, createInstance } = await createImportedFixture();
    upstream.replies.set('marguerite/get_vehicles', 503);

    const { rides } = await findDirectRides(request, context, createInstance());

    expect(rides).toMatchObject([{ operatorId: 'bart' }]);
  });
});
