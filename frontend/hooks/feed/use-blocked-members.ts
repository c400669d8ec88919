import { MAX_BLOCKED_USER_COUNT } from '@quadhop/domain/accounts/user';
import { AppError } from '@quadhop/domain/errors/app-error';

import { useConfirmedAction } from '../use-confirmed-action';
import { useMember, useUpdateMember } from '../use-member';

export interface BlockedMembers {
  blockedUserIds: string[];
  blockMember(uid: string, name: string): Promise<boolean>;
  unblockMember(uid: string, name: string): Promise<boolean>;
}

export function useBlockedMembers(): BlockedMembers {
  const { blockedUserIds } = useMember();
  const updateMember = useUpdateMember();
  const action = useConfirmedAction();

  async function addBlockedId(uid: string): Promise<void> {
    if (blockedUserIds.length >= MAX_BLOCKED_USER_COUNT) {
      throw new AppError(
        'tooManyBlockedMembers',
        `blockedUserIds has ${blockedUserIds.length} ids`,
      );
    }
    await updateMember({ blockedUserIds: [...new Set([...blockedUserIds, uid])] });
  }

  return {
    blockedUserIds,
    blockMember: (uid, name) =>
      action.run({
        confirmation: {
          title: `Block ${name}?`,
          message:
            'You won’t see their posts, and they won’t be told. You can undo this under Me, Blocked members.',
          confirmLabel: 'Block',
          isDestructive: true,
        },
        perform: () => addBlockedId(uid),
        successMessage: `${name} is blocked`,
      }),
    unblockMember: (uid, name) =>
      action.run({
        perform: () => updateMember({ blockedUserIds: blockedUserIds.filter((id) => id !== uid) }),
        successMessage: `${name} is unblocked`,
      }),
  };
}
