import type { ErrorMessages } from '../errors/error-details';

export const TRANSIT_ERROR_MESSAGES = {} satisfies ErrorMessages;
