import Supercluster from 'supercluster';

import type { Coordinates } from '../geo/distance';
import { getBoundingBox, TILE_SIZE_POINTS, type MapRegion } from './region';

const MAX_ZOOM = 20;

export type Cluster<T> = [T, ...T[]];
/** Returns the groups in `region` that would overlap at `zoom`. A lone item is a group of one. */
export type ClusterIndex<T> = (region: MapRegion, zoom: number) => Cluster<T>[];

export function createClusterIndex<T extends Coordinates>(
  items: readonly T[],
  radiusPoints: number,
): ClusterIndex<T> {
  const index = new Supercluster<{ item: T }>({
    radius: radiusPoints,
    extent: TILE_SIZE_POINTS,
    maxZoom: MAX_ZOOM,
  }).load(
    items.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
    })),
  );

  return (region, zoom) =>
    index
      .getClusters(getBoundingBox(region), Math.min(Math.round(zoom), MAX_ZOOM))
      .flatMap(({ properties }): Cluster<T>[] => {
        if ('item' in properties) return [[properties.item]];
        const leaves = index.getLeaves(properties.cluster_id, Infinity);
        const [first, ...others] = leaves.map((leaf) => leaf.properties.item);
        return first ? [[first, ...others]] : [];
      });
}
