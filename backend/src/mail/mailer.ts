import * as z from 'zod';

import { readEnvironment } from '../platform/environment';

const SMTP_TIMEOUT_MS = 10_000;

/** A function that sends mail lists these in its `secrets` option. */
export const MAIL_SECRETS = ['SMTP_URL'];

const mailConfigSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
});

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** Sends one plain-text message. It rejects unless the SMTP server accepts the message. */
export async function sendMail(message: MailMessage): Promise<void> {
  const config = readEnvironment(mailConfigSchema);
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({ ...message, from: config.MAIL_FROM });
}
