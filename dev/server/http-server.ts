import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST } from '../addresses';

export interface HttpServer {
  url: string;
  close(): Promise<void>;
}

/** Port 0 picks a free port. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
  listenHost: string = LOOPBACK_HOST,
): Promise<HttpServer> {
  const server = createServer(listener).listen(port, listenHost);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
