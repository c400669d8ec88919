import { Router } from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createDevServer } from './dev-server';
import { startHttpServer } from './http-server';

const MESSAGE = { to: 'maya@stanford.edu', subject: 'Hello', text: '<script>alert(1)</script>' };
const FEED = {
  id: 'bus',
  label: 'Bus',
  createRouter: (isStale) =>
    Router().get('/', (_request, response) => response.json({ isStale: isStale() })),
};

async function startServer() {
  const server = await startHttpServer(createDevServer([FEED], [MESSAGE]), 0);
  onTestFinished(server.close);
  return server.url;
}

function postFault(url, feedId, fault) {
  return fetch(`${url}/faults/${feedId}`, { method: 'POST', body: new URLSearchParams({ fault }) });
}

async function fetchFeedWithFault(fault) {
  const url = await startServer();
  await postFault(url, FEED.id, fault);
  return fetch(`${url}/feeds/${FEED.id}`);
}

describe('inbox', () => {
  it('lists the messages as JSON', async () => {
    const response = await fetch(`${await startServer()}/inbox.json`);
    expect(await response.json()).toEqual([MESSAGE]);
  });

  it('shows markup in a message as text', async () => {
    const response = await fetch(`${await startServer()}/inbox`);
    expect(await response.text()).toContain('&lt;script&gt;alert(1)');
  });
});

describe('feed faults', () => {
  it.each([
    ['none', false],
    ['stale', true],
  ])('%s tells the feed that isStale is %s', async (fault, isStale) => {
    expect(await (await fetchFeedWithFault(fault)).json()).toEqual({ isStale });
  });

  it('fail answers 503', async () => {
    expect((await fetchFeedWithFault('fail')).status).toBe(503);
  });

  it('timeout leaves the request to the client’s timeout', async () => {
    const url = await startServer();
    await postFault(url, FEED.id, 'timeout');
    const response = fetch(`${url}/feeds/${FEED.id}`, { signal: AbortSignal.timeout(200) });
    await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it.each([
    ['tram', 'fail', 404],
    ['bus', 'explode', 400],
  ])('refuses feed %s with fault %s as %i', async (feedId, fault, expectedStatus) => {
    expect((await postFault(await startServer(), feedId, fault)).status).toBe(expectedStatus);
  });
});

it('serves a flyer as a PNG', async () => {
  const response = await fetch(`${await startServer()}/flyers/jazz-400.png`);
  expect(Buffer.from(await response.arrayBuffer()).toString('latin1', 1, 4)).toBe('PNG');
});
