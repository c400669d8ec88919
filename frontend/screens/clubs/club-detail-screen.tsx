import { getClubStatusLabel, isClubAdmin, type Club } from '@quadhop/domain/clubs/club';
import type { Post } from '@quadhop/domain/feed/post';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClubAdminPanel } from '../../components/clubs/club-admin-panel';
import { PostCard, PostSkeletons } from '../../components/feed/post-card';
import { AppText } from '../../components/ui/app-text';
import { Avatar } from '../../components/ui/avatar';
import { OfflineBanner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { EmptyState, ErrorState } from '../../components/ui/empty-state';
import { SectionHeader } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { ScrollScreen } from '../../components/ui/screen';
import { Tag } from '../../components/ui/tag';
import { useRecentClubPosts } from '../../hooks/clubs/use-clubs';
import { usePostDetails } from '../../hooks/feed/use-post-details';
import { useDecisions } from '../../hooks/moderation/use-decisions';
import { useClub } from '../../hooks/use-directory';
import { useMember } from '../../hooks/use-member';
import { useNow } from '../../hooks/use-now';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../styles/tokens';

function ClubSummary({ club }: { club: Club }): ReactElement {
  const { isModerator } = useMember();
  const { reviewClub, isPending } = useDecisions();
  return (
    <View style={styles.summary}>
      <Avatar name={club.name} size={80} />
      <AppText variant="largeTitle" role="heading" isCentered>
        {club.name}
      </AppText>
      <Tag label={getClubStatusLabel(club)} icon={club.verified ? 'checkmark-circle' : 'people'} />
      {club.description !== '' && (
        <AppText color="textSecondary" isCentered>
          {club.description}
        </AppText>
      )}
      {isModerator && club.verified && (
        <Button
          label="Withdraw verification"
          variant="dangerPlain"
          size="small"
          isPending={isPending}
          onPress={() => void reviewClub(club, 'withdraw')}
        />
      )}
    </View>
  );
}

function ClubPost({ post }: { post: Post }): ReactElement {
  return <PostCard {...usePostDetails(post)} now={useNow()} />;
}

export function ClubDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ClubDetail'>): ReactElement {
  const { clubId } = route.params;
  const { id: uid } = useMember();
  const source = useClub(clubId);
  const posts = useRecentClubPosts(clubId);
  const club = source.data;
  const isAdmin = club ? isClubAdmin(club, uid) : false;

  return (
    <ScrollScreen
      title={club?.verified ? 'Club' : 'Group'}
      action={
        isAdmin && (
          <IconButton
            label="Edit details"
            icon="create-outline"
            onPress={() => navigation.navigate('ClubForm', { clubId })}
          />
        )
      }
    >
      <OfflineBanner source={source} />
      {source.isLoading && <PostSkeletons label="Loading the group" count={2} />}
      {source.error && (
        <ErrorState title="This group didn’t load" error={source.error} onRetry={source.retry} />
      )}
      {club === null && (
        <EmptyState
          icon="people-outline"
          title="Group not found"
          message="It’s no longer on Quadhop."
        />
      )}
      {club && <ClubSummary club={club} />}
      {club && isAdmin && <ClubAdminPanel club={club} />}
      {posts.length > 0 && <SectionHeader title="Recent posts" />}
      {posts.map((post) => (
        <ClubPost key={post.id} post={post} />
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xs },
});
