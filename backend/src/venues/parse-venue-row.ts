import { normalizeSearchText } from '@quadhop/domain/events/event-filters';
import { httpUrlSchema, idSchema } from '@quadhop/domain/schemas';
import {
  VENUE_CATEGORIES,
  venueCategorySchema,
  type Venue,
  type VenueCategory,
} from '@quadhop/domain/venues/venue';

import { isNearCampus, MAX_CAMPUS_DISTANCE_KM } from './campus-area';
import { InvalidValueError } from './invalid-value-error';
import { parseValidThroughDate } from './parse-date';
import { parseHours } from './parse-hours';

const MAX_NAME_LENGTH = 120;

/** The trimmed cells of one row, by column. */
export type VenueRow = Record<keyof Venue, string>;

function parseId(text: string): string {
  if (idSchema.safeParse(text).success) return text;
  throw new InvalidValueError(`id: "${text}" must be 1 to 128 letters, digits, "-" or "_"`);
}

function parseName(text: string): string {
  const name = text.normalize().replace(/\s+/g, ' ');
  if (/\p{Control}/u.test(name)) {
    throw new InvalidValueError(`name: ${JSON.stringify(name)} holds a control character`);
  }
  if (name !== '' && name.length <= MAX_NAME_LENGTH) return name;
  throw new InvalidValueError(`name: "${name}" must be 1 to ${MAX_NAME_LENGTH} characters`);
}

/** Degrees never reach 1,000, so a comma can only be a decimal separator. */
function parseDegrees(column: 'lat' | 'lng', text: string): number {
  const numberText = text.replace(',', '.').replace(/^\p{Dash}/u, '-');
  if (/^[+-]?\d{1,3}\.\d+(?:e[+-]?\d+)?$/i.test(numberText)) return Number(numberText);
  throw new InvalidValueError(`${column}: "${text}" is not decimal degrees such as 37.42663`);
}

function parseCategory(text: string): VenueCategory {
  const result = venueCategorySchema.safeParse(normalizeSearchText(text));
  if (result.success) return result.data;
  throw new InvalidValueError(`category: "${text}" is not one of ${VENUE_CATEGORIES.join(', ')}`);
}

function parseHoursColumns(
  row: VenueRow,
): Pick<Venue, 'hours' | 'hoursSource' | 'hoursValidThrough'> {
  if (row.hours === '') return { hours: null, hoursSource: null, hoursValidThrough: null };
  const hours = parseHours(row.hours);
  if (!httpUrlSchema.safeParse(row.hoursSource).success) {
    throw new InvalidValueError(
      `hoursSource: "${row.hoursSource}" is not an http(s) URL, which a row with hours requires`,
    );
  }
  return {
    hours,
    hoursSource: row.hoursSource,
    hoursValidThrough: row.hoursValidThrough ? parseValidThroughDate(row.hoursValidThrough) : null,
  };
}

/** Returns the venue in `row`, or throws an `InvalidValueError` that names the column. */
export function parseVenueRow(row: VenueRow): Venue {
  const venue = {
    id: parseId(row.id),
    name: parseName(row.name),
    lat: parseDegrees('lat', row.lat),
    lng: parseDegrees('lng', row.lng),
    category: parseCategory(row.category),
    ...parseHoursColumns(row),
  };
  if (isNearCampus(venue)) return venue;
  throw new InvalidValueError(
    `lat, lng: ${venue.lat}, ${venue.lng} is over ${MAX_CAMPUS_DISTANCE_KM} km from campus`,
  );
}
