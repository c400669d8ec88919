import {
  createFeedWindow,
  extendFeedWindow,
  selectFeedPosts,
  type FeedWindow,
} from '@quadhop/domain/feed/feed-window';
import type { Post } from '@quadhop/domain/feed/post';
import { useMemo, useState } from 'react';

import { getFeedQueries } from '../../stores/feed-queries';
import { useLiveQuery, type LiveData } from '../use-live-data';
import { useMember } from '../use-member';

export interface FeedPostsState {
  /** The main listener, for the loading, error and offline states. */
  source: LiveData<Post[]>;
  posts: Post[];
  /** Changes whenever new posts are put at the top. */
  endAt: FeedWindow['endAt'];
  hasNewPosts: boolean;
  hasOlderPosts: boolean;
  showNewPosts(): void;
  loadOlderPosts(): void;
}

export function useFeedPosts(): FeedPostsState {
  const { id: uid, blockedUserIds } = useMember();
  const [feedWindow, setFeedWindow] = useState(() => createFeedWindow(new Date()));
  const queries = getFeedQueries(feedWindow, uid);
  const source = useLiveQuery(queries.inWindow, 'posts');
  const laterPosts = useLiveQuery(queries.afterWindow, 'newPosts').data;
  const hiddenPosts = useLiveQuery(queries.ownHidden, 'hiddenPosts').data;

  const { shownPosts, newPosts, hasOlderPosts } = useMemo(() => {
    const posts = [source.data, laterPosts, hiddenPosts].flatMap((result) => result ?? []);
    return selectFeedPosts(posts, feedWindow, blockedUserIds);
  }, [source.data, laterPosts, hiddenPosts, feedWindow, blockedUserIds]);

  function showNewPosts(): void {
    if (newPosts[0]) setFeedWindow(createFeedWindow(newPosts[0].createdAt));
  }

  const isNothingShown = source.isLive && shownPosts.length === 0;
  if (isNothingShown || newPosts.some((post) => post.authorId === uid)) showNewPosts();

  function loadOlderPosts(): void {
    const isSettled = source.isLive || source.isOffline;
    if (hasOlderPosts && isSettled) setFeedWindow(extendFeedWindow(feedWindow));
  }

  // Blocked members can fill the window, which leaves nothing to scroll.
  if (isNothingShown && newPosts.length === 0) loadOlderPosts();

  return {
    source,
    posts: shownPosts,
    endAt: feedWindow.endAt,
    hasNewPosts: newPosts.length > 0,
    hasOlderPosts,
    showNewPosts,
    loadOlderPosts,
  };
}
