import type { DepartureGroup } from '@quadhop/domain/map/departure-board';
import {
  formatGroupDetail,
  formatServiceTime,
  formatSpokenWait,
  STATUS_LABELS,
} from '@quadhop/domain/map/departure-text';
import { describeTrip } from '@quadhop/domain/map/network-index';
import { getTripSelection } from '@quadhop/domain/map/selection';
import {
  getDisplayStatus,
  getMinutesUntil,
  type DisplayStatus,
} from '@quadhop/domain/transit/freshness';
import type { Arrival } from '@quadhop/domain/transit/snapshot';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapModel } from '../../hooks/map/use-map-model';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';
import { BADGE_WIDTH, RouteBadgeView } from './route-badge';
import { STATUS_STYLES, StatusLabel } from './status-label';
import { TransitRow } from './transit-row';

function Countdown({ minutes, status }: { minutes: number; status: DisplayStatus }): ReactElement {
  const { color } = STATUS_STYLES[status];
  return (
    <View style={styles.countdown}>
      {status !== 'cancelled' && (
        <AppText variant="largeTitle" color={color} style={styles.minutes}>
          {minutes === 0 ? 'Now' : minutes}
          {minutes > 0 && (
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.5}
              style={styles.unit}
            >
              {' min'}
            </AppText>
          )}
        </AppText>
      )}
      <StatusLabel status={status} />
    </View>
  );
}

export function DepartureRow({ group }: { group: DepartureGroup }): ReactElement {
  const { network, now, actions } = useMapModel();
  const [departure] = group.departures;
  const { badge, destination } = describeTrip(network, departure.operator, departure);
  const status = getDisplayStatus(departure, now);
  const detail = formatGroupDetail(group, now);
  const spokenWait =
    status === 'cancelled' ? '' : ` ${formatSpokenWait(departure.expectedAt, now)}`;

  return (
    <TransitRow
      title={destination}
      detail={detail}
      accessibilityLabel={`${badge.name} to ${destination}${spokenWait}, ${STATUS_LABELS[status]}. ${detail}`}
      isStruckThrough={status === 'cancelled'}
      leading={<RouteBadgeView badge={badge} />}
      trailing={<Countdown minutes={getMinutesUntil(departure.expectedAt, now)} status={status} />}
      onPress={() =>
        actions.push(getTripSelection(departure.operator, departure.stopId, departure))
      }
    />
  );
}

export function NextServiceRow({ departure }: { departure: Arrival }): ReactElement {
  const { network, now } = useMapModel();
  const { badge, destination } = describeTrip(network, departure.operator, departure);
  return (
    <TransitRow
      title={`Next: ${formatServiceTime(departure.expectedAt, now)}`}
      detail={`${badge.name} to ${destination}`}
      leading={<RouteBadgeView badge={badge} />}
      trailing={<StatusLabel status={getDisplayStatus(departure, now)} />}
    />
  );
}

export function RowSkeletons({ label, count }: { label: string; count: number }): ReactElement {
  return (
    <SkeletonGroup label={label}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton width={BADGE_WIDTH} height={32} radius={RADII.tag} />
          <View style={styles.skeletonText}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="40%" height={10} />
          </View>
          <Skeleton width={44} height={28} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'flex-end' },
  minutes: { marginVertical: -2 },
  unit: { letterSpacing: 0 },
  skeletonRow: { height: 60, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  skeletonText: { flex: 1, gap: SPACING.sm },
});
