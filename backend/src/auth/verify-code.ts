import { createUser, type User } from '@quadhop/domain/accounts/user';
import type { verifyCodeContract } from '@quadhop/domain/auth/contracts';
import { MAX_CODE_ATTEMPT_COUNT } from '@quadhop/domain/auth/sign-in-code';
import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { findUserByEmail } from '../accounts/find-user-by-email';
import type { ServerContext } from '../platform/context';
import { getDocumentData, parseDocument } from '../platform/documents';
import { retryOnConflict } from '../platform/retry-on-conflict';
import { createSignInToken } from './sign-in-token';
import {
  getCodeHash,
  getCodeReference,
  getRemainingAttemptCount,
  storedCodeSchema,
} from './stored-code';

type VerifyCodeRequest = RequestOutput<typeof verifyCodeContract>;

function createAttemptsExhaustedError(): AppError {
  return new AppError(
    'codeAttemptsExhausted',
    `the code had ${MAX_CODE_ATTEMPT_COUNT} failed attempts`,
  );
}

/** A wrong code is reported only after its attempt is stored, which bounds parallel guesses. */
async function assertCodeMatches(
  snapshot: DocumentSnapshot,
  { email, code }: VerifyCodeRequest,
  now: Date,
): Promise<void> {
  const storedCode = parseDocument(storedCodeSchema, snapshot);
  if (!storedCode || storedCode.expiresAt <= now) {
    throw new AppError('codeExpired', 'email has no unused, unexpired code');
  }
  if (getRemainingAttemptCount(storedCode) === 0) throw createAttemptsExhaustedError();
  if (storedCode.codeHash === getCodeHash(email, code)) return;

  await snapshot.ref.update(
    { failedAttemptCount: storedCode.failedAttemptCount + 1 },
    { lastUpdateTime: snapshot.updateTime },
  );
  const remainingAttemptCount = getRemainingAttemptCount(storedCode) - 1;
  if (remainingAttemptCount === 0) throw createAttemptsExhaustedError();
  throw new AppError('codeIncorrect', 'code does not match', { remainingAttemptCount });
}

/** One batch deletes the code and creates a new member, so an address never gets two accounts. */
async function redeemCode(request: VerifyCodeRequest, context: ServerContext): Promise<User> {
  const { db, now } = context;
  const snapshot = await getCodeReference(db, request.email).get();
  await assertCodeMatches(snapshot, request, now);

  const batch = db.batch().delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
  let user = await findUserByEmail(context, request.email);
  if (!user) {
    const userReference = db.collection('users').doc();
    user = createUser(userReference.id, request.email, now);
    batch.create(userReference, getDocumentData(user));
  }
  await batch.commit();
  return user;
}

export async function verifyCode(
  request: VerifyCodeRequest,
  context: ServerContext,
): Promise<ResponseInput<typeof verifyCodeContract>> {
  const user = await retryOnConflict(() => redeemCode(request, context));
  return { token: await createSignInToken(context.auth, user) };
}
