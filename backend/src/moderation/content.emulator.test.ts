import type { ContentDecision } from '@quadhop/domain/moderation/moderation-action';
import type { ContentTarget } from '@quadhop/domain/moderation/report';
import { buildEvent } from '@quadhop/domain/testing/builders';
import { buildPost } from '@quadhop/domain/testing/community-builders';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  readEvent,
  readField,
  stubHostingEnvironment,
  uploadTestImage,
} from '../events/testing/hosting-fixtures';
import { getTrendingReference } from '../feed/compute-trending';
import { createPost } from '../feed/create-post';
import { getMedia } from '../media/get-media';
import type { MemberContext } from '../platform/context';
import { createTestContext, createTestMember, storeDocument } from '../testing/emulator-project';
import { moderateContent } from './moderate-content';
import { reportContent } from './report-content';

const POST: ContentTarget = { targetType: 'post', targetId: 'post-1' };
const EVENT: ContentTarget = { targetType: 'event', targetId: 'event-1' };

let moderator: MemberContext;
let reporter: MemberContext;

beforeEach(async () => {
  moderator = await createTestMember(createTestContext(), { id: 'moderator', isModerator: true });
  reporter = await createTestMember(moderator, { id: 'reporter' });
  await storeDocument(moderator, 'posts', buildPost());
});

function sendReport(target: ContentTarget): Promise<unknown> {
  return reportContent({ ...target, reason: 'spam', details: '' }, reporter);
}

function sendDecision(target: ContentTarget, decision: ContentDecision): Promise<unknown> {
  return moderateContent({ ...target, decision }, moderator);
}

describe('reportContent', () => {
  it('keeps one report per member and target', async () => {
    await sendReport(POST);
    await sendReport(POST);
    expect(await readField(moderator, 'reports', 'reporterId')).toEqual(['reporter']);
  });

  it('refuses a hidden event as if it did not exist', async () => {
    await storeDocument(moderator, 'events', buildEvent({ status: 'hidden' }));
    await expect(sendReport(EVENT)).rejects.toMatchObject({ code: 'eventNotFound' });
  });
});

describe('moderateContent', () => {
  it('hides a post and resolves its reports', async () => {
    await sendReport(POST);
    await sendDecision(POST, 'hide');
    expect(await readField(moderator, 'posts', 'status')).toEqual(['hidden']);
    expect(await readField(moderator, 'reports', 'status')).toEqual(['resolved']);
  });

  it('leaves the reports of other targets open', async () => {
    await storeDocument(moderator, 'events', buildEvent());
    await sendReport(EVENT);
    await sendDecision(POST, 'hide');
    expect(await readField(moderator, 'reports', 'status')).toEqual(['open']);
  });

  it('restores a hidden post', async () => {
    await sendDecision(POST, 'hide');
    await sendDecision(POST, 'restore');
    expect(await readField(moderator, 'posts', 'status')).toEqual(['visible']);
  });

  it('dismisses reports and leaves the post visible', async () => {
    await sendReport(POST);
    await sendDecision(POST, 'dismiss');
    expect(await readField(moderator, 'posts', 'status')).toEqual(['visible']);
    expect(await readField(moderator, 'reports', 'status')).toEqual(['resolved']);
  });

  it('dismisses the reports of a deleted post', async () => {
    await sendReport(POST);
    await moderator.db.doc('posts/post-1').delete();
    await sendDecision(POST, 'dismiss');
    expect(await readField(moderator, 'reports', 'status')).toEqual(['resolved']);
  });

  it('records the moderator once for a repeated decision', async () => {
    await sendDecision(POST, 'hide');
    await sendDecision(POST, 'hide');
    expect(await readField(moderator, 'moderationActions', 'moderatorId')).toEqual(['moderator']);
  });

  it.each(['published', 'cancelled'] as const)(
    'returns a hidden event to its %s status',
    async (status) => {
      await storeDocument(moderator, 'events', buildEvent({ status }));
      await sendDecision(EVENT, 'hide');
      expect(await readEvent(moderator)).toMatchObject({ status: 'hidden' });
      await sendDecision(EVENT, 'restore');
      expect(await readEvent(moderator)).toMatchObject({ status, restoredStatus: null });
    },
  );

  it('removes a hidden event from trending at once', async () => {
    await storeDocument(moderator, 'events', buildEvent());
    await getTrendingReference(moderator.db).set({ eventIds: ['event-1', 'event-2'] });
    await sendDecision(EVENT, 'hide');
    expect(await readField(moderator, 'trending', 'eventIds')).toEqual([['event-2']]);
  });

  it('stops getMedia from serving the image of a hidden post', async () => {
    stubHostingEnvironment();
    const imageUrl = await uploadTestImage(reporter);
    await createPost(
      { postId: 'photo', text: '', imageUrl, eventId: null, clubId: null },
      reporter,
    );
    await sendDecision({ targetType: 'post', targetId: 'photo' }, 'hide');
    const mediaId = imageUrl.slice(imageUrl.lastIndexOf('/') + 1);
    expect(await getMedia(mediaId, reporter)).toMatchObject({ status: 404 });
  });
});
