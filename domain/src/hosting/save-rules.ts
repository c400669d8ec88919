import { AppError } from '../errors/app-error';
import { hasEventEnded, type CampusEvent } from '../events/event';
import type { EventDetails } from './event-details';

/**
 * Throws when `details` break a rule that depends on the clock or on the stored event.
 * `storedEvent` is null for a new event.
 */
export function assertDetailsApplicable(
  details: EventDetails,
  storedEvent: CampusEvent | null,
  now: Date,
): void {
  const isEndChanged = details.endAt.getTime() !== storedEvent?.endAt.getTime();
  if (isEndChanged && hasEventEnded(details, now)) {
    throw new AppError('endTimeInPast', `endAt ${details.endAt.toISOString()} is in the past`);
  }
  const rsvpCount = storedEvent?.rsvpCount ?? 0;
  if (details.capacity !== null && details.capacity < rsvpCount) {
    throw new AppError(
      'capacityBelowRsvpCount',
      `capacity ${details.capacity} is below rsvpCount ${rsvpCount} for event ${storedEvent?.id}`,
      { rsvpCount },
    );
  }
}

/** True also for a cancelled event that a moderator has hidden. */
export function isEventCancelled(event: Pick<CampusEvent, 'status' | 'restoredStatus'>): boolean {
  return event.status === 'cancelled' || event.restoredStatus === 'cancelled';
}
