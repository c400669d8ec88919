import { randomBytes } from 'node:crypto';
import type { ServerResponse } from 'node:http';

import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';
import { describe, expect, it, vi } from 'vitest';

import { createEmptyFixture } from '../testing/transit-fixture';
import { FeedCache, getResponseBody, type Feed } from './feed-cache';

const RESOURCE_NAME = 'test/feed';
const WAIT_OPTIONS = { timeout: 60_000 };

async function createFixture(overrides: Partial<Feed> = {}) {
  const { context, upstream } = await createEmptyFixture();
  const feed = {
    id: 'test',
    url: `${upstream.url}/${RESOURCE_NAME}`,
    timeoutMs: 50_000,
    refreshIntervalMs: MINUTE_MS,
    retryIntervalMs: MINUTE_MS,
    ...overrides,
  };
  upstream.replies.set(RESOURCE_NAME, 'first');
  const createCache = () => new FeedCache(context.db);
  const readText = async (elapsedMs: number, cache = createCache()) => {
    const response = await cache.read(feed, addMilliseconds(context.now, elapsedMs));
    return getResponseBody(response)?.toString() ?? null;
  };
  /** Starts a refresh at `elapsedMs` and returns once the upstream holds its request. */
  const startRefresh = async (elapsedMs: number, cache = createCache()) => {
    const heldResponses: ServerResponse[] = [];
    upstream.replies.set(RESOURCE_NAME, (response) => heldResponses.push(response));
    const result = readText(elapsedMs, cache);
    await vi.waitUntil(() => heldResponses.length > 0, WAIT_OPTIONS);
    return (body: string) => (heldResponses[0].end(body), result);
  };
  return { context, upstream, createCache, readText, startRefresh };
}

describe('FeedCache', () => {
  it('shares a response between instances until the interval ends', async () => {
    const { upstream, readText } = await createFixture();
    await readText(0);
    upstream.replies.set(RESOURCE_NAME, 'second');

    const texts = [await readText(1000), await readText(2 * MINUTE_MS)];

    expect(texts).toEqual(['first', 'second']);
  });

  it('reads no document while its memory is current', async () => {
    const { context, createCache, readText } = await createFixture();
    const cache = createCache();
    await readText(0, cache);
    const getDocument = vi.spyOn(context.db, 'doc');

    await readText(1000, cache);

    expect(getDocument).not.toHaveBeenCalled();
  });

  it('caches a failure', async () => {
    const { upstream, readText } = await createFixture();
    upstream.replies.set(RESOURCE_NAME, 429);

    const texts = [await readText(0), await readText(1000)];

    expect({ texts, requestCount: upstream.requests.length }).toEqual({
      texts: [null, null],
      requestCount: 1,
    });
  });

  it('retries an invalid body after the retry interval, not the refresh interval', async () => {
    const validateBody = (body: Buffer) => expect(body.toString()).not.toBe('first');
    const { upstream, readText } = await createFixture({
      refreshIntervalMs: HOUR_MS,
      validateBody,
    });
    await readText(0);
    upstream.replies.set(RESOURCE_NAME, 'second');

    expect(await readText(2 * MINUTE_MS)).toBe('second');
  });

  it.each([
    ['the size limit', Buffer.alloc(5_000_001)],
    ['a document once compressed', randomBytes(1_100_000)],
  ])('fails a body that exceeds %s', async (_description, body) => {
    const { upstream, readText } = await createFixture();
    upstream.replies.set(RESOURCE_NAME, body);

    expect(await readText(0)).toBeNull();
  });

  it('stores no URL', async () => {
    const { context, readText } = await createFixture();
    await readText(0);

    const document = await context.db.doc('transitFeeds/test').get();

    expect(JSON.stringify(document.data())).not.toContain('127.0.0.1');
  });
});

describe('while one instance holds the lease', () => {
  it('another serves a response under 2 minutes old without waiting', async () => {
    const { readText, startRefresh } = await createFixture();
    await readText(0);
    const finishRefresh = await startRefresh(90_000);

    const text = await readText(91_000);

    expect([text, await finishRefresh('second')]).toEqual(['first', 'second']);
  });

  it('its other requests serve that response without waiting', async () => {
    const { createCache, readText, startRefresh } = await createFixture();
    const cache = createCache();
    await readText(0, cache);
    const finishRefresh = await startRefresh(90_000, cache);

    const text = await readText(91_000, cache);

    expect([text, await finishRefresh('second')]).toEqual(['first', 'second']);
  });

  it('another waits for the refresh when the response is older', async () => {
    const { context, readText, startRefresh } = await createFixture();
    await readText(0);
    const finishRefresh = await startRefresh(HOUR_MS);
    const getDocument = vi.spyOn(context.db, 'doc');

    const waitingText = readText(HOUR_MS);
    await vi.waitUntil(() => getDocument.mock.calls.length > 1, WAIT_OPTIONS);
    await finishRefresh('second');

    expect(await waitingText).toBe('second');
  });

  it('another stops waiting when the lease expires, and sends no request', async () => {
    const { upstream, readText, startRefresh } = await createFixture({
      refreshIntervalMs: HOUR_MS,
      retryIntervalMs: HOUR_MS,
    });
    const finishRefresh = await startRefresh(0);

    const text = await readText(49_900);

    expect({ text, requestCount: upstream.requests.length }).toEqual({
      text: null,
      requestCount: 1,
    });
    await finishRefresh('late');
  });

  it('a late response does not replace the next holder’s', async () => {
    const { upstream, readText, startRefresh } = await createFixture();
    const finishRefresh = await startRefresh(0);
    upstream.replies.set(RESOURCE_NAME, 'newer');
    await readText(5 * MINUTE_MS);

    await finishRefresh('older');

    expect(await readText(5 * MINUTE_MS)).toBe('newer');
  });
});
