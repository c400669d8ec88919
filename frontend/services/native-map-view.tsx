import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import type { MapViewProps } from './map-view';
import { GOOGLE_MAP_STYLES } from './map/google-map-style';
import { fromLatLng, fromNativeRegion, toNativeRegion } from './map/native-coordinates';
import { NativeImageMarker, NativePolyline, NativeVehicleMarker } from './map/native-features';

const CAMERA_ANIMATION_MS = 400;

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMapView({
  accessibilityLabel,
  camera,
  markers,
  polylines = [],
  padding = { top: 0, bottom: 0 },
  userLocation,
  colorScheme,
  isReducedMotion,
  onMarkerPress,
  onPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => toNativeRegion(camera));
  // Google Maps throws when the camera or the padding is set before the map is ready.
  const [isReady, setIsReady] = useState(false);

  const moveCamera = useEffectEvent(() => {
    const durationMs = isReducedMotion ? 0 : CAMERA_ANIMATION_MS;
    mapRef.current?.animateToRegion(toNativeRegion(camera), durationMs);
  });
  useEffect(() => {
    if (isReady) moveCamera();
  }, [camera, isReady]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle={colorScheme}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      showsUserLocation={userLocation !== null}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Vehicle headings are drawn relative to north.
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={(event) => onPress?.(fromLatLng(event.nativeEvent.coordinate))}
      onRegionChangeComplete={(region) => onRegionChange?.(fromNativeRegion(region))}
    >
      {polylines.map((polyline) => (
        // Apple Maps stacks lines in the order added, so a new emphasis adds the line again.
        <NativePolyline key={`${polyline.id}:${polyline.emphasis}`} {...polyline} />
      ))}
      {markers.map((marker) =>
        marker.kind === 'image' ? (
          <NativeImageMarker key={marker.id} {...marker} onPress={onMarkerPress} />
        ) : (
          <NativeVehicleMarker
            key={marker.id}
            {...marker}
            isReducedMotion={isReducedMotion}
            onPress={onMarkerPress}
          />
        ),
      )}
    </MapView>
  );
}
