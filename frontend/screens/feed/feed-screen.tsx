import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NewPostsPill } from '../../components/feed/new-posts-pill';
import { PostCard, PostSkeletons } from '../../components/feed/post-card';
import { TrendingCarousel, TrendingSkeleton } from '../../components/feed/trending-carousel';
import { AppText } from '../../components/ui/app-text';
import { OfflineBanner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { EmptyState, ErrorState } from '../../components/ui/empty-state';
import { TabHeader } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { Screen } from '../../components/ui/screen';
import { useScreenInsets } from '../../components/ui/screen-insets';
import { useFeed, type Feed } from '../../hooks/feed/use-feed';
import type { PostDetails } from '../../hooks/feed/use-post-details';
import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../styles/tokens';

const END_THRESHOLD_SCREEN_COUNT = 0.1;

/**
 * The list keeps its first visible item in position. The carousel is an item and not the list's
 * header, so that posts arriving while the member is at the top do not scroll it away.
 */
const TRENDING_ROW = 'trending';
type FeedRow = typeof TRENDING_ROW | PostDetails;

function TrendingSection({ feed, now }: { feed: Feed; now: Date }): ReactElement {
  if (feed.isTrendingLoading) return <TrendingSkeleton />;
  if (feed.trendingEvents.length === 0) return <View style={styles.spacer} />;
  return <TrendingCarousel events={feed.trendingEvents} now={now} />;
}

function FeedPlaceholder({ feed, onCompose }: { feed: Feed; onCompose(): void }): ReactElement {
  const { source } = feed;
  // Only the server can tell that there are no posts: the saved ones may all be blocked.
  if (!source.isLive && !source.isOffline) return <PostSkeletons label="Loading posts" count={3} />;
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

function FeedEnd({ feed, isAutoPaging }: { feed: Feed; isAutoPaging: boolean }): ReactElement {
  const { source } = feed;
  if (!isAutoPaging && feed.hasOlderPosts && source.isLive && !source.isOffline) {
    return <Button label="Show older posts" variant="secondary" onPress={feed.loadOlderPosts} />;
  }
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
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  // Paging waits for a scroll, so that a short first page does not double the reads of opening.
  const [hasScrolled, setHasScrolled] = useState(false);
  const rows = useMemo((): FeedRow[] => [TRENDING_ROW, ...feed.items], [feed.items]);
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
          data={rows}
          keyExtractor={(row) => (row === TRENDING_ROW ? row : `post/${row.post.id}`)}
          getItemType={(row) => (row === TRENDING_ROW ? row : 'post')}
          renderItem={({ item: row }) =>
            row === TRENDING_ROW ? (
              <TrendingSection feed={feed} now={now} />
            ) : (
              <View style={styles.item}>
                <PostCard {...row} now={now} />
              </View>
            )
          }
          ListFooterComponent={
            feed.items.length === 0 ? (
              <FeedPlaceholder feed={feed} onCompose={openComposer} />
            ) : (
              <FeedEnd feed={feed} isAutoPaging={hasScrolled} />
            )
          }
          onScroll={({ nativeEvent }) => {
            if (nativeEvent.contentOffset.y > 0) setHasScrolled(true);
          }}
          onEndReached={hasScrolled ? feed.loadOlderPosts : undefined}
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
  spacer: { height: SPACING.xs },
  item: { paddingBottom: SPACING.md },
  loneState: { paddingTop: 4 * SPACING.xxl },
  endNote: { paddingVertical: SPACING.md },
});
