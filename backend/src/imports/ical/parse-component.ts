import { addDays, getInstant, getLocalDate } from '@quadhop/domain/time/campus-time';
import { addMilliseconds, DAY_MS } from '@quadhop/domain/time/durations';
import type { VEvent } from 'node-ical';

import { parseCoordinates, type SourceRecord } from '../feed';
import { findProperty, getValue, type EventComponent } from './components';
import { formatDateLine, parseDateValue, type DateValue } from './date-values';
import { parseEventLines } from './parse-lines';
import type { TimeZoneResolver } from './time-zones';

const TEXT_PROPERTY_NAMES = ['SUMMARY', 'DESCRIPTION', 'LOCATION', 'URL', 'DURATION'];
/** Luma has no URL property, and opens each description with the event's link. */
const LUMA_LINK_PATTERN = /^[^\n]{0,60}?(https:\/\/(?:luma\.com|lu\.ma)\/\S+)/;

/** One VEVENT: a single event, the master of a series, or one changed occurrence. */
export interface ParsedComponent {
  start: DateValue;
  startAt: Date;
  durationMs: number;
  content: Omit<SourceRecord, 'key' | 'occurrenceKey' | 'startAt' | 'endAt'>;
}

function getContent(
  component: EventComponent,
  event: VEvent,
  isAllDay: boolean,
): ParsedComponent['content'] {
  const description = String(event.description ?? '');
  const lumaLink = event.url ? null : LUMA_LINK_PATTERN.exec(description);
  const [latText, lngText] = getValue(component, 'GEO').split(/\\?[;,]/);
  const image = component.find(
    ({ name, parameters }) =>
      name === 'IMAGE' || (name === 'ATTACH' && /;FMTTYPE="?image\//i.test(parameters)),
  );
  return {
    title: String(event.summary ?? ''),
    description: description.slice(lumaLink?.[0].length),
    isAllDay,
    location: String(event.location ?? ''),
    room: '',
    coordinates: parseCoordinates(latText, lngText),
    attendanceMode: 'unknown',
    url: event.url ?? lumaLink?.[1] ?? '',
    photoUrl: image?.value ?? '',
    types: component
      .filter((property) => property.name === 'CATEGORIES')
      .flatMap((property) => property.value.split(',')),
    isCancelled: /^CANCELL?ED$/i.test(getValue(component, 'STATUS')),
    isPrivate: /^(?:PRIVATE|CONFIDENTIAL)$/i.test(getValue(component, 'CLASS')),
  };
}

export function parseComponent(
  component: EventComponent,
  resolveTimeZone: TimeZoneResolver,
): ParsedComponent {
  const startProperty = findProperty(component, 'DTSTART');
  if (!startProperty) throw new Error('the event has no DTSTART');
  const start = parseDateValue(startProperty, resolveTimeZone);
  const isAllDay = start.time === null;

  // Parameters are left out, so that `node-ical` returns each text as a plain string.
  const lines = TEXT_PROPERTY_NAMES.flatMap((name) => findProperty(component, name) ?? []).map(
    ({ name, value }) => `${name}:${value}`,
  );
  lines.push(formatDateLine('DTSTART', start));
  const endProperty = findProperty(component, 'DTEND');
  if (endProperty) {
    const end = parseDateValue(endProperty, resolveTimeZone, start.timeZone);
    const endTime = isAllDay ? null : (end.time ?? 'T000000');
    lines.push(formatDateLine('DTEND', { ...end, time: endTime }));
  }
  const event = parseEventLines(lines);

  return {
    start,
    startAt: isAllDay ? getInstant(start.date, 0) : new Date(event.start),
    durationMs: (event.end ?? event.start).getTime() - event.start.getTime(),
    content: getContent(component, event, isAllDay),
  };
}

/** Returns the end of an occurrence that starts at `startAt`. All-day events last whole days. */
export function getOccurrenceEnd(component: ParsedComponent, startAt: Date): Date {
  if (!component.content.isAllDay) return addMilliseconds(startAt, component.durationMs);
  const dayCount = Math.max(1, Math.round(component.durationMs / DAY_MS));
  return getInstant(addDays(getLocalDate(startAt), dayCount), 0);
}
