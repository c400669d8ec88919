import express, { Router } from 'express';
import * as z from 'zod';

import { renderPage } from './html-page';
import type { SampleFeed } from './sample-feed';

const FAULT_LABELS = { none: 'Working', timeout: 'Time out', fail: 'Fail', stale: 'Stale' };
const faultRequestSchema = z.object({ fault: z.enum(['none', 'timeout', 'fail', 'stale']) });

export type FeedFault = z.infer<typeof faultRequestSchema>['fault'];

function renderFaultForm(feed: SampleFeed, currentFault: FeedFault | undefined): string {
  const buttons = Object.entries(FAULT_LABELS).map(
    ([fault, label]) =>
      `<button name="fault" value="${fault}" aria-pressed="${fault === currentFault}">${label}</button>`,
  );
  return `<article>
    <h2>${feed.label}</h2>
    <form method="post" action="/faults/${feed.id}">${buttons.join(' ')}</form>
  </article>`;
}

/** Serves each feed at `/feeds/<id>`, and the page and API at `/faults` that disturb it. */
export function createFeedsRouter(feeds: SampleFeed[]): Router {
  const faultByFeedId = new Map<string, FeedFault>(feeds.map((feed) => [feed.id, 'none']));
  const router = Router();

  for (const feed of feeds) {
    router.use(
      `/feeds/${feed.id}`,
      (_request, response, next) => {
        const fault = faultByFeedId.get(feed.id);
        // The request stays unanswered until the client's own timeout closes it.
        if (fault === 'timeout') return;
        if (fault === 'fail') response.sendStatus(503);
        else next();
      },
      feed.createRouter(() => faultByFeedId.get(feed.id) === 'stale'),
    );
  }

  router.get('/faults', (_request, response) => {
    const forms = feeds.map((feed) => renderFaultForm(feed, faultByFeedId.get(feed.id)));
    response.send(renderPage('Feed faults', forms.join('')));
  });

  router.get('/faults.json', (_request, response) => {
    response.json(Object.fromEntries(faultByFeedId));
  });

  router.post('/faults/:feedId', express.urlencoded(), express.json(), (request, response) => {
    const { feedId } = request.params;
    const body = faultRequestSchema.safeParse(request.body);
    if (!faultByFeedId.has(feedId)) {
      const feedIds = [...faultByFeedId.keys()].join(', ');
      response.status(404).json({ error: `feedId must be one of ${feedIds}` });
    } else if (!body.success) {
      response.status(400).json({ error: z.prettifyError(body.error) });
    } else {
      faultByFeedId.set(feedId, body.data.fault);
      response.redirect(303, '/faults');
    }
  });

  return router;
}
