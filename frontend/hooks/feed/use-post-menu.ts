import { deletePostContract } from '@quadhop/domain/feed/contracts';
import { useNavigation } from '@react-navigation/native';

import type { MenuItem } from '../../stores/overlay-store';
import { useDecisions } from '../moderation/use-decisions';
import { useConfirmedAction } from '../use-confirmed-action';
import { useMember } from '../use-member';
import { useOverlays } from '../use-overlays';
import { useServices } from '../use-services';
import { useBlockedMembers } from './use-blocked-members';
import type { PostDetails } from './use-post-details';

/** Returns a function that shows what the member can do with the post. */
export function usePostMenu({ post, author, club }: Omit<PostDetails, 'event'>): () => void {
  const navigation = useNavigation();
  const member = useMember();
  const { functions } = useServices();
  const { showMenu } = useOverlays();
  const { blockMember } = useBlockedMembers();
  const { moderateContent } = useDecisions();
  const deletion = useConfirmedAction();
  const target = { targetType: 'post', targetId: post.id } as const;

  function deletePost(): void {
    void deletion.run({
      confirmation: {
        title: 'Delete this post?',
        message: 'It’s removed from the feed for everyone. This can’t be undone.',
        confirmLabel: 'Delete',
        cancelLabel: 'Keep post',
        isDestructive: true,
      },
      perform: () => functions.call(deletePostContract, { postId: post.id }),
      successMessage: 'Post deleted',
    });
  }

  function getItems(): MenuItem[] {
    if (post.authorId === member.id) {
      return [
        { label: 'Delete post', icon: 'trash-outline', isDestructive: true, onPress: deletePost },
      ];
    }
    const items: MenuItem[] = [
      {
        label: 'Report post',
        icon: 'flag-outline',
        onPress: () => navigation.navigate('Report', target),
      },
    ];
    // A verified club's post does not name its author, so the menu does not either.
    if (author && club !== undefined && !club?.verified) {
      items.push({
        label: `Block ${author.displayName}`,
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => void blockMember(author.id, author.displayName),
      });
    }
    if (member.isModerator) {
      items.push({
        label: 'Hide post',
        icon: 'eye-off-outline',
        isDestructive: true,
        onPress: () => void moderateContent(target, 'hide'),
      });
    }
    return items;
  }

  return () => showMenu({ title: 'Post options', items: getItems() });
}
