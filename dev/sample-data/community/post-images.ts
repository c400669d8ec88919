import { renderAsync } from '@resvg/resvg-js';

import { drawStars, repeatShape } from '../flyers/svg-shapes';

function drawSky(...colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="800" height="600" fill="url(#sky)"/>`;
}

function drawPalm(x: number, y: number, scale: number): string {
  const fronds = repeatShape(
    9,
    (index) =>
      `<path d="M0 0Q${index < 5 ? '50 34 96-8Q48 8' : '50-34 96 8Q48-8'} 0 0" transform="rotate(${index * 30 - 210})"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="#241a38">
    <path d="M-5 0Q4 200-12 420H10Q18 200 5 0z"/><circle r="13"/>${fronds}</g>`;
}

function drawSunset(): string {
  return `${drawSky('#463a8c', '#d8628b', '#ffb066', '#ffe0a0')}
    <circle cx="540" cy="400" r="78" fill="#fff3c9"/>
    <path d="M0 430q140-70 290-20t280 10 230-40v220H0z" fill="#8a4a7d"/>
    <path d="M0 490q220-50 420-10t380-10v130H0z" fill="#523163"/>
    <g fill="#33224b">
      <path d="M300 520V215h12v-42h56v42h12v305z"/><path d="M314 174a26 30 0 0 1 52 0z"/>
      <rect x="337" y="128" width="6" height="22"/><path d="M130 540v-48l30-22h390l30 22v48z"/>
    </g>
    ${repeatShape(3, (index) => `<rect x="${313 + index * 20}" y="228" width="13" height="42" rx="6" fill="#ffcf87"/>`)}
    ${repeatShape(11, (index) => `<path d="M${155 + index * 38} 540v-22a11 11 0 0 1 22 0v22z" fill="#ffb866"/>`)}
    <rect y="540" width="800" height="60" fill="#241a38"/>
    ${drawPalm(80, 215, 1)}${drawPalm(190, 320, 0.65)}${drawPalm(715, 245, 0.95)}`;
}

function drawNightSky(): string {
  return `${drawSky('#081230', '#1c3566', '#3f7a8c')}${drawStars(70, 0, 430)}
    <g transform="translate(560 180) rotate(-20)">
      <ellipse rx="125" ry="32" fill="none" stroke="#d9b97f" stroke-width="16"/>
      <circle r="62" fill="#f4d9a0"/><path d="M-58-20H58M-47-40H47" stroke="#e2bd7b" stroke-width="8"/>
      <path d="M-125 0a125 32 0 0 0 250 0" fill="none" stroke="#d9b97f" stroke-width="16"/>
    </g>
    <path d="M0 500q240-70 460 0t340-20v120H0z" fill="#07161f"/>
    <path d="M230 370 180 500M230 370l50 130M230 370v130" stroke="#07161f" stroke-width="10"/>
    <g transform="translate(230 360) rotate(-30)" fill="#e9eef5">
      <rect x="-70" y="-19" width="160" height="38" rx="5"/><rect x="-100" y="-8" width="34" height="16"/>
      <rect x="80" y="-25" width="42" height="50" rx="6" fill="#f08a7a"/>
    </g>`;
}

function drawBicycle(): string {
  const arches = repeatShape(
    4,
    (index) => `<path d="M${30 + index * 195} 440V220a78 78 0 0 1 156 0v220z" fill="#a9744a"/>`,
  );
  const wheels = repeatShape(
    2,
    (index) => `<circle cx="${250 + index * 300}" cy="440" r="92" stroke="#22282b"/>`,
  );
  return `${drawSky('#ecc992', '#dfb277')}<rect width="800" height="64" fill="#b5402f"/>${arches}
    <rect y="440" width="800" height="160" fill="#c9b9a3"/>
    <ellipse cx="400" cy="540" rx="270" ry="14" fill="#ad9d88"/>
    <g fill="none" stroke-width="14" stroke-linecap="round" stroke-linejoin="round">${wheels}
      <path d="M250 440l85-140h175L385 440zM322 266l63 174M550 440l-52-185" stroke="#0e8c8c"/>
      <path d="M295 262h58M460 240l38 12" stroke="#22282b"/>
    </g>
    <path d="M518 262h92l-12 62h-66z" fill="#f6e3b4" stroke="#7b5a2b" stroke-width="6"/>`;
}

const POST_IMAGES = { sunset: drawSunset, nightSky: drawNightSky, bicycle: drawBicycle };
export type PostImageName = keyof typeof POST_IMAGES;

/** Returns the image as a PNG data URL, which a phone and the browser both load without a server. */
export async function renderPostImage(name: PostImageName): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600">${POST_IMAGES[name]()}</svg>`;
  const image = await renderAsync(svg, { font: { loadSystemFonts: false } });
  return `data:image/png;base64,${image.asPng().toString('base64')}`;
}
