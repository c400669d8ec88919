import { normalizeText, parsePhrases, splitWords } from '../text';
import {
  VENUE_ALIASES,
  VENUE_STOP_WORDS,
  VENUE_WORD_ABBREVIATIONS,
} from '../vocabulary/place-words';

const STOP_WORDS = new Set(parsePhrases(VENUE_STOP_WORDS));
const ALIASES = new Map(Object.entries(VENUE_ALIASES));
const ABBREVIATIONS = new Map(Object.entries(VENUE_WORD_ABBREVIATIONS));

export interface VenueName {
  name: string;
  words: string[];
}

export function isVenueStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

function getSignificantWords(words: string[]): string[] {
  return words
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => ABBREVIATIONS.get(word) ?? word);
}

export function createVenueNames(names: string[]): VenueName[] {
  return [...new Set(names)].map((name) => ({
    name,
    words: getSignificantWords(splitWords(normalizeText(name))),
  }));
}

function findVenuesWithWords(words: string[], venues: VenueName[]): VenueName[] {
  const significantWords = getSignificantWords(words);
  if (significantWords.length === 0) return [];
  return venues.filter((venue) => significantWords.every((word) => venue.words.includes(word)));
}

export interface VenueMatch {
  names: string[];
  /** True for an alias, a whole name or the start of a name. */
  isLeading: boolean;
}

/** Returns the venues that `words` name, by an alias or by any part of their name. */
export function matchVenues(words: string[], venues: VenueName[]): VenueMatch | null {
  const [firstWord] = getSignificantWords(words);
  const namedVenues = findVenuesWithWords(words, venues);
  const leadingVenues = namedVenues.filter((venue) => venue.words[0] === firstWord);
  const aliasedVenues = (ALIASES.get(words.join(' ')) ?? [])
    .map((target) => findVenuesWithWords(splitWords(target), venues))
    .find((targetVenues) => targetVenues.length > 0);

  const preferredVenues = [...new Set([...(aliasedVenues ?? []), ...leadingVenues])];
  const isLeading = preferredVenues.length > 0;
  const matchedVenues = isLeading ? preferredVenues : namedVenues;
  if (matchedVenues.length === 0) return null;
  return { names: matchedVenues.map((venue) => venue.name), isLeading };
}
