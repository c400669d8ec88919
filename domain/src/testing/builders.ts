import { createUser, type User } from '../accounts/user';
import { CAMPUS } from '../campus';
import type { CampusEvent } from '../events/event';
import { addMilliseconds, HOUR_MS } from '../time/durations';
import type { Venue } from '../venues/venue';

/** Friday, January 15, 2027, 6:41 PM campus time. */
export const TEST_NOW = new Date('2027-01-15T18:41:00-08:00');

/** Builds a member's published event. By default it runs 8:00–10:00 PM on the day of `TEST_NOW`. */
export function buildEvent(overrides: Partial<CampusEvent> = {}): CampusEvent {
  const id = overrides.id ?? 'event-1';
  const startAt = overrides.startAt ?? new Date('2027-01-15T20:00:00-08:00');
  return {
    id,
    title: 'Jazz Under the Oaks',
    vibe: 'music',
    startAt,
    endAt: addMilliseconds(startAt, 2 * HOUR_MS),
    isAllDay: false,
    isEndTimeKnown: true,
    venueId: null,
    venueText: 'Frost Amphitheater',
    ...CAMPUS.center,
    description: '',
    flyerUrl: null,
    flyerThumbnailUrl: null,
    song: null,
    hostId: 'host',
    coHostIds: [],
    clubId: null,
    capacity: null,
    rsvpCount: 0,
    sourceType: 'user',
    sourceId: null,
    sourceName: null,
    sourceUrl: `https://quadhop.example/e/slug-${id}`,
    status: 'published',
    restoredStatus: null,
    shareSlug: `slug-${id}`,
    revision: 1,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildImportedEvent(overrides: Partial<CampusEvent> = {}): CampusEvent {
  return buildEvent({
    hostId: null,
    rsvpCount: null,
    sourceType: 'imported',
    sourceId: 'stanford',
    sourceName: 'Stanford',
    sourceUrl: 'https://calendar.example/event/1',
    ...overrides,
  });
}

/** Builds a member who has completed onboarding. */
export function buildUser(overrides: Partial<User> = {}): User {
  const id = overrides.id ?? 'member';
  return {
    ...createUser(id, `${id}@stanford.edu`, TEST_NOW),
    displayName: 'Test Member',
    role: 'student',
    ...overrides,
  };
}

export function buildVenue(overrides: Partial<Venue> = {}): Venue {
  return {
    id: 'green-library',
    name: 'Green Library',
    lat: 37.426628,
    lng: -122.166848,
    category: 'library',
    hours: null,
    hoursSource: null,
    hoursValidThrough: null,
    ...overrides,
  };
}
