import type { LocalDate } from '@quadhop/domain/time/campus-time';

const TIME_PATTERN = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
const DATE_PATTERN = /^(\d{4})(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])$/;

/** "25:30:00" → 91800. Returns null for any other form. */
export function parseGtfsTime(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  return match && Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0);
}

/** "20270115" → "2027-01-15". Returns null for any other form. */
export function parseGtfsDate(text: string): LocalDate | null {
  const match = DATE_PATTERN.exec(text);
  return match && `${match[1]}-${match[2]}-${match[3]}`;
}

export function requireGtfsTime(text: string, tableName: string): number {
  const seconds = parseGtfsTime(text);
  if (seconds === null) throw new Error(`${tableName} has the invalid time "${text}"`);
  return seconds;
}

export function requireGtfsDate(text: string, tableName: string): LocalDate {
  const date = parseGtfsDate(text);
  if (date === null) throw new Error(`${tableName} has the invalid date "${text}"`);
  return date;
}
