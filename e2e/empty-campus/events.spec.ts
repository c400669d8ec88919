import { openApp } from '../support/app';
import { createMember } from '../support/backend';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/test';

// This project runs before the sample campus is seeded.

test('acceptance 2: an empty events list offers to create an event', async ({ page }) => {
  await openApp(page, await createMember());

  await expect(page.getByText('Nothing on yet')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Create event' }).filter({ hasText: 'Create event' }),
  ).toBeVisible();
  await captureScreen(page, 'events-empty');
});
