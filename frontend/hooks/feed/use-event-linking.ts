import type { CampusEvent } from '@quadhop/domain/events/event';
import { EMPTY_FILTERS, filterEvents } from '@quadhop/domain/events/event-filters';
import { useMemo } from 'react';

import { POST_DRAFT_STORE } from '../../stores/feed-draft-store';
import { useHostedEvents } from '../me/use-hosted-events';
import type { LiveData } from '../use-live-data';
import { useMemberState } from '../use-member-state';
import { useUpcomingEvents } from '../use-upcoming-events';

export interface EventLinking {
  source: LiveData<CampusEvent[]>;
  /** The member's own events first, then the coming week's. */
  events: CampusEvent[];
  linkEvent(eventId: string): void;
}

export function useEventLinking(searchText: string, now: Date): EventLinking {
  const [, setDraft] = useMemberState(POST_DRAFT_STORE);
  const source = useUpcomingEvents();
  const hostedItems = useHostedEvents().data;

  const events = useMemo(() => {
    const hostedEvents = (hostedItems ?? [])
      .map(({ event }) => event)
      .filter((event) => event.status === 'published')
      .sort((first, second) => first.startAt.getTime() - second.startAt.getTime());
    const eventsById = new Map(
      [...hostedEvents, ...(source.data ?? [])].map((event) => [event.id, event]),
    );
    return filterEvents([...eventsById.values()], { ...EMPTY_FILTERS, searchText }, now, null);
  }, [hostedItems, source.data, searchText, now]);

  return { source, events, linkEvent: (eventId) => setDraft((draft) => ({ ...draft, eventId })) };
}
