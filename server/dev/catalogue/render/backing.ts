import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { type MidiEvent, writeMidi } from 'midi-file';

import type { Score } from '../scores/score.js';
import { arrangeBacking, type Part } from './arrangement.js';
import { SAMPLE_RATE } from './envelope.js';

const SOUNDFONT_PATH = '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const TICKS_PER_EIGHTH_NOTE = 240;
const DRUM_CHANNEL = 9;
const PAN_CONTROLLER = 10;
// By part index: the lead, then the score's tracks, of which the second is the bass.
const PAN_VALUES = [64, 46, 64, 88, 36];
const CENTER_PAN = 64;

function buildMidiTrack(part: Part, partIndex: number): MidiEvent[] {
  const channel = part.program === null ? DRUM_CHANNEL : partIndex;
  const pan = part.program === null ? CENTER_PAN : (PAN_VALUES[partIndex] ?? CENTER_PAN);
  const noteEvents = part.notes
    .flatMap(({ key, start, length, velocity }) => [
      { type: 'noteOn' as const, tick: start * TICKS_PER_EIGHTH_NOTE, noteNumber: key, velocity },
      // One tick early, so that it precedes a repeat of the same key.
      {
        type: 'noteOff' as const,
        tick: (start + length) * TICKS_PER_EIGHTH_NOTE - 1,
        noteNumber: key,
        velocity,
      },
    ])
    .sort((first, second) => first.tick - second.tick);
  return [
    { type: 'programChange', deltaTime: 0, channel, programNumber: part.program ?? 0 },
    { type: 'controller', deltaTime: 0, channel, controllerType: PAN_CONTROLLER, value: pan },
    ...noteEvents.map(({ tick, ...event }, index) => ({
      ...event,
      channel,
      deltaTime: tick - (noteEvents[index - 1]?.tick ?? 0),
    })),
    { type: 'endOfTrack', deltaTime: 8 * TICKS_PER_EIGHTH_NOTE },
  ];
}

export function renderBacking(score: Score, outputPath: string): void {
  const tempoTrack: MidiEvent[] = [
    { type: 'setTempo', deltaTime: 0, microsecondsPerBeat: Math.round(60e6 / score.beatsPerMinute) },
    { type: 'endOfTrack', deltaTime: 0 },
  ];
  const tracks = [tempoTrack, ...arrangeBacking(score).map(buildMidiTrack)];
  const header = { format: 1 as const, numTracks: tracks.length, ticksPerBeat: 2 * TICKS_PER_EIGHTH_NOTE };
  const midiPath = `${outputPath}.mid`;
  writeFileSync(midiPath, Uint8Array.from(writeMidi({ header, tracks })));
  execFileSync('fluidsynth', [
    ...['--no-midi-in', '--no-shell', '--quiet', '--gain=0.6', `--sample-rate=${SAMPLE_RATE}`],
    ...['--audio-file-format=float', `--fast-render=${outputPath}`, SOUNDFONT_PATH, midiPath],
  ]);
}
