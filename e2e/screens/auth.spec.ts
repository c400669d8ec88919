import { openApp } from '../support/app';
import { createMember } from '../support/backend';
import { captureScreen } from '../support/capture-screen';
import { denyLocation, goOffline, goOnline, grantLocation } from '../support/device';
import {
  createUniqueAddress,
  enterCode,
  getWrongCode,
  readMailedCode,
  submitAddress,
} from '../support/sign-in';
import { expect, test } from '../support/test';

const NEWCOMER = { displayName: null, role: null };

test('sign-in and code entry', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await submitAddress(page, 'maya@example.com');
  await expect(page.getByText('University address required')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-domain');

  const email = createUniqueAddress();
  await goOffline(page);
  await submitAddress(page, email);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
  await goOnline(page);

  await submitAddress(page, email);
  await enterCode(page, '482');
  await captureScreen(page, 'sign-in-code');

  await enterCode(page, getWrongCode(await readMailedCode(email)));
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');
});

test('onboarding', async ({ page }) => {
  await openApp(page, await createMember(NEWCOMER));
  await expect(page.getByRole('button', { name: 'Allow location' })).toBeVisible();
  await captureScreen(page, 'onboarding');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await captureScreen(page, 'onboarding-errors');

  await grantLocation(page);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Maya Okafor');
  await page.getByRole('radio', { name: 'Student' }).click();
  await page.getByRole('button', { name: 'Allow location' }).click();
  await expect(page.getByText('Location is on')).toBeVisible();
  await captureScreen(page, 'onboarding-filled');
});

test('onboarding with location denied', async ({ page }) => {
  await denyLocation(page);
  await openApp(page, await createMember(NEWCOMER));
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'onboarding-location-denied');
});
