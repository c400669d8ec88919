import type { ServerContext } from '../platform/context';
import { readVenues } from '../venues/read-venues';
import { applyPlan, type WriteCounts } from './apply-plan';
import { buildEvents, type BuildOptions } from './build-events';
import type { EventSource } from './event-source';
import { getImportWindow, type RejectionReason } from './feed';
import { fetchFeed } from './fetch-feed';
import { createVenueMatcher } from './normalize/venue-matcher';
import { planChanges, type SourceListing } from './plan-changes';
import { readEvents, readUnfinishedEvents } from './stored-events';

export interface SourceSummary {
  sourceId: string;
  eventCount: number;
  rejectedCounts: Partial<Record<RejectionReason, number>>;
}

export interface SourceFailure {
  sourceId: string;
  error: string;
}

export interface ImportSummary extends WriteCounts {
  sources: SourceSummary[];
  failures: SourceFailure[];
}

async function fetchListing(
  source: EventSource,
  options: Omit<BuildOptions, 'source'>,
): Promise<SourceListing | SourceFailure> {
  try {
    const feed = await fetchFeed(source, options.window);
    // An empty feed more often means an outage than that every event was called off.
    const hasReadableRecord =
      feed.records.length > 0 || feed.rejected.some(({ reason }) => reason !== 'invalidRecord');
    return {
      ...buildEvents(feed, { ...options, source }),
      sourceId: source.id,
      isComplete: feed.isComplete && hasReadableRecord,
    };
  } catch (error) {
    return { sourceId: source.id, error: error instanceof Error ? error.message : String(error) };
  }
}

function summarizeListing({ sourceId, events, rejected }: SourceListing): SourceSummary {
  const rejectedCounts: SourceSummary['rejectedCounts'] = {};
  for (const { reason } of rejected) rejectedCounts[reason] = (rejectedCounts[reason] ?? 0) + 1;
  return { sourceId, eventCount: events.length, rejectedCounts };
}

/** Brings the stored events in line with `sources`. A source that fails changes nothing. */
export async function importEvents(
  context: ServerContext,
  sources: EventSource[],
): Promise<ImportSummary> {
  const window = getImportWindow(context.now);
  const [venues, unfinishedEvents] = await Promise.all([
    readVenues(context),
    readUnfinishedEvents(context),
  ]);
  const storedIds = new Set(unfinishedEvents.map((event) => event.id));
  const options = { window, findVenue: createVenueMatcher(venues), storedIds };
  const results = await Promise.all(sources.map((source) => fetchListing(source, options)));
  const listings = results.filter((result) => 'events' in result);

  // An event that has ended can be given a later date under the same id.
  const otherIds = listings.flatMap(({ events }) =>
    events.map((event) => event.id).filter((id) => !storedIds.has(id)),
  );
  const storedEvents = [...unfinishedEvents, ...(await readEvents(context, otherIds))];

  return {
    ...(await applyPlan(context, planChanges(storedEvents, listings, window))),
    sources: listings.map(summarizeListing),
    failures: results.filter((result) => 'error' in result),
  };
}
