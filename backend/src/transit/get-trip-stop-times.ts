import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import type { getTripStopTimesContract } from '@quadhop/domain/transit/contracts';
import { AppError } from '@quadhop/domain/errors/app-error';

import type { ServerContext } from '../platform/context';
import { buildTripDetail, findRun } from './arrivals/build-trip-detail';
import { getTransitInstance, type TransitInstance } from './transit-instance';

type Contract = typeof getTripStopTimesContract;

export async function getTripStopTimes(
  { operatorId, tripId, serviceDate }: RequestOutput<Contract>,
  { db, now }: ServerContext,
  instance: TransitInstance = getTransitInstance(db),
): Promise<ResponseInput<Contract>> {
  const result = await instance.loadOperator(operatorId, now);
  if (result.status === 'unavailable') {
    throw new AppError(
      'arrivalsUnavailable',
      `operator ${operatorId} is unavailable: ${result.reason}`,
    );
  }
  const run = findRun(result.view, tripId, serviceDate ?? null);
  if (!run)
    throw new AppError('tripNotFound', `operator ${operatorId} has no run of trip ${tripId}`);
  return { serverTime: now.toISOString(), trip: buildTripDetail(result.view, run) };
}
