import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';

import { postFeedFault, type FeedFault } from './dev-server';
import { trackListeners } from './listener-cleanup';
import { preserveMediaQueryEvents } from './media-queries';

export { expect } from '@playwright/test';

/** Tests that set a feed fault or rely on working feeds declare this, so they never overlap. */
export const FEEDS_LOCK = { lock: 'sample-feeds' };

interface Fixtures {
  /** Opens a page with its own storage and permissions, for a second member or device. */
  openSecondPhone(): Promise<Page>;
  /** Sets a sample feed's fault until the test ends. */
  setFeedFault(feedId: string, fault: FeedFault): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  async context({ context }, use) {
    const uncaughtErrors: string[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
    await preserveMediaQueryEvents(context);
    const closePages = trackListeners(context);
    await use(context);
    await closePages();
    baseTest.expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  async openSecondPhone({ browser }, use) {
    const phones: { context: BrowserContext; closePages(): Promise<void> }[] = [];
    await use(async () => {
      const context = await browser.newContext();
      await preserveMediaQueryEvents(context);
      phones.push({ context, closePages: trackListeners(context) });
      return context.newPage();
    });
    for (const { context, closePages } of phones) {
      await closePages();
      await context.close();
    }
  },

  async setFeedFault({ request }, use) {
    const feedIds = new Set<string>();
    await use(async (feedId, fault) => {
      feedIds.add(feedId);
      await postFeedFault(request, feedId, fault);
    });
    for (const feedId of feedIds) await postFeedFault(request, feedId, 'none');
  },
});
