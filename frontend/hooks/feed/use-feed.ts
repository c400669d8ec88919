import type { CampusEvent } from '@quadhop/domain/events/event';
import { canEventTrend } from '@quadhop/domain/feed/trending';
import { useMemo } from 'react';

import { getReferencedIds, TRENDING_QUERY } from '../../stores/feed-queries';
import {
  CLUB_REFERENCES,
  EVENT_REFERENCES,
  PROFILE_REFERENCES,
} from '../../stores/feed-references';
import { useLiveDocument } from '../use-live-data';
import { useFeedPosts, type FeedPostsState } from './use-feed-posts';
import type { PostDetails } from './use-post-details';
import { useReferences } from './use-references';

export interface Feed extends FeedPostsState {
  items: PostDetails[];
  trendingEvents: CampusEvent[];
  isTrendingLoading: boolean;
}

/** Returns the posts with their names and linked events, and the trending events. */
export function useFeed(now: Date): Feed {
  const feedPosts = useFeedPosts();
  const { posts, source } = feedPosts;
  const trending = useLiveDocument(TRENDING_QUERY, 'trending');

  // Saved posts are about to be replaced, so what they refer to is not worth a read.
  const referencedIds = useMemo(
    () =>
      getReferencedIds(
        source.isLive ? posts : [],
        trending.isLive ? (trending.data?.eventIds ?? []) : [],
      ),
    [source.isLive, posts, trending],
  );
  const profiles = useReferences(PROFILE_REFERENCES, referencedIds.profiles);
  const clubs = useReferences(CLUB_REFERENCES, referencedIds.clubs);
  const events = useReferences(EVENT_REFERENCES, referencedIds.events);

  const items = useMemo(
    () =>
      posts.map((post) => ({
        post,
        author: profiles.get(post.authorId),
        club: post.clubId === null ? null : clubs.get(post.clubId),
        event: post.eventId === null ? null : events.get(post.eventId),
      })),
    [posts, profiles, clubs, events],
  );

  const trendingIds = trending.data?.eventIds ?? [];
  const trendingEvents = trendingIds
    .flatMap((id) => events.get(id) ?? [])
    .filter((event) => canEventTrend(event, now));
  const isAwaitingEvents = !trending.isOffline && trendingIds.some((id) => !events.has(id));
  return {
    ...feedPosts,
    items,
    trendingEvents,
    isTrendingLoading: trendingEvents.length === 0 && (trending.isLoading || isAwaitingEvents),
  };
}
