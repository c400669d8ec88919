import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import type { deletePostContract } from '@quadhop/domain/feed/contracts';
import { postSchema } from '@quadhop/domain/feed/post';

import { removeAttachedImages } from '../media/attachments';
import type { MemberContext, ServerContext } from '../platform/context';
import { parseDocument } from '../platform/documents';
import { assertPostAuthor } from './post-access';

/** The image goes first, so that a retry after an interruption still finds the post. */
export async function removePost(context: ServerContext, postId: string): Promise<void> {
  await removeAttachedImages(context, `posts/${postId}`);
  await context.db.doc(`posts/${postId}`).delete();
}

/** Deletes the caller's post. Without a post it does nothing, so a retry is safe. */
export async function deletePost(
  { postId }: RequestOutput<typeof deletePostContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof deletePostContract>> {
  const post = parseDocument(postSchema, await context.db.doc(`posts/${postId}`).get());
  if (!post) return {};
  assertPostAuthor(post, context.uid);
  await removePost(context, postId);
  return {};
}
