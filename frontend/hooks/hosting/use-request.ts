import { useEffect, useState } from 'react';

export interface Request<T> {
  /** Undefined while loading and after an error. */
  data: T | undefined;
  error: unknown;
  retry(): void;
}

interface Outcome<T> {
  load: () => Promise<T>;
  data?: T;
  error?: unknown;
}

/** Runs `load`, which must be memoized, `delayMs` after it changes. Only its own result is returned. */
export function useRequest<T>(load: () => Promise<T>, delayMs = 0): Request<T> {
  const [outcome, setOutcome] = useState<Outcome<T> | null>(null);
  const currentOutcome = outcome?.load === load ? outcome : null;
  const isSettled = currentOutcome !== null;

  useEffect(() => {
    if (isSettled) return;
    let isCurrent = true;
    const timeoutId = setTimeout(() => {
      load().then(
        (data) => isCurrent && setOutcome({ load, data }),
        (error: unknown) => isCurrent && setOutcome({ load, error }),
      );
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [load, delayMs, isSettled]);

  return {
    data: currentOutcome?.data,
    error: currentOutcome?.error,
    retry: () => setOutcome(null),
  };
}
