import polyline from '@mapbox/polyline';
import type { Coordinates } from '@quadhop/domain/geo/distance';
import simplify from 'simplify-js';

import { appendToGroup } from '../collections';
import { readTable, type GtfsArchive } from './gtfs-archive';

/** About 3 m, less than the width of a drawn line at street zoom. */
const SIMPLIFY_TOLERANCE_DEGREES = 0.00003;

export function encodePath(points: Coordinates[]): string {
  const planarPoints = points.map(({ lat, lng }) => ({ x: lng, y: lat }));
  const simplifiedPoints = simplify(planarPoints, SIMPLIFY_TOLERANCE_DEGREES);
  return polyline.encode(simplifiedPoints.map(({ x, y }) => [y, x]));
}

/** Returns each shape's simplified, encoded path by shape id. */
export function readShapes(archive: GtfsArchive): Map<string, string> {
  const pointsByShapeId = new Map<string, (Coordinates & { sequence: number })[]>();
  readTable(
    archive,
    {
      name: 'shapes.txt',
      isOptional: true,
      requiredColumns: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
    },
    (row) => {
      const lat = Number(row.shape_pt_lat);
      const lng = Number(row.shape_pt_lon);
      if (!lat && !lng) return;
      appendToGroup(pointsByShapeId, row.shape_id, {
        lat,
        lng,
        sequence: Number(row.shape_pt_sequence),
      });
    },
  );
  return new Map(
    [...pointsByShapeId].map(([shapeId, points]) => [
      shapeId,
      encodePath(points.sort((first, second) => first.sequence - second.sequence)),
    ]),
  );
}
