import { getInstant, getLocalDate, type TimeWindow } from '@quadhop/domain/time/campus-time';
import { addMilliseconds, DAY_MS } from '@quadhop/domain/time/durations';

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
import type { TimeZoneResolver } from './time-zones';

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
    ...component.content,
    key: uid,
    occurrenceKey: originalStartAt && originalStartAt.toISOString().replace(/[-:]|\.000/g, ''),
    startAt,
    endAt: getOccurrenceEnd(component, startAt),
  };
}

function createOverrideRecord(uid: string, { component, replacedStarts }: Override): SourceRecord {
  return createRecord(uid, { component, startAt: component.startAt }, replacedStarts.startAt);
}

function getShiftMs({ component, replacedStarts }: Override): number {
  return component.startAt.getTime() - replacedStarts.startAt.getTime();
}

/** Applies the last RANGE=THISANDFUTURE override that precedes `occurrence`. */
function applyRangeOverrides(occurrence: Occurrence, rangeOverrides: Override[]): Occurrence {
  const override = rangeOverrides.findLast(
    ({ replacedStarts }) => replacedStarts.startAt <= occurrence.startAt,
  );
  if (!override) return occurrence;
  const { component } = override;
  const startAt = addMilliseconds(occurrence.startAt, getShiftMs(override));
  if (!component.content.isAllDay) return { component, startAt };
  // Across a daylight-saving change, a shift of whole days lands an hour off midnight.
  return { component, startAt: getInstant(getLocalDate(addMilliseconds(startAt, DAY_MS / 2)), 0) };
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
  const isRecurring = rules.length + addedOccurrences.length + overrides.length > 0;
  const regularRecords = [...occurrenceByStartMs.values()]
    .filter(({ startAt }) => !isExcluded(startAt))
    .filter(({ startAt }) => !overrides.some((other) => isWithin(startAt, other.replacedStarts)))
    .map((occurrence) =>
      createRecord(
        uid,
        applyRangeOverrides(occurrence, rangeOverrides),
        isRecurring ? occurrence.startAt : null,
      ),
    );
  const overrideRecords = overrides
    .filter((override) => !isExcluded(override.replacedStarts.startAt))
    .map((override) => createOverrideRecord(uid, override));
  return [...regularRecords, ...overrideRecords];
}
