import * as z from 'zod';

export const MAX_IMAGE_BYTE_COUNT = 700_000;

/** A URL from `MediaStore`. The server also checks it against its configured prefixes. */
export const imageUrlSchema = z.string().max(2048).regex(/^\S+$/);

/** The two renditions of one picked image. */
export const uploadedImageSchema = z.object({ url: imageUrlSchema, thumbnailUrl: imageUrlSchema });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;
