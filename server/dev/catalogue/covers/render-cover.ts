import sharp from 'sharp';

import type { Score } from '../scores/score.js';
import { drawNoodleBowl, drawPavilionAtSunset, drawRainyCity } from './ballad-scenes.js';
import { drawMirrorBall, drawSeasideBicycle, drawSingingCats } from './chart-scenes.js';
import { drawMoonlitGate, drawSummitAtDawn, drawUmbrellaOnBridge } from './drama-scenes.js';
import { drawTitle, type TitleStyle } from './lettering.js';
import { CANVAS_SIZE, drawBackground } from './shapes.js';

const COVER_PIXELS = 1000;

interface Cover {
  gradient: [topColor: string, bottomColor: string];
  drawScene: () => string;
  titleStyle: TitleStyle;
}

const COVERS_BY_SLUG: Record<string, Cover> = {
  'waiting-for-you': {
    gradient: ['#1b1c52', '#b0609f'],
    drawScene: drawRainyCity,
    titleStyle: { x: 56, size: 52, color: '#fff' },
  },
  'moms-kitchen': {
    gradient: ['#f9e3bd', '#f0bd7e'],
    drawScene: drawNoodleBowl,
    titleStyle: { y: 84, size: 60, color: '#7c2a17' },
  },
  farewell: {
    gradient: ['#fbe2b4', '#e8604c'],
    drawScene: drawPavilionAtSunset,
    titleStyle: { x: 66, size: 72, color: '#4a2019' },
  },
  'sing-together': {
    gradient: ['#0f9d8f', '#0b7f7c'],
    drawScene: drawSingingCats,
    titleStyle: { y: 96, size: 76, color: '#fff' },
  },
  'cycling-to-the-sea': {
    gradient: ['#1479d6', '#c9f3ff'],
    drawScene: drawSeasideBicycle,
    titleStyle: { y: 88, size: 64, color: '#fff' },
  },
  'no-overtime': {
    gradient: ['#3b0f78', '#e3267f'],
    drawScene: drawMirrorBall,
    titleStyle: { y: 307, size: 68, color: '#3b0f78', transform: 'rotate(-6 200 280)' },
  },
  'the-red-umbrella': {
    gradient: ['#e3eee4', '#7fb0a5'],
    drawScene: drawUmbrellaOnBridge,
    titleStyle: { x: 346, size: 47, color: '#1f2e33' },
  },
  'moon-over-changan': {
    gradient: ['#3c0a18', '#c43a2a'],
    drawScene: drawMoonlitGate,
    titleStyle: { x: 62, size: 66, color: '#ffe9bd' },
  },
  'before-daybreak': {
    gradient: ['#061634', '#2f7fa6'],
    drawScene: drawSummitAtDawn,
    titleStyle: { x: 346, size: 50, color: '#fff' },
  },
};

export async function renderCover(score: Score, outputPath: string): Promise<void> {
  const cover = COVERS_BY_SLUG[score.slug];
  if (!cover) throw new RangeError(`COVERS_BY_SLUG has no cover for slug "${score.slug}"`);
  const layers = [
    drawBackground(...cover.gradient),
    cover.drawScene(),
    drawTitle(score.titleHanzi, cover.titleStyle),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${COVER_PIXELS}" height="${COVER_PIXELS}"
    viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${layers.join('')}</svg>`;
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4', mozjpeg: true })
    .toFile(outputPath);
}
