import { FLYER_WIDTHS, renderFlyer } from '@quadhop/dev/sample-data/flyers/render-flyer';
import type { User } from '@quadhop/domain/accounts/user';
import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import { parseDocuments } from '@quadhop/backend/src/platform/documents';
import type { Locator, Page } from '@playwright/test';

import { openApp } from './app';
import { createMember, db } from './backend';
import { test as baseTest } from './temporary-events';

export async function readHostedEvents(host: User): Promise<CampusEvent[]> {
  return parseDocuments(
    eventSchema,
    await db.collection('events').where('hostId', '==', host.id).get(),
  );
}

/** `host` is a new member whose events are deleted when the test ends. */
export const test = baseTest.extend<{ host: User }>({
  async host({}, use) {
    const host = await createMember({ displayName: 'Maya Okafor' });
    await use(host);
    const events = await readHostedEvents(host);
    await Promise.all(events.map(({ id }) => db.doc(`events/${id}`).delete()));
  },
});

export function getButton(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openNewEventForm(page: Page, host: User): Promise<void> {
  await openApp(page, host);
  await getButton(page, 'New event').click();
}

/** Picks `bytes`, or a sample flyer, in the system's image picker. */
export async function addFlyer(page: Page, bytes?: Buffer): Promise<void> {
  const buffer = bytes ?? (await renderFlyer('stargazing', FLYER_WIDTHS.full));
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Add flyer').click(),
  ]);
  await fileChooser.setFiles({ name: 'flyer.png', mimeType: 'image/png', buffer });
}

/** `time` is `HH:mm` and `date` is `YYYY-MM-DD`, in campus time. */
export async function pickTime(
  page: Page,
  name: `${'Start' | 'End'} ${'date' | 'time'}`,
  text: string,
): Promise<void> {
  await getButton(page, new RegExp(`^${name}`)).click();
  await page.getByLabel(`Pick the ${name.toLowerCase()}`).fill(text);
}

export async function pickKnownVenue(page: Page): Promise<void> {
  await getButton(page, /^Venue/).click();
  await page.keyboard.type('white plaza');
  await getButton(page, /^White Plaza/).click();
}

export async function publishEvent(page: Page): Promise<void> {
  await getButton(page, 'Publish').click();
  await page.getByRole('heading', { name: 'Your event is live' }).waitFor();
}

export async function submitCoHostAddress(page: Page, email: string): Promise<void> {
  await getTextbox(page, 'Their university e-mail').fill(email);
  await getButton(page, /^(Send invitation|Add co-host)$/).click();
}
