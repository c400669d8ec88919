import type { ErrorMessages } from '../errors/error-details';

export const CLUB_ERROR_MESSAGES = {} satisfies ErrorMessages;
