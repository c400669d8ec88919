import { OPERATOR_IDS } from '@quadhop/domain/transit/operators';
import type { TransitStop } from '@quadhop/domain/transit/network';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapModel } from '../../hooks/map/use-map-model';
import { useLocation } from '../../hooks/use-location';
import { SPACING } from '../../styles/tokens';
import { ErrorState } from '../ui/empty-state';
import { ListRow } from '../ui/list-row';
import { RowSkeletons } from './departure-row';
import { PanelNote, PanelState, SectionLabel } from './panel-layout';
import { StopSummary } from './stop-summary';

function StopSection({ title, stops }: { title: string; stops: TransitStop[] }): ReactElement {
  return (
    <View>
      <SectionLabel title={title} />
      <View style={styles.stops}>
        {stops.map((stop) => (
          <StopSummary key={stop.id} stop={stop} />
        ))}
      </View>
    </View>
  );
}

function LocationPrompt(): ReactElement | null {
  const { permission, enableLocation } = useLocation();
  if (permission === null || permission === 'granted') return null;
  return (
    <ListRow
      icon="navigate-outline"
      label={permission === 'blocked' ? 'Open Settings' : 'Enable location'}
      description="Your location finds the stops near you and the walk to each."
      onPress={() => void enableLocation()}
    />
  );
}

/** The saved stops, then the nearby ones. Nearby stops where nothing runs come last. */
export function NearbyStops(): ReactElement {
  const { networkState, savedStops, nearbyStops, layers, origin, location, transit } =
    useMapModel();
  if (networkState.isLoading) return <RowSkeletons label="Loading stops" count={4} />;
  if (networkState.error) {
    return (
      <PanelState>
        <ErrorState
          title="Stops didn’t load"
          error={networkState.error}
          onRetry={networkState.retry}
        />
      </PanelState>
    );
  }

  function isIdle(stop: TransitStop): boolean {
    const board = transit.getBoard(stop);
    return board.status === 'available' && board.groups.length === 0;
  }
  const sortedStops = [
    ...nearbyStops.filter((stop) => !isIdle(stop)),
    ...nearbyStops.filter(isIdle),
  ];
  const hasOperator = OPERATOR_IDS.some((operatorId) => layers.includes(operatorId));

  return (
    <>
      {savedStops.length > 0 && <StopSection title="Saved stops" stops={savedStops} />}
      <StopSection
        title={origin === location ? 'Stops near you' : 'Stops in this area'}
        stops={sortedStops}
      />
      {sortedStops.length === 0 && (
        <PanelNote>
          {hasOperator
            ? 'No stops here. Move the map, or search for a stop by name.'
            : 'Turn on an operator at the top of the map to see its stops.'}
        </PanelNote>
      )}
      <LocationPrompt />
    </>
  );
}

const styles = StyleSheet.create({ stops: { gap: SPACING.sm } });
