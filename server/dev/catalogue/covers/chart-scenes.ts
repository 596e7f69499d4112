import { drawBird, drawGlow, getNoise, repeatShape } from './shapes.js';

function drawMusicNote(x: number, y: number, angle: number, color: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle})" fill="${color}">
    <ellipse rx="10" ry="8"/><path d="M6 0v-38q18 4 18 20-6-9-14-10V0Z"/></g>`;
}

function drawSingingCat(x: number, y: number, angle: number, color: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle})">
    <path d="M-62 190q-6-110 22-150h80q28 40 22 150Z" fill="${color}"/>
    <path d="M-62-14l-2-66 48 32h32l48-32-2 66Z" fill="${color}" stroke="${color}" stroke-width="8" stroke-linejoin="round"/>
    <ellipse rx="74" ry="58" fill="${color}"/><path d="M-54-38v-26l20 14ZM54-38v-26l-20 14Z" fill="#f58b8b"/>
    <circle cx="-46" cy="12" r="10" fill="#f58b8b"/><circle cx="46" cy="12" r="10" fill="#f58b8b"/>
    <path d="M-42-8q11-14 22 0M20-8q11-14 22 0" fill="none" stroke="#33262b" stroke-width="5" stroke-linecap="round"/>
    <path d="M-62 8l-26-5M-62 18l-25 5M62 8l26-5M62 18l25 5" stroke="#33262b" stroke-width="2" stroke-linecap="round"/>
    <path d="M-6 2h12l-6 7Z" fill="#33262b"/><ellipse cy="28" rx="12" ry="15" fill="#6d1f2c"/>
    <ellipse cy="36" rx="8" ry="6" fill="#f58b8b"/>
    <path d="M-42 52q42 22 84 0l2 12q-44 22-88 0Z" fill="#d03126"/><circle cy="78" r="9" fill="#ffd447"/></g>`;
}

export function drawSingingCats(): string {
  return `${repeatShape(12, (index) => `<path transform="translate(200 300) rotate(${index * 30})" d="M0 0l-50-400h100Z" fill="#fff" opacity=".08"/>`)}
    ${drawSingingCat(286, 268, 9, '#fff4e2')}${drawSingingCat(122, 262, -9, '#ffb340')}
    ${drawMusicNote(196, 172, 8, '#ffe270')}${drawMusicNote(28, 168, -14, '#ffc4c4')}${drawMusicNote(352, 166, 14, '#ffe270')}`;
}

export function drawSeasideBicycle(): string {
  return `${drawGlow(330, 170, 100, '#fffbe0')}
    <circle cx="330" cy="170" r="30" fill="#fff3b0"/>
    <path d="M-10 214a30 30 0 0 1 30-36 38 38 0 0 1 72-8 26 26 0 0 1 38 22 18 18 0 0 1 24 22Z" fill="#fff"/>
    <rect y="212" width="400" height="120" fill="#0f6fbd"/>
    <path d="M0 250q50-10 100 0t100 0 100 0 100 0v90H0Z" fill="#17a5cf"/>
    <path d="M0 290q60-14 130-2t140-4 130 0v70H0Z" fill="#63d8d6"/>
    ${repeatShape(18, (index) => `<rect x="${getNoise(index, 1) * 390}" y="${218 + getNoise(index, 2) * 70}" width="${8 + getNoise(index, 3) * 16}" height="2" rx="1" fill="#fff" opacity=".6"/>`)}
    <path d="M-10 326q80-20 160-6t260-12v102H-10Z" fill="#ffe1a1" stroke="#fff" stroke-width="7"/>
    <ellipse cx="236" cy="368" rx="124" ry="7" fill="#e2b46a"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      ${repeatShape(
        2,
        (wheelIndex) => `<g transform="translate(${166 + wheelIndex * 140} 320)" stroke="#173553">
        <circle r="44" stroke-width="6"/>
        ${repeatShape(6, (index) => `<path transform="rotate(${index * 30})" d="M-42 0h84"/>`)}</g>`,
      )}
      <path d="M166 320l40-66h82l-62 66ZM226 320l-25-80M306 320l-24-90" stroke="#ee4b2f" stroke-width="7"/>
      <path d="M188 238h28M282 230q-2-12-22-8M226 320l10 16h10" stroke="#173553" stroke-width="7"/>
    </g>
    ${repeatShape(4, (index) => `<circle cx="${300 + index * 10}" cy="${231 - (index % 2) * 7}" r="7" fill="${index % 2 ? '#ffd447' : '#ff8fa3'}"/>`)}
    <path d="M292 236h46l-7 28h-32Z" fill="#c98a3c"/>
    ${drawBird(205, 150, 1.3, '#fff')}${drawBird(244, 132, 0.9, '#fff')}`;
}

export function drawMirrorBall(): string {
  const facetColors = ['#fff', '#ffd1ec', '#b9a4ff', '#8be9f5', '#ff9ed2', '#e6dcff'];
  const getFacetPoint = (column: number, row: number): string => {
    const latitude = (row / 10 - 0.5) * Math.PI;
    return `${200 + 84 * Math.cos(latitude) * Math.sin((column / 10 - 0.5) * Math.PI)},${124 + 84 * Math.sin(latitude)}`;
  };
  const facets = repeatShape(100, (index) => {
    const [column, row] = [index % 10, Math.floor(index / 10)];
    const points = [
      getFacetPoint(column, row),
      getFacetPoint(column + 1, row),
      getFacetPoint(column + 1, row + 1),
      getFacetPoint(column, row + 1),
    ];
    const color = facetColors[Math.floor(getNoise(index, 4) * facetColors.length)];
    return `<polygon points="${points.join(' ')}" fill="${color}" stroke="#7a2a9c" stroke-width="1.2"/>`;
  });
  return `${repeatShape(10, (index) => `<path transform="translate(200 124) rotate(${index * 36 + 18})" d="M0 0l-44 420h88Z" fill="#ffb3e6" opacity=".14"/>`)}
    ${drawGlow(200, 124, 160, '#ff9ed2')}<path d="M200 0v42" stroke="#ffd1ec" stroke-width="3"/>${facets}
    ${repeatShape(26, (index) => `<path transform="translate(${getNoise(index, 6) * 400} ${getNoise(index, 7) * 400}) scale(${0.3 + getNoise(index, 8) * 0.7})" d="M0-12Q1-1 12 0Q1 1 0 12Q-1 1-12 0Q-1-1 0-12Z" fill="#ffe98a"/>`)}
    <g transform="rotate(-6 200 280)"><rect x="-20" y="236" width="440" height="92" fill="#ffe14d"/></g>`;
}
