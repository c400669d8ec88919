import * as z from 'zod';

import { MAX_CLUB_NAME_LENGTH } from '../clubs/club';
import type { Contract } from '../contract';
import { emptySchema, idSchema } from '../schemas';
import { clubDecisionSchema, contentDecisionSchema } from './moderation-action';
import { contentTypeSchema, MAX_REPORT_DETAILS_LENGTH, reportReasonSchema } from './report';

const contentTargetSchema = z.object({ targetType: contentTypeSchema, targetId: idSchema });

export const reportContentContract = {
  name: 'reportContent',
  requestSchema: contentTargetSchema.extend({
    reason: reportReasonSchema,
    details: z.string().trim().max(MAX_REPORT_DETAILS_LENGTH).default(''),
  }),
  responseSchema: emptySchema,
} satisfies Contract;

export const moderateContentContract = {
  name: 'moderateContent',
  requestSchema: contentTargetSchema.extend({ decision: contentDecisionSchema }),
  responseSchema: emptySchema,
} satisfies Contract;

/** `expectedName` is the name that the moderator saw. A rename since then refuses the decision. */
export const reviewClubContract = {
  name: 'reviewClub',
  requestSchema: z.object({
    clubId: idSchema,
    decision: clubDecisionSchema,
    expectedName: z.string().max(MAX_CLUB_NAME_LENGTH),
  }),
  responseSchema: emptySchema,
} satisfies Contract;
