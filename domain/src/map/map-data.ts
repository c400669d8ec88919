import { hasEventEnded, type CampusEvent } from '../events/event';
import { hasCoordinates, type Coordinates } from '../geo/distance';
import { getDayWindow, getLocalDate } from '../time/campus-time';
import type { Venue } from '../venues/venue';
import type { OperatorVehicle } from './live-transit';
import type { NetworkIndex } from './network-index';

export type LocatedEvent = CampusEvent & Coordinates;

/** Everything that a selection can refer to. */
export interface MapData {
  network: NetworkIndex;
  vehicles: OperatorVehicle[];
  venues: Venue[];
  events: LocatedEvent[];
}

/** Returns the `events` that have coordinates and have not ended. */
export function getLocatedEvents(events: CampusEvent[], now: Date): LocatedEvent[] {
  return events.filter((event) => !hasEventEnded(event, now)).filter(hasCoordinates);
}

/** Keeps the order of `events` otherwise. Exhibitions would hide what is about to start. */
export function sortAllDayLast(events: LocatedEvent[]): LocatedEvent[] {
  return [...events].sort((first, second) => Number(first.isAllDay) - Number(second.isAllDay));
}

/** Includes the events in progress that started on an earlier date. All-day events come last. */
export function getTodayEvents(events: LocatedEvent[], now: Date): LocatedEvent[] {
  const { endAt } = getDayWindow(getLocalDate(now));
  return sortAllDayLast(events.filter((event) => event.startAt < endAt));
}

export function filterByIds<T extends { id: string }>(items: T[], ids: readonly string[]): T[] {
  return items.filter((item) => ids.includes(item.id));
}
