import { startSmtpServer } from '@quadhop/backend/src/testing/smtp-server';

import { PORTS } from '../addresses';
import { createDevServer } from '../server/dev-server';
import { startHttpServer } from '../server/http-server';
import type { SampleFeedGroup } from '../server/sample-feed';
import { registerCleanup } from './script-lifecycle';

/** Starts the SMTP server and the dev server in this process. */
export async function startServers(
  feedGroups: SampleFeedGroup[],
  listenHost: string,
): Promise<void> {
  const inbox = await startSmtpServer(PORTS.smtp);
  registerCleanup(inbox.close);

  const feeds = feedGroups.flatMap((group) => group.feeds);
  const devServer = createDevServer(feeds, inbox.messages);
  const httpServer = await startHttpServer(devServer, PORTS.devServer, listenHost);
  registerCleanup(httpServer.close);
}
