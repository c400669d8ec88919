import type { CampusEvent } from '@quadhop/domain/events/event';
import type { TimeWindow } from '@quadhop/domain/time/campus-time';
import { addMilliseconds, DAY_MS } from '@quadhop/domain/time/durations';

import { getEventIdPrefix, type BuiltEvents } from './build-events';
import { DuplicateIndex, getRelistingKey } from './duplicates';
import type { RejectionReason } from './feed';

/** A record rejected for one of these may still take place, so its stored events stay. */
const INCONCLUSIVE_REASONS: RejectionReason[] = [
  'invalidRecord',
  'tooManyOccurrences',
  'missingTitle',
  'missingSourceUrl',
];

/** Localist counts its window in calendar days, so the window's last day may be missing. */
const WINDOW_END_MARGIN_MS = 2 * DAY_MS;

/** What one source returned in this run. */
export interface SourceListing extends BuiltEvents {
  sourceId: string;
  isComplete: boolean;
}

export interface EventMatch {
  storedEvent: CampusEvent;
  listedEvent: CampusEvent;
}

export interface ImportPlan {
  newEvents: CampusEvent[];
  matches: EventMatch[];
  /** Stored events that have become duplicates of another source's stored event. */
  redundantMatches: EventMatch[];
  missingEvents: CampusEvent[];
}

/** Returns the stored events that the complete listing of their own source lacks. */
function getUnlistedEvents(storedEvents: CampusEvent[], listing: SourceListing): CampusEvent[] {
  if (!listing.isComplete) return [];
  const listedIds = new Set(listing.events.map((event) => event.id));
  const inconclusivePrefixes = listing.rejected
    .filter((rejection) => INCONCLUSIVE_REASONS.includes(rejection.reason))
    .map((rejection) => getEventIdPrefix(listing.sourceId, rejection.key));
  return storedEvents.filter(
    (event) =>
      event.sourceId === listing.sourceId &&
      !listedIds.has(event.id) &&
      !inconclusivePrefixes.some((prefix) => event.id.startsWith(prefix)),
  );
}

/** Stored events that no listing claims by id. A listed event with a new id can take one over. */
class UnclaimedEvents {
  readonly events: Set<CampusEvent>;
  private readonly duplicateIndex = new DuplicateIndex();
  private readonly eventsByRelistingKey = new Map<string, CampusEvent[]>();

  constructor(events: CampusEvent[]) {
    this.events = new Set(events);
    for (const event of events) {
      this.duplicateIndex.add(event);
      const key = getRelistingKey(event);
      this.eventsByRelistingKey.set(key, [...(this.eventsByRelistingKey.get(key) ?? []), event]);
    }
  }

  claim(listedEvent: CampusEvent, isMatch: MatchRule): CampusEvent | undefined {
    const storedEvent = [
      ...(this.eventsByRelistingKey.get(getRelistingKey(listedEvent)) ?? []),
      ...this.duplicateIndex.findDuplicates(listedEvent),
    ].find((event) => this.events.has(event) && isMatch(event, listedEvent));
    if (storedEvent) this.events.delete(storedEvent);
    return storedEvent;
  }
}

type MatchRule = (storedEvent: CampusEvent, listedEvent: CampusEvent) => boolean;

const hasSameStart: MatchRule = (first, second) =>
  first.startAt.getTime() === second.startAt.getTime();

/** Strictest first, so that of two sessions on one day each keeps its own passes. */
const MATCH_RULES: MatchRule[] = [
  (first, second) => hasSameStart(first, second) && first.venueText === second.venueText,
  hasSameStart,
  (first, second) => first.sourceUrl === second.sourceUrl || first.venueText === second.venueText,
];

/**
 * Decides what an import changes. `listings` holds the sources that were fetched, in order of
 * priority. A stored event keeps its id, and with it its passes and a moderator's decision, when
 * its UID changes or when only another source still lists it.
 */
export function planChanges(
  storedEvents: CampusEvent[],
  listings: SourceListing[],
  window: TimeWindow,
): ImportPlan {
  const storedEventById = new Map(storedEvents.map((event) => [event.id, event]));
  const unclaimed = new UnclaimedEvents(
    listings.flatMap((listing) => getUnlistedEvents(storedEvents, listing)),
  );
  const listedEvents = listings.flatMap((listing) => listing.events);

  const storedEventByListedEvent = new Map<CampusEvent, CampusEvent | undefined>(
    listedEvents.map((event) => [event, storedEventById.get(event.id)]),
  );
  for (const isMatch of MATCH_RULES) {
    for (const event of listedEvents.filter((listed) => !storedEventByListedEvent.get(listed))) {
      storedEventByListedEvent.set(event, unclaimed.claim(event, isMatch));
    }
  }

  // The events of a source that failed stay as they are, and still exclude their duplicates.
  const shownEvents = new DuplicateIndex();
  const matchedEvents = new Set(storedEventByListedEvent.values());
  for (const event of storedEvents) {
    if (!matchedEvents.has(event) && !unclaimed.events.has(event)) shownEvents.add(event);
  }

  const plan: ImportPlan = { newEvents: [], matches: [], redundantMatches: [], missingEvents: [] };
  for (const [listedEvent, storedEvent] of storedEventByListedEvent) {
    if (!storedEvent) continue;
    const isRedundant = shownEvents.findDuplicates(listedEvent).length > 0;
    (isRedundant ? plan.redundantMatches : plan.matches).push({ storedEvent, listedEvent });
    if (!isRedundant) shownEvents.add(listedEvent);
  }
  for (const [listedEvent, storedEvent] of storedEventByListedEvent) {
    if (storedEvent || shownEvents.findDuplicates(listedEvent).length > 0) continue;
    plan.newEvents.push(listedEvent);
    shownEvents.add(listedEvent);
  }

  const fetchedEndAt = addMilliseconds(window.endAt, -WINDOW_END_MARGIN_MS);
  plan.missingEvents = [...unclaimed.events].filter(
    (event) => event.startAt > window.startAt && event.startAt < fetchedEndAt,
  );
  return plan;
}
