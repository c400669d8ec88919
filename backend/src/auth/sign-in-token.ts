import type { User } from '@quadhop/domain/accounts/user';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

/** The account gets no address or password, so no other sign-in provider can reach it. */
async function createAccountIfMissing(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.createUser({ uid });
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.hasCode('uid-already-exists'))) throw error;
  }
}

/** Returns a custom token. The claims are on the account, where a later change of role lands. */
export async function createSignInToken(
  auth: Auth,
  { id, isModerator }: Pick<User, 'id' | 'isModerator'>,
): Promise<string> {
  await createAccountIfMissing(auth, id);
  await auth.setCustomUserClaims(id, { isMember: true, isModerator });
  return auth.createCustomToken(id);
}
