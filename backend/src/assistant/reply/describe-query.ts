import type { Place, Query, Subject, Term } from '@quadhop/domain/assistant/query';

import { isFoodTerm } from '../parsing/parse-subjects';
import { DEFAULT_WALKING_MINUTES } from '../search/match-place';
import { FOOD_TOPIC, getTopicVibe, isFormatTopic } from '../vocabulary/topics';

const MAX_NAMED_VENUE_COUNT = 2;

function isFormatOrVibe({ value }: Term): boolean {
  return isFormatTopic(value) || getTopicVibe(value) !== undefined;
}

/** "climate talks", "talks with food", or "classical music" rather than "classical music music" */
function describeSubject(terms: Subject): string {
  const hasFood = terms.length > 1 && terms.some((term) => term.value === FOOD_TOPIC);
  const words = terms
    .filter((term) => !hasFood || term.value !== FOOD_TOPIC)
    .toSorted((first, second) => Number(isFormatOrVibe(first)) - Number(isFormatOrVibe(second)))
    .flatMap((term) => (term.kind === 'keyword' ? `“${term.value}”` : term.value.split(' ')));
  const text = words.filter((word, index) => words.lastIndexOf(word) === index).join(' ');
  return hasFood ? `${text} with food` : text;
}

function describeSubjects(subjects: Subject[]): string {
  return subjects.map(describeSubject).join(' or ');
}

export function describeVenues({ venueNames }: Place): string {
  if (venueNames.length === 0) return 'you';
  const otherCount = venueNames.length - MAX_NAMED_VENUE_COUNT;
  const names = venueNames.slice(0, MAX_NAMED_VENUE_COUNT).join(' or ');
  return otherCount > 0 ? `${names} and similar places` : names;
}

function describePlace(place: Place, maxWalkingMinutes: number | null): string {
  if (place.relation === 'at') return `at ${describeVenues(place)}`;
  const minutes = maxWalkingMinutes ?? DEFAULT_WALKING_MINUTES;
  return `within ${minutes} ${minutes === 1 ? 'minute’s' : 'minutes’'} walk of ${describeVenues(place)}`;
}

function describeWhat({ subjects, isFreeFood, isFreeEntry, meal }: Query): string {
  const subjectText = describeSubjects(subjects);
  const freeFoodText = `free ${meal ?? 'food'}`;
  if (isFreeFood && subjectText && subjects.flat().every(isFoodTerm)) return `free ${subjectText}`;
  if (isFreeFood) return subjectText ? `${subjectText} with ${freeFoodText}` : freeFoodText;
  const mealText = meal ? ` for ${meal}` : '';
  return `${isFreeEntry ? 'free ' : ''}${subjectText || 'events'}${mealText}`;
}

/** "free food tonight within 10 minutes’ walk of Old Union, leaving out parties" */
export function describeQuery(query: Query): string {
  const { period, hours, place, excludedPlace } = query;
  const included = [
    describeWhat(query),
    period?.label,
    hours?.label,
    place && describePlace(place, query.maxWalkingMinutes),
  ];
  const excluded = [
    describeSubjects(query.excludedSubjects),
    query.excludedPeriod && `anything ${query.excludedPeriod.label}`,
    query.excludedHours && `anything ${query.excludedHours.label}`,
    excludedPlace && `anything ${describePlace(excludedPlace, null)}`,
  ].filter(Boolean);
  const includedText = included.filter(Boolean).join(' ');
  return excluded.length > 0
    ? `${includedText}, leaving out ${excluded.join(' and ')}`
    : includedText;
}
