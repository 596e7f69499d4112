import type { TokenCorrection } from './annotation-request.js';

export function getCorrectionEnd({ start, text }: TokenCorrection): number {
  return start + [...text].length;
}

function isOverlapping(first: TokenCorrection, second: TokenCorrection): boolean {
  return first.start < getCorrectionEnd(second) && second.start < getCorrectionEnd(first);
}

/** Drops the corrections that the line no longer matches or that a later one overlaps, and sorts the rest. */
export function selectCorrections(line: string, corrections: TokenCorrection[]): TokenCorrection[] {
  if (corrections.length === 0) return corrections;
  return corrections
    .filter(
      (correction) =>
        [...line].slice(correction.start, getCorrectionEnd(correction)).join('') === correction.text,
    )
    .filter(
      (correction, index, matching) =>
        !matching.slice(index + 1).some((later) => isOverlapping(correction, later)),
    )
    .sort((left, right) => left.start - right.start);
}
