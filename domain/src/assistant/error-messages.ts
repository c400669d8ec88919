import type { ErrorMessages } from '../errors/error-details';

export const ASSISTANT_ERROR_MESSAGES = {} satisfies ErrorMessages;
