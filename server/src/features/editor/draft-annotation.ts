import type { Dependencies } from '../../dependencies.js';
import { type TokenCorrection, tokenCorrectionSchema } from '../annotation/annotation-request.js';
import { joinTokenText } from '../annotation/token-text.js';
import { listAddedWords } from '../dictionary/word-editing.js';
import type { EditorToken } from './draft-schemas.js';

export type AnnotationDependencies = Pick<Dependencies, 'database' | 'annotator'>;

interface LineToAnnotate {
  hanzi: string;
  /** The line's tokens before its text changed. Those that are corrected stay. */
  previousTokens?: EditorToken[];
  /** New corrections, which replace the earlier ones that they overlap. */
  corrections?: TokenCorrection[];
}

/** Pairs each token with its offset in the line, in code points. */
export function listTokenStarts(tokens: EditorToken[]): [start: number, token: EditorToken][] {
  let end = 0;
  return tokens.map((token) => {
    const start = end;
    end += [...token.text].length;
    return [start, token];
  });
}

/** Finds `text` in the edited line: by its unchanged prefix or suffix, else by its only occurrence. */
function findNewStart(text: string, start: number, previousLine: string, line: string): number | null {
  const prefix = [...previousLine].slice(0, start).join('');
  const suffix = previousLine.slice(prefix.length);
  if (line.startsWith(prefix + text)) return start;
  if (line.endsWith(suffix)) return [...line].length - [...suffix].length;
  const isUnique = [previousLine, line].every((candidate) => candidate.split(text).length === 2);
  return isUnique ? [...line.slice(0, line.indexOf(text))].length : null;
}

function listCorrections({
  hanzi,
  previousTokens = [],
  corrections = [],
}: LineToAnnotate): TokenCorrection[] {
  const previousLine = joinTokenText(previousTokens);
  const keptCorrections = listTokenStarts(previousTokens).flatMap(([previousStart, token]) => {
    if (!token.isCorrected) return [];
    const { text, pinyin, traditional } = token;
    const start = findNewStart(text, previousStart, previousLine, hanzi);
    return (
      tokenCorrectionSchema.safeParse({ start, text, pinyin: pinyin || undefined, traditional }).data ?? []
    );
  });
  return [...keptCorrections, ...corrections];
}

/** Generates each line's tokens under its corrections, and marks the tokens that those fixed. */
export async function annotateWithCorrections(
  { database, annotator }: AnnotationDependencies,
  lines: LineToAnnotate[],
): Promise<EditorToken[][]> {
  if (lines.length === 0) return [];
  const corrections = lines.map(listCorrections);
  const tokensByLine = await annotator.annotateLines(
    lines.map(({ hanzi }) => hanzi),
    { corrections, addedWords: await listAddedWords(database) },
  );
  return tokensByLine.map((tokens, lineIndex) =>
    listTokenStarts(tokens).map(([start, token]) => {
      const isCorrected = corrections[lineIndex]?.some(
        (correction) => correction.start === start && correction.text === token.text,
      );
      return isCorrected ? { ...token, isCorrected } : token;
    }),
  );
}
