import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventCardSkeletons } from '../../components/events/event-card';
import { EventRow } from '../../components/events/event-row';
import { Divider } from '../../components/ui/card';
import { EmptyState, ErrorState } from '../../components/ui/empty-state';
import { ScreenHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { useScreenInsets } from '../../components/ui/screen-insets';
import { TextField } from '../../components/ui/text-field';
import { useEventLinking } from '../../hooks/feed/use-event-linking';
import { useNow } from '../../hooks/use-now';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../styles/tokens';

export function LinkEventScreen({ navigation }: RootScreenProps<'LinkEvent'>): ReactElement {
  const insets = useScreenInsets();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const { source, events, linkEvent } = useEventLinking(searchText, now);

  function renderPlaceholder(): ReactElement {
    if (source.isLoading) return <EventCardSkeletons />;
    if (source.error) {
      return <ErrorState title="Events didn’t load" error={source.error} onRetry={source.retry} />;
    }
    return (
      <EmptyState
        icon="calendar-outline"
        title={searchText ? 'No matches' : 'No events to link'}
        message="You can link an event in the coming week, or one that you host."
        action={
          searchText ? { label: 'Clear search', onPress: () => setSearchText('') } : undefined
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Link an event" />
      <View style={styles.search}>
        <TextField
          label="Search events"
          placeholder="Search events"
          isLabelHidden
          icon="search"
          returnKeyType="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        data={events}
        extraData={now}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) => (
          <EventRow
            event={item}
            now={now}
            onPress={() => {
              linkEvent(item.id);
              navigation.popTo('Composer');
            }}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderPlaceholder()}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom: insets.bottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});
