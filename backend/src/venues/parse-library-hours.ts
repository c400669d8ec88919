import { isoDateSchema } from '@quadhop/domain/schemas';
import {
  addDays,
  getLocalTime,
  getWeekday,
  type LocalDate,
} from '@quadhop/domain/time/campus-time';
import { DAY_MS, HOUR_MS } from '@quadhop/domain/time/durations';
import {
  DAYS_PER_WEEK,
  formatClockTime,
  MINUTES_PER_DAY,
} from '@quadhop/domain/venues/opening-period';
import type { OpeningPeriod } from '@quadhop/domain/venues/venue';
import * as z from 'zod';

/** The day on which daylight saving ends has 25 hours. */
const MAX_PERIOD_MS = DAY_MS + HOUR_MS;

const dateSchema = z.string().transform((text) => text.slice(0, 10));
const daySchema = z.union([
  z.object({ day: dateSchema, closed: z.literal(true) }),
  z
    .object({
      day: dateSchema,
      closed: z.literal(false),
      opens_at: isoDateSchema,
      closes_at: isoDateSchema,
    })
    .refine(({ opens_at: opensAt, closes_at: closesAt }) => {
      const durationMs = closesAt.getTime() - opensAt.getTime();
      return durationMs > 0 && durationMs <= MAX_PERIOD_MS;
    }),
]);
type LibraryDay = z.infer<typeof daySchema>;

const librarySchema = z.object({
  attributes: z.object({ name: z.string(), hours: z.array(daySchema) }),
});
const responseSchema = z.object({ data: z.array(librarySchema.nullable().catch(null)) });

/** The service writes the end of a day as 23:59. */
function formatCloseTime(closesAt: Date): string {
  const { minuteOfDay } = getLocalTime(closesAt);
  return formatClockTime(minuteOfDay === MINUTES_PER_DAY - 1 ? 0 : minuteOfDay);
}

function getPeriods(entry: LibraryDay): OpeningPeriod[] {
  if (entry.closed) return [];
  const open = formatClockTime(getLocalTime(entry.opens_at).minuteOfDay);
  return [{ day: getWeekday(entry.day), open, close: formatCloseTime(entry.closes_at) }];
}

/**
 * Returns the hours of the seven days from `firstDate`, by library name. A library that lacks one
 * of the days is left out. A week with no open day is null, because the service also reports a day
 * that nobody entered as closed.
 */
export function parseLibraryHours(
  bytes: Buffer,
  firstDate: LocalDate,
): Map<string, OpeningPeriod[] | null> {
  const result = responseSchema.safeParse(JSON.parse(bytes.toString()));
  if (!result.success) throw new Error('the library hours response has no "data" array');

  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, offset) => addDays(firstDate, offset));
  const hoursByName = new Map<string, OpeningPeriod[] | null>();
  for (const { name, hours } of result.data.data.flatMap((library) => library?.attributes ?? [])) {
    if (!dates.every((date) => hours.some((entry) => entry.day === date))) continue;
    const periods = hours
      .filter((entry) => dates.includes(entry.day))
      .flatMap(getPeriods)
      .sort((first, second) => first.day - second.day);
    hoursByName.set(name, periods.length > 0 ? periods : null);
  }
  return hoursByName;
}
