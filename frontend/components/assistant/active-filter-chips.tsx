import { VIBE_LABELS } from '@quadhop/domain/events/event';
import { TIME_FILTER_LABELS, type EventFilters } from '@quadhop/domain/events/event-filters';
import { formatWalkingMinutes } from '@quadhop/domain/geo/distance';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useEventFilters } from '../../hooks/use-event-filters';
import { AppText } from '../ui/app-text';
import { Chip, ChipRow } from '../ui/chip';

interface ActiveFilter {
  label: string;
  removal: Partial<EventFilters>;
}

function listActiveFilters(filters: EventFilters, isLocationShared: boolean): ActiveFilter[] {
  const { time, vibes, maxWalkingMinutes } = filters;
  const searchText = filters.searchText.trim();
  const activeFilters: ActiveFilter[] = vibes.map((vibe) => ({
    label: VIBE_LABELS[vibe],
    removal: { vibes: vibes.filter((otherVibe) => otherVibe !== vibe) },
  }));
  if (time) activeFilters.unshift({ label: TIME_FILTER_LABELS[time], removal: { time: null } });
  if (searchText) activeFilters.push({ label: `“${searchText}”`, removal: { searchText: '' } });
  if (maxWalkingMinutes !== null && isLocationShared) {
    const label = formatWalkingMinutes(maxWalkingMinutes);
    activeFilters.push({ label, removal: { maxWalkingMinutes: null } });
  }
  return activeFilters;
}

/** The Events tab's filters that limit the assistant's answers. Renders nothing without any. */
export function ActiveFilterChips({
  isLocationShared,
}: {
  isLocationShared: boolean;
}): ReactElement | null {
  const [filters, updateFilters] = useEventFilters();
  const activeFilters = listActiveFilters(filters, isLocationShared);
  if (activeFilters.length === 0) return null;
  return (
    <ChipRow>
      <AppText variant="footnote" color="textSecondary" style={styles.caption}>
        Searching only
      </AppText>
      {activeFilters.map(({ label, removal }) => (
        <Chip
          key={label}
          role="button"
          label={label}
          accessibilityLabel={`Remove filter ${label}`}
          trailingIcon="close"
          isSelected
          onPress={() => updateFilters(removal)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ caption: { alignSelf: 'center' } });
