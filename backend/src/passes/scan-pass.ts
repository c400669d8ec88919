import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import type { scanPassContract } from '@quadhop/domain/passes/contracts';
import { passSchema } from '@quadhop/domain/passes/pass';
import { getScanStatus } from '@quadhop/domain/passes/pass-status';

import type { MemberContext } from '../platform/context';
import { parseDocument } from '../platform/documents';
import { getSha256 } from '../platform/hash';
import { retryOnConflict } from '../platform/retry-on-conflict';
import { readHostedEvent } from './read-hosted-event';

/** Checks a guest in. The response says nothing about the guest, and the event is never written. */
export function scanPass(
  { eventId, token, scanId }: RequestOutput<typeof scanPassContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof scanPassContract>> {
  const passQuery = context.db.collection('passes').where('tokenHash', '==', getSha256(token));

  return retryOnConflict(async () => {
    const [event, matches] = await Promise.all([
      readHostedEvent(context, eventId),
      passQuery.limit(1).get(),
    ]);
    const [passSnapshot] = matches.docs;
    const pass = passSnapshot ? parseDocument(passSchema, passSnapshot) : null;
    const status = getScanStatus(pass, event, scanId);

    if (status === 'alreadyUsed' && pass?.usedAt) {
      return { status, usedAt: pass.usedAt.toISOString() };
    }
    if (status === 'valid' && passSnapshot && pass?.status === 'active') {
      await passSnapshot.ref.update(
        { status: 'used', usedAt: context.now, scanId },
        { lastUpdateTime: passSnapshot.updateTime },
      );
    }
    return { status };
  });
}
