import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Details, type Region } from 'react-native-maps';

import type { MapViewProps } from './map-view';
import { GOOGLE_MAP_STYLES } from './map/google-map-style';
import { getMarkerZIndex } from './map/marker-layout';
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
  // Google Maps throws when the camera or the padding is set before the map is ready. It becomes
  // ready again each time its screen returns, without the camera moves that were sent meanwhile.
  const [readyCount, setReadyCount] = useState(0);
  const isReady = readyCount > 0;
  /** The last `camera`, or the region that the member has dragged to since. */
  const targetRegionRef = useRef(initialRegion);

  const moveCamera = useEffectEvent((region: Region) => {
    mapRef.current?.animateToRegion(region, isReducedMotion ? 0 : CAMERA_ANIMATION_MS);
  });
  useEffect(() => {
    targetRegionRef.current = toNativeRegion(camera);
  }, [camera]);
  useEffect(() => {
    if (readyCount === 0) return;
    const region = targetRegionRef.current;
    // Android runs a frame's commands before its props, and a new `mapPadding` cancels the move.
    const frameId = requestAnimationFrame(() => moveCamera(region));
    return () => cancelAnimationFrame(frameId);
  }, [camera, readyCount]);

  function handleRegionChange(region: Region, { isGesture }: Details): void {
    if (isGesture) targetRegionRef.current = region;
    onRegionChange?.(fromNativeRegion(region));
  }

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
      onMapReady={() => setReadyCount((count) => count + 1)}
      onPress={(event) => onPress?.(fromLatLng(event.nativeEvent.coordinate))}
      onRegionChangeComplete={handleRegionChange}
    >
      {polylines.map((polyline) => (
        // Apple Maps stacks lines in the order added, so a new emphasis adds the line again.
        <NativePolyline key={`${polyline.id}:${polyline.emphasis}`} {...polyline} />
      ))}
      {markers.map((marker) =>
        marker.kind === 'image' ? (
          // Google Maps reads `zIndex` only when the marker is created.
          <NativeImageMarker
            key={`${marker.id}:${getMarkerZIndex(marker)}`}
            {...marker}
            onPress={onMarkerPress}
          />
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
