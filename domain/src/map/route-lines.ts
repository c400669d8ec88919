import { decodePath } from '../transit/decode-path';
import type { TransitRoute } from '../transit/network';
import type { MapPolyline } from './map-features';
import { getEnclosingRegion, isRegionOverlapping, type MapRegion } from './region';

export interface RouteLine extends Omit<MapPolyline, 'emphasis'> {
  routeId: string;
  region: MapRegion;
}

export function getRouteLines(route: TransitRoute): RouteLine[] {
  return route.variants.flatMap((variant, index) => {
    const points = decodePath(variant.encodedPath);
    const region = getEnclosingRegion(points);
    if (!region) return [];
    return { id: `${route.id}:${index}`, routeId: route.id, color: route.color, points, region };
  });
}

function getEmphasis(routeId: string, selectedRouteId: string | null): MapPolyline['emphasis'] {
  if (selectedRouteId === null) return 'normal';
  return routeId === selectedRouteId ? 'highlighted' : 'dimmed';
}

/** Returns the `lines` that reach into `region`, with those of the selected route last, on top. */
export function selectPolylines(
  lines: RouteLine[],
  region: MapRegion,
  selectedRouteId: string | null,
): MapPolyline[] {
  const polylines = lines
    .filter((line) => isRegionOverlapping(line.region, region))
    .map(({ id, points, color, routeId }) => {
      return { id, points, color, emphasis: getEmphasis(routeId, selectedRouteId) };
    });
  return [
    ...polylines.filter((line) => line.emphasis !== 'highlighted'),
    ...polylines.filter((line) => line.emphasis === 'highlighted'),
  ];
}
