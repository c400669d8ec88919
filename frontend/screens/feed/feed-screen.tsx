import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NewPostsPill } from '../../components/feed/new-posts-pill';
import { PostCard, PostSkeletons } from '../../components/feed/post-card';
import { TrendingCarousel, TrendingSkeleton } from '../../components/feed/trending-carousel';
import { AppText } from '../../components/ui/app-text';
import { OfflineBanner } from '../../components/ui/banner';
import { EmptyState, ErrorState } from '../../components/ui/empty-state';
import { TabHeader } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { Screen } from '../../components/ui/screen';
import { useScreenInsets } from '../../components/ui/screen-insets';
import { useFeed, type Feed } from '../../hooks/feed/use-feed';
import type { PostDetails } from '../../hooks/feed/use-post-details';
import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../styles/tokens';

const END_THRESHOLD_SCREEN_COUNT = 0.3;

function FeedHeader({ feed, now }: { feed: Feed; now: Date }): ReactElement | null {
  if (feed.isTrendingLoading) return <TrendingSkeleton />;
  if (feed.trendingEvents.length === 0) return null;
  return <TrendingCarousel events={feed.trendingEvents} now={now} />;
}

function FeedPlaceholder({ feed, onCompose }: { feed: Feed; onCompose(): void }): ReactElement {
  const { source } = feed;
  if (source.isLoading) return <PostSkeletons label="Loading posts" count={3} />;
  return (
    <View style={feed.trendingEvents.length === 0 && styles.loneState}>
      {source.error ? (
        <ErrorState title="The feed didn’t load" error={source.error} onRetry={source.retry} />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title="No posts yet"
          message="Tell campus what’s happening, or share an event you’re going to."
          action={source.isOffline ? undefined : { label: 'Write a post', onPress: onCompose }}
        />
      )}
    </View>
  );
}

function FeedFooter({ feed }: { feed: Feed }): ReactElement | null {
  const { source } = feed;
  if (feed.items.length === 0) return null;
  if (!source.isOffline && (feed.hasOlderPosts || !source.isLive)) {
    return <PostSkeletons label="Loading older posts" count={1} />;
  }
  return (
    <AppText variant="footnote" color="textSecondary" isCentered style={styles.endNote}>
      {source.isOffline ? 'Reconnect to see older posts.' : 'You’re all caught up.'}
    </AppText>
  );
}

export function FeedScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const isFocused = useIsFocused();
  const now = useNow();
  const feed = useFeed(now);
  const { source, endAt } = feed;
  const listRef = useRef<FlashListRef<PostDetails>>(null);
  const openComposer = (): void => navigation.navigate('Composer');

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [endAt]);

  return (
    <Screen>
      <TabHeader title="Feed">
        <IconButton
          label="New post"
          icon="create-outline"
          variant="primary"
          isDisabled={source.isOffline}
          onPress={openComposer}
        />
      </TabHeader>
      <OfflineBanner source={source} detail="Reconnect to post." style={styles.banner} />
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={feed.items}
          extraData={now}
          keyExtractor={(item) => item.post.id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <PostCard {...item} now={now} />
            </View>
          )}
          ListHeaderComponent={<FeedHeader feed={feed} now={now} />}
          ListEmptyComponent={<FeedPlaceholder feed={feed} onCompose={openComposer} />}
          ListFooterComponent={<FeedFooter feed={feed} />}
          onEndReached={feed.loadOlderPosts}
          onEndReachedThreshold={END_THRESHOLD_SCREEN_COUNT}
          contentContainerStyle={{
            paddingHorizontal: SPACING.gutter,
            paddingBottom: insets.tabBar,
          }}
        />
        {feed.hasNewPosts && isFocused && <NewPostsPill onPress={feed.showNewPosts} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.md },
  list: { flex: 1 },
  item: { paddingBottom: SPACING.md },
  loneState: { paddingTop: 4 * SPACING.xxl },
  endNote: { paddingVertical: SPACING.md },
});
