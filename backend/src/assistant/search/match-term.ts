import type { Term } from '@quadhop/domain/assistant/query';
import type { Vibe } from '@quadhop/domain/events/event';

import type { SearchableEvent } from '../assistant-request';
import { escapeRegExp, joinAlternatives, normalizeText, parsePhrases, singularize } from '../text';
import { FOOD_TOPIC, TOPICS } from '../vocabulary/topics';
import { getEventText } from './event-text';
import { findFreeFoodOffer } from './food';

const VIBE_SCORE = 4;
const TITLE_SCORE = 4;
const DESCRIPTION_SCORE = 1;
const MAX_DESCRIPTION_SCORE = 3;
/** A description says what the event is in its opening. Biographies and logistics come later. */
const OPENING_LENGTH = 300;
const MIN_LATE_MENTION_COUNT = 3;
const NEGATED_MENTION_PATTERN =
  /\b(?:no|not|without|not an?|not about|isnt an?|no prior|instead of|break from) $/;

export interface TermMatch {
  score: number;
  /** The word of the description that matched, when the title and vibe did not. */
  mention: string | null;
}

interface TermPatterns {
  phrase: RegExp;
  exception: RegExp | null;
}

const patternsByTopic = new Map<string, TermPatterns | null>();

function getTopicPatterns(label: string): TermPatterns | null {
  const cachedPatterns = patternsByTopic.get(label);
  if (cachedPatterns !== undefined) return cachedPatterns;
  const topic = TOPICS.get(label);
  const phrases = [...parsePhrases(topic?.names), ...parsePhrases(topic?.clues)];
  const plurals = phrases.map((phrase) => phrase.replace(/(?<=[^aeiou])y$/, 'ies'));
  const exceptions = parsePhrases(topic?.exceptions);
  const patterns =
    phrases.length === 0
      ? null
      : {
          phrase: new RegExp(
            `\\b${joinAlternatives([...new Set([...phrases, ...plurals])])}(?:e?s)?(?!\\w)`,
            'g',
          ),
          exception: exceptions.length > 0 ? new RegExp(joinAlternatives(exceptions), 'g') : null,
        };
  patternsByTopic.set(label, patterns);
  return patterns;
}

/** Matches the inflections of `keyword`: "surfing" finds "surf" and "surfers". */
export function createKeywordPattern(keyword: string): RegExp {
  const stem = singularize(keyword).replace(/(?<=\w{3})(?:(\w)\1ing|ing|e|y)$/, '$1');
  const source = `\\b${escapeRegExp(stem)}(?:e|y|ie|e?s|ies|${escapeRegExp(stem.slice(-1))}?(?:ing|ers?))?(?![a-z])`;
  return new RegExp(source, 'g');
}

function findPhrases(text: string, { phrase, exception }: TermPatterns): RegExpExecArray[] {
  const maskedText = exception
    ? text.replace(exception, (match) => ' '.repeat(match.length))
    : text;
  return [...maskedText.matchAll(phrase)].filter(
    ({ index }) => !NEGATED_MENTION_PATTERN.test(text.slice(Math.max(0, index - 12), index)),
  );
}

function matchText(
  event: SearchableEvent,
  patterns: TermPatterns,
  minLateMentionCount: number,
): TermMatch | null {
  const { title, description } = getEventText(event);
  const mentions = findPhrases(description, patterns);
  const descriptionScore = Math.min(mentions.length * DESCRIPTION_SCORE, MAX_DESCRIPTION_SCORE);
  if (findPhrases(title, patterns).length > 0) {
    return { score: TITLE_SCORE + descriptionScore, mention: null };
  }
  const [firstMention] = mentions;
  if (!firstMention) return null;
  if (firstMention.index >= OPENING_LENGTH && mentions.length < minLateMentionCount) return null;
  return { score: descriptionScore, mention: firstMention[0] };
}

function matchFood(event: SearchableEvent): TermMatch | null {
  if (event.vibe === 'food') return { score: VIBE_SCORE, mention: null };
  const offer = findFreeFoodOffer(event, false);
  return offer === null ? null : { score: DESCRIPTION_SCORE, mention: offer };
}

function matchTopic(
  event: SearchableEvent,
  label: string,
  requestedVibes: Vibe[],
): TermMatch | null {
  if (label === FOOD_TOPIC) return matchFood(event);
  const topic = TOPICS.get(label);
  if (!topic) return null;
  const patterns = getTopicPatterns(label);
  if (topic.vibe) {
    if (event.vibe === topic.vibe) return { score: VIBE_SCORE, mention: null };
    const isInTitle =
      event.vibe === 'other' &&
      patterns &&
      findPhrases(getEventText(event).title, patterns).length > 0;
    return isInTitle ? { score: VIBE_SCORE - 1, mention: null } : null;
  }
  if (topic.excludedVibes?.includes(event.vibe) && !requestedVibes.includes(event.vibe))
    return null;

  const matches = [
    patterns && matchText(event, patterns, MIN_LATE_MENTION_COUNT),
    ...(topic.includes ?? []).map((narrowerLabel) =>
      matchTopic(event, narrowerLabel, requestedVibes),
    ),
  ];
  return matches.reduce((best, match) => ((match?.score ?? 0) > (best?.score ?? 0) ? match : best));
}

export type TermMatcher = (event: SearchableEvent) => TermMatch | null;

/** `requestedVibes` are the vibes that the same subject names, as "talks" in "jazz talks". */
export function createTermMatcher(term: Term, requestedVibes: Vibe[]): TermMatcher {
  if (term.kind === 'topic') return (event) => matchTopic(event, term.value, requestedVibes);
  const patterns = { phrase: createKeywordPattern(term.value), exception: null };
  return (event) => {
    const match = matchText(event, patterns, 1);
    if (match) return match;
    const isInVenue = findPhrases(normalizeText(event.venueText ?? ''), patterns).length > 0;
    return isInVenue ? { score: DESCRIPTION_SCORE, mention: null } : null;
  };
}
