// The Firestore emulator keeps a closed page's listeners and re-runs their queries on every write,
// so a long run slows down until it times out. It drops a listener only on a `removeTarget`
// message. This module follows the SDK's WebChannel requests and sends those messages for it.
import type { BrowserContext, Request } from '@playwright/test';

const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';

interface ListenMessage {
  addTarget?: { targetId: number };
  removeTarget?: number;
}

interface ListenChannel {
  /** A request URL with the channel's session id, known once the handshake has been answered. */
  url: URL | null;
  messageCount: number;
  targetIds: Set<number>;
}

function recordMessages(channel: ListenChannel, request: Request): void {
  const form = new URLSearchParams(request.postData() ?? '');
  const count = Number(form.get('count'));
  for (let index = 0; index < count; index += 1) {
    const message: ListenMessage = JSON.parse(form.get(`req${index}___data__`) ?? '{}');
    if (message.addTarget) channel.targetIds.add(message.addTarget.targetId);
    if (message.removeTarget) channel.targetIds.delete(message.removeTarget);
  }
  channel.messageCount = Math.max(channel.messageCount, Number(form.get('ofs')) + count);
}

async function removeTargets({ url, messageCount, targetIds }: ListenChannel): Promise<void> {
  if (!url || targetIds.size === 0) return;
  const database = url.searchParams.get('database') ?? '';
  const SID = url.searchParams.get('SID') ?? '';
  const query = new URLSearchParams({ VER: '8', RID: '1', AID: '0', database, SID });
  const form = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  [...targetIds].forEach((removeTarget, index) =>
    form.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  const response = await fetch(`${url.origin}${LISTEN_PATH}?${query}`, {
    method: 'POST',
    body: form,
  });
  await response.body?.cancel();
}

/** Returns a function that closes the context's pages and removes their listeners. */
export function trackListeners(context: BrowserContext): () => Promise<void> {
  const channels: ListenChannel[] = [];

  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname !== LISTEN_PATH) return;
    if (url.searchParams.has('SID')) {
      const latestChannel = channels.at(-1);
      if (latestChannel && !findChannel(url)) latestChannel.url = url;
      return;
    }
    const channel: ListenChannel = { url: null, messageCount: 0, targetIds: new Set() };
    recordMessages(channel, request);
    channels.push(channel);
  });

  context.on('requestfinished', (request) => {
    const channel = findChannel(new URL(request.url()));
    if (channel) recordMessages(channel, request);
  });

  function findChannel(url: URL): ListenChannel | undefined {
    const sessionId = url.searchParams.get('SID');
    return channels.find((channel) => channel.url?.searchParams.get('SID') === sessionId);
  }

  return async () => {
    await Promise.all(context.pages().map((page) => page.close()));
    await Promise.all(channels.map(removeTargets));
  };
}
