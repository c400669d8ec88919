import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import { filterEvents, type EventFilters } from '@quadhop/domain/events/event-filters';
import { compareByStartTime } from '@quadhop/domain/events/event-list';
import { useMemo, useState } from 'react';

import { useLiveQuery, type LiveData } from './use-live-data';
import { useLocation } from './use-location';
import { useSession } from './use-session';
import { getLaterEventsQuery, getUpcomingWindow, useUpcomingEvents } from './use-upcoming-events';

const FIRST_PAGE_SIZE = 50;
/** With fewer matches the list may not scroll, so later events load without it. */
const MIN_MATCH_COUNT = 10;

interface LaterEvents {
  events: CampusEvent[];
  isLoading: boolean;
  canLoadMore: boolean;
  loadMore(): void;
}

/** Listens to the events from `startAt` on. Doubling the limit bounds the reads at twice the total. */
function useLaterEvents(startAt: Date): LaterEvents {
  const [limit, setLimit] = useState(0);
  const { data, isLive, isOffline } = useLiveQuery(
    limit === 0 ? null : getLaterEventsQuery(startAt, limit),
    'laterEvents',
  );
  // Events cached on an earlier day can since have entered the upcoming window.
  const events = useMemo(
    () => data?.filter((event) => event.startAt >= startAt) ?? [],
    [data, startAt],
  );
  return {
    events,
    isLoading: limit > 0 && !isLive && !isOffline,
    canLoadMore: limit === 0 || (isLive && data?.length === limit),
    loadMore: () => setLimit(Math.max(FIRST_PAGE_SIZE, limit * 2)),
  };
}

function useOwnHiddenEvents(): CampusEvent[] | undefined {
  const { uid } = useSession();
  return useLiveQuery({
    collection: 'events',
    schema: eventSchema,
    where: [
      ['hostId', '==', uid],
      ['status', '==', 'hidden'],
    ],
  }).data;
}

export interface EventList {
  source: LiveData<CampusEvent[]>;
  /** The events that match the filters, by start time. */
  events: CampusEvent[];
  isLoadingMore: boolean;
  loadMore(): void;
}

export function useEventList(filters: EventFilters, now: Date): EventList {
  const { coordinates } = useLocation();
  const source = useUpcomingEvents();
  const laterEvents = useLaterEvents(useMemo(() => getUpcomingWindow(now).endAt, [now]));
  const hiddenEvents = useOwnHiddenEvents();

  const allEvents = useMemo(() => {
    // An event that moves between two listeners is in both until the second one updates.
    const listedEvents = [...(hiddenEvents ?? []), ...laterEvents.events, ...(source.data ?? [])];
    return [...new Map(listedEvents.map((event) => [event.id, event])).values()].sort(
      compareByStartTime,
    );
  }, [source.data, laterEvents.events, hiddenEvents]);
  const events = useMemo(
    () => filterEvents(allEvents, filters, now, coordinates),
    [allEvents, filters, now, coordinates],
  );

  // Every time filter lies inside the upcoming window.
  const needsLaterEvents = source.data !== undefined && filters.time === null;
  const canLoadMore = needsLaterEvents && laterEvents.canLoadMore;
  if (canLoadMore && events.length < MIN_MATCH_COUNT) laterEvents.loadMore();

  return {
    source,
    events,
    isLoadingMore: needsLaterEvents && laterEvents.isLoading,
    loadMore() {
      if (canLoadMore) laterEvents.loadMore();
    },
  };
}
