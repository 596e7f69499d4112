import { sumBy, zip } from 'es-toolkit';

import type { Phrase, Score, ScoreLine } from '../scores/score.js';
import { parseMelody } from './notation.js';

/** A singer puts the vowel on the beat, so a syllable starts this much earlier, with its consonant. */
export const CONSONANT_SECONDS = 0.09;
const FINAL_CHORD_SECONDS = 3;

export interface SungSyllable {
  /** The hanzi and any punctuation that follows it. */
  text: string;
  pinyin: string;
  beatSeconds: number;
  endSeconds: number;
  notes: { midiNote: number; seconds: number }[];
}

export interface TimedLine {
  line: ScoreLine;
  syllables: SungSyllable[];
}

function getEighthNoteSeconds(score: Score): number {
  return 30 / score.beatsPerMinute;
}

export function getDurationSeconds(score: Score): number {
  const phraseCount = sumBy(score.sections, (section) => section.phrases.length) + 2; // Intro and outro.
  return phraseCount * score.phraseLength * getEighthNoteSeconds(score) + FINAL_CHORD_SECONDS;
}

function timeSyllables(score: Score, line: ScoreLine, phrase: Phrase, phraseStart: number): SungSyllable[] {
  const texts = line.hanzi.match(/\p{Script=Han}\P{Script=Han}*/gu) ?? [];
  const readings = line.pinyin.split(' ');
  const melody = parseMelody(phrase.melody);
  if (melody.length !== score.phraseLength) {
    throw new RangeError(
      `melody "${phrase.melody}" has length ${melody.length}, expected phraseLength ${score.phraseLength}`,
    );
  }
  if (readings.length !== texts.length || melody.syllables.length !== texts.length) {
    throw new RangeError(
      `line "${line.hanzi}" has ${texts.length} hanzi, ${readings.length} pinyin syllables ` +
        `and ${melody.syllables.length} melody syllables`,
    );
  }

  const eighthNoteSeconds = getEighthNoteSeconds(score);
  return zip(texts, readings, melody.syllables).map(([text, pinyin, notes]) => {
    const start = phraseStart + Math.min(...notes.map((note) => note.start));
    return {
      text,
      pinyin,
      beatSeconds: start * eighthNoteSeconds,
      endSeconds: (start + sumBy(notes, (note) => note.length)) * eighthNoteSeconds,
      notes: notes.map((note) => ({
        midiNote: score.tonic + note.semitones,
        seconds: note.length * eighthNoteSeconds,
      })),
    };
  });
}

/** Times every syllable of the song; the first line follows an intro of one phrase. */
export function buildTimeline(score: Score): TimedLine[] {
  return score.sections
    .flatMap((section) => zip(section.lines, section.phrases))
    .map(([line, phrase], index) => ({
      line,
      syllables: timeSyllables(score, line, phrase, (index + 1) * score.phraseLength),
    }));
}
