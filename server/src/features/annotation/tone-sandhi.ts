import { getTone, NEUTRAL_TONE } from '../dictionary/readings.js';
import type { ReadSegment } from './segment.js';

/** 一 after these is an ordinal or a digit of a number: 第一天, 十一年. */
const ORDINAL_PREFIXES = /[第初十零〇]/;
/** 一 before these is a digit or names a position: 一九九七, 一月, 一楼. */
const DIGIT_OR_POSITION = /^(?:[〇零一二三四五六七八九]|月(?![光色亮])|号|楼|年级)/;
/** Inside a word, 一 after these ends a shorter word: 统一性, 独一无二. */
const WORD_FINAL_PREFIXES = /[统唯独单专万周期]/;
/** In 每一天 and 同一个 the numeral counts what follows, though the dictionary joins it to the determiner. */
const DETERMINERS = /[每这那哪另同某]/;

interface Position {
  character: string;
  syllable: string | undefined;
  segment: ReadSegment;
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
function isFourthTone({ character, syllable = '' }: Position): boolean {
  return getTone(syllable) === 4 || character === '个';
}

/** Matches 看一看 and 好不好, but not 一天一天 or 不离不离. */
function isBetweenRepeatedWord(positions: Position[], index: number): boolean {
  const [beforePrevious, previous, current, next] = [-2, -1, 0, 1].map(
    (offset) => positions[index + offset]?.character,
  );
  return previous === next && previous !== current && beforePrevious !== current;
}

function keepsFirstTone(positions: Position[], index: number): boolean {
  const [previous, current, next] = [positions[index - 1], positions[index], positions[index + 1]];
  const followingText = positions
    .slice(index + 1, index + 3)
    .map((position) => position.character)
    .join('');
  const previousCharacter = previous?.character ?? '';
  if (ORDINAL_PREFIXES.test(previousCharacter) || previousCharacter === '一') return true;
  if (DIGIT_OR_POSITION.test(followingText)) return true;
  if (previous?.segment !== current?.segment || DETERMINERS.test(previousCharacter)) return false;
  return next?.segment !== current?.segment || WORD_FINAL_PREFIXES.test(previousCharacter);
}

function getSpokenSyllable(
  positions: Position[],
  index: number,
  { character, syllable = '', segment }: Position,
): string {
  const isYi = character === '一' && syllable === 'yi1';
  const isBu = character === '不' && syllable === 'bu4';
  const next = positions[index + 1];
  const isToneFixed = segment.syllables.length === 1 && segment.correction?.pinyin !== undefined;
  if ((!isYi && !isBu) || !next?.syllable || isToneFixed) return syllable;

  if (isYi && keepsFirstTone(positions, index)) return syllable;
  if (isBetweenRepeatedWord(positions, index)) return `${isYi ? 'yi' : 'bu'}${NEUTRAL_TONE}`;
  if (isBu) return isFourthTone(next) ? 'bu2' : 'bu4';
  return isFourthTone(next) ? 'yi2' : 'yi4';
}

/** Returns the syllables of each segment, with the tones that 一 and 不 have in this line. */
export function applySandhi(segments: ReadSegment[]): string[][] {
  if (!segments.some((segment) => /[一不]/.test(segment.simplified)))
    return segments.map((segment) => segment.syllables);

  const positions = segments.flatMap((segment): Position[] =>
    [...(segment.kind === 'hanzi' ? segment.simplified : segment.text)].map((character, offset) => ({
      character,
      syllable: segment.syllables[offset],
      segment,
    })),
  );
  const spoken = positions.map((position, index) => getSpokenSyllable(positions, index, position));
  return segments.map((segment) => spoken.slice(segment.start, segment.start + segment.syllables.length));
}
