import type { SungSyllable } from './timeline.js';

export const CONTOUR_STEP_SECONDS = 0.01;
const GLIDE_FACTOR_PER_STEP = 0.35;
const VIBRATO_HERTZ = 5.4;
const VIBRATO_SEMITONES = 0.28;
const VIBRATO_DELAY_SECONDS = 0.3;
const VIBRATO_RAMP_SECONDS = 0.4;

function getVibratoSemitones(seconds: number): number {
  const depth = Math.min(1, Math.max(0, seconds - VIBRATO_DELAY_SECONDS) / VIBRATO_RAMP_SECONDS);
  return depth * VIBRATO_SEMITONES * Math.sin(2 * Math.PI * VIBRATO_HERTZ * seconds);
}

/** Returns a frequency in hertz per step: a glide from `previousMidiNote`, then each note with vibrato. */
export function buildPitchContour(notes: SungSyllable['notes'], previousMidiNote?: number): number[] {
  const targets = notes.flatMap((note) =>
    Array<number>(Math.round(note.seconds / CONTOUR_STEP_SECONDS)).fill(note.midiNote),
  );
  let midiNote = previousMidiNote;
  return targets.map((target, index) => {
    midiNote ??= target;
    midiNote += (target - midiNote) * GLIDE_FACTOR_PER_STEP;
    return 440 * 2 ** ((midiNote + getVibratoSemitones(index * CONTOUR_STEP_SECONDS) - 69) / 12);
  });
}
