import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import type { getTransitSnapshotContract } from '@quadhop/domain/transit/contracts';
import { OPERATOR_IDS } from '@quadhop/domain/transit/operators';
import { getFeedIds } from '@quadhop/domain/transit/qualified-id';

import type { ServerContext } from '../platform/context';
import { buildOperatorSnapshot } from './arrivals/build-snapshot';
import { getNetworkVersion } from './schedule/schedule-cache';
import { getTransitInstance, type TransitInstance } from './transit-instance';

type Contract = typeof getTransitSnapshotContract;

export async function getTransitSnapshot(
  request: RequestOutput<Contract>,
  { db, now }: ServerContext,
  instance: TransitInstance = getTransitInstance(db),
): Promise<ResponseInput<Contract>> {
  const startMs = performance.now();
  const manifest = await instance.schedules.getManifest(now);
  const queries = OPERATOR_IDS.map((operatorId) => ({
    operatorId,
    stopIds: getFeedIds(request.stopIds, operatorId),
    includesVehicles: request.operatorIds.includes(operatorId),
  })).filter(({ stopIds, includesVehicles }) => includesVehicles || stopIds.length > 0);

  const operators = await Promise.all(
    queries.map(async ({ operatorId, ...query }) => {
      const result = await instance.loadOperator(operatorId, now);
      if (result.status === 'unavailable') return { operatorId, ...result };
      return buildOperatorSnapshot(result.view, query);
    }),
  );
  // The phone sets its clock offset from this, so it includes the time spent waiting for feeds.
  const serverTime = new Date(now.getTime() + performance.now() - startMs).toISOString();
  return { serverTime, networkVersion: getNetworkVersion(manifest), operators };
}
