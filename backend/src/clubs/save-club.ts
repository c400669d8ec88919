import { applyClubDetails, clubSchema, UNVERIFIED, type Club } from '@quadhop/domain/clubs/club';
import type { saveClubContract } from '@quadhop/domain/clubs/contracts';
import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { DAY_MS } from '@quadhop/domain/time/durations';

import type { MemberContext } from '../platform/context';
import { getDocumentData, parseDocument } from '../platform/documents';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { assertClubAdmin } from './club-documents';

export const SAVE_CLUB_LIMIT: RateLimit = { name: 'saveClub', maxCount: 20, windowMs: DAY_MS };

export async function saveClub(
  { clubId, ...details }: RequestOutput<typeof saveClubContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof saveClubContract>> {
  const { db, uid, now } = context;
  await consumeRateLimit(context, SAVE_CLUB_LIMIT, uid);

  const reference = db.doc(`clubs/${clubId}`);
  const newClub: Club = { id: clubId, ...details, ...UNVERIFIED, adminIds: [uid], createdAt: now };
  await db.runTransaction(async (transaction) => {
    const club = parseDocument(clubSchema, await transaction.get(reference)) ?? newClub;
    assertClubAdmin(club, uid);
    transaction.set(reference, getDocumentData(applyClubDetails(club, details)));
  });
  return {};
}
