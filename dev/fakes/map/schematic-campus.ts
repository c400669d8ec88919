import { CAMPUS } from '@quadhop/domain/campus';
import type { Feature, FeatureCollection, Geometry } from 'geojson';
import L from 'leaflet';

import { STREETS } from '../../sample-feeds/transit/streets';

export type FeatureKind = 'grass' | 'water' | 'building' | 'road' | 'street';
export type BaseMap = FeatureCollection<Geometry, { kind: FeatureKind }>;
type BaseFeature = Feature<Geometry, { kind: FeatureKind }>;

// The schematic is drawn in metres from the campus centre, on axes aligned with Palm Drive.
const GRID_ROTATION_RADIANS = (15 * Math.PI) / 180;
const [COSINE, SINE] = [Math.cos(GRID_ROTATION_RADIANS), Math.sin(GRID_ROTATION_RADIANS)];
const METERS_PER_LAT_DEGREE = 111_200;
const METERS_PER_LNG_DEGREE = 88_300;
const LOT_METERS = 75;
const LOTS_PER_SIDE = 60;
const LOTS_PER_BLOCK = 3;
const STREET_CLEARANCE_METERS = 38;

const OPEN_SPACES = [
  { kind: 'grass', lat: 37.43, lng: -122.1695, xRadius: 62, yRadius: 115 }, // The Oval
  { kind: 'grass', lat: 37.4362, lng: -122.1678, xRadius: 330, yRadius: 340 }, // Arboretum
  { kind: 'grass', lat: 37.4345, lng: -122.1611, xRadius: 110, yRadius: 135 }, // Stadium
  { kind: 'grass', lat: 37.4304, lng: -122.1657, xRadius: 70, yRadius: 70 }, // Frost
  { kind: 'grass', lat: 37.4215, lng: -122.1855, xRadius: 380, yRadius: 480 }, // Golf course
  { kind: 'water', lat: 37.4219, lng: -122.1765, xRadius: 170, yRadius: 185 }, // Lagunita
] as const;

function toGrid(lat: number, lng: number): L.Point {
  const east = (lng - CAMPUS.center.lng) * METERS_PER_LNG_DEGREE;
  const north = (lat - CAMPUS.center.lat) * METERS_PER_LAT_DEGREE;
  return L.point(east * COSINE - north * SINE, east * SINE + north * COSINE);
}

function createFeature(kind: FeatureKind, points: L.Point[]): BaseFeature {
  const coordinates = points.map(({ x, y }) => [
    CAMPUS.center.lng + (x * COSINE + y * SINE) / METERS_PER_LNG_DEGREE,
    CAMPUS.center.lat + (y * COSINE - x * SINE) / METERS_PER_LAT_DEGREE,
  ]);
  const geometry: Geometry =
    kind === 'road' || kind === 'street'
      ? { type: 'LineString', coordinates }
      : { type: 'Polygon', coordinates: [coordinates] };
  return { type: 'Feature', properties: { kind }, geometry };
}

const streets = Object.values(STREETS).map((path) => path.map(([lat, lng]) => toGrid(lat, lng)));
const openSpaces = OPEN_SPACES.map((space) => ({ ...space, center: toGrid(space.lat, space.lng) }));

function isLotFree(lot: L.Point): boolean {
  const isNearStreet = streets.some((path) =>
    path.some(
      (point, index) =>
        L.LineUtil.pointToSegmentDistance(lot, point, path[index + 1] ?? point) <
        STREET_CLEARANCE_METERS,
    ),
  );
  const isInOpenSpace = openSpaces.some(({ center, xRadius, yRadius }) => {
    const { x, y } = lot.subtract(center);
    return Math.hypot(x / (xRadius + LOT_METERS / 2), y / (yRadius + LOT_METERS / 2)) < 1;
  });
  return !isNearStreet && !isInOpenSpace;
}

function createBuilding(lot: L.Point): BaseFeature {
  // Sines of the position vary the sizes, and give the same campus on every load.
  const halfWidth = 20 + 8 * Math.sin(lot.x * 12.9 + lot.y * 7.3);
  const halfHeight = 20 + 8 * Math.sin(lot.x * 4.1 + lot.y * 23.7);
  const box = L.bounds(lot.subtract([halfWidth, halfHeight]), lot.add([halfWidth, halfHeight]));
  const corners = [box.getTopLeft(), box.getTopRight(), box.getBottomRight(), box.getBottomLeft()];
  return createFeature('building', corners);
}

function createEllipse({
  kind,
  center,
  xRadius,
  yRadius,
}: (typeof openSpaces)[number]): BaseFeature {
  const angles = Array.from({ length: 48 }, (_, index) => (index * Math.PI) / 24);
  const points = angles.map((angle) =>
    center.add([xRadius * Math.cos(angle), yRadius * Math.sin(angle)]),
  );
  return createFeature(kind, points);
}

/** Returns invented blocks and buildings around the streets that the sample lines run on. */
export function createSchematicCampus(): BaseMap {
  const extent = (LOTS_PER_SIDE * LOT_METERS) / 2;
  const offsets = Array.from({ length: LOTS_PER_SIDE }, (_, index) => index * LOT_METERS - extent);
  const roads = offsets
    .filter((_, index) => index % LOTS_PER_BLOCK === 0)
    .flatMap((offset) => [
      createFeature('road', [L.point(offset, -extent), L.point(offset, extent)]),
      createFeature('road', [L.point(-extent, offset), L.point(extent, offset)]),
    ]);
  const lots = offsets.flatMap((x) =>
    offsets.map((y) => L.point(x + LOT_METERS / 2, y + LOT_METERS / 2)),
  );
  return {
    type: 'FeatureCollection',
    features: [
      ...roads,
      ...lots.filter(isLotFree).map(createBuilding),
      ...openSpaces.map(createEllipse),
      ...streets.map((path) => createFeature('street', path)),
    ],
  };
}
