import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';
import type { createPostContract } from '@quadhop/domain/feed/contracts';
import { postSchema, type Post, type PostContent } from '@quadhop/domain/feed/post';
import { HOUR_MS } from '@quadhop/domain/time/durations';

import { getAdministeredClub } from '../clubs/club-documents';
import { stageImageChange } from '../media/attachments';
import type { MemberContext } from '../platform/context';
import { getDocumentData, parseDocument } from '../platform/documents';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { retryOnConflict } from '../platform/retry-on-conflict';
import { assertPostAuthor } from './post-access';

export const POST_LIMIT: RateLimit = { name: 'createPost', maxCount: 20, windowMs: HOUR_MS };
const CONTENT_FIELDS = ['text', 'imageUrl', 'eventId', 'clubId'] as const;

/** A post cannot be edited, so a repeated id is accepted only as a retry of the same request. */
function assertIsRetry(storedPost: Post, content: PostContent, uid: string): void {
  assertPostAuthor(storedPost, uid);
  if (CONTENT_FIELDS.every((field) => storedPost[field] === content[field])) return;
  throw new AppError('postAlreadyPublished', `post ${storedPost.id} exists with other content`);
}

async function assertEventPublished({ db }: MemberContext, eventId: string): Promise<void> {
  const snapshot = await db.doc(`events/${eventId}`).get();
  if (snapshot.get('status') === 'published') return;
  throw new AppError('eventNotFound', `event ${eventId} does not exist or is not published`);
}

export async function createPost(
  { postId, ...content }: RequestOutput<typeof createPostContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof createPostContract>> {
  const { db, uid, now } = context;
  await consumeRateLimit(context, POST_LIMIT, uid);

  const post: Post = { id: postId, authorId: uid, ...content, status: 'visible', createdAt: now };
  const parentPath = `posts/${postId}` as const;
  await retryOnConflict(async () => {
    const storedPost = parseDocument(postSchema, await db.doc(parentPath).get());
    if (storedPost) return assertIsRetry(storedPost, content, uid);

    if (post.clubId) await getAdministeredClub(context, post.clubId);
    if (post.eventId) await assertEventPublished(context, post.eventId);
    const batch = db.batch().create(db.doc(parentPath), getDocumentData(post));
    await stageImageChange(context, batch, { parentPath, nextUrls: [post.imageUrl] });
    await batch.commit();
  });
  return {};
}
