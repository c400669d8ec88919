import { MINUTE_MS } from '@quadhop/domain/time/durations';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useIsAppActive } from './use-device';

/**
 * Returns the current time, rounded down to `intervalMs`. It advances while the app is in the
 * foreground, and at once when the app returns to it.
 */
export function useNow(intervalMs: number = MINUTE_MS): Date {
  const isAppActive = useIsAppActive();
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick(): void {
        timeoutId = setTimeout(
          () => {
            scheduleTick();
            onTick();
          },
          intervalMs - (Date.now() % intervalMs),
        );
      }
      if (isAppActive) scheduleTick();
      return () => clearTimeout(timeoutId);
    },
    [intervalMs, isAppActive],
  );
  const nowMs = useSyncExternalStore(
    subscribe,
    () => Math.floor(Date.now() / intervalMs) * intervalMs,
  );
  return useMemo(() => new Date(nowMs), [nowMs]);
}
