import { randomBytes } from 'node:crypto';

import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';
import type { ErrorCode } from '@quadhop/domain/errors/error-messages';
import type { createPassContract } from '@quadhop/domain/passes/contracts';
import { createActivePass } from '@quadhop/domain/passes/pass';
import { PASS_TOKEN_BYTE_COUNT } from '@quadhop/domain/passes/pass-code';
import {
  getRsvpAvailability,
  type RsvpAvailability,
} from '@quadhop/domain/passes/rsvp-availability';
import { HOUR_MS } from '@quadhop/domain/time/durations';

import type { MemberContext } from '../platform/context';
import { getDocumentData } from '../platform/documents';
import { getSha256 } from '../platform/hash';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { retryOnConflict } from '../platform/retry-on-conflict';
import { readPassDocuments } from './pass-documents';

export const CREATE_PASS_RATE_LIMIT: RateLimit = {
  name: 'createPass',
  maxCount: 60,
  windowMs: HOUR_MS,
};

type RefusalReason = Exclude<RsvpAvailability, 'open'>;

const ERROR_CODE_BY_REFUSAL_REASON: Record<RefusalReason, ErrorCode> = {
  full: 'eventFull',
  ended: 'rsvpEventEnded',
  cancelled: 'rsvpEventCancelled',
  unavailable: 'eventNotFound',
};

function createRefusal(eventId: string, reason: RefusalReason): AppError {
  return new AppError(ERROR_CODE_BY_REFUSAL_REASON[reason], `event ${eventId} is ${reason}`);
}

async function writePass(
  context: MemberContext,
  eventId: string,
  tokenHash: string,
): Promise<void> {
  const { db, uid, now } = context;
  const { event, eventSnapshot, pass, passSnapshot } = await readPassDocuments(
    context,
    eventId,
    uid,
  );
  if (!event) throw createRefusal(eventId, 'unavailable');
  const availability = getRsvpAvailability(event, now);

  // The member already holds a spot, so a full or overrunning event still gets a new token.
  if (pass && event.status === 'published') {
    if (pass.status === 'used') {
      throw new AppError('passAlreadyUsed', `the pass for event ${eventId} is used`);
    }
    await passSnapshot.ref.update(
      { tokenHash, status: 'active' },
      { lastUpdateTime: passSnapshot.updateTime },
    );
    return;
  }

  if (availability !== 'open') throw createRefusal(eventId, availability);
  const newPass = createActivePass(eventId, uid, tokenHash, now);
  const batch = db.batch().create(passSnapshot.ref, getDocumentData(newPass));
  if (event.rsvpCount !== null) {
    batch.update(
      eventSnapshot.ref,
      { rsvpCount: event.rsvpCount + 1 },
      { lastUpdateTime: eventSnapshot.updateTime },
    );
  }
  await batch.commit();
}

/** Creates the caller's pass, or replaces its token. Only the token's hash is stored. */
export async function createPass(
  { eventId }: RequestOutput<typeof createPassContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof createPassContract>> {
  await consumeRateLimit(context, CREATE_PASS_RATE_LIMIT, context.uid);
  const token = randomBytes(PASS_TOKEN_BYTE_COUNT).toString('base64url');
  await retryOnConflict(() => writePass(context, eventId, getSha256(token)));
  return { token };
}
