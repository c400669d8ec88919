import type { ErrorMessages } from '../errors/error-details';

export const PASS_ERROR_MESSAGES = {} satisfies ErrorMessages;
