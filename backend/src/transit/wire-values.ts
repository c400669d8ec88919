import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { OperatorId } from '@quadhop/domain/transit/operators';
import { getQualifiedId } from '@quadhop/domain/transit/qualified-id';

/** Five decimal places are about 1 m. More would only enlarge responses. */
const COORDINATE_SCALE = 100_000;

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lng: Math.round(lng * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

export function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function qualifyNullableId(operatorId: OperatorId, feedId: string | null): string | null {
  return feedId === null ? null : getQualifiedId(operatorId, feedId);
}
