import { moderateContentContract } from '@quadhop/domain/moderation/contracts';

import { openApp, openTab } from '../support/app';
import { callFunction, createEvent, createUniqueId, db } from '../support/backend';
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
import { goOffline, loseNextResponse } from '../support/device';
import { expect } from '../support/test';

test('acceptance 11: a verified club’s post shows its name and badge', async ({
  page,
  createCommunityMember,
}) => {
  const admin = await createCommunityMember();
  const club = await createClub(admin);
  const text = createUniqueId('Auditions');
  await openFeed(page, admin);

  await getButton(page, 'New post').click();
  await page.getByRole('radio', { name: club.name }).click();
  await page.getByLabel('Post text').fill(text);
  await getButton(page, 'Post').click();

  const card = getCard(page, text);
  await expect(card.getByText(club.name)).toBeInViewport();
  await expect(card.getByRole('img', { name: 'Verified club' })).toBeVisible();
});

test('acceptance 12: offline, the feed shows saved posts and disables posting', async ({
  page,
  createCommunityMember,
}) => {
  const author = await createCommunityMember({ displayName: 'Ada Author' });
  const post = await createPost(author);
  await openFeed(page, await createCommunityMember());
  await expect(getCard(page, post.text)).toContainText('Ada Author');

  await goOffline(page);
  await page.reload();
  await openTab(page, 'Feed');

  await expect(getCard(page, post.text)).toContainText('Ada Author');
  await expect(page.getByRole('status').filter({ hasText: 'Reconnect to post.' })).toContainText(
    /Offline · last updated .*\d:\d\d/,
  );
  await expect(getButton(page, 'New post')).toBeDisabled();
});

test('a reported post that a moderator hides stays only for its author', async ({
  page,
  openSecondPhone,
  createCommunityMember,
}) => {
  const author = await createCommunityMember();
  const post = await createPost(author);
  const authorPage = await openSecondPhone();
  await openFeed(authorPage, author);
  await openFeed(page, await createCommunityMember());

  await getButton(getCard(page, post.text), 'Post options').click();
  await getButton(page, 'Report post').click();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await getButton(page, 'Send report').click();
  await expect(getCard(page, post.text)).toBeVisible();

  const moderatorPage = await openSecondPhone();
  await openMeRow(moderatorPage, await createCommunityMember({ isModerator: true }), 'Moderation');
  await getButton(await scrollToCard(moderatorPage, post.text), 'Hide post').click();
  await getButton(moderatorPage, 'Hide for everyone').click();

  await expect(getCard(authorPage, post.text)).toContainText('Hidden by moderator');
  await expect(getCard(page, post.text)).toBeHidden();
});

test('a hidden event vanishes from a post that links it', async ({
  page,
  createCommunityMember,
}) => {
  const event = await createEvent();
  const post = await createPost(await createCommunityMember(), { eventId: event.id });
  await openFeed(page, await createCommunityMember());
  await expect(getCard(page, post.text)).toContainText(event.title);

  const moderator = await createCommunityMember({ isModerator: true });
  const decision = { targetType: 'event', targetId: event.id, decision: 'hide' } as const;
  await callFunction(moderator, moderateContentContract, decision);

  await expect(getCard(page, post.text)).toContainText('This event is no longer available.');
  await db.doc(`events/${event.id}`).delete();
});

test('a new post waits behind the pill and moves nothing', async ({
  page,
  createCommunityMember,
}) => {
  const author = await createCommunityMember();
  await openFeed(page, await createCommunityMember());
  const olderCard = await scrollToCard(page, 'Giving away a desk lamp');
  await olderCard.scrollIntoViewIfNeeded();
  const expectedBox = await olderCard.boundingBox();

  const post = await createPost(author);

  await expect(getButton(page, 'New posts')).toBeVisible();
  expect(await olderCard.boundingBox()).toEqual(expectedBox);
  await getButton(page, 'New posts').click();
  await expect(getCard(page, post.text)).toBeInViewport();
});

test('a retry after a lost response posts once', async ({ page, createCommunityMember }) => {
  const author = await createCommunityMember();
  await openFeed(page, author);
  await getButton(page, 'New post').click();
  await page.getByLabel('Post text').fill(createUniqueId('Hello'));

  await loseNextResponse(page, 'createPost');
  await getButton(page, 'Post').click();
  await expect(page.getByRole('alert')).toContainText('can’t reach Quadhop');
  await getButton(page, 'Post').click();

  await expect(page.getByLabel('Post text')).toBeHidden();
  expect((await db.collection('posts').where('authorId', '==', author.id).get()).size).toBe(1);
});

test('a new group gets its badge when a moderator verifies it', async ({
  page,
  openSecondPhone,
  createCommunityMember,
}) => {
  const name = createUniqueId('Chess');
  await openMeRow(page, await createCommunityMember(), 'My clubs');
  await getButton(page, 'New group').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, 'Create group').click();
  await getButton(page, 'Request verification').click();
  await expect(page.getByText('Waiting for a moderator')).toBeVisible();

  const moderatorPage = await openSecondPhone();
  await openMeRow(moderatorPage, await createCommunityMember({ isModerator: true }), 'Moderation');
  await moderatorPage.getByRole('radio', { name: 'Clubs' }).click();
  await getButton(await scrollToCard(moderatorPage, name), 'Verify').click();

  await expect(page.getByRole('heading', { name: 'Club', exact: true })).toBeVisible();
  await expect(page.getByText('Waiting for a moderator')).toBeHidden();
});

test('an event is reported from its detail screen', async ({ page, createCommunityMember }) => {
  const event = await createEvent();
  await openApp(page, await createCommunityMember(), `/event/${event.id}`);

  await page.getByRole('button', { name: /^More/ }).click();
  await page.getByRole('button', { name: /^Report/ }).click();
  await page.getByRole('radio', { name: 'False or misleading' }).click();
  await getButton(page, 'Send report').click();

  await expect(page.getByText('A moderator will take a look.')).toBeVisible();
  expect((await db.collection('reports').where('targetId', '==', event.id).get()).size).toBe(1);
  await db.doc(`events/${event.id}`).delete();
});
