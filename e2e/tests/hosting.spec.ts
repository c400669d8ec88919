import { randomBytes } from 'node:crypto';

import { MAX_IMAGE_BYTE_COUNT } from '@quadhop/domain/hosting/image';
import { createPassContract } from '@quadhop/domain/passes/contracts';
import { formatPassCode } from '@quadhop/domain/passes/pass-code';
import { addDays, getLocalDate } from '@quadhop/domain/time/campus-time';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { openApp, openTab } from '../support/app';
import { callFunction, createEvent, createMember, createUniqueId, db } from '../support/backend';
import { waitForMail } from '../support/dev-server';
import { failNextCall, loseNextResponse } from '../support/device';
import {
  addFlyer,
  getButton,
  getTextbox,
  openNewEventForm,
  pickKnownVenue,
  pickTime,
  publishEvent,
  readHostedEvents,
  submitCoHostAddress,
  test,
} from '../support/hosting';
import { getPassQrCode, getScanResult, openScanner, showCodeToScanner } from '../support/passes';
import { decodeQrCode } from '../support/qr-code';
import { enterCode, readMailedCode, submitAddress } from '../support/sign-in';
import { expect } from '../support/test';

const MAX_TAP_COUNT = 8;
const SHARE_QR_CODE_NAME = 'QR code of the share link';

function getTomorrow(): string {
  return addDays(getLocalDate(new Date()), 1);
}

async function fillRequiredFields(page: Page, title: string): Promise<void> {
  await getTextbox(page, 'Title').fill(title);
  await pickKnownVenue(page);
}

/** Noise does not compress, so this is the worst case for the size limit. */
function createNoiseImage(): Buffer {
  const image = new PNG({ width: 2000, height: 2000 });
  image.data = randomBytes(image.data.length);
  return PNG.sync.write(image, { deflateLevel: 0, filterType: 0, colorType: 2 });
}

test('acceptance 3: a published event appears in Events with a share link and "0 going"', async ({
  page,
  host,
}) => {
  const title = createUniqueId('Stargazing');
  await openNewEventForm(page, host);
  await fillRequiredFields(page, title);
  await pickTime(page, 'Start date', getTomorrow());
  await addFlyer(page);
  await getButton(page, 'Change flyer').waitFor();

  await publishEvent(page);

  const shareUrl = await decodeQrCode(page.getByRole('img', { name: SHARE_QR_CODE_NAME }));
  await expect(page.getByText(shareUrl)).toBeVisible();
  const [event] = await readHostedEvents(host);
  expect(event).toMatchObject({ sourceUrl: shareUrl, venueText: 'White Plaza' });
  await expect(await page.request.get(event?.flyerUrl ?? '')).toBeOK();
  await getButton(page, 'Close').click();
  await getButton(page, 'Search').click();
  await getTextbox(page, 'Search events').fill(title);
  await expect(getButton(page, new RegExp(title))).toContainText('0 going');
});

test('acceptance 4: an end before the start shows an error and saves nothing', async ({
  page,
  host,
}) => {
  await openNewEventForm(page, host);
  await fillRequiredFields(page, 'Backwards party');
  await pickTime(page, 'Start date', getTomorrow());
  await pickTime(page, 'Start time', '18:00');
  await pickTime(page, 'End time', '17:00');

  await getButton(page, 'Publish').click();

  await expect(page.getByText('The end time must be after the start time.')).toBeVisible();
  expect(await readHostedEvents(host)).toEqual([]);
});

test(`title, vibe, start, known venue and flyer take at most ${MAX_TAP_COUNT} taps`, async ({
  page,
  host,
}) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.addInitScript('addEventListener("pointerdown", () => countTap(), true)');
  await openNewEventForm(page, host);

  await expect(getTextbox(page, 'Title')).toBeFocused();
  await page.keyboard.type('Seven taps');
  await addFlyer(page);
  await page.getByRole('radio', { name: 'Talk' }).click();
  await pickTime(page, 'Start date', getTomorrow());
  await pickKnownVenue(page);
  await publishEvent(page);

  expect(await readHostedEvents(host)).toMatchObject([
    { title: 'Seven taps', vibe: 'talk', venueId: 'white-plaza', flyerUrl: expect.any(String) },
  ]);
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a failed upload keeps the form and succeeds on retry', async ({ page, host }) => {
  await openNewEventForm(page, host);
  await fillRequiredFields(page, 'Flaky network');
  await failNextCall(page, 'uploadMedia');

  await addFlyer(page);

  await expect(page.getByText(/The image didn’t upload/)).toBeVisible();
  await expect(getTextbox(page, 'Title')).toHaveValue('Flaky network');
  await getButton(page, 'Try again').click();
  await publishEvent(page);
  expect(
    (await db.collection('media').where('uploaderId', '==', host.id).select().get()).size,
  ).toBe(2);
});

test('a large image is re-encoded as a JPEG within the size limit', async ({ page, host }) => {
  await openNewEventForm(page, host);
  await fillRequiredFields(page, 'Large flyer');
  await addFlyer(page, createNoiseImage());
  await getButton(page, 'Change flyer').waitFor();

  await publishEvent(page);

  const [event] = await readHostedEvents(host);
  const response = await page.request.get(event?.flyerUrl ?? '');
  expect(response.headers()['content-type']).toBe('image/jpeg');
  expect((await response.body()).length).toBeLessThanOrEqual(MAX_IMAGE_BYTE_COUNT);
});

test('a lost response and a restart publish the draft once', async ({ page, host }) => {
  await openNewEventForm(page, host);
  await fillRequiredFields(page, 'Only once');
  await loseNextResponse(page, 'saveEvent');
  await getButton(page, 'Publish').click();
  await page.getByText(/can’t reach Quadhop/).waitFor();

  await page.reload();
  await getButton(page, 'New event').click();
  await publishEvent(page);

  expect(await readHostedEvents(host)).toMatchObject([{ title: 'Only once', revision: 1 }]);
});

test('an invited co-host accepts and scans a pass', async ({ page, host, openSecondPhone }) => {
  const [invitee, guest, event] = await Promise.all([
    createMember(),
    createMember(),
    createEvent({ hostId: host.id }),
  ]);
  const { token } = await callFunction(guest, createPassContract, { eventId: event.id });
  await openApp(page, host, `/event/${event.id}`);
  await getButton(page, 'Co-hosts').click();
  await submitCoHostAddress(page, invitee.email);
  await waitForMail(invitee.email, /^Maya Okafor invited you to co-host/);
  const coHostPhone = await openSecondPhone();
  await openApp(coHostPhone, invitee);
  await openTab(coHostPhone, 'Me');
  await getButton(coHostPhone, /^Invitations/).click();
  await getButton(coHostPhone, new RegExp(`^${event.title}`)).click();

  await getButton(coHostPhone, /^Accept/).click();

  await expect(page.getByText('1 of 5 co-hosts')).toBeVisible();
  await openScanner(coHostPhone);
  await showCodeToScanner(coHostPhone, formatPassCode({ eventId: event.id, token }));
  await expect(getScanResult(coHostPhone).getByText('Valid', { exact: true })).toBeVisible();
});

test('a changed venue is e-mailed to the guests', async ({ page, host }) => {
  const [guest, event] = await Promise.all([createMember(), createEvent({ hostId: host.id })]);
  await callFunction(guest, createPassContract, { eventId: event.id });
  await openApp(page, host, `/event/${event.id}`);
  await getButton(page, 'Edit event').click();
  await getButton(page, /^Venue/).click();
  await getTextbox(page, 'Search venues or type a place').fill('Room 204');
  await getButton(page, /^Use “Room 204”/).click();

  await getButton(page, 'Save changes').click();

  expect((await waitForMail(guest.email, /^New venue/)).text).toContain('Room 204');
});

test('the host deletes the event and returns to the list', async ({ page, host }) => {
  const event = await createEvent({ hostId: host.id });
  await openApp(page, host, `/event/${event.id}`);
  await getButton(page, 'Manage event').click();
  await getButton(page, 'Delete event').click();

  await getButton(page.getByRole('dialog', { name: 'Delete this event?' }), 'Delete event').click();

  await expect(getButton(page, 'New event')).toBeVisible();
  expect(await readHostedEvents(host)).toEqual([]);
});

test('a share link leads through sign-in to an RSVP, and its title stays text', async ({
  page,
  host,
  openSecondPhone,
}) => {
  await openNewEventForm(page, host);
  await fillRequiredFields(page, '<img src=x> "Gala"\n& co');
  await publishEvent(page);
  const shareUrl = await decodeQrCode(page.getByRole('img', { name: SHARE_QR_CODE_NAME }));
  const { email } = await createMember();
  const guestPhone = await openSecondPhone();

  await guestPhone.goto(shareUrl);
  await expect(guestPhone.getByRole('heading')).toHaveText('<img src=x> "Gala" & co');
  await guestPhone.getByRole('link', { name: 'Open in Quadhop' }).click();
  await submitAddress(guestPhone, email);
  await enterCode(guestPhone, await readMailedCode(email));
  await getButton(guestPhone, 'RSVP').click();

  await expect(getPassQrCode(guestPhone)).toBeVisible();
});
