import * as z from 'zod';

import { httpUrlSchema, storedDateSchema } from '../schemas';

export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_EVENT_DURATION_HOURS = 24;

export const VIBES = ['party', 'talk', 'food', 'music', 'sports', 'study', 'other'] as const;
export const vibeSchema = z.enum(VIBES);
export type Vibe = z.infer<typeof vibeSchema>;

export const VIBE_LABELS: Record<Vibe, string> = {
  party: 'Party',
  talk: 'Talk',
  food: 'Food',
  music: 'Music',
  sports: 'Sports',
  study: 'Study',
  other: 'Other',
};

export const songSchema = z.object({
  catalogId: z.string().max(40),
  title: z.string().max(300),
  artist: z.string().max(300),
  url: httpUrlSchema,
});
export type Song = z.infer<typeof songSchema>;

/** `events/{id}`. Every field is present in the document; null means unknown or absent. */
export const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  vibe: vibeSchema,
  startAt: storedDateSchema,
  endAt: storedDateSchema,
  isAllDay: z.boolean(),
  /** When false, `endAt` serves only for filtering and is never shown. */
  isEndTimeKnown: z.boolean(),
  venueId: z.string().nullable(),
  /** The name shown on cards. It is also set when `venueId` is, so a card needs no venue read. */
  venueText: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  description: z.string(),
  flyerUrl: z.string().nullable(),
  flyerThumbnailUrl: z.string().nullable(),
  song: songSchema.nullable(),
  /** Null for an imported event, and after the host deletes their account. */
  hostId: z.string().nullable(),
  coHostIds: z.array(z.string()),
  clubId: z.string().nullable(),
  capacity: z.number().nullable(),
  /** Null for an imported event, whose attendance is unknown. */
  rsvpCount: z.number().nullable(),
  sourceType: z.enum(['user', 'imported']),
  /** The id and badge name of the configured calendar. Null for a member's event. */
  sourceId: z.string().nullable(),
  sourceName: z.string().nullable(),
  /** The publisher's page, or the share link of a member's event. */
  sourceUrl: z.string(),
  status: z.enum(['draft', 'published', 'cancelled', 'hidden']),
  /** While `status` is `hidden`, the status that a moderator's restore sets. Otherwise null. */
  restoredStatus: z.enum(['published', 'cancelled']).nullable(),
  shareSlug: z.string(),
  /** Incremented by each edit of a host or co-host. RSVPs and moderation leave it unchanged. */
  revision: z.number(),
  createdAt: storedDateSchema,
});
export type CampusEvent = z.infer<typeof eventSchema>;

export function isHostOrCoHost(
  event: Pick<CampusEvent, 'hostId' | 'coHostIds'>,
  uid: string,
): boolean {
  return event.hostId === uid || event.coHostIds.includes(uid);
}

export function isEventFull(event: Pick<CampusEvent, 'capacity' | 'rsvpCount'>): boolean {
  return event.capacity !== null && event.rsvpCount !== null && event.rsvpCount >= event.capacity;
}

export function isEventInProgress(
  event: Pick<CampusEvent, 'startAt' | 'endAt'>,
  now: Date,
): boolean {
  return event.startAt.getTime() <= now.getTime() && !hasEventEnded(event, now);
}

export function hasEventEnded(event: Pick<CampusEvent, 'endAt'>, now: Date): boolean {
  return event.endAt.getTime() <= now.getTime();
}

/** Returns the fields that set an event's status without undoing a moderator's `hidden`. */
export function getStatusUpdate(
  event: Pick<CampusEvent, 'status'>,
  status: 'published' | 'cancelled',
): Pick<CampusEvent, 'status' | 'restoredStatus'> {
  if (event.status === 'hidden') return { status: 'hidden', restoredStatus: status };
  return { status, restoredStatus: null };
}
