import * as z from 'zod';

import { storedDateSchema } from '../schemas';

export const MAX_POST_LENGTH = 1000;

/** `posts/{id}`. It holds ids only, so a renamed author or club shows its new name on old posts. */
export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  clubId: z.string().nullable(),
  text: z.string(),
  imageUrl: z.string().nullable(),
  eventId: z.string().nullable(),
  status: z.enum(['visible', 'hidden']),
  createdAt: storedDateSchema,
});
export type Post = z.infer<typeof postSchema>;

export const postTextSchema = z.string().trim().max(MAX_POST_LENGTH);

/** A post needs text, an image or a linked event. */
export function hasPostContent(text: string, hasAttachment: boolean): boolean {
  return text.trim() !== '' || hasAttachment;
}
