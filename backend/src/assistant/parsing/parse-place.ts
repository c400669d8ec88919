import { MAX_LIST_LENGTH, type Place } from '@quadhop/domain/assistant/query';

import { compileList, parsePhrases } from '../text';
import { ENGLISH_WORDS } from '../vocabulary/english-words';
import { NEAR_MEMBER_PHRASES, VENUE_TYPE_WORDS } from '../vocabulary/place-words';
import { findTopic } from '../vocabulary/topics';
import { COUNT, parseCount } from './numbers';
import { isFillerWord } from './parse-subjects';
import { extractMentions, GAP, removeMatches, type Mention } from './request-text';
import { isVenueStopWord, matchVenues, type VenueMatch, type VenueName } from './venue-names';

const MAX_VENUE_WORD_COUNT = 7;
const TYPE_WORDS = new Set(parsePhrases(VENUE_TYPE_WORDS));
const NEAR_MEMBER_PATTERN = new RegExp(
  `\\b(?:${compileList(NEAR_MEMBER_PHRASES)}|close(?! to))\\b`,
);

const ARTICLES = '(?:(?:the|a|stanford) )*$';
const NEAR_WORDS = `near, nearby, close to, close by, closest to, nearest to, closer to, next to,
  around, outside, outside of, distance of, distance from, distance to, not far from, walk from,
  walk of, walk to, across from, beside, leaving, vicinity of, behind`;
const NEAR_PREFIX_PATTERN = new RegExp(`\\b${compileList(NEAR_WORDS)} ${ARTICLES}`);
const MEMBER_POSITION_PREFIX_PATTERN = new RegExp(
  `\\b(?:im|i am|were|we are|ill be|i live|i work|staying|stuck|sitting|living)(?: (?:~|\\w+ing|over|right|just|here))* (?:at|in|by|on) ${ARTICLES}`,
);
const AT_PREFIX_PATTERN = new RegExp(`\\b(?:at|inside) ${ARTICLES}`);
const WEAK_PREFIX_PATTERN = new RegExp(`\\b(in|on|by|from|of|to) ${ARTICLES}`);
const UNKNOWN_PLACE_PATTERN = /\b(?:near|close to|next to|im at|i am at) (?:the )?([a-z][a-z ]*)/;

const WALKING_MINUTES_PATTERN = new RegExp(
  `\\b(?:(?:within|under|less than|no more than|not more than|at most|max|up to|make it|try) (?:like |about )?${COUNT} minutes(?: (?:walk|walking|away))?|${COUNT} minutes (?:(?:walk|walking|away|or less|max|radius|on foot|tops)|(?=(?:of|from) (?!now))))`,
);

export interface PlaceSources {
  venues: VenueName[];
  /** The places that events name, searched when no venue matches. */
  eventPlaces: VenueName[];
  /** True when the assistant has just asked where the member is. */
  isPlaceExpected: boolean;
}

function isEverydayPhrase(words: string[]): boolean {
  return findTopic(words) !== undefined || words.every(isFillerWord);
}

/** Returns null when `words` match a venue only by coincidence, as "law" in "law talks" does. */
function getRelation(
  prefix: string,
  words: string[],
  match: VenueMatch,
  isPlaceExpected: boolean,
): Place['relation'] | null {
  if (words.every(isFillerWord) && !match.isLeading) return null;
  if (NEAR_PREFIX_PATTERN.test(prefix) || MEMBER_POSITION_PREFIX_PATTERN.test(prefix))
    return 'near';
  if (/\bby the $/.test(prefix)) return 'near';
  if (AT_PREFIX_PATTERN.test(prefix)) return isPlaceExpected ? 'near' : 'at';
  if (isEverydayPhrase(words) && !(isPlaceExpected && prefix.length <= 'the '.length)) return null;
  if (isPlaceExpected) return 'near';

  const preposition = WEAK_PREFIX_PATTERN.exec(prefix)?.[1];
  const isLocative = preposition === 'in' || preposition === 'by';
  const isName = words.length > 1 || words.some((word) => !ENGLISH_WORDS.has(word));
  const isAfterDistance = preposition !== undefined && prefix.includes(`${GAP} ${preposition} `);
  if (!isLocative && !(match.isLeading && (isName || isAfterDistance))) return null;
  return preposition === 'by' || preposition === 'from' || preposition === 'of' ? 'near' : 'at';
}

function findMentionAt(
  words: string[],
  wordIndex: number,
  venues: VenueName[],
  isPlaceExpected: boolean,
): Mention<Place> | null {
  const prefix = words
    .slice(0, wordIndex)
    .map((word) => `${word} `)
    .join('');
  for (let wordCount = MAX_VENUE_WORD_COUNT; wordCount > 0; wordCount -= 1) {
    const nameWords = words.slice(wordIndex, wordIndex + wordCount);
    const edgeWords = [nameWords[0] ?? '', nameWords.at(-1) ?? ''];
    if (nameWords.length < wordCount || edgeWords.some(isVenueStopWord)) continue;
    const match = matchVenues(nameWords, venues);
    const relation = match && getRelation(prefix, nameWords, match, isPlaceExpected);
    if (!match || !relation) continue;

    const nextWord = words[wordIndex + wordCount] ?? '';
    const mentionWords = TYPE_WORDS.has(nextWord) ? [...nameWords, nextWord] : nameWords;
    return {
      value: { relation, venueNames: match.names },
      startIndex: NEAR_PREFIX_PATTERN.exec(prefix)?.index ?? prefix.length,
      endIndex: prefix.length + mentionWords.join(' ').length,
    };
  }
  return null;
}

function findVenueMentions(text: string, sources: PlaceSources): Mention<Place>[] {
  const words = text.split(' ');
  const mentions: Mention<Place>[] = [];
  for (const wordIndex of words.keys()) {
    const prefix = `${words.slice(0, wordIndex).join(' ')} `;
    if (prefix.length < (mentions.at(-1)?.endIndex ?? 0)) continue;
    const isIntroduced =
      sources.isPlaceExpected || NEAR_PREFIX_PATTERN.test(prefix) || AT_PREFIX_PATTERN.test(prefix);
    const mention =
      findMentionAt(words, wordIndex, sources.venues, sources.isPlaceExpected) ??
      (isIntroduced
        ? findMentionAt(words, wordIndex, sources.eventPlaces, sources.isPlaceExpected)
        : null);
    if (mention) mentions.push(mention);
  }
  return mentions;
}

function joinPlaces(places: Place[]): Place | null {
  const [firstPlace] = places;
  if (!firstPlace) return null;
  const venueNames = [...new Set(places.flatMap((place) => place.venueNames))];
  return { relation: firstPlace.relation, venueNames: venueNames.slice(0, MAX_LIST_LENGTH) };
}

export function extractWalkingMinutes(text: string): {
  maxWalkingMinutes: number | null;
  remainingText: string;
} {
  const match = WALKING_MINUTES_PATTERN.exec(text);
  return {
    maxWalkingMinutes: match && parseCount(match[1] ?? match[2]),
    remainingText: removeMatches(text, WALKING_MINUTES_PATTERN),
  };
}

export interface PlaceExtraction {
  place: Place | null;
  excludedPlace: Place | null;
  /** True when the request names a place that matches no venue. */
  isPlaceUnknown: boolean;
  remainingText: string;
}

export function extractPlace(text: string, sources: PlaceSources): PlaceExtraction {
  const venues = extractMentions(text, findVenueMentions(text, sources));
  const venuePlace = joinPlaces(venues.included);
  const isNearMember = NEAR_MEMBER_PATTERN.test(venues.remainingText);
  const remainingText = removeMatches(venues.remainingText, NEAR_MEMBER_PATTERN);
  const isPlaceUnknown =
    !venuePlace && !isNearMember && UNKNOWN_PLACE_PATTERN.test(venues.remainingText);
  const isNear = isNearMember || isPlaceUnknown;
  return {
    place: isNear ? { relation: 'near', venueNames: venuePlace?.venueNames ?? [] } : venuePlace,
    excludedPlace: joinPlaces(venues.excluded),
    isPlaceUnknown,
    remainingText: isPlaceUnknown
      ? venues.remainingText.replace(UNKNOWN_PLACE_PATTERN, GAP)
      : remainingText,
  };
}
