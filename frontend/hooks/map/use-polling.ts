import {
  getPollDelayMs,
  MAX_TOLERATED_FAILURE_COUNT,
  POLL_INTERVAL_MS,
} from '@quadhop/domain/map/polling';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useIsAppActive, useIsOnline } from '../use-device';

interface PollingOptions<T> {
  /** A new key polls at once, and discards the response in flight. Null stops polling. */
  key: string | null;
  intervalMs?: number;
  load(): Promise<T>;
  onResponse(response: T, sentAt: Date): void;
}

export interface Polling {
  /** The error of the last request, or null when it succeeded. */
  error: unknown;
  /** True when the phone is offline or the last request failed. */
  hasFailed: boolean;
  /** True when offline or after repeated failures. Earlier responses must then be hidden. */
  isInterrupted: boolean;
  isRetrying: boolean;
  retry(): void;
}

const SUCCESS_STATUS = { error: null as unknown, failureCount: 0, isRetrying: false };

/** Repeats `load`, one request at a time, while the screen is in front and the phone is online. */
export function usePolling<T>({
  key,
  intervalMs = POLL_INTERVAL_MS,
  load,
  onResponse,
}: PollingOptions<T>): Polling {
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const isActive = useIsFocused() && isAppActive && isOnline && key !== null;
  const [status, setStatus] = useState(SUCCESS_STATUS);
  const [retryCount, setRetryCount] = useState(0);
  const sendRequest = useEffectEvent(load);
  const handleResponse = useEffectEvent(onResponse);

  useEffect(() => {
    if (!isActive) return;
    let isCancelled = false;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    async function runPoll(failureCount: number): Promise<void> {
      const sentAt = new Date();
      const [result] = await Promise.allSettled([sendRequest()]);
      if (isCancelled) return;
      if (result.status === 'fulfilled') {
        handleResponse(result.value, sentAt);
        setStatus(SUCCESS_STATUS);
      } else {
        setStatus((previous) => ({
          error: result.reason,
          failureCount: previous.failureCount + 1,
          isRetrying: false,
        }));
      }
      const nextFailureCount = result.status === 'fulfilled' ? 0 : failureCount + 1;
      const delayMs = getPollDelayMs(intervalMs, nextFailureCount);
      timeoutId = setTimeout(() => void runPoll(nextFailureCount), delayMs);
    }

    void runPoll(0);
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [isActive, key, intervalMs, retryCount]);

  const retry = useCallback(() => {
    setStatus((previous) => ({ ...previous, isRetrying: true }));
    setRetryCount((count) => count + 1);
  }, []);

  return {
    error: status.error,
    hasFailed: !isOnline || status.failureCount > 0,
    isInterrupted: !isOnline || status.failureCount > MAX_TOLERATED_FAILURE_COUNT,
    isRetrying: isActive && status.isRetrying,
    retry,
  };
}
