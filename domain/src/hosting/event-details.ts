import * as z from 'zod';

import {
  MAX_DESCRIPTION_LENGTH,
  MAX_EVENT_DURATION_HOURS,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
  songSchema,
  vibeSchema,
} from '../events/event';
import { latitudeSchema, longitudeSchema } from '../geo/distance';
import { idSchema, isoDateSchema } from '../schemas';
import { HOUR_MS } from '../time/durations';
import { imageUrlSchema } from './image';

export const MAX_VENUE_TEXT_LENGTH = 120;
export const MAX_CAPACITY = 100_000;

const APPLE_MUSIC_URL_PATTERN = /^https:\/\/(music|itunes)\.apple\.com\//;
const CAPACITY_MESSAGE = 'Enter a whole number from 1 to 100,000.';

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function createOptionalSchema<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null);
}

const singleLineSchema = z.string().overwrite(collapseWhitespace);

export const appleMusicSongSchema = songSchema.refine((song) =>
  APPLE_MUSIC_URL_PATTERN.test(song.url),
);

/** What a host can set. The form and `saveEvent` both validate with it; messages are the form's. */
export const eventDetailsSchema = z
  .object({
    title: singleLineSchema
      .min(MIN_TITLE_LENGTH, `Enter a title of at least ${MIN_TITLE_LENGTH} characters.`)
      .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
    vibe: vibeSchema,
    startAt: isoDateSchema,
    endAt: isoDateSchema,
    venueId: createOptionalSchema(idSchema),
    venueText: createOptionalSchema(
      singleLineSchema.max(
        MAX_VENUE_TEXT_LENGTH,
        `Use at most ${MAX_VENUE_TEXT_LENGTH} characters.`,
      ),
    ),
    lat: createOptionalSchema(latitudeSchema),
    lng: createOptionalSchema(longitudeSchema),
    description: z
      .string()
      .trim()
      .max(MAX_DESCRIPTION_LENGTH, `Use at most ${MAX_DESCRIPTION_LENGTH} characters.`)
      .default(''),
    flyerUrl: createOptionalSchema(imageUrlSchema),
    flyerThumbnailUrl: createOptionalSchema(imageUrlSchema),
    song: createOptionalSchema(appleMusicSongSchema),
    clubId: createOptionalSchema(idSchema),
    capacity: createOptionalSchema(
      z
        .number(CAPACITY_MESSAGE)
        .multipleOf(1, CAPACITY_MESSAGE)
        .min(1, CAPACITY_MESSAGE)
        .max(MAX_CAPACITY, CAPACITY_MESSAGE),
    ),
  })
  .refine(({ startAt, endAt }) => endAt > startAt, {
    path: ['endAt'],
    message: 'The end time must be after the start time.',
  })
  .refine(
    ({ startAt, endAt }) => Number(endAt) - Number(startAt) <= MAX_EVENT_DURATION_HOURS * HOUR_MS,
    { path: ['endAt'], message: `An event can last at most ${MAX_EVENT_DURATION_HOURS} hours.` },
  )
  .refine(({ venueId, venueText, lat }) => Boolean(venueId || venueText) || lat !== null, {
    path: ['venueText'],
    message: 'Choose a venue.',
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lng'],
    message: 'lat and lng must be set together',
  });
export type EventDetails = z.output<typeof eventDetailsSchema>;
export type EventDetailsInput = z.input<typeof eventDetailsSchema>;
