import { formatSpokenWait, STATUS_LABELS } from '@quadhop/domain/map/departure-text';
import { formatTime } from '@quadhop/domain/time/format-time';
import { getMinutesUntil, type DisplayStatus } from '@quadhop/domain/transit/freshness';
import type { TransitStop } from '@quadhop/domain/transit/network';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMapModel } from '../../hooks/map/use-map-model';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Touchable } from '../ui/touchable';
import { BADGE_WIDTH } from './route-badge';
import { STATUS_STYLES, StatusLabel } from './status-label';

export interface TimelineEntry {
  stop: TransitStop;
  time?: { expectedAt: Date; status: DisplayStatus };
}

interface StopTimelineProps {
  entries: TimelineEntry[];
  /** The route's colour. */
  color: string;
  /** The index in `entries` of the member's stop, or -1. */
  boardingIndex: number;
}

function formatEntryLabel({ stop, time }: TimelineEntry, now: Date): string {
  if (!time) return stop.name;
  const wait = time.status === 'cancelled' ? [] : [formatSpokenWait(time.expectedAt, now)];
  return [stop.name, formatTime(time.expectedAt), ...wait, STATUS_LABELS[time.status]].join(', ');
}

function EntryTime({ expectedAt, status }: NonNullable<TimelineEntry['time']>): ReactElement {
  const styles = useStyles();
  const minutes = getMinutesUntil(expectedAt, useMapModel().now);
  return (
    <View style={styles.time}>
      {status !== 'cancelled' && (
        <AppText variant="headline" color={STATUS_STYLES[status].color} maxFontSizeMultiplier={1.5}>
          {minutes === 0 ? 'Now' : `${minutes} min`}
        </AppText>
      )}
      <StatusLabel status={status} />
    </View>
  );
}

/** Stops in travel order, joined by a line. */
export function StopTimeline({ entries, color, boardingIndex }: StopTimelineProps): ReactElement {
  const styles = useStyles();
  const { now, actions } = useMapModel();
  const lineStyle = { backgroundColor: color };
  return (
    <View>
      {entries.map((entry, index) => (
        <Touchable
          key={`${index}:${entry.stop.id}`}
          label={formatEntryLabel(entry, now)}
          onPress={() => actions.push({ kind: 'stop', stopId: entry.stop.id })}
          style={styles.row}
        >
          <View style={styles.track}>
            <View style={[styles.line, index > 0 && lineStyle]} />
            <View style={[styles.line, index < entries.length - 1 && lineStyle]} />
            <View
              style={[
                styles.dot,
                index === boardingIndex ? styles.boardingDot : { borderColor: color },
              ]}
            />
          </View>
          <View style={styles.names}>
            <AppText variant={index === boardingIndex ? 'headline' : 'body'}>
              {entry.stop.name}
            </AppText>
            {entry.time && (
              <AppText
                variant="footnote"
                color="textSecondary"
                style={entry.time.status === 'cancelled' && styles.struckThrough}
              >
                {formatTime(entry.time.expectedAt)}
              </AppText>
            )}
          </View>
          {entry.time && <EntryTime {...entry.time} />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: {
    width: BADGE_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 5 },
  dot: {
    position: 'absolute',
    width: 15,
    height: 15,
    borderWidth: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  boardingDot: { width: 24, height: 24, borderWidth: 5, borderColor: colors.text },
  names: { flex: 1, paddingVertical: SPACING.sm },
  time: { alignItems: 'flex-end' },
  struckThrough: { textDecorationLine: 'line-through' },
}));
