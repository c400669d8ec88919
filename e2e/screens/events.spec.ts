import { SAMPLE_EVENT_IDS } from '@quadhop/dev/sample-data/sample-ids';
import { buildImportedEvent } from '@quadhop/domain/testing/builders';
import { DAY_MS } from '@quadhop/domain/time/durations';

import { getTestLogin, openApp } from '../support/app';
import { createEvent, createMember, createUniqueId, db, seedDocument } from '../support/backend';
import { captureScreen } from '../support/capture-screen';
import { denyLocation, goOffline, grantLocation, reloadWithoutData } from '../support/device';
import { searchEvents } from '../support/events';
import { expect, FEEDS_LOCK, test } from '../support/test';

const WITH_VARIANTS = { hasLayoutVariants: true };

test('event list', async ({ page }) => {
  await grantLocation(page);
  await openApp(page, getTestLogin('member'));
  await expect(page.getByText(/min walk/).first()).toBeVisible();
  await captureScreen(page, 'events', WITH_VARIANTS);

  await page.getByRole('checkbox', { name: 'This week' }).click();
  await page.getByRole('checkbox', { name: 'Music' }).click();
  await captureScreen(page, 'events-filtered');

  await searchEvents(page, 'zzzz');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'events-no-matches');
});

test('event list without location, then offline', async ({ page }) => {
  await denyLocation(page);
  await openApp(page, getTestLogin('member'));
  await page
    .getByRole('button', { name: /^All day/ })
    .first()
    .click();
  await captureScreen(page, 'events-location-denied', WITH_VARIANTS);

  await goOffline(page);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'events-offline');
});

test('event list loading, then unavailable', async ({ page }) => {
  await openApp(page, getTestLogin('member'));
  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
  await reloadWithoutData(page, 'events');
  await expect(page.getByRole('progressbar', { name: 'Loading events' })).toBeVisible();
  await captureScreen(page, 'events-loading');

  await goOffline(page);
  await expect(page.getByText('Events didn’t load')).toBeVisible();
  await captureScreen(page, 'events-error');
});

test('event detail with a flyer', FEEDS_LOCK, async ({ page }) => {
  await grantLocation(page);
  await openApp(page, await createMember(), `/event/${SAMPLE_EVENT_IDS.jazzConcert}`);
  await expect(page.getByText(/^Hosted by Jazz/)).toBeVisible();
  await captureScreen(page, 'event-detail', WITH_VARIANTS);

  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen(page, 'event-options');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'View flyer' }).click();
  await captureScreen(page, 'event-flyer');
});

test('imported event detail with long content', async ({ page }) => {
  const event = await seedDocument(
    'events',
    buildImportedEvent({
      id: createUniqueId('imported'),
      title: 'Groundwater, Governance and the Long Drought: A Conversation with Valley Growers…',
      vibe: 'talk',
      venueText: 'Jerry Yang and Akiko Yamazaki Environment and Energy Building, Room 299',
      description: 'Growers and hydrologists compare notes on ten dry years.\n\nLunch is provided.',
      startAt: new Date(Date.now() + 3 * DAY_MS),
      isEndTimeKnown: false,
      lat: null,
      lng: null,
    }),
  );
  await grantLocation(page);
  await openApp(page, await createMember(), `/event/${event.id}`);
  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
  await captureScreen(page, 'event-detail-imported', WITH_VARIANTS);

  await db.doc(`events/${event.id}`).delete();
  await expect(page.getByText('Event not available')).toBeVisible();
  await captureScreen(page, 'event-detail-unavailable');
});

test('cancelled event detail', async ({ page }) => {
  const event = await createEvent({
    title: 'Sunrise Dish hike',
    vibe: 'sports',
    status: 'cancelled',
  });
  await openApp(page, await createMember(), `/event/${event.id}`);
  await expect(page.getByText('This event was cancelled').first()).toBeVisible();
  await captureScreen(page, 'event-detail-cancelled');
});
