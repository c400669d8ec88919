import { getInstant, getLocalTime, type TimeWindow } from '@quadhop/domain/time/campus-time';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@quadhop/domain/time/durations';

import type { SourceRecord } from '../feed';
import type { EventComponent } from './components';
import {
  getAddedOccurrences,
  getExcludedStarts,
  parseOverride,
  type Occurrence,
  type Override,
} from './occurrence-exceptions';
import { getOccurrenceEnd, parseComponent, type ParsedComponent } from './parse-component';
import { expandRule } from './recurrence-rule';
import { isFixedOffset, type TimeZoneResolver } from './time-zones';

const EPOCH_DATE = '1970-01-01';

/** The components that share a UID, each in its newest revision. */
export interface Series {
  uid: string;
  /** Undefined when the calendar holds only changed occurrences of the series. */
  master: EventComponent | undefined;
  overrides: EventComponent[];
}

function isWithin(instant: Date, window: TimeWindow): boolean {
  return instant >= window.startAt && instant < window.endAt;
}

/** An occurrence is keyed on its original start, so that moving it keeps its id. */
function createRecord(
  uid: string,
  { component, startAt }: Occurrence,
  originalStartAt: Date | null,
): SourceRecord {
  return {
    key: uid,
    occurrenceKey: originalStartAt && originalStartAt.toISOString().replace(/[-:]|\.000/g, ''),
    startAt,
    endAt: getOccurrenceEnd(component, startAt),
    isAllDay: component.isAllDay,
    content: component.content,
  };
}

function createOverrideRecord(uid: string, { component, replacedStarts }: Override): SourceRecord {
  return createRecord(uid, { component, startAt: component.startAt }, replacedStarts.startAt);
}

function getShiftMs({ component, replacedStarts }: Override): number {
  return component.startAt.getTime() - replacedStarts.startAt.getTime();
}

/** Returns the wall-clock minutes from the start of `EPOCH_DATE` to `instant`. */
function getWallClockMinute(instant: Date, timeZone: string): number {
  const { date, minuteOfDay } = getLocalTime(instant, timeZone);
  return Date.parse(date) / MINUTE_MS + minuteOfDay;
}

/**
 * Applies the last RANGE=THISANDFUTURE override that precedes `occurrence`. The shift is on the
 * wall clock, so that it holds across a daylight-saving change.
 */
function applyRangeOverrides(occurrence: Occurrence, rangeOverrides: Override[]): Occurrence {
  const override = rangeOverrides.findLast(
    ({ replacedStarts }) => replacedStarts.startAt <= occurrence.startAt,
  );
  if (!override) return occurrence;
  const { component, replacedStarts } = override;
  const timeZone = isFixedOffset(component.start.timeZone) ? 'UTC' : component.start.timeZone;
  const shiftMinutes =
    getWallClockMinute(component.startAt, timeZone) -
    getWallClockMinute(replacedStarts.startAt, timeZone);
  const minute = getWallClockMinute(occurrence.startAt, timeZone) + shiftMinutes;
  return { component, startAt: getInstant(EPOCH_DATE, minute, timeZone) };
}

/** Returns the original starts whose occurrences can overlap `window`, with a margin for zones. */
function getSearchWindow(
  window: TimeWindow,
  master: ParsedComponent,
  rangeOverrides: Override[],
): TimeWindow {
  const marginMs = DAY_MS + Math.max(0, ...rangeOverrides.map(getShiftMs).map(Math.abs));
  return {
    startAt: addMilliseconds(window.startAt, -marginMs - Math.max(0, master.durationMs)),
    endAt: addMilliseconds(window.endAt, marginMs),
  };
}

/** Returns the occurrences of `series`. Those of an RRULE are limited to around `window`. */
export function expandSeries(
  { uid, master: masterComponent, overrides: overrideComponents }: Series,
  window: TimeWindow,
  resolveTimeZone: TimeZoneResolver,
): SourceRecord[] {
  const master = masterComponent && parseComponent(masterComponent, resolveTimeZone);
  const overrides = overrideComponents.map((override) =>
    parseOverride(override, masterComponent ?? [], master?.start, resolveTimeZone),
  );
  if (!master) return overrides.map((override) => createOverrideRecord(uid, override));

  const firstOccurrence = { component: master, startAt: master.startAt };
  const isRecurring =
    overrides.length > 0 ||
    masterComponent.some(({ name }) => name === 'RRULE' || name === 'RDATE');
  if (!isRecurring) return [createRecord(uid, firstOccurrence, null)];

  const rules = masterComponent.filter((property) => property.name === 'RRULE');
  const addedOccurrences = getAddedOccurrences(masterComponent, master, resolveTimeZone);
  const rangeOverrides = overrides
    .filter((override) => override.isThisAndFuture)
    .sort((first, second) => +first.replacedStarts.startAt - +second.replacedStarts.startAt);
  const searchWindow = getSearchWindow(window, master, rangeOverrides);
  const ruleOccurrences = rules
    .flatMap((rule) => expandRule(rule.value, master.start, searchWindow))
    .map((startAt) => ({ component: master, startAt }));
  const occurrenceByStartMs = new Map(
    [...(rules.length > 0 ? ruleOccurrences : [firstOccurrence]), ...addedOccurrences].map(
      (occurrence) => [occurrence.startAt.getTime(), occurrence],
    ),
  );

  const excludedStarts = getExcludedStarts(masterComponent, master.start, resolveTimeZone);
  const isExcluded = (startAt: Date): boolean =>
    excludedStarts.some((starts) => isWithin(startAt, starts));
  const regularRecords = [...occurrenceByStartMs.values()]
    .filter(({ startAt }) => !isExcluded(startAt))
    .filter(({ startAt }) => !overrides.some((other) => isWithin(startAt, other.replacedStarts)))
    .map((occurrence) =>
      createRecord(uid, applyRangeOverrides(occurrence, rangeOverrides), occurrence.startAt),
    );
  const overrideRecords = overrides
    .filter((override) => !isExcluded(override.replacedStarts.startAt))
    .map((override) => createOverrideRecord(uid, override));
  return [...regularRecords, ...overrideRecords];
}
