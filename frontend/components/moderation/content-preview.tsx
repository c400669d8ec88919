import type { CampusEvent } from '@quadhop/domain/events/event';
import { UNKNOWN_MEMBER_NAME } from '@quadhop/domain/feed/byline';
import type { Post } from '@quadhop/domain/feed/post';
import type { ReactElement } from 'react';

import { usePostDetails } from '../../hooks/feed/use-post-details';
import type { ModeratedContent } from '../../hooks/moderation/use-moderation-data';
import { useDisplayName } from '../../hooks/use-directory';
import { useNow } from '../../hooks/use-now';
import { LinkedEvent, UnavailableContent } from '../feed/linked-event';
import { BylineSkeleton } from '../feed/post-byline';
import { HiddenTag, PostContent } from '../feed/post-content';
import { AppText } from '../ui/app-text';

function PostPreview({ post }: { post: Post }): ReactElement {
  return <PostContent {...usePostDetails(post)} now={useNow()} />;
}

function EventPreview({ event }: { event: CampusEvent }): ReactElement {
  const hostName = useDisplayName(event.hostId) ?? UNKNOWN_MEMBER_NAME;
  return (
    <>
      <LinkedEvent event={event} now={useNow()} />
      {event.status === 'hidden' && <HiddenTag />}
      <AppText variant="label">
        {event.sourceName ? `Imported from ${event.sourceName}` : `Hosted by ${hostName}`}
      </AppText>
      {event.description !== '' && <AppText numberOfLines={6}>{event.description}</AppText>}
    </>
  );
}

/** The post or event that a moderator decides on. */
export function ContentPreview({ content }: { content: ModeratedContent }): ReactElement {
  if (content === undefined) return <BylineSkeleton />;
  if (content === null) return <UnavailableContent message="This has been deleted." />;
  return 'authorId' in content ? <PostPreview post={content} /> : <EventPreview event={content} />;
}
