import { getInstant, type TimeWindow } from '@quadhop/domain/time/campus-time';

import { RecordError } from '../feed';
import { formatDateLine, getProcessZoneDate, type DateValue } from './date-values';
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

/** `node-ical` drops the parts before FREQ, and needs a time in UNTIL when DTSTART has one. */
function formatRuleLine(parts: Map<string, string>, start: DateValue): string {
  const otherParts = [...parts]
    .filter(([name]) => name !== 'FREQ')
    .map(([name, value]) => {
      const needsTime = name === 'UNTIL' && start.time !== null && !value.includes('T');
      return `${name}=${value}${needsTime ? 'T235959' : ''}`;
    });
  return [`RRULE:FREQ=${parts.get('FREQ')}`, ...otherParts].join(';');
}

/** Returns the starts that `rule` gives inside `window`. An all-day start is midnight on campus. */
export function expandRule(rule: string, start: DateValue, window: TimeWindow): Date[] {
  const parts = parseRuleParts(rule);
  assertRuleFrequency(parts);
  const { rrule } = parseEventLines([
    formatDateLine('DTSTART', start),
    formatRuleLine(parts, start),
  ]);
  const starts = rrule?.between(window.startAt, window.endAt, true) ?? [];
  if (start.time !== null) return starts;
  return starts.map((midnight) => getInstant(getProcessZoneDate(midnight), 0));
}
