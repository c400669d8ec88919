import type { Page } from '@playwright/test';

/** Narrows the Events tab to `searchText`. The list mounts only the cards in view. */
export async function searchEvents(page: Page, searchText: string): Promise<void> {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('textbox', { name: 'Search events' }).fill(searchText);
}
