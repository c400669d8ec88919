import { normalizeSearchText } from '@quadhop/domain/events/event-filters';
import { decodeHTMLStrict } from 'entities';

/** Bounds the work per field. Markup aside, it is far more than any field keeps. */
const MAX_INPUT_LENGTH = 30_000;

const HIDDEN_ELEMENT_PATTERN = /<(script|style|head)\b[^]*?(?:<\/\1>|$)|<!--[^]*?(?:-->|$)/gi;
const LINE_BREAK_TAG_PATTERN = /<br\s*\/?>|<\/(?:li|tr)>/gi;
const BLOCK_TAG_PATTERN = /<\/?(?:p|div|h[1-6]|ul|ol|table|blockquote)(?:\s[^<>]*)?>/gi;
const LIST_ITEM_TAG_PATTERN = /<li(?:\s[^<>]*)?>/gi;
// A tag name ends in a space, "/" or ">", so "<ana@example.org>" and "p < 0.05" stay.
const TAG_PATTERN = /<\/?(?:[a-z]:)?[a-z][a-z0-9-]*(?:\s[^<>]*)?\/?>/gi;
const INVISIBLE_PATTERN = /[\0-\x08\x0e-\x1f\x7f\xad\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;
const IRREGULAR_SPACE_PATTERN = /[^\S\n]{2,}|[^\S\n ]/g;

function removeTags(html: string): string {
  if (!html.includes('<')) return html;
  return html
    .replace(HIDDEN_ELEMENT_PATTERN, '')
    .replace(LINE_BREAK_TAG_PATTERN, '\n')
    .replace(BLOCK_TAG_PATTERN, '\n\n')
    .replace(LIST_ITEM_TAG_PATTERN, '• ')
    .replace(TAG_PATTERN, '');
}

/** Trims each line and leaves at most one empty line between paragraphs. */
export function normalizeLineBreaks(text: string): string {
  return text
    .replace(/ \n ?|\n /g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Removes tags, decodes entities and keeps paragraphs. */
export function getPlainText(html: string): string {
  const text = decodeHTMLStrict(removeTags(html.slice(0, MAX_INPUT_LENGTH)));
  return normalizeLineBreaks(
    text.replace(INVISIBLE_PATTERN, '').replace(IRREGULAR_SPACE_PATTERN, ' '),
  );
}

/** Cuts `text` at a word so that, with its ellipsis, it has at most `maxLength` characters. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const wordEndIndex = Math.max(
    text.lastIndexOf(' ', maxLength - 1),
    text.lastIndexOf('\n', maxLength - 1),
  );
  // Chinese text and long URLs have no space near the limit.
  const endIndex = wordEndIndex >= maxLength / 2 ? wordEndIndex : maxLength - 1;
  const keptText = text.slice(0, endIndex).replace(/[\ud800-\udbff]$/, '');
  return `${keptText.replace(/[\s,;:.|&([–—-]{1,10}$/, '')}…`;
}

/** "Coupa Café & Bar!" → "coupa cafe and bar" */
export function getComparableText(text: string): string {
  return normalizeSearchText(text)
    .replaceAll('&', ' and ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
