import type { ErrorDetails, ErrorMessages } from './error-details';
import { ERROR_MESSAGES, type ErrorCode } from './error-messages';

/** An expected failure. `code` is stable and crosses the wire; `message` is for developers. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function isErrorCode(value: string): value is ErrorCode {
  return Object.keys(ERROR_MESSAGES).includes(value);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

/** Returns the sentence that the user reads for `error`. */
export function getUserMessage(error: unknown): string {
  if (!(error instanceof AppError)) return ERROR_MESSAGES.unknown;
  const message = (ERROR_MESSAGES as Record<ErrorCode, ErrorMessages[string]>)[error.code];
  return typeof message === 'string' ? message : message(error.details);
}
