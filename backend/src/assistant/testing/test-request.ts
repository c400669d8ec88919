import type { Answer } from '@quadhop/domain/assistant/contracts';
import type { CampusEvent } from '@quadhop/domain/events/event';
import { buildEvent, TEST_NOW } from '@quadhop/domain/testing/builders';

import { answerRequest } from '../answer-request';
import type { AssistantRequest, NamedVenue } from '../assistant-request';

/** From `union`, the walk is 3 minutes to `church`, 8 to `library` and 18 to `pavilion`. */
export const TEST_VENUES = {
  union: { name: 'Tresidder Memorial Union', lat: 37.4242, lng: -122.171 },
  church: { name: 'Memorial Church', lat: 37.4258, lng: -122.171 },
  library: { name: 'Green Library', lat: 37.4266, lng: -122.1668 },
  pavilion: { name: 'Maples Pavilion', lat: 37.4296, lng: -122.1606 },
  lawSchool: { name: 'Stanford Law School', lat: 37.424, lng: -122.1678 },
} satisfies Record<string, NamedVenue>;

/** Builds an event whose id is its title. `startTime` is a campus time such as `01-16T09:00`. */
export function buildTitledEvent(
  title: string,
  overrides: Partial<CampusEvent> & { startTime?: string; venue?: NamedVenue } = {},
): CampusEvent {
  const { startTime = '01-15T20:00', venue = TEST_VENUES.union, ...fields } = overrides;
  return buildEvent({
    id: title,
    title,
    vibe: 'other',
    startAt: new Date(`2027-${startTime}:00-08:00`),
    venueText: venue.name,
    lat: venue.lat,
    lng: venue.lng,
    ...fields,
  });
}

/** Sends `messages` in turn at `TEST_NOW`, a Friday evening, and returns the last answer. */
export function answerMessages(
  messages: string | string[],
  events: CampusEvent[] = [],
  overrides: Partial<AssistantRequest> = {},
): Answer {
  const [message = '', ...followUps] = [messages].flat();
  const venues = Object.values(TEST_VENUES);
  const request = {
    events,
    venues,
    location: null,
    now: TEST_NOW,
    previousQuery: null,
    ...overrides,
  };
  return followUps.reduce(
    (answer, followUp) =>
      answerRequest({ ...request, message: followUp, previousQuery: answer.query }),
    answerRequest({ ...request, message }),
  );
}
