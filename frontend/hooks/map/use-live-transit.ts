import { getDepartureBoard, type DepartureBoard } from '@quadhop/domain/map/departure-board';
import {
  isOperatorAvailable,
  mergeLiveTransit,
  type LiveTransit,
} from '@quadhop/domain/map/live-transit';
import { getTransitSnapshotContract } from '@quadhop/domain/transit/contracts';
import { isExpired } from '@quadhop/domain/transit/freshness';
import type { TransitStop } from '@quadhop/domain/transit/network';
import type { OperatorId } from '@quadhop/domain/transit/operators';
import { useState } from 'react';

import { LIVE_UPDATE_TIME_STORE, SERVER_NETWORK_VERSION_STORE } from '../../stores/map-stores';
import { useMemberState } from '../use-member-state';
import { useServices } from '../use-services';
import { usePolling } from './use-polling';
import { useClockSync } from './use-server-clock';

export interface LiveTransitState {
  /** Null while loading, and whenever `isUnavailable`. */
  live: LiveTransit | null;
  /** True when the phone is offline or cannot reach the server. */
  isUnavailable: boolean;
  /** The operators whose source failed or whose data has expired. */
  failedOperatorIds: OperatorId[];
  /** The time of the last snapshot, also from before the app started. */
  updatedAt: Date | null;
  getBoard(stop: TransitStop): DepartureBoard;
  retry(): void;
}

/** Polls the vehicles of `operatorIds` and the departures from `stops`. */
export function useLiveTransit(
  operatorIds: OperatorId[],
  stops: TransitStop[],
  now: Date,
): LiveTransitState {
  const { functions } = useServices();
  const syncClock = useClockSync();
  const [latest, setLatest] = useState<LiveTransit | null>(null);
  const [updatedAt, setUpdatedAt] = useMemberState(LIVE_UPDATE_TIME_STORE);
  const [, setNetworkVersion] = useMemberState(SERVER_NETWORK_VERSION_STORE);
  const stopIds = [...new Set(stops.map((stop) => stop.id))].sort();
  const isNeeded = operatorIds.length + stopIds.length > 0;

  const polling = usePolling({
    key: isNeeded ? JSON.stringify([operatorIds, stopIds]) : null,
    load: async () => ({
      ...(await functions.call(getTransitSnapshotContract, { operatorIds, stopIds })),
      stopIds,
    }),
    onResponse(response, sentAt) {
      syncClock(response.serverTime, sentAt);
      setLatest((previous) => mergeLiveTransit(previous, response));
      setUpdatedAt(response.serverTime);
      setNetworkVersion(response.networkVersion);
    },
  });

  // After a long absence the old snapshot says nothing about the sources, so it counts as loading.
  const isUsable =
    isNeeded && latest && !polling.isInterrupted && !isExpired(latest.serverTime, now);
  const live = isUsable ? latest : null;
  return {
    live,
    isUnavailable: live === null && polling.hasFailed,
    failedOperatorIds: (live?.operators ?? [])
      .filter((operator) => !isOperatorAvailable(operator, now))
      .map((operator) => operator.operatorId),
    updatedAt,
    getBoard(stop) {
      const board = getDepartureBoard(stop, live, polling.hasFailed, now);
      return board.status === 'unavailable' && polling.isRetrying ? { status: 'loading' } : board;
    },
    retry: polling.retry,
  };
}
