import { PORTS } from '@quadhop/dev/addresses';
import { createPassContract } from '@quadhop/domain/passes/contracts';
import { formatPassCode } from '@quadhop/domain/passes/pass-code';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@quadhop/domain/time/durations';
import type { CampusEvent } from '@quadhop/domain/events/event';
import type { Page } from '@playwright/test';

import { openApp, openTab } from '../support/app';
import { callFunction, createEvent, createMember, db } from '../support/backend';
import { goOffline, loseNextResponse } from '../support/device';
import {
  getPassQrCode,
  getPassStatusBadge,
  getScanResult,
  openScanner,
  readPassCode,
  readReminders,
  removeCodeFromScanner,
  rsvpAndReadCode,
  showCodeToScanner,
} from '../support/passes';
import { expect, test } from '../support/test';

/** Opens a new event's detail as a new guest. */
async function openEventAsGuest(page: Page, overrides: Partial<CampusEvent> = {}) {
  const [host, coHost, guest] = await Promise.all([
    createMember(),
    createMember(),
    createMember({ displayName: 'Priya Raman' }),
  ]);
  const event = await createEvent({ hostId: host.id, coHostIds: [coHost.id], ...overrides });
  const eventPath = `/event/${event.id}`;
  await openApp(page, guest, eventPath);
  return { host, coHost, guest, event, eventPath };
}

function getLaterStart(): Date {
  return addMilliseconds(new Date(), 20 * DAY_MS);
}

test('acceptance 7: a co-host scans a pass as Valid, then as Already used', async ({
  page,
  openSecondPhone,
}) => {
  const { coHost, guest, event, eventPath } = await openEventAsGuest(page);
  const code = await rsvpAndReadCode(page);
  expect(code).toMatch(new RegExp(`^${event.id}\\.[\\w-]{43}$`));
  const scanner = await openSecondPhone();
  await openApp(scanner, coHost, eventPath);
  await openScanner(scanner);

  await showCodeToScanner(scanner, code);

  await expect(getScanResult(scanner).getByText('Valid', { exact: true })).toBeVisible();
  await expect(scanner.getByText('1 of 1 checked in')).toBeVisible();
  await expect(scanner.locator('body')).not.toContainText(new RegExp(`Priya|${guest.id}`));
  await expect(getPassStatusBadge(page, 'Used')).toBeVisible();

  await removeCodeFromScanner(scanner);
  await showCodeToScanner(scanner, code);

  await expect(getScanResult(scanner)).toContainText(/Already used.*First scanned/);
});

test('acceptance 8: a cancelled event’s pass shows and scans as Revoked', async ({
  page,
  openSecondPhone,
}) => {
  const { host, eventPath } = await openEventAsGuest(page);
  const code = await rsvpAndReadCode(page);
  const hostPhone = await openSecondPhone();
  await openApp(hostPhone, host, eventPath);

  await hostPhone.getByRole('button', { name: 'Manage event' }).click();
  await hostPhone
    .getByRole('dialog', { name: 'Manage event' })
    .getByRole('button', { name: 'Cancel event' })
    .click();
  await hostPhone
    .getByRole('dialog', { name: /\?$/ })
    .getByRole('button', { name: 'Cancel event' })
    .click();

  await expect(getPassStatusBadge(page, 'Revoked')).toBeVisible();
  await openScanner(hostPhone);
  await showCodeToScanner(hostPhone, code);
  await expect(getScanResult(hostPhone)).toContainText('Revoked');
});

test('a scan whose response is lost is Valid on retry', async ({ page }) => {
  const [host, guest] = await Promise.all([createMember(), createMember()]);
  const { id: eventId } = await createEvent({ hostId: host.id });
  const { token } = await callFunction(guest, createPassContract, { eventId });
  await openApp(page, host, `/event/${eventId}`);
  await openScanner(page);
  await loseNextResponse(page, 'scanPass');
  await showCodeToScanner(page, formatPassCode({ eventId, token }));

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getScanResult(page).getByText('Valid', { exact: true })).toBeVisible();
});

test('the preview’s camera reads a pasted screenshot of a pass', async ({
  page,
  openSecondPhone,
}) => {
  const { host, eventPath } = await openEventAsGuest(page);
  await rsvpAndReadCode(page);
  const screenshotBytes = [...(await page.screenshot())];
  const scanner = await openSecondPhone();
  await openApp(scanner, host, eventPath);
  await openScanner(scanner);

  await scanner.getByLabel('Code in view').evaluate((field, bytes) => {
    const clipboardData = new DataTransfer();
    clipboardData.items.add(new File([new Uint8Array(bytes)], 'pass.png', { type: 'image/png' }));
    field.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, screenshotBytes);

  await expect(getScanResult(scanner).getByText('Valid', { exact: true })).toBeVisible();
});

test('a pass for an event weeks away opens after a cold start offline', async ({ page }) => {
  const { event } = await openEventAsGuest(page, { startAt: getLaterStart() });
  const expectedCode = await rsvpAndReadCode(page);
  await expect.poll(() => readReminders(page)).toHaveLength(1);

  await goOffline(page);
  await page.reload();
  await openTab(page, 'Me');
  await page.getByRole('button', { name: `Pass for ${event.title}` }).click();

  expect(await readPassCode(page)).toBe(expectedCode);
});

test('"Use this phone" moves the pass, and the first phone stops showing it', async ({
  page,
  openSecondPhone,
}) => {
  const { guest, eventPath } = await openEventAsGuest(page);
  const firstCode = await rsvpAndReadCode(page);
  const newPhone = await openSecondPhone();
  await openApp(newPhone, guest, eventPath);
  await newPhone.getByRole('button', { name: 'View pass' }).click();

  await newPhone.getByRole('button', { name: 'Use this phone' }).click();

  expect(await readPassCode(newPhone)).not.toBe(firstCode);
  await expect(getPassQrCode(page)).toBeHidden();
});

test('a failed token refresh keeps the member signed in', async ({ page }) => {
  await openEventAsGuest(page, { startAt: getLaterStart() });
  const rsvpButton = page.getByRole('button', { name: 'RSVP', exact: true });
  await rsvpButton.waitFor();
  await page.route(`**:${PORTS.auth}/**`, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);

  await rsvpButton.click();

  await expect(page.getByRole('alert')).toContainText('We can’t reach Quadhop');
});

test('cancelling an RSVP frees the last spot', async ({ page }) => {
  await openEventAsGuest(page, { capacity: 1 });
  await rsvpAndReadCode(page);

  await page.getByRole('button', { name: 'Cancel RSVP' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel RSVP' }).click();

  await expect(page.getByRole('button', { name: 'RSVP', exact: true })).toBeEnabled();
  await expect(page.getByText('1 spot left', { exact: true })).toBeVisible();
});

test('the reminder moves when the event does', async ({ page }) => {
  const { event } = await openEventAsGuest(page, { startAt: addMilliseconds(new Date(), DAY_MS) });
  await rsvpAndReadCode(page);
  const startAt = getLaterStart();

  await db.doc(`events/${event.id}`).update({ startAt, endAt: addMilliseconds(startAt, HOUR_MS) });

  const triggerAt = addMilliseconds(startAt, -HOUR_MS).toISOString();
  await expect.poll(() => readReminders(page)).toMatchObject([{ eventId: event.id, triggerAt }]);
});
