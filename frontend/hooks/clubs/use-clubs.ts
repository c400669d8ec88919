import { clubSchema, type Club } from '@quadhop/domain/clubs/club';
import type { Post } from '@quadhop/domain/feed/post';

import { getPostsQuery } from '../../stores/feed-queries';
import { useLiveQuery, type LiveData } from '../use-live-data';
import { useMember } from '../use-member';

const RECENT_POST_COUNT = 5;

/** Returns the groups and clubs that the member administers. */
export function useMyClubs(): LiveData<Club[]> {
  const { id: uid } = useMember();
  return useLiveQuery(
    {
      collection: 'clubs',
      schema: clubSchema,
      where: [['adminIds', 'array-contains', uid]],
      orderBy: [['name', 'asc']],
    },
    'myClubs',
  );
}

export function useVerifiedClubs(): LiveData<Club[]> {
  return useLiveQuery(
    {
      collection: 'clubs',
      schema: clubSchema,
      where: [['verified', '==', true]],
      orderBy: [['name', 'asc']],
    },
    'verifiedClubs',
  );
}

export function useRecentClubPosts(clubId: string): Post[] {
  const { blockedUserIds } = useMember();
  const posts = useLiveQuery(
    getPostsQuery(
      [
        ['status', '==', 'visible'],
        ['clubId', '==', clubId],
      ],
      RECENT_POST_COUNT,
    ),
  );
  return (posts.data ?? []).filter((post) => !blockedUserIds.includes(post.authorId));
}
