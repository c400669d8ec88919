import { formatUpdateTime } from '@quadhop/domain/time/format-time';
import { OPERATORS, type OperatorId } from '@quadhop/domain/transit/operators';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMapModel } from '../../hooks/map/use-map-model';
import { SPACING } from '../../styles/tokens';
import { Banner } from '../ui/banner';
import { ARRIVALS_UNAVAILABLE_TITLE } from './arrivals-unavailable';

function formatOperatorNames(operatorIds: OperatorId[]): string {
  return operatorIds.map((id) => OPERATORS[id].name).join(', ');
}

/** Names the widest failure: the connection, then an operator's arrivals, then its positions. */
export function TransitBanner(): ReactElement | null {
  const { transit, now } = useMapModel();
  if (transit.isUnavailable) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="Live data unavailable"
        detail={
          transit.updatedAt ? `Updated ${formatUpdateTime(transit.updatedAt, now)}` : undefined
        }
        style={styles.banner}
      />
    );
  }
  if (transit.failedOperatorIds.length > 0) {
    return (
      <Banner
        icon="time-outline"
        message={ARRIVALS_UNAVAILABLE_TITLE}
        detail={formatOperatorNames(transit.failedOperatorIds)}
        style={styles.banner}
      />
    );
  }
  const operatorIds = (transit.live?.operators ?? [])
    .filter((operator) => operator.status === 'available' && operator.hasVehicleError)
    .map((operator) => operator.operatorId);
  if (operatorIds.length === 0) return null;
  return (
    <Banner
      icon="location-outline"
      message="Positions unavailable"
      detail={formatOperatorNames(operatorIds)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.gutter } });
