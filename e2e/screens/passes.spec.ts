import { randomBytes } from 'node:crypto';

import { getSha256 } from '@quadhop/backend/src/platform/hash';
import { getFunctionsUrl } from '@quadhop/dev/addresses';
import type { CampusEvent } from '@quadhop/domain/events/event';
import type { Pass } from '@quadhop/domain/passes/pass';
import { formatPassCode, PASS_TOKEN_BYTE_COUNT } from '@quadhop/domain/passes/pass-code';
import { buildPass } from '@quadhop/domain/testing/pass-builders';
import type { Page } from '@playwright/test';

import { openApp, openTab } from '../support/app';
import { createMember, createUniqueId, db, seedDocument } from '../support/backend';
import { captureScreen } from '../support/capture-screen';
import { failNextCall, goOffline, reloadWithoutData } from '../support/device';
import {
  getPassStatusBadge,
  getScanResult,
  openScanner,
  rsvpAndReadCode,
  setFakeEntry,
  showCodeToScanner,
} from '../support/passes';
import { expect } from '../support/test';
import { test } from '../support/temporary-events';

const LONG_TITLE = 'An Evening of Chamber Music and Conversation with the Visiting String Quartet';
const ALL_VARIANTS = { hasLayoutVariants: true };

async function openAsGuest(page: Page, event: CampusEvent): Promise<string> {
  const guest = await createMember();
  await openApp(page, guest, `/event/${event.id}`);
  return guest.id;
}

/** Stores a pass for a guest without an account, and returns the text of its QR code. */
async function seedPass(eventId: string, overrides: Partial<Pass> = {}): Promise<string> {
  const token = randomBytes(PASS_TOKEN_BYTE_COUNT).toString('base64url');
  const userId = createUniqueId('guest');
  await seedDocument(
    'passes',
    buildPass({ eventId, userId, tokenHash: getSha256(token), ...overrides }),
  );
  return formatPassCode({ eventId, token });
}

async function seedUsedPasses(eventId: string, passCount: number): Promise<void> {
  const batch = db.batch();
  for (let index = 0; index < passCount; index += 1) {
    const { id, ...data } = buildPass({ eventId, userId: `guest-${index}`, status: 'used' });
    batch.set(db.doc(`passes/${id}`), data);
  }
  await batch.commit();
}

test('pass: active, used and revoked', async ({ page, createTemporaryEvent }) => {
  const event = await createTemporaryEvent({ capacity: 120, rsvpCount: 108 });
  const uid = await openAsGuest(page, event);
  await rsvpAndReadCode(page);
  await captureScreen(page, 'pass-active', ALL_VARIANTS);

  await page.getByRole('button', { name: 'Cancel RSVP' }).click();
  await captureScreen(page, 'pass-cancel-confirmation');
  await page.getByRole('button', { name: 'Keep my pass' }).click();

  await db.doc(`passes/${event.id}_${uid}`).update({ status: 'used', usedAt: new Date() });
  await expect(getPassStatusBadge(page, 'Used')).toBeVisible();
  await captureScreen(page, 'pass-used');

  await db.doc(`passes/${event.id}_${uid}`).update({ status: 'revoked' });
  await db.doc(`events/${event.id}`).update({ status: 'cancelled' });
  await expect(page.getByText('This event was cancelled.')).toBeVisible();
  await captureScreen(page, 'pass-revoked');

  await db.doc(`events/${event.id}`).update({ status: 'hidden' });
  await expect(page.getByText('This event is no longer available.')).toBeVisible();
  await captureScreen(page, 'pass-event-unavailable');

  await db.doc(`passes/${event.id}_${uid}`).delete();
  await expect(page.getByText('No pass for this event')).toBeVisible();
  await captureScreen(page, 'pass-missing');
});

test('pass: on another phone and offline', async ({ page, createTemporaryEvent }) => {
  const event = await createTemporaryEvent({ title: LONG_TITLE, vibe: 'talk', rsvpCount: 41 });
  await seedPass(event.id, { userId: await openAsGuest(page, event) });
  await expect(page.getByRole('button', { name: 'View pass' })).toBeVisible();
  await captureScreen(page, 'rsvp-going', ALL_VARIANTS);

  await page.getByRole('button', { name: 'View pass' }).click();
  await expect(page.getByRole('button', { name: 'Use this phone' })).toBeVisible();
  await captureScreen(page, 'pass-other-phone', ALL_VARIANTS);

  await page.getByRole('button', { name: 'Use this phone' }).click();
  await expect(page.getByText('Show this at the door')).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'pass-offline', ALL_VARIANTS);
});

test('pass: loading, then unavailable', async ({ page, createTemporaryEvent }) => {
  const event = await createTemporaryEvent();
  await openAsGuest(page, event);
  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
  await setFakeEntry(page, 'openedReminder', event.id);
  await reloadWithoutData(page, 'passes');
  await expect(page.getByRole('progressbar', { name: 'Loading your pass' })).toBeVisible();
  await captureScreen(page, 'pass-loading');

  await goOffline(page);
  await expect(page.getByText('Your pass didn’t load')).toBeVisible();
  await captureScreen(page, 'pass-error');
});

test('pass: imported event', async ({ page, createTemporaryEvent }) => {
  const event = await createTemporaryEvent({
    title: 'How Cities Learn to Move',
    vibe: 'talk',
    venueText: 'CEMEX Auditorium',
    sourceType: 'imported',
    sourceName: 'Stanford',
    rsvpCount: null,
  });
  await openAsGuest(page, event);
  await rsvpAndReadCode(page);
  await captureScreen(page, 'pass-imported');
});

test('RSVP bar: error, full and offline', async ({ page, createTemporaryEvent }) => {
  const event = await createTemporaryEvent({ capacity: 120, rsvpCount: 119 });
  await openAsGuest(page, event);
  await failNextCall(page, 'createPass');
  await page.getByRole('button', { name: 'RSVP', exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'rsvp-error');

  await db.doc(`events/${event.id}`).update({ rsvpCount: 120 });
  await expect(page.getByRole('button', { name: 'Full', exact: true })).toBeVisible();
  await captureScreen(page, 'rsvp-full');

  await db.doc(`events/${event.id}`).update({ rsvpCount: 119 });
  await expect(page.getByRole('button', { name: 'RSVP', exact: true })).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'rsvp-offline');
});

test('scanner: every result', async ({ page, createTemporaryEvent }) => {
  const host = await createMember();
  const event = await createTemporaryEvent({ hostId: host.id, rsvpCount: 108 });
  const usedPass = { status: 'used', usedAt: new Date() } as const;
  await seedUsedPasses(event.id, 45);
  const codesByName = {
    'already-used': { code: await seedPass(event.id, usedPass), text: 'Already used' },
    'wrong-event': { code: await seedPass(createUniqueId('event')), text: 'Wrong event' },
    revoked: { code: await seedPass(event.id, { status: 'revoked' }), text: 'Revoked' },
    'not-a-pass': { code: 'https://menu.example/coho', text: 'Not an event pass' },
  };
  await openApp(page, host, `/event/${event.id}`);
  await openScanner(page);
  await expect(page.getByText('46 of 108 checked in')).toBeVisible();
  await captureScreen(page, 'scanner-ready', ALL_VARIANTS);

  await showCodeToScanner(page, await seedPass(event.id));
  await expect(page.getByText('47 of 108 checked in')).toBeVisible();
  await captureScreen(page, 'scanner-valid', ALL_VARIANTS);

  for (const [name, { code, text }] of Object.entries(codesByName)) {
    await showCodeToScanner(page, code);
    await expect(getScanResult(page)).toContainText(text);
    await captureScreen(page, `scanner-${name}`, { hasLayoutVariants: name === 'already-used' });
  }
});

test('scanner: no answer and offline', async ({ page, createTemporaryEvent }) => {
  const host = await createMember();
  const event = await createTemporaryEvent({ hostId: host.id, title: LONG_TITLE, rsvpCount: 41 });
  await openApp(page, host, `/event/${event.id}`);
  await openScanner(page);
  await page.route(`${getFunctionsUrl()}/scanPass`, () => undefined);
  await showCodeToScanner(page, await seedPass(event.id));
  await expect(page.getByText('Checking…')).toBeVisible();
  await captureScreen(page, 'scanner-checking');
  await expect(getScanResult(page)).toContainText('Not checked');
  await captureScreen(page, 'scanner-no-answer', ALL_VARIANTS);

  await page.getByRole('button', { name: 'Close' }).click();
  await goOffline(page);
  await openScanner(page);
  await captureScreen(page, 'scanner-offline');
});

test('scanner: camera denied', async ({ page, createTemporaryEvent }) => {
  const host = await createMember();
  const event = await createTemporaryEvent({ hostId: host.id });
  await setFakeEntry(page, 'cameraPermission', 'blocked');
  await openApp(page, host, `/event/${event.id}`);
  await page.getByRole('button', { name: 'Scan passes' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'scanner-camera-denied');

  await db.doc(`events/${event.id}`).update({ hostId: null });
  await expect(page.getByText('Hosts only')).toBeVisible();
  await captureScreen(page, 'scanner-not-a-host');
});

test('scanner: camera failure, then a deleted event', async ({ page, createTemporaryEvent }) => {
  const host = await createMember();
  const event = await createTemporaryEvent({ hostId: host.id });
  await setFakeEntry(page, 'cameraFailure', 'true');
  await openApp(page, host, `/event/${event.id}`);
  await page.getByRole('button', { name: 'Scan passes' }).click();
  await expect(page.getByText('The camera didn’t start')).toBeVisible();
  await captureScreen(page, 'scanner-camera-failure');

  await db.doc(`events/${event.id}`).delete();
  await expect(page.getByText('Event unavailable')).toBeVisible();
  await captureScreen(page, 'scanner-event-unavailable');
});

test('scanner: loading, then unavailable', async ({ page, createTemporaryEvent }) => {
  const host = await createMember();
  await createTemporaryEvent({ hostId: host.id });
  const scanButton = page.getByRole('button', { name: /^Scan passes for/ });
  await openApp(page, host);
  await openTab(page, 'Me');
  await expect(scanButton).toBeVisible();
  await reloadWithoutData(page, 'events');
  await openTab(page, 'Me');
  await scanButton.click();
  await expect(page.getByRole('progressbar', { name: 'Loading the scanner' })).toBeVisible();
  await captureScreen(page, 'scanner-loading');

  await goOffline(page);
  await expect(page.getByText('The scanner didn’t load')).toBeVisible();
  await captureScreen(page, 'scanner-error');
});
