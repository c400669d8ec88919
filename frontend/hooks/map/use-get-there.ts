import { getWalkingMinutes } from '@quadhop/domain/geo/distance';
import {
  chooseRide,
  getArriveBy,
  getRideStopIds,
  MIN_SAVING_MINUTES,
  type Journey,
  type RidePlan,
} from '@quadhop/domain/map/get-there';
import { findRoute } from '@quadhop/domain/map/network-index';
import { getRouteBadge, type RouteBadge } from '@quadhop/domain/map/route-badge';
import { SECOND_MS } from '@quadhop/domain/time/durations';
import { findDirectRidesContract } from '@quadhop/domain/transit/contracts';
import type { DirectRide } from '@quadhop/domain/transit/trip';
import { useState } from 'react';

import { useServices } from '../use-services';
import { usePolling } from './use-polling';
import { useClockSync, useServerNow } from './use-server-clock';
import { useTransitNetwork } from './use-transit-network';

const RIDE_POLL_INTERVAL_MS = 30 * SECOND_MS;

export interface GetThere {
  walkingMinutes: number;
  /** Null while loading, when no ride saves enough time, and when the source fails. */
  ridePlan: (RidePlan & { badge: RouteBadge }) | null;
  now: Date;
}

export function useGetThere(journey: Journey): GetThere {
  const { functions } = useServices();
  const { network } = useTransitNetwork();
  const now = useServerNow();
  const syncClock = useClockSync();
  const [rides, setRides] = useState<DirectRide[]>([]);

  const walkingMinutes = getWalkingMinutes(journey.origin, journey.destination);
  const originStopIds = getRideStopIds(network, journey.origin);
  const destinationStopIds = getRideStopIds(network, journey.destination);
  const isRidePossible =
    walkingMinutes > MIN_SAVING_MINUTES &&
    originStopIds.length > 0 &&
    destinationStopIds.length > 0;

  const { hasFailed } = usePolling({
    key: isRidePossible
      ? JSON.stringify([originStopIds, destinationStopIds, journey.startAt])
      : null,
    intervalMs: RIDE_POLL_INTERVAL_MS,
    load: () =>
      functions.call(findDirectRidesContract, {
        originStopIds,
        destinationStopIds,
        arriveBy: getArriveBy(journey.startAt, walkingMinutes, now).toISOString(),
      }),
    onResponse(response, sentAt) {
      syncClock(response.serverTime, sentAt);
      setRides(response.rides);
    },
  });

  const plan = hasFailed ? null : chooseRide(rides, journey, network, now);
  if (!plan) return { walkingMinutes, ridePlan: null, now };
  const badge = getRouteBadge(findRoute(network, plan.ride.routeId), plan.ride.operatorId);
  return { walkingMinutes, ridePlan: { ...plan, badge }, now };
}
