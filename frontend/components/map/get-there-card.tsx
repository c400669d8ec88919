import type { CampusEvent } from '@quadhop/domain/events/event';
import { formatWalkingMinutes, hasCoordinates } from '@quadhop/domain/geo/distance';
import { STATUS_LABELS } from '@quadhop/domain/map/departure-text';
import { formatLeaveBy, type Journey } from '@quadhop/domain/map/get-there';
import { getTripSelection } from '@quadhop/domain/map/selection';
import { formatTime } from '@quadhop/domain/time/format-time';
import { getDisplayStatus } from '@quadhop/domain/transit/freshness';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useGetThere } from '../../hooks/map/use-get-there';
import { useLocation } from '../../hooks/use-location';
import type { MapTabParams } from '../../navigation/map-screens';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Card, Divider } from '../ui/card';
import { Icon, IconTile } from '../ui/icon';
import { RouteBadgeView } from './route-badge';
import { OperatorAttribution } from './source-links';
import { StatusLabel } from './status-label';
import { TransitRow } from './transit-row';

function JourneyOptions({ eventId, journey }: { eventId: string; journey: Journey }): ReactElement {
  const navigation = useNavigation<RootScreenProps<'EventDetail'>['navigation']>();
  const { walkingMinutes, ridePlan, now } = useGetThere(journey);
  const openMap = (params: MapTabParams): void =>
    navigation.popTo('Tabs', { screen: 'Map', params });

  const walkRow = (
    <TransitRow
      title={formatWalkingMinutes(walkingMinutes)}
      leading={<IconTile name="walk" />}
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      onPress={() => openMap({ eventId })}
    />
  );
  if (!ridePlan) return walkRow;

  const { ride, badge, originStop, leaveBy, arriveAt } = ridePlan;
  const title = formatLeaveBy(leaveBy, now);
  const detail = `From ${originStop.name} · arrive ${formatTime(arriveAt)}`;
  const status = getDisplayStatus(ride, now);
  return (
    <>
      <TransitRow
        title={title}
        detail={detail}
        accessibilityLabel={`${title}, ${badge.name}, ${detail}, ${STATUS_LABELS[status]}`}
        leading={<RouteBadgeView badge={badge} />}
        trailing={<StatusLabel status={status} />}
        onPress={() => openMap({ trip: getTripSelection(ride.operatorId, originStop.id, ride) })}
      />
      <Divider />
      {walkRow}
      <OperatorAttribution operatorIds={[ride.operatorId]} />
    </>
  );
}

/** Renders nothing while the member's position or the event's coordinates are unknown. */
export function GetThereCard({ event }: { event: CampusEvent }): ReactElement | null {
  const { permission, coordinates, enableLocation } = useLocation();
  const needsPermission = permission !== null && permission !== 'granted';
  if (!hasCoordinates(event) || (!coordinates && !needsPermission)) return null;

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary" role="heading">
        Get there
      </AppText>
      {coordinates ? (
        <JourneyOptions
          eventId={event.id}
          journey={{ origin: coordinates, destination: event, startAt: event.startAt }}
        />
      ) : (
        <TransitRow
          title={permission === 'blocked' ? 'Allow location in Settings' : 'Enable location'}
          detail="See the walk and the best ride from where you are."
          leading={<IconTile name="navigate-outline" />}
          onPress={() => void enableLocation()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.md, paddingBottom: SPACING.xs } });
