import { ASSISTANT_ERROR_MESSAGES } from '../assistant/error-messages';
import { AUTH_ERROR_MESSAGES } from '../auth/error-messages';
import { CLUB_ERROR_MESSAGES } from '../clubs/error-messages';
import { FEED_ERROR_MESSAGES } from '../feed/error-messages';
import { HOSTING_ERROR_MESSAGES } from '../hosting/error-messages';
import { MODERATION_ERROR_MESSAGES } from '../moderation/error-messages';
import { PASS_ERROR_MESSAGES } from '../passes/error-messages';
import { TRANSIT_ERROR_MESSAGES } from '../transit/error-messages';
import type { ErrorMessages } from './error-details';

export const ERROR_MESSAGES = {
  unknown: 'Something went wrong. Try again.',
  unreachable: 'We can’t reach Quadhop right now. Check your connection and try again.',
  offline: 'You’re offline. Reconnect and try again.',
  notMember: 'Your sign-in has ended. Sign in again.',
  notModerator: 'Only moderators can do that.',
  permissionDenied: 'You don’t have access to that.',
  invalidRequest: 'Something in that isn’t valid. Check it and try again.',
  rateLimited: 'That’s too many in a short time. Try again later.',
  writeConflict: 'Lots of people are doing that right now. Try again.',
  eventNotFound: 'This event is no longer available.',
  notEventHost: 'Only the event’s hosts can do that.',
  ...ASSISTANT_ERROR_MESSAGES,
  ...AUTH_ERROR_MESSAGES,
  ...CLUB_ERROR_MESSAGES,
  ...FEED_ERROR_MESSAGES,
  ...HOSTING_ERROR_MESSAGES,
  ...MODERATION_ERROR_MESSAGES,
  ...PASS_ERROR_MESSAGES,
  ...TRANSIT_ERROR_MESSAGES,
} satisfies ErrorMessages;

export type ErrorCode = keyof typeof ERROR_MESSAGES;
