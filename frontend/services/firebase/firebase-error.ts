import { AppError, isErrorCode } from '@quadhop/domain/errors/app-error';
import type { ErrorCode } from '@quadhop/domain/errors/error-messages';
import * as z from 'zod';

const firebaseErrorSchema = z.object({ code: z.string(), message: z.string() });

const refusalSchema = z.object({
  details: z.object({
    code: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
});

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'permissionDenied',
  unauthenticated: 'notMember',
  unavailable: 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'auth/user-token-expired': 'notMember',
  'auth/user-disabled': 'notMember',
  'functions/unauthenticated': 'notMember',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  // The SDK reports a request that got no HTTP response as `internal`.
  'functions/internal': 'unreachable',
};

export function toAppError(error: unknown): AppError {
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (!firebaseError) return new AppError('unknown', String(error));

  const refusal = refusalSchema.safeParse(error).data?.details;
  if (refusal && isErrorCode(refusal.code)) {
    return new AppError(refusal.code, firebaseError.message, refusal.details);
  }
  return new AppError(
    ERROR_CODE_BY_FIREBASE_CODE[firebaseError.code] ?? 'unknown',
    firebaseError.message,
  );
}

export function throwAppError(error: unknown): never {
  throw toAppError(error);
}
