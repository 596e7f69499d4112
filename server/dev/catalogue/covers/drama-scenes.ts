import { drawBird, drawGlow, drawRain, drawStars, getNoise, repeatShape } from './shapes.js';

function drawCanalHouse(x: number, top: number): string {
  return `<g transform="translate(${x} ${top})">
    <path d="M0 22h18V0h40v22h18v130H0Z" fill="#f7f8f2"/><path d="M58 22h18v130H58Z" fill="#dde4de"/>
    <path d="M10-7q28 7 56 0l-5 10H15ZM-8 16q13 5 26 3v7H-3ZM84 16q-13 5-26 3v7h21Z" fill="#33454a"/>
    <path d="M32 30h12v16H32ZM14 66h10v16H14Z" fill="#4f6568"/></g>`;
}

export function drawUmbrellaOnBridge(): string {
  const bridge = `<path d="M-10 312Q90 290 130 256q70-34 140 0 40 34 140 56v12H262a62 62 0 0 0-124 0H-10Z" fill="#47615f"/>`;
  return `<path d="M0 190Q50 90 110 150T230 130T400 150V330H0Z" fill="#a9c9bd" opacity=".7"/>
    ${drawCanalHouse(-14, 168)}${drawCanalHouse(52, 196)}${drawCanalHouse(280, 232)}${drawCanalHouse(344, 246)}
    <rect y="324" width="400" height="76" fill="#6ba197"/>
    <g transform="translate(0 648) scale(1 -1)" opacity=".35">${bridge}</g>${bridge}
    <path d="M-10 296Q90 274 130 240q70-34 140 0 40 34 140 56" fill="none" stroke="#47615f" stroke-width="4"/>
    ${repeatShape(6, (index) => `<rect x="${128 + index * 28}" y="${218 + (index - 2.5) ** 2 * 2.7}" width="4" height="26" fill="#47615f"/>`)}
    <circle cx="196" cy="166" r="9" fill="#1f2e33"/><path d="M190 174h13q8 30 12 66h-38q8-36 13-66Z" fill="#1f2e33"/>
    <g transform="translate(196 150) rotate(-16)">
      <path d="M0-46v92" stroke="#1f2e33" stroke-width="2.5"/>
      <path d="M-70 0Q-44-36 0-40 44-36 70 0 0 14-70 0Z" fill="#d5281e"/>
      ${repeatShape(7, (index) => `<path d="M0-40Q${(index - 3) * 12} -26 ${(index - 3) * 19} 5" fill="none" stroke="#8f1410"/>`)}
    </g>
    ${repeatShape(9, (index) => `<ellipse cx="${getNoise(index, 3) * 400}" cy="${338 + getNoise(index, 9) * 56}" rx="17" ry="3" fill="none" stroke="#fff" opacity=".5"/>`)}
    ${drawRain('#47615f')}`;
}

function drawRoof(y: number, halfWidth: number): string {
  return `<path transform="translate(246 ${y})" fill="#1d070d"
    d="M${-halfWidth} 14q30 4 44-20h${2 * halfWidth - 88}q14 24 44 20q-6 14-26 14h${52 - 2 * halfWidth}q-20 0-26-14Z"/>`;
}

export function drawMoonlitGate(): string {
  return `${drawStars(30, 200)}${drawGlow(246, 150, 190, '#ffb45c')}
    <circle cx="246" cy="150" r="108" fill="#ffd98c"/>
    <path d="M290 92h96a6 6 0 0 1 0 12h-96a6 6 0 0 1 0-12Zm40 20h80v10h-80a5 5 0 0 1 0-10Z" fill="#d9673f" opacity=".8"/>
    ${drawBird(196, 100, 1, '#5a1418')}${drawBird(224, 82, 0.7, '#5a1418')}
    <path d="M200 180h92v50h-92ZM176 240h140v62H176Z" fill="#4b0f14"/>
    ${repeatShape(5, (index) => `<rect x="${208 + index * 16}" y="200" width="11" height="16" fill="#ffb347"/>`)}
    ${repeatShape(7, (index) => `<rect x="${185 + index * 18}" y="260" width="13" height="26" fill="#ffb347"/>`)}
    ${drawRoof(166, 80)}${drawRoof(226, 108)}
    ${repeatShape(17, (index) => `<rect x="${index * 25 - 4}" y="292" width="16" height="14" fill="#26080f"/>`)}
    <rect y="304" width="400" height="96" fill="#26080f"/>${drawGlow(246, 380, 80, '#e8622c')}
    <path d="M220 400v-40a26 26 0 0 1 52 0v40Z" fill="#ffb347"/>
    ${repeatShape(
      2,
      (index) => `<g transform="translate(${192 + index * 108} 344)">
      <path d="M0-20v40" stroke="#ffb347"/><ellipse rx="11" ry="10" fill="#f0442c"/></g>`,
    )}`;
}

export function drawSummitAtDawn(): string {
  return `${drawStars(70, 220)}
    ${drawGlow(150, 290, 260, '#ff9e6b')}${drawGlow(150, 280, 120, '#ffe9a8')}
    ${repeatShape(9, (index) => `<path transform="translate(150 280) rotate(${index * 20 - 80})" d="M0 0l-14-330h28Z" fill="#ffe9a8" opacity=".07"/>`)}
    <circle cx="150" cy="280" r="40" fill="#fff1c2"/>
    <path d="M0 268l36-22 52 42 34-8 44 12 60-38 50 26 66-34 58 30v124H0Z" fill="#6b6692"/>
    <path d="M0 320l60-30 70 36 60-22 90 30 120-40v106H0Z" fill="#33416f"/>
    <path d="M40 400l90-62 30-6 56-78 14-18 22-2 22 40 30 16 96 92v18Z" fill="#0a1530"/>
    <path d="M230 236l-14 18-56 78-30 6-50 35 62-26 28-6 40-50 12-26Z" fill="#f2a57a" opacity=".55"/>
    <g fill="#0a1530"><circle cx="240" cy="186" r="6"/>
      <path d="M235 193h10l3 22 2 22h-5l-5-19-4 19h-5l2-24Z"/></g>
    <path d="M238 192q16-8 26-1t22-4q-8 14-22 11t-26-2Z" fill="#f0442c"/>
    ${drawBird(120, 170, 1.1, '#0a1530')}${drawBird(88, 190, 0.7, '#0a1530')}`;
}
