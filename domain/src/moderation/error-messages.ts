import type { ErrorMessages } from '../errors/error-details';

export const MODERATION_ERROR_MESSAGES = {} satisfies ErrorMessages;
