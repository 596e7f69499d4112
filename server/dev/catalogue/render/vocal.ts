import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Score } from '../scores/score.js';
import { blendCoda, levelSyllable, SAMPLE_RATE } from './envelope.js';
import { buildPitchContour, CONTOUR_STEP_SECONDS } from './pitch-contour.js';
import { buildTimeline, CONSONANT_SECONDS, getDurationSeconds, type SungSyllable } from './timeline.js';
import { getCoda, writeSpokenSyllable } from './voice-bank.js';
import { convertToZhuyin } from './zhuyin.js';

const SCRIPT_PATH = fileURLToPath(new URL('sing-syllable.praat', import.meta.url));
const LEGATO_OVERLAP_SECONDS = 0.015;
const STOP_CLOSURE_SECONDS = 0.04;

/** A vowel ends early enough to leave room for the next syllable's consonant. */
function getVoicedSeconds(syllable: SungSyllable, next: SungSyllable | undefined): number {
  const noteSeconds = syllable.endSeconds - syllable.beatSeconds;
  if (next?.beatSeconds !== syllable.endSeconds) return noteSeconds;
  if (/^[bdg]/.test(next.pinyin)) return noteSeconds - STOP_CLOSURE_SECONDS;
  if (/^[ptkfhjqxzcs]/.test(next.pinyin)) return noteSeconds - CONSONANT_SECONDS + LEGATO_OVERLAP_SECONDS;
  return noteSeconds + LEGATO_OVERLAP_SECONDS;
}

function resynthesize(
  zhuyin: string,
  voicedSeconds: number,
  contour: number[],
  cacheDirectory: string,
): Float32Array {
  const wavPath = path.join(cacheDirectory, 'spoken.wav');
  writeSpokenSyllable(zhuyin, wavPath);
  const parameters = [
    String(CONSONANT_SECONDS),
    voicedSeconds.toFixed(3),
    String(CONTOUR_STEP_SECONDS),
    contour.map((frequency) => frequency.toFixed(1)).join(' '),
  ];
  const cacheKey = createHash('sha256')
    .update(readFileSync(SCRIPT_PATH))
    .update(readFileSync(wavPath))
    .update(parameters.join())
    .digest('hex');
  const outputPath = path.join(cacheDirectory, `${cacheKey}.raw`);
  if (!existsSync(outputPath)) {
    execFileSync('praat', ['--run', SCRIPT_PATH, wavPath, outputPath, ...parameters]);
  }
  const bytes = readFileSync(outputPath);
  return Float32Array.from(
    { length: bytes.length / 2 },
    (_, index) => bytes.readInt16LE(index * 2) / 2 ** 15,
  );
}

function singSyllable(
  pinyin: string,
  voicedSeconds: number,
  contour: number[],
  cacheDirectory: string,
): Float32Array {
  const zhuyin = convertToZhuyin(pinyin);
  const coda = getCoda(zhuyin);
  const samples = levelSyllable(resynthesize(zhuyin, voicedSeconds, contour, cacheDirectory));
  if (!coda) return samples;
  return blendCoda(samples, levelSyllable(resynthesize(coda, voicedSeconds, contour, cacheDirectory)));
}

/** Returns the dry guide vocal as mono samples. */
export function renderVocal(score: Score, cacheDirectory: string): Float32Array {
  const vocal = new Float32Array(Math.ceil(getDurationSeconds(score) * SAMPLE_RATE));
  for (const { syllables } of buildTimeline(score)) {
    let previousMidiNote: number | undefined;
    for (const [index, syllable] of syllables.entries()) {
      const contour = buildPitchContour(syllable.notes, previousMidiNote);
      const voicedSeconds = getVoicedSeconds(syllable, syllables[index + 1]);
      const samples = singSyllable(syllable.pinyin, voicedSeconds, contour, cacheDirectory);
      const offset = Math.round((syllable.beatSeconds - CONSONANT_SECONDS) * SAMPLE_RATE);
      vocal.set(
        samples.map((sample, sampleIndex) => sample + (vocal[offset + sampleIndex] ?? 0)),
        offset,
      );
      previousMidiNote = syllable.notes.at(-1)?.midiNote;
    }
  }
  return vocal;
}
