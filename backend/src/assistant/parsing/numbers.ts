import { NUMBER_WORDS } from '../vocabulary/request-words';

/** A regular expression group that captures a small count, in digits or words. */
export const COUNT = `(?:a )?(\\d{1,3}|${Object.keys(NUMBER_WORDS).join('|')})(?: of)?`;

export function parseCount(text = '1'): number {
  return NUMBER_WORDS[text] ?? Number(text);
}
