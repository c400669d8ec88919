import { profileSchema, type Profile } from '@quadhop/domain/accounts/user';
import type { Club } from '@quadhop/domain/clubs/club';
import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import type { Post } from '@quadhop/domain/feed/post';

import { useClub } from '../use-directory';
import { useLiveDocument } from '../use-live-data';

/** A post and what it refers to. Each is undefined until it loads, and null when there is none. */
export interface PostDetails {
  post: Post;
  author: Profile | null | undefined;
  club: Club | null | undefined;
  event: CampusEvent | null | undefined;
}

/** For a post outside the feed, which needs no offline copy. */
export function usePostDetails(post: Post): PostDetails {
  const { authorId, clubId, eventId } = post;
  const author = useLiveDocument({ collection: 'profiles', id: authorId, schema: profileSchema });
  const club = useClub(clubId);
  const event = useLiveDocument(
    eventId === null ? null : { collection: 'events', id: eventId, schema: eventSchema },
  );
  return {
    post,
    author: author.data,
    club: clubId === null ? null : club.data,
    event: eventId === null ? null : event.data,
  };
}
