import type { FeedWindow } from '@quadhop/domain/feed/feed-window';
import { postSchema, type Post } from '@quadhop/domain/feed/post';
import {
  TRENDING_COLLECTION,
  TRENDING_DOCUMENT_ID,
  trendingSchema,
  type Trending,
} from '@quadhop/domain/feed/trending';

import type { CollectionQuery, DocumentQuery } from '../services/database';

/** More than one, so that a blocked member's post does not mask the others. */
const NEW_POST_LIMIT = 3;

export const TRENDING_QUERY: DocumentQuery<Trending> = {
  collection: TRENDING_COLLECTION,
  id: TRENDING_DOCUMENT_ID,
  schema: trendingSchema,
};

export function getPostsQuery(
  where: CollectionQuery<Post>['where'],
  limit: number,
): CollectionQuery<Post> {
  const orderBy: CollectionQuery<Post>['orderBy'] = [['createdAt', 'desc']];
  return { collection: 'posts', schema: postSchema, where, orderBy, limit };
}

export function getFeedQueries(
  { endAt, postCount }: FeedWindow,
  uid: string,
): Record<'inWindow' | 'afterWindow' | 'ownHidden', CollectionQuery<Post>> {
  return {
    inWindow: getPostsQuery(
      [
        ['status', '==', 'visible'],
        ['createdAt', '<=', endAt],
      ],
      postCount,
    ),
    afterWindow: getPostsQuery(
      [
        ['status', '==', 'visible'],
        ['createdAt', '>', endAt],
      ],
      NEW_POST_LIMIT,
    ),
    ownHidden: getPostsQuery(
      [
        ['status', '==', 'hidden'],
        ['authorId', '==', uid],
      ],
      postCount,
    ),
  };
}

/** Returns the documents that the feed reads besides its posts. An id can repeat. */
export function getReferencedIds(
  posts: Post[],
  trendingEventIds: string[],
): Record<'profiles' | 'clubs' | 'events', string[]> {
  return {
    profiles: posts.map((post) => post.authorId),
    clubs: posts.flatMap((post) => post.clubId ?? []),
    events: [...trendingEventIds, ...posts.flatMap((post) => post.eventId ?? [])],
  };
}
