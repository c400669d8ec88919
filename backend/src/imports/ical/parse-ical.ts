import type { TimeWindow } from '@quadhop/domain/time/campus-time';
import { SECOND_MS } from '@quadhop/domain/time/durations';

import {
  assertOccurrenceCount,
  createRejection,
  type Feed,
  type Rejection,
  type SourceRecord,
} from '../feed';
import { getText, getValue, splitCalendar, type EventComponent } from './components';
import { expandSeries, type Series } from './expand-series';
import { createTimeZoneResolver } from './time-zones';

/** A rule that never occurs takes seconds to expand, and many would hold up every source. */
const EXPANSION_TIMEOUT_MS = 60 * SECOND_MS;

function getSequence(component: EventComponent): number {
  return Number(getValue(component, 'SEQUENCE')) || 0;
}

/** Groups the components by UID. Of two revisions, the higher SEQUENCE wins, then the later one. */
function groupSeries(components: EventComponent[]): Series[] {
  const revisionsByUid = new Map<string, Map<string, EventComponent>>();
  for (const component of components) {
    const uid =
      getValue(component, 'UID') ||
      `${getValue(component, 'DTSTART')} ${getValue(component, 'SUMMARY')}`;
    const revisions = revisionsByUid.get(uid) ?? new Map<string, EventComponent>();
    revisionsByUid.set(uid, revisions);
    const recurrenceId = getValue(component, 'RECURRENCE-ID');
    const otherRevision = revisions.get(recurrenceId);
    if (!otherRevision || getSequence(component) >= getSequence(otherRevision)) {
      revisions.set(recurrenceId, component);
    }
  }
  return [...revisionsByUid].map(([uid, revisions]) => {
    const master = revisions.get('');
    return { uid, master, overrides: [...revisions.values()].filter((other) => other !== master) };
  });
}

/** Parses a calendar. The result does not depend on the time zone of the process. */
export function parseIcalFeed(bytes: Buffer, window: TimeWindow): Feed {
  const { eventComponents, timeZoneDefinitions } = splitCalendar(bytes);
  assertOccurrenceCount(eventComponents.length);
  const year = window.startAt.getUTCFullYear();
  const resolveTimeZone = createTimeZoneResolver(timeZoneDefinitions, year);

  const deadlineMs = Date.now() + EXPANSION_TIMEOUT_MS;
  const records: SourceRecord[] = [];
  const rejected: Rejection[] = [];
  for (const series of groupSeries(eventComponents)) {
    const title = getText(series.master ?? series.overrides[0] ?? [], 'SUMMARY');
    try {
      const seriesRecords = expandSeries(series, window, resolveTimeZone);
      if (seriesRecords.length === 0) {
        rejected.push({ key: series.uid, title, reason: 'outsideWindow' });
      }
      records.push(...seriesRecords);
    } catch (error) {
      rejected.push(createRejection(series.uid, title, error));
    }
    assertOccurrenceCount(records.length);
    if (Date.now() > deadlineMs) {
      throw new Error(`expanding the feed's recurrences exceeded ${EXPANSION_TIMEOUT_MS} ms`);
    }
  }
  return { records, rejected, isComplete: true };
}
