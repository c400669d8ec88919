import { isClubAdmin, MAX_CLUB_ADMIN_COUNT, removeAdmin } from '@quadhop/domain/clubs/club';
import type {
  addClubAdminContract,
  removeClubAdminContract,
} from '@quadhop/domain/clubs/contracts';
import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';
import { DAY_MS } from '@quadhop/domain/time/durations';

import type { MemberContext } from '../platform/context';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { assertClubAdmin, getAdministeredClub, updateClub } from './club-documents';
import { findUserByEmail } from '../accounts/find-user-by-email';

/** It counts misses too, because each call reveals whether an address belongs to a member. */
const ADD_ADMIN_LIMIT: RateLimit = { name: 'addClubAdmin', maxCount: 30, windowMs: DAY_MS };

export async function addClubAdmin(
  { clubId, email }: RequestOutput<typeof addClubAdminContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof addClubAdminContract>> {
  await getAdministeredClub(context, clubId);
  await consumeRateLimit(context, ADD_ADMIN_LIMIT, context.uid);

  const user = await findUserByEmail(context, email);
  // A member who blocked the caller gets the same refusal, so it does not reveal the block.
  if (!user?.displayName || user.blockedUserIds.includes(context.uid)) {
    throw new AppError('clubAdminNotFound', 'no eligible member has the e-mail address');
  }
  await updateClub(context, clubId, (club) => {
    assertClubAdmin(club, context.uid);
    if (isClubAdmin(club, user.id)) return club;
    if (club.adminIds.length >= MAX_CLUB_ADMIN_COUNT) {
      throw new AppError('tooManyClubAdmins', `club ${clubId} has ${club.adminIds.length} admins`);
    }
    return { ...club, adminIds: [...club.adminIds, user.id] };
  });
  return {};
}

export async function removeClubAdmin(
  { clubId, adminId }: RequestOutput<typeof removeClubAdminContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof removeClubAdminContract>> {
  await updateClub(context, clubId, (club) => {
    // Leaving needs no role, so that a retry after a lost response succeeds.
    if (adminId !== context.uid) assertClubAdmin(club, context.uid);
    return removeAdmin(club, adminId);
  });
  return {};
}
