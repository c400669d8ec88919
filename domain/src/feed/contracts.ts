import * as z from 'zod';

import type { Contract } from '../contract';
import { imageUrlSchema } from '../hosting/image';
import { emptySchema, idSchema } from '../schemas';
import { hasPostContent, MAX_POST_LENGTH } from './post';

/** The client generates `postId`, so a retry or a double tap creates nothing twice. */
export const createPostContract = {
  name: 'createPost',
  requestSchema: z
    .object({
      postId: idSchema,
      text: z.string().trim().max(MAX_POST_LENGTH),
      imageUrl: imageUrlSchema.nullable().default(null),
      eventId: idSchema.nullable().default(null),
      clubId: idSchema.nullable().default(null),
    })
    .refine(hasPostContent, 'text, imageUrl and eventId are all empty'),
  responseSchema: emptySchema,
} satisfies Contract;

export const deletePostContract = {
  name: 'deletePost',
  requestSchema: z.object({ postId: idSchema }),
  responseSchema: emptySchema,
} satisfies Contract;
