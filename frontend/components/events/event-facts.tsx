import { hasEventEnded, type CampusEvent } from '@quadhop/domain/events/event';
import { formatEventHours, getVenueName } from '@quadhop/domain/events/event-text';
import { hasCoordinates } from '@quadhop/domain/geo/distance';
import { getDayDifference, getLocalDate } from '@quadhop/domain/time/campus-time';
import { formatDate, formatMonthDay, formatRelativeDate } from '@quadhop/domain/time/format-time';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAddToCalendar } from '../../hooks/use-add-to-calendar';
import { useDistanceText } from '../../hooks/use-distance-text';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { IconTile, type IconName } from '../ui/icon';
import { Touchable } from '../ui/touchable';

interface FactRowProps {
  icon: IconName;
  title: string;
  detail: string;
  action: { label: string; accessibilityLabel?: string; onPress(): void } | null;
}

function FactRow({ icon, title, detail, action }: FactRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile name={icon} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {detail}
          </AppText>
        </View>
        {action && (
          <Touchable
            label={action.accessibilityLabel ?? action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <AppText variant="label" color="brand">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** "Today, Jan 15" or "Sun, Jan 17" */
function formatFullDay(event: CampusEvent, now: Date): string {
  const date = getLocalDate(event.startAt);
  const hasRelativeName = Math.abs(getDayDifference(getLocalDate(now), date)) <= 1;
  return hasRelativeName
    ? `${formatRelativeDate(date, now)}, ${formatMonthDay(date)}`
    : formatDate(date);
}

/** When and where the event is. */
export function EventFacts({ event, now }: { event: CampusEvent; now: Date }): ReactElement {
  const navigation = useNavigation();
  const addToCalendar = useAddToCalendar();
  const distanceText = useDistanceText(event);
  const isUpcoming = event.status === 'published' && !hasEventEnded(event, now);
  const hasUnknownEnd = !event.isEndTimeKnown && !event.isAllDay;

  function showOnMap(): void {
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Map', params: { eventId: event.id } }),
    );
  }

  return (
    <View style={styles.facts}>
      <FactRow
        icon="calendar-outline"
        title={formatFullDay(event, now)}
        detail={`${formatEventHours(event)}${hasUnknownEnd ? ' · End time unknown' : ''}`}
        action={
          isUpcoming ? { label: 'Add to calendar', onPress: () => addToCalendar(event) } : null
        }
      />
      <FactRow
        icon="location-outline"
        title={getVenueName(event)}
        detail={distanceText}
        action={
          isUpcoming && hasCoordinates(event)
            ? { label: 'Map', accessibilityLabel: 'Show on map', onPress: showOnMap }
            : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
