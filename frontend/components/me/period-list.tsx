import type { CampusEvent } from '@quadhop/domain/events/event';
import { selectPeriod, type Period } from '@quadhop/domain/passes/pass-entry';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../styles/tokens';
import { EventCardSkeletons } from '../events/event-card';
import { OfflineBanner } from '../ui/banner';
import { Chip, ChipRow } from '../ui/chip';
import { EmptyState, ErrorState } from '../ui/empty-state';
import { ScreenHeader } from '../ui/headers';
import { Screen } from '../ui/screen';
import { useScreenInsets } from '../ui/screen-insets';
import type { PeriodSource } from './period-source';

const PERIOD_LABELS: [Period, string][] = [
  ['upcoming', 'Upcoming'],
  ['past', 'Past'],
];

/** A screen with all the items of `source`, upcoming or past. */
export function PeriodList<T extends { event: CampusEvent }>({
  source,
}: {
  source: PeriodSource<T>;
}): ReactElement {
  const insets = useScreenInsets();
  const now = useNow();
  const [period, setPeriod] = useState<Period>('upcoming');
  const { data, error, retry } = source.items;
  const items = selectPeriod(data ?? [], period, now);
  const contentStyle = { ...styles.content, paddingBottom: insets.bottom };

  function renderPlaceholder(): ReactElement {
    if (error) return <ErrorState title={source.errorTitle} error={error} onRetry={retry} />;
    if (!data) return <EventCardSkeletons />;
    const action = period === 'upcoming' ? source.emptyAction : undefined;
    return <EmptyState icon={source.icon} {...source.emptyText[period]} action={action} />;
  }

  return (
    <Screen>
      <ScreenHeader title={source.title} />
      <ChipRow>
        {PERIOD_LABELS.map(([value, label]) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={period === value}
            onPress={() => setPeriod(value)}
          />
        ))}
      </ChipRow>
      <OfflineBanner source={source.items} style={styles.banner} />
      {items.length === 0 ? (
        <ScrollView contentContainerStyle={[contentStyle, styles.placeholder]}>
          {renderPlaceholder()}
        </ScrollView>
      ) : (
        <FlashList
          key={period}
          data={items}
          extraData={now}
          keyExtractor={({ event }) => event.id}
          renderItem={({ item }) => <View style={styles.item}>{source.renderItem(item, now)}</View>}
          contentContainerStyle={contentStyle}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginTop: SPACING.xs },
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  placeholder: { flexGrow: 1 },
  item: { paddingBottom: 10 },
});
