import { isHanziText } from '../../text/hanzi.js';
import type { TokenCorrection } from '../annotation/annotation-request.js';
import {
  annotateWithCorrections,
  type AnnotationDependencies,
  listTokenStarts,
} from '../editor/draft-annotation.js';
import type { EditorToken } from '../editor/draft-schemas.js';
import { formatPinyin, getTones } from '../lexicon/readings.js';

interface LineReading {
  hanzi: string;
  /** The result of `parsePinyin`, with one syllable per hanzi. Null leaves the choice to the annotator. */
  reading: string | null;
}

interface AlignedToken extends TokenCorrection {
  pinyin: string;
  token: EditorToken;
}

/** Pairs each hanzi token with the syllables that `reading` has for it. */
function alignReading(tokens: EditorToken[], reading: string | null): AlignedToken[] {
  if (reading === null) return [];
  const syllables = reading.split(' ');
  return listTokenStarts(tokens)
    .filter(([, token]) => isHanziText(token.text))
    .map(([start, token]) => {
      const pinyin = syllables.splice(0, [...token.text].length).join(' ');
      return { start, text: token.text, pinyin, token };
    });
}

function isDifferent({ token, pinyin }: AlignedToken): boolean {
  return token.pinyin !== formatPinyin(pinyin);
}

/** A word that does not exist with the given reading is two words run together, such as 都会 for dōu huì. */
function splitUnknownWord({ start, text, pinyin, token }: AlignedToken): TokenCorrection[] {
  if (token.wordId !== null || !token.isCorrected) return [];
  const syllables = pinyin.split(' ');
  return [...text].map((character, index) => ({
    start: start + index,
    text: character,
    pinyin: syllables[index],
  }));
}

/** Annotates the lines so that each shows exactly its reading. The tokens that changed count as corrected. */
export async function annotateWithReadings(
  dependencies: AnnotationDependencies,
  lines: LineReading[],
): Promise<EditorToken[][]> {
  let tokensByLine = await annotateWithCorrections(dependencies, lines);
  const correctionSteps = [
    (aligned: AlignedToken[]) =>
      aligned.filter(isDifferent).map(({ start, text, pinyin }) => ({ start, text, pinyin })),
    (aligned: AlignedToken[]) => aligned.flatMap(splitUnknownWord),
  ];
  for (const createCorrections of correctionSteps) {
    const requests = lines.map(({ hanzi, reading }, index) => {
      const previousTokens = tokensByLine[index] ?? [];
      return { hanzi, previousTokens, corrections: createCorrections(alignReading(previousTokens, reading)) };
    });
    if (requests.some(({ corrections }) => corrections.length > 0)) {
      tokensByLine = await annotateWithCorrections(dependencies, requests);
    }
  }

  // The annotator recomputes the tones of 一 and 不 inside a word, but the given reading is final.
  tokensByLine.forEach((tokens, index) => {
    for (const { token, pinyin } of alignReading(tokens, lines[index]?.reading ?? null)) {
      Object.assign(token, { pinyin: formatPinyin(pinyin), tones: getTones(pinyin), isLowConfidence: false });
    }
  });
  return tokensByLine;
}
