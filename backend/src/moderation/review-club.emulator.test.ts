import type { Club } from '@quadhop/domain/clubs/club';
import type { ClubDecision } from '@quadhop/domain/moderation/moderation-action';
import { buildClub } from '@quadhop/domain/testing/community-builders';
import { beforeEach, describe, expect, it } from 'vitest';

import { readField } from '../events/testing/hosting-fixtures';
import type { MemberContext } from '../platform/context';
import { createTestContext, createTestMember, storeDocument } from '../testing/emulator-project';
import { reviewClub } from './review-club';

const PENDING: Partial<Club> = { verified: false, verificationRequest: 'pending' };

let moderator: MemberContext;

beforeEach(async () => {
  moderator = await createTestMember(createTestContext(), { id: 'moderator', isModerator: true });
});

function sendDecision(decision: ClubDecision): Promise<unknown> {
  return reviewClub({ clubId: 'club-1', decision, expectedName: 'Jazz Society' }, moderator);
}

describe('reviewClub', () => {
  it.each<[ClubDecision, Partial<Club>, Partial<Club>]>([
    ['verify', PENDING, { verified: true, verificationRequest: null }],
    ['decline', PENDING, { verified: false, verificationRequest: 'declined' }],
    ['withdraw', { verified: true }, { verified: false, verificationRequest: null }],
  ])('applies %s', async (decision, initialFields, expectedFields) => {
    await storeDocument(moderator, 'clubs', buildClub(initialFields));
    await sendDecision(decision);
    expect((await moderator.db.doc('clubs/club-1').get()).data()).toMatchObject(expectedFields);
  });

  it('records a repeated decision once, with the verified name', async () => {
    await storeDocument(moderator, 'clubs', buildClub(PENDING));
    await sendDecision('verify');
    await sendDecision('verify');
    expect(await readField(moderator, 'moderationActions', 'clubName')).toEqual(['Jazz Society']);
  });

  it('refuses a name that the moderator did not see', async () => {
    await storeDocument(moderator, 'clubs', buildClub({ ...PENDING, name: 'Office of the Dean' }));
    await expect(sendDecision('verify')).rejects.toMatchObject({ code: 'clubRenamed' });
  });

  it('refuses to verify a group that has no pending request', async () => {
    await storeDocument(moderator, 'clubs', buildClub({ verified: false }));
    await expect(sendDecision('verify')).rejects.toMatchObject({ code: 'noVerificationRequest' });
  });
});
