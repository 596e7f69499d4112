// A "reading" is CC-CEDICT's lower-case numbered form ("nu:3 ren2"). "Pinyin" is the tone-marked form.

import { memoize } from 'es-toolkit';

export const NEUTRAL_TONE = 5;

/** Combining macron, acute, caron and grave: tones 1 to 4. */
const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];
const NUMBERED_SYLLABLE = /^[a-z:ê?]+[1-5]$/;
/** The letter that carries the mark: a or e, the o of ou, the last vowel, or a syllabic nasal. */
const MARKED_LETTER = /[aeê]|o(?=u)|[iouü](?![aeiouü])|^[mn](?=g?$)/;

function getTone(syllable: string): number {
  return Number(syllable.at(-1));
}

function removeTone(syllable: string): string {
  return syllable.slice(0, -1);
}

export function getTones(reading: string): number[] {
  return reading
    .split(' ')
    .filter((syllable) => NUMBERED_SYLLABLE.test(syllable))
    .map(getTone);
}

const formatSyllable = memoize((syllable: string): string => {
  if (!NUMBERED_SYLLABLE.test(syllable)) return syllable;
  const mark = TONE_MARKS[getTone(syllable) - 1] ?? '';
  return removeTone(syllable).replace('u:', 'ü').replace(MARKED_LETTER, `$&${mark}`).normalize('NFC');
});

export function formatPinyin(reading: string): string {
  return reading
    .split(' ')
    .map((syllable) => formatSyllable(syllable))
    .join(' ');
}

function parseSyllable(text: string): string | null {
  const decomposed = text.toLowerCase().normalize('NFD');
  const markIndex = TONE_MARKS.findIndex((mark) => decomposed.includes(mark));
  const unmarked = decomposed.replace(TONE_MARKS[markIndex] ?? '', '').replace(/u\u0308|v/, 'u:');
  const tone = markIndex === -1 ? NEUTRAL_TONE : markIndex + 1;
  const syllable = markIndex === -1 && /\d$/.test(unmarked) ? unmarked : `${unmarked}${tone}`;
  return /^(?:[b-df-hj-np-tw-z]h?)?(?:[aeiou:]{1,3}(?:ng|n|r)?)[1-5]$|^(?:r|h?m|h?ng?)[1-5]$/.test(syllable)
    ? syllable
    : null;
}

/** Converts space-separated pinyin with tone marks or tone numbers to a reading. Returns null if invalid. */
export function parsePinyin(pinyin: string): string | null {
  const syllables = pinyin.trim().split(/\s+/).map(parseSyllable);
  return syllables.includes(null) ? null : syllables.join(' ');
}

/** True if two syllables are equal, or differ only in that one has the neutral tone. */
export function isSameSyllable(first: string, second: string): boolean {
  if (first === second) return true;
  const hasNeutralTone = getTone(first) === NEUTRAL_TONE || getTone(second) === NEUTRAL_TONE;
  return hasNeutralTone && removeTone(first) === removeTone(second);
}
