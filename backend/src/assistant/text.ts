import { escapeRegExp } from '@quadhop/domain/escape-reg-exp';
import { normalizeSearchText } from '@quadhop/domain/events/event-filters';

/**
 * Returns the form in which requests, events and the vocabulary are compared:
 * "Men’s Hip-Hop CS106B" becomes "mens hip hop cs 106b".
 */
export function normalizeText(text: string): string {
  return normalizeSearchText(text)
    .replaceAll("'", '')
    .replace(/-(?<=[a-z]-)(?=[a-z])/g, ' ')
    .replace(/\d(?<=[a-z]{2}\d)\d/g, ' $&');
}

export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Splits a comma-separated vocabulary list into normalized phrases. */
export function parsePhrases(list = ''): string[] {
  return list
    .split(',')
    .map((phrase) => normalizeText(phrase).trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

/** Returns a regular expression group that matches any of `phrases`, the longest first. */
export function joinAlternatives(phrases: string[]): string {
  const sortedPhrases = phrases.toSorted((first, second) => second.length - first.length);
  return `(?:${sortedPhrases.map(escapeRegExp).join('|')})`;
}

/** Returns a regular expression group that matches any phrase of a comma-separated list. */
export function compileList(list: string): string {
  return joinAlternatives(parsePhrases(list));
}

/** Matches any phrase of a comma-separated list, as whole words. */
export function createListPattern(list: string, flags = ''): RegExp {
  return new RegExp(`\\b${compileList(list)}\\b`, flags);
}

/** Only plurals are reduced: a stemmer would also equate "organ" with "organization". */
export function getSingularForm(word: string): string {
  if (word.length <= 3) return word;
  return word
    .replace(/(?<=..)(?:ies|ie)$/, 'y')
    .replace(/(?<=ss|sh|ch|x)es$/, '')
    .replace(/(?<!s)s$/, '');
}
