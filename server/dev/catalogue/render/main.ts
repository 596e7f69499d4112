import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { renderCover } from '../covers/render-cover.js';
import { scores } from '../scores/index.js';
import type { Score } from '../scores/score.js';
import { renderAudio } from './audio.js';
import { buildSongMetadata, formatLrc } from './song-files.js';

const SONGS_DIRECTORY = fileURLToPath(new URL('../songs', import.meta.url));
const CACHE_DIRECTORY = fileURLToPath(new URL('../../../.local/catalogue-cache', import.meta.url));

function findScore(slug: string): Score {
  const score = scores.find((candidate) => candidate.slug === slug);
  if (!score) {
    throw new RangeError(`slug "${slug}" is not one of ${scores.map((known) => known.slug).join(', ')}`);
  }
  return score;
}

const { values: options, positionals: slugs } = parseArgs({
  allowPositionals: true,
  options: { 'skip-audio': { type: 'boolean' } },
});

mkdirSync(CACHE_DIRECTORY, { recursive: true });
for (const score of slugs.length > 0 ? slugs.map(findScore) : scores) {
  const songDirectory = path.join(SONGS_DIRECTORY, score.slug);
  mkdirSync(songDirectory, { recursive: true });
  writeFileSync(path.join(songDirectory, 'lyrics.lrc'), formatLrc(score));
  writeFileSync(
    path.join(songDirectory, 'song.json'),
    `${JSON.stringify(buildSongMetadata(score), null, 2)}\n`,
  );
  await renderCover(score, path.join(songDirectory, 'cover.jpg'));
  if (!options['skip-audio']) renderAudio(score, path.join(songDirectory, 'audio.m4a'), CACHE_DIRECTORY);
  console.log(`Rendered ${score.slug}`);
}
