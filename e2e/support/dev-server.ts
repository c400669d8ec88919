import type { MailMessage } from '@quadhop/backend/src/mail/mailer';
import { getDevServerUrl } from '@quadhop/dev/addresses';
import type { FeedFault } from '@quadhop/dev/server/feeds-router';
import { expect, type APIRequestContext } from '@playwright/test';

export type { FeedFault };

export async function postFeedFault(
  request: APIRequestContext,
  feedId: string,
  fault: FeedFault,
): Promise<void> {
  const response = await request.post(`${getDevServerUrl()}/faults/${feedId}`, { data: { fault } });
  await expect(response).toBeOK();
}

/** Returns the mail that `email` has received, newest first. */
export async function readInbox(email: string): Promise<MailMessage[]> {
  const response = await fetch(`${getDevServerUrl()}/inbox.json`);
  const messages: MailMessage[] = await response.json();
  return messages.filter((message) => message.to === email);
}

/** Waits for mail to `email` whose subject matches, and returns the newest. */
export async function waitForMail(email: string, subjectPattern: RegExp): Promise<MailMessage> {
  async function findMessage(): Promise<MailMessage | undefined> {
    return (await readInbox(email)).find(({ subject }) => subjectPattern.test(subject));
  }
  await expect.poll(findMessage, `mail matching ${subjectPattern} for ${email}`).toBeDefined();
  return (await findMessage()) as MailMessage;
}
