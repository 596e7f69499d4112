import { drawBird, drawGlow, drawRain, drawStars, getNoise, repeatShape } from './shapes.js';

function drawBuilding(x: number, top: number, width: number, color: string): string {
  const columnCount = Math.floor((width - 6) / 11);
  const windows = repeatShape(columnCount * 12, (index) => {
    const windowX = x + 7 + (index % columnCount) * 11;
    const windowY = top + 10 + Math.floor(index / columnCount) * 15;
    const opacity = getNoise(index, x) > 0.68 ? 0.85 : 0.07;
    return `<rect x="${windowX}" y="${windowY}" width="5" height="7" fill="#ffd58a" opacity="${opacity}"/>`;
  });
  return `<rect x="${x}" y="${top}" width="${width}" height="240" fill="${color}"/>${windows}`;
}

export function drawRainyCity(): string {
  return `${drawStars(40, 170)}
    ${drawGlow(275, 105, 130, '#ffd9c0')}<circle cx="275" cy="105" r="44" fill="#ffeccb"/>
    <path d="M205 126h80a7 7 0 0 1 0 14h-80a7 7 0 0 1 0-14Zm100-22h56a5 5 0 0 1 0 10h-56a5 5 0 0 1 0-10Z" fill="#7a5ca6" opacity=".85"/>
    ${repeatShape(12, (index) => `<rect x="${index * 35}" y="${265 - index * 5 - getNoise(index, 7) * 45}" width="31" height="220" fill="#54408c"/>`)}
    ${repeatShape(8, (index) => drawBuilding(index * 52 - 6, 300 - index * 7 - getNoise(index, 9) * 40, 47, '#28215c'))}
    ${drawRain('#dcd6ff')}
    <rect y="352" width="400" height="48" fill="#120f30"/>${drawGlow(290, 325, 75, '#ffb866')}
    <path d="M322 322c24-4 22 22-4 20" fill="none" stroke="#ffe9c9" stroke-width="5"/>
    <path d="M262 312h62c0 26-10 38-31 38s-31-12-31-38Z" fill="#ffe9c9"/>
    <ellipse cx="293" cy="312" rx="31" ry="5" fill="#b4552e"/><ellipse cx="293" cy="352" rx="42" ry="4" fill="#f0cfa4"/>
    <path d="M285 300c-10-12 10-18 0-32M301 300c-10-12 10-18 0-32" fill="none" stroke="#fff" stroke-width="3" stroke-linecap="round" opacity=".7"/>`;
}

export function drawNoodleBowl(): string {
  return `${repeatShape(9, (index) => `<path d="M${index * 50} 0v300M0 ${index * 50}h400" stroke="#fff" opacity=".3" stroke-width="2"/>`)}
    <rect y="300" width="400" height="100" fill="#b8432c"/>
    ${repeatShape(
      10,
      (index) => `<path d="M${index * 44} 300v100" stroke="#fbe0bd" stroke-width="20" opacity=".16"/>
      <path d="M0 ${320 + index * 36}h400" stroke="#fbe0bd" stroke-width="16" opacity=".16"/>`,
    )}
    <ellipse cx="204" cy="362" rx="96" ry="11" fill="#5e1a10" opacity=".45"/>
    <rect x="160" y="340" width="80" height="22" rx="5" fill="#d8deea"/>
    <path d="M72 232c4 72 60 118 128 118s124-46 128-118Z" fill="#fffaf0"/>
    <path d="M82 270q118 52 236 0M90 285q110 50 220 0" fill="none" stroke="#27508f" stroke-width="4"/>
    ${repeatShape(5, (index) => `<circle cx="${144 + index * 28}" cy="${327 - (index - 2) ** 2 * 1.8}" r="4" fill="#27508f"/>`)}
    <ellipse cx="200" cy="232" rx="128" ry="38" fill="#fff" stroke="#27508f" stroke-width="3"/>
    <ellipse cx="200" cy="235" rx="116" ry="30" fill="#cf7f30"/>
    ${repeatShape(6, (index) => `<ellipse cx="215" cy="235" rx="${22 + index * 11}" ry="${4 + index * 4}" fill="none" stroke="#ffe3a0" stroke-width="3"/>`)}
    <ellipse cx="138" cy="231" rx="32" ry="16" fill="#fff"/><ellipse cx="140" cy="229" rx="14" ry="9" fill="#f7a21b"/>
    ${repeatShape(12, (index) => `<ellipse cx="${175 + getNoise(index, 3) * 120}" cy="${222 + getNoise(index, 8) * 28}" rx="5" ry="3" fill="#4c8a3c"/>`)}
    <path d="M186 150L392 112M190 160L396 138" stroke="#6d2c16" stroke-width="6" stroke-linecap="round"/>
    ${repeatShape(5, (index) => `<path d="M${208 + index * 8} ${143 - index * 1.5}c10 26-10 56 0 92" fill="none" stroke="#ffedb8" stroke-width="5.5" stroke-linecap="round"/>`)}
    <path d="M118 190c-18-22 18-34 0-60M152 182c-18-22 18-34 0-60" fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round" opacity=".75"/>`;
}

function drawWillowBranch(index: number): string {
  const leafCount = 7 + Math.round(getNoise(index, 2) * 7 + index);
  const leaves = repeatShape(
    leafCount,
    (leafIndex) =>
      `<path transform="translate(0 ${leafIndex * 10}) rotate(${leafIndex % 2 ? 26 : -26})" d="M0 0q5 9 0 20q-5-11 0-20"/>`,
  );
  return `<g transform="translate(${292 + index * 20} -8) rotate(7)" fill="#23483d">
    <rect width="1" height="${leafCount * 10}"/>${leaves}</g>`;
}

export function drawPavilionAtSunset(): string {
  return `${drawGlow(205, 190, 150, '#fff3cf')}
    <circle cx="205" cy="190" r="56" fill="#e2452f"/>
    <path d="M0 226Q50 170 104 208T220 222T330 196T400 206V400H0Z" fill="#d98d78"/>
    <path d="M0 250Q60 216 130 248T270 240T400 236V400H0Z" fill="#8f8674"/>
    <path d="M0 276Q90 256 190 282T400 270V400H0Z" fill="#4f7a5e"/>
    <path d="M150 276c50 16-40 34-14 62s70 36 70 62H100c10-30-30-46-6-72s80-38 56-52Z" fill="#f1cf9b"/>
    <path d="M196 400q30-82 110-84t94 14v70Z" fill="#23483d"/>
    <g fill="#17302b">
      <path d="M310 208q14 34 62 34-8 14-24 14h-76q-16 0-24-14 48 0 62-34Z"/><circle cx="310" cy="207" r="4"/>
      <path d="M277 254h5v60h-5ZM338 254h5v60h-5ZM298 254h3v60h-3ZM319 254h3v60h-3ZM277 296h66v3h-66ZM266 312h88v9h-88Z"/>
      <circle cx="126" cy="296" r="4"/><path d="M123 300h6l5 24h-16ZM117 294l9-6 9 6Z"/>
    </g>
    ${repeatShape(6, drawWillowBranch)}
    ${repeatShape(4, (index) => drawBird(150 + index * 26, 104 - index * 14 + (index % 2) * 12, 0.8, '#6b3428'))}`;
}
