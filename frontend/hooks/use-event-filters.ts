import type { EventFilters } from '@quadhop/domain/events/event-filters';
import { useCallback } from 'react';

import { EVENT_FILTER_STORE } from '../stores/event-filter-store';
import { useMemberState } from './use-member-state';

export function useEventFilters(): [EventFilters, (update: Partial<EventFilters>) => void] {
  const [filters, setFilters] = useMemberState(EVENT_FILTER_STORE);
  const updateFilters = useCallback(
    (update: Partial<EventFilters>) =>
      setFilters((currentFilters) => ({ ...currentFilters, ...update })),
    [setFilters],
  );
  return [filters, updateFilters];
}
