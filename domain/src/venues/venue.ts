import * as z from 'zod';

export const VENUE_CATEGORIES = [
  'library',
  'dining',
  'cafe',
  'athletics',
  'arts',
  'academic',
  'community',
  'outdoors',
  'residence',
  'other',
] as const;
export const venueCategorySchema = z.enum(VENUE_CATEGORIES);
export type VenueCategory = z.infer<typeof venueCategorySchema>;

/** `day` is 0 for Sunday. Times are `HH:mm`; `close` at or before `open` means past midnight. */
export const openingPeriodSchema = z.object({
  day: z.number(),
  open: z.string(),
  close: z.string(),
});
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

/** `venues/{id}` */
export const venueSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  category: venueCategorySchema,
  hours: z.array(openingPeriodSchema).nullable(),
  hoursSource: z.string().nullable(),
  /** The last campus date, as `YYYY-MM-DD`, on which `hours` apply. */
  hoursValidThrough: z.string().nullable(),
});
export type Venue = z.infer<typeof venueSchema>;
