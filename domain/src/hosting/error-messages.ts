import type { ErrorMessages } from '../errors/error-details';

export const HOSTING_ERROR_MESSAGES = {} satisfies ErrorMessages;
