import { createHash, randomUUID } from 'node:crypto';

import type { User } from '@quadhop/domain/accounts/user';
import { CAMPUS } from '@quadhop/domain/campus';
import { buildUser } from '@quadhop/domain/testing/builders';
import { createStore, type StoreApi } from 'zustand';

import type { Unsubscribe } from '../services/database';
import type { KeyValueStorage, PermissionStatus, Services } from '../services/services';
import { FakeDatabase } from './fake-database';
import { FakeFunctions } from './fake-functions';
import { createTestHostingServices } from './hosting-services';
import { createTestPassServices } from './pass-services';

export interface TestServiceOptions {
  /** The signed-in member, or null when signed out. */
  user?: User | null;
  /** Initial documents by collection name. */
  documents?: Record<string, { id: string }[]>;
  /** With `granted`, the position is the campus center. */
  locationPermission?: PermissionStatus;
}

export type TestServices = Services &
  ReturnType<typeof createTestHostingServices> &
  ReturnType<typeof createTestPassServices> & {
    database: FakeDatabase;
    functions: FakeFunctions;
    setOnline(isOnline: boolean): void;
    openLink(url: string): void;
  };

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function subscribeWithCurrentValue<T>(
  store: StoreApi<T>,
  onChange: (value: T) => void,
): Unsubscribe {
  onChange(store.getState());
  return store.subscribe((value) => onChange(value));
}

/** `auth.signInWithToken(uid)` signs in as `uid`. */
export function createTestServices({
  user = buildUser(),
  documents = {},
  locationPermission = 'granted',
}: TestServiceOptions = {}): TestServices {
  const uid = createStore<string | null>(() => user?.id ?? null);
  const isOnline = createStore<boolean>(() => true);
  const link = createStore<string>(() => '');
  const database = new FakeDatabase();
  if (user) database.setDocuments('users', [user]);
  for (const [collection, entries] of Object.entries(documents))
    database.setDocuments(collection, entries);

  return {
    ...createTestHostingServices(),
    ...createTestPassServices(),
    database,
    functions: new FakeFunctions(),
    auth: {
      subscribe: (onChange) => subscribeWithCurrentValue(uid, onChange),
      signInWithToken: async (token) => uid.setState(token, true),
      signOut: async () => uid.setState(null, true),
    },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    location: {
      getPermission: jest.fn(async () => locationPermission),
      requestPermission: jest.fn(async () => 'granted'),
      async watchPosition(onPosition) {
        onPosition(CAMPUS.center);
        return () => undefined;
      },
    },
    system: {
      openUrl: jest.fn(async () => undefined),
      openSettings: jest.fn(async () => undefined),
      shareLink: jest.fn(async () => undefined),
      copyText: jest.fn(async () => undefined),
      playHaptic: jest.fn(),
      createId: () => randomUUID(),
      getSha256: async (text) => createHash('sha256').update(text).digest('hex'),
      subscribeToConnectivity: (onChange) => subscribeWithCurrentValue(isOnline, onChange),
      subscribeToLinks: (onLink) => subscribeWithCurrentValue(link, onLink),
    },
    MapView: jest.fn(() => null),
    setOnline(nextIsOnline) {
      isOnline.setState(nextIsOnline, true);
      database.setReachable(nextIsOnline);
    },
    openLink: (url) => link.setState(url, true),
  };
}
