import type { ErrorMessages } from '../errors/error-details';

export const ACCOUNT_ERROR_MESSAGES = {} satisfies ErrorMessages;
