import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';
import type { cancelRsvpContract } from '@quadhop/domain/passes/contracts';

import type { MemberContext } from '../platform/context';
import { retryOnConflict } from '../platform/retry-on-conflict';
import { deletePass } from './delete-pass';
import { readPassDocuments } from './pass-documents';

/** Deletes the caller's unused pass. Without a pass it does nothing, so a retry is safe. */
export async function cancelRsvp(
  { eventId }: RequestOutput<typeof cancelRsvpContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof cancelRsvpContract>> {
  await retryOnConflict(async () => {
    const documents = await readPassDocuments(context, eventId, context.uid);
    if (documents.pass?.status === 'used') {
      throw new AppError('passAlreadyUsed', `the pass for event ${eventId} is used`);
    }
    await deletePass(context, documents);
  });
  return {};
}
