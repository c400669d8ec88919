import { MAP_LAYERS, type MapLayer } from '@quadhop/domain/map/layers';
import { getNearest } from '@quadhop/domain/map/nearby';
import { isInRegion } from '@quadhop/domain/map/region';
import type { TransitStop } from '@quadhop/domain/transit/network';
import { OPERATORS } from '@quadhop/domain/transit/operators';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapModel } from '../../hooks/map/use-map-model';
import { useMapLayers } from '../../hooks/map/use-map-preferences';
import { useAnnouncement } from '../../hooks/use-announcement';
import { SHADOWS, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Chip, ChipRow } from '../ui/chip';
import type { IconName } from '../ui/icon';
import { IconButton } from '../ui/icon-button';

function getLayerChip(layer: MapLayer): { label: string; icon: IconName } {
  if (layer === 'venues') return { label: 'Venues', icon: 'business' };
  if (layer === 'events') return { label: 'Events', icon: 'calendar' };
  return { label: OPERATORS[layer].name, icon: OPERATORS[layer].mode };
}

function NearestStopOffer({ stop, onClose }: { stop: TransitStop; onClose(): void }): ReactElement {
  const { actions } = useMapModel();
  const { name, mode, hasVehiclePositions } = OPERATORS[stop.operatorId];
  const title = `No ${name} ${mode === 'train' ? 'stations' : 'stops'} in view`;
  useAnnouncement(title);

  function showStop(): void {
    onClose();
    actions.open({ kind: 'stop', stopId: stop.id });
  }

  return (
    <Card style={styles.offer}>
      <View style={styles.offerText}>
        <AppText variant="headline">{title}</AppText>
        {!hasVehiclePositions && (
          <AppText variant="footnote" color="textSecondary">
            {`${name} publishes times, but no ${mode} positions.`}
          </AppText>
        )}
        <Button
          label={`Go to ${stop.name}`}
          size="small"
          onPress={showStop}
          style={styles.button}
        />
      </View>
      <IconButton label="Dismiss" icon="close" variant="plain" onPress={onClose} />
    </Card>
  );
}

/** The toggles. Turning on an operator with nothing in view offers its nearest stop. */
export function LayerControls(): ReactElement {
  const { network, region, origin } = useMapModel();
  const { layers, toggleLayer } = useMapLayers();
  const [offeredStop, setOfferedStop] = useState<TransitStop>();

  function handleToggle(layer: MapLayer): void {
    const stops = network.stops.filter((stop) => stop.operatorId === layer);
    const hasOffer = !layers.includes(layer) && !stops.some((stop) => isInRegion(stop, region));
    setOfferedStop(hasOffer ? getNearest(stops, origin)[0] : undefined);
    toggleLayer(layer);
  }

  return (
    <>
      <ChipRow>
        {MAP_LAYERS.map((layer) => (
          <Chip
            key={layer}
            {...getLayerChip(layer)}
            isSelected={layers.includes(layer)}
            onPress={() => handleToggle(layer)}
          />
        ))}
      </ChipRow>
      {offeredStop && !isInRegion(offeredStop, region) && (
        <NearestStopOffer stop={offeredStop} onClose={() => setOfferedStop(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingRight: SPACING.xs,
    boxShadow: SHADOWS.floating,
  },
  offerText: { flex: 1, paddingTop: SPACING.md },
  button: { alignSelf: 'flex-start', marginTop: SPACING.md },
});
