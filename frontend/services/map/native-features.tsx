import type {
  ImageMarker,
  MapMarker,
  MapPolyline,
  VehicleMarker,
} from '@quadhop/domain/map/map-features';
import { memo, useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, Polyline, type MapMarkerProps } from 'react-native-maps';

import { ROUTE_LINE_STYLES } from '../../styles/map-palette';
import { MARKER_IMAGES } from './marker-images';
import { getMarkerLayout, getMarkerZIndex, GLIDE_DURATION_MS } from './marker-layout';
import { toLatLng } from './native-coordinates';
import { VehicleIcon } from './vehicle-icon';

interface PressProps {
  onPress?: (markerId: string) => void;
}

function getCommonProps(
  marker: MapMarker,
  onPress: PressProps['onPress'],
): Omit<MapMarkerProps, 'coordinate'> {
  const { height, anchorY } = getMarkerLayout(marker);
  return {
    identifier: marker.id,
    accessibilityRole: 'button',
    accessibilityLabel: marker.label,
    // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
    anchor: { x: 0.5, y: anchorY },
    centerOffset: { x: 0, y: (0.5 - anchorY) * height },
    zIndex: getMarkerZIndex(marker),
    stopPropagation: true,
    onPress: () => onPress?.(marker.id),
  };
}

export const NativeImageMarker = memo(function NativeImageMarker({
  onPress,
  ...marker
}: ImageMarker & PressProps): ReactElement {
  return (
    <Marker
      {...getCommonProps(marker, onPress)}
      coordinate={toLatLng(marker)}
      image={MARKER_IMAGES[marker.icon]}
      tracksViewChanges={false}
    />
  );
});

export const NativeVehicleMarker = memo(function NativeVehicleMarker({
  onPress,
  isReducedMotion,
  ...marker
}: VehicleMarker & PressProps & { isReducedMotion: boolean }): ReactElement {
  const { lat, lng, badgeText, color, bearing, isStale } = marker;
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);

  // A new `coordinate` would make the marker jump, so it follows only when the glide has ended.
  const [restPosition, setRestPosition] = useState({ lat, lng });
  const isAtRest = restPosition.lat === lat && restPosition.lng === lng;
  useEffect(() => {
    if (isAtRest) return;
    if (!isReducedMotion) {
      markerRef.current?.animateMarkerToCoordinate(toLatLng({ lat, lng }), GLIDE_DURATION_MS);
    }
    const timer = setTimeout(() => setRestPosition({ lat, lng }), GLIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lat, lng, isAtRest, isReducedMotion]);

  // Android shows a bitmap of the view. Replacing the view instead would flash the default pin.
  useEffect(() => markerRef.current?.redraw(), [badgeText, color, bearing, isStale]);

  return (
    <Marker
      {...getCommonProps(marker, onPress)}
      ref={markerRef}
      coordinate={toLatLng(isReducedMotion ? marker : restPosition)}
      tracksViewChanges={false}
    >
      <View collapsable={false}>
        <VehicleIcon badgeText={badgeText} color={color} bearing={bearing} isStale={isStale} />
      </View>
    </Marker>
  );
});

export const NativePolyline = memo(function NativePolyline({
  points,
  color,
  emphasis,
}: MapPolyline): ReactElement {
  const { width, alpha, zIndex } = ROUTE_LINE_STYLES[emphasis];
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={color + alpha}
      strokeWidth={width}
      zIndex={zIndex}
      lineCap="round"
      lineJoin="round"
    />
  );
});
