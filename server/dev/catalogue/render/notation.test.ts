import { describe, expect, it } from 'vitest';

import { parseChords, parseMelody } from './notation.js';

describe('parseMelody', () => {
  it('advances time over a rest without adding a syllable', () => {
    expect(parseMelody('0:2 5:3')).toEqual({
      syllables: [[{ semitones: 7, start: 2, length: 3 }]],
      length: 5,
    });
  });

  it('shifts a degree by its octave mark', () => {
    const notes = parseMelody('6_ 6 1^').syllables.flat();

    expect(notes.map((note) => note.semitones)).toEqual([-3, 9, 12]);
  });

  it('assigns the notes of a melisma to one syllable', () => {
    expect(parseMelody('3~5 1').syllables.map((notes) => notes.length)).toEqual([2, 1]);
  });

  it('names an invalid note', () => {
    expect(() => parseMelody('1 9:2')).toThrow('invalid note "9:2"');
  });
});

describe('parseChords', () => {
  it('reads a lowercase numeral as a minor chord', () => {
    expect(parseChords('IV vi')).toEqual([
      { root: 5, isMinor: false },
      { root: 9, isMinor: true },
    ]);
  });
});
