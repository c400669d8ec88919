import * as z from 'zod';

export const MAX_LIST_LENGTH = 16;
export const MAX_LABEL_LENGTH = 500;

const labelSchema = z.string().max(MAX_LABEL_LENGTH);
const minuteSchema = z.int().min(0).max(2880);
const epochMsSchema = z.int().min(0).max(4e12);

function createListSchema<T extends z.ZodType>(itemSchema: T): z.ZodArray<T> {
  return z.array(itemSchema).max(MAX_LIST_LENGTH);
}

/** A `topic` is the label of a vocabulary entry; a `keyword` is matched as written. */
const termSchema = z.object({ kind: z.enum(['topic', 'keyword']), value: labelSchema });
export type Term = z.infer<typeof termSchema>;

/** An event matches when it matches every term of any one subject. */
const subjectsSchema = createListSchema(createListSchema(termSchema));
export type Subject = Term[];

const periodSchema = z.object({
  label: labelSchema,
  windows: createListSchema(z.object({ startMs: epochMsSchema, endMs: epochMsSchema })),
});
/** Calendar time, such as "tonight" or "on Friday". */
export type Period = z.infer<typeof periodSchema>;

const hoursSchema = z.object({
  label: labelSchema,
  startMinute: minuteSchema,
  /** Exclusive. Over 1440 means past midnight. */
  endMinute: minuteSchema,
});
/** A time of day, such as "after 8:00 PM". */
export type Hours = z.infer<typeof hoursSchema>;

const placeSchema = z.object({
  relation: z.enum(['at', 'near']),
  /** Every venue that the request can mean. Empty means the member's own location. */
  venueNames: createListSchema(labelSchema),
});
export type Place = z.infer<typeof placeSchema>;

export const MEALS = ['breakfast', 'lunch', 'dinner'] as const;
export type Meal = (typeof MEALS)[number];

/**
 * What the assistant understood. The app returns it with the next message, so the server keeps no
 * conversation. It never holds coordinates.
 */
export const querySchema = z.object({
  subjects: subjectsSchema,
  excludedSubjects: subjectsSchema,
  /** Everyday words that narrow the result only when some title has them. */
  optionalKeywords: createListSchema(labelSchema),
  isFreeFood: z.boolean(),
  isFreeEntry: z.boolean(),
  meal: z.enum(MEALS).nullable(),
  period: periodSchema.nullable(),
  excludedPeriod: periodSchema.nullable(),
  hours: hoursSchema.nullable(),
  excludedHours: hoursSchema.nullable(),
  place: placeSchema.nullable(),
  excludedPlace: placeSchema.nullable(),
  maxWalkingMinutes: z.int().min(0).max(10_000).nullable(),
  /** The number of best matches that earlier replies have already cited. */
  offset: z.int().min(0).max(10_000),
});
export type Query = z.infer<typeof querySchema>;

export const EMPTY_QUERY: Query = {
  subjects: [],
  excludedSubjects: [],
  optionalKeywords: [],
  isFreeFood: false,
  isFreeEntry: false,
  meal: null,
  period: null,
  excludedPeriod: null,
  hours: null,
  excludedHours: null,
  place: null,
  excludedPlace: null,
  maxWalkingMinutes: null,
  offset: 0,
};
