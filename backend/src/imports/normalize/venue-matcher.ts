import type { Venue } from '@quadhop/domain/venues/venue';

import { getComparableText } from './plain-text';

export type VenueMatcher = (location: string) => Venue | undefined;

/** A venue goes by its name and by its id, which operators can use for a second spelling. */
function getVenuePhrases(venue: Venue): string[] {
  return [venue.name, venue.id].map((text) => getComparableText(text).replace(/ building$/, ''));
}

/** Returns a function that finds the first venue named, in whole words, in a location. */
export function createVenueMatcher(venues: Venue[]): VenueMatcher {
  const venueByPhrase = new Map(
    venues.flatMap((venue) => getVenuePhrases(venue).map((phrase) => [phrase, venue] as const)),
  );
  // A short phrase, such as the id "12", would match room and street numbers.
  const phrases = [...venueByPhrase.keys()]
    .filter((phrase) => phrase.length >= 4 && /\p{L}/u.test(phrase))
    .sort((first, second) => second.length - first.length);
  const pattern = new RegExp(`(?<=^| )(?:${phrases.join('|')})(?= |$)`);

  return (location) => {
    const phrase = pattern.exec(getComparableText(location))?.[0];
    return phrase ? venueByPhrase.get(phrase) : undefined;
  };
}
