import type { CampusEvent } from '@quadhop/domain/events/event';

import { PASS_EVENTS } from '../../stores/passes-stores';
import { useEvent } from '../use-event';
import type { LiveData } from '../use-live-data';
import { useMemberState } from '../use-member-state';

/** Like `useEvent`, with the copy that is kept for the member's pass as its last resort. */
export function usePassEvent(eventId: string): LiveData<CampusEvent | null> {
  const event = useEvent(eventId);
  const [storedEvents] = useMemberState(PASS_EVENTS);
  const storedEvent = storedEvents[eventId];
  if (event.data !== undefined || storedEvent === undefined) return event;
  return { ...event, data: storedEvent, isLoading: false, error: null };
}
