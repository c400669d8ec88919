import { buildEvent } from '@quadhop/domain/testing/builders';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import type { ServerContext } from '../platform/context';
import { createTestContext, createTestMember } from '../testing/emulator-project';
import { startSmtpServer, type SmtpInbox } from '../testing/smtp-server';
import { createCancellationContent } from './notification-content';
import { runNotificationJob, stageNotification } from './notification-queue';

let context: ServerContext;
let inbox: SmtpInbox;

beforeEach(async () => {
  context = createTestContext();
  inbox = await startSmtpServer();
  vi.stubEnv('SMTP_URL', inbox.url);
  vi.stubEnv('MAIL_FROM', 'quadhop@example.edu');
  await createTestMember(context, { id: 'guest' });
});

afterEach(() => inbox.close());

async function queueCancellation(recipientIds: string[], event = buildEvent()): Promise<string> {
  const batch = context.db.batch();
  stageNotification(context, batch, recipientIds, createCancellationContent(event));
  await batch.commit();
  const [job] = await context.db.collection('notificationJobs').listDocuments();
  return job?.id ?? '';
}

it('skips members who turned e-mail off or deleted their account', async () => {
  await createTestMember(context, { id: 'muted', isEmailEnabled: false });
  await runNotificationJob(context, await queueCancellation(['guest', 'muted', 'deleted']));
  expect(inbox.messages.map(({ to }) => to)).toEqual(['guest@stanford.edu']);
});

it('sends once when the trigger fires twice', async () => {
  const jobId = await queueCancellation(['guest']);
  await runNotificationJob(context, jobId);
  await runNotificationJob(context, jobId);
  expect(inbox.messages).toHaveLength(1);
});

it('keeps HTML, quotes and line breaks of a title as subject text', async () => {
  const event = buildEvent({ title: '<b>"Gala"</b>\r\nBcc: spy@example.com' });
  await runNotificationJob(context, await queueCancellation(['guest'], event));
  expect(inbox.messages).toMatchObject([
    { to: 'guest@stanford.edu', subject: 'Cancelled: <b>"Gala"</b> Bcc: spy@example.com' },
  ]);
});

it('resolves when the SMTP server is down', async () => {
  const jobId = await queueCancellation(['guest']);
  await inbox.close();
  await expect(runNotificationJob(context, jobId)).resolves.toBeUndefined();
});
