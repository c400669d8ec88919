import { getDevServerUrl, getFunctionsUrl, getSharePageUrl, PORTS } from '@quadhop/dev/addresses';
import { FLYER_WIDTHS, getFlyerPath } from '@quadhop/dev/sample-data/flyers/render-flyer';
import { getInviteId } from '@quadhop/domain/hosting/co-host-invite';
import { addDays, getLocalDate } from '@quadhop/domain/time/campus-time';
import { buildClub } from '@quadhop/domain/testing/community-builders';
import type { Page, Route } from '@playwright/test';

import { openApp, openTab } from '../support/app';
import { createMember, createUniqueId, db, seedDocument } from '../support/backend';
import { captureScreen } from '../support/capture-screen';
import { failNextCall, goOffline, loseNextResponse } from '../support/device';
import {
  addFlyer,
  getButton,
  getTextbox,
  openNewEventForm,
  pickKnownVenue,
  pickTime,
  publishEvent,
  submitCoHostAddress,
  test,
} from '../support/hosting';

const LONG_TITLE =
  'Interdisciplinary Midwinter Rooftop Stargazing and Hot Chocolate Tasting Evening';
const FLYER_URL = getDevServerUrl() + getFlyerPath('stargazing', FLYER_WIDTHS.full);
const WITH_VARIANTS = { hasLayoutVariants: true };

async function seedInvite(eventId: string, inviteeId: string, status = 'pending'): Promise<void> {
  const id = getInviteId(eventId, inviteeId);
  await seedDocument('coHostInvites', { id, eventId, inviteeId, status, createdAt: new Date() });
}

/** Leaves every later Firestore request unanswered. */
async function stallDatabase(page: Page): Promise<void> {
  await page.route(`**:${PORTS.firestore}/**`, () => undefined);
}

test('event form', async ({ page, host }) => {
  await openNewEventForm(page, host);
  await getTextbox(page, 'Title').waitFor();
  await captureScreen(page, 'event-form-empty');

  await pickTime(page, 'Start date', addDays(getLocalDate(new Date()), 1));
  await pickTime(page, 'Start time', '21:00');
  await pickTime(page, 'End time', '20:00');
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'event-form-errors');
  await page.getByLabel('Pick the end time').fill('23:00');
  await getButton(page, /^End time/).click();

  await getTextbox(page, 'Title').fill('Rooftop stargazing');
  await getTextbox(page, 'Description').fill('Two telescopes, cocoa and a clear view of Jupiter.');
  await page.getByRole('radio', { name: 'Talk' }).click();
  await pickKnownVenue(page);
  await failNextCall(page, 'uploadMedia');
  await addFlyer(page);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'event-form-upload-failed');

  await getButton(page, 'Try again').click();
  await getButton(page, 'Publish').waitFor();
  await captureScreen(page, 'event-form', WITH_VARIANTS);

  await publishEvent(page);
  await captureScreen(page, 'event-published', WITH_VARIANTS);
});

test('event form pickers', async ({ page, host }) => {
  const invitee = await createMember({ displayName: 'Priya Raman' });
  await openNewEventForm(page, host);
  await getButton(page, /^Venue/).click();
  await getButton(page, /^White Plaza/).waitFor();
  await captureScreen(page, 'venue-picker');
  await getTextbox(page, 'Search venues or type a place').fill('Law');
  await captureScreen(page, 'venue-picker-search');
  await getButton(page, /^Pin on the map/).click();
  await page.getByLabel('Map for the venue pin').click();
  await captureScreen(page, 'venue-pin', WITH_VARIANTS);
  await getButton(page, 'Use this spot').click();

  await getButton(page, /^Song/).click();
  await captureScreen(page, 'song-picker-empty');
  await getTextbox(page, 'Search Apple Music').fill('zzz');
  await page.getByText('No songs found').waitFor();
  await captureScreen(page, 'song-picker-no-matches');
  await getTextbox(page, 'Search Apple Music').fill('da');
  await getButton(page, /^Take Five/).waitFor();
  await captureScreen(page, 'song-picker');
  await getButton(page, /^Take Five/).click();

  await getButton(page, /^Capacity/).click();
  await page.getByRole('radio', { name: '25' }).click();
  await captureScreen(page, 'capacity-sheet');
  await getButton(page, 'Done').click();

  await getButton(page, /^Co-hosts/).click();
  await submitCoHostAddress(page, invitee.email);
  await getButton(page, 'Remove Priya Raman').waitFor();
  await captureScreen(page, 'invitees-sheet');
  await getButton(page, 'Done').click();

  await goOffline(page);
  await page.getByText(/Publishing needs a connection/).waitFor();
  await captureScreen(page, 'event-form-offline');
});

test('pickers loading and failing', async ({ page, host }) => {
  await openNewEventForm(page, host);
  await stallDatabase(page);
  await getButton(page, /^Venue/).click();
  await page.getByRole('progressbar', { name: 'Loading venues' }).waitFor();
  await captureScreen(page, 'venue-picker-loading');
  await goOffline(page);
  await page.getByText('Venues didn’t load').waitFor();
  await captureScreen(page, 'venue-picker-error');
  await getButton(page.getByRole('dialog'), 'Close').click();

  await getButton(page, /^Song/).click();
  await getTextbox(page, 'Search Apple Music').fill('take five');
  await page.getByText('Songs didn’t load').waitFor();
  await captureScreen(page, 'song-picker-error');
});

test('hosting as a club', async ({ page, host }) => {
  const id = createUniqueId('club');
  await seedDocument('clubs', buildClub({ id, name: 'Astronomy Club', adminIds: [host.id] }));
  await openNewEventForm(page, host);
  await getButton(page, /^Host as/).click();
  await captureScreen(page, 'host-as-menu');
  await db.doc(`clubs/${id}`).delete();
});

test('a draft that a lost response published', async ({ page, host }) => {
  await openNewEventForm(page, host);
  await getTextbox(page, 'Title').fill('Rooftop stargazing');
  await pickKnownVenue(page);
  await loseNextResponse(page, 'saveEvent');
  await getButton(page, 'Publish').click();
  await page.getByText(/We can’t reach Quadhop/).waitFor();
  await openNewEventForm(page, host);
  await getButton(page, 'Start a new event').waitFor();
  await captureScreen(page, 'event-form-already-published');
});

test('invitation lists loading and failing', async ({ page, host, createTemporaryEvent }) => {
  const event = await createTemporaryEvent({ hostId: host.id });
  await openApp(page, host, `/event/${event.id}`);
  await getButton(page, 'Manage event').waitFor();
  await stallDatabase(page);
  await getButton(page, 'Co-hosts').click();
  await page.getByRole('progressbar', { name: 'Loading invitations' }).waitFor();
  await captureScreen(page, 'co-hosts-loading');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Me');
  await getButton(page, /^Invitations/).click();
  await page.getByRole('progressbar', { name: 'Loading invitations' }).waitFor();
  await captureScreen(page, 'invitations-loading');
  await goOffline(page);
  await page.getByText('Invitations didn’t load').waitFor();
  await captureScreen(page, 'invitations-error');
});

test('managing an event', async ({ page, host, createTemporaryEvent }) => {
  const [coHost, invitee] = await Promise.all([
    createMember({ displayName: 'Priya Raman' }),
    createMember({ displayName: 'Tomás Herrera' }),
  ]);
  const event = await createTemporaryEvent({
    title: LONG_TITLE,
    hostId: host.id,
    coHostIds: [coHost.id],
    rsvpCount: 14,
    flyerUrl: FLYER_URL,
  });
  await seedInvite(event.id, invitee.id);
  await openApp(page, host, `/event/${event.id}`);
  await getButton(page, 'Manage event').waitFor();
  await captureScreen(page, 'host-panel', WITH_VARIANTS);

  await getButton(page, 'Manage event').click();
  await getButton(page, 'Cancel event').click();
  await captureScreen(page, 'cancel-event-confirmation');
  await getButton(page, 'Keep event').click();

  await getButton(page, 'Co-hosts').click();
  await page.getByText('Tomás Herrera').waitFor();
  await captureScreen(page, 'co-hosts', WITH_VARIANTS);
  await submitCoHostAddress(page, 'nobody@stanford.edu');
  await page.getByText(/No member has that address/).waitFor();
  await captureScreen(page, 'co-hosts-error');
  await getButton(page, 'Back').click();

  await getButton(page, 'Edit event').click();
  await getTextbox(page, 'Description').fill('Bring a warm layer.');
  await db.doc(`events/${event.id}`).update({ description: 'Bring a mug.', revision: 2 });
  await page.getByText('Bring a mug.').waitFor({ state: 'attached' });
  await getButton(page, 'Save changes').click();
  await page.getByText(/Another host changed/).waitFor();
  await captureScreen(page, 'event-form-conflict', WITH_VARIANTS);

  await db.doc(`events/${event.id}`).delete();
  await page.getByText('It was deleted, or hidden by a moderator.').waitFor();
  await captureScreen(page, 'event-form-unavailable');
});

test('invitations', async ({ page, host, createTemporaryEvent }) => {
  const invitee = await createMember();
  await openApp(page, invitee);
  await openTab(page, 'Me');
  await getButton(page, /^Invitations/).click();
  await page.getByText('No invitations').waitFor();
  await captureScreen(page, 'invitations-empty');

  const event = await createTemporaryEvent({ hostId: host.id });
  const cancelledEvent = await createTemporaryEvent({
    title: LONG_TITLE,
    hostId: host.id,
    status: 'cancelled',
  });
  await Promise.all([event, cancelledEvent].map(({ id }) => seedInvite(id, invitee.id)));
  await getButton(page, /^Dismiss invitation/).waitFor();
  await page.getByText(/Maya Okafor invited you/).waitFor();
  await captureScreen(page, 'invitations', WITH_VARIANTS);

  await getButton(page, new RegExp(`^${event.title}`)).click();
  await getButton(page, /^Accept/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'invitation-on-event');
});

test('share links in the app', async ({ page, host, createTemporaryEvent }) => {
  const cancelledEvent = await createTemporaryEvent({ status: 'cancelled' });
  const hiddenEvent = await createTemporaryEvent({ status: 'hidden', restoredStatus: 'published' });
  const slugs = {
    cancelled: cancelledEvent.shareSlug,
    hidden: hiddenEvent.shareSlug,
    unknown: 'missing',
  };
  for (const [state, slug] of Object.entries(slugs)) {
    await openApp(page, host, `/e/${slug}`);
    await getButton(page, 'See what’s on').waitFor();
    await captureScreen(page, `share-link-${state}`);
  }

  const heldRequest = new Promise<Route>((resolve) => {
    void page.route(`${getFunctionsUrl()}/resolveShareLink`, resolve);
  });
  await openApp(page, host, '/e/missing');
  await page.getByRole('progressbar', { name: 'Opening the event' }).waitFor();
  await captureScreen(page, 'share-link-loading');
  await (await heldRequest).abort();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'share-link-error');
});

test('share pages', async ({ page, createTemporaryEvent }) => {
  const events = {
    published: await createTemporaryEvent({ title: 'Rooftop stargazing', flyerUrl: FLYER_URL }),
    'no-flyer': await createTemporaryEvent({ title: LONG_TITLE }),
    cancelled: await createTemporaryEvent({ status: 'cancelled' }),
    hidden: await createTemporaryEvent({ status: 'hidden', restoredStatus: 'published' }),
    unknown: { shareSlug: 'missing' },
  };
  for (const [state, { shareSlug }] of Object.entries(events)) {
    await page.goto(`${getSharePageUrl()}/${shareSlug}`);
    await captureScreen(page, `share-page-${state}`);
  }
});
