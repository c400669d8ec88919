import type { TransitRoute } from '../transit/network';
import { OPERATORS, type OperatorId } from '../transit/operators';

const MAX_BADGE_TEXT_LENGTH = 4;
const ABBREVIATION_LENGTH = 3;
const BLACK = '#000000';
const WHITE = '#FFFFFF';
/** The WCAG relative luminance at which black and white text have the same contrast. */
const EQUAL_CONTRAST_LUMINANCE = Math.sqrt(1.05 * 0.05) - 0.05;
/** Up to this luminance black text passes WCAG but reads badly, as on pure red. */
const MAX_DARKENED_LUMINANCE = 0.25;
const DARKENING_FACTOR = 0.95;

function getChannels(color: string): [red: number, green: number, blue: number] {
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function getLinearChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = getChannels(color);
  return (
    0.2126 * getLinearChannel(red) +
    0.7152 * getLinearChannel(green) +
    0.0722 * getLinearChannel(blue)
  );
}

/** Returns black or white, whichever has more contrast on the `#RRGGBB` `backgroundColor`. */
export function getBadgeTextColor(backgroundColor: string): string {
  return getLuminance(backgroundColor) > EQUAL_CONTRAST_LUMINANCE ? BLACK : WHITE;
}

/** Darkens a `color` that is slightly too light for white text, and returns any other unchanged. */
function getBadgeColor(color: string): string {
  const luminance = getLuminance(color);
  if (luminance <= EQUAL_CONTRAST_LUMINANCE || luminance > MAX_DARKENED_LUMINANCE) return color;
  const hexChannels = getChannels(color).map((channel) =>
    Math.floor(channel * DARKENING_FACTOR)
      .toString(16)
      .padStart(2, '0'),
  );
  return getBadgeColor(`#${hexChannels.join('').toUpperCase()}`);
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
  // Three letters would make "Grey" and "Green" alike.
  if (firstWord.length === MAX_BADGE_TEXT_LENGTH) return firstWord.toUpperCase();
  return shortName.replace(/[\s-]/g, '').slice(0, ABBREVIATION_LENGTH).toUpperCase();
}

/** A trip whose `route` is unknown gets a question mark in its operator's colour. */
export function getRouteBadge(route: TransitRoute | undefined, operatorId: OperatorId): RouteBadge {
  const { name, color } = OPERATORS[operatorId];
  if (!route) return { text: '?', color, name };
  return {
    text: getBadgeText(route.shortName),
    color: getBadgeColor(route.color),
    name: `${name} ${route.shortName}`,
  };
}
