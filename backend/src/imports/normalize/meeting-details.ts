import { normalizeLineBreaks } from './plain-text';

const MEETING_LINK_PATTERN =
  /zoom(?:gov)?\.(?:us|com)\b|meet\.google\.com|tel\.meet\b|teams\.(?:microsoft|live)\.com|webex\.com|gotomeet(?:ing)?\.|bluejeans\.com|whereby\.com|meet\.jit\.si|facetime\.apple\.com|zoomcrc\.com|[?&]pwd=|\d,,\d/i;

const CREDENTIAL_LABEL =
  '(?:pass ?code|password|pwd?|access code|pin|(?:meeting|webinar|conference|zoom) (?:id|number|code))';
/** A label and its value. Without ":" or "=", the value must hold a digit or follow "passcode is". */
const CREDENTIAL_PATTERN = new RegExp(
  String.raw`\b(?:${CREDENTIAL_LABEL}(?: ?[:=]\s*| (?:is |#|- )?(?=\S{0,20}\d))|pass ?code is |(?:zoom|meeting|the) password is )\S+(?: \d+#?)*`,
  'gi',
);

/** The joining instructions that Google Calendar, Outlook and Apple Calendar add to a description. */
const INVITATION_BLOCK_PATTERNS = [
  /^-::~[:~]+-$[^]*?^-::~[:~]+-$/m,
  /^Learn more about Meet at: \S+$/m,
  /^_{20,}\n+Microsoft Teams\b[^]*?(?:^_{60,}$|(?![^]))/m,
  /^----\( Video Call \)----$[^]*?^---===---$/m,
];

const SENTENCE_END_PATTERN = /(?<=[.!?]) (?=[A-Z])/;

export function isMeetingLink(text: string): boolean {
  return MEETING_LINK_PATTERN.test(text);
}

function hasMeetingDetails(text: string): boolean {
  return isMeetingLink(text) || text.search(CREDENTIAL_PATTERN) >= 0;
}

/** Removes meeting links, ids and passcodes from a title or a location, and keeps the rest. */
export function removeMeetingDetails(line: string): string {
  if (!hasMeetingDetails(line)) return line;
  return line
    .replace(CREDENTIAL_PATTERN, '')
    .split(' ')
    .filter((word) => word !== '' && !isMeetingLink(word))
    .join(' ')
    .replace(/[ ,;:/|(-]{1,10}$/, '');
}

/** Removes joining instructions, and each sentence that holds a meeting link, id or passcode. */
export function removeMeetingSentences(description: string): string {
  if (!hasMeetingDetails(description)) return description;
  const lines = INVITATION_BLOCK_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ''),
    description,
  )
    .replace(CREDENTIAL_PATTERN, (credential) => credential.replace(/\n+/g, ' '))
    .split('\n')
    .map((line) =>
      line
        .split(SENTENCE_END_PATTERN)
        .filter((sentence) => !hasMeetingDetails(sentence))
        .join(' '),
    );
  return normalizeLineBreaks(lines.join('\n'));
}
