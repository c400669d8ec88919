import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { EventSource } from '../event-source';

export interface FeedServer {
  url: string;
  requestUrls: URL[];
  /** Sets the pages at `/<name>`, chosen by the `page` parameter. A missing page answers 503. */
  setPages(name: string, ...pages: (string | Buffer)[]): void;
  getSource(id: string, format: EventSource['format']): EventSource;
  close(): Promise<void>;
}

/** Starts an HTTP server on a free loopback port. */
export async function startFeedServer(): Promise<FeedServer> {
  const pagesByPath = new Map<string, (string | Buffer)[]>();
  const requestUrls: URL[] = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    requestUrls.push(url);
    const page = pagesByPath.get(url.pathname)?.[Number(url.searchParams.get('page') ?? 1) - 1];
    response.writeHead(page === undefined ? 503 : 200).end(page);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    requestUrls,
    setPages: (name, ...pages) => pagesByPath.set(`/${name}`, pages),
    getSource: (id, format) => ({ id, name: id, format, url: `${url}/${id}`, pageIntervalMs: 0 }),
    close: async () => {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
