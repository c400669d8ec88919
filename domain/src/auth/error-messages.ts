import type { ErrorMessages } from '../errors/error-details';

export const AUTH_ERROR_MESSAGES = {
  universityAddressRequired: 'University address required',
  codeNotSent: 'We couldn’t send the e-mail. Try again in a moment.',
  codeIncorrect: ({ remainingAttemptCount }) =>
    `That code isn’t right. ${remainingAttemptCount} ${remainingAttemptCount === 1 ? 'try' : 'tries'} left.`,
  codeExpired: 'That code has expired or was already used. Ask for a new one.',
  codeAttemptsExhausted: 'Too many wrong tries. Ask for a new code.',
} satisfies ErrorMessages;
