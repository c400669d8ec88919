import * as z from 'zod';

import { storedDateSchema } from '../schemas';

export const contentDecisionSchema = z.enum(['hide', 'restore', 'dismiss']);
export type ContentDecision = z.infer<typeof contentDecisionSchema>;

export const clubDecisionSchema = z.enum(['verify', 'decline', 'withdraw']);
export type ClubDecision = z.infer<typeof clubDecisionSchema>;

/** `moderationActions/{id}`: one entry of the record. It copies no text of a post or an event. */
export const moderationActionSchema = z.object({
  id: z.string(),
  decision: z.enum([...contentDecisionSchema.options, ...clubDecisionSchema.options]),
  targetType: z.enum(['post', 'event', 'club']),
  targetId: z.string(),
  /** The name that the decision was about, since a club can be renamed. Null for other targets. */
  clubName: z.string().nullable(),
  /** Null after the moderator deletes their account. */
  moderatorId: z.string().nullable(),
  createdAt: storedDateSchema,
});
export type ModerationAction = z.infer<typeof moderationActionSchema>;

const DECISION_PHRASES: Record<ModerationAction['decision'], string> = {
  hide: 'Hid',
  restore: 'Restored',
  dismiss: 'Dismissed reports on',
  verify: 'Verified',
  decline: 'Declined to verify',
  withdraw: 'Withdrew verification of',
};

/** "Hid a post", "Verified Jazz Society" */
export function formatModerationAction(action: ModerationAction): string {
  const target = action.clubName ?? (action.targetType === 'post' ? 'a post' : 'an event');
  return `${DECISION_PHRASES[action.decision]} ${target}`;
}
