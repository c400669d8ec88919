import { escapeRegExp } from '@quadhop/domain/escape-reg-exp';
import { MAX_CITATION_COUNT, type Answer } from '@quadhop/domain/assistant/contracts';
import type { Query } from '@quadhop/domain/assistant/query';
import { isEventInProgress } from '@quadhop/domain/events/event';
import { formatCount } from '@quadhop/domain/format-count';

import type { AssistantRequest, SearchableEvent } from '../assistant-request';
import { isStatedFree } from '../search/food';
import type { EventMatch } from '../search/search-events';
import { describeQuery, describeVenues } from './describe-query';
import { findWiderRequests } from './wider-requests';

const NO_MATCH_TEXT = 'I found no matching events';
const BROWSE_SUGGESTION = 'What’s on this week?';
const MAX_QUOTE_LENGTH = 70;
const SUGGESTED_VENUE_COUNT = 3;
const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five'];

const EMPTY_ANSWER: Answer = {
  text: '',
  citedEventIds: [],
  reasonByEventId: {},
  isLocationRequired: false,
  suggestions: [],
  query: null,
};

export function composeOffTopicReply(): Answer {
  return {
    ...EMPTY_ANSWER,
    text: `${NO_MATCH_TEXT}. I can only look up campus events: ask for a topic, a time or a place.`,
    suggestions: [BROWSE_SUGGESTION],
  };
}

/** Suggests the venues that hold the most events, as likely answers. */
export function composeLocationQuestion(
  query: Query,
  isPlaceUnknown: boolean,
  { venues, events }: AssistantRequest,
): Answer {
  const countEvents = (name: string): number =>
    events.filter((event) => event.venueText === name).length;
  const suggestions = venues
    .map(({ name }) => ({ name, eventCount: countEvents(name) }))
    .sort((first, second) => second.eventCount - first.eventCount)
    .slice(0, SUGGESTED_VENUE_COUNT)
    .map(({ name }) => `Near ${name}`);
  const text = isPlaceUnknown
    ? 'I don’t know that place. Which campus building is it close to?'
    : 'Where are you? I can’t see your location, so name a building or a spot on campus.';
  return { ...EMPTY_ANSWER, text, isLocationRequired: true, suggestions, query };
}

export function composeNoMatchReply(query: Query, request: AssistantRequest): Answer {
  const widerRequests = findWiderRequests(query, request);
  const [closest] = widerRequests;
  const advice = closest
    ? `A wider search has ${describeMatches(closest.matchCount, closest.query)}.`
    : 'Try a broader request, such as what’s on this week.';
  const otherText = query.offset > 0 ? 'more ' : '';
  return {
    ...EMPTY_ANSWER,
    text: `${NO_MATCH_TEXT}. I looked for ${otherText}${describeQuery(query)}. ${advice}`,
    suggestions: closest ? widerRequests.map((wider) => wider.message) : [BROWSE_SUGGESTION],
    query,
  };
}

/** Restores the host's capitals to a normalized `quote`, and shortens it at a word. */
function formatQuote(quote: string, description: string): string {
  const text = new RegExp(`\\b${escapeRegExp(quote)}`, 'i').exec(description)?.[0] ?? quote;
  if (text.length <= MAX_QUOTE_LENGTH) return text;
  return `${text.slice(0, MAX_QUOTE_LENGTH).replace(/\s\S*$/, '')}…`;
}

function describeReason({ event, quote, walkingMinutes }: EventMatch, query: Query): string {
  const isQuoteNew = quote !== null && !event.title.includes(quote);
  const reasons = isQuoteNew ? [`Says “${formatQuote(quote, event.description)}”`] : [];
  if (query.place?.relation === 'near' && walkingMinutes !== null) {
    const origin = describeVenues(query.place);
    reasons.push(
      walkingMinutes === 0 ? `At ${origin}` : `${walkingMinutes} min walk from ${origin}`,
    );
  }
  return reasons.join(' · ');
}

function spellCount(count: number): string {
  return COUNT_WORDS[count - 1] ?? String(count);
}

function describeSelection(citedCount: number, matchCount: number, offset: number): string {
  if (citedCount === matchCount) return '';
  if (offset === 0) return `Here are the top ${spellCount(citedCount)}.`;
  if (offset + citedCount < matchCount) return `Here are the next ${spellCount(citedCount)}.`;
  return `Here ${citedCount === 1 ? 'is' : 'are'} the last ${spellCount(citedCount)}.`;
}

/** "3 events tonight" or "1 match for jazz tonight" */
function describeMatches(matchCount: number, query: Query): string {
  const description = describeQuery(query);
  return description.startsWith('events')
    ? description.replace('events', formatCount(matchCount, 'event'))
    : `${formatCount(matchCount, 'match', 'matches')} for ${description}`;
}

function describeProgress(events: SearchableEvent[], now: Date): string {
  const count = events.filter((event) => !event.isAllDay && isEventInProgress(event, now)).length;
  if (count === 0) return '';
  if (count === events.length) return count === 1 ? 'It’s on now.' : 'They’re on now.';
  return `Of these, ${spellCount(count)} ${count === 1 ? 'is' : 'are'} on now.`;
}

/** `matches` are ranked, and at least one is at or after `query.offset`. */
export function composeMatchReply(query: Query, matches: EventMatch[], now: Date): Answer {
  const endIndex = query.offset + MAX_CITATION_COUNT;
  const citedMatches = matches
    .slice(query.offset, endIndex)
    .sort((first, second) => first.event.startAt.getTime() - second.event.startAt.getTime());
  const citedEvents = citedMatches.map((match) => match.event);
  const sentences = [
    `I found ${describeMatches(matches.length, query)}.`,
    describeSelection(citedMatches.length, matches.length, query.offset),
    describeProgress(citedEvents, now),
    query.isFreeEntry && !citedEvents.some(isStatedFree)
      ? 'No price is listed, so check the source.'
      : '',
  ];
  const reasons = citedMatches.map(
    (match) => [match.event.id, describeReason(match, query)] as const,
  );
  return {
    ...EMPTY_ANSWER,
    text: sentences.filter(Boolean).join(' '),
    citedEventIds: citedEvents.map((event) => event.id),
    reasonByEventId: Object.fromEntries(reasons.filter(([, reason]) => reason !== '')),
    suggestions: matches.length > endIndex ? ['Show more'] : [],
    query,
  };
}
