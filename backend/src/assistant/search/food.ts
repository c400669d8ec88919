import type { Meal } from '@quadhop/domain/assistant/query';
import { getLocalTime } from '@quadhop/domain/time/campus-time';

import type { SearchableEvent } from '../assistant-request';
import { compileList, createListPattern, normalizeText } from '../text';
import * as words from '../vocabulary/food-words';
import { getDescription, getEventText } from './event-text';

/** Splits at sentence ends, but not inside "11:45 a.m.", "$4.50" or "Dr. J. Smith". */
const CLAUSE_SEPARATOR = /\.(?=\s|$)(?<!(?:[ap]\.m|\b[A-Z]|\bDr|\bProf)\.)|[!?;\n|()]|, but /;
const MAX_LEAD_LENGTH = 50;
const PRICE_PATTERN = /\$\s?[1-9]|\b\d+ (?:dollars|bucks)\b/;
const PRIZE_PATTERN =
  /\$[\d,.]+k? (?:\w+ )?(?:prize|gift|grant|award|stipend|million|billion)|(?:win|prizes? of|up to) \$[\d,.]+/g;
const NOT_AFTER_PREFIX = `(?<!\\b${compileList(words.NOT_COST_FREE_PREFIXES)} )`;
const NO_COST_PATTERN = new RegExp(
  `\\b${NOT_AFTER_PREFIX}${compileList(words.NO_COST_PHRASES)}\\b`,
);
const FREE_ENTRY_PATTERN = createListPattern(words.FREE_ENTRY_PHRASES);
const NO_OFFER_PATTERN = createListPattern(words.NO_OFFER_PHRASES);
/** Can contain a phrase of `NO_OFFER_PATTERN`, and means the opposite. */
const WAIVER_PATTERN = new RegExp(
  `\\b(?:no need to|dont have to|nothing to|wont|no) (?:pay|bring your own|purchase|swipe|meal swipe)\\b|\\bdonations (?:are )?welcome\\b|${NO_COST_PATTERN.source}`,
  'g',
);
/** Food from these is paid for, unless the event says otherwise. */
const PAID_FOOD_PATTERN = /(?<!no )\b(?:meal swipe|meal plan|dining dollars|food trucks?)\b/;
/** "How free breakfast changes test scores" is what a talk is about. */
const QUESTION_PATTERN = /^(?:how|why|what|who|whether|should|does)\b/;
const FOOD_SUBJECT_PATTERN = createListPattern(words.FOOD_SUBJECT_PHRASES);
const OFFER_PHRASE_PATTERN = createListPattern(words.OFFER_PHRASES);
const FREE = `\\b${NOT_AFTER_PREFIX}free\\b(?! ${compileList(words.NOT_COST_FREE_SUFFIXES)}\\b)`;
const FREE_PATTERN = new RegExp(FREE);

interface OfferPatterns {
  mention: RegExp;
  free: RegExp;
  provided: RegExp;
  invited: RegExp;
}

function createOfferPatterns(foodList: string): OfferPatterns {
  const food = `\\b${compileList(foodList)}(?:e?s)?\\b`;
  return {
    mention: new RegExp(food),
    free: new RegExp(`${FREE}(?: (?!(?:to|for|with|of|on|about|at|in)\\b)[\\w&]+,?){0,4} ${food}`),
    provided: new RegExp(`${food}.{0,60}\\b${compileList(words.OFFER_SUFFIXES)}\\b`),
    invited: new RegExp(
      `\\b${compileList(words.OFFER_PREFIXES)}\\b.{0,50}${food}|\\b(?:over|(?:join|invite).{0,70} for(?: an?)?) (?:\\w+ )?${food}`,
    ),
  };
}

const FOOD_PATTERNS = createOfferPatterns(`${words.GENERAL_FOODS}, ${words.DISHES}`);
const FOOD_OR_DRINK_PATTERNS = createOfferPatterns(
  `${words.GENERAL_FOODS}, ${words.DISHES}, ${words.DRINKS}`,
);

const MEAL_RULES: Record<Meal, { pattern: RegExp; startHour: number; endHour: number }> = {
  breakfast: { pattern: /\b(?:breakfast|brunch)/, startHour: 5, endHour: 11 },
  lunch: { pattern: /\b(?:lunch|brunch)/, startHour: 11, endHour: 14 },
  dinner: { pattern: /\b(?:dinner|supper)/, startHour: 17, endHour: 21 },
};

export function hasPrice(event: SearchableEvent): boolean {
  const { title, description } = getEventText(event);
  return PRICE_PATTERN.test(`${title}\n${description}`.replace(PRIZE_PATTERN, ''));
}

export function isStatedFree(event: SearchableEvent): boolean {
  const { title, description } = getEventText(event);
  const text = `${title}\n${description}`;
  if (FREE_ENTRY_PATTERN.test(text) || NO_COST_PATTERN.test(text)) return true;
  return FREE_PATTERN.test(event.vibe === 'talk' ? description : text) && !hasPrice(event);
}

function hasNoOfferPhrase(text: string): boolean {
  return NO_OFFER_PATTERN.test(text.replace(WAIVER_PATTERN, ''));
}

function isOffer(clause: string, patterns: OfferPatterns, isTalkTitle: boolean): boolean {
  if (!patterns.mention.test(clause)) return OFFER_PHRASE_PATTERN.test(clause);
  if (PRICE_PATTERN.test(clause) || hasNoOfferPhrase(clause)) return false;
  if (QUESTION_PATTERN.test(clause)) return false;
  if (FOOD_SUBJECT_PATTERN.test(clause))
    return /\b(?:will be|is|are) (?:provided|served)\b/.test(clause);
  // A talk can be titled "Who Pays for Free Lunch", so its title must say more than that.
  if (isTalkTitle) return /\b(?:provided|served)\b|(?:^|with |[+&,:-] ?)free \w+$/.test(clause);
  return [patterns.free, patterns.provided, patterns.invited].some((pattern) =>
    pattern.test(clause),
  );
}

/** Drops the start of a long `clause`, so that a short quotation of it still shows the food. */
function trimToFood(clause: string, patterns: OfferPatterns): string {
  const foodIndex = clause.toLowerCase().search(patterns.mention);
  if (foodIndex <= MAX_LEAD_LENGTH) return clause;
  return `…${clause.slice(foodIndex - MAX_LEAD_LENGTH / 2).replace(/^\S*\s/, '')}`;
}

/** Returns the clause in which the event offers food at no cost, in the host's own words. */
export function findFreeFoodOffer(event: SearchableEvent, includesDrinks: boolean): string | null {
  const patterns = includesDrinks ? FOOD_OR_DRINK_PATTERNS : FOOD_PATTERNS;
  const { title, description } = getEventText(event);
  const text = `${title}\n${description}`;
  const hasFoodWord = patterns.mention.test(text);
  if (!hasFoodWord && event.vibe !== 'food' && !OFFER_PHRASE_PATTERN.test(text)) return null;

  const titleClauses = event.title.split(CLAUSE_SEPARATOR);
  const clauses = [...titleClauses, ...getDescription(event).split(CLAUSE_SEPARATOR)].map(
    (clause) => clause.trim(),
  );
  // Food that comes with a paid ticket is not free, unless the event says that it is.
  const isPaid = hasPrice(event) || PAID_FOOD_PATTERN.test(text);
  const offer = clauses.find((clause, index) => {
    const normalizedClause = normalizeText(clause);
    const isTalkTitle = event.vibe === 'talk' && index < titleClauses.length;
    const isCostStated =
      patterns.free.test(normalizedClause) || NO_COST_PATTERN.test(normalizedClause);
    return (!isPaid || isCostStated) && isOffer(normalizedClause, patterns, isTalkTitle);
  });
  if (offer !== undefined) return trimToFood(offer, patterns);

  const isFoodTheEvent =
    event.vibe === 'food' && (hasFoodWord || !FOOD_OR_DRINK_PATTERNS.mention.test(text));
  if (!isFoodTheEvent || isPaid || hasNoOfferPhrase(text)) return null;
  return (
    clauses.find((clause) => {
      const normalizedClause = normalizeText(clause);
      return NO_COST_PATTERN.test(normalizedClause) || FREE_PATTERN.test(normalizedClause);
    }) ?? null
  );
}

/** An event has a meal when it names that meal or starts at that time of day. */
export function hasMeal(event: SearchableEvent, meal: Meal): boolean {
  const { title, description } = getEventText(event);
  const { pattern, startHour, endHour } = MEAL_RULES[meal];
  const hour = getLocalTime(event.startAt).minuteOfDay / 60;
  return pattern.test(`${title}\n${description}`) || (hour >= startHour && hour < endHour);
}
