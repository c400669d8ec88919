import { normalizeSearchText } from '../events/event-filters';
import type { Venue } from '../venues/venue';

function normalizeText(text: string): string {
  return normalizeSearchText(text).replace(/'/g, '');
}

/** Returns the venues whose name holds every word of `query`. Names that start with it lead. */
export function searchVenues(venues: Venue[], query: string): Venue[] {
  const normalizedQuery = normalizeText(query).trim();
  const words = normalizedQuery.split(/\s+/);
  const getRank = (venue: Venue): number =>
    normalizeText(venue.name).startsWith(normalizedQuery) ? 0 : 1;
  return venues
    .filter((venue) => words.every((word) => normalizeText(venue.name).includes(word)))
    .sort(
      (first, second) => getRank(first) - getRank(second) || first.name.localeCompare(second.name),
    );
}
