import type { LocalDate } from '@quadhop/domain/time/campus-time';
import { strict as strictParser } from 'chrono-node/en';
import * as z from 'zod';

import { InvalidValueError } from './invalid-value-error';

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.]?(\d\d|(?<=\D)\d(?=\D))[-/.]?(\d\d?)(?:[ T]0?0:00\S*)?$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.](\d\d?)[-/.](\d\d|\d{4})(?: 0?0:00\S*)?$/;

function buildDate(year: unknown, month: unknown, day: unknown): LocalDate[] {
  const fullYear = String(year).padStart(4, '20');
  const date = [fullYear, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return z.iso.date().safeParse(date).success ? [date] : [];
}

/** Returns each date that `text` can mean. */
function getCandidateDates(text: string): LocalDate[] {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return [...new Set([...buildDate(year, first, second), ...buildDate(year, second, first)])];
  }

  const [result] = /[a-z]{3}/i.test(text) ? strictParser.parse(text) : [];
  if (result?.text !== text || result.end) return [];
  const { start } = result;
  if (!start.isCertain('year') || !start.isCertain('day')) return [];
  return buildDate(start.get('year'), start.get('month'), start.get('day'));
}

/** Parses a date as a spreadsheet writes it. A date that has two readings is refused. */
export function parseValidThroughDate(text: string): LocalDate {
  const [date, otherDate] = getCandidateDates(text);
  if (date && !otherDate) return date;
  const problem = date ? `can mean ${date} or ${otherDate}` : 'is not a date';
  throw new InvalidValueError(`hoursValidThrough: "${text}" ${problem}; write it as YYYY-MM-DD`);
}
