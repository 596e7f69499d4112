import { clamp, maxBy, range } from 'es-toolkit';

import { CONSONANT_SECONDS } from './timeline.js';

export const SAMPLE_RATE = 44_100;
const VOWEL_RMS = 0.1;
const CONSONANT_RMS = 0.035;
const MAX_CONSONANT_BOOST = 2.5;
const RAMP_SECONDS = 0.008;
const RELEASE_FRACTION = 0.08;
const CODA_GAIN = 0.7;
const CODA_FRACTION = 0.42;
const MAX_CODA_SECONDS = 0.24;
const CROSSFADE_FRACTION = 0.5;
// One period of the lowest sung note.
const MAX_LAG_SAMPLES = 220;

function measureRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

/**
 * Brings a syllable's vowel to a common level, amplifies a consonant that the backing would mask,
 * and fades the edges so that joins do not click.
 */
export function levelSyllable(samples: Float32Array): Float32Array {
  const vowelStart = Math.round(CONSONANT_SECONDS * SAMPLE_RATE);
  const rampLength = RAMP_SECONDS * SAMPLE_RATE;
  const vowelGain = VOWEL_RMS / measureRms(samples.subarray(vowelStart));
  const consonantGain = Math.min(
    MAX_CONSONANT_BOOST * vowelGain,
    CONSONANT_RMS / measureRms(samples.subarray(0, vowelStart)),
  );
  const releaseLength = RELEASE_FRACTION * (samples.length - vowelStart);
  return samples.map((sample, index) => {
    const consonantWeight = clamp((vowelStart - index) / rampLength, 0, 1);
    const gain = consonantGain * consonantWeight + vowelGain * (1 - consonantWeight);
    return sample * gain * Math.min(1, index / rampLength, (samples.length - 1 - index) / releaseLength);
  });
}

/** Crossfades the end of `samples` into `coda`, a sound of the same length and pitch contour. */
export function blendCoda(samples: Float32Array, coda: Float32Array): Float32Array {
  const voicedLength = samples.length - CONSONANT_SECONDS * SAMPLE_RATE;
  const codaLength = Math.round(Math.min(CODA_FRACTION * voicedLength, MAX_CODA_SECONDS * SAMPLE_RATE));
  const start = samples.length - codaLength;
  const crossfade = samples.subarray(start, start + Math.round(CROSSFADE_FRACTION * codaLength));
  // The two sounds would cancel each other in the crossfade if they were out of phase.
  const getCorrelation = (lag: number): number =>
    crossfade.reduce((sum, sample, index) => sum + sample * (coda[start + index + lag] ?? 0), 0);
  const bestLag = maxBy(range(MAX_LAG_SAMPLES), getCorrelation) ?? 0;
  return samples.map((sample, index) => {
    const codaWeight = clamp((index - start) / crossfade.length, 0, 1);
    return sample * (1 - codaWeight) + (coda[index + bestLag] ?? 0) * CODA_GAIN * codaWeight;
  });
}
