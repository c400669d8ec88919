import type { Query } from '@quadhop/domain/assistant/query';
import { hasCoordinates } from '@quadhop/domain/geo/distance';
import { addDays, getLocalDate, getLocalTime } from '@quadhop/domain/time/campus-time';

import type { AssistantRequest } from '../assistant-request';
import { normalizeText } from '../text';
import {
  BOREDOM_PATTERN,
  BROWSE_PATTERN,
  NEXT_DAY_PATTERN,
  OFF_TOPIC_PATTERN,
  SMALL_TALK_PATTERN,
} from '../vocabulary/request-words';
import { correctSpelling } from './correct-spelling';
import { hasModifier, hasSubject, isFollowUp, mergeFollowUp } from './follow-up';
import { parseMessage } from './parse-message';
import type { PlaceSources } from './parse-place';
import { createDayPeriod, createPeriod, NOW_LABEL } from './periods';
import { normalizeRequest } from './request-text';
import { createVenueNames } from './venue-names';

export interface ParsedRequest {
  query: Query;
  /** True when the message names a place that matches no venue. */
  isPlaceUnknown: boolean;
}

export function isNearMember(query: Query | null): boolean {
  return query?.place?.venueNames.length === 0;
}

function getPlaceSources({
  venues,
  events,
  previousQuery,
  location,
}: AssistantRequest): PlaceSources {
  return {
    venues: createVenueNames(venues.map((venue) => venue.name)),
    eventPlaces: createVenueNames(
      events.filter(hasCoordinates).flatMap((event) => event.venueText ?? []),
    ),
    isPlaceExpected: isNearMember(previousQuery) && location === null,
  };
}

/** "After 8" means the next such time, while "morning yoga" can be on any day. */
function addImpliedPeriod(query: Query, text: string, hasClockTime: boolean, now: Date): Query {
  const { date, minuteOfDay } = getLocalTime(now);
  const today = createDayPeriod(date, now);
  if (
    /\blater\b/.test(text) &&
    !query.hours &&
    ['today', NOW_LABEL].includes(query.period?.label ?? 'today')
  ) {
    const endMs = today.windows[0]?.endMs ?? now.getTime();
    return { ...query, period: createPeriod('later today', now.getTime(), endMs) };
  }
  if (query.period || !query.hours || (hasSubject(query) && !hasClockTime)) return query;
  const hasPassed = query.hours.endMinute <= minuteOfDay;
  return { ...query, period: hasPassed ? createDayPeriod(addDays(date, 1), now) : today };
}

/** A walking time needs somewhere to walk from. */
function addImpliedPlace(query: Query): Query {
  if (query.maxWalkingMinutes === null) return query;
  return { ...query, place: { relation: 'near', venueNames: query.place?.venueNames ?? [] } };
}

/** Everyday words are what the member asks for when the message has nothing else. */
function requireOptionalKeywords(query: Query): Query {
  const terms = query.optionalKeywords.map((value) => ({ kind: 'keyword' as const, value }));
  return { ...query, subjects: [terms], optionalKeywords: [] };
}

/** In answer to "Where are you?", words that mean nothing else are taken as a place name. */
function hasOnlyKeywords(query: Query): boolean {
  const terms = query.subjects.flat();
  const hasKeyword = terms.length > 0 || query.optionalKeywords.length > 0;
  const hasOtherPart = query.isFreeFood || hasModifier(query);
  return hasKeyword && !hasOtherPart && terms.every((term) => term.kind === 'keyword');
}

/** "I'm in the Huang basement right now" supplies a place, and no subject or time. */
function continueWithPlace(text: string, query: Query, pendingQuery: Query): Query | null {
  const hasTopic = query.isFreeFood || query.subjects.flat().some((term) => term.kind === 'topic');
  if (!query.place || hasTopic) return null;
  const period = query.period?.label === NOW_LABEL ? null : query.period;
  return mergeFollowUp(
    text,
    { ...query, subjects: [], optionalKeywords: [], period },
    pendingQuery,
  );
}

/** Replaces "the day after" with the date that follows the previous request's day. */
function resolveNextDay(text: string, previousQuery: Query | null): string {
  const startMs = previousQuery?.period?.windows.at(-1)?.startMs;
  if (startMs === undefined) return text;
  return text.replace(NEXT_DAY_PATTERN, addDays(getLocalDate(new Date(startMs)), 1));
}

/** Returns the whole request that the message stands for, or null when it asks for no events. */
function resolveQuery(text: string, query: Query, previousQuery: Query | null): Query | null {
  const isEmpty = !hasSubject(query) && !hasModifier(query);
  if (isEmpty && SMALL_TALK_PATTERN.test(text)) return null;
  if (isEmpty && query.optionalKeywords.length > 0 && !BOREDOM_PATTERN.test(text)) {
    return requireOptionalKeywords(query);
  }
  if (previousQuery && isFollowUp(text, query, previousQuery)) {
    return mergeFollowUp(text, query, previousQuery);
  }
  return isEmpty && !BROWSE_PATTERN.test(text) ? null : query;
}

/** Returns null when the message is not a request for events. */
export function parseRequest(request: AssistantRequest): ParsedRequest | null {
  const { message, previousQuery, events, venues, now } = request;
  const text = correctSpelling(normalizeRequest(message), () => [
    ...venues.map((venue) => normalizeText(venue.name)),
    ...events.map((event) => normalizeText(`${event.title} ${event.venueText ?? ''}`)),
  ]);
  if (OFF_TOPIC_PATTERN.test(text)) return null;

  const placeSources = getPlaceSources(request);
  const wasTonight = previousQuery?.period?.label === 'tonight';
  const parsed = parseMessage(resolveNextDay(text, previousQuery), now, placeSources, wasTonight);
  const pendingQuery = placeSources.isPlaceExpected ? previousQuery : null;
  if (pendingQuery && hasOnlyKeywords(parsed.query)) {
    return { query: pendingQuery, isPlaceUnknown: true };
  }

  const query =
    (pendingQuery && continueWithPlace(text, parsed.query, pendingQuery)) ??
    resolveQuery(text, parsed.query, previousQuery);
  if (!query) return null;
  return {
    query: addImpliedPlace(addImpliedPeriod(query, text, parsed.hasClockTime, now)),
    isPlaceUnknown: parsed.isPlaceUnknown,
  };
}
