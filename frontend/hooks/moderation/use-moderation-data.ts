import { clubSchema, type Club } from '@quadhop/domain/clubs/club';
import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import { postSchema, type Post } from '@quadhop/domain/feed/post';
import {
  moderationActionSchema,
  type ModerationAction,
} from '@quadhop/domain/moderation/moderation-action';
import { reportSchema, type ContentTarget, type Report } from '@quadhop/domain/moderation/report';

import type { DocumentQuery } from '../../services/database';
import { getPostsQuery } from '../../stores/feed-queries';
import { useLiveDocument, useLiveQuery, type LiveData } from '../use-live-data';

// None of these has a cache key: reports and hidden content are never stored on the phone.

const OPEN_REPORT_LIMIT = 200;
const HISTORY_LIMIT = 100;

/** Returns the oldest open reports. Later ones follow as these are resolved. */
export function useOpenReports(): LiveData<Report[]> {
  return useLiveQuery({
    collection: 'reports',
    schema: reportSchema,
    where: [['status', '==', 'open']],
    orderBy: [['createdAt', 'asc']],
    limit: OPEN_REPORT_LIMIT,
  });
}

export function useVerificationRequests(): LiveData<Club[]> {
  return useLiveQuery({
    collection: 'clubs',
    schema: clubSchema,
    where: [['verificationRequest', '==', 'pending']],
  });
}

export function useHiddenPosts(): LiveData<Post[]> {
  return useLiveQuery(getPostsQuery([['status', '==', 'hidden']], HISTORY_LIMIT));
}

export function useHiddenEvents(): LiveData<CampusEvent[]> {
  return useLiveQuery({
    collection: 'events',
    schema: eventSchema,
    where: [['status', '==', 'hidden']],
    orderBy: [['startAt', 'desc']],
    limit: HISTORY_LIMIT,
  });
}

export function useModerationRecord(): LiveData<ModerationAction[]> {
  return useLiveQuery({
    collection: 'moderationActions',
    schema: moderationActionSchema,
    orderBy: [['createdAt', 'desc']],
    limit: HISTORY_LIMIT,
  });
}

/** A reported post or event. It is undefined until it loads, and null when it is deleted. */
export type ModeratedContent = Post | CampusEvent | null | undefined;

export function useModeratedContent({ targetType, targetId: id }: ContentTarget): ModeratedContent {
  const query: DocumentQuery<Post | CampusEvent> =
    targetType === 'post'
      ? { collection: 'posts', id, schema: postSchema }
      : { collection: 'events', id, schema: eventSchema };
  return useLiveDocument(query).data;
}
