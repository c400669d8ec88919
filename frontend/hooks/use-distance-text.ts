import type { CampusEvent } from '@quadhop/domain/events/event';
import { getEventWalkingMinutes } from '@quadhop/domain/events/event-filters';
import { formatWalkingMinutes } from '@quadhop/domain/geo/distance';

import { useLocation } from './use-location';

/** Returns "4 min walk", or the reason why the distance is not known. */
export function useDistanceText(event: CampusEvent): string {
  const { permission, coordinates } = useLocation();
  if (permission !== null && permission !== 'granted') return 'Enable location for distance';
  const walkingMinutes = getEventWalkingMinutes(event, coordinates);
  return walkingMinutes === null ? 'Distance unknown' : formatWalkingMinutes(walkingMinutes);
}
