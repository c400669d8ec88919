import * as z from 'zod';

import { storedDateSchema } from '../schemas';

export const MAX_CO_HOST_COUNT = 5;

export const inviteeEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Enter their full e-mail address.')
  .pipe(z.email('Enter their full e-mail address.'));

/** `coHostInvites/{eventId}_{inviteeId}` */
export const coHostInviteSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  inviteeId: z.string(),
  status: z.enum(['pending', 'accepted', 'declined']),
  createdAt: storedDateSchema,
});
export type CoHostInvite = z.infer<typeof coHostInviteSchema>;

export function getInviteId(eventId: string, inviteeId: string): string {
  return `${eventId}_${inviteeId}`;
}
