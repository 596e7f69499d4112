import type { TokenCorrection } from './annotation-request.js';
import { listCandidates } from './candidates.js';
import { foldHanzi } from './character-folding.js';
import { getCorrectionEnd } from './corrections.js';
import type { LanguageData } from './language-data.js';
import { getRivalCost } from './rival-readings.js';
import type { Segment } from './segment.js';
import { createLattice, type SpanFilter } from './word-lattice.js';
import { createTagMask } from './word-tags.js';
import { findNode } from './word-trie.js';

/** Captures hanzi in group 1 and a word or number ("don't", "3.5") in group 2. The rest is punctuation and spaces. */
const RUN_PATTERN =
  /(\p{sc=Han}+)|((?:(?!\p{sc=Han})[\p{L}\p{N}]\p{M}*(?:['’.](?=[a-z\d]))?)+)|[^\p{sc=Han}\p{L}\p{N}]+/gu;
const DIGITS_TAG_MASK = createTagMask(['m', 'digits']);
const LATIN_TAG_MASK = createTagMask(['n', 'latin']);
const DOUBLED_TAG_MASK = createTagMask(['doubled']);

/** A range of code points in a line. */
interface Span {
  start: number;
  end: number;
}

export interface SegmentationConstraints {
  /** Spans that are one token each, in line order. */
  corrections: TokenCorrection[];
  /** Spans that must not be one token. */
  rejectedSpans: Span[];
}

function sliceCodePoints(text: string, codePointCount: number, start: number, end: number): string {
  return text.length === codePointCount ? text.slice(start, end) : [...text].slice(start, end).join('');
}

function createSpanFilter(
  { corrections, rejectedSpans }: SegmentationConstraints,
  runStart: number,
): SpanFilter {
  return (start, end) =>
    !rejectedSpans.some((span) => span.start === runStart + start && span.end === runStart + end) &&
    !corrections.some(
      (correction) => correction.start > runStart + start && correction.start < runStart + end,
    );
}

function appendHanziRun(
  segments: Segment[],
  data: LanguageData,
  text: string,
  runStart: number,
  constraints: SegmentationConstraints,
): number {
  const codePoints = foldHanzi(text, data.foldingTable);
  const lattice = createLattice(data.trie, codePoints, createSpanFilter(constraints, runStart));

  for (let start = 0; start < codePoints.length;) {
    const correction =
      constraints.corrections.find((candidate) => candidate.start === runStart + start) ?? null;
    const end = correction ? getCorrectionEnd(correction) - runStart : lattice.wordEnds[start]!;
    const node = correction ? findNode(data.trie, codePoints.slice(start, end)) : lattice.wordNodes[start];
    const wordText = sliceCodePoints(text, codePoints.length, start, end);
    const candidates = listCandidates(data, node, wordText);
    const word = candidates[0];
    const wordStart = start;
    const isRepeatedCharacter = start > 0 && end === start + 1 && codePoints[start] === codePoints[start - 1];
    segments.push({
      start: runStart + start,
      text: wordText,
      kind: 'hanzi',
      simplified: word?.simplified ?? String.fromCodePoint(...codePoints.slice(start, end)),
      candidates,
      tagMask: (word?.tagMask ?? 0) | (isRepeatedCharacter ? DOUBLED_TAG_MASK : 0),
      getRivalCost:
        word?.hasPolyphone && !correction ? () => getRivalCost(data, word, wordStart, lattice) : null,
      correction,
    });
    start = end;
  }
  return runStart + codePoints.length;
}

function createOtherSegment(text: string, start: number, isAlphanumeric: boolean): Segment {
  const alphanumericTagMask = isAlphanumeric && /^\p{N}/u.test(text) ? DIGITS_TAG_MASK : LATIN_TAG_MASK;
  return {
    start,
    text,
    kind: isAlphanumeric ? 'alphanumeric' : 'separator',
    simplified: text,
    candidates: [],
    tagMask: isAlphanumeric ? alphanumericTagMask : 0,
    getRivalCost: null,
    correction: null,
  };
}

/** Splits a line into dictionary words, other words and separators. */
export function segmentLine(
  data: LanguageData,
  line: string,
  constraints: SegmentationConstraints,
): Segment[] {
  const segments: Segment[] = [];
  let start = 0;
  for (let match = RUN_PATTERN.exec(line); match; match = RUN_PATTERN.exec(line)) {
    if (match[1]) {
      start = appendHanziRun(segments, data, match[0], start, constraints);
    } else {
      segments.push(createOtherSegment(match[0], start, match[2] !== undefined));
      start += [...match[0]].length;
    }
  }
  return segments;
}
