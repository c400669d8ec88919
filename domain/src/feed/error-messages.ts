import type { ErrorMessages } from '../errors/error-details';

export const FEED_ERROR_MESSAGES = {} satisfies ErrorMessages;
