import type { AnnotationRequest, TokenCorrection } from './annotation-request.js';
import { selectCorrections } from './corrections.js';
import type { LanguageData } from './language-data.js';
import { chooseReading, shouldSplit } from './reading-choice.js';
import { createRuleContext, scoreSegment } from './reading-rules.js';
import type { ReadSegment } from './segment.js';
import { type SegmentationConstraints, segmentLine } from './segmentation.js';
import type { DraftToken } from './token-schemas.js';
import { applySandhi } from './tone-sandhi.js';
import { getTraditionalForm, isTraditionalLine } from './traditional-forms.js';
import { extendWordTrie } from './word-trie.js';

/** Segments the line and chooses readings. If the rules reject a word, starts again without that word. */
function readLine(data: LanguageData, text: string, constraints: SegmentationConstraints): ReadSegment[] {
  const segments = segmentLine(data, text, constraints);
  const context = createRuleContext(segments);
  const line = segments.map((segment) => chooseReading(data, segment, scoreSegment(segment, context)));
  if (!line.some(shouldSplit)) return line;

  const rejectedSpans = line
    .filter(shouldSplit)
    .map(({ segment: { start }, pronunciation }) => ({ start, end: start + pronunciation.syllables.length }));
  return readLine(data, text, {
    ...constraints,
    rejectedSpans: [...constraints.rejectedSpans, ...rejectedSpans],
  });
}

function annotateLine(
  data: LanguageData,
  text: string,
  corrections: TokenCorrection[],
  ignoresWeakDoubt: boolean,
): DraftToken[] {
  const line = readLine(data, text, { corrections: selectCorrections(text, corrections), rejectedSpans: [] });
  const isTraditional = isTraditionalLine(line);
  return line.map((readSegment, index) => {
    const { segment, word, doubt } = readSegment;
    const { pinyin, tones } = applySandhi(readSegment, index, line);
    return {
      text: segment.text,
      simplified: word?.simplified ?? segment.simplified,
      traditional: getTraditionalForm(readSegment, isTraditional),
      pinyin,
      tones,
      wordId: word?.wordId ?? null,
      estimatedLevel: word?.estimatedLevel ?? null,
      isLowConfidence: doubt === 'strong' || (doubt === 'weak' && !ignoresWeakDoubt),
    };
  });
}

/** Returns the tokens of each line. It runs synchronously, so the server calls it only in the annotator's worker. */
export function annotateLines(
  data: LanguageData,
  { lines, corrections = [], addedWords = [], ignoresWeakDoubt = false }: AnnotationRequest,
): DraftToken[][] {
  const requestData = { ...data, trie: extendWordTrie(data.trie, addedWords, data.foldingTable) };
  return lines.map((text, lineIndex) =>
    annotateLine(requestData, text, corrections[lineIndex] ?? [], ignoresWeakDoubt),
  );
}
