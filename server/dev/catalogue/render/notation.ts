const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const OCTAVE_SHIFTS: Record<string, number> = { '^': 12, _: -12 };

/** `semitones` counts from the tonic; `start` and `length` are in eighth notes. */
interface Note {
  semitones: number;
  start: number;
  length: number;
}

interface Melody {
  /** The notes of each syllable; more than one is a melisma. */
  syllables: Note[][];
  length: number;
}

export interface Chord {
  /** Semitones from the tonic. */
  root: number;
  isMinor: boolean;
}

export function parseMelody(melody: string): Melody {
  const syllables: Note[][] = [];
  let start = 0;
  for (const token of melody.split(' ')) {
    const notes: Note[] = [];
    for (const noteText of token.split('~')) {
      const match = /^([0-7])([_^]?)(?::(\d+))?$/.exec(noteText);
      if (!match) throw new SyntaxError(`melody "${melody}" has an invalid note "${noteText}"`);
      const [, degree, octave = '', lengthText = '1'] = match;
      const length = Number(lengthText);
      const semitones = MAJOR_SCALE[Number(degree) - 1];
      if (semitones !== undefined) {
        notes.push({ semitones: semitones + (OCTAVE_SHIFTS[octave] ?? 0), start, length });
      }
      start += length;
    }
    if (notes.length > 0) syllables.push(notes);
  }
  return { syllables, length: start };
}

export function parseChords(chords: string): Chord[] {
  return chords.split(' ').map((numeral) => {
    const root = MAJOR_SCALE[NUMERALS.indexOf(numeral.toUpperCase())];
    if (root === undefined) throw new SyntaxError(`chords "${chords}" has an invalid numeral "${numeral}"`);
    return { root, isMinor: numeral !== numeral.toUpperCase() };
  });
}
