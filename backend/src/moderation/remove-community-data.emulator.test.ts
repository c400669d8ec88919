import { buildClub, buildPost, buildReport } from '@quadhop/domain/testing/community-builders';
import { beforeEach, describe, expect, it } from 'vitest';

import { readField } from '../events/testing/hosting-fixtures';
import type { ServerContext } from '../platform/context';
import { createTestContext, storeDocument } from '../testing/emulator-project';
import { removeCommunityData } from './remove-community-data';

let context: ServerContext;

beforeEach(() => {
  context = createTestContext();
});

describe('removeCommunityData', () => {
  it('deletes only the member’s posts, hidden ones included', async () => {
    await storeDocument(context, 'posts', buildPost({ authorId: 'member', status: 'hidden' }));
    await storeDocument(context, 'posts', buildPost({ id: 'post-2', authorId: 'other' }));
    await removeCommunityData(context, 'member');
    expect(await readField(context, 'posts', 'authorId')).toEqual(['other']);
  });

  it('leaves a club to its other admins', async () => {
    await storeDocument(context, 'clubs', buildClub({ adminIds: ['member', 'other'] }));
    await removeCommunityData(context, 'member');
    expect(await readField(context, 'clubs', 'adminIds')).toEqual([['other']]);
  });

  it('keeps a report open without its reporter and their words', async () => {
    await storeDocument(context, 'reports', buildReport({ reporterId: 'member', details: 'Me' }));
    await removeCommunityData(context, 'member');
    const report = await context.db.doc('reports/report-1').get();
    expect(report.data()).toMatchObject({ reporterId: null, details: '', status: 'open' });
  });

  it('clears the moderator from the record', async () => {
    await storeDocument(context, 'moderationActions', { id: 'action-1', moderatorId: 'member' });
    await removeCommunityData(context, 'member');
    expect(await readField(context, 'moderationActions', 'moderatorId')).toEqual([null]);
  });
});
