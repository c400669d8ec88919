import { httpUrlSchema } from '@quadhop/domain/schemas';
import { SECOND_MS } from '@quadhop/domain/time/durations';
import * as z from 'zod';

import { readEnvironment } from '../platform/environment';

export const SOURCE_FORMATS = ['localist', 'ical'] as const;

export const eventSourceSchema = z.strictObject({
  /** The prefix of the source's event ids. */
  id: z.string().regex(/^[a-z0-9-]{1,40}$/),
  /** The text of the badge on the source's events. */
  name: z.string().min(1).max(30),
  format: z.enum(SOURCE_FORMATS),
  url: httpUrlSchema,
  /** The source link of a record that has none. */
  fallbackUrl: httpUrlSchema.optional(),
  /** The location of a record that has none. */
  defaultVenue: z.string().min(1).optional(),
  /** The pause between the pages of a Localist calendar. */
  pageIntervalMs: z.number().min(0).default(SECOND_MS),
});
export type EventSource = z.infer<typeof eventSourceSchema>;

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('expected a JSON array of sources');
    return z.NEVER;
  }
}

const sourceListSchema = z
  .array(eventSourceSchema)
  .refine(
    (sources) => new Set(sources.map((source) => source.id)).size === sources.length,
    'each source needs its own id',
  );

const configSchema = z.object({
  EVENT_SOURCES: z.string().transform(parseJson).pipe(sourceListSchema),
});

/** Returns the configured sources. Of two that list the same event, the earlier one is shown. */
export function readEventSources(environment?: NodeJS.ProcessEnv): EventSource[] {
  return readEnvironment(configSchema, environment).EVENT_SOURCES;
}
