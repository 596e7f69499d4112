import sharp from 'sharp';

import type { Score } from '../scores/score.js';
import { drawNoodleBowl, drawPavilionAtSunset, drawRainyCity } from './ballad-scenes.js';
import { drawMirrorBall, drawSeasideBicycle, drawSingingCats } from './chart-scenes.js';
import { drawMoonlitGate, drawSummitAtDawn, drawUmbrellaOnBridge } from './drama-scenes.js';
import { CANVAS_SIZE } from './shapes.js';

const COVER_PIXELS = 1000;

const SCENES_BY_SLUG: Record<string, (title: string) => string> = {
  'waiting-for-you': drawRainyCity,
  'moms-kitchen': drawNoodleBowl,
  farewell: drawPavilionAtSunset,
  'sing-together': drawSingingCats,
  'cycling-to-the-sea': drawSeasideBicycle,
  'no-overtime': drawMirrorBall,
  'the-red-umbrella': drawUmbrellaOnBridge,
  'moon-over-changan': drawMoonlitGate,
  'before-daybreak': drawSummitAtDawn,
};

export async function renderCover(score: Score, outputPath: string): Promise<void> {
  const drawScene = SCENES_BY_SLUG[score.slug];
  if (!drawScene) throw new RangeError(`SCENES_BY_SLUG has no scene for slug "${score.slug}"`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${COVER_PIXELS}" height="${COVER_PIXELS}"
    viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${drawScene(score.titleHanzi)}</svg>`;
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4', mozjpeg: true })
    .toFile(outputPath);
}
