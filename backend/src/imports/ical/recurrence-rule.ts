import type { TimeWindow } from '@quadhop/domain/time/campus-time';

import { RecordError } from '../feed';
import { formatDateLine, getValueInstant, parseDateValue, type DateValue } from './date-values';
import { parseEventLines } from './parse-lines';

const MAX_DAILY_OCCURRENCE_COUNT = 24;
const REFUSED_FREQUENCIES = ['SECONDLY', 'MINUTELY'];

function parseRuleParts(rule: string): Map<string, string> {
  const parts = rule.toUpperCase().replace(/\s/g, '').split(';').filter(Boolean);
  return new Map(parts.map((part) => part.split('=') as [string, string]));
}

/** Refuses a rule by its parts alone, before any occurrence is computed. */
function assertRuleFrequency(parts: Map<string, string>): void {
  const frequency = parts.get('FREQ') ?? '';
  const countValues = (name: string): number | undefined => parts.get(name)?.split(',').length;
  const hourCount = countValues('BYHOUR') ?? (frequency === 'HOURLY' ? 24 : 1);
  const dailyCount = hourCount * (countValues('BYMINUTE') ?? 1) * (countValues('BYSECOND') ?? 1);
  if (REFUSED_FREQUENCIES.includes(frequency) || dailyCount > MAX_DAILY_OCCURRENCE_COUNT) {
    throw new RecordError(
      'tooManyOccurrences',
      `RRULE repeats more than ${MAX_DAILY_OCCURRENCE_COUNT} times a day`,
    );
  }
}

/** Returns the latest start that the UNTIL part `value` admits. */
function getUntilInstant(value: string, start: DateValue): Date {
  const until = parseDateValue({ name: 'UNTIL', parameters: '', value }, () => start.timeZone);
  if (start.time !== null) return getValueInstant({ ...until, time: until.time ?? 'T235959' });
  // An all-day series ends one second before a local midnight in Google Calendar, and at the local
  // midnight of its last day in Outlook.
  return getValueInstant(until.time?.endsWith('5959Z') ? until : { ...until, time: null });
}

/** Leaves out UNTIL. FREQ comes first, because `node-ical` drops the parts before it. */
function formatRuleLine(parts: Map<string, string>): string {
  const otherParts = [...parts]
    .filter(([name]) => name !== 'FREQ' && name !== 'UNTIL')
    .map(([name, value]) => `${name}=${value}`);
  return [`RRULE:FREQ=${parts.get('FREQ')}`, ...otherParts].join(';');
}

/** Returns the instant at which the zone of `start` reads what `wallClock` reads in UTC. */
function getOccurrenceStart(wallClock: Date, start: DateValue): Date {
  const text = wallClock.toISOString();
  const time = start.time && text.slice(10, 19).replaceAll(':', '') + start.time.slice(7);
  return getValueInstant({ date: text.slice(0, 10), time, timeZone: start.timeZone });
}

/**
 * Returns the starts that `rule` gives inside `window`, whose edges may be off by a zone offset.
 * The rule is expanded on the wall clock, written as UTC: in a real zone, `node-ical` shifts every
 * occurrence after one that daylight saving skips.
 */
export function expandRule(rule: string, start: DateValue, window: TimeWindow): Date[] {
  const parts = parseRuleParts(rule);
  assertRuleFrequency(parts);
  const untilValue = parts.get('UNTIL');
  const untilAt = untilValue ? getUntilInstant(untilValue, start) : window.endAt;
  if (untilAt < window.startAt) return [];

  const wallClockTime = `${start.time?.slice(0, 7) ?? 'T000000'}Z`;
  const { rrule } = parseEventLines([
    formatDateLine('DTSTART', { ...start, time: wallClockTime }),
    formatRuleLine(parts),
  ]);
  return (rrule?.between(window.startAt, window.endAt, true) ?? [])
    .map((wallClock) => getOccurrenceStart(wallClock, start))
    .filter((startAt) => startAt <= untilAt);
}
