import type { BrowserContext } from '@playwright/test';

/**
 * Chromium drops a media query's change event when `matches` is read first, as it is by any render
 * during a switch of colour scheme. Reading it from a new query keeps the event.
 */
export async function preserveMediaQueryEvents(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const createQuery = window.matchMedia.bind(window);
    window.matchMedia = (query) =>
      Object.defineProperty(createQuery(query), 'matches', {
        configurable: true,
        get: () => createQuery(query).matches,
      });
  });
}
