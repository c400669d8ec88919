import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PostDetails } from '../../hooks/feed/use-post-details';
import { usePostMenu } from '../../hooks/feed/use-post-menu';
import { SPACING } from '../../styles/tokens';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';
import { BylineSkeleton } from './post-byline';
import { PostContent } from './post-content';

export const PostCard = memo(function PostCard(props: PostDetails & { now: Date }): ReactElement {
  const showPostMenu = usePostMenu(props);
  const menuButton = (
    <IconButton
      label="Post options"
      icon="ellipsis-horizontal"
      variant="plain"
      onPress={showPostMenu}
    />
  );
  return (
    <View role="article">
      <Card style={styles.card}>
        <PostContent {...props} action={menuButton} />
      </Card>
    </View>
  );
});

export function PostSkeletons({ label, count }: { label: string; count: number }): ReactElement {
  return (
    <SkeletonGroup label={label} style={styles.skeletons}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.skeletons}>
          <BylineSkeleton />
          <Skeleton height={13} />
          <Skeleton width="70%" height={13} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, paddingTop: SPACING.md },
  skeletons: { gap: SPACING.md },
});
