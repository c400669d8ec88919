import SearchableMap from 'minisearch/SearchableMap';

import { parsePhrases, getSingularForm, splitWords } from '../text';
import { ENGLISH_WORDS } from '../vocabulary/english-words';
import { DISHES, DRINKS, GENERAL_FOODS } from '../vocabulary/food-words';
import { NEAR_MEMBER_PHRASES, VENUE_ALIASES } from '../vocabulary/place-words';
import { FILLER_WORDS, NEGATIONS, SHORTHAND } from '../vocabulary/request-words';
import { TOPIC_WORDS } from '../vocabulary/topics';

const MIN_CORRECTED_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 7;
const MONTH_WORDS = `january february march april june july august september october november
  december sept`;

/** Ties between equally close words go to the earlier one. */
const VOCABULARY_WORDS = [
  ...Object.keys(SHORTHAND).flatMap(splitWords),
  ...TOPIC_WORDS,
  ...[GENERAL_FOODS, DISHES, DRINKS, NEAR_MEMBER_PHRASES, NEGATIONS, MONTH_WORDS, FILLER_WORDS]
    .flatMap((list) => parsePhrases(list))
    .flatMap(splitWords),
  ...Object.keys(VENUE_ALIASES).flatMap(splitWords),
];

function createRankIndex(words: string[]): SearchableMap<number> {
  return SearchableMap.from([...new Set(words)].map((word, rank) => [word, rank]));
}

const VOCABULARY_INDEX = createRankIndex(VOCABULARY_WORDS);

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function findClosestWord(word: string, indexes: SearchableMap<number>[]): string | undefined {
  const maxDistance = word.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
  const candidates = indexes
    .flatMap((index) => [...index.fuzzyGet(word, 2)])
    .map(([candidate, [rank, distance]]) => {
      // Swapped letters are two edits to Levenshtein, but the most likely slip of all.
      const isTransposition = sortLetters(candidate) === sortLetters(word);
      return { candidate, rank, distance: isTransposition ? 0.5 : distance };
    })
    .filter(({ candidate, distance }) => distance <= maxDistance && candidate[0] === word[0]);
  candidates.sort((first, second) => first.distance - second.distance || first.rank - second.rank);
  return candidates[0]?.candidate;
}

/**
 * Replaces each unknown word of `text` with the closest word of the vocabulary or of `names`
 * (venue names and event titles). An English word is never replaced: "pottery" is not "poetry".
 */
export function correctSpelling(text: string, getNames: () => string[]): string {
  let nameIndex: SearchableMap<number> | undefined;
  return text.replace(/\b[a-z]+\b/g, (word) => {
    const forms = [word, getSingularForm(word)];
    const isKnown = forms.some((form) => ENGLISH_WORDS.has(form) || VOCABULARY_INDEX.has(form));
    if (isKnown) return word;
    const unstretchedWord = word.replace(/(.)\1$/, '$1');
    if (VOCABULARY_INDEX.has(unstretchedWord)) return unstretchedWord;
    if (word.length < MIN_CORRECTED_LENGTH) return word;

    nameIndex ??= createRankIndex(getNames().flatMap(splitWords));
    const indexes = [nameIndex, VOCABULARY_INDEX];
    return (
      findClosestWord(word, indexes) ?? findClosestWord(getSingularForm(word), indexes) ?? word
    );
  });
}
