import { MAX_LIST_LENGTH, type Subject, type Term } from '@quadhop/domain/assistant/query';

import { parsePhrases, getSingularForm, splitWords } from '../text';
import { COMMON_WORDS } from '../vocabulary/english-words';
import { DISHES, DRINKS } from '../vocabulary/food-words';
import { FILLER_WORDS, NEGATIONS, TOPIC_INTRODUCERS } from '../vocabulary/request-words';
import {
  CLUE_KEYS,
  findTopic,
  getPhraseKey,
  getTopicVibe,
  isFormatTopic,
} from '../vocabulary/topics';
import { GAP } from './request-text';

const MAX_PHRASE_WORD_COUNT = 4;
const MAX_NEGATION_DISTANCE = 7;
const FILLERS = new Set([...splitWords(FILLER_WORDS), GAP]);
const NEGATION_PHRASES = new Set(parsePhrases(NEGATIONS));
const INTRODUCERS = new Set(parsePhrases(TOPIC_INTRODUCERS));
const FOODS = new Set(parsePhrases(`${DISHES}, ${DRINKS}`).map(getSingularForm));
const CONJUNCTIONS = new Set(['or', 'and', 'nor', ',']);
const NEGATION_BOUNDARIES = new Set(['but', 'just', 'only', 'so', 'whats', 'what', ',']);
const BROWSE_WORDS = new Set(['anything', 'something', 'whats', 'what', 'events', 'stuff']);
const GENERIC_NOUNS = new Set(['stuff', 'things', 'events', 'crap', 'junk', 'nonsense']);
const FIRST_PERSON_WORDS = new Set(['i', 'im', 'ive', 'my', 'we', 'our', 'so']);

type Token =
  | { type: 'term'; text: string; term: Term; isCertain: boolean }
  | { type: 'negation' | 'filler'; text: string };

export function isFillerWord(word: string): boolean {
  return FILLERS.has(word) || CONJUNCTIONS.has(word);
}

function createTermToken(text: string, kind: Term['kind'], value: string, isCertain = true): Token {
  return { type: 'term', text, term: { kind, value }, isCertain };
}

function readPhrase(words: string[]): Token | null {
  const text = words.join(' ');
  if (NEGATION_PHRASES.has(text)) return { type: 'negation', text };
  if (words.length === 1 && isFillerWord(text)) return { type: 'filler', text };
  const topic = findTopic(words);
  if (topic) return createTermToken(text, 'topic', topic);
  const key = getPhraseKey(words);
  // "Career fair" is read as two topics, so that it also finds a "Job Expo".
  const isDivisible = words.some(isFillerWord) || words.every((word) => findTopic([word]));
  const isKnownKeyword = FOODS.has(key) || (CLUE_KEYS.has(key) && !isDivisible);
  if (isKnownKeyword) return createTermToken(text, 'keyword', text);
  if (words.length > 1) return null;
  if (/^(?:.|\d\d|.*(?:ly|ed))$/.test(text)) return { type: 'filler', text };
  return createTermToken(text, 'keyword', text, false);
}

/** Reads the longest known phrase at each position. */
function splitTokens(text: string): Token[] {
  const words = text.split(' ').filter(Boolean);
  const tokens: Token[] = [];
  while (words.length > 0) {
    let wordCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length);
    let token = readPhrase(words.slice(0, wordCount));
    while (!token) {
      wordCount -= 1;
      token = readPhrase(words.slice(0, wordCount));
    }
    tokens.push(token);
    words.splice(0, wordCount);
  }
  return tokens;
}

function isCertainTerm(token: Token): boolean {
  return token.type === 'term' && token.isCertain;
}

function isSpecificTopic(term: Term): boolean {
  return term.kind === 'topic' && !isVibeTerm(term) && !isFormatTopic(term.value);
}

/** Decides whether the unknown word at `index` names what is wanted, or is only conversation. */
function isKeywordRequired(tokens: Token[], index: number): boolean {
  const clauseStartIndex = tokens.slice(0, index).findLastIndex(({ text }) => text === ',') + 1;
  const precedingWords = tokens.slice(clauseStartIndex, index).map((token) => token.text);
  const lastWords = precedingWords.filter((word) => word !== 'the').slice(-2);
  if (INTRODUCERS.has(lastWords.at(-1) ?? '') || INTRODUCERS.has(lastWords.join(' '))) return true;
  if (lastWords.at(-1) === 'on' && tokens[index - 2]?.type === 'term') return true;
  const nextToken = tokens[index + 1];
  // In "whats shaking tonight", the word only stands for "happening".
  if (lastWords.at(-1) === 'whats' && nextToken?.text === GAP) return false;
  // An everyday word counts only as the first half of a compound such as "magic show".
  if (COMMON_WORDS.has(tokens[index]?.text ?? '')) {
    const isAfterArticle = /^(?:an?|any)$/.test(precedingWords.at(-1) ?? 'a');
    return isAfterArticle && nextToken?.type === 'term' && isFormatTopic(nextToken.term.value);
  }
  const neighborWords = [tokens[index - 1]?.text, nextToken?.text];
  if (nextToken?.type === 'term' || neighborWords.includes('or')) return true;
  // In "events for film buffs", the topic already says what is wanted.
  if (tokens.some((token) => token.type === 'term' && isSpecificTopic(token.term))) return false;

  const firstCertainIndex = tokens.findIndex(isCertainTerm);
  const hasCertainTerm = firstCertainIndex !== -1;
  const isModifier = /^(?:related|themed|based|focused|style)$/.test(nextToken?.text ?? '');
  // In "need homies to study with", the words that lead up to the subject are conversation.
  if (index < firstCertainIndex && !isModifier) return false;
  const isAboutMember = precedingWords.some((word) => FIRST_PERSON_WORDS.has(word));
  const isOwnClause = tokens.slice(index + 1).some(({ text }) => text === ',');
  const isBrowseLater = tokens.slice(index + 1).some(({ text }) => BROWSE_WORDS.has(text));
  return !(isAboutMember && (hasCertainTerm || isOwnClause || isBrowseLater));
}

/** Returns the tokens that a negation covers: the next run of terms, with its conjunctions. */
function findNegatedTokens(tokens: Token[], negationIndex: number): Token[] {
  const followingTokens = tokens.slice(negationIndex + 1);
  const boundaryIndex = followingTokens.findIndex(({ text }) => NEGATION_BOUNDARIES.has(text));
  const scope = followingTokens
    .slice(0, boundaryIndex === -1 ? undefined : boundaryIndex)
    .slice(0, MAX_NEGATION_DISTANCE + 1);
  // In "can't sit through a lecture", the everyday word is not what is negated.
  const isSignificant = (token: Token): boolean =>
    isCertainTerm(token) || (token.type === 'term' && !COMMON_WORDS.has(token.text));
  const firstToken = scope.find(isSignificant) ?? scope.find((token) => token.type === 'term');
  if (!firstToken) return [];
  const startIndex = followingTokens.indexOf(firstToken);

  const run = followingTokens.slice(startIndex);
  const isList = run.some(({ text }) => text === 'or' || text === 'nor');
  const endIndex = run.findIndex((token, index) => {
    if (token.type === 'term' || token.text === 'about') return false;
    if (token.text === ',' || GENERIC_NOUNS.has(token.text)) return !isList;
    const isArticle = /^(?:an?|any)$/.test(token.text) && run[index - 1]?.text === 'or';
    return !CONJUNCTIONS.has(token.text) && !isArticle;
  });
  return endIndex === -1 ? run : run.slice(0, endIndex);
}

export function isVibeTerm(term: Term | undefined): boolean {
  return term?.kind === 'topic' && getTopicVibe(term.value) !== undefined;
}

/** A comma separates like things ("yoga, chess"), but not a topic from its format ("chess, a class"). */
function isNewSubject(lastTerm: Term, term: Term, conjunction: string | null): boolean {
  if (conjunction !== ',') return conjunction !== null;
  const isFormat = (each: Term): boolean => isVibeTerm(each) || isFormatTopic(each.value);
  return isFormat(lastTerm) === isFormat(term);
}

/** Splits the terms at each conjunction. In "AI or climate talks", both subjects are talks. */
function groupSubjects(tokens: Token[]): Subject[] {
  const groups: Subject[] = [[]];
  let conjunction: string | null = null;
  for (const token of tokens) {
    if (token.type !== 'term') {
      if (CONJUNCTIONS.has(token.text) && (conjunction ?? ',') === ',') conjunction = token.text;
      continue;
    }
    const lastTerm = groups.at(-1)?.at(-1);

    if (lastTerm && isNewSubject(lastTerm, token.term, conjunction)) groups.push([]);
    groups.at(-1)?.push(token.term);
    conjunction = null;
  }

  const vibeGroups = groups.filter((group) => group.some(isVibeTerm));
  const [onlyVibeGroup = []] = vibeGroups.length === 1 ? vibeGroups : [];
  const sharedTerms = onlyVibeGroup.length > 1 ? onlyVibeGroup.filter(isVibeTerm) : [];
  const subjects = groups
    .filter((group) => group.length > 0)
    .map((group) => getUniqueTerms([...group, ...sharedTerms]));
  const subjectByKey = new Map(subjects.map((terms) => [JSON.stringify(terms), terms]));
  return [...subjectByKey.values()].slice(0, MAX_LIST_LENGTH);
}

export function getUniqueTerms(terms: Term[]): Term[] {
  return [...new Map(terms.map((term) => [term.value, term])).values()].slice(0, MAX_LIST_LENGTH);
}

export interface SubjectExtraction {
  subjects: Subject[];
  excludedSubjects: Subject[];
  optionalKeywords: string[];
}

/** `text` has had its times and places removed. */
export function parseSubjects(text: string): SubjectExtraction {
  const tokens = splitTokens(text);
  const negatedRuns = tokens.map((token, index) =>
    token.type === 'negation' ? findNegatedTokens(tokens, index) : [],
  );
  const negatedTokens = new Set(negatedRuns.flat());
  const optionalTokens = tokens.filter(
    (token, index) =>
      token.type === 'term' &&
      !token.isCertain &&
      !negatedTokens.has(token) &&
      !isKeywordRequired(tokens, index),
  );
  const excludedSubjects = negatedRuns.flatMap(groupSubjects).slice(0, MAX_LIST_LENGTH);
  const excludedValues = excludedSubjects
    .filter((terms) => terms.length === 1)
    .flat()
    .map((term) => term.value);
  const includedTokens = tokens.filter(
    (token) =>
      !negatedTokens.has(token) &&
      !optionalTokens.includes(token) &&
      !(token.type === 'term' && excludedValues.includes(token.term.value)),
  );
  return {
    subjects: groupSubjects(includedTokens),
    excludedSubjects,
    optionalKeywords: optionalTokens.map((token) => token.text).slice(0, MAX_LIST_LENGTH),
  };
}

export function isFoodTerm(term: Term): boolean {
  return FOODS.has(getSingularForm(term.value));
}

export function isDrinkTerm(term: Term): boolean {
  return term.value === 'alcohol' || parsePhrases(DRINKS).includes(getSingularForm(term.value));
}
