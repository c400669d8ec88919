import { EMPTY_FILTERS, type EventFilters } from '@quadhop/domain/events/event-filters';

import type { MemberStoreDefinition } from './member-session';

/** The Events tab sets these filters, and the assistant answers within them. */
export const EVENT_FILTER_STORE: MemberStoreDefinition<EventFilters> = {
  initialState: EMPTY_FILTERS,
};
