import { userSchema } from '@quadhop/domain/accounts/user';

import type { ServerContext } from '../platform/context';
import { parseDocument } from '../platform/documents';

/**
 * Makes `profiles/{uid}` match the current `users/{uid}`. Trigger events arrive late, repeated and
 * out of order, so it reads the user in a transaction and never copies from an event's payload.
 */
export async function syncProfile({ db }: ServerContext, uid: string): Promise<void> {
  const profileReference = db.doc(`profiles/${uid}`);
  await db.runTransaction(async (transaction) => {
    const user = parseDocument(userSchema, await transaction.get(db.doc(`users/${uid}`)));
    if (user?.displayName) transaction.set(profileReference, { displayName: user.displayName });
    else transaction.delete(profileReference);
  });
}
