import type { ErrorMessages } from '../errors/error-details';

export const FEED_ERROR_MESSAGES = {
  postNotFound: 'This post is no longer available.',
  postAlreadyPublished:
    'Your earlier version is already in the feed. Tap Post again to publish this one too.',
  notPostAuthor: 'Only the author can change this post.',
} satisfies ErrorMessages;
