import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import { postSchema, type Post } from '@quadhop/domain/feed/post';
import type { moderateContentContract } from '@quadhop/domain/moderation/contracts';
import { FieldValue, type DocumentData, type DocumentSnapshot } from 'firebase-admin/firestore';

import { getTrendingReference } from '../feed/compute-trending';
import type { MemberContext } from '../platform/context';
import { parseDocument } from '../platform/documents';
import { createTargetNotFoundError, getTargetReference } from './content-target';
import { recordAction } from './record-action';

type ModerateContentRequest = RequestOutput<typeof moderateContentContract>;

function getPostUpdate(post: Post, shouldHide: boolean): Partial<Post> | null {
  const status = shouldHide ? 'hidden' : 'visible';
  return post.status === status ? null : { status };
}

function getEventUpdate(event: CampusEvent, shouldHide: boolean): Partial<CampusEvent> | null {
  if (event.status === 'draft') return null;
  if (event.status !== 'hidden') {
    return shouldHide ? { status: 'hidden', restoredStatus: event.status } : null;
  }
  return shouldHide ? null : { status: event.restoredStatus ?? 'published', restoredStatus: null };
}

/** Returns the fields that the decision changes, or null when it changes none. */
function getTargetUpdate(
  request: ModerateContentRequest,
  snapshot: DocumentSnapshot,
): DocumentData | null {
  if (request.decision === 'dismiss') return null;
  const shouldHide = request.decision === 'hide';
  if (request.targetType === 'post') {
    const post = parseDocument(postSchema, snapshot);
    if (post) return getPostUpdate(post, shouldHide);
  } else {
    const event = parseDocument(eventSchema, snapshot);
    if (event) return getEventUpdate(event, shouldHide);
  }
  throw createTargetNotFoundError(request);
}

/** Applies the decision and resolves the target's open reports. A repeat records nothing. */
export async function moderateContent(
  request: ModerateContentRequest,
  context: MemberContext,
): Promise<ResponseInput<typeof moderateContentContract>> {
  const { db } = context;
  const { targetType, targetId, decision } = request;
  const reference = getTargetReference(db, request);
  const openReportsQuery = db
    .collection('reports')
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId)
    .where('status', '==', 'open');

  await db.runTransaction(async (transaction) => {
    const update = getTargetUpdate(request, await transaction.get(reference));
    const openReports = await transaction.get(openReportsQuery);
    if (!update && openReports.empty) return;

    if (update) transaction.update(reference, update);
    for (const report of openReports.docs) transaction.update(report.ref, { status: 'resolved' });
    if (targetType === 'event' && decision === 'hide') {
      const eventIds = FieldValue.arrayRemove(targetId);
      transaction.set(getTrendingReference(db), { eventIds }, { merge: true });
    }
    recordAction(transaction, context, { ...request, clubName: null });
  });
  return {};
}
