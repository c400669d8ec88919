import type { ErrorMessages } from '../errors/error-details';

export const FEED_ERROR_MESSAGES = {
  postNotFound: 'This post is no longer available.',
  notPostAuthor: 'Only the author can change this post.',
} satisfies ErrorMessages;
