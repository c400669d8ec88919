// Draws the app icon and splash image from the wordmark: npx tsx dev/scripts/generate-app-icons.ts
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { FIXED_COLORS } from '@quadhop/frontend/styles/tokens';
import { Resvg } from '@resvg/resvg-js';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../frontend/assets');
const FONT_FILE =
  require.resolve('@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf');

const { teal, cream, coral, white } = FIXED_COLORS;

/** Returns "q." centred in the 100-unit canvas. */
function drawMonogram(scale: number, letterColor: string, dotColor: string): string {
  return `<g transform="translate(50 50) scale(${scale})">
    <text x="-34" y="16" font-size="84" fill="${letterColor}">q</text>
    <circle cx="26" cy="9" r="8" fill="${dotColor}"/>
  </g>`;
}

function writeImage(fileName: string, size: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: 'width', value: size },
    font: { fontFiles: [FONT_FILE], loadSystemFonts: false },
  });
  writeFileSync(path.join(ASSET_DIRECTORY, fileName), image.render().asPng());
}

const rings = [78, 56, 34].map(
  (radius) => `<circle cx="88" cy="14" r="${radius}" fill="${white}" opacity="0.05"/>`,
);

writeImage(
  'icon.png',
  1024,
  `<rect width="100" height="100" fill="${teal}"/>${rings.join('')}${drawMonogram(0.92, cream, coral)}`,
);
writeImage('adaptive-icon.png', 1024, drawMonogram(0.6, cream, coral));
writeImage('notification-icon.png', 96, drawMonogram(1.25, white, white));
writeImage(
  'splash.png',
  1024,
  `<text x="50" y="55" font-size="20" letter-spacing="-0.4" text-anchor="middle" fill="${cream}">quadhop<tspan fill="${coral}">.</tspan></text>`,
);
