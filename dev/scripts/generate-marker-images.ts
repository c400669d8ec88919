// Draws the PNG files in frontend/assets/markers. Run it after changing a marker's colour or icon:
//   npx tsx dev/scripts/generate-marker-images.ts
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import glyphCodes from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { VIBES } from '@quadhop/domain/events/event';
import { CLUSTER_SIZES, type MarkerIcon } from '@quadhop/domain/map/map-features';
import { VENUE_CATEGORIES } from '@quadhop/domain/venues/venue';
import { VIBE_ICONS } from '@quadhop/frontend/components/events/vibe-icons';
import { getIconLayout } from '@quadhop/frontend/services/map/marker-layout';
import { MARKER_COLORS, VENUE_STYLES } from '@quadhop/frontend/styles/map-palette';
import { VIBE_COLORS } from '@quadhop/frontend/styles/tokens';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const { resolve } = createRequire(__filename);
const OUTPUT_DIRECTORY = path.join(__dirname, '../../frontend/assets/markers');
const FONT_FILES = [
  resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
  resolve('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
];
const SCALE_SUFFIXES = ['', '@2x', '@3x'];
/** Encoding again with these options makes resvg's files 40% smaller. */
const PNG_OPTIONS = { filterType: 0, deflateStrategy: 0 };
const { outline, ink } = MARKER_COLORS;

// Every shape is centred on (22, 22).
function drawGlyph(name: keyof typeof glyphCodes, size: number, color: string = outline): string {
  return `<text x="22" y="${22 + size * 0.375}" font-family="Ionicons" font-size="${size}"
    text-anchor="middle" fill="${color}">&#${glyphCodes[name]};</text>`;
}

function drawCount(size: string): string {
  return `<text x="22" y="26.5" font-family="Figtree" font-size="13" text-anchor="middle"
    fill="${outline}">${size === 'many' ? '6+' : size}</text>`;
}

function drawRing(radius: number, strokeWidth: number): string {
  return `<circle cx="22" cy="22" r="${radius}" fill="${outline}" stroke="${ink}"
    stroke-width="${strokeWidth}"/>`;
}

/** The shadow is a flat copy of the shape, because a blur doubles the size of the file. */
function drawOutlined(element: string, color: string): string {
  return `<${element} stroke="${ink}" stroke-width="3.5" opacity="0.16" transform="translate(0 0.6)"
    stroke-linejoin="round"/>
    <${element} fill="${color}" stroke="${outline}" stroke-width="2" stroke-linejoin="round"/>`;
}

function drawTile(color: string): string {
  return drawOutlined('rect x="9" y="9" width="26" height="26" rx="8.5"', color);
}

function drawPin(color: string): string {
  return drawOutlined('path d="M22 47C19 42 7 34 7 22a15 15 0 0 1 30 0c0 12-12 20-15 25z"', color);
}

function writeMarker(icon: MarkerIcon, shapes: string): void {
  const { width, height } = getIconLayout(icon);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${shapes}</svg>`;
  SCALE_SUFFIXES.forEach((suffix, index) => {
    const image = new Resvg(svg, {
      fitTo: { mode: 'zoom', value: index + 1 },
      font: { loadSystemFonts: false, fontFiles: FONT_FILES },
    });
    const fileBytes = PNG.sync.write(PNG.sync.read(image.render().asPng()), PNG_OPTIONS);
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${icon}${suffix}.png`), fileBytes);
  });
}

writeMarker('stop', drawRing(5, 2));
writeMarker(
  'stop-selected',
  `<circle cx="22" cy="22" r="14" fill="${outline}"/>${drawRing(10, 5)}`,
);
writeMarker('station', drawRing(12, 2) + drawGlyph('train', 15, ink));
writeMarker(
  'highlight',
  `<circle cx="22" cy="22" r="21" fill="${MARKER_COLORS.highlight}" fill-opacity="0.55"
    stroke="${MARKER_COLORS.highlight}" stroke-width="2"/>`,
);
writeMarker('pin', drawPin(MARKER_COLORS.pin) + drawGlyph('ellipse', 13));
for (const category of VENUE_CATEGORIES) {
  const { color, icon } = VENUE_STYLES[category];
  const tile = drawTile(color) + drawGlyph(icon, 15);
  const backTile = `<g transform="translate(4 -4)" opacity="0.6">${drawTile(color)}</g>`;
  writeMarker(`venue-${category}`, tile);
  writeMarker(`venue-cluster-${category}`, backTile + tile);
}
for (const vibe of VIBES) {
  const glyph = drawGlyph(VIBE_ICONS[vibe].filled, 17);
  writeMarker(`event-${vibe}`, drawPin(VIBE_COLORS[vibe].base) + glyph);
}
for (const size of CLUSTER_SIZES) {
  writeMarker(`event-cluster-${size}`, drawPin(MARKER_COLORS.cluster) + drawCount(size));
}
