import { promisify } from 'node:util';

import { userSchema } from '@quadhop/domain/accounts/user';
import { FUNCTIONS_REGION } from '@quadhop/domain/campus';
import type { Contract, RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { AppError } from '@quadhop/domain/errors/app-error';
import type { ErrorCode } from '@quadhop/domain/errors/error-messages';
import compression from 'compression';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';

import { createServerContext, type MemberContext, type ServerContext } from './context';
import { parseDocument } from './documents';

export interface PublicContext extends ServerContext {
  ipAddress: string;
}

export interface FunctionOptions extends CallableOptions {
  /** Compresses large responses, which Cloud Run does not do by itself. */
  isCompressed?: boolean;
}

type Handler<C extends Contract, Context> = (
  request: RequestOutput<C>,
  context: Context,
) => Promise<ResponseInput<C>>;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  notMember: 'unauthenticated',
  notModerator: 'permission-denied',
  notEventHost: 'permission-denied',
  permissionDenied: 'permission-denied',
  invalidRequest: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  writeConflict: 'aborted',
  eventNotFound: 'not-found',
};

const enableCompression = promisify(compression());

function parseRequest<C extends Contract>(contract: C, data: unknown): RequestOutput<C> {
  const result = contract.requestSchema.safeParse(data ?? {});
  if (result.success) return result.data as RequestOutput<C>;
  const issues = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new AppError(
    'invalidRequest',
    `invalid ${contract.name} request: ${issues.slice(0, 5).join('; ')}`,
  );
}

/** A token outlives a deletion or a revoked role by up to an hour, so `users/{uid}` decides. */
async function createMemberContext(request: CallableRequest): Promise<MemberContext> {
  if (request.auth?.token.isMember !== true) {
    throw new AppError('notMember', 'the ID token has no isMember claim');
  }
  const context = createServerContext();
  const { uid } = request.auth;
  const user = parseDocument(userSchema, await context.db.doc(`users/${uid}`).get());
  if (!user) throw new AppError('notMember', 'the caller has no users document');
  return { ...context, uid, user };
}

function defineCallable(
  { isCompressed = false, ...options }: FunctionOptions,
  handleRequest: (request: CallableRequest) => Promise<unknown>,
): CallableFunction<unknown, unknown> {
  return onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
    const { rawRequest } = request;
    if (isCompressed && rawRequest.res) await enableCompression(rawRequest, rawRequest.res);
    try {
      return await handleRequest(request);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
      throw new HttpsError(status, error.message, { code: error.code, details: error.details });
    }
  });
}

/** Defines a function that needs no sign-in. */
export function definePublicCallable<C extends Contract>(
  contract: C,
  handler: Handler<C, PublicContext>,
  options: FunctionOptions = {},
): CallableFunction<unknown, unknown> {
  return defineCallable(options, (request) => {
    // Google's front end appends the peer address. Earlier entries are supplied by the client.
    const forwardedAddress = request.rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
    const ipAddress = forwardedAddress ?? request.rawRequest.ip ?? 'unknown';
    return handler(parseRequest(contract, request.data), { ...createServerContext(), ipAddress });
  });
}

export function defineMemberCallable<C extends Contract>(
  contract: C,
  handler: Handler<C, MemberContext>,
  options: FunctionOptions = {},
): CallableFunction<unknown, unknown> {
  return defineCallable(options, async (request) => {
    const context = await createMemberContext(request);
    return handler(parseRequest(contract, request.data), context);
  });
}

export function defineModeratorCallable<C extends Contract>(
  contract: C,
  handler: Handler<C, MemberContext>,
): CallableFunction<unknown, unknown> {
  return defineCallable({}, async (request) => {
    const context = await createMemberContext(request);
    if (!context.user.isModerator) {
      throw new AppError('notModerator', `${contract.name} requires isModerator`);
    }
    return handler(parseRequest(contract, request.data), context);
  });
}
