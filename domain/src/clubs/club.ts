import * as z from 'zod';

import { storedDateSchema } from '../schemas';

/** `clubs/{id}`: a group, which is a club once a moderator verifies it. */
export const clubSchema = z.object({
  id: z.string(),
  name: z.string(),
  verified: z.boolean(),
  adminIds: z.array(z.string()),
  createdAt: storedDateSchema,
});
export type Club = z.infer<typeof clubSchema>;
