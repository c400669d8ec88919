import { createMember } from '../support/backend';
import { readInbox } from '../support/dev-server';
import { loseNextResponse } from '../support/device';
import {
  createUniqueAddress,
  enterCode,
  getWrongCode,
  readMailedCode,
  submitAddress,
} from '../support/sign-in';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 1: an address of another domain is refused and gets no code', async ({ page }) => {
  await submitAddress(page, 'visitor@example.com');

  await expect(page.getByText('University address required')).toBeVisible();
  expect(await readInbox('visitor@example.com')).toEqual([]);
});

test('a newcomer signs in with the mailed code and reaches Events after onboarding', async ({
  page,
}) => {
  const email = createUniqueAddress();

  await submitAddress(page, email);
  await enterCode(page, await readMailedCode(email));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Noor Castellanos');
  await page.getByRole('radio', { name: 'Staff' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
});

test('a returning member corrects a wrong code and skips onboarding', async ({ page }) => {
  const { email } = await createMember();
  await submitAddress(page, email);
  const code = await readMailedCode(email);

  await enterCode(page, getWrongCode(code));
  await expect(page.getByText('That code isn’t right. 4 tries left.')).toBeVisible();
  await page.keyboard.type(code);

  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
});

test('a retry after a lost response keeps the address and reaches code entry', async ({ page }) => {
  await loseNextResponse(page, 'requestCode');
  await submitAddress(page, createUniqueAddress());
  await expect(page.getByText('We can’t reach Quadhop right now')).toBeVisible();

  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
});
