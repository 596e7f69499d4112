interface TitleFont {
  size: number;
  color: string;
}

/** A serif column at `x`, or a sans-serif headline on the baseline `y` with an optional SVG `transform`. */
export type TitleStyle = TitleFont & ({ x: number } | { y: number; transform?: string });

function drawColumn(title: string, x: number, { size, color }: TitleFont): string {
  const drawCharacter = (hanzi: string, index: number): string =>
    `<text x="${x}" y="${22 + size * 1.06 * (index + 0.85)}" font-size="${size}" fill="${color}"
      font-family="Noto Serif CJK SC" font-weight="700" text-anchor="middle">${hanzi}</text>`;
  return [...title].map(drawCharacter).join('');
}

export function drawTitle(title: string, style: TitleStyle): string {
  if ('x' in style) return drawColumn(title, style.x, style);
  const { y, size, color, transform = 'scale(1)' } = style;
  return `<text x="200" y="${y}" transform="${transform}" font-size="${size}" fill="${color}"
    font-family="Noto Sans CJK SC" font-weight="700" text-anchor="middle">${title}</text>`;
}
