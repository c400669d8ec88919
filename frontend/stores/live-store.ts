import type { AppError } from '@quadhop/domain/errors/app-error';
import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Observer, Unsubscribe } from '../services/database';
import type { LiveCache } from './live-cache';

/** A listener outlives its last screen briefly, so that going back costs no second read. */
const IDLE_TIMEOUT_MS = 15_000;

export interface LiveState<T> {
  /** Undefined until the cache or the server supplies it. */
  data: T | undefined;
  updatedAt: Date | null;
  /** `live` means that the server confirmed `data`. */
  connection: 'connecting' | 'live' | 'disconnected';
  error: AppError | null;
}

export const INITIAL_LIVE_STATE: LiveState<never> = {
  data: undefined,
  updatedAt: null,
  connection: 'connecting',
  error: null,
};

export interface LiveSource<T> {
  schema: z.ZodType<T>;
  cacheKey: string | undefined;
  subscribe(observer: Observer<T>): Unsubscribe;
}

/** One listener, shared by every component that reads the same query. */
export class LiveStore<T> {
  readonly state: StoreApi<LiveState<T>>;
  private consumerCount = 0;
  private unsubscribe: Unsubscribe | null = null;
  private idleTimeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly source: LiveSource<T>,
    private readonly cache: LiveCache,
    private readonly onIdle: () => void,
  ) {
    const cachedData = source.cacheKey ? cache.read(source.cacheKey, source.schema) : undefined;
    this.state = createStore<LiveState<T>>(() => ({ ...INITIAL_LIVE_STATE, ...cachedData }));
  }

  /** Keeps the listener running until the returned function is called. */
  retain(): Unsubscribe {
    clearTimeout(this.idleTimeoutId);
    this.consumerCount += 1;
    if (!this.unsubscribe || this.state.getState().error) this.restart();
    return () => {
      this.consumerCount -= 1;
      if (this.consumerCount > 0 || !this.unsubscribe) return;
      this.idleTimeoutId = setTimeout(() => {
        this.stop();
        this.onIdle();
      }, IDLE_TIMEOUT_MS);
    };
  }

  restart(): void {
    this.stop();
    this.state.setState({ connection: 'connecting', error: null });
    this.unsubscribe = this.source.subscribe({
      onData: (data) => this.handleData(data),
      onDisconnect: () => this.state.setState({ connection: 'disconnected' }),
      onError: (error) => this.handleError(error),
    });
  }

  stop(): void {
    clearTimeout(this.idleTimeoutId);
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  private handleData(data: T): void {
    const updatedAt = new Date();
    this.state.setState({ data, updatedAt, connection: 'live', error: null });
    if (this.source.cacheKey) this.cache.write(this.source.cacheKey, { data, updatedAt });
  }

  private handleError(error: AppError): void {
    this.state.setState({ connection: 'disconnected', error });
    if (error.code !== 'permissionDenied') return;
    this.state.setState({ data: undefined, updatedAt: null });
    if (this.source.cacheKey) this.cache.remove(this.source.cacheKey);
  }
}
