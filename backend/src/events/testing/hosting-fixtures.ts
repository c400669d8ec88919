import { randomUUID } from 'node:crypto';

import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import { saveEventContract } from '@quadhop/domain/hosting/contracts';
import type { RequestInput, RequestOutput } from '@quadhop/domain/contract';
import { getPassId, type Pass } from '@quadhop/domain/passes/pass';
import { vi } from 'vitest';

import { uploadMedia } from '../../media/uploads';
import type { MemberContext, ServerContext } from '../../platform/context';
import { parseDocument } from '../../platform/documents';
import { createTestMember, storeDocument } from '../../testing/emulator-project';

export const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100ffd9', 'hex');

export function stubHostingEnvironment(): void {
  vi.stubEnv('SHARE_BASE_URL', 'https://quadhop.example/e');
  vi.stubEnv('MEDIA_BASE_URL', 'https://quadhop.example/media');
  vi.stubEnv('EXTRA_IMAGE_URL_PREFIXES', 'https://images.example/');
}

/** Builds a validated request with the details of `buildEvent()`. */
export function buildSaveRequest(
  overrides: Partial<RequestInput<typeof saveEventContract>> = {},
): RequestOutput<typeof saveEventContract> {
  return saveEventContract.requestSchema.parse({
    eventId: 'event-1',
    title: 'Jazz Under the Oaks',
    vibe: 'music',
    startAt: '2027-01-15T20:00:00-08:00',
    endAt: '2027-01-15T22:00:00-08:00',
    venueText: 'Frost Amphitheater',
    lat: 37.4275,
    lng: -122.1697,
    ...overrides,
  });
}

export async function readEvent(
  { db }: ServerContext,
  eventId = 'event-1',
): Promise<CampusEvent | null> {
  return parseDocument(eventSchema, await db.doc(`events/${eventId}`).get());
}

export async function readField(
  { db }: ServerContext,
  collectionName: string,
  fieldName: string,
): Promise<unknown[]> {
  const { docs } = await db.collection(collectionName).get();
  return docs.map((document) => document.get(fieldName));
}

/** Stores a member with an active pass for `event-1`. */
export async function storeGuest(context: ServerContext, uid: string): Promise<void> {
  await createTestMember(context, { id: uid });
  await storeDocument<Pass>(context, 'passes', {
    id: getPassId('event-1', uid),
    eventId: 'event-1',
    userId: uid,
    tokenHash: uid,
    status: 'active',
    usedAt: null,
    scanId: null,
    createdAt: context.now,
  });
}

export async function uploadTestImage(member: MemberContext): Promise<string> {
  const request = { uploadId: randomUUID(), base64: JPEG_BYTES.toString('base64') };
  return (await uploadMedia(request, member)).url;
}
