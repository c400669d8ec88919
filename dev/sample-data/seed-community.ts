import { computeTrending } from '@quadhop/backend/src/feed/compute-trending';
import type { ServerContext } from '@quadhop/backend/src/platform/context';
import { storeDocument } from '@quadhop/backend/src/testing/emulator-project';
import type { ModerationAction } from '@quadhop/domain/moderation/moderation-action';
import type { Report } from '@quadhop/domain/moderation/report';
import { buildPost, buildReport } from '@quadhop/domain/testing/community-builders';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';

import { renderPostImage } from './community/post-images';
import { SAMPLE_CLUBS } from './community/sample-clubs';
import { SAMPLE_POST_IDS, SAMPLE_POSTS } from './community/sample-posts';
import { SAMPLE_EVENT_IDS } from './sample-ids';

const CLUB_AGE_MS = 60 * DAY_MS;

const SAMPLE_REPORTS: Partial<Report>[] = [
  {
    targetId: SAMPLE_POST_IDS.ticketResale,
    reporterId: 'hana',
    reason: 'spam',
    details: 'Passes are free and can’t be transferred.',
  },
  { targetId: SAMPLE_POST_IDS.ticketResale, reporterId: 'wei', reason: 'spam' },
  { targetId: SAMPLE_POST_IDS.ticketResale, reporterId: 'carmen', reason: 'misleading' },
  { targetId: SAMPLE_POST_IDS.rumour, reporterId: 'farid', reason: 'misleading' },
  {
    targetType: 'event',
    targetId: SAMPLE_EVENT_IDS.filmScreening,
    reporterId: 'jonah',
    reason: 'other',
    details: 'Is amplified sound allowed on the Oval that late?',
  },
];

async function seedPosts(context: ServerContext): Promise<void> {
  for (const [index, { ageMinutes, image, ...fields }] of SAMPLE_POSTS.entries()) {
    const post = buildPost({
      id: `sample-post-${index}`,
      imageUrl: image ? await renderPostImage(image) : null,
      createdAt: addMilliseconds(context.now, -ageMinutes * MINUTE_MS),
      ...fields,
    });
    await storeDocument(context, 'posts', post);
  }
}

async function seedModeration(context: ServerContext): Promise<void> {
  for (const [index, fields] of SAMPLE_REPORTS.entries()) {
    const createdAt = addMilliseconds(context.now, -(index + 1) * HOUR_MS);
    const report = buildReport({ id: `sample-report-${index}`, createdAt, ...fields });
    await storeDocument(context, 'reports', report);
  }

  const actions: Pick<ModerationAction, 'decision' | 'targetType' | 'targetId' | 'clubName'>[] = [
    { decision: 'hide', targetType: 'post', targetId: SAMPLE_POST_IDS.hidden, clubName: null },
    ...SAMPLE_CLUBS.filter((club) => club.verified).map(
      ({ id, name }) =>
        ({ decision: 'verify', targetType: 'club', targetId: id, clubName: name }) as const,
    ),
  ];
  for (const [index, action] of actions.entries()) {
    await storeDocument<ModerationAction>(context, 'moderationActions', {
      id: `sample-action-${index}`,
      ...action,
      moderatorId: 'moderator',
      createdAt: addMilliseconds(context.now, -(index + 1) * 20 * HOUR_MS),
    });
  }
}

/** Stores clubs, posts and a moderation queue, then ranks the trending events. It needs the events. */
export async function seedCommunity(context: ServerContext): Promise<void> {
  const createdAt = addMilliseconds(context.now, -CLUB_AGE_MS);
  for (const club of SAMPLE_CLUBS) await storeDocument(context, 'clubs', { ...club, createdAt });
  await seedPosts(context);
  await seedModeration(context);
  await computeTrending(context);
}
