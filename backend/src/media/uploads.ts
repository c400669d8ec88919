import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';
import type { deleteMediaContract, uploadMediaContract } from '@quadhop/domain/hosting/contracts';
import { MAX_IMAGE_BYTE_COUNT } from '@quadhop/domain/hosting/image';
import { addMilliseconds, DAY_MS } from '@quadhop/domain/time/durations';

import type { MemberContext } from '../platform/context';
import { parseDocument } from '../platform/documents';
import { getSha256 } from '../platform/hash';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { retryOnConflict } from '../platform/retry-on-conflict';
import { detectImageType } from './image-type';
import { mediaMetadataSchema, readMediaMetadata, type Media } from './media-document';
import { getMediaUrl, parseMediaId } from './media-urls';

/** A picked image is two uploads: the image and its thumbnail. */
export const UPLOAD_RATE_LIMIT: RateLimit = { name: 'uploadMedia', maxCount: 80, windowMs: DAY_MS };

/** Long enough for an unfinished form to keep its flyer. */
export const UNATTACHED_RETENTION_MS = 7 * DAY_MS;

export async function uploadMedia(
  { uploadId, base64 }: RequestOutput<typeof uploadMediaContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof uploadMediaContract>> {
  const { db, uid, now } = context;
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > MAX_IMAGE_BYTE_COUNT) {
    throw new AppError('imageTooLarge', `${bytes.length} bytes exceed ${MAX_IMAGE_BYTE_COUNT}`);
  }
  const contentType = detectImageType(bytes);
  if (!contentType) throw new AppError('imageTypeUnsupported', 'the file is not JPEG, PNG or WebP');
  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, uid);

  // The id covers the content, so the bytes behind a URL never change and may be cached forever.
  const mediaId = getSha256(`${uid}/${uploadId}/${getSha256(bytes)}`);
  const expiresAt = addMilliseconds(now, UNATTACHED_RETENTION_MS);
  const media: Media = { uploaderId: uid, parentPath: null, expiresAt, contentType, bytes };
  await retryOnConflict(async () => {
    const snapshot = await readMediaMetadata(db, mediaId);
    if (!snapshot.exists) await snapshot.ref.create(media);
  });
  return { url: getMediaUrl(mediaId) };
}

/** Deletes an unused upload. An attached image stays until its event or post releases it. */
export async function deleteMedia(
  { url }: RequestOutput<typeof deleteMediaContract>,
  { db, uid }: MemberContext,
): Promise<ResponseInput<typeof deleteMediaContract>> {
  const mediaId = parseMediaId(url);
  if (mediaId === null) return {};
  await retryOnConflict(async () => {
    const snapshot = await readMediaMetadata(db, mediaId);
    const media = parseDocument(mediaMetadataSchema, snapshot);
    if (!media) return;
    if (media.uploaderId !== uid) {
      throw new AppError('permissionDenied', `the caller did not upload media ${mediaId}`);
    }
    if (media.parentPath === null)
      await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
  });
  return {};
}
