import type { completeOnboardingContract } from '@quadhop/domain/auth/contracts';
import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';

import type { MemberContext } from '../platform/context';

/** The role is set once. A repeated call, such as a retry, succeeds and changes nothing. */
export async function completeOnboarding(
  { displayName, role }: RequestOutput<typeof completeOnboardingContract>,
  { db, uid, user }: MemberContext,
): Promise<ResponseInput<typeof completeOnboardingContract>> {
  if (user.role === null) await db.doc(`users/${uid}`).update({ displayName, role });
  return {};
}
