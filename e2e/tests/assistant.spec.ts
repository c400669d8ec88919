import type { User } from '@quadhop/domain/accounts/user';
import { CAMPUS } from '@quadhop/domain/campus';
import type { CampusEvent } from '@quadhop/domain/events/event';
import { addMilliseconds, DAY_MS } from '@quadhop/domain/time/durations';
import type { Page } from '@playwright/test';

import { openApp, openTab } from '../support/app';
import { sendMessage } from '../support/assistant';
import { createEvent, createMember, db } from '../support/backend';
import { grantLocation, loseNextResponse } from '../support/device';
import { expect, test } from '../support/test';

/** A 21-minute walk from the campus center. */
const FAR_COORDINATES = { lat: CAMPUS.center.lat + 0.0115, lng: CAMPUS.center.lng };

/** It runs for the next 24 hours, so it overlaps "tonight" at any hour. */
function createFreeFoodEvent(): Promise<CampusEvent> {
  const startAt = new Date();
  const endAt = addMilliseconds(startAt, DAY_MS);
  return createEvent({ vibe: 'talk', description: 'Pizza will be provided.', startAt, endAt });
}

/** Other tests add events too, so the Events search narrows the assistant's list to `event`. */
async function openAssistantOn(page: Page, event: CampusEvent): Promise<User> {
  const member = await createMember();
  await openApp(page, member);
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByLabel('Search events').fill(event.id);
  await openTab(page, 'Assistant');
  return member;
}

async function openAssistantWithDistanceFilter(page: Page, isSharing: boolean): Promise<void> {
  await grantLocation(page);
  await openApp(page, await createMember({ shareLocationWithAssistant: isSharing }));
  await page.getByRole('checkbox', { name: '5 min walk' }).click();
  await openTab(page, 'Assistant');
}

async function captureRequestBody(page: Page, message: string): Promise<string> {
  const request = page.waitForRequest(
    (each) => each.url().endsWith('/askAssistant') && each.method() === 'POST',
  );
  await sendMessage(page, message);
  return (await request).postData() ?? '';
}

test('acceptance 9: "free food tonight" gets a labelled reply that cites the event and its source', async ({
  page,
}) => {
  const event = await createFreeFoodEvent();
  await page.context().route(event.sourceUrl, (route) => route.fulfill({ body: 'Source page' }));
  await openAssistantOn(page, event);

  await sendMessage(page, 'free food tonight');

  await expect(page.getByText('I found 1 match for free food tonight.')).toBeVisible();
  await expect(page.getByText('AI assistant')).toBeVisible();
  const sourcePage = page.context().waitForEvent('page');
  await page.getByRole('link', { name: `View source for ${event.title}` }).click();
  await expect(await sourcePage).toHaveURL(event.sourceUrl);
});

test('with sharing off, the request has no coordinates and no distance filter', async ({
  page,
}) => {
  const farEvent = await createEvent(FAR_COORDINATES);
  await openAssistantWithDistanceFilter(page, false);

  const body = await captureRequestBody(page, 'events near me');

  expect(body).not.toMatch(/"(?:location|lat|lng)"|37\.4|122\.1/);
  expect(body).toContain(farEvent.id);
  await expect(page.getByText(/^Where are you\?/)).toBeVisible();
});

test('with sharing on, the request has the location and the distance filter', async ({ page }) => {
  const farEvent = await createEvent(FAR_COORDINATES);
  await openAssistantWithDistanceFilter(page, true);

  const body = await captureRequestBody(page, 'events near me');

  expect(JSON.parse(body).data.location).toEqual(CAMPUS.center);
  expect(body).not.toContain(farEvent.id);
});

test('a place continues the request that asked for it', async ({ page }) => {
  await openAssistantOn(page, await createFreeFoodEvent());
  await sendMessage(page, 'free food near me');
  await page.getByText(/^Where are you\?/).waitFor();

  await sendMessage(page, 'memchu');

  await expect(page.getByText(/^I found 1 match for free food .* Memorial Church/)).toBeVisible();
});

test('a cited card shows a later cancellation', async ({ page }) => {
  const event = await createFreeFoodEvent();
  await openAssistantOn(page, event);
  await sendMessage(page, 'free food');
  await page.getByRole('link', { name: /^View source/ }).waitFor();

  await db.doc(`events/${event.id}`).update({ status: 'cancelled' });

  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
});

test('a retry after a lost response is counted once', async ({ page }) => {
  const member = await openAssistantOn(page, await createFreeFoodEvent());
  await loseNextResponse(page, 'askAssistant');
  await sendMessage(page, 'free food');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText(/^I found 1 match/)).toBeVisible();
  expect((await db.doc(`assistantUsage/${member.id}`).get()).get('messageCount')).toBe(1);
});

test('an answer lowers the messages left today', async ({ page }) => {
  await openAssistantOn(page, await createFreeFoodEvent());

  await sendMessage(page, 'free food');

  await expect(page.getByText('29 left today')).toBeVisible();
});

test('removing a filter chip widens the list that the assistant searches', async ({ page }) => {
  const [event, otherEvent] = await Promise.all([createFreeFoodEvent(), createEvent()]);
  await openAssistantOn(page, event);

  await page.getByRole('button', { name: /^Remove filter/ }).click();

  expect(await captureRequestBody(page, 'music')).toContain(otherEvent.id);
});
