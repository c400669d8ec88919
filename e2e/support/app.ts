import { createSignInToken } from '@quadhop/backend/src/auth/sign-in-token';
import { getAppUrl } from '@quadhop/dev/addresses';
import { TEST_LOGINS } from '@quadhop/dev/sample-data/test-logins';
import type { Page } from '@playwright/test';

import { auth, type Member } from './backend';

type TabName = 'Events' | 'Map' | 'Feed' | 'Assistant' | 'Me';

/** Returns a test login of the sample campus. Tests share them, so change none of their data. */
export function getTestLogin(name: keyof typeof TEST_LOGINS): Member {
  const { uid, isModerator } = TEST_LOGINS[name];
  return { id: uid, isModerator };
}

/** Opens the app at `path`, such as `/event/<id>`, signed in without the e-mailed code. */
export async function openApp(page: Page, member: Member, path = '/'): Promise<void> {
  const url = new URL(path, getAppUrl());
  url.searchParams.set('customToken', await createSignInToken(auth, member));
  await page.goto(url.href);
  await page.locator('#root > *').first().waitFor({ state: 'attached' });
}

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
