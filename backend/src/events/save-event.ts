import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { clubSchema } from '@quadhop/domain/clubs/club';
import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';
import type { CampusEvent } from '@quadhop/domain/events/event';
import type { saveEventContract } from '@quadhop/domain/hosting/contracts';
import type { EventDetails } from '@quadhop/domain/hosting/event-details';
import { assertDetailsApplicable } from '@quadhop/domain/hosting/save-rules';
import { HOUR_MS } from '@quadhop/domain/time/durations';
import { venueSchema } from '@quadhop/domain/venues/venue';

import { getAdministeredClub } from '../clubs/club-documents';
import { stageImageChange } from '../media/attachments';
import type { MemberContext } from '../platform/context';
import { getDocumentData, parseDocument } from '../platform/documents';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { retryOnConflict } from '../platform/retry-on-conflict';
import {
  assertHostOrCoHost,
  assertNotCancelled,
  assertPrimaryHost,
  findEventRecord,
  type EventRecord,
} from './event-access';
import { notifyGuestsOfChange } from './guest-updates';
import { getShareUrl } from './share-config';

export const SAVE_RATE_LIMIT: RateLimit = { name: 'saveEvent', maxCount: 40, windowMs: HOUR_MS };
const SHARE_SLUG_BYTE_COUNT = 12;
const FIRST_REVISION = 1;
/** Imported ids are predictable, and a member's event under one would make its import fail. */
const IMPORTED_ID_PATTERN = /-[0-9a-f]{16}(-|$)/;

type VenueFields = Pick<EventDetails, 'venueId' | 'venueText' | 'lat' | 'lng'>;

/**
 * A known venue's name and coordinates come from its document, never from the request. An edit
 * that keeps the venue keeps them too, even when the venue has since been changed or removed.
 */
async function resolveVenue(
  { db }: MemberContext,
  details: EventDetails,
  storedEvent: CampusEvent | undefined,
): Promise<VenueFields> {
  const { venueId, venueText, lat, lng } = details;
  if (venueId === null) return { venueId, venueText: venueText || null, lat, lng };
  if (venueId === storedEvent?.venueId) {
    return {
      venueId,
      venueText: storedEvent.venueText,
      lat: storedEvent.lat,
      lng: storedEvent.lng,
    };
  }
  const venue = parseDocument(venueSchema, await db.doc(`venues/${venueId}`).get());
  if (!venue) throw new AppError('venueNotFound', `venue ${venueId} does not exist`);
  return { venueId, venueText: venue.name, lat: venue.lat, lng: venue.lng };
}

function getImageUrls(details: EventDetails): (string | null)[] {
  return [details.flyerUrl, details.flyerThumbnailUrl];
}

async function createEvent(
  context: MemberContext,
  eventId: string,
  details: EventDetails,
): Promise<CampusEvent> {
  if (IMPORTED_ID_PATTERN.test(eventId)) {
    throw new AppError('invalidRequest', `eventId ${eventId} is reserved for imported events`);
  }
  assertDetailsApplicable(details, null, context.now);
  if (details.clubId !== null) await getAdministeredClub(context, details.clubId);
  const shareSlug = randomBytes(SHARE_SLUG_BYTE_COUNT).toString('hex');
  const event: CampusEvent = {
    ...details,
    id: eventId,
    isAllDay: false,
    isEndTimeKnown: true,
    hostId: context.uid,
    coHostIds: [],
    rsvpCount: 0,
    sourceType: 'user',
    sourceId: null,
    sourceName: null,
    sourceUrl: getShareUrl(shareSlug),
    status: 'published',
    restoredStatus: null,
    shareSlug,
    revision: FIRST_REVISION,
    createdAt: context.now,
  };
  const batch = context.db.batch();
  batch.create(context.db.doc(`events/${eventId}`), getDocumentData(event));
  await stageImageChange(context, batch, {
    parentPath: `events/${eventId}`,
    nextUrls: getImageUrls(details),
  });
  await batch.commit();
  return event;
}

/** Only the host changes the club. Keeping it needs a host or caller who is still its admin. */
async function assertClubPermitted(
  context: MemberContext,
  event: CampusEvent,
  clubId: string | null,
): Promise<void> {
  if (clubId !== event.clubId) {
    assertPrimaryHost(event, context.uid);
    if (clubId !== null) await getAdministeredClub(context, clubId);
    return;
  }
  if (clubId === null) return;
  const club = parseDocument(clubSchema, await context.db.doc(`clubs/${clubId}`).get());
  if (!club?.adminIds.some((uid) => uid === event.hostId || uid === context.uid)) {
    throw new AppError(
      'hostNotClubAdmin',
      `neither the host of event ${event.id} nor the caller is in adminIds of club ${clubId}`,
    );
  }
}

async function updateEvent(
  context: MemberContext,
  { event, reference, precondition }: EventRecord,
  details: EventDetails,
  expectedRevision: number,
): Promise<CampusEvent> {
  assertHostOrCoHost(event, context.uid);
  assertNotCancelled(event);
  const updatedEvent = { ...event, ...details };
  // A retry after a lost response finds its details already stored.
  if (isDeepStrictEqual(updatedEvent, event)) return event;
  if (expectedRevision !== event.revision) {
    throw new AppError(
      'revisionConflict',
      `expectedRevision ${expectedRevision} differs from revision ${event.revision} of event ${event.id}`,
    );
  }
  assertDetailsApplicable(details, event, context.now);
  await assertClubPermitted(context, event, details.clubId);

  // An RSVP that lands after the capacity check fails the precondition, so the check runs again.
  const batch = context.db.batch();
  batch.update(reference, { ...details, revision: event.revision + 1 }, precondition);
  await stageImageChange(context, batch, {
    parentPath: `events/${event.id}`,
    previousUrls: getImageUrls(event),
    nextUrls: getImageUrls(details),
  });
  await batch.commit();
  await notifyGuestsOfChange(context, event, updatedEvent);
  return updatedEvent;
}

export async function saveEvent(
  { eventId, expectedRevision, ...requestedDetails }: RequestOutput<typeof saveEventContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof saveEventContract>> {
  await consumeRateLimit(context, SAVE_RATE_LIMIT, context.uid);
  const event = await retryOnConflict(async () => {
    const record = await findEventRecord(context, eventId);
    const venue = await resolveVenue(context, requestedDetails, record?.event);
    const details = { ...requestedDetails, ...venue };
    // Without a revision, the request repeats a creation, whose content the host may have corrected.
    if (record) return updateEvent(context, record, details, expectedRevision || FIRST_REVISION);
    if (expectedRevision) throw new AppError('eventNotFound', `event ${eventId} was deleted`);
    return createEvent(context, eventId, details);
  });
  return { shareUrl: event.sourceUrl };
}
