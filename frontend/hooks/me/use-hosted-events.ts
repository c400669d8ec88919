import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import { useMemo } from 'react';

import type { CollectionQuery } from '../../services/database';
import { useLiveQuery, type LiveData } from '../use-live-data';
import { useSession } from '../use-session';

const LATEST_EVENTS: CollectionQuery<CampusEvent> = {
  collection: 'events',
  schema: eventSchema,
  orderBy: [['startAt', 'desc']],
  limit: 100,
};

/** Returns the events that the member hosts or co-hosts. Only its host sees a hidden event. */
export function useHostedEvents(): LiveData<{ event: CampusEvent }[]> {
  const { uid } = useSession();
  const hosted = useLiveQuery({ ...LATEST_EVENTS, where: [['hostId', '==', uid]] }, 'hostedEvents');
  const coHosted = useLiveQuery(
    {
      ...LATEST_EVENTS,
      where: [
        ['coHostIds', 'array-contains', uid],
        ['status', 'in', ['published', 'cancelled']],
      ],
    },
    'coHostedEvents',
  );

  const data = useMemo(() => {
    if (!hosted.data || !coHosted.data) return undefined;
    // An event is briefly in both lists when its co-host becomes the host.
    const eventsById = new Map(
      [...coHosted.data, ...hosted.data].map((event) => [event.id, event]),
    );
    return [...eventsById.values()].map((event) => ({ event }));
  }, [hosted.data, coHosted.data]);

  const error = hosted.error ?? coHosted.error;
  return {
    ...hosted,
    data,
    error,
    isLoading: data === undefined && error === null,
    retry() {
      hosted.retry();
      coHosted.retry();
    },
  };
}
