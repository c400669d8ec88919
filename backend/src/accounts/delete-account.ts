import type { deleteAccountContract } from '@quadhop/domain/accounts/contracts';
import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { passSchema } from '@quadhop/domain/passes/pass';
import { FieldValue } from 'firebase-admin/firestore';

import { getCodeReference } from '../auth/stored-code';
import { removeCommunityData } from '../moderation/remove-community-data';
import { deletePass } from '../passes/delete-pass';
import { readPassDocuments } from '../passes/pass-documents';
import type { MemberContext } from '../platform/context';
import { parseDocuments } from '../platform/documents';
import { retryOnConflict } from '../platform/retry-on-conflict';
import { removeHostingData } from './remove-hosting-data';
import { writeMatches } from './write-matches';

async function removePasses(context: MemberContext): Promise<void> {
  const { db, uid } = context;
  const snapshot = await db.collection('passes').where('userId', '==', uid).get();
  await Promise.all(
    parseDocuments(passSchema, snapshot).map(({ eventId }) =>
      retryOnConflict(async () =>
        deletePass(context, await readPassDocuments(context, eventId, uid)),
      ),
    ),
  );
}

function removeFromBlockLists({ db, uid }: MemberContext): Promise<void> {
  const blockingUsers = db.collection('users').where('blockedUserIds', 'array-contains', uid);
  return writeMatches(blockingUsers, (batch, { ref }) =>
    batch.update(ref, { blockedUserIds: FieldValue.arrayRemove(uid) }),
  );
}

/**
 * `users/{uid}` goes last of all: while it exists, the member can sign in and call this function
 * again, even without an Auth user. Unlike `deleteUser`, `deleteUsers` accepts a missing uid.
 */
async function removeIdentity({ auth, db, uid, user }: MemberContext): Promise<void> {
  const { errors } = await auth.deleteUsers([uid]);
  if (errors[0]) throw errors[0].error;
  await db
    .batch()
    .delete(getCodeReference(db, user.email))
    .delete(db.doc(`assistantUsage/${uid}`))
    .delete(db.doc(`profiles/${uid}`))
    .delete(db.doc(`users/${uid}`))
    .commit();
}

/** Deletes the caller's account. Every step is idempotent, so a retry finishes an interrupted call. */
export async function deleteAccount(
  _request: RequestOutput<typeof deleteAccountContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof deleteAccountContract>> {
  await removePasses(context);
  await removeCommunityData(context, context.uid);
  await removeHostingData(context, context.uid);
  await removeFromBlockLists(context);
  await removeIdentity(context);
  return {};
}
