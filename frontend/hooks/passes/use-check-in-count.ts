import { getCheckInCountContract } from '@quadhop/domain/passes/contracts';
import { SECOND_MS } from '@quadhop/domain/time/durations';
import { useEffect, useRef, useState } from 'react';

import { useIsOnline } from '../use-device';
import { useNow } from '../use-now';
import { useServices } from '../use-services';

export const CHECK_IN_POLL_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Returns how many guests are checked in, or null while unknown. It is read again after each of
 * this phone's `validScanCount` scans, and on an interval for the scans of other hosts.
 */
export function useCheckInCount(eventId: string, validScanCount: number): number | null {
  const { functions } = useServices();
  const isOnline = useIsOnline();
  const pollTime = useNow(CHECK_IN_POLL_INTERVAL_MS);
  const [latest, setLatest] = useState<{ requestIndex: number; count: number } | null>(null);
  const requestCountRef = useRef(0);

  useEffect(() => {
    if (!isOnline) return;
    const requestIndex = requestCountRef.current++;
    functions.call(getCheckInCountContract, { eventId }).then(
      ({ checkedInCount: count }) =>
        setLatest((previous) =>
          previous && previous.requestIndex > requestIndex ? previous : { requestIndex, count },
        ),
      // The last count stays until the next poll succeeds.
      () => undefined,
    );
  }, [functions, eventId, isOnline, pollTime, validScanCount]);

  return latest?.count ?? null;
}
