import { getInstant, type LocalDate } from '@quadhop/domain/time/campus-time';
import { addMilliseconds, SECOND_MS } from '@quadhop/domain/time/durations';
import * as z from 'zod';

import { getTzid, type Property } from './components';
import { parseEventLines } from './parse-lines';
import { isFixedOffset, type TimeZoneResolver } from './time-zones';

const DATE_VALUE_PATTERN = /^(\d{4})(\d\d)(\d\d)(T(?:[01]\d|2[0-3])[0-5]\d[0-5]\dZ?)?$/;
const localDateSchema = z.iso.date();

/** A DATE or DATE-TIME value whose zone is resolved. */
export interface DateValue {
  date: LocalDate;
  /** "T183000", with a trailing "Z" in UTC. Null for a DATE. */
  time: string | null;
  timeZone: string;
}

/** `floatingTimeZone` applies when the property has no TZID. By default it is campus time. */
export function parseDateValue(
  property: Property,
  resolveTimeZone: TimeZoneResolver,
  floatingTimeZone = resolveTimeZone(undefined),
): DateValue {
  const [, year, month, day, time] = DATE_VALUE_PATTERN.exec(property.value) ?? [];
  const date = `${year}-${month}-${day}`;
  if (!localDateSchema.safeParse(date).success) {
    throw new Error(`${property.name} "${property.value}" is not a date`);
  }
  if (!time || /;VALUE=DATE(?:;|$)/i.test(property.parameters)) {
    return { date, time: null, timeZone: floatingTimeZone };
  }
  if (time.endsWith('Z')) return { date, time, timeZone: 'UTC' };
  const tzid = getTzid(property);
  return { date, time, timeZone: tzid ? resolveTimeZone(tzid) : floatingTimeZone };
}

export function formatDateLine(name: string, { date, time, timeZone }: DateValue): string {
  const digits = date.replaceAll('-', '');
  if (time === null) return `${name};VALUE=DATE:${digits}`;
  return `${name}${time.endsWith('Z') ? '' : `;TZID="${timeZone}"`}:${digits}${time}`;
}

/** A DATE gives midnight on campus. */
export function getValueInstant(value: DateValue): Date {
  if (value.time === null) return getInstant(value.date, 0);
  if (value.time.endsWith('Z')) {
    return new Date(value.date + value.time.replace(/(\d\d)(\d\d)/, '$1:$2:'));
  }
  if (isFixedOffset(value.timeZone)) {
    return new Date(parseEventLines([formatDateLine('DTSTART', value)]).start);
  }
  const minuteOfDay = Number(value.time.slice(1, 3)) * 60 + Number(value.time.slice(3, 5));
  const minuteStartAt = getInstant(value.date, minuteOfDay, value.timeZone);
  return addMilliseconds(minuteStartAt, Number(value.time.slice(5)) * SECOND_MS);
}
