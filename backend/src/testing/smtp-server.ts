import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '../mail/mailer';

export interface SmtpInbox {
  url: string;
  /** Newest first. */
  messages: MailMessage[];
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that records what it receives. Port 0 picks a free port. */
export async function startSmtpServer(port = 0): Promise<SmtpInbox> {
  const messages: MailMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ');
        messages.unshift({ to, subject: mail.subject ?? '', text: mail.text ?? '' });
        callback();
      }, callback);
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
