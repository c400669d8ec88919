import { FUNCTIONS_REGION } from '@quadhop/domain/campus';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';

import { createServerContext, type ServerContext } from './context';

export interface HttpResponse {
  status: number;
  headers: Record<string, string>;
  body: string | Buffer;
}

/** Defines a public, read-only function. Its handler receives the last segment of the path. */
export function defineHttpEndpoint(
  handler: (resourceId: string, context: ServerContext) => Promise<HttpResponse>,
): HttpsFunction {
  return onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    const resourceId = request.path.split('/').findLast(Boolean) ?? '';
    const { status, headers, body } = await handler(resourceId, createServerContext());
    response.status(status).set(headers).set('X-Content-Type-Options', 'nosniff').send(body);
  });
}
