import { isClubAdmin, type Club } from '@quadhop/domain/clubs/club';
import type { ReactElement } from 'react';

import { ClubRow } from '../../components/clubs/club-row';
import { PostSkeletons } from '../../components/feed/post-card';
import { OfflineBanner } from '../../components/ui/banner';
import { RowGroup } from '../../components/ui/card';
import { EmptyState, ErrorState } from '../../components/ui/empty-state';
import { SectionHeader } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { ScrollScreen } from '../../components/ui/screen';
import { useMyClubs, useVerifiedClubs } from '../../hooks/clubs/use-clubs';
import { useMember } from '../../hooks/use-member';
import type { RootScreenProps } from '../../navigation/routes';

function ClubSection({ title, clubs }: { title: string; clubs: Club[] }): ReactElement | null {
  if (clubs.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {clubs.map((club) => (
          <ClubRow key={club.id} club={club} />
        ))}
      </RowGroup>
    </>
  );
}

export function ClubsScreen({ navigation }: RootScreenProps<'Clubs'>): ReactElement {
  const { id: uid } = useMember();
  const myClubs = useMyClubs();
  const otherClubs = (useVerifiedClubs().data ?? []).filter((club) => !isClubAdmin(club, uid));
  const openForm = (): void => navigation.navigate('ClubForm', {});

  return (
    <ScrollScreen
      title="Clubs"
      action={
        <IconButton
          label="New group"
          icon="add"
          variant="primary"
          isDisabled={myClubs.isOffline}
          onPress={openForm}
        />
      }
    >
      <OfflineBanner source={myClubs} detail="Reconnect to make changes." />
      {myClubs.isLoading && <PostSkeletons label="Loading clubs" count={2} />}
      {myClubs.error && (
        <ErrorState title="Clubs didn’t load" error={myClubs.error} onRetry={myClubs.retry} />
      )}
      {myClubs.data?.length === 0 && (
        <EmptyState
          icon="people-outline"
          title="Start a group"
          message="Post and host under one name with the people you run things with."
          action={myClubs.isOffline ? undefined : { label: 'Create a group', onPress: openForm }}
        />
      )}
      <ClubSection title="You’re an admin" clubs={myClubs.data ?? []} />
      <ClubSection title="Verified on campus" clubs={otherClubs} />
    </ScrollScreen>
  );
}
