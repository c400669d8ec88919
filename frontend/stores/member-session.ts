import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { LiveCache } from './live-cache';
import { LiveStore, type LiveSource } from './live-store';
import type { MemberStorage } from './member-storage';

/** Declares state that screens share and that ends with the sign-in. */
export interface MemberStoreDefinition<T> {
  initialState: T;
  /** Keeps the state on the phone. `schema` validates its JSON form. */
  persistence?: { key: string; schema: z.ZodType<T> };
}

/** Owns all state of one sign-in, so that the next member on this phone inherits none of it. */
export class MemberSession {
  private readonly cache: LiveCache;
  private readonly liveStores = new Map<string, LiveStore<unknown>>();
  private readonly stores = new Map<object, StoreApi<unknown>>();

  constructor(
    readonly uid: string,
    readonly storage: MemberStorage,
  ) {
    this.cache = new LiveCache(storage);
  }

  getStore<T>(definition: MemberStoreDefinition<T>): StoreApi<T> {
    const existingStore = this.stores.get(definition);
    if (existingStore) return existingStore as StoreApi<T>;

    const { initialState, persistence } = definition;
    const storedState = persistence && this.storage.read(persistence.key, persistence.schema);
    const store = createStore<T>(() => storedState ?? initialState);
    if (persistence) store.subscribe((state) => void this.storage.write(persistence.key, state));
    this.stores.set(definition, store as StoreApi<unknown>);
    return store;
  }

  getLiveStore<T>(key: string, createSource: () => LiveSource<T>): LiveStore<T> {
    const existingStore = this.liveStores.get(key);
    if (existingStore) return existingStore as LiveStore<T>;

    const store = new LiveStore(createSource(), this.cache, () => this.liveStores.delete(key));
    this.liveStores.set(key, store as LiveStore<unknown>);
    return store;
  }

  stopListeners(): void {
    for (const store of this.liveStores.values()) store.stop();
  }
}
