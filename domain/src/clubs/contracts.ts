import * as z from 'zod';

import type { Contract } from '../contract';
import { inviteeEmailSchema } from '../hosting/co-host-invite';
import { emptySchema, idSchema } from '../schemas';
import { clubDetailsSchema } from './club';

/** Creates or edits a group. The client generates `clubId`, so a retry creates nothing twice. */
export const saveClubContract = {
  name: 'saveClub',
  requestSchema: clubDetailsSchema.extend({ clubId: idSchema }),
  responseSchema: emptySchema,
} satisfies Contract;

export const addClubAdminContract = {
  name: 'addClubAdmin',
  requestSchema: z.object({ clubId: idSchema, email: inviteeEmailSchema }),
  responseSchema: emptySchema,
} satisfies Contract;

export const removeClubAdminContract = {
  name: 'removeClubAdmin',
  requestSchema: z.object({ clubId: idSchema, adminId: idSchema }),
  responseSchema: emptySchema,
} satisfies Contract;

export const requestClubVerificationContract = {
  name: 'requestClubVerification',
  requestSchema: z.object({ clubId: idSchema }),
  responseSchema: emptySchema,
} satisfies Contract;
