import { addMilliseconds, HOUR_MS } from '@quadhop/domain/time/durations';

import { openApp, openTab } from '../support/app';
import { createEvent, createMember } from '../support/backend';
import { goOffline, goOnline, grantLocation } from '../support/device';
import {
  getDepartures,
  getMap,
  getSheet,
  getVehicleMarkers,
  NEAR_TRESIDDER,
  openMap,
  openSearchResult,
} from '../support/map';
import { expect, FEEDS_LOCK, test } from '../support/test';

const OVAL_MARKER_NAME = 'The Oval, Marguerite stop';
const FROST_AMPHITHEATER = { lat: 37.4304, lng: -122.1657 };

test('acceptance 5: a venue without hours shows no open state', async ({ page }) => {
  await openMap(page, FROST_AMPHITHEATER);
  await page.getByRole('checkbox', { name: 'Events' }).click();
  await page.getByRole('button', { name: 'Show my location' }).click();

  await getMap(page).getByRole('button', { name: 'Frost Amphitheater', exact: true }).click();

  await expect(getSheet(page).getByText('Hours not published')).toBeVisible();
  await expect(getSheet(page).getByText(/^(Open|Closed)\b/)).toHaveCount(0);
});

test('a venue with hours shows its open state and their source', async ({ page }) => {
  await openMap(page);

  await openSearchResult(page, 'rodin', /^Rodin Sculpture Garden/);

  await expect(getSheet(page).getByText('Open 24 hours').first()).toBeVisible();
  await expect(page.getByRole('link', { name: 'View source for these hours' })).toBeAttached();
});

test('the sheet can be dragged open', async ({ page }) => {
  await openMap(page);
  await page.getByRole('button', { name: 'Expand the sheet' }).hover();

  await page.mouse.down();
  await page.mouse.move(195, 60, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'All routes' })).toBeInViewport();
});

test('toggles and saved stops survive a restart', async ({ page }) => {
  await openMap(page);
  await page.getByRole('checkbox', { name: 'Caltrain' }).click();
  await openSearchResult(page, 'medical center', /^Medical Center, Marguerite/);
  await page.getByRole('button', { name: 'Save stop' }).click();

  await page.reload();
  await openTab(page, 'Map');

  await expect(page.getByRole('checkbox', { name: 'Caltrain' })).not.toBeChecked();
  await expect(getSheet(page).getByRole('button', { name: /^Medical Center/ })).toBeVisible();
});

test.describe('with the sample feeds', FEEDS_LOCK, () => {
  test('shows a wait time and vehicles without a tap', async ({ page }) => {
    await openMap(page, NEAR_TRESIDDER);

    await expect(getDepartures(page, 'Live').first()).toBeVisible();
    await expect(getVehicleMarkers(page).first()).toBeAttached();
  });

  test('vehicles move along a selected route, with animations on', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await openMap(page);
    await openSearchResult(page, 'line x', /^Line X/);
    const vehicle = getVehicleMarkers(page).first();
    await expect(getSheet(page).getByRole('button', { name: /Nearest stop/ })).not.toHaveCount(0);

    const initialBox = await vehicle.boundingBox();

    await expect.poll(() => vehicle.boundingBox()).not.toEqual(initialBox);
  });

  test('a departure opens its upcoming stops', async ({ page }) => {
    await openMap(page);
    await openSearchResult(page, 'the oval', /^The Oval, Marguerite/);

    await getDepartures(page).first().click();

    await expect(
      getSheet(page).getByRole('button', { name: /^Palo Alto Transit Center, \d+:\d\d [AP]M/ }),
    ).toBeVisible();
  });

  test('acceptance 10: a source timeout shows "Arrivals unavailable"', async ({
    page,
    setFeedFault,
  }) => {
    await setFeedFault('marguerite', 'timeout');
    await openMap(page);
    await expect(page.getByRole('status').getByText('Arrivals unavailable')).toBeVisible();

    await getMap(page).getByRole('button', { name: OVAL_MARKER_NAME }).click();

    await expect(page.getByRole('heading', { name: 'Arrivals unavailable' })).toBeVisible();
    await expect(getDepartures(page, 'Live|Scheduled|Stale')).toHaveCount(0);
  });

  test('a feed that stops updating shows "Stale"', async ({ page, setFeedFault }) => {
    await setFeedFault('marguerite', 'stale');

    await openMap(page, NEAR_TRESIDDER);

    await expect(getDepartures(page, 'Stale').first()).toBeVisible();
  });

  test('a cold start offline shows the cached map, and recovers', async ({ page }) => {
    await openMap(page);
    await expect(getDepartures(page).first()).toBeVisible();

    await goOffline(page);
    await page.reload();
    await openTab(page, 'Map');

    await expect(page.getByRole('status')).toContainText(/Live data unavailable\s*Updated/);
    await expect(getMap(page).getByRole('button', { name: OVAL_MARKER_NAME })).toBeVisible();
    await expect(getVehicleMarkers(page)).toHaveCount(0);
    await goOnline(page);
    await expect(getDepartures(page).first()).toBeVisible();
  });

  test('"Get there" offers a ride and opens it on the map', async ({ page }) => {
    const startAt = addMilliseconds(new Date(), HOUR_MS);
    const event = await createEvent({ lat: 37.4434, lng: -122.164, startAt });
    await grantLocation(page, { lat: 37.4283, lng: -122.1694 });
    await openApp(page, await createMember(), `/event/${event.id}`);

    await page.getByRole('button', { name: /^Leave by .* From The Oval/ }).click();

    await expect(getSheet(page).getByRole('button', { name: /^The Oval, \d+:/ })).toBeVisible();
  });
});
