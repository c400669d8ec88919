import {
  drawBackground,
  drawCaption,
  drawGradientBackground,
  drawStars,
  drawTitle,
  repeatShape,
} from './svg-shapes';

// Cards crop a flyer to its central square, so titles stay between y = 120 and y = 880.

function drawJazzFlyer(): string {
  return `${drawBackground('#1c1440')}
    <circle cx="400" cy="400" r="290" fill="#f5b544"/><circle cx="400" cy="400" r="262" fill="#120c2b"/>
    ${repeatShape(7, (index) => `<circle cx="400" cy="400" r="${120 + index * 20}" fill="none" stroke="#3d2f7a" stroke-width="3"/>`)}
    <circle cx="400" cy="400" r="96" fill="#f0644f"/><circle cx="400" cy="400" r="12" fill="#120c2b"/>
    <path d="M730 130 690 400 570 500" fill="none" stroke="#fdf3dc" stroke-width="16" stroke-linejoin="round" stroke-linecap="round"/>
    <circle cx="730" cy="130" r="34" fill="#f0644f"/>
    <rect y="590" width="800" height="410" fill="#1c1440"/>
    ${repeatShape(14, (index) => `<rect x="${index * 58 - 3}" y="900" width="53" height="110" fill="#fdf3dc"/>`)}
    ${[1, 2, 4, 5, 6, 8, 9, 11, 12, 13].map((key) => `<rect x="${key * 58 - 22}" y="899" width="34" height="60" fill="#1c1440"/>`).join('')}
    ${drawTitle('Jazz Under', 720, 128, '#fdf3dc')}${drawTitle('the Oaks', 845, 128, '#f5b544')}
    ${drawCaption('The Jazz Society presents', 66, '#f5b544')}`;
}

function drawTacosFlyer(): string {
  const fillingColors = ['#3f9b4b', '#d8341f', '#6fbf4f', '#7a3a1a'];
  return `${drawBackground('#e8502f')}
    ${repeatShape(12, (index) => `<path d="M400 680 300 -300H500Z" fill="#f26a3d" transform="rotate(${index * 30} 400 680)"/>`)}
    ${repeatShape(9, (index) => `<path d="M${index * 90 - 5} 0h86l-43 70z" fill="${['#ffd25e', '#17a398', '#fff4dc'][index % 3]}"/>`)}
    ${drawTitle('FREE', 265, 190, '#fff4dc')}${drawTitle('TACOS', 435, 190, '#ffd25e')}
    <g transform="rotate(-7 400 700)">
      <path d="M110 800a275 275 0 0 1 550 0z" fill="#e5a12f"/>
      ${repeatShape(11, (index) => `<circle cx="400" cy="555" r="${index % 2 ? 40 : 50}" fill="${fillingColors[index % 4]}" transform="rotate(${index * 15 - 75} 400 800)"/>`)}
      <path d="M165 820a255 255 0 0 1 510 0z" fill="#ffd25e"/>
      ${repeatShape(9, (index) => `<circle cx="${260 + index * 40}" cy="${690 + ((index * 53) % 100)}" r="7" fill="#e5a12f"/>`)}
    </g>
    <rect y="905" width="800" height="95" fill="#3b1408"/>${drawCaption('White Plaza · until they run out', 962, '#ffd25e')}`;
}

function drawRobot(transform: string, fill: string): string {
  return `<g transform="${transform}" fill="${fill}">
    <rect x="-6" y="-190" width="12" height="60"/><circle cy="-195" r="18"/>
    <rect x="-85" y="-140" width="170" height="115" rx="30"/><path d="M-105 -12H90L150 105H-105Z"/>
    <rect x="-45" y="-108" width="115" height="48" rx="24" fill="#10233f"/>
    <circle cx="-5" cy="-84" r="11" fill="#fff"/><circle cx="42" cy="-84" r="11" fill="#fff"/>
    ${repeatShape(3, (index) => `<circle cx="${index * 76 - 66}" cy="112" r="30" fill="#10233f" stroke="#fff" stroke-width="10"/>`)}
  </g>`;
}

function drawRobotSumoFlyer(): string {
  return `${drawBackground('#dff3f7')}
    ${repeatShape(20, (index) => `<path d="M${index * 50} 0V1000M0 ${index * 50}H800" stroke="#bfe2ea" stroke-width="2"/>`)}
    ${drawTitle('ROBOT', 250, 180, '#10233f')}${drawTitle('SUMO', 410, 180, '#e8432e')}
    <ellipse cx="400" cy="810" rx="360" ry="85" fill="#10233f" stroke="#fff" stroke-width="14"/>
    ${drawRobot('translate(235 665)', '#1f7ae0')}${drawRobot('translate(565 665) scale(-1 1)', '#e8432e')}
    <path d="M415 480 355 585h42l-18 85 68-115h-44z" fill="#ffc400"/>
    ${drawCaption('Sixteen robots · one ring', 960, '#10233f')}`;
}

function drawLawnMovieFlyer(): string {
  return `${drawGradientBackground('#0d1b3e', '#b0507a')}${drawStars(50, 0, 420)}
    ${drawTitle('Movie on', 225, 128, '#fff6e0')}${drawTitle('the Lawn', 350, 128, '#ffc978')}
    <path d="M190 700v120M610 700v120" stroke="#0a1430" stroke-width="14"/>
    <rect x="140" y="420" width="520" height="300" rx="10" fill="#ffe9bd" stroke="#0a1430" stroke-width="14"/>
    <circle cx="500" cy="530" r="55" fill="#f2704b"/><path d="M147 713 320 510l120 135 70-65 143 133z" fill="#2e5f7a"/>
    <path d="M0 800q400-70 800 0v200H0z" fill="#12403f"/>
    ${repeatShape(7, (index) => `<g transform="translate(${55 + index * 115} ${815 + (index % 2) * 22})" fill="#0a1430"><circle r="30"/><rect x="-52" y="32" width="104" height="130" rx="46"/></g>`)}
    <rect y="915" width="800" height="85" fill="#0a1430"/>${drawCaption('The Oval · bring a blanket', 965, '#ffc978')}`;
}

function drawDumpling(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})" stroke="#d9b98a" stroke-width="6" stroke-linecap="round">
    <path d="M-88 28C-88-40-30-48 0-72 30-48 88-40 88 28c0 56-176 56-176 0z" fill="#fffaf0"/>
    <path d="M0-50v40M-14-50l-26 36M14-50l26 36" fill="none"/>
  </g>`;
}

function drawDumplingsFlyer(): string {
  return `${drawBackground('#ffe3d3')}
    <circle cx="400" cy="650" r="265" fill="#b97a3a"/><circle cx="400" cy="650" r="235" fill="#e9be7c"/>
    <circle cx="400" cy="650" r="205" fill="#5d9c59"/>
    ${drawDumpling(400, 560)}${drawDumpling(302, 712)}${drawDumpling(498, 712)}
    <path d="M690 900 760 430M730 905 785 470" stroke="#b3202c" stroke-width="14" stroke-linecap="round"/>
    ${drawTitle('Dumpling', 220, 136, '#b3202c')}${drawTitle('Workshop', 345, 112, '#40200f')}
    ${drawCaption('Fold · steam · eat', 968, '#b3202c')}`;
}

function drawBasketballFlyer(): string {
  return `${drawBackground('#0c3b2e')}
    <g fill="none" stroke="#1f6b52" stroke-width="10">
      <rect x="30" y="30" width="740" height="940"/><path d="M90 970V760a310 310 0 0 1 620 0v210"/>
    </g>
    ${drawTitle('MIDNIGHT', 215, 124, '#fff')}${drawTitle('3-on-3', 400, 205, '#c8f07a')}
    <g transform="translate(400 675) rotate(22)" stroke="#2b1204" stroke-width="10" fill="none">
      <circle r="205" fill="#f47b20"/><path d="M0-205V205M-205 0H205M-145-145Q-25 0-145 145M145-145Q25 0 145 145"/>
    </g>
    ${drawCaption('Bring a team or join one', 940, '#fff')}`;
}

function drawSilentDiscoFlyer(): string {
  const tileColors = ['#ffffff', '#ffb3e2', '#9be8ff', '#d6c2ff', '#ff7ac6'];
  const drawTile = (index: number): string =>
    `<rect x="${211 + (index % 9) * 42}" y="${191 + Math.floor(index / 9) * 42}" width="38" height="38" fill="${tileColors[(index * index + Math.floor(index / 4)) % 5]}"/>`;
  return `${drawGradientBackground('#ff3d9a', '#3a0f8a')}
    ${repeatShape(10, (index) => `<path d="M400 380 340 1400H460Z" fill="#fff" opacity="0.1" transform="rotate(${index * 36 + 18} 400 380)"/>`)}
    <clipPath id="ball"><circle cx="400" cy="380" r="185"/></clipPath>
    <circle cx="400" cy="380" r="185" fill="#3a0f8a"/><g clip-path="url(#ball)">${repeatShape(81, drawTile)}</g>
    <path d="M175 380a225 235 0 0 1 450 0" fill="none" stroke="#17063b" stroke-width="34"/>
    <rect x="135" y="320" width="90" height="170" rx="42" fill="#17063b"/><rect x="575" y="320" width="90" height="170" rx="42" fill="#17063b"/>
    ${drawTitle('Silent', 725, 160, '#fff')}${drawTitle('Disco', 865, 160, '#ffe14d')}
    ${drawCaption('Three DJs · three channels', 955, '#fff')}`;
}

function drawStargazingFlyer(): string {
  return `${drawGradientBackground('#06122b', '#14607a')}${drawStars(110, 0, 800)}
    <circle cx="540" cy="500" r="88" fill="#f6c98a"/>
    <path d="M455 478c-150 62 10 106 155 56s140-126-5-92" fill="none" stroke="#fff1d6" stroke-width="14" stroke-linecap="round"/>
    ${drawTitle('Saturn,', 225, 140, '#fff')}${drawTitle('up close', 350, 140, '#f6c98a')}
    <g fill="#040b1c"><path d="M0 870q260-110 800 10v120H0z"/>
      <path d="M235 720 175 860M235 720l60 140M235 720v130" stroke="#040b1c" stroke-width="12"/>
      <path d="M120 690h80v-12h110v-10h60v72h-60v-10H200v-12h-80z" transform="rotate(-32 235 705)"/></g>
    ${drawCaption('Telescopes and cocoa', 955, '#9be8dc')}`;
}

/** Each function returns the content of one flyer's `<svg>` element. */
export const FLYERS = {
  jazz: drawJazzFlyer,
  tacos: drawTacosFlyer,
  'robot-sumo': drawRobotSumoFlyer,
  'lawn-movie': drawLawnMovieFlyer,
  dumplings: drawDumplingsFlyer,
  basketball: drawBasketballFlyer,
  'silent-disco': drawSilentDiscoFlyer,
  stargazing: drawStargazingFlyer,
};

export type FlyerName = keyof typeof FLYERS;
export const FLYER_NAMES = Object.keys(FLYERS) as FlyerName[];
