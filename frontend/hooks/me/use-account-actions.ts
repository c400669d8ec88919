import { deleteAccountContract } from '@quadhop/domain/accounts/contracts';

import { requestConfirmation, showToast } from '../../stores/overlay-store';
import { useAction, type Action } from '../use-action';
import { useSessionUser, useUpdateMember } from '../use-member';
import { useServices } from '../use-services';

/** Returns a function that asks, then signs out. It works offline. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useServices();
  const user = useSessionUser();
  const updateMember = useUpdateMember();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'Your saved passes and reminders are removed from this phone. Your RSVPs stay.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    if (user.data?.pushId && !user.isOffline) {
      await Promise.allSettled([updateMember({ pushId: null })]);
    }
    await auth.signOut();
  };
}

/** Signing out is what erases the phone's data. */
export function useDeleteAccount(): Action<[]> {
  const { auth, functions } = useServices();
  return useAction(async () => {
    await functions.call(deleteAccountContract, {});
    await auth.signOut();
    showToast('Your account is deleted');
  });
}
