import { getFunctionsUrl } from '@quadhop/dev/addresses';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';
import type { Page } from '@playwright/test';

import { openApp } from '../support/app';
import { createEvent, createMember } from '../support/backend';
import { captureScreen } from '../support/capture-screen';
import { denyLocation, goOffline, grantLocation } from '../support/device';
import {
  editSnapshots,
  getDepartures,
  getSheet,
  NEAR_TRESIDDER,
  openMap,
  openSearchResult,
  SNAPSHOT_URL,
} from '../support/map';
import { expect, FEEDS_LOCK, test } from '../support/test';

const WITH_VARIANTS = { hasLayoutVariants: true };

function getStopTimes(page: Page) {
  return getSheet(page).getByRole('button', { name: /[AP]M, .*(Live|Scheduled)$/ });
}

async function openLoadedMap(page: Page) {
  await openMap(page, NEAR_TRESIDDER);
  await expect(page.getByTestId(/^marker-venue:/).first()).toBeAttached();
}

async function openTresidderStop(page: Page) {
  await openLoadedMap(page);
  await getSheet(page)
    .getByRole('button', { name: /^Tresidder Union, Marguerite/ })
    .click();
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test.describe('map', FEEDS_LOCK, () => {
  test('home and search', async ({ page }) => {
    await openLoadedMap(page);
    await expect(getDepartures(page).first()).toBeVisible();
    await captureScreen(page, 'map-home', WITH_VARIANTS);

    await page.getByRole('button', { name: 'Expand the sheet' }).click();
    await expect(page.getByRole('button', { name: 'All routes' })).toBeVisible();
    await captureScreen(page, 'map-home-expanded');

    await page.getByRole('textbox').fill('pal');
    await captureScreen(page, 'map-search');
    await page.getByRole('textbox').fill('zeppelin');
    await expect(page.getByText('No matches')).toBeVisible();
    await captureScreen(page, 'map-search-empty');
  });

  test('schematic base map', async ({ page }) => {
    await page.route('**/base-map.geojson', (route) => route.abort());
    await openMap(page);
    await expect(getDepartures(page).first()).toBeVisible();
    await expect(page.getByTestId(/^marker-venue:/).first()).toBeAttached();
    await captureScreen(page, 'map-schematic');
  });

  test('stop, trip and vehicle', async ({ page }) => {
    await openTresidderStop(page);
    await expect(getDepartures(page, 'Live').first()).toBeVisible();
    await captureScreen(page, 'map-stop', WITH_VARIANTS);

    await getDepartures(page, 'Live').first().click();
    await expect(getStopTimes(page).first()).toBeVisible();
    await captureScreen(page, 'map-trip', WITH_VARIANTS);

    await page.getByRole('button', { name: 'Expand the sheet' }).click();
    await captureScreen(page, 'map-trip-expanded');

    // The first bus can be at the end of its trip. It then leaves the list and another is chosen.
    await expect(async () => {
      const buses = getSheet(page).getByRole('button', { name: /Nearest stop/ });
      await buses.first().dispatchEvent('click');
      await expect(getStopTimes(page).first()).toBeVisible();
    }).toPass();
    await captureScreen(page, 'map-vehicle');
  });

  test('station with an alert, and a route', async ({ page }) => {
    await openLoadedMap(page);
    await openSearchResult(page, 'palo alto caltrain', /^Palo Alto/);
    await expect(getSheet(page).getByText(/Updated/)).toBeVisible();
    await captureScreen(page, 'map-station');
    await page.getByRole('button', { name: 'Expand the sheet' }).click();
    await captureScreen(page, 'map-station-expanded');

    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await openSearchResult(page, 'palm drive', /^Palm Drive Express/);
    await expect(getStopTimes(page).first()).toBeVisible();
    await captureScreen(page, 'map-route');
  });

  test('lists', async ({ page }) => {
    await openLoadedMap(page);
    await expect(getDepartures(page).first()).toBeVisible();
    const lists = { routes: 'All routes', venues: 'All venues', events: 'Today’s events' };
    for (const [screenName, name] of Object.entries(lists)) {
      await page.getByRole('button', { name: 'Expand the sheet' }).click();
      await page.getByRole('button', { name }).click();
      await captureScreen(page, `map-${screenName}`);
      await page.getByRole('button', { name: 'Close', exact: true }).click();
    }
  });

  test('venues', async ({ page }) => {
    await openLoadedMap(page);
    await openSearchResult(page, 'wilbur dining', /^Wilbur/);
    await captureScreen(page, 'map-venue', WITH_VARIANTS);

    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await openSearchResult(page, 'white plaza', /^White/);
    await captureScreen(page, 'map-venue-no-hours');
  });

  test('without location, and BART out of view', async ({ page }) => {
    await denyLocation(page);
    await openMap(page);
    await expect(getDepartures(page).first()).toBeVisible();
    await page.getByRole('checkbox', { name: 'BART' }).click();
    await captureScreen(page, 'map-bart-offer', WITH_VARIANTS);

    await page.getByRole('button', { name: 'Go to Millbrae' }).click();
    await expect(getSheet(page).getByText(/Updated/)).toBeVisible();
    await captureScreen(page, 'map-bart-station');
  });

  test('loading and error', async ({ page }) => {
    const networkUrl = `${getFunctionsUrl()}/getTransitNetwork`;
    const networkRequest = new Promise<() => Promise<void>>((resolve) => {
      void page.route(networkUrl, (route) => resolve(() => route.abort()));
    });
    await openMap(page);
    const failRequest = await networkRequest;
    await captureScreen(page, 'map-loading');

    await failRequest();
    await expect(page.getByText('Stops didn’t load')).toBeVisible();
    await captureScreen(page, 'map-error');
  });

  test('offline', async ({ page }) => {
    await openTresidderStop(page);
    await expect(getDepartures(page).first()).toBeVisible();
    await goOffline(page);
    await expect(page.getByText('Live data unavailable')).toBeVisible();
    await captureScreen(page, 'map-offline', WITH_VARIANTS);
  });

  test('stale and unavailable', async ({ page }) => {
    await editSnapshots(page, (snapshot) => {
      snapshot.serverTime = addMilliseconds(new Date(), 3 * MINUTE_MS).toISOString();
    });
    await openTresidderStop(page);
    await expect(getDepartures(page, 'Stale').first()).toBeVisible();
    await captureScreen(page, 'map-stale');

    await page.unroute(SNAPSHOT_URL);
    await editSnapshots(page, (snapshot) => {
      snapshot.serverTime = addMilliseconds(new Date(), 4 * MINUTE_MS).toISOString();
      snapshot.operators = [
        { operatorId: 'marguerite', status: 'unavailable', reason: 'sourceFailed' },
      ];
    });
    await expect(getSheet(page).getByText('Arrivals unavailable')).toBeVisible();
    await captureScreen(page, 'map-unavailable');
  });

  test('no service', async ({ page }) => {
    await editSnapshots(page, ({ operators }) => {
      const expectedAt = addMilliseconds(new Date(), 9 * HOUR_MS).toISOString();
      for (const operator of operators.filter((item) => item.status === 'available')) {
        operator.nextServices = operator.arrivals.map((arrival) => ({
          ...arrival,
          expectedAt,
          status: 'scheduled',
        }));
        operator.arrivals = [];
        operator.vehicles = [];
      }
    });
    await openTresidderStop(page);
    await expect(getSheet(page).getByText(/^Next: /)).toBeVisible();
    await captureScreen(page, 'map-no-service');
  });

  test('Get there', async ({ page }) => {
    const event = await createEvent({
      title: 'Farmers market meetup',
      venueText: 'Palo Alto Transit Center',
      lat: 37.4434,
      lng: -122.164,
      startAt: addMilliseconds(new Date(), HOUR_MS),
    });
    await grantLocation(page, { lat: 37.4283, lng: -122.1694 });
    await openApp(page, await createMember(), `/event/${event.id}`);
    const ride = page.getByRole('button', { name: /^Leave by/ });
    await ride.scrollIntoViewIfNeeded();
    await captureScreen(page, 'get-there', WITH_VARIANTS);

    await page.getByRole('button', { name: /^\d+ min walk$/ }).click();
    await expect(getSheet(page).getByText(event.title)).toBeVisible();
    await captureScreen(page, 'map-event');
  });
});
