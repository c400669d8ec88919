import type { ErrorMessages } from '../errors/error-details';

export const AUTH_ERROR_MESSAGES = {} satisfies ErrorMessages;
