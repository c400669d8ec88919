import type { Post } from './post';

/**
 * Opening the feed reads at most 50 documents. Each post costs up to five: itself, its author, club
 * and event, and one result of the query for the member's hidden posts. Trending costs eleven.
 */
export const FIRST_PAGE_POST_COUNT = 7;

/** The part of the feed that the member reads: the newest `postCount` posts up to `endAt`. */
export interface FeedWindow {
  endAt: Date;
  postCount: number;
}

export interface FeedPosts {
  /** The posts in the window, newest first. */
  shownPosts: Post[];
  /** Posts after the window, newest first. They wait, so that nothing moves while it is read. */
  newPosts: Post[];
  hasOlderPosts: boolean;
}

export function createFeedWindow(endAt: Date): FeedWindow {
  return { endAt, postCount: FIRST_PAGE_POST_COUNT };
}

/** A larger query reads its earlier posts again. Doubling keeps the total below twice the count. */
export function extendFeedWindow(feedWindow: FeedWindow): FeedWindow {
  return { ...feedWindow, postCount: feedWindow.postCount * 2 };
}

/** Divides the results of the feed's queries, which can overlap, at the end of the window. */
export function selectFeedPosts(
  posts: Post[],
  { endAt, postCount }: FeedWindow,
  blockedUserIds: string[],
): FeedPosts {
  const uniquePosts = [...new Map(posts.map((post) => [post.id, post])).values()].sort(
    (first, second) => second.createdAt.getTime() - first.createdAt.getTime(),
  );
  const earlierPosts = uniquePosts.filter((post) => post.createdAt <= endAt);
  const isAllowed = (post: Post): boolean => !blockedUserIds.includes(post.authorId);
  return {
    shownPosts: earlierPosts.slice(0, postCount).filter(isAllowed),
    newPosts: uniquePosts.filter((post) => post.createdAt > endAt && isAllowed(post)),
    hasOlderPosts: earlierPosts.length >= postCount,
  };
}
