import { getByline, UNKNOWN_MEMBER_NAME } from '@quadhop/domain/feed/byline';
import { formatTimeAgo } from '@quadhop/domain/time/format-time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PostDetails } from '../../hooks/feed/use-post-details';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Tag } from '../ui/tag';
import { Touchable } from '../ui/touchable';
import { LinkedEvent } from './linked-event';
import { BylineSkeleton, PostByline } from './post-byline';
import { PostImage } from './post-image';

export interface PostContentProps extends PostDetails {
  now: Date;
  /** A button beside the byline. */
  action?: ReactNode;
}

function PostAuthor({ post, author, club, now }: PostContentProps): ReactElement {
  const navigation = useNavigation();
  if (author === undefined || club === undefined) return <BylineSkeleton />;

  const byline = getByline(author?.displayName ?? UNKNOWN_MEMBER_NAME, club);
  const age = formatTimeAgo(post.createdAt, now);
  if (!club) return <PostByline byline={byline} detail={age} />;
  return (
    <Touchable
      role="link"
      label={`${club.name}, ${byline.attribution ?? 'Verified club'}, ${age}`}
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
      style={styles.author}
    >
      <PostByline byline={byline} detail={age} />
    </Touchable>
  );
}

export function HiddenTag(): ReactElement {
  return (
    <View style={styles.tagRow}>
      <Tag label="Hidden by moderator" icon="eye-off" tone="warning" />
    </View>
  );
}

export function PostContent(props: PostContentProps): ReactElement {
  const { post, event, now, action } = props;
  return (
    <View style={styles.content}>
      <View style={styles.header}>
        <View style={[styles.author, styles.authorColumn]}>
          <PostAuthor {...props} />
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {post.status === 'hidden' && <HiddenTag />}
      {post.text !== '' && <AppText selectable>{post.text}</AppText>}
      {post.imageUrl !== null && <PostImage url={post.imageUrl} />}
      {post.eventId !== null && (
        <LinkedEvent event={event?.status === 'hidden' ? null : event} now={now} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  author: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  authorColumn: { flex: 1 },
  action: { marginRight: -SPACING.sm },
  tagRow: { flexDirection: 'row' },
});
