import { BASE_MAP_COLORS } from '@quadhop/frontend/styles/map-palette';
import L from 'leaflet';
import { useEffect, useState } from 'react';

import { getDevServerUrl } from '../../addresses';
import { createSchematicCampus, type BaseMap, type FeatureKind } from './schematic-campus';

const BASE_MAP_URL = `${getDevServerUrl(window.location.hostname)}/base-map.geojson`;

/** The dev server has the captured base map only when `REAL_DATA_DIRECTORY` is set. */
async function loadBaseMap(): Promise<BaseMap> {
  const response = await fetch(BASE_MAP_URL).catch(() => null);
  return response?.status === 200 ? response.json() : createSchematicCampus();
}

function getFeatureStyle(kind: FeatureKind, colorScheme: 'light' | 'dark'): L.PathOptions {
  const { road, park, water, building } = BASE_MAP_COLORS[colorScheme];
  if (kind === 'street') return { color: road, weight: 9 };
  if (kind === 'road') return { color: road, weight: 3 };
  const color = { grass: park, water, building }[kind];
  return { color, weight: 2, fillOpacity: 1 };
}

export function LeafletBaseMap({
  map,
  colorScheme,
}: {
  map: L.Map;
  colorScheme: 'light' | 'dark';
}): null {
  const [baseMap, setBaseMap] = useState<BaseMap | null>(null);
  useEffect(() => void loadBaseMap().then(setBaseMap), []);

  useEffect(() => {
    if (!baseMap) return;
    if (!map.getPane('base')) map.createPane('base');
    const renderer = L.canvas({ pane: 'base', padding: 0.5 });
    const layer = L.geoJSON(baseMap, {
      interactive: false,
      style: (feature) => ({ renderer, ...getFeatureStyle(feature?.properties.kind, colorScheme) }),
    }).addTo(map);
    return () => {
      layer.remove();
      renderer.remove();
    };
  }, [map, baseMap, colorScheme]);
  return null;
}
