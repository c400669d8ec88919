import { venueSchema, type Venue } from '@quadhop/domain/venues/venue';

import type { ServerContext } from '../platform/context';
import { parseDocuments } from '../platform/documents';

export async function readVenues({ db }: ServerContext): Promise<Venue[]> {
  return parseDocuments(venueSchema, await db.collection('venues').get());
}
