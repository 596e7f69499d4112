import type { LexiconWord } from '../dictionary/lexicon.js';
import type { TokenCorrection } from './annotation-request.js';
import { foldCharacters } from './character-folding.js';
import { findHeadword, getCost, type HeadwordIndex } from './headword-index.js';
import type { Segment } from './segment.js';

const RUN_PATTERN =
  /(?<hanzi>\p{sc=Han}+)|(?<alphanumeric>(?:(?!\p{sc=Han})[\p{L}\p{N}]\p{M}*(?:['’.](?=[a-z\d]))?)+)|[^\p{sc=Han}\p{L}\p{N}]+/gu;

export interface LineText {
  text: string;
  characters: string[];
  /** One lookup character for each of `characters`. */
  folded: string[];
  corrections: TokenCorrection[];
}

function getCorrectionEnd({ start, text }: TokenCorrection): number {
  return start + [...text].length;
}

export function createLineText(index: HeadwordIndex, text: string, corrections: TokenCorrection[]): LineText {
  const characters = [...text];
  const matching = corrections.filter(
    (correction) =>
      characters.slice(correction.start, getCorrectionEnd(correction)).join('') === correction.text,
  );
  const isOverridden = (correction: TokenCorrection, position: number): boolean =>
    matching
      .slice(position + 1)
      .some(
        (later) => later.start < getCorrectionEnd(correction) && correction.start < getCorrectionEnd(later),
      );
  return {
    text,
    characters,
    folded: foldCharacters(characters, index.foldingTable),
    corrections: matching
      .filter((correction, position) => !isOverridden(correction, position))
      .sort((left, right) => left.start - right.start),
  };
}

export function getSpanKey(start: number, end: number): string {
  return `${start}-${end}`;
}

/** A traditional form often settles the word: 髮 is only fà, and 隻 is only zhī. */
function filterByWrittenForm(words: LexiconWord[], text: string): LexiconWord[] {
  if (words.length < 2) return words;
  const matching = words.filter(
    (word) => word.simplified === text || word.entries.some((entry) => entry.traditional === text),
  );
  return matching.length > 0 ? matching : words;
}

function createHanziSegment(index: HeadwordIndex, line: LineText, start: number, end: number): Segment {
  const text = line.characters.slice(start, end).join('');
  const spelling = line.folded.slice(start, end).join('');
  const words = filterByWrittenForm(findHeadword(index, spelling)?.words ?? [], text);
  return { start, end, text, kind: 'hanzi', simplified: words[0]?.simplified ?? spelling, words };
}

/** Finds the sequence of dictionary words with the lowest total cost, by dynamic programming from the end. */
function segmentHanzi(
  index: HeadwordIndex,
  line: LineText,
  runStart: number,
  runEnd: number,
  excludedSpans: Set<string>,
): Segment[] {
  const remainingCosts: number[] = [];
  const wordEnds: number[] = [];
  for (let start = runEnd - 1; start >= runStart; start--) {
    let spelling = line.folded[start] ?? '';
    let lowestCost =
      (findHeadword(index, spelling)?.cost ?? getCost(0)) + (remainingCosts[start + 1 - runStart] ?? 0);
    let bestEnd = start + 1;
    const maxLength = Math.max(
      index.maxLengthByPrefix.get(spelling + line.folded[start + 1]) ?? 1,
      index.maxAddedLength,
    );
    for (let end = start + 2; end <= Math.min(runEnd, start + maxLength); end++) {
      spelling += line.folded[end - 1];
      const cost = (findHeadword(index, spelling)?.cost ?? Infinity) + (remainingCosts[end - runStart] ?? 0);
      if (cost < lowestCost && !excludedSpans.has(getSpanKey(start, end)))
        [lowestCost, bestEnd] = [cost, end];
    }
    remainingCosts[start - runStart] = lowestCost;
    wordEnds[start - runStart] = bestEnd;
  }

  const segments: Segment[] = [];
  for (let start = runStart; start < runEnd;) {
    const end = wordEnds[start - runStart] ?? runEnd;
    segments.push(createHanziSegment(index, line, start, end));
    start = end;
  }
  return segments;
}

function segmentAroundCorrections(
  index: HeadwordIndex,
  line: LineText,
  runStart: number,
  runEnd: number,
  excludedSpans: Set<string>,
): Segment[] {
  const segments: Segment[] = [];
  let start = runStart;
  for (const correction of line.corrections.filter(
    (candidate) => candidate.start >= runStart && candidate.start < runEnd,
  )) {
    segments.push(...segmentHanzi(index, line, start, correction.start, excludedSpans));
    start = getCorrectionEnd(correction);
    segments.push({ ...createHanziSegment(index, line, correction.start, start), correction });
  }
  return segments.concat(segmentHanzi(index, line, start, runEnd, excludedSpans));
}

/** Splits a line into dictionary words and other runs. No word covers a span in `excludedSpans`. */
export function segmentLine(index: HeadwordIndex, line: LineText, excludedSpans: Set<string>): Segment[] {
  const segments: Segment[] = [];
  let start = 0;
  for (const { 0: text, groups } of line.text.matchAll(RUN_PATTERN)) {
    const end = start + [...text].length;
    if (groups?.hanzi) {
      segments.push(...segmentAroundCorrections(index, line, start, end, excludedSpans));
    } else {
      segments.push({
        start,
        end,
        text,
        kind: groups?.alphanumeric ? 'alphanumeric' : 'separator',
        simplified: text,
        words: [],
      });
    }
    start = end;
  }
  return segments;
}
