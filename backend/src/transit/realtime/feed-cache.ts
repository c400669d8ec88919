import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync, gzipSync } from 'node:zlib';

import { STALE_AGE_MS } from '@quadhop/domain/transit/freshness';
import type { DocumentSnapshot, Firestore, WriteResult } from 'firebase-admin/firestore';
import * as z from 'zod';

import { downloadBytes } from '../../platform/http-client';
import { isWriteConflict } from '../../platform/retry-on-conflict';
import { getOrCreate } from '../collections';
import { logFailure } from '../log-failure';

const MAX_BODY_BYTE_COUNT = 5_000_000;
/** A document holds 1 MiB. */
const MAX_COMPRESSED_BYTE_COUNT = 1_000_000;
const POLL_INTERVAL_MS = 150;

export interface Feed {
  id: string;
  url: string;
  timeoutMs: number;
  refreshIntervalMs: number;
  /** Replaces `refreshIntervalMs` after a failure. */
  retryIntervalMs: number;
  /** Throws for a body that must be cached as a failure. */
  validateBody?: (body: Buffer) => void;
}

const responseSchema = z.object({
  fetchedAtMs: z.number(),
  /** Gzip. Null when the request failed. */
  compressedBody: z.instanceof(Uint8Array).nullable(),
});
export type FeedResponse = z.infer<typeof responseSchema>;

const entrySchema = z.object({
  nextRefreshAtMs: z.number(),
  leaseExpiresAtMs: z.number().nullable(),
  response: responseSchema,
});
type Entry = z.infer<typeof entrySchema>;

type Clock = () => number;

const NO_RESPONSE: FeedResponse = { fetchedAtMs: 0, compressedBody: null };
const EMPTY_ENTRY: Entry = { nextRefreshAtMs: 0, leaseExpiresAtMs: null, response: NO_RESPONSE };

/** Returns the body, or null for a failed request. */
export function getResponseBody({ compressedBody }: FeedResponse): Buffer | null {
  return compressedBody && gunzipSync(compressedBody);
}

function isRecent(response: FeedResponse, nowMs: number): boolean {
  return nowMs - response.fetchedAtMs < STALE_AGE_MS;
}

async function downloadCompressedBody(feed: Feed): Promise<FeedResponse['compressedBody']> {
  try {
    const limits = { timeoutMs: feed.timeoutMs, maxByteCount: MAX_BODY_BYTE_COUNT };
    const body = await downloadBytes(feed.url, limits);
    feed.validateBody?.(body);
    const compressedBody = gzipSync(body);
    if (compressedBody.length <= MAX_COMPRESSED_BYTE_COUNT) return compressedBody;
    throw new Error(`the compressed body exceeds ${MAX_COMPRESSED_BYTE_COUNT} bytes`);
  } catch (error) {
    logFailure(`feed ${feed.id}`, error);
    return null;
  }
}

/** Returns null when another instance wrote the document first. */
async function catchConflict(write: Promise<WriteResult>): Promise<WriteResult | null> {
  try {
    return await write;
  } catch (error) {
    if (isWriteConflict(error)) return null;
    throw error;
  }
}

/**
 * One instance's view of the feed responses that all instances share through Firestore.
 * The instance that wins a precondition write holds a lease and alone sends the upstream request,
 * so upstream traffic depends on neither the number of users nor the number of instances.
 */
export class FeedCache {
  private readonly db: Firestore;
  private readonly entries = new Map<string, Entry>();
  private readonly pendingLoads = new Map<string, Promise<FeedResponse>>();

  constructor(db: Firestore) {
    this.db = db;
  }

  async read(feed: Feed, now: Date): Promise<FeedResponse> {
    const nowMs = now.getTime();
    const { response, nextRefreshAtMs, leaseExpiresAtMs } =
      this.entries.get(feed.id) ?? EMPTY_ENTRY;
    if (leaseExpiresAtMs === null && nowMs < nextRefreshAtMs) return response;
    if (this.pendingLoads.has(feed.id) && isRecent(response, nowMs)) return response;

    const startMs = performance.now();
    const getNowMs = (): number => nowMs + Math.round(performance.now() - startMs);
    return getOrCreate(this.pendingLoads, feed.id, () =>
      this.load(feed, getNowMs).finally(() => this.pendingLoads.delete(feed.id)),
    );
  }

  private async load(feed: Feed, getNowMs: Clock): Promise<FeedResponse> {
    let isWaiting = false;
    for (;;) {
      const snapshot = await this.db.doc(`transitFeeds/${feed.id}`).get();
      const entry = snapshot.exists ? entrySchema.parse(snapshot.data()) : EMPTY_ENTRY;
      this.entries.set(feed.id, entry);
      const nowMs = getNowMs();

      // A caller that has waited for one refresh never starts another, which would double its delay.
      if (!isWaiting && nowMs >= entry.nextRefreshAtMs) {
        const response = await this.refresh(feed, snapshot, entry, getNowMs);
        if (response) return response;
      } else if (entry.leaseExpiresAtMs === null) {
        return entry.response;
      } else if (nowMs >= entry.leaseExpiresAtMs) {
        return NO_RESPONSE;
      } else if (isRecent(entry.response, nowMs)) {
        return entry.response;
      } else {
        await sleep(Math.min(POLL_INTERVAL_MS, entry.leaseExpiresAtMs - nowMs));
      }
      isWaiting = true;
    }
  }

  /** Takes the lease and downloads the feed. Returns null when another instance took the lease. */
  private async refresh(
    feed: Feed,
    snapshot: DocumentSnapshot,
    previousEntry: Entry,
    getNowMs: Clock,
  ): Promise<FeedResponse | null> {
    const startMs = getNowMs();
    // The attempt is recorded before the request, so it counts even if this instance dies.
    const lease = {
      nextRefreshAtMs: startMs + Math.max(feed.retryIntervalMs, feed.timeoutMs),
      leaseExpiresAtMs: startMs + feed.timeoutMs,
    };
    const leaseResult = await catchConflict(
      snapshot.exists
        ? snapshot.ref.update(lease, { lastUpdateTime: snapshot.updateTime })
        : snapshot.ref.create({ ...previousEntry, ...lease }),
    );
    if (!leaseResult) return null;

    const compressedBody = await downloadCompressedBody(feed);
    const entry = {
      nextRefreshAtMs: startMs + (compressedBody ? feed.refreshIntervalMs : feed.retryIntervalMs),
      leaseExpiresAtMs: null,
      response: { fetchedAtMs: getNowMs(), compressedBody },
    };
    await catchConflict(snapshot.ref.update(entry, { lastUpdateTime: leaseResult.writeTime }));
    this.entries.set(feed.id, entry);
    return entry.response;
  }
}
