import { NEUTRAL_TONE } from '../lexicon/readings.js';
import { getPronunciation, type Pronunciation } from './candidates.js';
import type { ReadSegment } from './segment.js';

/** 一 after these is an ordinal or a digit of a number: 第一天, 十一年. */
const AFTER_ORDINAL_OR_DIGIT = /[第初十零〇一]$/;
/** 一 before these is a digit or names a position: 一九九七, 一月, 一楼. */
const BEFORE_DIGIT_OR_POSITION = /^(?:[〇零一二三四五六七八九]|月(?![光色亮])|号|楼|年级)/;
/** Inside a word, 一 after these ends a shorter word: 统一性, 独一无二. */
const AFTER_WORD_STEM = /[统唯独单专万周期]$/;
/** In 同一个 the numeral counts what follows, though the dictionary joins it to the determiner. */
const AFTER_DETERMINER = /[每这那哪另同某]$/;

/** The surroundings of one 一 or 不. */
interface SandhiContext {
  /** The simplified text of the line on each side. */
  before: string;
  after: string;
  isWordInitial: boolean;
  isWordFinal: boolean;
  nextTone: number;
}

/** Returns the dictionary's syllables for spoken ones. */
export function removeSandhi(simplified: string, syllables: string[]): string[] {
  const characters = [...simplified];
  return syllables.map((syllable, index) => {
    if (characters[index] === '一' && syllable.startsWith('yi')) return 'yi1';
    return characters[index] === '不' && syllable === 'bu2' ? 'bu4' : syllable;
  });
}

/** The neutral 个 of 一个 is a fourth tone underneath. */
function isBeforeFourthTone({ after, nextTone }: SandhiContext): boolean {
  return nextTone === 4 || after.startsWith('个');
}

/** Matches 看一看 and 好不好, but not 一天一天 or 不不不. */
function isBetweenRepeatedWord(character: string, { before, after }: SandhiContext): boolean {
  return before.at(-1) === after[0] && after[0] !== character && before.at(-2) !== character;
}

function getToneOfYi(context: SandhiContext): number {
  const { before, after, isWordInitial, isWordFinal } = context;
  const endsWord =
    !isWordInitial && !AFTER_DETERMINER.test(before) && (isWordFinal || AFTER_WORD_STEM.test(before));
  if (endsWord || AFTER_ORDINAL_OR_DIGIT.test(before) || BEFORE_DIGIT_OR_POSITION.test(after)) return 1;
  if (isBetweenRepeatedWord('一', context)) return NEUTRAL_TONE;
  return isBeforeFourthTone(context) ? 2 : 4;
}

function getToneOfBu(context: SandhiContext): number {
  if (isBetweenRepeatedWord('不', context)) return NEUTRAL_TONE;
  return isBeforeFourthTone(context) ? 2 : 4;
}

function joinSimplified(line: ReadSegment[], start: number, end: number): string {
  return line.slice(Math.max(start, 0), end).reduce((text, { segment }) => text + segment.simplified, '');
}

/** Returns the pronunciation of the segment at `index`, with the tones that 一 and 不 have in this line. */
export function applySandhi(
  { segment, pronunciation }: ReadSegment,
  index: number,
  line: ReadSegment[],
): Pronunciation {
  const { syllables, tones } = pronunciation;
  if (!pronunciation.mayHaveSandhi) return pronunciation;
  // An editor who sets the pinyin of 一 or 不 itself is choosing its tone.
  if (syllables.length === 1 && segment.correction?.pinyin !== undefined) return pronunciation;

  const characters = [...segment.simplified];
  const spokenSyllables = syllables.map((syllable, offset) => {
    const nextTone = tones[offset + 1] ?? line[index + 1]?.pronunciation.tones[0];
    const isYi = characters[offset] === '一' && syllable === 'yi1';
    const isBu = characters[offset] === '不' && syllable === 'bu4';
    if (nextTone === undefined || (!isYi && !isBu)) return syllable;

    const context = {
      before: joinSimplified(line, index - 2, index) + characters.slice(0, offset).join(''),
      after: characters.slice(offset + 1).join('') + joinSimplified(line, index + 1, index + 3),
      isWordInitial: offset === 0,
      isWordFinal: offset === characters.length - 1,
      nextTone,
    };
    return isYi ? `yi${getToneOfYi(context)}` : `bu${getToneOfBu(context)}`;
  });
  return getPronunciation(spokenSyllables.join(' '));
}
