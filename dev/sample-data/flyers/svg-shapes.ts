export const FLYER_WIDTH = 800;
export const FLYER_HEIGHT = 1000;

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function drawBackground(fill: string): string {
  return `<rect width="${FLYER_WIDTH}" height="${FLYER_HEIGHT}" fill="${fill}"/>`;
}

export function drawGradientBackground(topColor: string, bottomColor: string): string {
  return `<linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>${drawBackground('url(#background)')}`;
}

export function drawTitle(text: string, y: number, fontSize: number, fill: string): string {
  return `<text x="${FLYER_WIDTH / 2}" y="${y}" text-anchor="middle" fill="${fill}" letter-spacing="-3"
    font-family="Bricolage Grotesque" font-weight="700" font-size="${fontSize}">${text}</text>`;
}

export function drawCaption(text: string, y: number, fill: string): string {
  return `<text x="${FLYER_WIDTH / 2}" y="${y}" text-anchor="middle" fill="${fill}" letter-spacing="5"
    font-family="Figtree" font-weight="700" font-size="27">${text.toUpperCase()}</text>`;
}

/** Scatters stars between `top` and `bottom`. Co-prime steps keep them off a visible grid. */
export function drawStars(count: number, top: number, bottom: number): string {
  return repeatShape(count, (index) => {
    const x = (index * index * 37 + index * 211) % FLYER_WIDTH;
    const y = top + ((index * index * 13 + index * 97) % (bottom - top));
    return `<circle cx="${x}" cy="${y}" r="${1.5 + (index % 3)}" fill="#fff" opacity="0.75"/>`;
  });
}
