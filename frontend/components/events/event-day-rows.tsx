import type { CampusEvent } from '@quadhop/domain/events/event';
import { formatCount } from '@quadhop/domain/format-count';
import {
  getDayDifference,
  getLocalDate,
  getWeekday,
  type LocalDate,
} from '@quadhop/domain/time/campus-time';
import {
  formatMonthDay,
  formatRelativeDate,
  getWeekdayName,
} from '@quadhop/domain/time/format-time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Icon, IconTile } from '../ui/icon';
import { Touchable } from '../ui/touchable';

interface DayHeaderProps {
  date: LocalDate;
  eventCount: number;
  now: Date;
}

export function DayHeader({ date, eventCount, now }: DayHeaderProps): ReactElement {
  const weekdayName = getWeekdayName(getWeekday(date));
  const isTodayOrTomorrow = getDayDifference(getLocalDate(now), date) <= 1;
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading" style={styles.title}>
        {isTodayOrTomorrow ? formatRelativeDate(date, now) : weekdayName}{' '}
        <AppText variant="title" color="textSecondary">
          {isTodayOrTomorrow ? weekdayName : formatMonthDay(date)}
        </AppText>
      </AppText>
      <AppText variant="footnote" color="textSecondary">
        {formatCount(eventCount, 'event')}
      </AppText>
    </View>
  );
}

interface AllDayRowProps {
  events: CampusEvent[];
  isExpanded: boolean;
  onPress(): void;
}

export function AllDayRow({ events, isExpanded, onPress }: AllDayRowProps): ReactElement {
  const title = `All day · ${formatCount(events.length, 'event')}`;
  return (
    <Card style={styles.card}>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => onPress()}
        style={styles.allDay}
      >
        <IconTile name="sunny-outline" />
        <View style={styles.allDayText}>
          <AppText variant="label">{title}</AppText>
          {!isExpanded && (
            <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
              {events.map((event) => event.title).join(', ')}
            </AppText>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  title: { flexShrink: 1 },
  card: { padding: 0 },
  allDay: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    paddingRight: SPACING.lg,
  },
  allDayText: { flex: 1 },
});
