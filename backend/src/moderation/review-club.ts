import { UNVERIFIED, type Club, type Verification } from '@quadhop/domain/clubs/club';
import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';
import type { reviewClubContract } from '@quadhop/domain/moderation/contracts';
import type { ClubDecision } from '@quadhop/domain/moderation/moderation-action';

import { parseClub } from '../clubs/club-documents';
import type { MemberContext } from '../platform/context';
import { recordAction } from './record-action';

const VERIFICATION_BY_DECISION: Record<ClubDecision, Verification> = {
  verify: { verified: true, verificationRequest: null },
  decline: { verified: false, verificationRequest: 'declined' },
  withdraw: UNVERIFIED,
};

function isDecisionInEffect(club: Club, decision: ClubDecision): boolean {
  if (decision === 'verify') return club.verified;
  if (decision === 'withdraw') return !club.verified;
  return club.verificationRequest === 'declined';
}

export async function reviewClub(
  { clubId, decision, expectedName }: RequestOutput<typeof reviewClubContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof reviewClubContract>> {
  const reference = context.db.doc(`clubs/${clubId}`);
  await context.db.runTransaction(async (transaction) => {
    const club = parseClub(await transaction.get(reference));
    if (isDecisionInEffect(club, decision)) return;
    if (club.name !== expectedName) {
      throw new AppError('clubRenamed', `the name of club ${clubId} differs from expectedName`);
    }
    if (decision !== 'withdraw' && club.verificationRequest !== 'pending') {
      throw new AppError('noVerificationRequest', `club ${clubId} has no pending request`);
    }
    transaction.update(reference, VERIFICATION_BY_DECISION[decision]);
    recordAction(transaction, context, {
      decision,
      targetType: 'club',
      targetId: clubId,
      clubName: club.name,
    });
  });
  return {};
}
