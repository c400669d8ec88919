import { MAX_EVENT_ID_COUNT } from '@quadhop/domain/assistant/contracts';
import { filterEvents } from '@quadhop/domain/events/event-filters';
import type { Coordinates } from '@quadhop/domain/geo/distance';

import { useEventFilters } from '../use-event-filters';
import { useLiveQuery } from '../use-live-data';
import { useNow } from '../use-now';
import { getLaterEventsQuery, getUpcomingWindow, useUpcomingEvents } from '../use-upcoming-events';

/** Lets a request such as "next week" reach past the event list's first eight days. */
const MAX_LATER_EVENT_COUNT = 400;

export interface AssistantEvents {
  /** False until the event list has loaded or failed. */
  isReady: boolean;
  /** The ids of the filtered list, soonest first. Throws when the list failed to load. */
  getEventIds(): string[];
}

/** `sharedLocation` must be null while sharing is off: a list cut by distance reveals a position. */
export function useAssistantEvents(sharedLocation: Coordinates | null): AssistantEvents {
  const [filters] = useEventFilters();
  const upcomingEvents = useUpcomingEvents();
  const { endAt } = getUpcomingWindow(useNow());
  const laterEvents = useLiveQuery(getLaterEventsQuery(endAt, MAX_LATER_EVENT_COUNT));

  function getEventIds(): string[] {
    const events = [upcomingEvents, laterEvents].flatMap(({ data, error, retry }) => {
      if (!error) return data ?? [];
      retry();
      throw error;
    });
    return filterEvents(events, filters, new Date(), sharedLocation)
      .slice(0, MAX_EVENT_ID_COUNT)
      .map((event) => event.id);
  }

  return { isReady: !upcomingEvents.isLoading && !laterEvents.isLoading, getEventIds };
}
