import type { TripSelection } from '@quadhop/domain/map/selection';

/** What the Map tab opens on. Set one of them. */
export type MapTabParams = { eventId?: string; venueId?: string; trip?: TripSelection };
