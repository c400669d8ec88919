import type { ErrorMessages } from '../errors/error-details';
import { DAILY_MESSAGE_LIMIT } from './usage';

export const ASSISTANT_ERROR_MESSAGES = {
  assistantLimitReached: `You’ve used today’s ${DAILY_MESSAGE_LIMIT} messages. You get more at midnight.`,
} satisfies ErrorMessages;
