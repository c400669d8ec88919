import { getFunctionsUrl } from '@quadhop/dev/addresses';
import { buildPass } from '@quadhop/domain/testing/pass-builders';
import { DAY_MS, HOUR_MS } from '@quadhop/domain/time/durations';
import type { Page } from '@playwright/test';

import { getTestLogin, openApp, openTab } from '../support/app';
import { createMember, seedDocument } from '../support/backend';
import { captureScreen } from '../support/capture-screen';
import { failNextCall, goOffline, grantLocation } from '../support/device';
import { setFakeEntry } from '../support/passes';
import { test } from '../support/temporary-events';
import { expect } from '../support/test';

const ALL_VARIANTS = { hasLayoutVariants: true };
const PROFILE = { displayName: 'Maya Okafor', email: 'maya.okafor@stanford.edu' };

function getStart(dayOffset: number): Date {
  return new Date(Math.ceil(Date.now() / HOUR_MS) * HOUR_MS + dayOffset * DAY_MS);
}

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
}

test('Me, with passes and events', async ({ page, createTemporaryEvent }) => {
  const member = await createMember(PROFILE);
  const passes = [
    ['active', { startAt: getStart(0) }],
    [
      'active',
      {
        title: 'Midnight Pancakes',
        vibe: 'food',
        venueText: 'Stern Dining',
        startAt: getStart(12),
      },
    ],
    [
      'revoked',
      { title: 'Rooftop Stargazing', vibe: 'study', status: 'cancelled', startAt: getStart(14) },
    ],
    [
      'used',
      { title: 'Winter Formal', vibe: 'party', venueText: 'Toyon Hall', startAt: getStart(-4) },
    ],
    [
      'active',
      { title: 'Sunrise Dish Run', vibe: 'sports', venueText: 'The Dish', startAt: getStart(-9) },
    ],
  ] as const;
  for (const [status, overrides] of passes) {
    const { id: eventId } = await createTemporaryEvent(overrides);
    await seedDocument('passes', buildPass({ eventId, userId: member.id, status }));
  }
  const hostedEvent = {
    hostId: member.id,
    vibe: 'talk',
    rsvpCount: 23,
    startAt: getStart(0),
  } as const;
  await createTemporaryEvent({
    ...hostedEvent,
    title: 'Lightning Talks Night',
    venueText: 'Huang Center',
  });
  await grantLocation(page, { lat: 37.4241, lng: -122.1661 });
  await openApp(page, member);
  await openTab(page, 'Me');
  await expect(page.getByText('Midnight Pancakes')).toBeVisible();
  await captureScreen(page, 'me', ALL_VARIANTS);

  await pressButton(page, 'See all of my passes');
  await captureScreen(page, 'my-passes-upcoming', ALL_VARIANTS);
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(page.getByText('Winter Formal').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'my-passes-past');

  await pressButton(page, 'Back');
  await pressButton(page, 'See all of my events');
  await captureScreen(page, 'my-events-upcoming');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'my-events-past-empty');

  await pressButton(page, 'Back');
  await goOffline(page);
  await page.getByRole('button', { name: 'Edit profile' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'me-offline');
});

test('Me, while passes load and after they fail to', async ({ page, createTemporaryEvent }) => {
  const member = await createMember(PROFILE);
  const { id: eventId } = await createTemporaryEvent({ startAt: getStart(20) });
  await seedDocument('passes', buildPass({ eventId, userId: member.id }));
  const requestUrl = `${getFunctionsUrl()}/getPassEvents`;
  await page.route(requestUrl, () => undefined);
  await openApp(page, member);
  await openTab(page, 'Me');
  await expect(page.getByRole('button', { name: 'Events you host' })).toBeVisible();
  await captureScreen(page, 'me-loading');

  await page.route(requestUrl, (route) => route.abort());
  await page.reload();
  await openTab(page, 'Me');
  await expect(page.getByText('Your passes didn’t load')).toBeVisible();
  await captureScreen(page, 'me-error');
});

test('Me, for a moderator', async ({ page }) => {
  await openApp(page, getTestLogin('moderator'));
  await openTab(page, 'Me');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'me-moderator');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'me-sign-out');
});

test('profile, settings, privacy and deletion of a new member', async ({ page }) => {
  await setFakeEntry(page, 'notificationPermission', 'blocked');
  await openApp(page, await createMember(PROFILE));
  await openTab(page, 'Me');
  await expect(page.getByRole('button', { name: 'Events you host' })).toBeVisible();
  await captureScreen(page, 'me-empty');

  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'edit-profile', ALL_VARIANTS);
  await page.getByLabel('Display name').fill('');
  await pressButton(page, 'Save');
  await captureScreen(page, 'edit-profile-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Notifications and sharing');
  await captureScreen(page, 'settings-notifications-denied', ALL_VARIANTS);
  await page.getByRole('switch', { name: 'Event reminders' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeHidden();
  await captureScreen(page, 'settings');
  await pressButton(page, 'Back');

  await pressButton(page, 'Data sources and privacy');
  await captureScreen(page, 'privacy');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account', ALL_VARIANTS);
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirmation');
  await failNextCall(page, 'deleteAccount');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('The deletion didn’t finish.')).toBeVisible();
  await captureScreen(page, 'delete-account-error');
});
