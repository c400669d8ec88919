import { findUserByEmail } from '../accounts/find-user-by-email';
import type { ServerContext } from '../platform/context';

/** Rules and functions read `users/{uid}`, so the change applies to the member's next call. */
export async function setModerator(
  context: ServerContext,
  email: string,
  isModerator: boolean,
): Promise<void> {
  const user = await findUserByEmail(context, email);
  if (!user) throw new Error(`no member has the e-mail address ${email}`);
  await context.db.doc(`users/${user.id}`).update({ isModerator });

  const { users } = await context.auth.getUsers([{ uid: user.id }]);
  for (const { uid, customClaims } of users) {
    await context.auth.setCustomUserClaims(uid, { ...customClaims, isModerator });
  }
}
