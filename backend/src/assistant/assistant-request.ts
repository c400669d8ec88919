import type { Query } from '@quadhop/domain/assistant/query';
import type { CampusEvent } from '@quadhop/domain/events/event';
import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { Venue } from '@quadhop/domain/venues/venue';

export type SearchableEvent = Pick<
  CampusEvent,
  | 'id'
  | 'title'
  | 'description'
  | 'vibe'
  | 'startAt'
  | 'endAt'
  | 'isAllDay'
  | 'venueText'
  | 'lat'
  | 'lng'
>;

export type NamedVenue = Pick<Venue, 'name' | 'lat' | 'lng'>;

/** Everything that an answer depends on. */
export interface AssistantRequest {
  message: string;
  previousQuery: Query | null;
  /** Published events only: any of them can be cited. */
  events: SearchableEvent[];
  venues: NamedVenue[];
  location: Coordinates | null;
  now: Date;
}
