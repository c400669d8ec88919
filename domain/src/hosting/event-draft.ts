import * as z from 'zod';

import { songSchema, vibeSchema, type CampusEvent } from '../events/event';
import { storedDateSchema } from '../schemas';
import type { EventDetailsInput } from './event-details';
import { getDefaultTimes } from './event-times';
import { uploadedImageSchema } from './image';

/** A known venue has all four fields, a pin has coordinates, and a typed venue has only text. */
const venueChoiceSchema = z.object({
  venueId: z.string().nullable(),
  venueText: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type VenueChoice = z.infer<typeof venueChoiceSchema>;

const inviteeSchema = z.object({ email: z.string(), displayName: z.string() });
export type Invitee = z.infer<typeof inviteeSchema>;

const formValuesSchema = z.object({
  title: z.string(),
  description: z.string(),
  vibe: vibeSchema.nullable(),
  times: z.object({ startAt: storedDateSchema, endAt: storedDateSchema }),
  venue: venueChoiceSchema.nullable(),
  flyer: uploadedImageSchema.nullable(),
  song: songSchema.nullable(),
  clubId: z.string().nullable(),
  capacityText: z.string(),
  /** The members who are invited to co-host once a new event is published. */
  invitees: z.array(inviteeSchema),
});
export type EventFormValues = z.infer<typeof formValuesSchema>;

/** An unfinished form, as the device stores it. */
export const eventDraftSchema = z.object({
  eventId: z.string(),
  /** The revision that `baseValues` come from, or 0 for a new event. */
  baseRevision: z.number(),
  baseValues: formValuesSchema,
  values: formValuesSchema,
});
export type EventDraft = z.infer<typeof eventDraftSchema>;

export function createNewDraft(eventId: string, now: Date): EventDraft {
  const values: EventFormValues = {
    title: '',
    description: '',
    vibe: null,
    times: getDefaultTimes(now),
    venue: null,
    flyer: null,
    song: null,
    clubId: null,
    capacityText: '',
    invitees: [],
  };
  return { eventId, baseRevision: 0, baseValues: values, values };
}

export function createEditDraft(event: CampusEvent): EventDraft {
  const { venueId, venueText, lat, lng, flyerUrl, flyerThumbnailUrl } = event;
  const values: EventFormValues = {
    title: event.title,
    description: event.description,
    vibe: event.vibe,
    times: { startAt: event.startAt, endAt: event.endAt },
    venue: { venueId, venueText, lat, lng },
    flyer: flyerUrl ? { url: flyerUrl, thumbnailUrl: flyerThumbnailUrl ?? flyerUrl } : null,
    song: event.song,
    clubId: event.clubId,
    capacityText: event.capacity?.toString() ?? '',
    invitees: [],
  };
  return { eventId: event.id, baseRevision: event.revision, baseValues: values, values };
}

export function getChangedFields(
  baseValues: EventFormValues,
  values: EventFormValues,
): (keyof EventFormValues)[] {
  const fields = formValuesSchema.keyof().options;
  return fields.filter(
    (field) => JSON.stringify(baseValues[field]) !== JSON.stringify(values[field]),
  );
}

export function isDraftChanged({ baseValues, values }: EventDraft): boolean {
  return getChangedFields(baseValues, values).length > 0;
}

/** Gives a new event's stored draft fresh default times when its untouched ones have begun. */
export function refreshDefaultTimes(draft: EventDraft, now: Date): EventDraft {
  const { baseRevision, baseValues, values } = draft;
  const hasDefaultTimes =
    baseRevision === 0 && !getChangedFields(baseValues, values).includes('times');
  if (!hasDefaultTimes || values.times.startAt > now) return draft;
  const times = getDefaultTimes(now);
  return { ...draft, baseValues: { ...baseValues, times }, values: { ...values, times } };
}

/** Moves `draft` onto a newer revision: the fields edited in it stay, the others follow `event`. */
export function rebaseDraft(draft: EventDraft, event: CampusEvent): EventDraft {
  const latestDraft = createEditDraft(event);
  const editedEntries = getChangedFields(draft.baseValues, draft.values).map((field) => [
    field,
    draft.values[field],
  ]);
  return {
    ...latestDraft,
    values: { ...latestDraft.values, ...Object.fromEntries(editedEntries) },
  };
}

export function getDetailsInput(values: EventFormValues): EventDetailsInput {
  const capacityText = values.capacityText.trim();
  return {
    title: values.title,
    description: values.description,
    vibe: values.vibe ?? 'other',
    startAt: values.times.startAt.toISOString(),
    endAt: values.times.endAt.toISOString(),
    ...values.venue,
    flyerUrl: values.flyer?.url ?? null,
    flyerThumbnailUrl: values.flyer?.thumbnailUrl ?? null,
    song: values.song,
    clubId: values.clubId,
    capacity: capacityText === '' ? null : Number(capacityText),
  };
}
