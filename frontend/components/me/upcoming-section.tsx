import { getUserMessage } from '@quadhop/domain/errors/app-error';
import type { CampusEvent } from '@quadhop/domain/events/event';
import { selectPeriod } from '@quadhop/domain/passes/pass-entry';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../styles/tokens';
import { EventCardSkeletons } from '../events/event-card';
import { Button } from '../ui/button';
import { RowGroup } from '../ui/card';
import { SectionHeader } from '../ui/headers';
import { Icon, IconTile } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import type { PeriodSource } from './period-source';

interface UpcomingSectionProps<T extends { event: CampusEvent }> {
  source: PeriodSource<T>;
  maxCount: number;
  onSeeAll(): void;
}

/** The next few items of `source`, on the Me tab. */
export function UpcomingSection<T extends { event: CampusEvent }>({
  source,
  maxCount,
  onSeeAll,
}: UpcomingSectionProps<T>): ReactElement {
  const now = useNow();
  const { data, error, retry } = source.items;
  const upcomingItems = data && selectPeriod(data, 'upcoming', now);

  return (
    <View style={styles.section}>
      <SectionHeader title={source.title}>
        {data !== undefined && data.length > 0 && (
          <Button
            label="See all"
            accessibilityLabel={`See all of ${source.title.toLowerCase()}`}
            variant="plain"
            size="small"
            onPress={onSeeAll}
            style={styles.seeAll}
          />
        )}
      </SectionHeader>
      {upcomingItems?.slice(0, maxCount).map((item) => (
        <Fragment key={item.event.id}>{source.renderItem(item, now)}</Fragment>
      ))}
      {!data && !error && <EventCardSkeletons count={1} />}
      {error ? (
        <RowGroup>
          <ListRow
            leading={<IconTile name="alert-circle-outline" />}
            label={source.errorTitle}
            description={getUserMessage(error)}
            onPress={retry}
            trailing={<Icon name="refresh" color="brand" />}
          />
        </RowGroup>
      ) : null}
      {upcomingItems?.length === 0 && !error && (
        <RowGroup>
          <ListRow
            leading={<IconTile name={source.icon} />}
            label={source.emptyAction.label}
            description={source.emptyText.upcoming.message}
            onPress={source.emptyAction.onPress}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  seeAll: { marginRight: -SPACING.md, marginVertical: -SPACING.sm },
});
