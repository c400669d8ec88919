import type { ErrorMessages } from '../errors/error-details';

export const PASS_ERROR_MESSAGES = {
  eventFull: 'This event just filled up.',
  rsvpEventCancelled: 'This event was cancelled.',
  rsvpEventEnded: 'This event has ended.',
  passAlreadyUsed: 'This pass has already been used.',
} satisfies ErrorMessages;
