import { randomInt } from 'node:crypto';

import type { requestCodeContract } from '@quadhop/domain/auth/contracts';
import { isUniversityAddress } from '@quadhop/domain/auth/email-address';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  getResendWaitSeconds,
} from '@quadhop/domain/auth/sign-in-code';
import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';
import * as z from 'zod';

import type { PublicContext } from '../platform/callable';
import { parseDocument } from '../platform/documents';
import { readEnvironment } from '../platform/environment';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { sendCodeMail } from './send-code-mail';
import {
  getCodeHash,
  getCodeReference,
  getRemainingAttemptCount,
  storedCodeSchema,
  type StoredCode,
} from './stored-code';

export const CODE_RATE_LIMITS = {
  // A whole campus shares a few IP addresses.
  ipAddress: { name: 'codesPerIpAddress', maxCount: 1000, windowMs: HOUR_MS },
  addressHourly: { name: 'codesPerAddressHourly', maxCount: 5, windowMs: HOUR_MS },
  addressDaily: { name: 'codesPerAddressDaily', maxCount: 10, windowMs: DAY_MS },
  total: { name: 'codesInTotal', maxCount: 5000, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

const configSchema = z.object({
  UNIVERSITY_DOMAINS: z
    .string()
    .min(1)
    .transform((list) => list.split(',').map((domain) => domain.trim().toLowerCase())),
});

function createCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

async function hasRecentCode({ db, now }: PublicContext, email: string): Promise<boolean> {
  const storedCode = parseDocument(storedCodeSchema, await getCodeReference(db, email).get());
  if (!storedCode || getRemainingAttemptCount(storedCode) === 0) return false;
  return getResendWaitSeconds(storedCode.sentAt, now) > 0;
}

/** The total comes last, so that a request which a narrower limit refuses does not use it up. */
async function consumeRateLimits(context: PublicContext, email: string): Promise<void> {
  await consumeRateLimit(context, CODE_RATE_LIMITS.ipAddress, context.ipAddress);
  await consumeRateLimit(context, CODE_RATE_LIMITS.addressHourly, email);
  await consumeRateLimit(context, CODE_RATE_LIMITS.addressDaily, email);
  await consumeRateLimit(context, CODE_RATE_LIMITS.total, 'all');
}

export async function requestCode(
  { email }: RequestOutput<typeof requestCodeContract>,
  context: PublicContext,
): Promise<ResponseInput<typeof requestCodeContract>> {
  if (!isUniversityAddress(email, readEnvironment(configSchema).UNIVERSITY_DOMAINS)) {
    throw new AppError(
      'universityAddressRequired',
      'University address required: the domain of email is not in UNIVERSITY_DOMAINS',
    );
  }
  // A retry after a lost response must not invalidate the code that is already in the mailbox.
  if (await hasRecentCode(context, email)) return {};
  await consumeRateLimits(context, email);

  // The code is stored only once it is sent, so a mail failure leaves the previous code valid.
  const code = createCode();
  await sendCodeMail(email, code);
  await getCodeReference(context.db, email).set({
    codeHash: getCodeHash(email, code),
    failedAttemptCount: 0,
    sentAt: context.now,
    expiresAt: addMilliseconds(context.now, CODE_LIFETIME_MINUTES * MINUTE_MS),
  } satisfies StoredCode);
  return {};
}
