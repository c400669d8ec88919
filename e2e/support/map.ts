import { getFunctionsUrl } from '@quadhop/dev/addresses';
import type { ResponseInput } from '@quadhop/domain/contract';
import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { getTransitSnapshotContract } from '@quadhop/domain/transit/contracts';
import type { Locator, Page } from '@playwright/test';

import { openApp, openTab } from './app';
import { createMember } from './backend';
import { grantLocation } from './device';

type Snapshot = ResponseInput<typeof getTransitSnapshotContract>;

export const SNAPSHOT_URL = `${getFunctionsUrl()}/getTransitSnapshot`;
export const NEAR_TRESIDDER: Coordinates = { lat: 37.4247, lng: -122.1703 };

/** Opens the Map tab as a new member, so that toggles and saved stops start at their defaults. */
export async function openMap(page: Page, location?: Coordinates): Promise<void> {
  if (location) await grantLocation(page, location);
  await openApp(page, await createMember());
  await openTab(page, 'Map');
}

export function getSheet(page: Page): Locator {
  return page.getByTestId('map-sheet');
}

export function getMap(page: Page): Locator {
  return page.getByRole('region', { name: /^Map of/ });
}

export function getVehicleMarkers(page: Page): Locator {
  return getMap(page).getByTestId(/^marker-vehicle:/);
}

/** Returns the sheet's departure rows that are marked with `status`. */
export function getDepartures(page: Page, status = 'Live|Scheduled'): Locator {
  return getSheet(page).getByRole('button', { name: new RegExp(` to .*, (${status})\\.`) });
}

export async function openSearchResult(
  page: Page,
  searchText: string,
  name: RegExp,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Search stops, routes and venues' }).fill(searchText);
  await getSheet(page).getByRole('button', { name }).first().click();
}

/** Changes this page's snapshots, for states that the sample feeds do not reach on demand. */
export async function editSnapshots(page: Page, edit: (snapshot: Snapshot) => void): Promise<void> {
  await page.route(SNAPSHOT_URL, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    edit(body.result);
    await route.fulfill({ response, json: body });
  });
}
