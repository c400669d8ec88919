import * as z from 'zod';

import type { Contract } from '../contract';
import { emptySchema, idSchema, isoDateSchema } from '../schemas';
import { passTokenSchema } from './pass-code';
import { SCAN_STATUSES } from './pass-status';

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
