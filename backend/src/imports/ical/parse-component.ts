import { addDays, getInstant, getLocalDate } from '@quadhop/domain/time/campus-time';
import { addMilliseconds, DAY_MS } from '@quadhop/domain/time/durations';

import { parseCoordinates, type RecordContent } from '../feed';
import { findProperty, getText, getValue, type EventComponent, type Property } from './components';
import { getValueInstant, parseDateValue, type DateValue } from './date-values';
import { parseEventLines } from './parse-lines';
import type { TimeZoneResolver } from './time-zones';

/** Luma has no URL property, and opens each description with the event's link. */
const LUMA_LINK_PATTERN = /^[^\n]{0,60}?(https:\/\/(?:luma\.com|lu\.ma)\/\S+)/;

/** One VEVENT: a single event, the master of a series, or one changed occurrence. */
export interface ParsedComponent {
  start: DateValue;
  startAt: Date;
  durationMs: number;
  isAllDay: boolean;
  content: RecordContent;
}

function getContent(component: EventComponent): RecordContent {
  const description = getText(component, 'DESCRIPTION');
  const url = getText(component, 'URL');
  const lumaLink = url ? null : LUMA_LINK_PATTERN.exec(description);
  const geo = getText(component, 'GEO') || getText(component, 'X-APPLE-STRUCTURED-LOCATION');
  const [latText, lngText] = geo.replace('geo:', '').split(/[;,]/);
  const image = component.find(
    ({ name, parameters }) =>
      name === 'IMAGE' || (name === 'ATTACH' && /;FMTTYPE="?image\//i.test(parameters)),
  );
  return {
    title: getText(component, 'SUMMARY'),
    description: description.slice(lumaLink?.[0].length),
    location: getText(component, 'LOCATION'),
    room: '',
    coordinates: parseCoordinates(latText, lngText),
    attendanceMode: 'unknown',
    url: lumaLink?.[1] ?? url,
    photoUrl: image?.value ?? '',
    types: component
      .filter((property) => property.name === 'CATEGORIES')
      .map((property) => property.value),
    isCancelled: /^CANCELL?ED$/i.test(getValue(component, 'STATUS')),
    isPrivate: /^(?:PRIVATE|CONFIDENTIAL)$/i.test(getValue(component, 'CLASS')),
  };
}

/** "PT1H30M" → 5,400,000 */
function parseDurationMs(duration: string): number {
  const { end } = parseEventLines(['DTSTART:19700101T000000Z', `DURATION:${duration}`]);
  return end?.getTime() ?? 0;
}

/** Parses DTSTART or DTEND. Outlook can write an all-day event as local midnights and a flag. */
function parseBoundary(
  property: Property,
  component: EventComponent,
  resolveTimeZone: TimeZoneResolver,
  floatingTimeZone?: string,
): DateValue {
  const value = parseDateValue(property, resolveTimeZone, floatingTimeZone);
  const isAllDay =
    value.time === 'T000000' && getValue(component, 'X-MICROSOFT-CDO-ALLDAYEVENT') === 'TRUE';
  return isAllDay ? { ...value, time: null } : value;
}

export function parseComponent(
  component: EventComponent,
  resolveTimeZone: TimeZoneResolver,
): ParsedComponent {
  const startProperty = findProperty(component, 'DTSTART');
  if (!startProperty) throw new Error('the event has no DTSTART');
  const start = parseBoundary(startProperty, component, resolveTimeZone);
  const startAt = getValueInstant(start);

  const endProperty = findProperty(component, 'DTEND');
  const duration = getValue(component, 'DURATION');
  let durationMs = 0;
  if (endProperty) {
    const end = parseBoundary(endProperty, component, resolveTimeZone, start.timeZone);
    durationMs = getValueInstant(end).getTime() - startAt.getTime();
  } else if (duration) {
    durationMs = parseDurationMs(duration);
  }
  const isAllDay = start.time === null;
  return { start, startAt, durationMs, isAllDay, content: getContent(component) };
}

/** Returns the end of an occurrence that starts at `startAt`. All-day events last whole days. */
export function getOccurrenceEnd(component: ParsedComponent, startAt: Date): Date {
  if (!component.isAllDay) return addMilliseconds(startAt, component.durationMs);
  const dayCount = Math.max(1, Math.round(component.durationMs / DAY_MS));
  return getInstant(addDays(getLocalDate(startAt), dayCount), 0);
}
