import { AppError } from '@quadhop/domain/errors/app-error';
import { useEffect, useMemo } from 'react';
import * as z from 'zod';
import { createStore, useStore } from 'zustand';

import type { CollectionQuery, DocumentQuery } from '../services/database';
import { INITIAL_LIVE_STATE, type LiveState, type LiveStore } from '../stores/live-store';
import { useIsOnline } from './use-device';
import { useServices } from './use-services';
import { useSession } from './use-session';

export interface LiveData<T> {
  /** Undefined until the cache or the server supplies it. */
  data: T | undefined;
  /** True while there is neither `data` nor `error`. */
  isLoading: boolean;
  /** Set only when there is no `data` to show. */
  error: AppError | null;
  /** True once the server has confirmed `data`. */
  isLive: boolean;
  /** True when the phone is offline or the server is unreachable. */
  isOffline: boolean;
  updatedAt: Date | null;
  retry(): void;
}

const DISABLED_STATE = createStore<LiveState<never>>(() => INITIAL_LIVE_STATE);
const OFFLINE_ERROR = new AppError('offline', 'the phone is offline and the cache has no data');
const UNREACHABLE_ERROR = new AppError(
  'unreachable',
  'Firestore is unreachable and the cache has no data',
);

function getBlockingError(state: LiveState<unknown>, isOnline: boolean): AppError | null {
  if (state.data !== undefined) return null;
  if (!isOnline) return OFFLINE_ERROR;
  return state.error ?? (state.connection === 'disconnected' ? UNREACHABLE_ERROR : null);
}

function useLiveStore<T>(store: LiveStore<T> | null): LiveData<T> {
  const isOnline = useIsOnline();
  const state: LiveState<T> = useStore(store?.state ?? DISABLED_STATE);
  useEffect(() => store?.retain(), [store]);

  return useMemo(() => {
    const error = store && getBlockingError(state, isOnline);
    return {
      data: state.data,
      isLoading: store !== null && state.data === undefined && error === null,
      error,
      isLive: state.connection === 'live',
      isOffline: !isOnline || state.connection === 'disconnected',
      updatedAt: state.updatedAt,
      retry: () => store?.restart(),
    };
  }, [store, state, isOnline]);
}

function getStoreKey(
  query: CollectionQuery<unknown> | DocumentQuery<unknown>,
  cacheKey: string | undefined,
): string {
  return JSON.stringify({ ...query, schema: undefined, cacheKey });
}

/**
 * Listens to `query`, or to nothing when it is null. Equal queries share one listener.
 * With `cacheKey`, the last result is kept on the phone and shown until the server answers,
 * also when `query` changes.
 */
export function useLiveQuery<T>(
  query: CollectionQuery<T> | null,
  cacheKey?: string,
): LiveData<T[]> {
  const { database } = useServices();
  const session = useSession();
  return useLiveStore(
    query &&
      session.getLiveStore<T[]>(getStoreKey(query, cacheKey), () => ({
        schema: z.array(query.schema),
        cacheKey,
        subscribe: (observer) => database.subscribeToQuery(query, observer),
      })),
  );
}

/** Like `useLiveQuery`, for one document. Its `data` is null when it is missing or unreadable. */
export function useLiveDocument<T>(
  query: DocumentQuery<T> | null,
  cacheKey?: string,
): LiveData<T | null> {
  const { database } = useServices();
  const session = useSession();
  return useLiveStore(
    query &&
      session.getLiveStore<T | null>(getStoreKey(query, cacheKey), () => ({
        schema: query.schema.nullable(),
        cacheKey,
        subscribe: (observer) => database.subscribeToDocument(query, observer),
      })),
  );
}
