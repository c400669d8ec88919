import { joinAlternatives, normalizeText, parsePhrases } from '../text';
import {
  FILLER_PATTERNS,
  NEGATED_MODIFIER_PATTERN,
  REWRITES,
  SHORTHAND,
} from '../vocabulary/request-words';

/** Stands where a parser has removed the words that it read. */
export const GAP = '~';

const EXPANSION_BY_SHORTHAND = new Map(
  Object.entries(SHORTHAND).flatMap(([expansion, list]) =>
    parsePhrases(list).map((shorthand) => [shorthand, expansion] as const),
  ),
);
const SHORTHAND_PATTERN = new RegExp(
  `\\b${joinAlternatives([...EXPANSION_BY_SHORTHAND.keys()])}\\b`,
  'g',
);

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns lower-case words separated by single spaces, with `,` for all punctuation. */
export function normalizeRequest(message: string): string {
  const text = normalizeText(message)
    .replace(/\b([ap])\.m\b\.?/g, '$1m')
    .replace(/\bw\/o\b/g, 'without')
    .replace(/\bw\//g, 'with ')
    .replace(/(?<=\d)-?(?=min|hour|hr)/g, ' ')
    .replace(/(?<=\d|[ap]m) ?[-–] ?(?=\d{1,2}(?!\d|-))(?<!\d{4}-|-\d\d-)/g, ' to ')
    .replace(/(?<=[a-z])\/(?=[a-z])/g, ' or ')
    .replace(/ [&+] /g, ' and ')
    .replaceAll('@', ' at ')
    .replace(/[,;.!?()\n—]+|:(?!\d)| - /g, ' , ')
    .replace(/[^\p{L}\p{N},:/-]+|(?<!\d)[/-]|[/-](?!\d)/gu, ' ')
    .replace(/(\p{L})\1{2,}/gu, '$1$1');
  return collapseSpaces(text).replace(
    SHORTHAND_PATTERN,
    (shorthand) => EXPANSION_BY_SHORTHAND.get(shorthand) ?? shorthand,
  );
}

export function removeMatches(text: string, pattern: RegExp): string {
  return collapseSpaces(text.replace(new RegExp(pattern.source, 'g'), ` ${GAP} `));
}

/** Applies the vocabulary's rewrites and removes its filler phrases. */
export function simplifyRequest(text: string): string {
  const rewrittenText = REWRITES.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    text,
  );
  return FILLER_PATTERNS.reduce(removeMatches, collapseSpaces(rewrittenText));
}

/** A value that a request states, and where in the text. */
export interface Mention<T> {
  value: T;
  startIndex: number;
  endIndex: number;
}

export interface Rule<T> {
  pattern: RegExp;
  /** Receives the pattern's capture groups. Returns null when they do not form a value. */
  getValue: (groups: (string | undefined)[]) => T | null;
}

/** Returns the mentions in text order. Where two overlap, the earlier rule wins. */
export function findMentions<T>(text: string, rules: Rule<T>[]): Mention<T>[] {
  const mentions: Mention<T>[] = [];
  for (const { pattern, getValue } of rules) {
    for (const match of text.matchAll(new RegExp(pattern.source, 'g'))) {
      const startIndex = match.index;
      const endIndex = startIndex + match[0].length;
      const isTaken = mentions.some(
        (mention) => mention.startIndex < endIndex && startIndex < mention.endIndex,
      );
      const value = isTaken ? null : getValue(match.slice(1));
      if (value !== null) mentions.push({ value, startIndex, endIndex });
    }
  }
  return mentions.toSorted((first, second) => first.startIndex - second.startIndex);
}

export interface Extraction<T> {
  /** The last value mentioned, with the values that "or" or "and" join to it. */
  included: T[];
  excluded: T[];
  remainingText: string;
}

/** Removes `mentions` from `text`, and separates those that a negation precedes. */
export function extractMentions<T>(text: string, mentions: Mention<T>[]): Extraction<T> {
  const extraction: Extraction<T> = { included: [], excluded: [], remainingText: '' };
  let previousEndIndex = 0;
  let isNegated = false;
  for (const { value, startIndex, endIndex } of mentions) {
    const prefix = text.slice(previousEndIndex, startIndex);
    const isJoined = previousEndIndex > 0 && /^(?: (?:or|and|nor|on|at|,|~))+ $/.test(prefix);
    if (!isJoined || !/or|and/.test(prefix)) isNegated = NEGATED_MODIFIER_PATTERN.test(prefix);

    if (isNegated) extraction.excluded.push(value);
    else extraction.included = isJoined ? [...extraction.included, value] : [value];
    if (!isJoined) extraction.remainingText += prefix.replace(NEGATED_MODIFIER_PATTERN, '') + GAP;
    previousEndIndex = endIndex;
  }
  extraction.remainingText += text.slice(previousEndIndex);
  return extraction;
}
