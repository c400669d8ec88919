import { removeMeetingDetails } from './meeting-details';
import { getPlainText } from './plain-text';

/**
 * A leading "CANCELED:", "(Cancelled)" or "Event cancelled -". Without punctuation the word must
 * be in capitals, so that "Cancelled Czech Films" is a title.
 */
const CANCELLATION_PREFIX_PATTERNS = [
  /^(?:[([*]+ ?(?:event )?cancell?ed ?[)\]*]+|(?:event )?cancell?ed ?[:!|–—-])[ :|–—-]*/i,
  /^(?:EVENT )?CANCELL?ED (?=.*[a-z])/,
];

export interface ParsedTitle {
  title: string;
  isCancelled: boolean;
}

function removeCancellationPrefixes(title: string): string {
  const pattern = CANCELLATION_PREFIX_PATTERNS.find((candidate) => candidate.test(title));
  return pattern ? removeCancellationPrefixes(title.replace(pattern, '')) : title;
}

/** Returns the title as one line of plain text. A cancellation prefix becomes `isCancelled`. */
export function parseTitle(rawTitle: string): ParsedTitle {
  const line = removeMeetingDetails(getPlainText(rawTitle).replace(/\n+/g, ' '));
  const title = removeCancellationPrefixes(line);
  return { title, isCancelled: title !== line };
}
