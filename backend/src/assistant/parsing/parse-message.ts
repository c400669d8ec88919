import {
  EMPTY_QUERY,
  type Meal,
  type Query,
  type Subject,
  type Term,
} from '@quadhop/domain/assistant/query';

import { createListPattern } from '../text';
import { NO_COST_REQUESTS, PROVIDED_FOOD_REQUESTS } from '../vocabulary/request-words';
import { FOOD_TOPIC } from '../vocabulary/topics';
import { extractHours } from './parse-hours';
import { extractPeriods } from './parse-period';
import { extractPlace, extractWalkingMinutes, type PlaceSources } from './parse-place';
import { isFoodTerm, parseSubjects } from './parse-subjects';
import { joinPeriods } from './periods';
import { removeMatches, simplifyRequest } from './request-text';

const NO_COST_PATTERN = new RegExp(
  `(?<!gluten |dairy |alcohol |sugar |stress |nut |substance )${createListPattern(NO_COST_REQUESTS).source}(?! (?:speech|will|trade|throw|market|press))`,
);
const PROVIDED_FOOD_PATTERN = createListPattern(PROVIDED_FOOD_REQUESTS);
const MEAL_PATTERN = /\b(?:breakfast|brunch|lunch|dinner|supper)(?:e?s)?\b/;
const MEAL_BY_WORD: Record<string, Meal> = {
  breakfast: 'breakfast',
  brunch: 'breakfast',
  lunch: 'lunch',
  dinner: 'dinner',
  supper: 'dinner',
};
const FOOD_TOPICS = [FOOD_TOPIC, 'food events'];
const DISH_TOPICS = ['dessert', 'vegetarian food', 'barbecue'];

export interface ParsedMessage {
  query: Query;
  hasClockTime: boolean;
  isPlaceUnknown: boolean;
}

function isGeneralFoodTerm(term: Term): boolean {
  return FOOD_TOPICS.includes(term.value);
}

/** With free food required, the word "food" adds nothing to a subject. */
function removeGeneralFoodTerms(subjects: Subject[]): Subject[] {
  const remainingSubjects = subjects.map((terms) =>
    terms.filter((term) => !isGeneralFoodTerm(term)),
  );
  return remainingSubjects.filter((terms) => terms.length > 0);
}

type SubjectFields = Pick<
  Query,
  'subjects' | 'excludedSubjects' | 'optionalKeywords' | 'isFreeFood' | 'isFreeEntry' | 'meal'
>;

function parseSubjectFields(text: string): SubjectFields {
  const mealWord = MEAL_PATTERN.exec(text)?.[0].replace(/e?s$/, '') ?? '';
  const isNoCost = NO_COST_PATTERN.test(text);
  const extraction = parseSubjects(
    removeMatches(text, NO_COST_PATTERN).replace(new RegExp(MEAL_PATTERN, 'g'), 'food'),
  );
  const isAboutFood = /\babout food\b|\bfood (?:policy|systems?|security|science|waste)\b/.test(
    text,
  );
  const hasFoodTerm = extraction.subjects
    .flat()
    .some(
      (term) => isGeneralFoodTerm(term) || isFoodTerm(term) || DISH_TOPICS.includes(term.value),
    );
  const isFreeFood = hasFoodTerm && !isAboutFood && (isNoCost || PROVIDED_FOOD_PATTERN.test(text));

  let { subjects } = extraction;
  if (isFreeFood) subjects = removeGeneralFoodTerms(subjects);
  if (isAboutFood) {
    subjects = subjects.map((terms) =>
      terms.map((term) => (term.value === FOOD_TOPIC ? { ...term, kind: 'keyword' } : term)),
    );
  }
  return {
    ...extraction,
    subjects,
    isFreeFood,
    isFreeEntry: isNoCost && !isFreeFood,
    meal: hasFoodTerm ? (MEAL_BY_WORD[mealWord] ?? null) : null,
  };
}

/**
 * Parses one normalized message without regard to earlier ones. Each step removes the words that
 * it reads, so that "5" in "a 5 minute walk" is never a clock time.
 */
export function parseMessage(
  text: string,
  now: Date,
  placeSources: PlaceSources,
  wasTonight: boolean,
): ParsedMessage {
  const walking = extractWalkingMinutes(simplifyRequest(text));
  const periods = extractPeriods(walking.remainingText, now);
  const period = joinPeriods(periods.included);
  const isNight = period ? period.label === 'tonight' : wasTonight;
  const { hours, excludedHours, hasClockTime, ...afterHours } = extractHours(
    periods.remainingText,
    isNight,
  );
  const { place, excludedPlace, isPlaceUnknown, remainingText } = extractPlace(
    afterHours.remainingText,
    placeSources,
  );
  const query: Query = {
    ...EMPTY_QUERY,
    ...parseSubjectFields(remainingText),
    period,
    excludedPeriod: joinPeriods(periods.excluded),
    hours,
    excludedHours,
    place,
    excludedPlace,
    maxWalkingMinutes: walking.maxWalkingMinutes,
  };
  return { query, hasClockTime, isPlaceUnknown };
}
