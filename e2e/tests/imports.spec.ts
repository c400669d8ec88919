import type { Page } from '@playwright/test';

import { getTestLogin, openApp } from '../support/app';
import { expect, test } from '../support/test';

async function searchEvents(page: Page, searchText: string): Promise<void> {
  await openApp(page, getTestLogin('member'));
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByLabel('Search events').fill(searchText);
}

test('a recurring iCalendar event shows its source and unknown attendance', async ({ page }) => {
  await searchEvents(page, 'Open Mic at Lytton Plaza');

  const card = page.getByRole('button', { name: /Open Mic at Lytton Plaza/ }).first();
  await expect(card).toContainText('Palo Alto');
  await expect(card).toContainText('Attendance unknown');
});

test('a Localist exhibition is listed under the all-day row', async ({ page }) => {
  await searchEvents(page, 'Early Photographs of the Pacific Coast');

  await page.getByRole('button', { name: 'All day · 1 event' }).first().click();

  await expect(page.getByRole('button', { name: /Salt & Silver/ }).first()).toContainText(
    'Cantor Arts Center',
  );
});
