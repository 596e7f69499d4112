import type { Schemas } from '@/lib/api/types';
import { joinTokenText } from '@/lib/token-text';

import type { DraftLine, EditorToken } from './draft-types';

export type TokenCorrection = Schemas['TokenCorrection'];

/** `offset` counts code points, so it stays valid when the line is tokenized differently. */
export interface TokenLocation {
  lineId: string;
  offset: number;
}

export interface TokenSpan {
  token: EditorToken;
  index: number;
  start: number;
}

/** False from an edit of the text until the server has annotated it. */
export function hasCurrentTokens({ tokens, hanzi }: DraftLine): boolean {
  return joinTokenText(tokens, 'text') === hanzi;
}

function listTokenSpans(line: DraftLine): TokenSpan[] {
  let end = 0;
  return (hasCurrentTokens(line) ? line.tokens : []).map((token, index) => {
    const start = end;
    end += [...token.text].length;
    return { token, index, start };
  });
}

export function findTokenSpan(line: DraftLine, offset: number): TokenSpan | undefined {
  return listTokenSpans(line).findLast(({ start }) => start <= offset);
}

export function getTokenLocation(line: DraftLine, tokenIndex: number): TokenLocation {
  return { lineId: line.id, offset: listTokenSpans(line)[tokenIndex]?.start ?? 0 };
}

export function listUncertainLocations(lines: DraftLine[]): TokenLocation[] {
  return lines
    .filter(({ tokens }) => tokens.some(({ isLowConfidence }) => isLowConfidence))
    .flatMap((line) =>
      listTokenSpans(line).flatMap(({ token, start }) =>
        token.isLowConfidence ? { lineId: line.id, offset: start } : [],
      ),
    );
}

/** Wraps around at the end of the song, and never returns `current`. */
export function findNextUncertainLocation(lines: DraftLine[], current: TokenLocation): TokenLocation | null {
  const indexByLineId = new Map(lines.map(({ id }, index) => [id, index]));
  const compareToCurrent = ({ lineId, offset }: TokenLocation): number =>
    (indexByLineId.get(lineId) ?? 0) - (indexByLineId.get(current.lineId) ?? 0) || offset - current.offset;
  const locations = listUncertainLocations(lines).filter((location) => compareToCurrent(location) !== 0);
  return locations.find((location) => compareToCurrent(location) > 0) ?? locations[0] ?? null;
}

/** Includes `line` itself. */
export function listRepeatedLines(lines: DraftLine[], line: DraftLine): DraftLine[] {
  return lines.filter(({ hanzi }) => hanzi === line.hanzi);
}

/** One pair of corrections for each point at which the token can be split. */
export function listSplits({ token, start }: TokenSpan): TokenCorrection[][] {
  const characters = [...token.text];
  return characters.slice(1).map((_, index) => [
    { start, text: characters.slice(0, index + 1).join('') },
    { start: start + index + 1, text: characters.slice(index + 1).join('') },
  ]);
}

/** Merges with the previous and the next token, unless that is punctuation or Latin text. */
export function listMerges(line: DraftLine, { index }: TokenSpan): TokenCorrection[] {
  const spans = listTokenSpans(line);
  return [index - 1, index].flatMap((leftIndex) => {
    const [left, right] = [spans[leftIndex], spans[leftIndex + 1]];
    if (!left?.token.pinyin || !right?.token.pinyin) return [];
    return { start: left.start, text: left.token.text + right.token.text };
  });
}

/** Skips a line whose text has changed since it was annotated. */
export function replaceTokens(lines: DraftLine[], tokensByLineId: Map<string, EditorToken[]>): DraftLine[] {
  return lines.map((line) => {
    const tokens = tokensByLineId.get(line.id);
    return tokens && hasCurrentTokens({ ...line, tokens }) ? { ...line, tokens } : line;
  });
}

/** Gives the lines that await annotation the tokens that the server generated on saving. */
export function adoptGeneratedTokens(lines: DraftLine[], savedLines: DraftLine[]): DraftLine[] {
  const staleLineIds = new Set(lines.filter((line) => !hasCurrentTokens(line)).map(({ id }) => id));
  if (staleLineIds.size === 0) return lines;
  const generatedLines = savedLines.filter(({ id }) => staleLineIds.has(id));
  return replaceTokens(lines, new Map(generatedLines.map(({ id, tokens }) => [id, tokens])));
}

/**
 * Makes AnnotatedText draw the line as it was typed, whichever script that is in. A character with no known
 * reading gets "?", because only a token with pinyin can be pressed.
 */
export function toWrittenTokens({ tokens }: DraftLine): EditorToken[] {
  return tokens.map((token) => ({
    ...token,
    simplified: token.text,
    pinyin: token.pinyin || (token.isLowConfidence ? '?' : ''),
  }));
}
