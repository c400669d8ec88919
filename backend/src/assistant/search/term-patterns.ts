import { escapeRegExp } from '@quadhop/domain/escape-reg-exp';

import type { Vibe } from '@quadhop/domain/events/event';

import { joinAlternatives, parsePhrases, getSingularForm } from '../text';
import type { TopicDefinition } from '../vocabulary/topic';
import { TOPICS } from '../vocabulary/topics';

const MAX_NEGATION_LENGTH = 12;
const NEGATION_PATTERN =
  /\b(?:no|not|without|not an?|not about|isnt an?|no prior|instead of|break from) $/;

export interface TermPatterns {
  phrase: RegExp;
  exception: RegExp | null;
}

const patternsByKey = new Map<string, TermPatterns | null>();

/** Returns the topic and its narrower topics, except those that exclude `vibe`. */
function collectTopics(label: string, vibe: Vibe | null): TopicDefinition[] {
  const topic = TOPICS.get(label);
  if (!topic || (vibe && topic.excludedVibes?.includes(vibe))) return [];
  return [topic, ...(topic.includes ?? []).flatMap((narrower) => collectTopics(narrower, vibe))];
}

function createTopicPatterns(topics: TopicDefinition[]): TermPatterns | null {
  const phrases = topics.flatMap(({ names, clues }) => [
    ...parsePhrases(names),
    ...parsePhrases(clues),
  ]);
  if (phrases.length === 0) return null;
  const plurals = phrases.map((phrase) => phrase.replace(/(?<=[^aeiou])y$/, 'ies'));
  const alternatives = joinAlternatives([...new Set([...phrases, ...plurals])]);
  const exceptions = topics
    .flatMap((topic) => parsePhrases(topic.exceptions))
    .filter((exception) => !phrases.includes(exception));
  return {
    phrase: new RegExp(`\\b${alternatives}(?:e?s)?(?!\\w)`, 'g'),
    exception: exceptions.length > 0 ? new RegExp(joinAlternatives(exceptions), 'g') : null,
  };
}

/** Returns null when no event of `vibe` can match. A null `vibe` is excluded by no topic. */
export function getTopicPatterns(label: string, vibe: Vibe | null): TermPatterns | null {
  const key = `${label}/${vibe}`;
  if (!patternsByKey.has(key))
    patternsByKey.set(key, createTopicPatterns(collectTopics(label, vibe)));
  return patternsByKey.get(key) ?? null;
}

/** Matches the inflections of `keyword`: "surfing" finds "surf" and "surfers". */
export function createKeywordPattern(keyword: string): RegExp {
  const stem = getSingularForm(keyword).replace(/(?<=\w{3})(?:(\w)\1ing|ing|e|y)$/, '$1');
  const source = `\\b${escapeRegExp(stem)}(?:e|y|ie|e?s|ies|${escapeRegExp(stem.slice(-1))}?(?:ing|ers?))?(?![a-z])`;
  return new RegExp(source, 'g');
}

/** Returns the mentions in `text` that are neither an exception nor negated ("no dancing"). */
export function findPhrases(text: string, { phrase, exception }: TermPatterns): RegExpExecArray[] {
  if (text.search(phrase) === -1) return [];
  const maskedText = exception
    ? text.replace(exception, (match) => ' '.repeat(match.length))
    : text;
  return [...maskedText.matchAll(phrase)].filter(
    ({ index }) =>
      !NEGATION_PATTERN.test(text.slice(Math.max(0, index - MAX_NEGATION_LENGTH), index)),
  );
}
