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
