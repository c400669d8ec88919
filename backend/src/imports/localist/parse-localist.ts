import { isoDateSchema } from '@quadhop/domain/schemas';
import { addDays, getInstant } from '@quadhop/domain/time/campus-time';
import { DAY_MS } from '@quadhop/domain/time/durations';
import * as z from 'zod';

import { parseCoordinates, type Feed, type Rejection, type SourceRecord } from '../feed';

const optionalTextSchema = z.string().catch('');
const instanceIdSchema = z.union([z.number(), z.string()]).transform(String);

const pageSchema = z.object({
  events: z.array(z.unknown()),
  page: z
    .object({ next_page: z.number().nullish(), total_items: z.number().optional() })
    .default({}),
});
export type LocalistPage = z.infer<typeof pageSchema>;

const instanceSchema = z.object({
  id: instanceIdSchema,
  start: z.iso.datetime({ offset: true }),
  end: isoDateSchema.nullish(),
  all_day: z.boolean().catch(false),
});

const itemSchema = z.object({
  event: z.object({
    title: optionalTextSchema,
    description_text: optionalTextSchema,
    location_name: optionalTextSchema,
    location: optionalTextSchema,
    address: optionalTextSchema,
    room_number: optionalTextSchema,
    experience: optionalTextSchema,
    status: optionalTextSchema,
    private: z.boolean().catch(false),
    localist_url: optionalTextSchema,
    photo_url: optionalTextSchema,
    geo: z.object({ latitude: z.unknown(), longitude: z.unknown() }).nullable().catch(null),
    filters: z
      .object({ event_types: z.array(z.object({ name: z.string() })) })
      .catch({ event_types: [] }),
    event_instances: z.tuple([z.object({ event_instance: instanceSchema })], z.unknown()),
  }),
});

/** What can still be read from an item that `itemSchema` refuses. */
const invalidItemSchema = z.object({
  event: z.object({
    title: optionalTextSchema,
    event_instances: z
      .array(z.object({ event_instance: z.object({ id: instanceIdSchema }) }))
      .catch([]),
  }),
});

export function parseLocalistPage(bytes: Uint8Array): LocalistPage {
  try {
    return pageSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    throw new Error('the feed is not a Localist page: expected JSON with an "events" array', {
      cause: error,
    });
  }
}

function getTimes(
  instance: z.infer<typeof instanceSchema>,
): Pick<SourceRecord, 'startAt' | 'endAt' | 'isAllDay'> {
  if (!instance.all_day) {
    return { startAt: new Date(instance.start), endAt: instance.end ?? null, isAllDay: false };
  }
  // The date is read as written, because the calendar's zone may differ from the campus's.
  const date = instance.start.slice(0, 10);
  const dayCount = instance.end
    ? Math.max(1, Math.round((instance.end.getTime() - Date.parse(instance.start)) / DAY_MS))
    : 1;
  return {
    startAt: getInstant(date, 0),
    endAt: getInstant(addDays(date, dayCount), 0),
    isAllDay: true,
  };
}

function getRecord({ event }: z.infer<typeof itemSchema>): SourceRecord {
  const instance = event.event_instances[0].event_instance;
  return {
    key: instance.id,
    occurrenceKey: null,
    ...getTimes(instance),
    content: {
      title: event.title,
      description: event.description_text,
      location: event.location_name || event.location || event.address,
      room: event.room_number,
      coordinates: parseCoordinates(event.geo?.latitude, event.geo?.longitude),
      attendanceMode: event.experience === 'virtual' ? 'online' : 'inPerson',
      url: event.localist_url,
      photoUrl: event.photo_url,
      types: event.filters.event_types.map((type) => type.name),
      isCancelled: /^cancell?ed$/.test(event.status),
      isPrivate: event.private,
    },
  };
}

function getRejection(item: unknown, error: z.ZodError): Rejection {
  const event = invalidItemSchema.safeParse(item).data?.event;
  return {
    key: event?.event_instances[0]?.event_instance.id ?? '',
    title: event?.title ?? '',
    reason: 'invalidRecord',
    detail: error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; '),
  };
}

export function getLocalistFeed(pages: LocalistPage[]): Feed {
  const records: SourceRecord[] = [];
  const rejected: Rejection[] = [];
  for (const item of pages.flatMap((page) => page.events)) {
    const result = itemSchema.safeParse(item);
    if (result.success) records.push(getRecord(result.data));
    else rejected.push(getRejection(item, result.error));
  }
  // An edit between two page requests shifts the pages, which skips or repeats a record.
  const receivedCount = new Set(records.map((record) => record.key)).size + rejected.length;
  const isComplete = pages.every(({ page }) => receivedCount >= (page.total_items ?? 0));
  return { records, rejected, isComplete };
}
