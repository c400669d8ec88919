import type { CampusEvent } from '@quadhop/domain/events/event';
import type { EventFilters } from '@quadhop/domain/events/event-filters';
import {
  getEventListItems,
  groupEventsByDay,
  type EventListItem,
} from '@quadhop/domain/events/event-list';
import type { LocalDate } from '@quadhop/domain/time/campus-time';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { useScreenInsets } from '../ui/screen-insets';
import { EventCard, EventCardSkeletons } from './event-card';
import { AllDayRow, DayHeader } from './event-day-rows';

interface EventDayListProps {
  events: CampusEvent[];
  now: Date;
  filters: EventFilters;
  isLoadingMore: boolean;
  onEndReached(): void;
}

export function EventDayList({
  events,
  now,
  filters,
  isLoadingMore,
  onEndReached,
}: EventDayListProps): ReactElement {
  const insets = useScreenInsets();
  const listRef = useRef<FlashListRef<EventListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);

  // Search results are never hidden in a collapsed row.
  const isAllDayExpandedByDefault = filters.searchText.trim() !== '';
  const [isExpandedByDate, setIsExpandedByDate] = useState<Record<LocalDate, boolean>>({});
  const items = useMemo(
    () =>
      getEventListItems(
        groupEventsByDay(events, now),
        (date) => isExpandedByDate[date] ?? isAllDayExpandedByDefault,
      ),
    [events, now, isExpandedByDate, isAllDayExpandedByDefault],
  );

  function renderContent(item: EventListItem): ReactElement {
    if (item.type === 'event') return <EventCard event={item.event} now={now} isDayShown={false} />;
    if (item.type === 'day')
      return <DayHeader date={item.date} eventCount={item.eventCount} now={now} />;
    return (
      <AllDayRow
        events={item.events}
        isExpanded={item.isExpanded}
        onPress={() => setIsExpandedByDate({ ...isExpandedByDate, [item.date]: !item.isExpanded })}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="event-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <View style={styles.item}>{renderContent(item)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={
        isLoadingMore ? (
          <View style={styles.item}>
            <EventCardSkeletons count={1} />
          </View>
        ) : null
      }
      contentContainerStyle={{ paddingBottom: insets.tabBar }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.gutter, paddingBottom: 10 },
});
