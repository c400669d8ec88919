import type { Club, ClubDetails } from '@quadhop/domain/clubs/club';
import {
  addClubAdminContract,
  removeClubAdminContract,
  requestClubVerificationContract,
  saveClubContract,
} from '@quadhop/domain/clubs/contracts';
import { useState } from 'react';

import { useAction, type Action } from '../use-action';
import { useConfirmedAction } from '../use-confirmed-action';
import { useMember } from '../use-member';
import { useServices } from '../use-services';

/** Without `existingClubId`, every attempt creates the same new group. */
export function useSaveClub(existingClubId?: string): Action<[ClubDetails]> & { clubId: string } {
  const { functions, system } = useServices();
  const [clubId] = useState(() => existingClubId ?? system.createId());
  const action = useAction((details: ClubDetails) =>
    functions.call(saveClubContract, { clubId, ...details }),
  );
  return { ...action, clubId };
}

export function useAddClubAdmin(clubId: string): Action<[email: string]> {
  const { functions } = useServices();
  return useAction((email: string) => functions.call(addClubAdminContract, { clubId, email }));
}

export interface ClubActions {
  requestVerification(): Promise<boolean>;
  removeAdmin(adminId: string, name: string): Promise<boolean>;
  leaveClub(): Promise<boolean>;
  isPending: boolean;
}

export function useClubActions(club: Club): ClubActions {
  const { functions } = useServices();
  const { id: uid } = useMember();
  const action = useConfirmedAction();
  const clubId = club.id;
  const isLastAdmin = club.adminIds.length === 1;

  return {
    isPending: action.isPending,
    requestVerification: () =>
      action.run({
        perform: () => functions.call(requestClubVerificationContract, { clubId }),
        successMessage: 'Request sent to the moderators',
      }),
    removeAdmin: (adminId, name) =>
      action.run({
        confirmation: {
          title: `Remove ${name}?`,
          message: `They can no longer post or host as ${club.name}.`,
          confirmLabel: 'Remove admin',
          isDestructive: true,
        },
        perform: () => functions.call(removeClubAdminContract, { clubId, adminId }),
        successMessage: `${name} is no longer an admin`,
      }),
    leaveClub: () =>
      action.run({
        confirmation: {
          title: isLastAdmin ? `Close ${club.name}?` : `Leave ${club.name}?`,
          message: isLastAdmin
            ? 'You’re its only admin, so nobody can post or host as it again. Its posts stay, without a badge, and name their authors.'
            : 'You can no longer post or host as it, unless an admin adds you back.',
          confirmLabel: isLastAdmin ? 'Close for good' : 'Leave',
          isDestructive: true,
        },
        perform: () => functions.call(removeClubAdminContract, { clubId, adminId: uid }),
        successMessage: isLastAdmin ? `${club.name} is closed` : `You left ${club.name}`,
      }),
  };
}
