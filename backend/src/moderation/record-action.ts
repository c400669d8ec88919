import type { ModerationAction } from '@quadhop/domain/moderation/moderation-action';
import type { Transaction } from 'firebase-admin/firestore';

import type { MemberContext } from '../platform/context';

/** Adds an entry to the moderation record, in the transaction that applies the decision. */
export function recordAction(
  transaction: Transaction,
  { db, uid, now }: MemberContext,
  action: Pick<ModerationAction, 'decision' | 'targetType' | 'targetId' | 'clubName'>,
): void {
  transaction.create(db.collection('moderationActions').doc(), {
    ...action,
    moderatorId: uid,
    createdAt: now,
  });
}
