import { AppError, getErrorCode, getUserMessage } from '@quadhop/domain/errors/app-error';
import { useRef, useState } from 'react';

import { useIsOnline } from './use-device';
import { useServices } from './use-services';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. Resolves to true on success. A call made while one is pending is ignored. */
  run(...actionArguments: Arguments): Promise<boolean>;
  isPending: boolean;
  error: unknown;
  /** The sentence to show for `error`, or null. */
  errorMessage: string | null;
  clearError(): void;
}

/** Tracks a write to the backend. Offline, it fails with `offline` and sends nothing. */
export function useAction<Arguments extends unknown[]>(
  performAction: (...actionArguments: Arguments) => Promise<unknown>,
  options: { onError?(error: unknown): void } = {},
): Action<Arguments> {
  const { auth } = useServices();
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // State updates too late to stop the second tap of a double tap.
  const isPendingRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<boolean> {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      if (!isOnline) throw new AppError('offline', 'writes are disabled offline');
      await performAction(...actionArguments);
      return true;
    } catch (actionError) {
      setError(actionError);
      options.onError?.(actionError);
      if (getErrorCode(actionError) === 'notMember') void auth.signOut();
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {
    run: runAction,
    isPending,
    error,
    errorMessage: error === null ? null : getUserMessage(error),
    clearError: () => setError(null),
  };
}
