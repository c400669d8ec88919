import type { Vibe } from '@quadhop/domain/events/event';

import { normalizeText, parsePhrases, getSingularForm, splitWords } from '../text';
import { ACADEMIC_TOPICS } from './academic-topics';
import { ACTIVITY_TOPICS } from './activity-topics';
import { FORMAT_TOPICS } from './format-topics';
import { SEASONAL_TOPICS } from './seasonal-topics';
import { SOCIETY_TOPICS } from './society-topics';
import { SPORT_TOPICS } from './sport-topics';
import type { TopicDefinition } from './topic';

/** Matches every event that serves food, which `search/food.ts` decides. */
export const FOOD_TOPIC = 'food';

export const TOPICS = new Map<string, TopicDefinition>(
  Object.entries({
    ...FORMAT_TOPICS,
    ...SPORT_TOPICS,
    ...ACTIVITY_TOPICS,
    ...ACADEMIC_TOPICS,
    ...SOCIETY_TOPICS,
    ...SEASONAL_TOPICS,
    [FOOD_TOPIC]: {
      requests: `eat, eats, eating, hungry, starving, snack, grub, meal, munchies, refreshment, bite,
        grab a bite, hangry, famished, leftovers, catering, catered, noms, treats`,
    },
  }),
);

/** Returns the form of `words` under which `TOPIC_BY_PHRASE_KEY` lists them. */
export function getPhraseKey(words: string[]): string {
  return words.map(getSingularForm).join(' ');
}

function getRequestPhrases(label: string, topic: TopicDefinition): string[] {
  return [normalizeText(label), ...parsePhrases(topic.names), ...parsePhrases(topic.requests)];
}

const TOPIC_ENTRIES = [...TOPICS].flatMap(([label, topic]) =>
  getRequestPhrases(label, topic).map((phrase) => ({ words: splitWords(phrase), label })),
);

// A plural with a meaning of its own ("plays") is listed as written, ahead of its singular.
const TOPIC_BY_PHRASE_KEY = new Map([
  ...TOPIC_ENTRIES.map(({ words, label }) => [getPhraseKey(words), label] as const),
  ...TOPIC_ENTRIES.map(({ words, label }) => [words.join(' '), label] as const),
]);

export function findTopic(words: string[]): string | undefined {
  return TOPIC_BY_PHRASE_KEY.get(words.join(' ')) ?? TOPIC_BY_PHRASE_KEY.get(getPhraseKey(words));
}

const CLUES = [...TOPICS.values()].flatMap((topic) => parsePhrases(topic.clues));

/** Clues, by phrase key. A request that has one asks for exactly that. */
export const CLUE_KEYS = new Set(CLUES.map((clue) => getPhraseKey(splitWords(clue))));

export const TOPIC_WORDS = [
  ...TOPIC_ENTRIES.flatMap((entry) => entry.words),
  ...CLUES.flatMap(splitWords),
];

export function getTopicVibe(label: string): Vibe | undefined {
  return TOPICS.get(label)?.vibe;
}

export function isFormatTopic(label: string): boolean {
  return TOPICS.get(label)?.conflicts !== undefined;
}
