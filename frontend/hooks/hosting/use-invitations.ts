import { coHostInviteSchema, type CoHostInvite } from '@quadhop/domain/hosting/co-host-invite';
import { answerCoHostInviteContract } from '@quadhop/domain/hosting/contracts';

import { useAction, type Action } from '../use-action';
import { useLiveQuery, type LiveData } from '../use-live-data';
import { useOverlays } from '../use-overlays';
import { useServices } from '../use-services';
import { useSession } from '../use-session';

export function usePendingInvitations(): LiveData<CoHostInvite[]> {
  const { uid } = useSession();
  return useLiveQuery(
    {
      collection: 'coHostInvites',
      schema: coHostInviteSchema,
      where: [
        ['inviteeId', '==', uid],
        ['status', '==', 'pending'],
      ],
    },
    'invitations',
  );
}

export function usePendingInvitationCount(): number {
  return usePendingInvitations().data?.length ?? 0;
}

export function useAnswerInvitation(eventId: string, status: 'accepted' | 'declined'): Action<[]> {
  const { functions } = useServices();
  const { showToast, showErrorToast } = useOverlays();
  return useAction(
    async () => {
      await functions.call(answerCoHostInviteContract, { eventId, status });
      showToast(status === 'accepted' ? 'You’re now a co-host' : 'Invitation declined');
    },
    { onError: showErrorToast },
  );
}
