import { eventSchema } from '@quadhop/domain/events/event';
import { hasCoordinates } from '@quadhop/domain/geo/distance';
import { getLocatedEvents, getTodayEvents, type LocatedEvent } from '@quadhop/domain/map/map-data';
import type { MapSelection } from '@quadhop/domain/map/selection';
import { useMemo } from 'react';

import { useLiveDocument } from '../use-live-data';
import { useNow } from '../use-now';
import { useUpcomingEvents } from '../use-upcoming-events';

export interface MapEvents {
  /** The upcoming events, and the selected one even when it is past or far ahead. */
  events: LocatedEvent[];
  todayEvents: LocatedEvent[];
  isLoading: boolean;
  error: unknown;
  retry(): void;
}

export function useMapEvents(selection: MapSelection | null): MapEvents {
  const now = useNow();
  const { data, isLoading, error, retry } = useUpcomingEvents();
  const upcomingEvents = useMemo(() => getLocatedEvents(data ?? [], now), [data, now]);
  const todayEvents = useMemo(() => getTodayEvents(upcomingEvents, now), [upcomingEvents, now]);

  const selectedId = selection?.kind === 'events' ? selection.eventIds?.[0] : undefined;
  const isUnlisted = selectedId && !upcomingEvents.some((event) => event.id === selectedId);
  const unlisted = useLiveDocument(
    isUnlisted ? { collection: 'events', id: selectedId, schema: eventSchema } : null,
  );

  const unlistedEvents = unlisted.data && hasCoordinates(unlisted.data) ? [unlisted.data] : [];
  return {
    events: [...upcomingEvents, ...unlistedEvents],
    todayEvents,
    isLoading: isLoading || unlisted.isLoading,
    error: error ?? unlisted.error,
    retry,
  };
}
