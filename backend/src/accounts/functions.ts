import { deleteAccountContract } from '@quadhop/domain/accounts/contracts';
import { FUNCTIONS_REGION } from '@quadhop/domain/campus';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { defineMemberCallable } from '../platform/callable';
import { createServerContext } from '../platform/context';
import { deleteAccount as handleDeleteAccount } from './delete-account';
import { syncProfile } from './sync-profile';

export const mirrorProfile = onDocumentWritten(
  { document: 'users/{uid}', region: FUNCTIONS_REGION, retry: true },
  async ({ data, params }) => {
    if (data?.before.get('displayName') === data?.after.get('displayName')) return;
    await syncProfile(createServerContext(), params.uid);
  },
);

export const deleteAccount = defineMemberCallable(deleteAccountContract, handleDeleteAccount, {
  timeoutSeconds: 300,
});
