import type { LexiconWord } from '../dictionary/lexicon.js';
import { formatPinyin, getTone } from '../dictionary/readings.js';
import { createWordId } from '../dictionary/word-id.js';
import type { AnnotationRequest, TokenCorrection } from './annotation-request.js';
import { addWords } from './headword-index.js';
import type { LanguageData } from './language-data.js';
import { chooseReading, shouldSplit } from './reading-choice.js';
import { scoreOutcomes } from './reading-rules.js';
import { createRuleContext } from './rule-context.js';
import type { ReadSegment } from './segment.js';
import { createLineText, getSpanKey, segmentLine, type LineText } from './segmentation.js';
import type { DraftToken } from './token-schemas.js';
import { applySandhi } from './tone-sandhi.js';
import { getTraditionalForms } from './traditional-forms.js';

type WordFields = Pick<DraftToken, 'wordId' | 'estimatedLevel'>;

const wordFieldsCache = new WeakMap<LexiconWord, WordFields>();

function getWordFields({ hskLevels }: LanguageData, word: LexiconWord | null): WordFields {
  if (!word) return { wordId: null, estimatedLevel: null };
  const fields = wordFieldsCache.get(word) ?? {
    wordId: createWordId(word.simplified, word.reading),
    estimatedLevel: hskLevels.estimateLevel(word.simplified, word.reading),
  };
  wordFieldsCache.set(word, fields);
  return fields;
}

/** Segments the line and scores the rules. If they reject a word, segments it again without that word. */
function readLine(data: LanguageData, line: LineText, excludedSpans = new Set<string>()): ReadSegment[] {
  const segments = segmentLine(data.index, line, excludedSpans);
  const context = createRuleContext(data.index, segments);
  const scoresBySegment = new Map(
    context.map(({ segment }, position) => [segment, scoreOutcomes(data.rules, context, position)]),
  );

  const rejected = [...scoresBySegment].filter(([segment, scores]) => shouldSplit(segment, scores));
  if (rejected.length > 0) {
    for (const [{ start, end }] of rejected) excludedSpans.add(getSpanKey(start, end));
    return readLine(data, line, excludedSpans);
  }
  return segments.map((segment) => {
    const reading = chooseReading(data.index, segment, scoresBySegment.get(segment) ?? new Map());
    return { ...segment, ...reading, simplified: reading.word?.simplified ?? segment.simplified };
  });
}

function annotateLine(data: LanguageData, text: string, corrections: TokenCorrection[]): DraftToken[] {
  const segments = readLine(data, createLineText(data.index, text, corrections));
  const spokenSyllables = applySandhi(segments);
  const traditionalForms = getTraditionalForms(segments);
  return segments.map((segment, position) => {
    const syllables = spokenSyllables[position] ?? [];
    return {
      text: segment.text,
      simplified: segment.simplified,
      traditional: traditionalForms[position] ?? segment.text,
      pinyin: formatPinyin(syllables.join(' ')),
      tones: syllables.map(getTone),
      ...getWordFields(data, segment.word),
      isLowConfidence: segment.isLowConfidence,
    };
  });
}

/** Returns the tokens of each line. Runs synchronously: the server calls it only in the annotator's worker. */
export function annotateLines(
  data: LanguageData,
  { lines, corrections = [], addedWords = [] }: AnnotationRequest,
): DraftToken[][] {
  const requestData = { ...data, index: addWords(data.index, addedWords) };
  return lines.map((line, lineIndex) => annotateLine(requestData, line, corrections[lineIndex] ?? []));
}
