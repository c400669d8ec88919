import type { TransitRoute } from '../transit/network';
import { OPERATORS, type OperatorId } from '../transit/operators';

const MAX_BADGE_TEXT_LENGTH = 4;
const ABBREVIATION_LENGTH = 3;
const BLACK = '#000000';
const WHITE = '#FFFFFF';
/** The WCAG relative luminance at which black and white text have the same contrast. */
const EQUAL_CONTRAST_LUMINANCE = Math.sqrt(1.05 * 0.05) - 0.05;

function getLinearChannel(color: string, offset: number): number {
  const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

/** Returns black or white, whichever has more contrast on the `#RRGGBB` `backgroundColor`. */
export function getBadgeTextColor(backgroundColor: string): string {
  const luminance =
    0.2126 * getLinearChannel(backgroundColor, 1) +
    0.7152 * getLinearChannel(backgroundColor, 3) +
    0.0722 * getLinearChannel(backgroundColor, 5);
  return luminance > EQUAL_CONTRAST_LUMINANCE ? BLACK : WHITE;
}

export interface RouteBadge {
  text: string;
  color: string;
  /** The unabbreviated name, such as "Marguerite X" or "Caltrain Limited". */
  name: string;
}

/** "ECR" → "ECR", "Local Weekday" → "LOC". A number is never cut: "1050A" → "1050A". */
function getBadgeText(shortName: string): string {
  const [firstWord = shortName] = shortName.split(/[\s-]/);
  if (shortName.length <= MAX_BADGE_TEXT_LENGTH) return shortName;
  if (/\d/.test(firstWord)) return firstWord;
  return shortName.replace(/[\s-]/g, '').slice(0, ABBREVIATION_LENGTH).toUpperCase();
}

/** A trip whose `route` is unknown gets a question mark in its operator's colour. */
export function getRouteBadge(route: TransitRoute | undefined, operatorId: OperatorId): RouteBadge {
  const { name, color } = OPERATORS[operatorId];
  if (!route) return { text: '?', color, name };
  return {
    text: getBadgeText(route.shortName),
    color: route.color,
    name: `${name} ${route.shortName}`,
  };
}
