import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import type { reportContentContract } from '@quadhop/domain/moderation/contracts';
import { getTargetKey, type Report } from '@quadhop/domain/moderation/report';
import { DAY_MS } from '@quadhop/domain/time/durations';

import type { MemberContext } from '../platform/context';
import { getDocumentData } from '../platform/documents';
import { getSha256 } from '../platform/hash';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { createTargetNotFoundError, getTargetReference } from './content-target';

export const REPORT_LIMIT: RateLimit = { name: 'reportContent', maxCount: 30, windowMs: DAY_MS };
const REPORTABLE_STATUSES: unknown[] = ['visible', 'published', 'cancelled'];

export async function reportContent(
  request: RequestOutput<typeof reportContentContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof reportContentContract>> {
  const { db, uid, now } = context;
  await consumeRateLimit(context, REPORT_LIMIT, uid);

  const target = await getTargetReference(db, request).get();
  if (!REPORTABLE_STATUSES.includes(target.get('status'))) throw createTargetNotFoundError(request);

  const report: Report = {
    ...request,
    // One report per member and target. The hash keeps the uid out of the id, which cannot change.
    id: getSha256(`${getTargetKey(request)}/${uid}`),
    reporterId: uid,
    status: 'open',
    createdAt: now,
  };
  await db.doc(`reports/${report.id}`).set(getDocumentData(report));
  return {};
}
