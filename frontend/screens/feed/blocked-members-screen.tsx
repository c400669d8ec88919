import type { ReactElement } from 'react';

import { MemberRow } from '../../components/clubs/member-row';
import { AppText } from '../../components/ui/app-text';
import { RowGroup } from '../../components/ui/card';
import { EmptyState } from '../../components/ui/empty-state';
import { ScrollScreen } from '../../components/ui/screen';
import { useBlockedMembers } from '../../hooks/feed/use-blocked-members';

export function BlockedMembersScreen(): ReactElement {
  const { blockedUserIds, unblockMember } = useBlockedMembers();
  return (
    <ScrollScreen title="Blocked members">
      {blockedUserIds.length === 0 ? (
        <EmptyState
          icon="ban-outline"
          title="Nobody is blocked"
          message="To stop seeing someone’s posts, choose Block in the menu of one of them."
        />
      ) : (
        <>
          <AppText color="textSecondary">
            You don’t see their posts, and they aren’t told that you blocked them.
          </AppText>
          <RowGroup>
            {blockedUserIds.map((uid) => (
              <MemberRow
                key={uid}
                uid={uid}
                action={{ label: 'Unblock', onPress: (name) => void unblockMember(uid, name) }}
              />
            ))}
          </RowGroup>
        </>
      )}
    </ScrollScreen>
  );
}
