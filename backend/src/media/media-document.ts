import { storedDateSchema } from '@quadhop/domain/schemas';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

/** `media/{id}`, without its `bytes`. */
export const mediaMetadataSchema = z.object({
  /** Null after the uploader deletes their account. */
  uploaderId: z.string().nullable(),
  /** The path of the event or post that shows the image, or null before it is attached. */
  parentPath: z.string().nullable(),
  /** When `removeAbandonedMedia` deletes the image. Null once it is attached. */
  expiresAt: storedDateSchema.nullable(),
});

export const mediaSchema = mediaMetadataSchema.extend({
  contentType: z.string(),
  bytes: z.instanceof(Buffer),
});
export type Media = z.infer<typeof mediaSchema>;

/** Reads a media document without transferring its bytes. */
export async function readMediaMetadata(db: Firestore, mediaId: string): Promise<DocumentSnapshot> {
  const fieldMask = Object.keys(mediaMetadataSchema.shape);
  const [snapshot] = await db.getAll(db.doc(`media/${mediaId}`), { fieldMask });
  if (!snapshot) throw new Error(`getAll returned no snapshot for media ${mediaId}`);
  return snapshot;
}
