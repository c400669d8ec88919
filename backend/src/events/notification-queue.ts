import { userSchema } from '@quadhop/domain/accounts/user';
import { addMilliseconds, DAY_MS } from '@quadhop/domain/time/durations';
import type { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';

import { sendMail, type MailMessage } from '../mail/mailer';
import type { ServerContext } from '../platform/context';
import { parseDocument } from '../platform/documents';

export const MAX_RECIPIENT_COUNT = 100;
const SMTP_CONNECTION_COUNT = 5;

export type NotificationContent = Omit<MailMessage, 'to'>;

/** `notificationJobs/{id}` */
const notificationJobSchema = z.object({
  recipientIds: z.array(z.string()),
  subject: z.string(),
  text: z.string(),
});

/**
 * Adds to `batch` the jobs that e-mail `content` to members. A trigger sends them, so the change
 * that they announce never waits for the SMTP server.
 */
export function stageNotification(
  { db, now }: ServerContext,
  batch: WriteBatch,
  recipientIds: string[],
  content: NotificationContent,
): void {
  for (let index = 0; index < recipientIds.length; index += MAX_RECIPIENT_COUNT) {
    batch.create(db.collection('notificationJobs').doc(), {
      ...content,
      recipientIds: recipientIds.slice(index, index + MAX_RECIPIENT_COUNT),
      expiresAt: addMilliseconds(now, DAY_MS),
    });
  }
}

/** Sends a job's e-mail to each recipient who has `isEmailEnabled`. Failures are only logged. */
export async function runNotificationJob({ db }: ServerContext, jobId: string): Promise<void> {
  // A trigger can fire twice. Deleting the job first makes the second run send nothing.
  const job = await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(db.doc(`notificationJobs/${jobId}`));
    transaction.delete(snapshot.ref);
    return parseDocument(notificationJobSchema, snapshot);
  });
  if (!job) return;

  const { recipientIds, ...content } = job;
  const snapshots = await db.getAll(...recipientIds.map((uid) => db.doc(`users/${uid}`)));
  const addresses = snapshots
    .map((snapshot) => parseDocument(userSchema, snapshot))
    .flatMap((user) => (user?.isEmailEnabled ? [user.email] : []));

  let failureCount = 0;
  for (let index = 0; index < addresses.length; index += SMTP_CONNECTION_COUNT) {
    const results = await Promise.allSettled(
      addresses
        .slice(index, index + SMTP_CONNECTION_COUNT)
        .map((to) => sendMail({ to, ...content })),
    );
    failureCount += results.filter((result) => result.status === 'rejected').length;
  }
  // An SMTP error can quote the address, so only counts are logged.
  if (failureCount > 0) {
    logger.error(`notification job ${jobId}: ${failureCount} of ${addresses.length} sends failed`);
  }
}
