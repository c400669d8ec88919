export type MapTabParams = { eventId?: string; venueId?: string };
