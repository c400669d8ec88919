import { addDays, type LocalDate, type TimeWindow } from '@quadhop/domain/time/campus-time';
import { addMilliseconds } from '@quadhop/domain/time/durations';

import { RecordError } from '../feed';
import { findProperty, type EventComponent, type Property } from './components';
import { getValueInstant, parseDateValue, type DateValue } from './date-values';
import { parseComponent, type ParsedComponent } from './parse-component';
import type { TimeZoneResolver } from './time-zones';

const MAX_LISTED_DATE_COUNT = 5000;
/** Some calendars write only what changed in an occurrence, so the master supplies these. */
const INHERITED_NAMES = ['SUMMARY', 'DESCRIPTION', 'LOCATION', 'URL', 'CLASS', 'STATUS'];

export interface Occurrence {
  component: ParsedComponent;
  startAt: Date;
}

/** A VEVENT with a RECURRENCE-ID. */
export interface Override {
  component: ParsedComponent;
  replacedStarts: TimeWindow;
  isThisAndFuture: boolean;
}

/** Returns one property for each comma-separated value of the properties called `name`. */
function getListedValues(component: EventComponent, name: string): Property[] {
  const values = component
    .filter((property) => property.name === name)
    .flatMap((property) =>
      (property.value.match(/[^,\s]+/g) ?? []).map((value) => ({ ...property, value })),
    );
  if (values.length <= MAX_LISTED_DATE_COUNT) return values;
  throw new RecordError('tooManyOccurrences', `${name} has over ${MAX_LISTED_DATE_COUNT} values`);
}

/**
 * Returns the starts that an EXDATE or RECURRENCE-ID names. Calendars mix DATE and DATE-TIME
 * within a series, and the value then stands for its whole day.
 */
function getNamedStarts(value: DateValue, seriesStart: DateValue): TimeWindow {
  if (seriesStart.time !== null && value.time !== null) {
    const startAt = getValueInstant(value);
    return { startAt, endAt: addMilliseconds(startAt, 1) };
  }
  const getMidnight = (date: LocalDate): Date =>
    getValueInstant({ ...seriesStart, date, time: seriesStart.time && 'T000000' });
  return { startAt: getMidnight(value.date), endAt: getMidnight(addDays(value.date, 1)) };
}

export function getExcludedStarts(
  master: EventComponent,
  seriesStart: DateValue,
  resolveTimeZone: TimeZoneResolver,
): TimeWindow[] {
  return getListedValues(master, 'EXDATE').map((property) =>
    getNamedStarts(parseDateValue(property, resolveTimeZone, seriesStart.timeZone), seriesStart),
  );
}

/** Returns the RDATE occurrences. One given as a PERIOD has its own end or duration. */
export function getAddedOccurrences(
  master: EventComponent,
  parsedMaster: ParsedComponent,
  resolveTimeZone: TimeZoneResolver,
): Occurrence[] {
  const seriesStart = parsedMaster.start;
  return getListedValues(master, 'RDATE').map((property) => {
    const [startText = '', endText] = property.value.split('/');
    const startProperty = { ...property, value: startText };
    const value = parseDateValue(startProperty, resolveTimeZone, seriesStart.timeZone);
    const isSameKind = (value.time === null) === (seriesStart.time === null);
    const start = isSameKind ? value : { ...seriesStart, date: value.date };
    const startAt = getValueInstant(start);
    if (!endText) return { component: parsedMaster, startAt };

    const endName = endText.startsWith('P') ? 'DURATION' : 'DTEND';
    const { durationMs } = parseComponent(
      [
        { ...startProperty, name: 'DTSTART' },
        { ...property, name: endName, value: endText },
      ],
      resolveTimeZone,
    );
    return { component: { ...parsedMaster, durationMs }, startAt };
  });
}

/** `seriesStart` is undefined when the calendar holds the changed occurrence but not its series. */
export function parseOverride(
  override: EventComponent,
  master: EventComponent,
  seriesStart: DateValue | undefined,
  resolveTimeZone: TimeZoneResolver,
): Override {
  const recurrenceId = findProperty(override, 'RECURRENCE-ID');
  if (!recurrenceId) throw new Error('the override has no RECURRENCE-ID');
  const value = parseDateValue(recurrenceId, resolveTimeZone, seriesStart?.timeZone);
  // `findProperty` takes the first of a name, so the override's own properties win.
  const properties = [
    ...override,
    ...master.filter((property) => INHERITED_NAMES.includes(property.name)),
    { ...recurrenceId, name: 'DTSTART' },
  ];
  return {
    component: parseComponent(properties, resolveTimeZone),
    replacedStarts: getNamedStarts(value, seriesStart ?? value),
    isThisAndFuture: /;RANGE=THISANDFUTURE/i.test(recurrenceId.parameters),
  };
}
