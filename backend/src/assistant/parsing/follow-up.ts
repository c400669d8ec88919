import { MAX_CITATION_COUNT } from '@quadhop/domain/assistant/contracts';
import {
  MAX_LIST_LENGTH,
  type Hours,
  type Query,
  type Subject,
} from '@quadhop/domain/assistant/query';

import { splitWords } from '../text';
import {
  FOLLOW_UP_PATTERN,
  MORE_RESULTS_PATTERN,
  NEW_REQUEST_PATTERN,
  REFINEMENT_PATTERN,
} from '../vocabulary/request-words';
import { TOPICS } from '../vocabulary/topics';
import { createHoursAfter, createHoursBefore } from './parse-hours';
import { getUniqueTerms, isVibeTerm } from './parse-subjects';
import { EVENING_START_MINUTE, NOW_LABEL } from './periods';

const MAX_FRAGMENT_WORD_COUNT = 3;
const MID_EVENING_MINUTE = 21 * 60;
const MAX_OFFSET = 1000;

export function hasSubject(query: Query): boolean {
  return query.subjects.length > 0 || query.isFreeFood;
}

export function hasModifier(query: Query): boolean {
  const { period, excludedPeriod, hours, excludedHours, place, excludedPlace } = query;
  return (
    [period, excludedPeriod, hours, excludedHours, place, excludedPlace].some(Boolean) ||
    query.maxWalkingMinutes !== null ||
    query.excludedSubjects.length > 0 ||
    query.isFreeEntry
  );
}

export function isFollowUp(text: string, query: Query, previousQuery: Query): boolean {
  if (FOLLOW_UP_PATTERN.test(text) || REFINEMENT_PATTERN.test(text)) return true;
  if (NEW_REQUEST_PATTERN.test(text) && !MORE_RESULTS_PATTERN.test(text)) return false;
  if (!hasSubject(query)) return hasModifier(query) || query.optionalKeywords.length === 0;
  const maxWordCount = hasSubject(previousQuery)
    ? MAX_FRAGMENT_WORD_COUNT
    : 2 * MAX_FRAGMENT_WORD_COUNT;
  return splitWords(text).length <= maxWordCount && !hasModifier(query);
}

function combineSubjects(firstSubjects: Subject[], secondSubjects: Subject[]): Subject[] {
  if (firstSubjects.length === 0) return secondSubjects;
  if (secondSubjects.length === 0) return firstSubjects;
  return firstSubjects
    .flatMap((first) => secondSubjects.map((second) => getUniqueTerms([...first, ...second])))
    .slice(0, MAX_LIST_LENGTH);
}

/** After "AI talks", "what about climate" still asks for talks, but "what about yoga" does not. */
function replaceSubjects(previousSubjects: Subject[], subjects: Subject[]): Subject[] {
  const talkTerm = previousSubjects.flat().find((term) => term.value === 'talks');
  const canBeTalk = subjects
    .flat()
    .every((term) => !isVibeTerm(term) && !TOPICS.get(term.value)?.excludedVibes?.includes('talk'));
  return talkTerm && canBeTalk && subjects.length > 0
    ? combineSubjects(subjects, [[talkTerm]])
    : subjects;
}

function mergeSubjects(text: string, query: Query, previousQuery: Query): Partial<Query> {
  if (hasSubject(query) && !REFINEMENT_PATTERN.test(text)) {
    return { subjects: replaceSubjects(previousQuery.subjects, query.subjects) };
  }
  const excludedValues = query.excludedSubjects.flat().map((term) => term.value);
  const keptSubjects = previousQuery.subjects.filter((terms) =>
    terms.every((term) => !excludedValues.includes(term.value)),
  );
  return {
    subjects: combineSubjects(keptSubjects, query.subjects),
    excludedSubjects: [...query.excludedSubjects, ...previousQuery.excludedSubjects].slice(
      0,
      MAX_LIST_LENGTH,
    ),
    isFreeFood: query.isFreeFood || previousQuery.isFreeFood,
    isFreeEntry: query.isFreeEntry || previousQuery.isFreeEntry,
    meal: query.meal ?? previousQuery.meal,
  };
}

function mergeTime(query: Query, previousQuery: Query): Partial<Query> {
  const isPeriodDropped =
    query.excludedPeriod?.label === previousQuery.period?.label ||
    (query.hours !== null && previousQuery.period?.label === NOW_LABEL);
  const areHoursDropped =
    query.period !== null &&
    !/^(?:on |from |tomorrow|today|this week|next week)/.test(query.period.label);
  return {
    period: query.period ?? (isPeriodDropped ? null : previousQuery.period),
    excludedPeriod: query.excludedPeriod ?? (query.period ? null : previousQuery.excludedPeriod),
    hours: query.hours ?? (areHoursDropped ? null : previousQuery.hours),
    excludedHours: query.excludedHours ?? (query.hours ? null : previousQuery.excludedHours),
  };
}

/** "Anything later?" and "earlier?" move to the rest of the day on that side. */
function getShiftedHours(text: string, { hours, period }: Query): Hours | null {
  const defaultMinute = period?.label === 'tonight' ? MID_EVENING_MINUTE : EVENING_START_MINUTE;
  if (/\bearlier\b/.test(text)) return createHoursBefore(hours?.startMinute ?? defaultMinute);
  if (!/\blater\b/.test(text) || !period || period.label === NOW_LABEL) return null;
  return createHoursAfter(Math.min(hours?.endMinute ?? defaultMinute, MID_EVENING_MINUTE));
}

/** Returns `previousQuery` with the parts that the follow-up `query` states replaced or added. */
export function mergeFollowUp(text: string, query: Query, previousQuery: Query): Query {
  if (!hasSubject(query) && !hasModifier(query) && MORE_RESULTS_PATTERN.test(text)) {
    const offset = Math.min(previousQuery.offset + MAX_CITATION_COUNT, MAX_OFFSET);
    return { ...previousQuery, offset };
  }
  const hours = query.hours ?? (query.period ? null : getShiftedHours(text, previousQuery));
  const isPlaceDropped = /\banywhere\b/.test(text);
  return {
    ...query,
    ...mergeSubjects(text, query, previousQuery),
    ...mergeTime({ ...query, hours }, previousQuery),
    place: query.place ?? (isPlaceDropped ? null : previousQuery.place),
    excludedPlace: query.excludedPlace ?? previousQuery.excludedPlace,
    maxWalkingMinutes:
      query.maxWalkingMinutes ?? (isPlaceDropped ? null : previousQuery.maxWalkingMinutes),
  };
}
