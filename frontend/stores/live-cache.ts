import { storedDateSchema } from '@quadhop/domain/schemas';
import * as z from 'zod';

import type { MemberStorage } from './member-storage';

const MAX_LIST_CHARACTER_COUNT = 1_000_000;
const LARGE_LIST_LENGTH = 100;
const LARGE_LIST_WRITE_DELAY_MS = 3000;

export interface CachedData<T> {
  data: T;
  updatedAt: Date;
}

function truncateList(documents: unknown[]): unknown[] {
  let characterCount = 0;
  return documents.filter((document) => {
    characterCount += JSON.stringify(document).length;
    return characterCount <= MAX_LIST_CHARACTER_COUNT;
  });
}

/** The last data of each cached listener, in memory and on the phone. */
export class LiveCache {
  private readonly entries = new Map<string, CachedData<unknown>>();
  private readonly pendingKeys = new Set<string>();

  constructor(private readonly storage: MemberStorage) {}

  read<T>(key: string, dataSchema: z.ZodType<T>): CachedData<T> | undefined {
    const entry = this.entries.get(key) as CachedData<T> | undefined;
    return (
      entry ??
      this.storage.read(`cache.${key}`, z.object({ data: dataSchema, updatedAt: storedDateSchema }))
    );
  }

  write(key: string, entry: CachedData<unknown>): void {
    this.entries.set(key, entry);
    if (this.pendingKeys.has(key)) return;
    // Serializing a large list at every RSVP on campus would drop frames.
    if (Array.isArray(entry.data) && entry.data.length > LARGE_LIST_LENGTH) {
      this.pendingKeys.add(key);
      setTimeout(() => this.persistEntry(key), LARGE_LIST_WRITE_DELAY_MS);
    } else {
      this.persistEntry(key);
    }
  }

  remove(key: string): void {
    this.entries.delete(key);
    void this.storage.remove(`cache.${key}`);
  }

  private persistEntry(key: string): void {
    this.pendingKeys.delete(key);
    const entry = this.entries.get(key);
    if (!entry) return;
    const data = Array.isArray(entry.data) ? truncateList(entry.data) : entry.data;
    void this.storage.write(`cache.${key}`, { ...entry, data });
  }
}
