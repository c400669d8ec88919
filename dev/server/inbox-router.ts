import type { MailMessage } from '@quadhop/backend/src/mail/mailer';
import escapeHtml from 'escape-html';
import { Router } from 'express';

import { renderPage } from './html-page';

const REFRESH_INTERVAL_SECONDS = 5;

function renderMessage({ to, subject, text }: MailMessage): string {
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <small>To ${escapeHtml(to)}</small>
    <pre>${escapeHtml(text)}</pre>
  </article>`;
}

/** Serves `messages`, which the SMTP server keeps newest first. */
export function createInboxRouter(messages: MailMessage[]): Router {
  return Router()
    .get('/inbox.json', (_request, response) => {
      response.json(messages);
    })
    .get('/inbox', (_request, response) => {
      const bodyHtml =
        messages.map(renderMessage).join('') ||
        '<p>No mail yet. Ask for a sign-in code in the app and it appears here.</p>';
      response.set('Refresh', String(REFRESH_INTERVAL_SECONDS)).send(renderPage('Inbox', bodyHtml));
    });
}
