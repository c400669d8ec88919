import { isDeepStrictEqual } from 'node:util';

import { httpUrlSchema } from '@quadhop/domain/schemas';
import { addDays, getLocalDate } from '@quadhop/domain/time/campus-time';
import { SECOND_MS } from '@quadhop/domain/time/durations';
import { DAYS_PER_WEEK } from '@quadhop/domain/venues/opening-period';
import * as z from 'zod';

import type { ServerContext } from '../platform/context';
import { readEnvironment } from '../platform/environment';
import { downloadBytes } from '../platform/http-client';
import { VENUE_ID_BY_LIBRARY_NAME } from './libraries';
import { parseLibraryHours } from './parse-library-hours';
import { readVenues } from './read-venues';

const DOWNLOAD_LIMITS = { timeoutMs: 30 * SECOND_MS, maxByteCount: 5_000_000 };

const configSchema = z.object({ LIBRARY_HOURS_URL: httpUrlSchema.or(z.literal('')).default('') });

export interface LibraryHoursSummary {
  updatedIds: string[];
  /** Libraries with no venue, or with no readable week in the response. They stay as they were. */
  skippedNames: string[];
}

/** Returns null when the deployment has not enabled the import. */
export function readLibraryHoursUrl(): string | null {
  return readEnvironment(configSchema).LIBRARY_HOURS_URL || null;
}

/** Stores each library's hours for today and the next six days. A failed fetch changes nothing. */
export async function importLibraryHours(
  context: ServerContext,
  serviceUrl: string,
): Promise<LibraryHoursSummary> {
  const firstDate = getLocalDate(context.now);
  const lastDate = addDays(firstDate, DAYS_PER_WEEK - 1);
  const url = new URL(serviceUrl);
  url.search = new URLSearchParams({ from: firstDate, to: lastDate }).toString();
  const hoursByName = parseLibraryHours(await downloadBytes(url.href, DOWNLOAD_LIMITS), firstDate);
  // The directory of the JSON is the page on which a member can check the hours.
  const hoursSource = new URL('.', serviceUrl).href;

  const venues = await readVenues(context);
  const summary: LibraryHoursSummary = { updatedIds: [], skippedNames: [] };
  const batch = context.db.batch();
  for (const [name, venueId] of VENUE_ID_BY_LIBRARY_NAME) {
    const venue = venues.find(({ id }) => id === venueId);
    const hours = hoursByName.get(name);
    if (!venue || hours === undefined) {
      summary.skippedNames.push(name);
      continue;
    }
    // Hours that an operator entered stay while the service publishes none.
    if (hours === null && venue.hoursSource !== hoursSource) continue;
    const update = {
      hours,
      hoursSource: hours && hoursSource,
      hoursValidThrough: hours && lastDate,
    };
    if (isDeepStrictEqual({ ...venue, ...update }, venue)) continue;
    batch.update(context.db.doc(`venues/${venueId}`), update);
    summary.updatedIds.push(venueId);
  }
  await batch.commit();
  return summary;
}
