import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';

import { useLiveDocument, type LiveData } from './use-live-data';
import { useUpcomingEvents } from './use-upcoming-events';

/**
 * Listens to one event. Until the server answers, and offline, the event list supplies it.
 * `data` is null when the event is deleted or hidden from this member.
 */
export function useEvent(eventId: string): LiveData<CampusEvent | null> {
  const event = useLiveDocument({ collection: 'events', id: eventId, schema: eventSchema });
  const upcomingEvents = useUpcomingEvents();
  if (event.data !== undefined) return event;

  const listedEvent = upcomingEvents.data?.find(({ id }) => id === eventId);
  if (!listedEvent) return event;
  return {
    ...event,
    data: listedEvent,
    isLoading: false,
    error: null,
    updatedAt: upcomingEvents.updatedAt,
  };
}
