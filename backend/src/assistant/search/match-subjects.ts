import type { Subject, Term } from '@quadhop/domain/assistant/query';

import { getTopicVibe, isFormatTopic, TOPICS } from '../vocabulary/topics';
import { createTermMatcher, type TermMatch, type TermMatcher } from './match-term';

const NEUTRAL_MATCH: TermMatch = { score: 0, mention: null };

function isFormatTerm(term: Term): boolean {
  return term.kind === 'topic' && isFormatTopic(term.value);
}

/** "Vinyasa Flow" is a yoga class without saying "class", and "Neon Nights" is no dance class. */
function createFormatMatcher(term: Term, requestedValues: string[]): TermMatcher {
  const matchFormat = createTermMatcher(term, []);
  const conflictMatchers = (TOPICS.get(term.value)?.conflicts ?? [])
    .filter((value) => !requestedValues.includes(value))
    .map((value) => createTermMatcher({ kind: 'topic', value }, []));
  return (event) => {
    const formatScore = matchFormat(event)?.score ?? 0;
    const hasConflict = conflictMatchers.some(
      (matchConflict) => (matchConflict(event)?.score ?? 0) > formatScore,
    );
    return hasConflict ? null : { ...NEUTRAL_MATCH, score: formatScore };
  };
}

function createSubjectMatcher(terms: Subject): TermMatcher {
  const requestedValues = terms.map((term) => term.value);
  const requestedVibes = requestedValues.flatMap((value) => getTopicVibe(value) ?? []);
  const mainTerm = terms.find((term) => !isFormatTerm(term)) ?? terms.at(-1);
  const matchers = terms.map((term) =>
    term !== mainTerm && isFormatTerm(term)
      ? createFormatMatcher(term, requestedValues)
      : createTermMatcher(term, requestedVibes),
  );
  return (event) => {
    let total = NEUTRAL_MATCH;
    for (const matchTerm of matchers) {
      const match = matchTerm(event);
      if (!match) return null;
      total = { score: total.score + match.score, mention: total.mention ?? match.mention };
    }
    return total;
  };
}

/** Matches an event that matches any of `subjects`. Each further subject adds to its score. */
export function createSubjectsMatcher(subjects: Subject[]): TermMatcher {
  const matchers = subjects.map(createSubjectMatcher);
  return (event) => {
    const matches = matchers.flatMap((matchSubject) => matchSubject(event) ?? []);
    const [firstMatch] = matches;
    if (!firstMatch) return null;
    return { ...firstMatch, score: matches.reduce((sum, match) => sum + match.score, 0) };
  };
}
