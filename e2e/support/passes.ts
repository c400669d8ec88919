import { FAKE_STORAGE_KEYS } from '@quadhop/dev/fakes/passes/storage-keys';
import { expect, type Locator, type Page } from '@playwright/test';

import { decodeQrCode } from './qr-code';

export function getPassQrCode(page: Page): Locator {
  return page.getByRole('img', { name: 'Pass QR code' });
}

export function getPassStatusBadge(page: Page, label: 'Active' | 'Used' | 'Revoked'): Locator {
  return page.getByRole('status').filter({ hasText: label, visible: true });
}

/** Decodes the pixels of the QR code that the Pass screen draws. */
export function readPassCode(page: Page): Promise<string> {
  return decodeQrCode(getPassQrCode(page));
}

/** RSVPs on the open event detail, and returns the text of the pass's QR code. */
export async function rsvpAndReadCode(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'RSVP', exact: true }).click();
  return readPassCode(page);
}

/** Opens the scanner from the open event detail. */
export async function openScanner(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Scan passes' }).click();
  await page.getByLabel('Code in view').waitFor();
}

export function getScanResult(page: Page): Locator {
  return page.getByRole('status', { name: 'Scan result' });
}

/** Puts `code` in the camera's view, where it stays until it is replaced or removed. */
export async function showCodeToScanner(page: Page, code: string): Promise<void> {
  await page.getByLabel('Code in view').fill(code);
}

/** Takes the code out of view, and waits until the scanner would read it again. */
export async function removeCodeFromScanner(page: Page): Promise<void> {
  await showCodeToScanner(page, '');
  await expect(getScanResult(page)).toBeHidden();
}

/** Sets an entry of the fakes from the next page load on. */
export async function setFakeEntry(
  page: Page,
  name: keyof typeof FAKE_STORAGE_KEYS,
  value: string,
): Promise<void> {
  await page.addInitScript((entry) => localStorage.setItem(entry.key, entry.value), {
    key: FAKE_STORAGE_KEYS[name],
    value,
  });
}

/** Returns the local notifications that a phone would have pending. */
export async function readReminders(page: Page): Promise<{ eventId: string; triggerAt: string }[]> {
  const text = await page.evaluate((key) => localStorage.getItem(key), FAKE_STORAGE_KEYS.reminders);
  return JSON.parse(text ?? '[]');
}
