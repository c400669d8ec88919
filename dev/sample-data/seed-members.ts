import type { ServerContext } from '@quadhop/backend/src/platform/context';
import { storeDocument } from '@quadhop/backend/src/testing/emulator-project';
import { createUser } from '@quadhop/domain/accounts/user';

import { waitUntil } from '../wait-until';
import { createSampleMember, TEST_LOGINS, type SampleMember } from './test-logins';

export const OTHER_MEMBERS = [
  createSampleMember('amara', 'Amara Nwosu', 'student'),
  createSampleMember('ben', 'Ben Takahashi', 'student'),
  createSampleMember('carmen', 'Carmen Ibarra', 'staff'),
  createSampleMember('farid', 'Farid Haddad', 'student'),
  createSampleMember('hana', 'Hana Kim', 'student'),
  createSampleMember('jonah', 'Jonah Feld', 'affiliate'),
  createSampleMember('leilani', 'Leilani Kealoha', 'student'),
  createSampleMember('wei', 'Wei Zhang', 'student'),
];

/** Stores onboarded members. `verifyCode` creates each one's Auth account at the first sign-in. */
export async function seedMembers(context: ServerContext): Promise<void> {
  const members: SampleMember[] = [...Object.values(TEST_LOGINS), ...OTHER_MEMBERS];
  for (const { uid, email, displayName, role, isModerator } of members) {
    const user = { ...createUser(uid, email, context.now), displayName, role, isModerator };
    await storeDocument(context, 'users', user);
    // One at a time, because the emulator starts a process for each concurrent trigger call.
    await waitUntil(
      `the trigger writes profiles/${uid}`,
      async () => (await context.db.doc(`profiles/${uid}`).get()).exists,
    );
  }
}
