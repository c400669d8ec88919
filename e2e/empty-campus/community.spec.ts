import { createMember } from '../support/backend';
import { captureScreen } from '../support/capture-screen';
import { getButton, openFeed, openMeRow } from '../support/community';
import { expect, test } from '../support/test';

test('an empty feed offers to write a post', async ({ page }) => {
  await openFeed(page, await createMember());

  await expect(getButton(page, 'Write a post')).toBeVisible();
  await captureScreen(page, 'feed-empty');
});

test('each moderation section says that it is empty', async ({ page }) => {
  await openMeRow(page, await createMember({ isModerator: true }), 'Moderation');

  for (const [section, expectedTitle] of [
    ['Reports', 'No open reports'],
    ['Clubs', 'No requests'],
    ['Hidden', 'Nothing is hidden'],
    ['Record', 'No decisions yet'],
  ] as const) {
    await page.getByRole('radio', { name: section }).click();
    await expect(page.getByText(expectedTitle)).toBeVisible();
    await captureScreen(page, `moderation-${section.toLowerCase()}-empty`);
  }
});
