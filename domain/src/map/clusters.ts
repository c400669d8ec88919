import Supercluster from 'supercluster';

import type { Coordinates } from '../geo/distance';
import { getBoundingBox, TILE_SIZE_POINTS, type MapRegion } from './region';

export type Cluster<T> = [T, ...T[]];
/** Returns the groups in `region` that would overlap at `zoom`. A lone item is a group of one. */
export type ClusterIndex<T> = (region: MapRegion, zoom: number) => Cluster<T>[];

function buildLevel<T extends Coordinates>(
  items: readonly T[],
  radiusPoints: number,
  level: number,
): Supercluster<{ item: T }> {
  const options = {
    radius: radiusPoints,
    extent: TILE_SIZE_POINTS,
    minZoom: level,
    maxZoom: level,
  };
  return new Supercluster<{ item: T }>(options).load(
    items.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
    })),
  );
}

/** Each zoom level is clustered when first shown, because all levels at once would drop frames. */
export function createClusterIndex<T extends Coordinates>(
  items: readonly T[],
  radiusPoints: number,
): ClusterIndex<T> {
  const indexByLevel = new Map<number, Supercluster<{ item: T }>>();
  return (region, zoom) => {
    const level = Math.round(zoom);
    const index = indexByLevel.get(level) ?? buildLevel(items, radiusPoints, level);
    indexByLevel.set(level, index);
    return index
      .getClusters(getBoundingBox(region), level)
      .flatMap(({ properties }): Cluster<T>[] => {
        if ('item' in properties) return [[properties.item]];
        const leaves = index.getLeaves(properties.cluster_id, Infinity);
        const [first, ...others] = leaves.map((leaf) => leaf.properties.item);
        return first ? [[first, ...others]] : [];
      });
  };
}
