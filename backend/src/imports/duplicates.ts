import type { CampusEvent } from '@quadhop/domain/events/event';
import { getDistanceMeters, hasCoordinates } from '@quadhop/domain/geo/distance';
import { getLocalDate } from '@quadhop/domain/time/campus-time';

import { SAME_VENUE_RADIUS_METERS, UNLISTED_LOCATION_TEXT } from './normalize/location';
import { getComparableText } from './normalize/plain-text';

/** Shorter titles, such as "Office Hours", are shared by unrelated events. */
const MIN_DISTINCTIVE_TITLE_LENGTH = 20;

function isPhraseIn(phrase: string, text: string): boolean {
  return ` ${text} `.includes(` ${phrase} `);
}

function sortByLength(first: string, second: string): [string, string] {
  return first.length <= second.length ? [first, second] : [second, first];
}

/** Returns null when the two events do not say enough to tell. */
function isSameVenue(first: CampusEvent, second: CampusEvent): boolean | null {
  if (hasCoordinates(first) && hasCoordinates(second)) {
    return getDistanceMeters(first, second) <= SAME_VENUE_RADIUS_METERS;
  }
  if ([first.venueText, second.venueText].includes(UNLISTED_LOCATION_TEXT)) return null;
  const [shorterText, longerText] = sortByLength(
    getComparableText(first.venueText ?? ''),
    getComparableText(second.venueText ?? ''),
  );
  return isPhraseIn(shorterText, longerText) || null;
}

/** Compares two events that start at the same time. One source may add a series name to a title. */
function isSameEvent(first: CampusEvent, second: CampusEvent): boolean {
  const [shorterTitle, longerTitle] = sortByLength(
    getComparableText(first.title),
    getComparableText(second.title),
  );
  if (!isPhraseIn(shorterTitle, longerTitle)) return false;
  if (shorterTitle.length >= MIN_DISTINCTIVE_TITLE_LENGTH) {
    return isSameVenue(first, second) !== false;
  }
  return shorterTitle === longerTitle && isSameVenue(first, second) === true;
}

/** A set of events in which another source's listing of the same event can be found. */
export class DuplicateIndex {
  private readonly eventsByStartMs = new Map<number, CampusEvent[]>();

  add(event: CampusEvent): void {
    const events = this.eventsByStartMs.get(event.startAt.getTime()) ?? [];
    events.push(event);
    this.eventsByStartMs.set(event.startAt.getTime(), events);
  }

  findDuplicates(event: CampusEvent): CampusEvent[] {
    return (this.eventsByStartMs.get(event.startAt.getTime()) ?? []).filter(
      (other) => other.sourceId !== event.sourceId && isSameEvent(event, other),
    );
  }
}

/**
 * Returns what stays the same when a source gives an event a new UID. Some calendars derive the
 * UID from the times, so the key holds the day and not the time.
 */
export function getRelistingKey(event: CampusEvent): string {
  return [event.sourceId, getLocalDate(event.startAt), getComparableText(event.title)].join('\n');
}
