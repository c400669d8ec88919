import { MAX_PASS_EVENT_COUNT } from '@quadhop/domain/passes/contracts';
import { passSchema, type Pass } from '@quadhop/domain/passes/pass';
import type { PassEntry } from '@quadhop/domain/passes/pass-entry';
import { useMemo } from 'react';

import { PASS_EVENT_REQUEST, PASS_EVENTS, UNSYNCED_PASS } from '../../stores/passes-stores';
import { useLiveQuery, type LiveData } from '../use-live-data';
import { useMemberState } from '../use-member-state';
import { useSession } from '../use-session';
import { useUpcomingEvents } from '../use-upcoming-events';

/** Returns the member's passes as the listener or its cache has them, newest first. */
export function useSyncedPasses(): LiveData<Pass[]> {
  const { uid } = useSession();
  return useLiveQuery(
    {
      collection: 'passes',
      schema: passSchema,
      where: [['userId', '==', uid]],
      orderBy: [['createdAt', 'desc']],
    },
    'passes',
  );
}

/** `data` is null when the member has no pass for the event. */
export function usePass(eventId: string): LiveData<Pass | null> {
  const passes = useSyncedPasses();
  const [{ pass: unsyncedPass }] = useMemberState(UNSYNCED_PASS);
  if (unsyncedPass?.eventId === eventId) {
    return { ...passes, data: unsyncedPass, isLoading: false, error: null };
  }
  return {
    ...passes,
    data: passes.data && (passes.data.find((pass) => pass.eventId === eventId) ?? null),
  };
}

export interface PassEntries extends Omit<LiveData<PassEntry[]>, 'error'> {
  error: unknown;
  /** False while the event of any pass is unknown. */
  isComplete: boolean;
}

/** Returns the newest passes with their events. A pass of a hidden or deleted event is left out. */
export function usePassEntries(): PassEntries {
  const passes = useSyncedPasses();
  const { data: listedEvents } = useUpcomingEvents();
  const [storedEvents] = useMemberState(PASS_EVENTS);
  const [request, setRequest] = useMemberState(PASS_EVENT_REQUEST);

  const { entries, isComplete } = useMemo(() => {
    const listedEventsById = new Map(listedEvents?.map((event) => [event.id, event]));
    const pairs = passes.data?.slice(0, MAX_PASS_EVENT_COUNT).map((pass) => ({
      pass,
      event: listedEventsById.get(pass.eventId) ?? storedEvents[pass.eventId],
    }));
    return {
      entries: pairs?.flatMap(({ pass, event }) => (event ? [{ pass, event }] : [])),
      isComplete: pairs?.every(({ event }) => event !== undefined) ?? false,
    };
  }, [passes.data, listedEvents, storedEvents]);

  // An empty list would claim that the member has no passes.
  const data = isComplete || entries?.length ? entries : undefined;
  const error = isComplete ? null : (passes.error ?? request.error);
  return {
    ...passes,
    data,
    error,
    isComplete,
    isLoading: data === undefined && error === null,
    retry() {
      if (!passes.isLive) passes.retry();
      setRequest(({ retryCount }) => ({ error: null, retryCount: retryCount + 1 }));
    },
  };
}
