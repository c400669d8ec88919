import { LOOPBACK_HOST, PORTS } from '@quadhop/dev/addresses';
import { renderFlyer } from '@quadhop/dev/sample-data/flyers/render-flyer';
import type { Page } from '@playwright/test';

import { getTestLogin, openApp, openTab } from '../support/app';
import { db, type Member } from '../support/backend';
import { captureScreen } from '../support/capture-screen';
import {
  createClub,
  createPost,
  getButton,
  getCard,
  openFeed,
  openMeRow,
  scrollToCard,
  test,
} from '../support/community';
import { failNextCall, goOffline } from '../support/device';
import { expect } from '../support/test';

const WITH_VARIANTS = { hasLayoutVariants: true };
const FIRST_SAMPLE_POST = 'The arm just started';

async function openLoadedFeed(page: Page, member: Member): Promise<void> {
  await openFeed(page, member);
  await expect(page.getByRole('group', { name: 'Trending flyers' })).toBeVisible();
  await expect(getCard(page, FIRST_SAMPLE_POST)).toContainText('Free tacos');
}

/** Opens the app as far as its tabs, after which no new listener gets an answer. */
async function openStalledApp(page: Page, member: Member): Promise<void> {
  await openApp(page, member);
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await page.route(`http://${LOOPBACK_HOST}:${PORTS.firestore}/**`, () => undefined);
}

test('feed', async ({ page, createCommunityMember }) => {
  await openLoadedFeed(page, getTestLogin('member'));
  await captureScreen(page, 'feed', WITH_VARIANTS);

  await getButton(getCard(page, 'Still thinking'), 'Post options').click();
  await captureScreen(page, 'feed-post-menu');
  await page.getByRole('button', { name: /^Block/ }).click();
  await captureScreen(page, 'feed-block-confirmation');
  await getButton(page, 'Not now').click();

  await (await scrollToCard(page, 'Whoever left')).scrollIntoViewIfNeeded();
  await createPost(await createCommunityMember());
  await expect(getButton(page, 'New posts')).toBeVisible();
  await captureScreen(page, 'feed-new-posts', WITH_VARIANTS);
});

test('feed offline', async ({ page }) => {
  await openLoadedFeed(page, getTestLogin('member'));
  await goOffline(page);
  await expect(page.getByText('Reconnect to post.')).toBeVisible();
  await captureScreen(page, 'feed-offline', WITH_VARIANTS);
});

test('feed loading and failing', async ({ page }) => {
  await openStalledApp(page, getTestLogin('member'));
  await openTab(page, 'Feed');
  await captureScreen(page, 'feed-loading');
  await goOffline(page);
  await expect(page.getByText('The feed didn’t load')).toBeVisible();
  await captureScreen(page, 'feed-error');
});

test('a long hidden post', async ({ page, createCommunityMember }) => {
  const author = await createCommunityMember({
    displayName: 'Maximiliana Featherstonehaugh-Ramaswamy de la Cruz',
  });
  const club = await createClub(author, {
    name: 'Interdisciplinary Undergraduate Bookbinding Circle',
    verified: false,
  });
  const text = `Order here: https://example.com/${'handmade-'.repeat(8)}notebooks`;
  await createPost(author, { text, clubId: club.id, eventId: 'deleted', status: 'hidden' });
  await openFeed(page, author);
  await expect(getCard(page, text)).toContainText('no longer available');
  await captureScreen(page, 'feed-hidden-post', WITH_VARIANTS);

  await getButton(getCard(page, text), 'Post options').click();
  await getButton(page, 'Delete post').click();
  await captureScreen(page, 'feed-delete-confirmation');
});

test('composer', async ({ page }) => {
  await openFeed(page, getTestLogin('clubadmin'));
  await getButton(page, 'New post').click();
  await expect(page.getByRole('radio', { name: 'Jazz Society' })).toBeVisible();
  await captureScreen(page, 'composer-empty');

  await page.getByRole('radio', { name: 'Jazz Society' }).click();
  await page
    .getByLabel('Post text')
    .fill('The posters are back from the printer. See you on the lawn!');
  await getButton(page, 'Link an event').click();
  await expect(page.getByRole('button', { name: /^Robot Sumo/ })).toBeVisible();
  await captureScreen(page, 'composer-link-event', WITH_VARIANTS);
  await page.getByLabel('Search events').fill('xylophone');
  await captureScreen(page, 'composer-link-event-no-matches');
  await getButton(page, 'Clear search').click();
  await page.getByRole('button', { name: /^Jazz Under the Oaks/ }).click();

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo').click();
  const buffer = await renderFlyer('jazz', 800);
  await (await fileChooser).setFiles({ name: 'poster.png', mimeType: 'image/png', buffer });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await expect(getButton(page, 'Post')).toBeEnabled();
  await captureScreen(page, 'composer', WITH_VARIANTS);

  await failNextCall(page, 'createPost');
  await getButton(page, 'Post').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'composer-error');

  await page.getByLabel('Post text').fill('All work and no play. '.repeat(46));
  await goOffline(page);
  await expect(page.getByText('Your draft is saved.')).toBeVisible();
  await captureScreen(page, 'composer-offline-too-long');
});

test('report', async ({ page }) => {
  await openLoadedFeed(page, getTestLogin('member'));
  await getButton(getCard(page, FIRST_SAMPLE_POST), 'Post options').click();
  await getButton(page, 'Report post').click();
  await page.getByRole('radio', { name: 'False or misleading' }).click();
  await captureScreen(page, 'report', WITH_VARIANTS);

  await failNextCall(page, 'reportContent');
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'report-error');
});

test('blocked members', async ({ page, createCommunityMember }) => {
  const member = await createCommunityMember({ blockedUserIds: ['jonah', 'ben'] });
  await openMeRow(page, member, 'Blocked members');
  await expect(getButton(page, 'Unblock Jonah Feld')).toBeVisible();
  await captureScreen(page, 'blocked-members', WITH_VARIANTS);

  await db.doc(`users/${member.id}`).update({ blockedUserIds: [] });
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await captureScreen(page, 'blocked-members-empty');
});

test('clubs of an admin', async ({ page }) => {
  await openMeRow(page, getTestLogin('clubadmin'), 'My clubs');
  await expect(getButton(page, 'Film Circle, Unverified group')).toBeVisible();
  await captureScreen(page, 'clubs', WITH_VARIANTS);

  await getButton(page, 'Film Circle, Unverified group').click();
  await expect(getButton(page, 'Remove Hana Kim')).toBeVisible();
  await captureScreen(page, 'club-unverified', WITH_VARIANTS);
  await getButton(page, 'Add an admin').click();
  await getButton(page, 'Add admin').click();
  await captureScreen(page, 'club-add-admin');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Jazz Society, Verified club').click();
  await getButton(page, 'Edit details').click();
  await page.getByLabel('Name', { exact: true }).fill('Jazz and Blues Society');
  await captureScreen(page, 'club-form-rename', WITH_VARIANTS);
});

test('clubs of a new member', async ({ page, createCommunityMember }) => {
  const member = await createCommunityMember();
  await openMeRow(page, member, 'My clubs');
  await expect(getButton(page, 'Create a group')).toBeVisible();
  await captureScreen(page, 'clubs-empty');

  await getButton(page, 'Jazz Society, Verified club').click();
  await expect(getCard(page, 'The set list is final')).toContainText('Jazz Under the Oaks');
  await captureScreen(page, 'club-verified');
  await getButton(page, 'Back').click();

  await getButton(page, 'Create a group').click();
  await getButton(page, 'Create group').click();
  await captureScreen(page, 'club-form-invalid');
  await getButton(page, 'Close').click();

  const fields = {
    name: 'Chess Circle',
    verified: false,
    verificationRequest: 'declined',
  } as const;
  const club = await createClub(member, fields);
  await getButton(page, 'Chess Circle, Unverified group').click();
  await captureScreen(page, 'club-declined');
  await db.doc(`clubs/${club.id}`).update({ verificationRequest: 'pending' });
  await expect(page.getByText('Waiting for a moderator')).toBeVisible();
  await captureScreen(page, 'club-pending');
});

for (const [name, label] of [
  ['clubs', 'My clubs'],
  ['moderation', 'Moderation'],
] as const) {
  test(`${name} loading and failing`, async ({ page }) => {
    await openStalledApp(page, getTestLogin('moderator'));
    await openTab(page, 'Me');
    await page.getByRole('button', { name: label }).click();
    await captureScreen(page, `${name}-loading`);
    await goOffline(page);
    await expect(page.getByRole('heading', { name: /didn’t load/ })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}

test('moderation', async ({ page, createCommunityMember }) => {
  const moderator = await createCommunityMember({ isModerator: true });
  await openMeRow(page, moderator, 'Moderation');
  await expect(getCard(page, 'Selling passes')).toContainText('Jonah Feld');
  await captureScreen(page, 'moderation-reports', WITH_VARIANTS);
  await getButton(getCard(page, 'Selling passes'), 'Hide post').click();
  await captureScreen(page, 'moderation-hide-confirmation');
  await getButton(page, 'Not now').click();

  for (const [section, expectedText] of [
    ['Clubs', 'Leilani Kealoha'],
    ['Hidden', 'Jonah Feld'],
    ['Record', 'Grace Whitfield'],
  ] as const) {
    await page.getByRole('radio', { name: section }).click();
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await captureScreen(page, `moderation-${section.toLowerCase()}`, WITH_VARIANTS);
  }

  await db.doc(`users/${moderator.id}`).update({ isModerator: false });
  await expect(page.getByText('Moderators only')).toBeVisible();
  await captureScreen(page, 'moderation-denied');
});
