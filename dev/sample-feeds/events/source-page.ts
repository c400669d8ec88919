import type { Request, RequestHandler } from 'express';

import { renderPage } from '../../server/html-page';

export const SOURCE_PAGE_PATH = '/event/:slug';

export function getSourcePageUrl(request: Request): string {
  return `${request.protocol}://${request.host}${request.baseUrl}/event`;
}

/** Answers the source link of a sample event or of sample hours. */
export const sendSourcePage: RequestHandler = (_request, response) => {
  response.send(
    renderPage('Sample source', '<p>With real data, this link opens the publisher’s page.</p>'),
  );
};
