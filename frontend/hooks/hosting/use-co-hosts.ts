import { coHostInviteSchema, type CoHostInvite } from '@quadhop/domain/hosting/co-host-invite';
import { findInviteeContract, inviteCoHostContract } from '@quadhop/domain/hosting/contracts';
import type { Invitee } from '@quadhop/domain/hosting/event-draft';

import { useAction, type Action } from '../use-action';
import { useLiveQuery, type LiveData } from '../use-live-data';
import { useOverlays } from '../use-overlays';
import { useServices } from '../use-services';

export function useEventInvites(eventId: string): LiveData<CoHostInvite[]> {
  return useLiveQuery({
    collection: 'coHostInvites',
    schema: coHostInviteSchema,
    where: [['eventId', '==', eventId]],
  });
}

export function useInviteCoHost(eventId: string): Action<[email: string]> {
  const { functions } = useServices();
  const { showToast } = useOverlays();
  return useAction(async (email: string) => {
    await functions.call(inviteCoHostContract, { eventId, email });
    showToast('Invitation sent');
  });
}

export function useFindInvitee(onFound: (invitee: Invitee) => void): Action<[email: string]> {
  const { functions } = useServices();
  return useAction(async (email: string) => {
    const { displayName } = await functions.call(findInviteeContract, { email });
    onFound({ email, displayName });
  });
}
