import { CAMPUS } from '@quadhop/domain/campus';
import { DAY_MS } from '@quadhop/domain/time/durations';
import type { Page } from '@playwright/test';

import { openApp } from '../support/app';
import { createEvent, createMember, db } from '../support/backend';
import { denyLocation, goOffline, goOnline, grantLocation } from '../support/device';
import { searchEvents } from '../support/events';
import { expect, test } from '../support/test';

async function openEventsWithSearch(page: Page, searchText: string): Promise<void> {
  await openApp(page, await createMember());
  await searchEvents(page, searchText);
}

test('acceptance 6: distance chips are disabled and explained without location', async ({
  page,
}) => {
  await denyLocation(page);
  await openApp(page, await createMember());

  await expect(page.getByText('Distance filters need your location.')).toBeVisible();
  for (const name of ['5 min walk', '10 min walk', '20 min walk', 'Any distance']) {
    await expect(page.getByRole('checkbox', { name, exact: true })).toBeDisabled();
  }
  await expect(page.getByText(/Enable location for distance/).first()).toBeVisible();
});

test('the distance filter removes an event beyond its walking time', async ({ page }) => {
  const event = await createEvent({ lat: CAMPUS.center.lat + 0.005 });
  await grantLocation(page);
  await openEventsWithSearch(page, event.id);
  await expect(page.getByText('Frost Amphitheater · 10 min walk')).toBeVisible();

  await page.getByRole('checkbox', { name: '5 min walk', exact: true }).click();

  await expect(page.getByText('No matches')).toBeVisible();
});

test('a card follows its event live', async ({ page }) => {
  const event = await createEvent();
  await openEventsWithSearch(page, event.id);
  await expect(page.getByText('0 going', { exact: true })).toBeVisible();

  await db.doc(`events/${event.id}`).update({ rsvpCount: 7 });

  await expect(page.getByText('7 going', { exact: true })).toBeVisible();
});

test('search finds an event later than eight days', async ({ page }) => {
  const event = await createEvent({ startAt: new Date(Date.now() + 40 * DAY_MS) });
  await openEventsWithSearch(page, event.id);

  await expect(page.getByText(event.title)).toBeVisible();
});

test('a cold start offline lists cached events, and reconnecting updates them', async ({
  page,
}) => {
  const event = await createEvent();
  await openEventsWithSearch(page, event.id);
  await expect(page.getByText(event.title)).toBeVisible();
  await page.waitForFunction(
    (id) => Object.values(localStorage).some((value) => value.includes(id)),
    event.id,
  );

  await goOffline(page);
  await page.reload();
  await searchEvents(page, event.id);
  await expect(page.getByText(/^Offline · last updated/)).toBeVisible();
  await expect(page.getByText(event.title)).toBeVisible();

  await db.doc(`events/${event.id}`).update({ rsvpCount: 3 });
  await goOnline(page);
  await expect(page.getByText('3 going', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('an open event disappears when a moderator hides it', async ({ page }) => {
  const event = await createEvent();
  await openApp(page, await createMember(), `/event/${event.id}`);
  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();

  await db.doc(`events/${event.id}`).update({ status: 'hidden', restoredStatus: 'published' });

  await expect(page.getByText('Event not available')).toBeVisible();
});
