import type { requestClubVerificationContract } from '@quadhop/domain/clubs/contracts';
import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { DAY_MS } from '@quadhop/domain/time/durations';

import type { MemberContext } from '../platform/context';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { assertClubAdmin, updateClub } from './club-documents';

const REQUEST_LIMIT: RateLimit = { name: 'requestClubVerification', maxCount: 5, windowMs: DAY_MS };

export async function requestClubVerification(
  { clubId }: RequestOutput<typeof requestClubVerificationContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof requestClubVerificationContract>> {
  await consumeRateLimit(context, REQUEST_LIMIT, context.uid);
  await updateClub(context, clubId, (club) => {
    assertClubAdmin(club, context.uid);
    return club.verified ? club : { ...club, verificationRequest: 'pending' };
  });
  return {};
}
