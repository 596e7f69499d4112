import { randomUUID } from 'node:crypto';

import { uniq } from 'es-toolkit';

import { joinTokenText } from '../annotation/token-text.js';
import type { Word } from '../dictionary/word-schemas.js';
import type { WordService } from '../dictionary/word-service.js';
import { annotateWithCorrections, type AnnotationDependencies } from './draft-annotation.js';
import type { DraftLine, DraftLineInput } from './draft-schemas.js';

type LineMatcher = (input: DraftLineInput, saved: DraftLine) => boolean;

/** From the strongest evidence to the weakest that a line without an id is a saved one. */
const LINE_MATCHERS: LineMatcher[] = [
  (input, saved) => input.hanzi === saved.hanzi && input.startMs === saved.startMs,
  (input, saved) => input.hanzi === saved.hanzi,
  (input, saved) => input.startMs !== null && input.startMs === saved.startMs,
];

/** Saved words, tutor chats and reports point at line ids, so replacing the lyrics keeps as many as it can. */
function assignLineIds(inputs: DraftLineInput[], savedLines: DraftLine[]): string[] {
  const ids = inputs.map(({ id }) => id);
  const assignedIds = new Set(ids);
  for (const isMatch of LINE_MATCHERS) {
    inputs.forEach((input, index) => {
      ids[index] ??= savedLines.find((saved) => !assignedIds.has(saved.id) && isMatch(input, saved))?.id;
      assignedIds.add(ids[index]);
    });
  }
  return ids.map((id) => id ?? randomUUID());
}

/** Completes the lines with ids and with tokens that spell their text. */
export async function completeLines(
  dependencies: AnnotationDependencies,
  inputs: DraftLineInput[],
  savedLines: DraftLine[],
): Promise<DraftLine[]> {
  const ids = assignLineIds(inputs, savedLines);
  const savedTokensById = new Map(savedLines.map(({ id, tokens }) => [id, tokens]));
  const lines = inputs.map((input, index) => {
    const id = ids[index]!;
    return { ...input, id, tokens: input.tokens ?? savedTokensById.get(id) ?? [] };
  });

  const staleLines = lines.filter(({ tokens, hanzi }) => joinTokenText(tokens) !== hanzi);
  const tokenLists = await annotateWithCorrections(
    dependencies,
    staleLines.map(({ hanzi, tokens }) => ({ hanzi, previousTokens: tokens })),
  );
  staleLines.forEach((line, index) => (line.tokens = tokenLists[index] ?? []));
  return lines;
}

/** Returns the dictionary's entry for each distinct word of the lines, in order of first use. */
export async function listLineWords(wordService: WordService, lines: DraftLine[]): Promise<Word[]> {
  const wordIds = uniq(lines.flatMap(({ tokens }) => tokens.flatMap(({ wordId }) => wordId ?? [])));
  const wordById = new Map((await wordService.listWords(wordIds)).map((word) => [word.id, word]));
  return wordIds.flatMap((wordId) => wordById.get(wordId) ?? []);
}
