import * as z from 'zod';

import type { Contract } from '../contract';
import { eventSchema } from '../events/event';
import { emptySchema, idSchema, isoDateSchema } from '../schemas';
import { passTokenSchema } from './pass-code';
import { SCAN_STATUSES } from './pass-status';

export const MAX_PASS_EVENT_COUNT = 200;

const eventRequestSchema = z.object({ eventId: idSchema });

export const createPassContract = {
  name: 'createPass',
  requestSchema: eventRequestSchema,
  responseSchema: z.object({ token: passTokenSchema }),
} satisfies Contract;

export const cancelRsvpContract = {
  name: 'cancelRsvp',
  requestSchema: eventRequestSchema,
  responseSchema: emptySchema,
} satisfies Contract;

/** `eventId` is the event whose door is being scanned, not the one in the QR code. */
export const scanPassContract = {
  name: 'scanPass',
  requestSchema: z.object({ eventId: idSchema, token: passTokenSchema, scanId: idSchema }),
  responseSchema: z.object({ status: z.enum(SCAN_STATUSES), usedAt: isoDateSchema.optional() }),
} satisfies Contract;

export const getCheckInCountContract = {
  name: 'getCheckInCount',
  requestSchema: eventRequestSchema,
  responseSchema: z.object({ checkedInCount: z.number() }),
} satisfies Contract;

/** One call in place of a listener per pass. A hidden or deleted event is left out. */
export const getPassEventsContract = {
  name: 'getPassEvents',
  requestSchema: z.object({ eventIds: z.array(idSchema).min(1).max(MAX_PASS_EVENT_COUNT) }),
  responseSchema: z.object({ events: z.array(eventSchema) }),
} satisfies Contract;
