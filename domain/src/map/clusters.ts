import Supercluster from 'supercluster';

import type { Coordinates } from '../geo/distance';
import { getBoundingBox, isInRegion, TILE_SIZE_POINTS, type MapRegion } from './region';

export type Cluster<T> = [T, ...T[]];
/** Returns the groups in `region` that would overlap at `zoom`. A lone item is a group of one. */
export type ClusterIndex<T> = (region: MapRegion, zoom: number) => Cluster<T>[];

/** Each query clusters one zoom level of one region, because the whole network would drop frames. */
export function createClusterIndex<T extends Coordinates>(
  items: readonly T[],
  radiusPoints: number,
): ClusterIndex<T> {
  return (region, zoom) => {
    const level = Math.round(zoom);
    const options = {
      radius: radiusPoints,
      extent: TILE_SIZE_POINTS,
      minZoom: level,
      maxZoom: level,
    };
    const index = new Supercluster<{ item: T }>(options).load(
      items
        .filter((item) => isInRegion(item, region))
        .map((item) => ({
          type: 'Feature',
          properties: { item },
          geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
        })),
    );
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
