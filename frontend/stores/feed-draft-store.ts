import { uploadedImageSchema } from '@quadhop/domain/hosting/image';
import * as z from 'zod';

import type { MemberStoreDefinition } from './member-session';

const postDraftSchema = z.object({
  /** Set by the first attempt to publish, so that a retry creates nothing twice. */
  postId: z.string().nullable(),
  text: z.string(),
  image: uploadedImageSchema.nullable(),
  eventId: z.string().nullable(),
  clubId: z.string().nullable(),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

export const EMPTY_POST_DRAFT: PostDraft = {
  postId: null,
  text: '',
  image: null,
  eventId: null,
  clubId: null,
};

/** The composer's content. It outlasts a failure, a closed composer and a restart. */
export const POST_DRAFT_STORE: MemberStoreDefinition<PostDraft> = {
  initialState: EMPTY_POST_DRAFT,
  persistence: { key: 'feed.draft', schema: postDraftSchema },
};
