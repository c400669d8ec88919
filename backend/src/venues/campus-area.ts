import { CAMPUS } from '@quadhop/domain/campus';
import { getDistanceMeters, type Coordinates } from '@quadhop/domain/geo/distance';

export const MAX_CAMPUS_DISTANCE_KM = 100;

/** Coordinates outside this area come from a wrong geocode or a typing mistake. */
export function isNearCampus(coordinates: Coordinates): boolean {
  return getDistanceMeters(CAMPUS.center, coordinates) <= MAX_CAMPUS_DISTANCE_KM * 1000;
}
