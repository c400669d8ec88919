import { formatDataAge } from '@quadhop/domain/map/departure-text';
import type { OperatorVehicle } from '@quadhop/domain/map/live-transit';
import { getVehicleLabel, getVehicleSelection } from '@quadhop/domain/map/marker-items';
import { describeTrip, findRoute, getRouteTitle } from '@quadhop/domain/map/network-index';
import {
  formatStopSummary,
  formatVehiclePosition,
  formatVenueSummary,
} from '@quadhop/domain/map/item-text';
import { getRouteBadge } from '@quadhop/domain/map/route-badge';
import { isStale } from '@quadhop/domain/transit/freshness';
import type { TransitRoute, TransitStop } from '@quadhop/domain/transit/network';
import { OPERATORS } from '@quadhop/domain/transit/operators';
import { getOpenState, HOURS_NOT_PUBLISHED_LABEL } from '@quadhop/domain/venues/open-state';
import type { Venue } from '@quadhop/domain/venues/venue';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapModel } from '../../hooks/map/use-map-model';
import { VENUE_STYLES } from '../../styles/map-palette';
import { FIXED_COLORS, RADII, SPACING } from '../../styles/tokens';
import { Icon, IconTile } from '../ui/icon';
import { BADGE_WIDTH, RouteBadgeView } from './route-badge';
import { StatusLabel } from './status-label';
import { TransitRow } from './transit-row';

const MAX_STOP_BADGE_COUNT = 3;

export function StopRow({ stop }: { stop: TransitStop }): ReactElement {
  const { network, location, actions } = useMapModel();
  const badges = stop.routeIds.map((id) => getRouteBadge(findRoute(network, id), stop.operatorId));
  return (
    <TransitRow
      title={stop.name}
      detail={formatStopSummary(stop, location)}
      leading={<IconTile name={`${OPERATORS[stop.operatorId].mode}-outline`} />}
      trailing={
        badges.length <= MAX_STOP_BADGE_COUNT && (
          <View style={styles.badges}>
            {badges.map((badge, index) => (
              <RouteBadgeView key={index} badge={badge} size="small" />
            ))}
          </View>
        )
      }
      onPress={() => actions.push({ kind: 'stop', stopId: stop.id })}
    />
  );
}

export function RouteRow({ route }: { route: TransitRoute }): ReactElement {
  const { actions } = useMapModel();
  const badge = getRouteBadge(route, route.operatorId);
  return (
    <TransitRow
      title={getRouteTitle(route)}
      detail={badge.name}
      leading={<RouteBadgeView badge={badge} />}
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      onPress={() => actions.push({ kind: 'route', routeId: route.id, variantIndex: 0 })}
    />
  );
}

export function VehicleRow({ vehicle }: { vehicle: OperatorVehicle }): ReactElement {
  const { network, now, actions } = useMapModel();
  const { badge, destination } = describeTrip(network, vehicle.operatorId, vehicle);
  const position = formatVehiclePosition(vehicle, network);
  const isPositionStale = isStale(vehicle.updatedAt, now);
  const freshness = isPositionStale ? `Stale. ${formatDataAge(vehicle.updatedAt, now)}` : 'Live';
  return (
    <TransitRow
      title={destination}
      detail={position}
      accessibilityLabel={`${getVehicleLabel(vehicle, network)}, ${position}, ${freshness}`}
      leading={<RouteBadgeView badge={badge} />}
      trailing={<StatusLabel status={isPositionStale ? 'stale' : 'live'} />}
      onPress={() => actions.push(getVehicleSelection(vehicle))}
    />
  );
}

export function VenueIcon({ venue }: { venue: Venue }): ReactElement {
  const { color, icon } = VENUE_STYLES[venue.category];
  return (
    <View style={[styles.venueIcon, { backgroundColor: color }]}>
      <Icon name={icon} fixedColor={FIXED_COLORS.white} />
    </View>
  );
}

export function VenueRow({ venue }: { venue: Venue }): ReactElement {
  const { location, now, actions } = useMapModel();
  const hoursText = getOpenState(venue, now)?.label ?? HOURS_NOT_PUBLISHED_LABEL;
  return (
    <TransitRow
      title={venue.name}
      detail={`${formatVenueSummary(venue, location)} · ${hoursText}`}
      leading={<VenueIcon venue={venue} />}
      onPress={() => actions.push({ kind: 'venue', venueId: venue.id })}
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: SPACING.xs },
  venueIcon: {
    width: BADGE_WIDTH,
    height: BADGE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});
