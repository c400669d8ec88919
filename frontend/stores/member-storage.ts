import * as z from 'zod';

import type { DeviceServices } from '../services/services';

export const STORAGE_FORMAT_VERSION = 1;

// Android's AsyncStorage holds 2 MB an entry and 6 MB in all.
const MAX_ENTRY_BYTE_COUNT = 1_900_000;
const MAX_TOTAL_BYTE_COUNT = 5_000_000;
const SECRET_NAMES_KEY = 'secretNames';

type StorageServices = Pick<DeviceServices, 'storage' | 'secureStorage'>;

interface Entry {
  text: string;
  byteCount: number;
}

function createEntry(text: string): Entry {
  return { text, byteCount: new TextEncoder().encode(text).length };
}

function getKeyPrefix(uid: string): string {
  return `quadhop.v${STORAGE_FORMAT_VERSION}.${uid}.`;
}

/** One member's data on the phone. It is loaded once, so reads need no wait. */
export class MemberStorage {
  private isErased = false;

  private constructor(
    private readonly services: StorageServices,
    private readonly keyPrefix: string,
    private readonly entries: Map<string, Entry>,
  ) {}

  /** An unreadable entry counts as absent, so broken storage never blocks the app. */
  static async load(services: StorageServices, uid: string): Promise<MemberStorage> {
    const keyPrefix = getKeyPrefix(uid);
    const storedKeys = await services.storage.getAllKeys().catch(() => []);
    const entries = new Map<string, Entry>();
    await Promise.allSettled(
      storedKeys
        .filter((storedKey) => storedKey.startsWith(keyPrefix))
        .map(async (storedKey) => {
          const text = await services.storage.getItem(storedKey);
          entries.set(storedKey.slice(keyPrefix.length), createEntry(text ?? ''));
        }),
    );
    return new MemberStorage(services, keyPrefix, entries);
  }

  /** Returns undefined when the entry is absent, corrupt or does not match `schema`. */
  read<T>(key: string, schema: z.ZodType<T>): T | undefined {
    const entry = this.entries.get(key);
    if (!entry) return undefined;
    try {
      return schema.parse(JSON.parse(entry.text));
    } catch {
      return undefined;
    }
  }

  /** Resolves to false when `value` exceeds a size limit or the phone refuses the write. */
  async write(key: string, value: unknown): Promise<boolean> {
    const entry = createEntry(JSON.stringify(value));
    if (this.isErased || !this.hasSpace(key, entry)) return false;
    this.entries.set(key, entry);
    return this.services.storage.setItem(this.keyPrefix + key, entry.text).then(
      () => true,
      () => false,
    );
  }

  async remove(key: string): Promise<void> {
    this.entries.delete(key);
    await Promise.allSettled([this.services.storage.removeItem(this.keyPrefix + key)]);
  }

  /** `name` must match `[A-Za-z0-9._-]+`. */
  readSecret(name: string): Promise<string | null> {
    return this.services.secureStorage.getItem(this.keyPrefix + name).catch(() => null);
  }

  /** The secure store cannot list its keys, so their names are recorded for `erase`. */
  async writeSecret(name: string, value: string): Promise<void> {
    if (this.isErased) return;
    await this.write(SECRET_NAMES_KEY, [...new Set([...this.getSecretNames(), name])]);
    await this.services.secureStorage.setItem(this.keyPrefix + name, value);
  }

  async removeSecret(name: string): Promise<void> {
    await this.services.secureStorage.removeItem(this.keyPrefix + name);
    await this.write(
      SECRET_NAMES_KEY,
      this.getSecretNames().filter((secretName) => secretName !== name),
    );
  }

  /** Removes every entry and secret, and ignores later writes. */
  async erase(): Promise<void> {
    this.isErased = true;
    await Promise.allSettled(this.getSecretNames().map((name) => this.removeSecret(name)));
    await Promise.all([...this.entries.keys()].map((key) => this.remove(key)));
  }

  private getSecretNames(): string[] {
    return this.read(SECRET_NAMES_KEY, z.array(z.string())) ?? [];
  }

  private hasSpace(key: string, entry: Entry): boolean {
    let totalByteCount = entry.byteCount;
    for (const [otherKey, { byteCount }] of this.entries) {
      if (otherKey !== key) totalByteCount += byteCount;
    }
    return entry.byteCount <= MAX_ENTRY_BYTE_COUNT && totalByteCount <= MAX_TOTAL_BYTE_COUNT;
  }
}
