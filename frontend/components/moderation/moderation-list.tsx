import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LiveData } from '../../hooks/use-live-data';
import { SPACING } from '../../styles/tokens';
import { PostSkeletons } from '../feed/post-card';
import { EmptyState, ErrorState } from '../ui/empty-state';
import { useScreenInsets } from '../ui/screen-insets';

interface ModerationListProps<T> {
  /** The listeners that `items` come from. */
  sources: LiveData<unknown>[];
  items: T[];
  getKey(item: T): string;
  renderItem(item: T): ReactElement;
  emptyState: ComponentProps<typeof EmptyState>;
}

export function ModerationList<T>({
  sources,
  items,
  getKey,
  renderItem,
  emptyState,
}: ModerationListProps<T>): ReactElement {
  const insets = useScreenInsets();
  const failedSource = sources.find((source) => source.error);
  if (failedSource) {
    return (
      <ErrorState
        title="This list didn’t load"
        error={failedSource.error}
        onRetry={failedSource.retry}
      />
    );
  }
  if (sources.some((source) => source.isLoading)) {
    return (
      <View style={styles.gutters}>
        <PostSkeletons label="Loading" count={3} />
      </View>
    );
  }
  if (items.length === 0) return <EmptyState {...emptyState} />;
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        // The key stops a recycled cell from carrying one item's pending decision over to another.
        <View key={getKey(item)} style={styles.item}>
          {renderItem(item)}
        </View>
      )}
      contentContainerStyle={{ ...styles.gutters, paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: SPACING.gutter },
  item: { paddingBottom: SPACING.md },
});
