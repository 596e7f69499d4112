// The longest emoji sequences take 15 UTF-16 units; the bound refuses unlimited combining marks without segmenting them.
const MAX_UNITS_PER_CHARACTER = 16;

const segmenter = new Intl.Segmenter();

/** Counts grapheme clusters, so 𠮷 and a family emoji are one character each. */
export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  if (text.length > maxLength * MAX_UNITS_PER_CHARACTER) return false;

  // Node copies `text` into every segment, so the segments are neither kept nor read past the limit.
  const segments = segmenter.segment(text)[Symbol.iterator]();
  for (let count = 0; count <= maxLength; count++) {
    if (segments.next().done) return true;
  }
  return false;
}
