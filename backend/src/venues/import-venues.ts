import { isDeepStrictEqual } from 'node:util';

import type { Venue } from '@quadhop/domain/venues/venue';

import type { ServerContext } from '../platform/context';
import { getDocumentData } from '../platform/documents';
import { VENUE_ID_BY_LIBRARY_NAME } from './libraries';
import { parseVenuesCsv } from './parse-venues-csv';
import { readVenues } from './read-venues';

const LIBRARY_VENUE_IDS = new Set(VENUE_ID_BY_LIBRARY_NAME.values());

export interface VenueImportSummary {
  venueCount: number;
  writtenCount: number;
  deletedIds: string[];
}

/** A library's empty `hours` cell leaves the hours that the nightly import stored. */
function keepLibraryHours(venue: Venue, storedVenue: Venue | undefined): Venue {
  if (venue.hours !== null || !storedVenue || !LIBRARY_VENUE_IDS.has(venue.id)) return venue;
  const { hours, hoursSource, hoursValidThrough } = storedVenue;
  return { ...venue, hours, hoursSource, hoursValidThrough };
}

/**
 * Writes the venues of a CSV file in one atomic batch. With a bad row it throws and writes nothing.
 * `deleteMissing` also deletes the stored venues that the file does not list.
 */
export async function importVenues(
  context: ServerContext,
  fileBytes: Uint8Array,
  { deleteMissing = false } = {},
): Promise<VenueImportSummary> {
  const { venues, rejected } = parseVenuesCsv(fileBytes);
  if (rejected.length > 0) {
    const rowLines = rejected.map(({ rowNumber, reason }) => `row ${rowNumber}: ${reason}`);
    throw new Error(['nothing was written, because of these rows:', ...rowLines].join('\n'));
  }
  if (venues.length === 0) throw new Error('nothing was written, because the file has no venues');

  const storedVenues = new Map((await readVenues(context)).map((venue) => [venue.id, venue]));
  const changedVenues = venues
    .map((venue) => keepLibraryHours(venue, storedVenues.get(venue.id)))
    .filter((venue) => !isDeepStrictEqual(venue, storedVenues.get(venue.id)));
  const listedIds = new Set(venues.map((venue) => venue.id));
  const deletedIds = [...storedVenues.keys()].filter((id) => deleteMissing && !listedIds.has(id));

  const collection = context.db.collection('venues');
  const batch = context.db.batch();
  for (const venue of changedVenues) batch.set(collection.doc(venue.id), getDocumentData(venue));
  for (const id of deletedIds) batch.delete(collection.doc(id));
  await batch.commit();
  return { venueCount: venues.length, writtenCount: changedVenues.length, deletedIds };
}
