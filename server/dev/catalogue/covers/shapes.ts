/** Scenes are SVG fragments drawn on a square of this many user units. */
export const CANVAS_SIZE = 400;

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Returns a repeatable pseudorandom number in [0, 1), so that a cover is the same on every render. */
export function getNoise(index: number, seed: number): number {
  return Math.abs(Math.sin(index * 127.1 + seed * 311.7) * 43758.5453) % 1;
}

export function drawBackground(topColor: string, bottomColor: string): string {
  return `<linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="400" height="400" fill="url(#background)"/>`;
}

export function drawGlow(x: number, y: number, radius: number, color: string): string {
  const id = `glow-${x}-${y}`;
  return `<radialGradient id="${id}">
      <stop stop-color="${color}" stop-opacity=".65"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`;
}

export function drawStars(count: number, maxY: number): string {
  return repeatShape(
    count,
    (index) => `<circle cx="${getNoise(index, 1) * 400}" cy="${getNoise(index, 2) * maxY}"
      r="${0.4 + getNoise(index, 3)}" fill="#fff" opacity="${0.25 + getNoise(index, 4) * 0.5}"/>`,
  );
}

export function drawRain(color: string): string {
  return repeatShape(
    80,
    (index) => `<path d="M${getNoise(index, 5) * 410} ${getNoise(index, 6) * 390}l-4 16"
      stroke="${color}" stroke-width=".8" stroke-linecap="round" opacity=".35"/>`,
  );
}

export function drawBird(x: number, y: number, scale: number, color: string): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="${color}"
    d="M-12-4Q-4-7 0 0Q5-8 13-6Q5-4 0 3Q-4-3-12-4Z"/>`;
}
