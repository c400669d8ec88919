import { describe, expect, it } from 'vitest';

import { buildEvent, buildImportedEvent, TEST_NOW } from '../testing/builders';
import { addMilliseconds } from '../time/durations';
import { getRsvpAvailability } from './rsvp-availability';

describe('getRsvpAvailability', () => {
  it.each([
    ['open', 'one spot is left', buildEvent({ capacity: 50, rsvpCount: 49 })],
    ['full', 'rsvpCount reaches capacity', buildEvent({ capacity: 50, rsvpCount: 50 })],
    ['open', 'attendance is unknown', buildImportedEvent()],
    ['open', '1 ms is left', buildEvent({ endAt: addMilliseconds(TEST_NOW, 1) })],
    ['ended', 'endAt is now', buildEvent({ endAt: TEST_NOW })],
    ['cancelled', 'the event is cancelled', buildEvent({ status: 'cancelled' })],
    ['unavailable', 'the event is hidden', buildEvent({ status: 'hidden' })],
  ])('returns %s when %s', (expectedAvailability, _condition, event) => {
    expect(getRsvpAvailability(event, TEST_NOW)).toBe(expectedAvailability);
  });
});
