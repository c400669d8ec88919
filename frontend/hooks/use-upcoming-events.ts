import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import {
  addDays,
  getInstant,
  getLocalDate,
  type TimeWindow,
} from '@quadhop/domain/time/campus-time';

import type { CollectionQuery } from '../services/database';
import { useLiveQuery, type LiveData } from './use-live-data';
import { useNow } from './use-now';

const WINDOW_DAY_COUNT = 8;

/** An event lasts at most a day, so the window opens yesterday to include those in progress. */
export function getUpcomingWindow(now: Date): TimeWindow {
  const today = getLocalDate(now);
  return {
    startAt: getInstant(addDays(today, -1), 0),
    endAt: getInstant(addDays(today, WINDOW_DAY_COUNT), 0),
  };
}

/** Returns the query for the first `limit` published events from `startAt` on. */
export function getLaterEventsQuery(startAt: Date, limit: number): CollectionQuery<CampusEvent> {
  return {
    collection: 'events',
    schema: eventSchema,
    where: [
      ['status', '==', 'published'],
      ['startAt', '>=', startAt],
    ],
    orderBy: [['startAt', 'asc']],
    limit,
  };
}

/** Returns the published events that start in the upcoming window, by start time. Some have ended. */
export function useUpcomingEvents(): LiveData<CampusEvent[]> {
  const { startAt, endAt } = getUpcomingWindow(useNow());
  return useLiveQuery(
    {
      collection: 'events',
      schema: eventSchema,
      where: [
        ['status', '==', 'published'],
        ['startAt', '>=', startAt],
        ['startAt', '<', endAt],
      ],
      orderBy: [['startAt', 'asc']],
    },
    'events',
  );
}
