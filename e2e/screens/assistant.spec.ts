import { getFunctionsUrl } from '@quadhop/dev/addresses';
import type { User } from '@quadhop/domain/accounts/user';
import { DAILY_MESSAGE_LIMIT } from '@quadhop/domain/assistant/usage';
import { getLocalDate } from '@quadhop/domain/time/campus-time';
import type { Page } from '@playwright/test';

import { openApp, openTab } from '../support/app';
import { sendMessage } from '../support/assistant';
import { createEvent, createMember, db, seedDocument } from '../support/backend';
import { captureScreen } from '../support/capture-screen';
import { denyLocation, failNextCall, goOffline, grantLocation } from '../support/device';
import { test } from '../support/test';

async function openAssistant(page: Page, overrides: Partial<User> = {}): Promise<User> {
  const member = await createMember(overrides);
  await openApp(page, member);
  await openTab(page, 'Assistant');
  await page.getByText('30 left today').waitFor();
  return member;
}

test('assistant conversation', async ({ page }) => {
  await grantLocation(page);
  await openAssistant(page);
  await captureScreen(page, 'assistant-empty', { hasLayoutVariants: true });

  await sendMessage(page, 'free food tonight');
  await page
    .getByRole('link', { name: /^View source/ })
    .first()
    .waitFor();
  await captureScreen(page, 'assistant-answer', { hasLayoutVariants: true });

  await sendMessage(page, 'live music near me this week');
  await page.getByText(/^Where are you\?/).waitFor();
  await captureScreen(page, 'assistant-location-question');

  await sendMessage(page, 'memchu');
  await page.getByText(/walk of Memorial Church/).waitFor();
  await captureScreen(page, 'assistant-follow-up');

  await sendMessage(page, 'any falconry tomorrow?');
  await page.getByText(/^I found no matching events.*falconry/).waitFor();
  await captureScreen(page, 'assistant-no-match');

  await page.getByRole('button', { name: 'Clear history' }).click();
  await page.getByText('Clear this chat?').waitFor();
  await captureScreen(page, 'assistant-clear-history');
});

test('assistant failures', async ({ page }) => {
  const member = await openAssistant(page);
  await failNextCall(page, 'askAssistant');
  await sendMessage(page, 'talks this week');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'assistant-error');

  await page.getByRole('textbox', { name: 'Message' }).fill('free food '.repeat(52));
  await captureScreen(page, 'assistant-message-too-long');
  await page.getByRole('textbox', { name: 'Message' }).clear();

  const usage = {
    id: member.id,
    date: getLocalDate(new Date()),
    messageCount: DAILY_MESSAGE_LIMIT,
  };
  await seedDocument('assistantUsage', usage);
  await page.getByText('0 left today', { exact: true }).waitFor();
  await captureScreen(page, 'assistant-limit', { hasLayoutVariants: true });
});

test('assistant while it searches', async ({ page }) => {
  await openAssistant(page);
  await page.route(`${getFunctionsUrl()}/askAssistant`, () => undefined);
  await sendMessage(page, 'talks this week');
  await page.getByLabel('Searching events').waitFor();
  await captureScreen(page, 'assistant-loading');
});

test('assistant with filters, a cancellation and no connection', async ({ page }) => {
  const event = await createEvent({
    title: 'An Evening of Harpsichord Duets, Rediscovered Manuscripts and Audience Requests',
  });
  await openApp(page, await createMember());
  await page.getByRole('checkbox', { name: 'Music' }).click();
  await openTab(page, 'Assistant');
  await sendMessage(page, 'harpsichord');
  await page
    .getByRole('link', { name: /^View source/ })
    .first()
    .waitFor();
  await db.doc(`events/${event.id}`).update({ status: 'cancelled' });
  await page.getByText('Cancelled', { exact: true }).waitFor();
  await captureScreen(page, 'assistant-filters-and-cancelled', { hasLayoutVariants: true });

  await goOffline(page);
  await page.getByText('Reconnect to ask the assistant').waitFor();
  await captureScreen(page, 'assistant-offline');
});

test('assistant without location permission', async ({ page }) => {
  await denyLocation(page);
  await openAssistant(page, { shareLocationWithAssistant: true });
  await page.getByText('To find events near you').waitFor();
  await captureScreen(page, 'assistant-permission-denied');
});
