import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import type { findDirectRidesContract } from '@quadhop/domain/transit/contracts';
import { OPERATOR_IDS } from '@quadhop/domain/transit/operators';
import { getFeedIds } from '@quadhop/domain/transit/qualified-id';

import type { ServerContext } from '../platform/context';
import { listDirectRides } from './arrivals/list-direct-rides';
import { getTransitInstance, type TransitInstance } from './transit-instance';

type Contract = typeof findDirectRidesContract;

export async function findDirectRides(
  request: RequestOutput<Contract>,
  { db, now }: ServerContext,
  instance: TransitInstance = getTransitInstance(db),
): Promise<ResponseInput<Contract>> {
  const ridesByOperator = await Promise.all(
    OPERATOR_IDS.map(async (operatorId) => {
      const query = {
        originStopIds: getFeedIds(request.originStopIds, operatorId),
        destinationStopIds: getFeedIds(request.destinationStopIds, operatorId),
        arriveByMs: request.arriveBy.getTime(),
      };
      if (query.originStopIds.length === 0 || query.destinationStopIds.length === 0) return [];
      const result = await instance.loadOperator(operatorId, now);
      return result.status === 'available' ? listDirectRides(result.view, query) : [];
    }),
  );
  return { serverTime: now.toISOString(), rides: ridesByOperator.flat() };
}
