import { renderAsync } from '@resvg/resvg-js';

import { FLYERS, type FlyerName } from './flyers';
import { FLYER_HEIGHT, FLYER_WIDTH } from './svg-shapes';

export const FLYER_WIDTHS = { full: 1080, thumbnail: 400 } as const;

const FONT_FILES = [
  require.resolve('@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf'),
  require.resolve('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
];

/** Returns the path at which the dev server serves a flyer. */
export function getFlyerPath(name: FlyerName, width: number): string {
  return `/flyers/${name}-${width}.png`;
}

/** Returns the flyer as a PNG that is `width` pixels wide. */
export async function renderFlyer(name: FlyerName, width: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${FLYER_WIDTH} ${FLYER_HEIGHT}">${FLYERS[name]()}</svg>`;
  const image = await renderAsync(svg, {
    fitTo: { mode: 'width', value: width },
    font: { fontFiles: FONT_FILES, loadSystemFonts: false },
  });
  return image.asPng();
}
