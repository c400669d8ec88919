import { AppError } from '@quadhop/domain/errors/app-error';
import { getPassEventsContract, MAX_PASS_EVENT_COUNT } from '@quadhop/domain/passes/contracts';
import { useEffect, useEffectEvent } from 'react';

import { PASS_EVENT_REQUEST, PASS_EVENTS, UNSYNCED_PASS } from '../../stores/passes-stores';
import { useIsAppActive } from '../use-device';
import { useMemberState } from '../use-member-state';
import { useServices } from '../use-services';
import { useSession } from '../use-session';
import { useUpcomingEvents } from '../use-upcoming-events';
import { useSyncedPasses } from './use-passes';

function useUnsyncedPassCleanup(): void {
  const { data: passes } = useSyncedPasses();
  const [{ pass: unsyncedPass }, setUnsyncedPass] = useMemberState(UNSYNCED_PASS);
  const isSynced = passes?.some(({ tokenHash }) => tokenHash === unsyncedPass?.tokenHash);
  useEffect(() => {
    if (isSynced) setUnsyncedPass({ pass: null });
  }, [isSynced, setUnsyncedPass]);
}

/**
 * The event list already follows the next eight days live. One call covers every other pass. It
 * repeats when the app returns to the foreground, a pass changes, or an event leaves the list.
 */
function usePassEventRefresh(): void {
  const { functions } = useServices();
  const eventStore = useSession().getStore(PASS_EVENTS);
  const [{ retryCount }, setRequest] = useMemberState(PASS_EVENT_REQUEST);
  const passes = useSyncedPasses();
  const listedEvents = useUpcomingEvents();
  const isAppActive = useIsAppActive();

  const newestPasses = passes.data?.slice(0, MAX_PASS_EVENT_COUNT) ?? [];
  const listedEventIds = new Set(listedEvents.data?.map(({ id }) => id));
  const changeKey = newestPasses
    .map(({ eventId, status }) => `${eventId}:${status}:${listedEventIds.has(eventId)}`)
    .join();
  const isSettled = passes.isLive && (listedEvents.isLive || listedEvents.isOffline);
  const { isOffline } = passes;

  const fetchEvents = useEffectEvent(async () => {
    if (isOffline) throw new AppError('offline', 'getPassEvents needs a connection');
    const eventIds = newestPasses.map(({ eventId }) => eventId);
    if (eventIds.length === 0) return {};
    const { events } = await functions.call(getPassEventsContract, { eventIds });
    return Object.fromEntries(
      eventIds.map((eventId) => [eventId, events.find(({ id }) => id === eventId) ?? null]),
    );
  });

  useEffect(() => {
    if (!isAppActive || !(isSettled || isOffline)) return;
    let isCurrent = true;
    const setError = (error: unknown): void => setRequest((request) => ({ ...request, error }));
    setError(null);
    fetchEvents().then(
      (eventsById) => isCurrent && eventStore.setState(eventsById, true),
      (error: unknown) => isCurrent && setError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [changeKey, retryCount, isAppActive, isSettled, isOffline, eventStore, setRequest]);
}

/** Keeps the member's passes and their events on the phone, with one listener and one call. */
export function usePassSync(): void {
  useUnsyncedPassCleanup();
  usePassEventRefresh();
}
