import { hasEventEnded, isEventFull, type CampusEvent } from '../events/event';

export type RsvpAvailability = 'open' | 'full' | 'ended' | 'cancelled' | 'unavailable';

/** Returns whether a member who has no pass can RSVP to `event`, or the reason that they cannot. */
export function getRsvpAvailability(event: CampusEvent, now: Date): RsvpAvailability {
  if (event.status === 'cancelled') return 'cancelled';
  if (event.status !== 'published') return 'unavailable';
  if (hasEventEnded(event, now)) return 'ended';
  return isEventFull(event) ? 'full' : 'open';
}
