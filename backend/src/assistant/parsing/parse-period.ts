import type { Period } from '@quadhop/domain/assistant/query';
import { formatCount } from '@quadhop/domain/format-count';
import {
  addDays,
  getLocalDate,
  getWeekday,
  type LocalDate,
} from '@quadhop/domain/time/campus-time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';
import { getWeekdayName } from '@quadhop/domain/time/format-time';
import { casual } from 'chrono-node/en';

import { COUNT, parseCount } from './numbers';
import {
  ANY_TIME,
  createDateRangePeriod,
  createDayPeriod,
  createDaysPeriod,
  createPeriod,
  createTonightPeriod,
  createWeekendPeriod,
  getNextWeekday,
  NOW_LABEL,
  STARTING_PREFIX,
} from './periods';
import { extractMentions, findMentions, type Extraction, type Rule } from './request-text';

const SUNDAY = 0;
const FRIDAY = 5;
const SOON_MS = 2 * HOUR_MS;
const MAX_MONTH_LENGTH = 31;

const WEEKDAY_NAMES = Array.from({ length: 7 }, (_, day) => getWeekdayName(day).toLowerCase());
const WEEKDAY = `(${WEEKDAY_NAMES.join('|')})`;
const MONTH = `(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`;
const ORDINAL = '\\d{1,2}(?:st|nd|rd|th)';
const CALENDAR_DATE = `(?:${MONTH} (?:${ORDINAL}|\\d{1,2})|${ORDINAL} (?:of )?${MONTH}|\\d{1,2}/\\d{1,2}(?:/\\d{2,4})?|\\d{4}-\\d\\d-\\d\\d)`;
const WEEKDAY_PREFIX = `(?:(?:${WEEKDAY_NAMES.join('|')}) (?:, )?)?`;

function createRule(source: string, getValue: Rule<Period>['getValue']): Rule<Period> {
  return { pattern: new RegExp(`\\b(?:${source})\\b`), getValue };
}

/** Gives chrono the campus date as a UTC reference, so that the process zone has no effect. */
function parseCalendarDate(text: string, today: LocalDate): LocalDate | null {
  const reference = { instant: new Date(today), timezone: 0 };
  const date = casual.parseDate(text, reference, { forwardDate: true });
  return date && date.getUTCFullYear() < 2090 && date.getTime() > 0
    ? date.toISOString().slice(0, 10)
    : null;
}

function findDayOfMonth(dayOfMonth: number, firstDate: LocalDate): LocalDate | undefined {
  const dates = Array.from({ length: 2 * MAX_MONTH_LENGTH }, (_, day) => addDays(firstDate, day));
  return dates.find((date) => Number(date.slice(8)) === dayOfMonth);
}

function getMonthEnd(date: LocalDate): LocalDate {
  return addDays(findDayOfMonth(1, addDays(date, 1)) ?? date, -1);
}

function createCalendarRules(now: Date): Rule<Period>[] {
  const today = getLocalDate(now);
  return [
    createRule(
      `(${CALENDAR_DATE}) (?:to|through|thru|until) (?:(${CALENDAR_DATE})|(\\d{1,2})(?:st|nd|rd|th)?)`,
      ([firstText = '', lastText, lastDay]) => {
        const firstDate = parseCalendarDate(firstText, today);
        if (!firstDate) return null;
        const lastDate = lastText
          ? parseCalendarDate(lastText, firstDate)
          : findDayOfMonth(Number(lastDay), firstDate);
        return lastDate ? createDaysPeriod(firstDate, lastDate) : null;
      },
    ),
    createRule(`${WEEKDAY_PREFIX}(${CALENDAR_DATE})`, ([text = '']) => {
      const date = parseCalendarDate(text, today);
      return date ? createDayPeriod(date, now) : null;
    }),
    createRule(`${WEEKDAY_PREFIX}the (${ORDINAL})(?! (?:floor|century|annual))`, ([text = '']) => {
      const date = findDayOfMonth(parseInt(text, 10), today);
      return date ? createDayPeriod(date, now) : null;
    }),
    createRule(`(?:in|during) (${MONTH})`, ([text = '']) => {
      const firstDate = parseCalendarDate(`${text} 1`, `${today.slice(0, 8)}01`);
      return firstDate ? createDaysPeriod(firstDate, getMonthEnd(firstDate)) : null;
    }),
    createRule('this month', () => createDateRangePeriod('this month', today, getMonthEnd(today))),
    createRule('next month', () => {
      const firstDate = addDays(getMonthEnd(today), 1);
      return createDateRangePeriod('next month', firstDate, getMonthEnd(firstDate));
    }),
  ];
}

function createWeekRules(now: Date): Rule<Period>[] {
  const today = getLocalDate(now);
  const sunday = getNextWeekday(today, SUNDAY);
  const nextMonday = addDays(sunday, 1);
  const nextSunday = addDays(sunday, 7);
  const getDate = (name = '', firstDate = today): LocalDate =>
    getNextWeekday(firstDate, WEEKDAY_NAMES.indexOf(name));

  return [
    createRule(`${WEEKDAY} (?:to|through|thru|until) ${WEEKDAY}`, ([firstName, lastName]) =>
      createDaysPeriod(getDate(firstName), getDate(lastName, getDate(firstName))),
    ),
    createRule(`(before|by|until|through|now and) ${WEEKDAY}`, ([relation, name]) =>
      createDaysPeriod(today, addDays(getDate(name), relation === 'before' ? -1 : 0)),
    ),
    createRule(`next (?:week (?:on )?)?${WEEKDAY}|${WEEKDAY} (?:of )?next week`, (names) =>
      createDayPeriod(getDate(names[0] ?? names[1], nextMonday), now),
    ),
    createRule(`(?:this week (?:on )?)?${WEEKDAY}(?: this week)?`, ([name]) =>
      createDayPeriod(getDate(name), now),
    ),
    createRule('before the weekend|(?:on )?(?:a )?weekdays?|during the week', () => {
      const isWeekend = getWeekday(today) > FRIDAY || getWeekday(today) === SUNDAY;
      return createDaysPeriod(isWeekend ? nextMonday : today, getNextWeekday(today, FRIDAY));
    }),
    createRule('end of (?:the|this) week|later (?:this|in the) week', () => {
      const thursday = addDays(sunday, -3);
      return createDaysPeriod(thursday > today ? thursday : today, sunday);
    }),
    createRule('next weekend', () => createWeekendPeriod('next weekend', nextSunday)),
    createRule('(?:this |the )?weekend', () => createWeekendPeriod('this weekend', sunday)),
    createRule('(?:this|the next|the coming|within a) week|the week', () =>
      createPeriod('this week', now.getTime(), now.getTime() + 7 * DAY_MS),
    ),
    createRule('early next week', () => createDaysPeriod(nextMonday, addDays(nextMonday, 2))),
    createRule('next week', () => createDateRangePeriod('next week', nextMonday, nextSunday)),
  ];
}

function createRelativeRules(now: Date): Rule<Period>[] {
  const today = getLocalDate(now);
  const nowMs = now.getTime();
  const getUnitMs = (unit = ''): number => (unit.startsWith('hour') ? HOUR_MS : MINUTE_MS);

  return [
    createRule(`(?:next|coming) ${COUNT} (day|week)s?`, ([count, unit]) =>
      createDaysPeriod(today, addDays(today, parseCount(count) * (unit === 'week' ? 7 : 1))),
    ),
    createRule(`in ${COUNT} days?|${COUNT} days? from (?:now|today)`, (counts) =>
      createDayPeriod(addDays(today, parseCount(counts[0] ?? counts[1])), now),
    ),
    createRule(
      `(?:(start(?:s|ing)?) (?:in the )?)?(?:next|within the|within(?= \\S+ hours?)) (?:${COUNT} )?(hour|minute)s?|(?:have|got) ${COUNT} (hour|minute)s?(?: to kill| free)?`,
      ([startWord, ...groups]) => {
        const count = parseCount(groups[0] ?? groups[2]);
        const unit = groups[1] ?? groups[3] ?? '';
        const duration = count === 1 ? unit : formatCount(count, unit);
        const label = `${startWord ? STARTING_PREFIX : ''}in the next ${duration}`;
        return createPeriod(label, nowMs, nowMs + count * getUnitMs(unit));
      },
    ),
    createRule(`in (?:about |like )?${COUNT} (hour|minute)s?`, ([countText, unit = '']) => {
      const count = parseCount(countText);
      const targetMs = nowMs + count * getUnitMs(unit);
      const label = `in about ${formatCount(count, unit)}`;
      return createPeriod(label, targetMs - HOUR_MS / 2, targetMs + HOUR_MS / 2 + 1);
    }),
    createRule('(?:starting|starts|start) soon|about to start|in a bit', () =>
      createPeriod(`${STARTING_PREFIX}soon`, nowMs, nowMs + SOON_MS),
    ),
    createRule('(?:the )?day after tomorrow', () => createDayPeriod(addDays(today, 2), now)),
    createRule('tomorrow', () => createDayPeriod(addDays(today, 1), now)),
    createRule('tonight|this evening', () => createTonightPeriod(now)),
    createRule('today|rest of the day|this(?= (?:morning|afternoon))', () =>
      createDayPeriod(today, now),
    ),
    createRule(
      '(?:at )?any ?(?:time|day)|whenever|some other (?:time|day)|other days?',
      () => ANY_TIME,
    ),
  ];
}

export function extractPeriods(text: string, now: Date): Extraction<Period> {
  const rules = [...createCalendarRules(now), ...createWeekRules(now), ...createRelativeRules(now)];
  const mentions = findMentions(text, rules);
  if (mentions.length > 0) return extractMentions(text, mentions);

  // "Now" is often only a figure of speech, so it counts when the request names no other period.
  const nowRule = createRule('(?:right )?now(?! (?:what|how))|in progress|ongoing|underway', () =>
    createPeriod(NOW_LABEL, now.getTime(), now.getTime() + 1),
  );
  return extractMentions(text, findMentions(text, [nowRule]));
}
