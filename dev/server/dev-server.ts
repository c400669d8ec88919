import type { MailMessage } from '@quadhop/backend/src/mail/mailer';
import { getRealDataPath } from '@quadhop/backend/src/testing/real-data';
import express, { type Express } from 'express';

import { createFeedsRouter } from './feeds-router';
import { createFlyersRouter } from './flyers-router';
import { createInboxRouter } from './inbox-router';
import type { SampleFeed } from './sample-feed';

export function createDevServer(feeds: SampleFeed[], messages: MailMessage[]): Express {
  const app = express();

  // The browser preview, on another port, reads these two.
  app.use(['/flyers', '/base-map.geojson'], (_request, response, next) => {
    response.set('Access-Control-Allow-Origin', '*');
    next();
  });
  app.use(createInboxRouter(messages), createFeedsRouter(feeds), createFlyersRouter());

  app.get('/', (_request, response) => response.redirect('/inbox'));
  app.get('/base-map.geojson', (_request, response) => {
    if (!process.env.REAL_DATA_DIRECTORY) response.sendStatus(404);
    else response.sendFile(getRealDataPath('map/base-map.geojson'), { dotfiles: 'allow' });
  });
  return app;
}
