import type { ErrorMessages } from '../errors/error-details';

export const MODERATION_ERROR_MESSAGES = {
  clubRenamed: 'This group has just changed its name. Review it again.',
  noVerificationRequest: 'This group has no request waiting for review.',
} satisfies ErrorMessages;
