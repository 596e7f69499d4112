export interface ScoreLine {
  hanzi: string;
  /** One tone-marked syllable per hanzi; 一 and 不 have their spoken tone. */
  pinyin: string;
  en: string;
  es?: string;
}

/** The music of one lyric line. */
export interface Phrase {
  /**
   * Numbered notation, one token per syllable: a major-scale degree (0 is a rest), `^` or `_` for the
   * octave above or below, and `:n` for a length of n eighth notes (default 1). `~` joins a melisma.
   */
  melody: string;
  /** Roman numerals that divide the phrase evenly. */
  chords: string;
}

export interface Section {
  kind: 'verse' | 'chorus';
  phrases: Phrase[];
  lines: ScoreLine[];
}

/** A backing track whose pattern has one character per eighth note, and repeats. */
export interface Track {
  /** Zero-based General MIDI program. */
  program: number;
  /** MIDI note number of the lowest permitted chord root. */
  lowestRoot: number;
  velocity: number;
  /** `0` to `5` index the chord's tones upwards, `x` is the whole chord, `-` sustains and `.` rests. */
  pattern: string;
  isChorusOnly?: boolean;
}

export interface DrumTrack {
  /** General MIDI percussion key. */
  key: number;
  velocity: number;
  /** `x` is a hit and `.` a rest. */
  pattern: string;
  isChorusOnly?: boolean;
}

export interface Score {
  slug: string;
  title: string;
  titleHanzi: string;
  genre: 'ballad' | 'chart' | 'drama';
  /** Authors of a song that is not the project's own. */
  authorCredit?: string;
  /** MIDI note number of scale degree 1. */
  tonic: number;
  beatsPerMinute: number;
  /** Length of every phrase, in eighth notes. */
  phraseLength: number;
  /** General MIDI program that plays `theme` as the intro and the outro. */
  leadProgram: number;
  theme: Phrase;
  tracks: Track[];
  drumTracks: DrumTrack[];
  sections: Section[];
}
