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

/** What the author chooses in the composer. */
export type PostContent = Pick<Post, 'text' | 'imageUrl' | 'eventId' | 'clubId'>;

export function hasPostContent({ text, imageUrl, eventId }: PostContent): boolean {
  return text.trim() !== '' || imageUrl !== null || eventId !== null;
}
