import type { Annotator } from '../annotation/annotator.js';
import type { EditorToken } from './draft-schemas.js';

export interface LineToAnnotate {
  hanzi: string;
  previousTokens: EditorToken[];
}

interface PlacedToken {
  offset: number;
  token: EditorToken;
}

export function joinTokenText(tokens: EditorToken[]): string {
  return tokens.map(({ text }) => text).join('');
}

function placeTokens(tokens: EditorToken[]): PlacedToken[] {
  let end = 0;
  return tokens.map((token) => {
    const offset = end;
    end += token.text.length;
    return { offset, token };
  });
}

function getEnd({ offset, token }: PlacedToken): number {
  return offset + token.text.length;
}

function isOverlapping(left: PlacedToken, right: PlacedToken): boolean {
  return left.offset < getEnd(right) && right.offset < getEnd(left);
}

/** Finds a token in the edited text: by its unchanged prefix or suffix, else by its only occurrence. */
function findNewOffset(placed: PlacedToken, previousText: string, hanzi: string): number {
  const { text } = placed.token;
  const suffix = previousText.slice(placed.offset);
  if (hanzi.startsWith(previousText.slice(0, getEnd(placed)))) return placed.offset;
  if (hanzi.endsWith(suffix)) return hanzi.length - suffix.length;
  const isUnique = [previousText, hanzi].every((line) => line.indexOf(text) === line.lastIndexOf(text));
  return isUnique ? hanzi.indexOf(text) : -1;
}

function locateCorrections({ hanzi, previousTokens }: LineToAnnotate): PlacedToken[] {
  const previousText = joinTokenText(previousTokens);
  const corrections: PlacedToken[] = [];
  for (const placed of placeTokens(previousTokens)) {
    if (!placed.token.isCorrected || placed.token.text === '') continue;
    const moved = { ...placed, offset: findNewOffset(placed, previousText, hanzi) };
    if (moved.offset >= 0 && !corrections.some((other) => isOverlapping(other, moved))) corrections.push(moved);
  }
  return corrections;
}

/** Returns the line's parts in order. A string is what a correction left over of a generated token. */
function mergeCorrections(line: LineToAnnotate, generatedTokens: EditorToken[]): (EditorToken | string)[] {
  const corrections = locateCorrections(line);
  const untouched = placeTokens(generatedTokens).filter(
    (placed) => !corrections.some((correction) => isOverlapping(correction, placed)),
  );
  const parts: (EditorToken | string)[] = [];
  let end = 0;
  for (const placed of [...corrections, ...untouched].sort((left, right) => left.offset - right.offset)) {
    parts.push(line.hanzi.slice(end, placed.offset), placed.token);
    end = getEnd(placed);
  }
  return [...parts, line.hanzi.slice(end)].filter((part) => part !== '');
}

/** Generates each line's tokens, keeping those of `previousTokens` that an editor corrected. */
export async function annotateWithCorrections(annotator: Annotator, lines: LineToAnnotate[]): Promise<EditorToken[][]> {
  if (lines.length === 0) return [];
  const generatedLines = await annotator.annotateLines(lines.map(({ hanzi }) => hanzi));
  const mergedLines = lines.map((line, index) => mergeCorrections(line, generatedLines[index] ?? []));
  const remainders = mergedLines.flat().filter((part) => typeof part === 'string');
  const remainderTokens = remainders.length > 0 ? await annotator.annotateLines(remainders) : [];
  return mergedLines.map((parts) =>
    parts.flatMap((part) => (typeof part === 'string' ? (remainderTokens.shift() ?? []) : part)),
  );
}
