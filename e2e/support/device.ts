import { getAppUrl, getFunctionsUrl, PORTS } from '@quadhop/dev/addresses';
import { CAMPUS } from '@quadhop/domain/campus';
import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { Page, Route } from '@playwright/test';

export async function grantLocation(
  page: Page,
  { lat, lng }: Coordinates = CAMPUS.center,
): Promise<void> {
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
  await page.context().grantPermissions(['geolocation']);
}

/** Chromium denies every permission that a grant leaves out. */
export async function denyLocation(page: Page): Promise<void> {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

/** Enters airplane mode. The app's own files stay available, so `page.reload()` is a cold start. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${getAppUrl()}/**`, async (route) => {
    await route.fulfill({ response: await route.fetch() });
  });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  // Chromium treats a page that `goOffline` served as public, and blocks its loopback requests.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(false);
}

/** Restarts the app without its cached `cacheKey`, and leaves Firestore's requests unanswered. */
export async function reloadWithoutData(page: Page, cacheKey: string): Promise<void> {
  await page.route(`**:${PORTS.firestore}/**`, () => undefined);
  await page.addInitScript((keySuffix) => {
    const keys = Object.keys(localStorage).filter((key) => key.endsWith(keySuffix));
    for (const key of keys) localStorage.removeItem(key);
  }, `.cache.${cacheKey}`);
  await page.reload();
}

/** The route stays after its one use: removing it could strand another request that is paused. */
async function interceptNextCall(
  page: Page,
  functionName: string,
  handleCall: (route: Route) => Promise<void>,
): Promise<void> {
  let hasIntercepted = false;
  await page.route(`${getFunctionsUrl()}/${functionName}`, (route) => {
    if (hasIntercepted) return route.fallback();
    hasIntercepted = true;
    return handleCall(route);
  });
}

/** Makes the next call of a function fail before it reaches the server. */
export function failNextCall(page: Page, functionName: string): Promise<void> {
  return interceptNextCall(page, functionName, (route) => route.abort());
}

/** Lets the next call of a function run on the server, and then drops its response. */
export function loseNextResponse(page: Page, functionName: string): Promise<void> {
  return interceptNextCall(page, functionName, async (route) => {
    await route.fetch();
    await route.abort();
  });
}
