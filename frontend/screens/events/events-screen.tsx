import { EMPTY_FILTERS, hasActiveFilter } from '@quadhop/domain/events/event-filters';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EventCardSkeletons } from '../../components/events/event-card';
import { EventDayList } from '../../components/events/event-day-list';
import { EventFilterBar } from '../../components/events/event-filter-bar';
import { OfflineBanner } from '../../components/ui/banner';
import { EmptyState, ErrorState } from '../../components/ui/empty-state';
import { TabHeader } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { Screen } from '../../components/ui/screen';
import { useScreenInsets } from '../../components/ui/screen-insets';
import { TextField } from '../../components/ui/text-field';
import { useEventFilters } from '../../hooks/use-event-filters';
import { useEventList, type EventList } from '../../hooks/use-event-list';
import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../styles/tokens';

const MAX_SEARCH_LENGTH = 100;

/** What the tab shows while it has no event to list. */
function EventListPlaceholder({ list }: { list: EventList }): ReactElement {
  const navigation = useNavigation();
  const [filters, updateFilters] = useEventFilters();

  if (list.source.error) {
    return (
      <ErrorState
        title="Events didn’t load"
        error={list.source.error}
        onRetry={list.source.retry}
      />
    );
  }
  if (list.source.isLoading || list.isLoadingMore) return <EventCardSkeletons />;
  if (hasActiveFilter(filters)) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message="Nothing fits these filters. Try a wider time or another vibe."
        action={{ label: 'Clear filters', onPress: () => updateFilters(EMPTY_FILTERS) }}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title="Nothing on yet"
      message="Be the first to put something on the campus calendar."
      action={{ label: 'Create event', onPress: () => navigation.navigate('EventForm') }}
    />
  );
}

export function EventsScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const now = useNow();
  const [filters, updateFilters] = useEventFilters();
  const list = useEventList(filters, now);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function toggleSearch(): void {
    if (isSearchOpen) updateFilters({ searchText: '' });
    setIsSearchOpen(!isSearchOpen);
  }

  return (
    <Screen>
      <TabHeader title="Events">
        <IconButton
          label={isSearchOpen ? 'Close search' : 'Search'}
          icon={isSearchOpen ? 'close' : 'search'}
          onPress={toggleSearch}
        />
        <IconButton
          label="New event"
          icon="add"
          variant="primary"
          onPress={() => navigation.navigate('EventForm')}
        />
      </TabHeader>
      {isSearchOpen && (
        <View style={styles.search}>
          <TextField
            label="Search events"
            isLabelHidden
            icon="search"
            placeholder="Title, venue or topic"
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
            maxLength={MAX_SEARCH_LENGTH}
            value={filters.searchText}
            onChangeText={(searchText) => updateFilters({ searchText })}
          />
        </View>
      )}
      <EventFilterBar filters={filters} onChange={updateFilters} />
      {!list.source.error && <OfflineBanner source={list.source} style={styles.banner} />}
      {list.events.length > 0 ? (
        <EventDayList
          events={list.events}
          now={now}
          filters={filters}
          isLoadingMore={list.isLoadingMore}
          onEndReached={list.loadMore}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.placeholder, { paddingBottom: insets.tabBar }]}
        >
          <EventListPlaceholder list={list} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  banner: { marginHorizontal: SPACING.gutter, marginTop: SPACING.sm, marginBottom: SPACING.xs },
  placeholder: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
