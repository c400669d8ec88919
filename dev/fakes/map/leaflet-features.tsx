import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { MapMarker, MapPolyline } from '@quadhop/domain/map/map-features';
import { MARKER_IMAGES } from '@quadhop/frontend/services/map/marker-images';
import {
  getMarkerLayout,
  getMarkerZIndex,
  GLIDE_DURATION_MS,
} from '@quadhop/frontend/services/map/marker-layout';
import { VehicleIcon } from '@quadhop/frontend/services/map/vehicle-icon';
import { MARKER_COLORS, ROUTE_LINE_STYLES } from '@quadhop/frontend/styles/map-palette';
import L from 'leaflet';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Image, View } from 'react-native';

/** Leaflet stacks markers by their pixel row, so an offset must exceed the map's height. */
const Z_INDEX_STEP = 10_000;

type LeafletMarkerProps = MapMarker & {
  map: L.Map;
  isReducedMotion: boolean;
  onPress?: (markerId: string) => void;
};

function glideMarker(layer: L.Marker, target: Coordinates): () => void {
  const origin = layer.getLatLng();
  const startTime = performance.now();
  let frameId = requestAnimationFrame(function drawFrame() {
    const progress = Math.min((performance.now() - startTime) / GLIDE_DURATION_MS, 1);
    layer.setLatLng([
      origin.lat + (target.lat - origin.lat) * progress,
      origin.lng + (target.lng - origin.lng) * progress,
    ]);
    if (progress < 1) frameId = requestAnimationFrame(drawFrame);
  });
  return () => cancelAnimationFrame(frameId);
}

export const LeafletMarker = memo(function LeafletMarker(props: LeafletMarkerProps): ReactElement {
  const { map, id, lat, lng, label, onPress } = props;
  const { width, height, anchorY } = getMarkerLayout(props);
  const zIndex = getMarkerZIndex(props);
  const isGliding = props.kind === 'vehicle' && !props.isReducedMotion;
  const [element] = useState(() => document.createElement('div'));
  const [layer] = useState(() => L.marker([lat, lng], { keyboard: false }));

  useEffect(() => {
    const iconAnchor = L.point(width / 2, height * anchorY);
    layer.setIcon(
      L.divIcon({ html: element, className: '', iconSize: [width, height], iconAnchor }),
    );
    layer.setZIndexOffset(zIndex * Z_INDEX_STEP).on('click', () => onPress?.(id));
    layer.addTo(map);
    return () => void layer.remove().off('click');
  }, [map, layer, element, width, height, anchorY, zIndex, id, onPress]);

  useEffect(() => {
    if (isGliding && !layer.getLatLng().equals([lat, lng])) return glideMarker(layer, { lat, lng });
    layer.setLatLng([lat, lng]);
  }, [layer, lat, lng, isGliding]);

  return createPortal(
    <View role="button" aria-label={label} testID={`marker-${id}`}>
      {props.kind === 'vehicle' ? (
        <VehicleIcon {...props} />
      ) : (
        <Image source={MARKER_IMAGES[props.icon]} style={{ width, height }} aria-hidden />
      )}
    </View>,
    element,
  );
});

export function LeafletPolyline({
  map,
  points,
  color,
  emphasis,
}: MapPolyline & { map: L.Map }): null {
  useEffect(() => {
    const { width, alpha } = ROUTE_LINE_STYLES[emphasis];
    const layer = L.polyline(points, { color: color + alpha, weight: width, interactive: false });
    layer.addTo(map);
    if (emphasis === 'dimmed') layer.bringToBack();
    return () => void layer.remove();
  }, [map, points, color, emphasis]);
  return null;
}

export function LeafletUserLocation({ map, lat, lng }: Coordinates & { map: L.Map }): null {
  useEffect(() => {
    const fill = { fillColor: MARKER_COLORS.userLocation, interactive: false, pane: 'shadowPane' };
    const layer = L.layerGroup([
      L.circleMarker([lat, lng], { ...fill, radius: 19, stroke: false, fillOpacity: 0.22 }),
      L.circleMarker([lat, lng], {
        ...fill,
        radius: 8,
        color: MARKER_COLORS.outline,
        fillOpacity: 1,
      }),
    ]).addTo(map);
    return () => void layer.remove();
  }, [map, lat, lng]);
  return null;
}
