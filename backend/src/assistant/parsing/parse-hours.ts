import type { Hours } from '@quadhop/domain/assistant/query';
import { formatMinuteOfDay } from '@quadhop/domain/time/format-time';

import { parseCount } from './numbers';
import { DAY_START_MINUTE, EVENING_START_MINUTE } from './periods';
import { extractMentions, findMentions, type Extraction, type Rule } from './request-text';

const HOUR = 60;
const NOON = 12 * HOUR;
const MIDNIGHT = 24 * HOUR;
const DAY_END_MINUTE = MIDNIGHT + DAY_START_MINUTE;

const CLOCK =
  '((?:\\d{1,2}(?::\\d\\d)?|(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)\\b)(?: ?[ap]m?\\b)?|noon|midnight)(?![\\d/:a-z])';
const EXPLICIT_CLOCK = '(\\d{1,2}(?::\\d\\d)? ?[ap]m|\\d{1,2}:\\d\\d|noon|midnight(?! \\w))';

const DAY_PARTS: [source: string, hours: Hours][] = [
  ['late (?:in the )?afternoon', createHours('in the late afternoon', 15, 18)],
  ['early (?:in the )?afternoon', createHours('in the early afternoon', 12, 15)],
  ['early (?:in the )?evening', createHours('in the early evening', 17, 19.5)],
  ['late (?:in the )?morning', createHours('in the late morning', 10, 12)],
  ['early (?:in the )?morning|first thing|early(?! next)', createHours('early', 4, 10)],
  ['late (?:at )?night|late', createHours('late at night', 21, 28)],
  ['morning|in the am', createHours('in the morning', 4, 12)],
  ['afternoon', createHours('in the afternoon', 12, 17)],
  ['evening|nighttime|(?<=(?:at|~) )night', createHours('in the evening', 17, 28)],
  ['lunchtime|midday|mid day', createHours('at lunchtime', 11.5, 13.5)],
  ['dinnertime', createHours('at dinnertime', 17, 20)],
  ['daytime|during the day', createHours('during the day', 4, 17)],
];

function createHours(label: string, startHour: number, endHour: number): Hours {
  return { label, startMinute: startHour * HOUR, endMinute: endHour * HOUR };
}

export function createHoursAfter(startMinute: number): Hours {
  return {
    label: `after ${formatMinuteOfDay(startMinute)}`,
    startMinute,
    endMinute: DAY_END_MINUTE,
  };
}

export function createHoursBefore(endMinute: number): Hours {
  return {
    label: `before ${formatMinuteOfDay(endMinute)}`,
    startMinute: DAY_START_MINUTE,
    endMinute,
  };
}

/** Which half of the day a clock time without AM or PM is in, when the request says. */
type Meridiem = 'am' | 'pm' | null;

/** `firstMorningHour` is the earliest hour that reads as AM when nothing else decides. */
function parseClock(text: string, meridiem: Meridiem, firstMorningHour: number): number | null {
  if (text === 'noon') return NOON;
  if (text === 'midnight') return MIDNIGHT;
  const [, hourText, minuteText = '0', suffix] =
    /^(\d+|[a-z]+)(?::(\d\d))? ?([ap])?/.exec(text) ?? [];
  const hour = parseCount(hourText);
  const minute = Number(minuteText);
  if (hour > 23 || minute >= HOUR) return null;
  if (hour > 12) return hour * HOUR + minute;

  const morningMinute = (hour % 12) * HOUR + minute;
  const isPastMidnight = morningMinute < DAY_START_MINUTE;
  if (suffix === 'p') return morningMinute + NOON;
  if (suffix === 'a') return isPastMidnight ? morningMinute + MIDNIGHT : morningMinute;
  if (meridiem === 'pm') return morningMinute + (isPastMidnight ? MIDNIGHT : NOON);
  const isMorning = hour < 12 && (meridiem === 'am' || hour >= firstMorningHour);
  return isMorning ? morningMinute : morningMinute + NOON;
}

function createClockRules(meridiem: Meridiem): Rule<Hours>[] {
  const createRule = (
    source: string,
    firstMorningHour: number,
    getHours: (minute: number, clock: string) => Hours,
  ): Rule<Hours> => ({
    pattern: new RegExp(`\\b(?:${source})`),
    getValue: (groups) => {
      const minute = parseClock(groups.find(Boolean) ?? '', meridiem, firstMorningHour);
      return minute === null ? null : getHours(minute, formatMinuteOfDay(minute));
    },
  });

  return [
    {
      pattern: new RegExp(`\\b(?:between ${CLOCK} and|(?:from )?${CLOCK} (?:to|until)) ${CLOCK}`),
      getValue: ([betweenText, fromText, endText = '']) =>
        parseRange(betweenText ?? fromText ?? '', endText, meridiem),
    },
    createRule(
      `(?:after|past|later than|starting from|from) (?:like |about |around )?${CLOCK}|${CLOCK} (?:or later|onwards?|and later)`,
      12,
      createHoursAfter,
    ),
    createRule(`(?:before|by|until|earlier than) ${CLOCK}`, 9, createHoursBefore),
    createRule(`(?:around|about|at like|at around) ${CLOCK}`, 10, (minute, clock) => ({
      label: `around ${clock}`,
      startMinute: minute - HOUR / 2,
      endMinute: minute + HOUR / 2 + 1,
    })),
    createRule(`at ${CLOCK}|${EXPLICIT_CLOCK}`, 10, (minute, clock) => ({
      label: `at ${clock}`,
      startMinute: minute,
      endMinute: minute + HOUR / 2,
    })),
  ];
}

/** A start without AM or PM takes the half of the day that fits the end: "7 to 9pm". */
function parseRange(startText: string, endText: string, meridiem: Meridiem): Hours | null {
  const start = parseClock(startText, meridiem, 9);
  const end = parseClock(endText, meridiem, 12);
  if (start === null || end === null) return null;
  let startMinute = start;
  let endMinute = end;
  if (/[ap]m?$|noon/.test(endText)) {
    if (startMinute >= endMinute) startMinute -= NOON;
    else if (endMinute - startMinute > NOON && !/am?$/.test(startText)) startMinute += NOON;
  } else if (endMinute <= startMinute) endMinute += NOON;
  else if (endMinute - startMinute > NOON) endMinute -= NOON;
  if (startMinute < 0 || startMinute >= endMinute) return null;
  const label = `between ${formatMinuteOfDay(startMinute)} and ${formatMinuteOfDay(endMinute)}`;
  return { label, startMinute, endMinute };
}

function spanHours(hoursList: Hours[]): Hours | null {
  if (hoursList.length === 0) return null;
  return {
    label: [...new Set(hoursList.slice(0, 4).map((hours) => hours.label))].join(' or '),
    startMinute: Math.min(...hoursList.map((hours) => hours.startMinute)),
    endMinute: Math.max(...hoursList.map((hours) => hours.endMinute)),
  };
}

/** "After 2 but before 5" is one range. */
function intersectHours(first: Hours | null, second: Hours | null): Hours | null {
  if (!first || !second) return first ?? second;
  const startMinute = Math.max(first.startMinute, second.startMinute);
  const endMinute = Math.min(first.endMinute, second.endMinute);
  if (startMinute >= endMinute) return second;
  return { label: `${first.label} ${second.label}`, startMinute, endMinute };
}

function extractDayParts(text: string): Extraction<Hours> {
  const rules = DAY_PARTS.map(([source, hours]) => ({
    pattern: new RegExp(`\\b(?:${source})\\b`),
    getValue: () => hours,
  }));
  return extractMentions(text, findMentions(text, rules));
}

export interface HoursExtraction {
  hours: Hours | null;
  excludedHours: Hours | null;
  hasClockTime: boolean;
  remainingText: string;
}

/** `text` has had its periods removed. `isNight` says that the request is about tonight. */
export function extractHours(text: string, isNight: boolean): HoursExtraction {
  const dayParts = extractDayParts(text);
  const dayPart = spanHours(dayParts.included);
  let meridiem: Meridiem = isNight ? 'pm' : null;
  if (dayPart && dayPart.endMinute <= NOON) meridiem = 'am';
  if (dayPart && dayPart.startMinute >= EVENING_START_MINUTE) meridiem = 'pm';

  const clockMentions = findMentions(dayParts.remainingText, createClockRules(meridiem));
  const clocks = extractMentions(dayParts.remainingText, clockMentions);
  const clockHours = clockMentions
    .map((mention) => mention.value)
    .filter((hours) => !clocks.excluded.includes(hours))
    .slice(0, 2);
  return {
    hours: clockHours.reduce(intersectHours, dayPart),
    excludedHours: spanHours([...dayParts.excluded, ...clocks.excluded]),
    hasClockTime: clockHours.length > 0,
    remainingText: clocks.remainingText,
  };
}
