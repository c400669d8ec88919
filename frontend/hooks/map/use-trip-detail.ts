import { getErrorCode } from '@quadhop/domain/errors/app-error';
import type { RequestInput } from '@quadhop/domain/contract';
import { getTripStopTimesContract } from '@quadhop/domain/transit/contracts';
import { isExpired } from '@quadhop/domain/transit/freshness';
import type { TripDetail } from '@quadhop/domain/transit/trip';
import { useState } from 'react';

import { useServices } from '../use-services';
import { usePolling } from './use-polling';
import { useClockSync } from './use-server-clock';

type TripRequest = RequestInput<typeof getTripStopTimesContract>;

export type TripState =
  | { status: 'loading' }
  | { status: 'ended' }
  | { status: 'unavailable'; retry(): void }
  | { status: 'available'; trip: TripDetail };

/** Polls the remaining stops of one trip. Remount the caller to follow another trip. */
export function useTripDetail(request: TripRequest, now: Date): TripState {
  const { functions } = useServices();
  const syncClock = useClockSync();
  const [trip, setTrip] = useState<TripDetail | null>(null);

  const polling = usePolling({
    key: request.tripId,
    load: () => functions.call(getTripStopTimesContract, request),
    onResponse(response, sentAt) {
      syncClock(response.serverTime, sentAt);
      setTrip(response.trip);
    },
  });

  const errorCode = getErrorCode(polling.error);
  if (errorCode === 'tripNotFound' || trip?.stopTimes.length === 0) return { status: 'ended' };
  const isHidden = polling.isInterrupted || errorCode === 'arrivalsUnavailable';
  if (trip && !isHidden && !isExpired(trip.updatedAt, now)) return { status: 'available', trip };
  if (polling.isRetrying || (!trip && !polling.hasFailed)) return { status: 'loading' };
  return { status: 'unavailable', retry: polling.retry };
}
