import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { LayerControls } from '../../components/map/layer-controls';
import { LocateButton } from '../../components/map/locate-button';
import { MapSheet } from '../../components/map/map-sheet';
import { useSheetHeights } from '../../components/map/sheet-heights';
import { TransitBanner } from '../../components/map/transit-banner';
import { useScreenInsets } from '../../components/ui/screen-insets';
import { getStartRegion, useMapCamera } from '../../hooks/map/use-map-camera';
import { useMapFeatures } from '../../hooks/map/use-map-features';
import { MapModelContext, useCreateMapModel } from '../../hooks/map/use-map-model';
import { useIsReducedMotion } from '../../hooks/use-device';
import { useLocation } from '../../hooks/use-location';
import { useServices } from '../../hooks/use-services';
import type { TabRoutes } from '../../navigation/routes';
import { useTheme } from '../../styles/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';

export function MapScreen({ route }: BottomTabScreenProps<TabRoutes, 'Map'>): ReactElement {
  const { MapView } = useServices();
  const { scheme } = useTheme();
  const isReducedMotion = useIsReducedMotion();
  const insets = useScreenInsets();
  const { width, height } = useWindowDimensions();
  const { coordinates } = useLocation();

  const [region, setRegion] = useState(() => getStartRegion(coordinates));
  const model = useCreateMapModel(route.params, region);
  const { camera, locateMember } = useMapCamera(model.selection, model, region);
  const { markers, polylines, handleMarkerPress } = useMapFeatures(model, width);

  const sheetHeights = useSheetHeights(height);
  const sheetTop = useSharedValue(0);
  const coveredHeight = Math.min(sheetHeights[model.position], sheetHeights.half);
  const isMapHidden = model.position === 'full';

  return (
    <MapModelContext value={model}>
      <View style={styles.screen}>
        <View aria-hidden={isMapHidden} style={styles.screen}>
          <MapView
            accessibilityLabel="Map of stops, vehicles, venues and events"
            camera={camera}
            markers={markers}
            polylines={polylines}
            padding={{ top: insets.top + MIN_TOUCH_SIZE, bottom: coveredHeight }}
            userLocation={coordinates}
            colorScheme={scheme}
            isReducedMotion={isReducedMotion}
            onMarkerPress={handleMarkerPress}
            onRegionChange={setRegion}
          />
        </View>
        <View
          accessibilityElementsHidden={isMapHidden}
          importantForAccessibility={isMapHidden ? 'no-hide-descendants' : 'auto'}
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.controls]}
        >
          <View testID="map-overlay" style={[styles.overlay, { top: insets.top }]}>
            <LayerControls />
            <TransitBanner />
          </View>
          <LocateButton
            sheetTop={sheetTop}
            minSheetTop={height - sheetHeights.half}
            onPress={locateMember}
          />
        </View>
        <MapSheet heights={sheetHeights} animatedTop={sheetTop} />
      </View>
    </MapModelContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  controls: { pointerEvents: 'box-none' },
  overlay: { position: 'absolute', left: 0, right: 0, gap: SPACING.xs, pointerEvents: 'box-none' },
});
