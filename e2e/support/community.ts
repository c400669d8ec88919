import type { User } from '@quadhop/domain/accounts/user';
import type { Club } from '@quadhop/domain/clubs/club';
import type { Post } from '@quadhop/domain/feed/post';
import { buildClub, buildPost } from '@quadhop/domain/testing/community-builders';
import { expect, type Locator, type Page } from '@playwright/test';

import { openApp, openTab } from './app';
import { createMember, createUniqueId, db, seedDocument, type Member } from './backend';
import { test as baseTest } from './test';

const SCROLL_STEP = 500;
const SCROLL_STEP_TIMEOUT_MS = 500;

/** Stores a post at the top of the feed. By default its text is unique. */
export function createPost(author: Member, overrides: Partial<Post> = {}): Promise<Post> {
  const id = createUniqueId('post');
  const fields = { id, authorId: author.id, text: `Test ${id}`, createdAt: new Date() };
  return seedDocument('posts', buildPost({ ...fields, ...overrides }));
}

/** Stores a verified club. By default its name is unique. */
export function createClub(admin: Member, overrides: Partial<Club> = {}): Promise<Club> {
  const id = createUniqueId('club');
  const fields = { id, name: `Test ${id}`, adminIds: [admin.id], createdAt: new Date() };
  return seedDocument('clubs', buildClub({ ...fields, ...overrides }));
}

/** The feed and the moderation queue are shared, so a test takes its own entries out of them. */
async function removeContent(member: Member): Promise<void> {
  const snapshots = await Promise.all([
    db.collection('posts').where('authorId', '==', member.id).get(),
    db.collection('clubs').where('adminIds', 'array-contains', member.id).get(),
    db.collection('reports').where('reporterId', '==', member.id).get(),
    db.collection('moderationActions').where('moderatorId', '==', member.id).get(),
  ]);
  await Promise.all(snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.delete())));
}

export const test = baseTest.extend<{
  /** Creates a member whose posts, clubs, reports and decisions are removed after the test. */
  createCommunityMember(overrides?: Partial<User>): Promise<User>;
}>({
  async createCommunityMember({}, use) {
    const members: User[] = [];
    await use(async (overrides) => {
      const member = await createMember(overrides);
      members.push(member);
      return member;
    });
    await Promise.all(members.map(removeContent));
  },
});

export async function openFeed(page: Page, member: Member): Promise<void> {
  await openApp(page, member);
  await openTab(page, 'Feed');
}

export async function openMeRow(page: Page, member: Member, label: string): Promise<void> {
  await openApp(page, member);
  await openTab(page, 'Me');
  await page.getByRole('button', { name: label }).click();
}

export function getButton(parent: Page | Locator, name: string): Locator {
  return parent.getByRole('button', { name, exact: true });
}

/** Returns the post or the moderation entry that contains `text`. */
export function getCard(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

/** Scrolls the list of cards until the one with `text` is rendered, and returns it. */
export async function scrollToCard(page: Page, text: string): Promise<Locator> {
  const card = getCard(page, text);
  await page.getByRole('article').first().hover();
  await expect(async () => {
    if (!(await card.isVisible())) await page.mouse.wheel(0, SCROLL_STEP);
    await expect(card).toBeVisible({ timeout: SCROLL_STEP_TIMEOUT_MS });
  }).toPass({ intervals: [0] });
  return card;
}
