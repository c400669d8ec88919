import { getBoundingBox, type MapRegion } from '@quadhop/domain/map/region';
import type { MapViewProps } from '@quadhop/frontend/services/map-view';
import { BASE_MAP_COLORS } from '@quadhop/frontend/styles/map-palette';
import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { LeafletBaseMap } from './map/leaflet-base-map';
import { LeafletMarker, LeafletPolyline, LeafletUserLocation } from './map/leaflet-features';
import { useDragCancelsClick } from './map/use-drag-cancels-click';

/** Leaflet's own style sheet refers to image files, which Metro cannot bundle from CSS. */
const LEAFLET_CSS = `
  .leaflet-container { overflow: hidden; touch-action: none; user-select: none; outline: none; }
  .leaflet-pane, .leaflet-pane > *, .leaflet-proxy { position: absolute; left: 0; top: 0; }
  .leaflet-base-pane { z-index: 1; }
  .leaflet-overlay-pane { z-index: 2; }
  .leaflet-shadow-pane { z-index: 3; }
  .leaflet-marker-pane { z-index: 4; cursor: pointer; }
  .leaflet-zoom-animated { transform-origin: 0 0; }
  .leaflet-zoom-anim .leaflet-zoom-animated { transition: transform 0.25s ease-out; }
`;

type Padding = NonNullable<MapViewProps['padding']>;

function getVisibleRegion(map: L.Map, padding: Padding): MapRegion {
  const { x: width, y: height } = map.getSize();
  const northWest = map.containerPointToLatLng([0, padding.top]);
  const southEast = map.containerPointToLatLng([width, height - padding.bottom]);
  return {
    lat: (northWest.lat + southEast.lat) / 2,
    lng: (northWest.lng + southEast.lng) / 2,
    latDelta: northWest.lat - southEast.lat,
    lngDelta: southEast.lng - northWest.lng,
  };
}

function showRegion(map: L.Map, region: MapRegion, padding: Padding, animate: boolean): void {
  const [west, south, east, north] = getBoundingBox(region);
  map.invalidateSize({ pan: false }).fitBounds(L.latLngBounds([south, west], [north, east]), {
    paddingTopLeft: [0, padding.top],
    paddingBottomRight: [0, padding.bottom],
    animate,
  });
}

/** The browser preview's map. It loads no tiles. */
export function FakeMapView({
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
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  useDragCancelsClick();

  const moveCamera = useEffectEvent((target: L.Map, canAnimate: boolean) =>
    showRegion(target, camera, padding, canAnimate && !isReducedMotion),
  );
  const reportRegion = useEffectEvent((target: L.Map) => {
    if (target.getSize().x > 0) onRegionChange?.(getVisibleRegion(target, padding));
  });
  const reportPress = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    onPress?.({ lat: latlng.lat, lng: latlng.lng }),
  );

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = L.map(containerRef.current, {
      zoomControl: false,
      attributionControl: false,
      zoomSnap: 0,
      minZoom: 8,
      maxZoom: 19,
    });
    newMap.on('moveend', () => reportRegion(newMap)).on('click', (event) => reportPress(event));
    moveCamera(newMap, false);
    setMap(newMap);
    return () => void newMap.remove();
  }, []);

  useEffect(() => {
    if (map) moveCamera(map, true);
  }, [map, camera]);

  const background = BASE_MAP_COLORS[colorScheme].land;
  return (
    <div
      ref={containerRef}
      role="region"
      aria-label={accessibilityLabel}
      style={{ position: 'absolute', inset: 0, zIndex: 0, background }}
    >
      <style>{LEAFLET_CSS}</style>
      {map && (
        <>
          <LeafletBaseMap map={map} colorScheme={colorScheme} />
          {polylines.map((polyline) => (
            <LeafletPolyline key={polyline.id} map={map} {...polyline} />
          ))}
          {userLocation && <LeafletUserLocation map={map} {...userLocation} />}
          {markers.map((marker) => (
            <LeafletMarker
              key={marker.id}
              map={map}
              {...marker}
              isReducedMotion={isReducedMotion}
              onPress={onMarkerPress}
            />
          ))}
        </>
      )}
    </div>
  );
}
