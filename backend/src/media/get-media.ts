import type { ServerContext } from '../platform/context';
import { parseDocument } from '../platform/documents';
import type { HttpResponse } from '../platform/http-endpoint';
import { mediaSchema } from './media-document';
import { isMediaId } from './media-urls';

const NOT_FOUND_RESPONSE: HttpResponse = {
  status: 404,
  headers: { 'Content-Type': 'text/plain', 'Cache-Control': 'no-store' },
  body: 'Not found',
};

// `private` keeps a shared cache from serving an image after a moderator hides its parent.
const CACHE_CONTROL = 'private, max-age=31536000, immutable';

async function isParentVisible({ db }: ServerContext, parentPath: string): Promise<boolean> {
  const parent = await db.doc(parentPath).get();
  return parent.exists && parent.get('status') !== 'hidden';
}

export async function getMedia(mediaId: string, context: ServerContext): Promise<HttpResponse> {
  if (!isMediaId(mediaId)) return NOT_FOUND_RESPONSE;
  const media = parseDocument(mediaSchema, await context.db.doc(`media/${mediaId}`).get());
  if (!media) return NOT_FOUND_RESPONSE;
  if (media.parentPath !== null && !(await isParentVisible(context, media.parentPath))) {
    return NOT_FOUND_RESPONSE;
  }
  return {
    status: 200,
    headers: {
      'Content-Type': media.contentType,
      'Cache-Control': CACHE_CONTROL,
      'X-Robots-Tag': 'noindex',
    },
    body: media.bytes,
  };
}
