import * as z from 'zod';

const firestoreTimestampSchema = z.custom<{ toDate(): Date }>(
  (value) => typeof value === 'object' && value !== null && 'toDate' in value,
);

/** An ISO 8601 instant, as it crosses the wire. */
export const isoDateSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

/** An instant as Firestore, the device cache or application code holds it. */
export const storedDateSchema = z.union([
  firestoreTimestampSchema.transform((timestamp) => timestamp.toDate()),
  isoDateSchema,
  z.date(),
]);

/** A document id that is safe in a path, a URL and a QR code. Firestore reserves `__x__`. */
export const idSchema = z.string().regex(/^(?!__.*__$)[A-Za-z0-9_-]{1,128}$/);

export const httpUrlSchema = z
  .string()
  .max(2048)
  .regex(/^https?:\/\/[^\s/]\S*$/i);

export const emptySchema = z.object({});
