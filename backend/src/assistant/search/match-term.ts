import type { Term } from '@quadhop/domain/assistant/query';
import type { Vibe } from '@quadhop/domain/events/event';

import type { SearchableEvent } from '../assistant-request';
import { normalizeText } from '../text';
import { FOOD_TOPIC, TOPICS } from '../vocabulary/topics';
import { getEventText } from './event-text';
import { findFreeFoodOffer } from './food';
import {
  createKeywordPattern,
  findPhrases,
  getTopicPatterns,
  type TermPatterns,
} from './term-patterns';

const VIBE_SCORE = 4;
const TITLE_SCORE = 4;
const DESCRIPTION_SCORE = 1;
const MAX_DESCRIPTION_SCORE = 3;
const SHORT_DESCRIPTION_LENGTH = 400;

export interface TermMatch {
  score: number;
  /** The word of the description that matched, when the title and vibe did not. */
  mention: string | null;
}

/** In a long abstract one mention is incidental, above all in the biography at its end. */
function getMinTopicMentionCount(description: string, firstMentionIndex: number): number {
  if (description.length <= SHORT_DESCRIPTION_LENGTH) return 1;
  return firstMentionIndex < SHORT_DESCRIPTION_LENGTH ? 2 : 4;
}

function matchText(
  event: SearchableEvent,
  patterns: TermPatterns,
  kind: Term['kind'],
): TermMatch | null {
  const { title, description } = getEventText(event);
  const mentions = findPhrases(description, patterns);
  const descriptionScore = Math.min(mentions.length * DESCRIPTION_SCORE, MAX_DESCRIPTION_SCORE);
  if (findPhrases(title, patterns).length > 0) {
    return { score: TITLE_SCORE + descriptionScore, mention: null };
  }
  const [firstMention] = mentions;
  if (!firstMention) return null;
  const minCount = kind === 'topic' ? getMinTopicMentionCount(description, firstMention.index) : 1;
  return mentions.length >= minCount ? { score: descriptionScore, mention: firstMention[0] } : null;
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
  const patterns = getTopicPatterns(label, requestedVibes.includes(event.vibe) ? null : event.vibe);
  if (!topic.vibe) return patterns && matchText(event, patterns, 'topic');

  if (event.vibe === topic.vibe) return { score: VIBE_SCORE, mention: null };
  const isInTitle =
    event.vibe === 'other' &&
    patterns &&
    findPhrases(getEventText(event).title, patterns).length > 0;
  return isInTitle ? { score: VIBE_SCORE - 1, mention: null } : null;
}

export type TermMatcher = (event: SearchableEvent) => TermMatch | null;

/** `requestedVibes` are the vibes that the same subject names, as "talks" in "jazz talks". */
export function createTermMatcher(term: Term, requestedVibes: Vibe[]): TermMatcher {
  if (term.kind === 'topic') return (event) => matchTopic(event, term.value, requestedVibes);
  const patterns = { phrase: createKeywordPattern(term.value), exception: null };
  return (event) => {
    const match = matchText(event, patterns, 'keyword');
    if (match) return match;
    const isInVenue = findPhrases(normalizeText(event.venueText ?? ''), patterns).length > 0;
    return isInVenue ? { score: DESCRIPTION_SCORE, mention: null } : null;
  };
}
