import type { Place } from '@quadhop/domain/assistant/query';
import { getWalkingMinutes, hasCoordinates, type Coordinates } from '@quadhop/domain/geo/distance';

import type { AssistantRequest, SearchableEvent } from '../assistant-request';

export const DEFAULT_WALKING_MINUTES = 10;
/** Finds events whose place is typed differently from the venue's name. */
const SAME_BUILDING_WALKING_MINUTES = 1;

function getOrigins(place: Place, { venues, events, location }: AssistantRequest): Coordinates[] {
  if (place.venueNames.length === 0) return location ? [location] : [];
  return place.venueNames.flatMap(
    (name) =>
      venues.find((venue) => venue.name === name) ??
      events.filter(hasCoordinates).find((event) => event.venueText === name) ??
      [],
  );
}

/** Returns a function that gives an event's walking minutes from `place`, or null when too far. */
export function createPlaceMatcher(
  place: Place,
  maxWalkingMinutes: number | null,
  request: AssistantRequest,
): (event: SearchableEvent) => number | null {
  const origins = getOrigins(place, request);
  const limit =
    place.relation === 'at'
      ? SAME_BUILDING_WALKING_MINUTES
      : (maxWalkingMinutes ?? DEFAULT_WALKING_MINUTES);
  return (event) => {
    if (place.venueNames.some((name) => event.venueText?.includes(name))) return 0;
    const isAtOtherVenue = request.venues.some((venue) => venue.name === event.venueText);
    if (!hasCoordinates(event) || (place.relation === 'at' && isAtOtherVenue)) return null;
    const walkingMinutes = Math.min(...origins.map((origin) => getWalkingMinutes(origin, event)));
    return walkingMinutes <= limit ? walkingMinutes : null;
  };
}
