import { AppError } from '@quadhop/domain/errors/app-error';
import type { Firestore, Query, WriteBatch } from 'firebase-admin/firestore';

import type { MemberContext, ServerContext } from '../platform/context';
import { parseDocument } from '../platform/documents';
import { retryOnConflict } from '../platform/retry-on-conflict';
import { mediaMetadataSchema, readMediaMetadata } from './media-document';
import { hasExtraImagePrefix, parseMediaId } from './media-urls';

const DELETE_BATCH_SIZE = 100;

/** The document that shows an image. */
export type ImageParentPath = `events/${string}` | `posts/${string}`;

export interface ImageChange {
  parentPath: ImageParentPath;
  /** The URLs that the parent holds before the write. Omit it for a new parent. */
  previousUrls?: (string | null)[];
  nextUrls: (string | null)[];
}

function getUrlDifference(urls: (string | null)[], excludedUrls: (string | null)[]): string[] {
  return [...new Set(urls)]
    .filter((url) => url !== null)
    .filter((url) => !excludedUrls.includes(url));
}

async function stageAttachment(
  { db, uid }: MemberContext,
  batch: WriteBatch,
  parentPath: ImageParentPath,
  url: string,
): Promise<void> {
  const mediaId = parseMediaId(url);
  if (mediaId === null) {
    if (hasExtraImagePrefix(url)) return;
    throw new AppError('imageUnavailable', 'the image URL is under no configured prefix');
  }
  const snapshot = await readMediaMetadata(db, mediaId);
  const media = parseDocument(mediaMetadataSchema, snapshot);
  const isAttachable = media?.uploaderId === uid && (media.parentPath ?? parentPath) === parentPath;
  if (!isAttachable) {
    throw new AppError(
      'imageUnavailable',
      `media ${mediaId} is not an unused upload of the caller`,
    );
  }
  const { ref, updateTime } = snapshot;
  batch.update(ref, { parentPath, expiresAt: null }, { lastUpdateTime: updateTime });
}

/**
 * Adds to `batch` the writes that attach the caller's new uploads and delete the replaced ones, or
 * throws `imageUnavailable`. Write the parent in the same batch, inside `retryOnConflict`.
 */
export async function stageImageChange(
  context: MemberContext,
  batch: WriteBatch,
  { parentPath, previousUrls = [], nextUrls }: ImageChange,
): Promise<void> {
  const addedUrls = getUrlDifference(nextUrls, previousUrls);
  await Promise.all(addedUrls.map((url) => stageAttachment(context, batch, parentPath, url)));
  for (const url of getUrlDifference(previousUrls, nextUrls)) {
    const mediaId = parseMediaId(url);
    if (mediaId !== null) batch.delete(context.db.doc(`media/${mediaId}`));
  }
}

/** The precondition keeps an image that was attached after the query matched it. */
async function deleteMatchingMedia(db: Firestore, query: Query): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await retryOnConflict(async () => {
      const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
      const batch = db.batch();
      for (const { ref, updateTime } of docs) batch.delete(ref, { lastUpdateTime: updateTime });
      if (docs.length > 0) await batch.commit();
      return docs.length;
    });
  } while (deletedCount === DELETE_BATCH_SIZE);
}

/** Deletes the images of an event or post. Call it before deleting the parent, so a retry finishes. */
export function removeAttachedImages(
  { db }: ServerContext,
  parentPath: ImageParentPath,
): Promise<void> {
  return deleteMatchingMedia(db, db.collection('media').where('parentPath', '==', parentPath));
}

/** Deletes the uploads of `uid` that nothing shows. */
export function removeUnusedImages({ db }: ServerContext, uid: string): Promise<void> {
  const uploads = db.collection('media').where('uploaderId', '==', uid);
  return deleteMatchingMedia(db, uploads.where('parentPath', '==', null));
}

/** Deletes the uploads that were not attached before their `expiresAt`. */
export function removeExpiredImages({ db, now }: ServerContext): Promise<void> {
  return deleteMatchingMedia(db, db.collection('media').where('expiresAt', '<=', now));
}
