import type { DrumTrack, Phrase, Score, Track } from '../scores/score.js';
import { type Chord, parseChords, parseMelody } from './notation.js';

const CHORUS_VELOCITY_BOOST = 8;
const OFFBEAT_VELOCITY_CUT = 8;
const LEAD_VELOCITY = 84;
const FINAL_CHORD_LENGTH = 6;
const BASS_REGISTER_END = 45;

/** `start` and `length` are in eighth notes from the start of the song. */
interface MidiNote {
  key: number;
  start: number;
  length: number;
  velocity: number;
}

export interface Part {
  /** General MIDI program, or null for the drum kit. */
  program: number | null;
  notes: MidiNote[];
}

interface Step {
  chord: Chord;
  isChorus: boolean;
}

function buildPhraseSteps(score: Score, phrase: Phrase, isChorus: boolean): Step[] {
  const chords = parseChords(phrase.chords);
  return chords.flatMap((chord) => Array<Step>(score.phraseLength / chords.length).fill({ chord, isChorus }));
}

function buildSteps(score: Score): Step[] {
  const themeSteps = buildPhraseSteps(score, score.theme, false);
  const sungSteps = score.sections.flatMap((section) =>
    section.phrases.flatMap((phrase) => buildPhraseSteps(score, phrase, section.kind === 'chorus')),
  );
  return [...themeSteps, ...sungSteps, ...themeSteps];
}

/** Returns the MIDI keys that a pattern's `symbol` selects from `chord`. */
function getChordKeys(chord: Chord, symbol: string, tonic: number, lowestRoot: number): number[] {
  const root = lowestRoot + ((((tonic + chord.root - lowestRoot) % 12) + 12) % 12);
  const triad = [root, root + (chord.isMinor ? 3 : 4), root + 7];
  // Inversions keep block chords within one octave, so that their voices move by small intervals.
  if (symbol === 'x') return triad.map((key) => lowestRoot + ((key - lowestRoot) % 12));
  return [...triad, ...triad.map((key) => key + 12)].filter((_, index) => String(index) === symbol);
}

function getVelocity(track: Track | DrumTrack, step: Step, start: number): number {
  return track.velocity + (step.isChorus ? CHORUS_VELOCITY_BOOST : 0) - (start % 2) * OFFBEAT_VELOCITY_CUT;
}

function arrangeTrack(score: Score, track: Track, steps: Step[]): Part {
  const notes = steps.flatMap((step, start) => {
    if (track.isChorusOnly && !step.isChorus) return [];
    const [, symbol = '', sustains = ''] =
      /^(.)(-*)/.exec(track.pattern.slice(start % track.pattern.length)) ?? [];
    const velocity = getVelocity(track, step, start);
    const keys = getChordKeys(step.chord, symbol, score.tonic, track.lowestRoot);
    return keys.map((key) => ({ key, start, length: 1 + sustains.length, velocity }));
  });
  const finalNotes = steps
    .slice(-1)
    .flatMap(({ chord }) =>
      getChordKeys(chord, track.lowestRoot < BASS_REGISTER_END ? '0' : 'x', score.tonic, track.lowestRoot),
    )
    .map((key) => ({ key, start: steps.length, length: FINAL_CHORD_LENGTH, velocity: track.velocity }));
  return { program: track.program, notes: [...notes, ...finalNotes] };
}

function arrangeDrumTrack(track: DrumTrack, steps: Step[]): MidiNote[] {
  return steps.flatMap((step, start) => {
    const isHit =
      track.pattern[start % track.pattern.length] === 'x' && (step.isChorus || !track.isChorusOnly);
    return isHit ? [{ key: track.key, start, length: 1, velocity: getVelocity(track, step, start) }] : [];
  });
}

function arrangeLead(score: Score, outroStart: number): Part {
  const themeNotes = parseMelody(score.theme.melody).syllables.flat();
  const notes = [0, outroStart].flatMap((offset) =>
    themeNotes.map(({ semitones, start, length }) => ({
      key: score.tonic + semitones,
      start: offset + start,
      length,
      velocity: LEAD_VELOCITY,
    })),
  );
  return { program: score.leadProgram, notes };
}

export function arrangeBacking(score: Score): Part[] {
  const steps = buildSteps(score);
  return [
    arrangeLead(score, steps.length - score.phraseLength),
    ...score.tracks.map((track) => arrangeTrack(score, track, steps)),
    { program: null, notes: score.drumTracks.flatMap((track) => arrangeDrumTrack(track, steps)) },
  ];
}
