import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

import type { Score } from '../scores/score.js';
import { renderBacking } from './backing.js';
import { SAMPLE_RATE } from './envelope.js';
import { getDurationSeconds } from './timeline.js';
import { renderVocal } from './vocal.js';

// The vocal is well above the backing, because a learner has to make out every syllable.
const VOCAL_LUFS = -16.5;
const BACKING_LUFS = -21.5;
const PEAK_LIMIT = 0.79;
const FADE_OUT_SECONDS = 2;

function measureLoudness(audioPath: string): number {
  const { stderr } = spawnSync(
    'ffmpeg',
    ['-i', audioPath, '-af', 'ebur128=framelog=verbose', '-f', 'null', '-'],
    {
      encoding: 'utf8',
    },
  );
  const loudness = /I:\s+(-?[\d.]+) LUFS/.exec(stderr)?.[1];
  if (!loudness) throw new Error(`ffmpeg reported no loudness for audioPath "${audioPath}": ${stderr}`);
  return Number(loudness);
}

function writeVocalWithReverb(samples: Float32Array, outputPath: string): void {
  const inputOptions = ['-t', 'f32', '-r', String(SAMPLE_RATE), '-c', '1', '-'];
  // Reverb: reverberance 55%, damping 55%, room scale 85%, stereo depth 100%, pre-delay 25 ms, wet gain -4 dB.
  const effects = 'highpass 110 treble 5 2800 channels 2 reverb 55 55 85 100 25 -4'.split(' ');
  execFileSync('sox', [...inputOptions, outputPath, ...effects], { input: samples });
}

/** Renders the song to AAC in M4A. Stems and resynthesized syllables stay in `cacheDirectory`. */
export function renderAudio(score: Score, outputPath: string, cacheDirectory: string): void {
  const vocalPath = path.join(cacheDirectory, `${score.slug}-vocal.wav`);
  const backingPath = path.join(cacheDirectory, `${score.slug}-backing.wav`);
  writeVocalWithReverb(renderVocal(score, cacheDirectory), vocalPath);
  renderBacking(score, backingPath);

  const durationSeconds = getDurationSeconds(score);
  const filterGraph = [
    `[0]volume=${VOCAL_LUFS - measureLoudness(vocalPath)}dB[vocal];`,
    `[1]volume=${BACKING_LUFS - measureLoudness(backingPath)}dB[backing];`,
    '[vocal][backing]amix=normalize=0:duration=first,',
    `alimiter=limit=${PEAK_LIMIT}:level=false:latency=true,`,
    `afade=type=out:start_time=${durationSeconds - FADE_OUT_SECONDS}:duration=${FADE_OUT_SECONDS}`,
  ].join('');
  execFileSync('ffmpeg', [
    ...['-y', '-v', 'error', '-i', vocalPath, '-i', backingPath, '-filter_complex', filterGraph],
    ...['-c:a', 'aac', '-b:a', '88k', '-movflags', '+faststart', '-fflags', '+bitexact', outputPath],
  ]);
}
