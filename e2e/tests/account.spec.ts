import type { Page } from '@playwright/test';

import { openApp, openTab } from '../support/app';
import { createEvent, createMember, db } from '../support/backend';
import { failNextCall, loseNextResponse } from '../support/device';
import { rsvpAndReadCode } from '../support/passes';
import { expect, test } from '../support/test';

/** Opens the Me tab of a new member who holds one pass on this phone. */
async function openMeWithPass(page: Page) {
  const [member, event] = await Promise.all([createMember(), createEvent({ hostId: null })]);
  await openApp(page, member, `/event/${event.id}`);
  await rsvpAndReadCode(page);
  await page.reload();
  await openTab(page, 'Me');
  return member;
}

async function confirmDeletion(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
}

async function expectSignedOutAndErased(page: Page, uid: string): Promise<void> {
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(uid);
}

test('a new display name reaches the profile that others read', async ({ page }) => {
  const member = await createMember();
  await openApp(page, member);
  await openTab(page, 'Me');
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByLabel('Display name').fill('Noor Haddad');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Edit profile, Noor Haddad' })).toBeVisible();
  await expect
    .poll(async () => (await db.doc(`profiles/${member.id}`).get()).data())
    .toEqual({ displayName: 'Noor Haddad' });
});

test('signing out erases the member’s data from the phone', async ({ page }) => {
  const member = await openMeWithPass(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expectSignedOutAndErased(page, member.id);
});

test('a failed account deletion finishes on retry', async ({ page }) => {
  const member = await openMeWithPass(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await failNextCall(page, 'deleteAccount');
  await confirmDeletion(page);
  await expect(page.getByText('The deletion didn’t finish.')).toBeVisible();

  await confirmDeletion(page);

  await expectSignedOutAndErased(page, member.id);
  expect((await db.doc(`users/${member.id}`).get()).exists).toBe(false);
});

test('an account deletion whose response is lost still signs the phone out', async ({ page }) => {
  const member = await openMeWithPass(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await loseNextResponse(page, 'deleteAccount');

  await confirmDeletion(page);

  await expectSignedOutAndErased(page, member.id);
});
