/** What the share page and the app say about a link whose event cannot be shown. */
export const UNAVAILABLE_LINK_TEXTS = {
  hidden: { title: 'This event isn’t available', message: 'A moderator has hidden it.' },
  unknown: {
    title: 'We can’t find that event',
    message: 'The link may be incomplete, or the host may have deleted the event.',
  },
};
