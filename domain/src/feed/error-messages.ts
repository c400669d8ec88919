import { MAX_BLOCKED_USER_COUNT } from '../accounts/user';
import type { ErrorMessages } from '../errors/error-details';

export const FEED_ERROR_MESSAGES = {
  postNotFound: 'This post is no longer available.',
  postAlreadyPublished:
    'Your earlier version is already in the feed. Tap Post again to publish this one too.',
  tooManyBlockedMembers: `You can block at most ${MAX_BLOCKED_USER_COUNT} members. Unblock one first.`,
  notPostAuthor: 'Only the author can change this post.',
} satisfies ErrorMessages;
