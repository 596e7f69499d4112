import { setImmediate } from 'node:timers/promises';

import { z } from 'zod';

import { decodeSamples } from './ffmpeg.js';

const SAMPLE_RATE = 8000;
const INTERVAL_MS = 50;
const SAMPLES_PER_PEAK = (SAMPLE_RATE * INTERVAL_MS) / 1000;
const PEAKS_PER_TICK = 1000;
const SILENCE_LEVEL = 128;

export const waveformSchema = z
  .object({
    intervalMs: z.int(),
    peaks: z.array(z.int()).describe('One amplitude from 0 to 100 per interval; the loudest is 100.'),
  })
  .meta({ id: 'Waveform' });

export type Waveform = z.infer<typeof waveformSchema>;

export async function computeWaveform(audioPath: string): Promise<Waveform> {
  const samples = await decodeSamples({ path: audioPath, container: 'mp4' }, SAMPLE_RATE);
  const amplitudes: number[] = [];
  for (let offset = 0; offset < samples.length; offset += SAMPLES_PER_PEAK) {
    const window = samples.subarray(offset, offset + SAMPLES_PER_PEAK);
    amplitudes.push(window.reduce((peak, sample) => Math.max(peak, Math.abs(sample - SILENCE_LEVEL)), 0));
    // Twenty minutes are ten million samples, so the loop yields to the event loop.
    if (amplitudes.length % PEAKS_PER_TICK === 0) await setImmediate();
  }
  const loudest = amplitudes.reduce((left, right) => Math.max(left, right), 1);
  return {
    intervalMs: INTERVAL_MS,
    peaks: amplitudes.map((amplitude) => Math.round((amplitude / loudest) * 100)),
  };
}
