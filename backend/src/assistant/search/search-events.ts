import type { Query } from '@quadhop/domain/assistant/query';

import type { AssistantRequest, SearchableEvent } from '../assistant-request';
import { isDrinkTerm } from '../parsing/parse-subjects';
import { getEventText } from './event-text';
import { findFreeFoodOffer, hasMeal, hasPrice, isStatedFree } from './food';
import { createPlaceMatcher } from './match-place';
import { createSubjectsMatcher } from './match-subjects';

import { isDropInListing, isSecondaryTimeMatch, isTimeMatch } from './match-time';
import { createKeywordPattern } from './term-patterns';

/** Scores at or above this come from a title or a vibe, and rank equally. */
const STRONG_SCORE_PER_TERM = 3;

export interface EventMatch {
  event: SearchableEvent;
  score: number;
  /** The words of the event that satisfy the request, when its title does not show them. */
  quote: string | null;
  walkingMinutes: number | null;
}

function createEventMatcher(
  query: Query,
  request: AssistantRequest,
): (event: SearchableEvent) => EventMatch | null {
  const { place, excludedPlace, maxWalkingMinutes, subjects } = query;
  const matchPlace = place && createPlaceMatcher(place, maxWalkingMinutes, request);
  const matchExcludedPlace = excludedPlace && createPlaceMatcher(excludedPlace, null, request);
  const matchSubjects = createSubjectsMatcher(subjects);
  const matchExcludedSubjects = createSubjectsMatcher(query.excludedSubjects);
  const includesDrinks = subjects.flat().some(isDrinkTerm);

  return (event) => {
    if (!isTimeMatch(event, query, request.now)) return null;
    const walkingMinutes = matchPlace ? matchPlace(event) : null;
    if (matchPlace && walkingMinutes === null) return null;
    if (matchExcludedPlace && matchExcludedPlace(event) !== null) return null;

    const subjectMatch = matchSubjects(event);
    if (subjects.length > 0 && !subjectMatch) return null;
    const offer = query.isFreeFood ? findFreeFoodOffer(event, includesDrinks) : null;
    if (query.isFreeFood && offer === null) return null;
    if (query.meal && !hasMeal(event, query.meal)) return null;
    if (query.isFreeEntry && hasPrice(event) && !isStatedFree(event)) return null;
    if (matchExcludedSubjects(event)) return null;

    const quote = offer ?? subjectMatch?.mention ?? null;
    return { event, score: subjectMatch?.score ?? 0, quote, walkingMinutes };
  };
}

/** Keeps the `matches` that satisfy `isPreferred`, or all of them when none does. */
function preferMatches(
  matches: EventMatch[],
  isPreferred: (event: SearchableEvent) => boolean,
): EventMatch[] {
  const preferredMatches = matches.filter((match) => isPreferred(match.event));
  return preferredMatches.length > 0 ? preferredMatches : matches;
}

function rankMatches(matches: EventMatch[], query: Query): EventMatch[] {
  const strongScore =
    STRONG_SCORE_PER_TERM * Math.max(0, ...query.subjects.map((terms) => terms.length));
  const rankedMatches = matches.map((match) => ({
    match,
    keys: [
      -Math.min(match.score, strongScore),
      Number(isSecondaryTimeMatch(match.event, query)),
      query.place?.relation === 'near' ? (match.walkingMinutes ?? 0) : 0,
      match.event.startAt.getTime(),
    ],
  }));
  rankedMatches.sort(
    (first, second) =>
      first.keys.map((key, index) => key - (second.keys[index] ?? 0)).find(Boolean) ?? 0,
  );
  return rankedMatches.map(({ match }) => match);
}

/** Moves the later occurrences of a repeating event behind every other match, or drops them. */
function deferRepeats(matches: EventMatch[]): EventMatch[] {
  const firstMatchByTitle = new Map(
    matches.toReversed().map((match) => [match.event.title, match]),
  );
  const isFirst = (match: EventMatch): boolean =>
    firstMatchByTitle.get(match.event.title) === match;
  const repeats = matches.filter((match) => !isFirst(match) && !isDropInListing(match.event));
  return [...matches.filter(isFirst), ...repeats];
}

/** Returns every event that matches `query`, best first. */
export function searchEvents(query: Query, request: AssistantRequest): EventMatch[] {
  const matchEvent = createEventMatcher(query, request);
  let matches = request.events.flatMap((event) => matchEvent(event) ?? []);
  if (query.isFreeEntry) matches = preferMatches(matches, isStatedFree);
  for (const pattern of query.optionalKeywords.map(createKeywordPattern)) {
    matches = preferMatches(matches, (event) => getEventText(event).title.search(pattern) !== -1);
  }
  return deferRepeats(rankMatches(matches, query));
}
