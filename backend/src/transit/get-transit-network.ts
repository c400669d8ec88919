import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import type { getTransitNetworkContract } from '@quadhop/domain/transit/contracts';
import { OPERATOR_IDS } from '@quadhop/domain/transit/operators';

import type { ServerContext } from '../platform/context';
import { buildOperatorNetwork } from './schedule/build-network';
import { getNetworkVersion } from './schedule/schedule-cache';
import { getTransitInstance, type TransitInstance } from './transit-instance';

type Contract = typeof getTransitNetworkContract;

export async function getTransitNetwork(
  request: RequestOutput<Contract>,
  { db, now }: ServerContext,
  instance: TransitInstance = getTransitInstance(db),
): Promise<ResponseInput<Contract>> {
  const manifest = await instance.schedules.getManifest(now);
  const version = getNetworkVersion(manifest);
  if (request.version === version) return { status: 'unchanged' };

  const networks = await Promise.all(
    OPERATOR_IDS.map(async (operatorId) => {
      const index = await instance.schedules.getIndex(manifest, operatorId);
      return index ? buildOperatorNetwork(operatorId, index) : { stops: [], routes: [] };
    }),
  );
  const stops = networks.flatMap((network) => network.stops);
  const routes = networks.flatMap((network) => network.routes);
  return { status: 'changed', network: { version, stops, routes } };
}
