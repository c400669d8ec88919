import { EMPTY_QUERY, type Query } from '@quadhop/domain/assistant/query';

import type { AssistantRequest } from '../assistant-request';
import { hasSubject } from '../parsing/follow-up';
import { searchEvents } from '../search/search-events';

const WIDER_WALKING_MINUTES = 20;

export interface WiderRequest {
  /** A follow-up message that produces `query`. */
  message: string;
  query: Query;
}

function listWiderRequests(query: Query): WiderRequest[] {
  const { period, hours, place, maxWalkingMinutes } = query;
  const widerRequests: WiderRequest[] = [];
  if (place?.relation === 'near' && (maxWalkingMinutes ?? 0) < WIDER_WALKING_MINUTES) {
    widerRequests.push({
      message: `Try within ${WIDER_WALKING_MINUTES} minutes`,
      query: { ...query, maxWalkingMinutes: WIDER_WALKING_MINUTES },
    });
  }
  if (period?.windows.length || hours) {
    widerRequests.push({ message: 'Try any time', query: { ...query, period: null, hours: null } });
  }
  if (place) widerRequests.push({ message: 'Try anywhere', query: { ...query, place: null } });
  if (hasSubject(query) && period?.windows.length) {
    widerRequests.push({
      message: `All events ${period.label}`,
      query: { ...EMPTY_QUERY, period },
    });
  }
  return widerRequests;
}

/** Returns the requests that drop one constraint of `query` and are known to have a match. */
export function findWiderRequests(
  query: Query,
  request: AssistantRequest,
): (WiderRequest & { matchCount: number })[] {
  return listWiderRequests(query)
    .map((wider) => ({ ...wider, matchCount: searchEvents(wider.query, request).length }))
    .filter((wider) => wider.matchCount > 0);
}
