import type { Vibe } from '@quadhop/domain/events/event';
import {
  TIME_FILTER_LABELS,
  TIME_FILTERS,
  WALKING_MINUTE_OPTIONS,
  type EventFilters,
} from '@quadhop/domain/events/event-filters';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsPositionUnavailable, useLocation } from '../../hooks/use-location';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Chip, ChipRow } from '../ui/chip';
import { Touchable } from '../ui/touchable';
import { VibeChips } from './vibe-chips';

interface EventFilterBarProps {
  filters: EventFilters;
  onChange(update: Partial<EventFilters>): void;
}

function LocationHint(): ReactElement | null {
  const { permission, enableLocation } = useLocation();
  if (useIsPositionUnavailable()) {
    return (
      <View style={styles.hint}>
        <AppText variant="footnote" color="textSecondary">
          Distance filters need your location. Check that it’s turned on.
        </AppText>
      </View>
    );
  }
  if (permission === null || permission === 'granted') return null;
  const actionLabel = permission === 'blocked' ? 'Open Settings' : 'Enable location';
  return (
    <Touchable
      label={`Distance filters need your location. ${actionLabel}`}
      onPress={() => void enableLocation()}
      style={styles.hint}
    >
      <AppText variant="footnote" color="textSecondary">
        Distance filters need your location.{' '}
        <AppText variant="caption" color="brand">
          {actionLabel}
        </AppText>
      </AppText>
    </Touchable>
  );
}

export function EventFilterBar({ filters, onChange }: EventFilterBarProps): ReactElement {
  const hasLocation = useLocation().coordinates !== null;

  function toggleVibe(vibe: Vibe): void {
    const isSelected = filters.vibes.includes(vibe);
    onChange({
      vibes: isSelected
        ? filters.vibes.filter((otherVibe) => otherVibe !== vibe)
        : [...filters.vibes, vibe],
    });
  }

  return (
    <View>
      <ChipRow>
        {TIME_FILTERS.map((time) => (
          <Chip
            key={time}
            label={TIME_FILTER_LABELS[time]}
            icon={time === 'tonight' && filters.time === time ? 'moon' : undefined}
            isSelected={filters.time === time}
            onPress={() => onChange({ time: filters.time === time ? null : time })}
          />
        ))}
        {WALKING_MINUTE_OPTIONS.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} min`}
            accessibilityLabel={`${minutes} min walk`}
            icon="walk"
            isDisabled={!hasLocation}
            isSelected={hasLocation && filters.maxWalkingMinutes === minutes}
            onPress={() =>
              onChange({
                maxWalkingMinutes: filters.maxWalkingMinutes === minutes ? null : minutes,
              })
            }
          />
        ))}
        <Chip
          label="Any distance"
          isDisabled={!hasLocation}
          isSelected={hasLocation && filters.maxWalkingMinutes === null}
          onPress={() => onChange({ maxWalkingMinutes: null })}
        />
      </ChipRow>
      <VibeChips role="checkbox" selectedVibes={filters.vibes} onPress={toggleVibe} />
      <LocationHint />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    marginBottom: -SPACING.sm,
  },
});
