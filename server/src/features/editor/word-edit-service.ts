import { and, eq, inArray } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { examples, exampleWords, words } from '../../db/schema/dictionary.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { isHanziText } from '../../text/hanzi.js';
import { removeSandhi } from '../annotation/tone-sandhi.js';
import { createAddedWordRow, listWordAlternatives } from '../dictionary/word-editing.js';
import type { Example, Word, WordAlternative } from '../dictionary/word-schemas.js';
import type { WordService } from '../dictionary/word-service.js';
import { toExample } from '../dictionary/word-usages.js';
import { parsePinyin } from '../lexicon/readings.js';
import type { Catalogue } from '../songs/catalogue.js';
import { listLineWords } from './draft-lines.js';
import { getDraftRow } from './draft-rows.js';
import type { DraftWords, MeaningEdit, NewWord } from './word-edit-schemas.js';

/** Dictionary edits reach learners at once, in every song; they do not wait for a draft to be published. */
export interface WordEditService {
  listAlternatives(simplified: string): Promise<WordAlternative[]>;
  listDraftWords(draftId: string): Promise<DraftWords>;
  addWord(newWord: NewWord): Promise<Word>;
  editMeanings(wordId: string, edit: MeaningEdit): Promise<Word>;
  approveWord(wordId: string): Promise<void>;
  listHiddenExamples(wordId: string): Promise<Example[]>;
  setExampleHidden(exampleId: string, isHidden: boolean): Promise<void>;
}

interface WordEditServiceOptions extends Pick<Dependencies, 'database'> {
  catalogue: Catalogue;
  wordService: WordService;
}

function createUnknownWordError(wordId: string): ApiError {
  return new ApiError('not_found', `No word has id "${wordId}"`);
}

function parseWordReading({ hanzi, pinyin }: NewWord): string {
  const syllables = parsePinyin(pinyin)?.split(' ');
  const hanziCount = [...hanzi].length;
  if (syllables?.length === hanziCount) return removeSandhi(hanzi, syllables).join(' ');
  const message = `pinyin must be ${hanziCount} syllables separated by spaces, but is "${pinyin}"`;
  throw new ApiError('invalid_pinyin', message, { syllableCount: hanziCount });
}

function listMissingContent({ meaningsEs, examples }: Word): DraftWords['words'][number]['missing'] {
  return [
    ...(meaningsEs.length === 0 ? ['meaningsEs' as const] : []),
    ...(examples.length === 0 ? ['example' as const] : []),
  ];
}

export function createWordEditService({
  database,
  catalogue,
  wordService,
}: WordEditServiceOptions): WordEditService {
  async function getWord(wordId: string): Promise<Word> {
    const [word] = await wordService.listWords([wordId]);
    if (!word) throw createUnknownWordError(wordId);
    return word;
  }

  async function listAiDraftedIds(wordIds: string[]): Promise<string[]> {
    const rows = await database
      .select({ id: words.id })
      .from(words)
      .where(and(inArray(words.id, wordIds), eq(words.isAiDrafted, true)));
    return rows.map(({ id }) => id);
  }

  return {
    listAlternatives: (simplified) => listWordAlternatives(database, simplified),

    async listDraftWords(draftId) {
      const { lines } = await getDraftRow(database, draftId);
      const unknownTokens = lines.flatMap(({ id: lineId, tokens }) =>
        tokens.flatMap(({ text, wordId }, tokenIndex) =>
          !wordId && isHanziText(text) ? { lineId, tokenIndex, text } : [],
        ),
      );
      const draftWords = await listLineWords(wordService, lines);
      const aiDraftedIds = new Set(await listAiDraftedIds(draftWords.map(({ id }) => id)));
      return {
        words: draftWords.map((word) => ({
          word,
          missing: listMissingContent(word),
          isAiDrafted: aiDraftedIds.has(word.id),
        })),
        unknownTokens: uniqBy(unknownTokens, ({ text }) => text),
      };
    },

    async addWord(newWord) {
      const row = createAddedWordRow({
        ...newWord,
        meaningsEs: newWord.meaningsEs ?? [],
        reading: parseWordReading(newWord),
      });
      await catalogue.applyChange(async (transaction) => {
        if ((await transaction.$count(words, eq(words.id, row.id))) > 0) {
          throw new ApiError('word_exists', `The dictionary already has ${row.hanzi} (${row.pinyin})`, {
            wordId: row.id,
          });
        }
        await transaction.insert(words).values(row);
      });
      return getWord(row.id);
    },

    async editMeanings(wordId, { meaningsEn, meaningsEs }) {
      await catalogue.applyChange((transaction) =>
        transaction
          .update(words)
          .set({
            ...(meaningsEn && { meaningsEn, isEnglishEdited: true }),
            ...(meaningsEs && { meaningsEs, isSpanishEdited: true }),
          })
          .where(eq(words.id, wordId)),
      );
      return getWord(wordId);
    },

    async approveWord(wordId) {
      const [{ affectedRows }] = await database
        .update(words)
        .set({ isAiDrafted: false })
        .where(eq(words.id, wordId));
      if (affectedRows === 0) throw createUnknownWordError(wordId);
    },

    async listHiddenExamples(wordId) {
      const rows = await database
        .select({ example: examples })
        .from(exampleWords)
        .innerJoin(examples, eq(examples.id, exampleWords.exampleId))
        .where(and(eq(exampleWords.wordId, wordId), eq(examples.isHidden, true)))
        .orderBy(exampleWords.sortOrder, exampleWords.exampleId);
      return rows.map(({ example }) => toExample(example));
    },

    async setExampleHidden(exampleId, isHidden) {
      await catalogue.applyChange(async (transaction) => {
        const [{ affectedRows }] = await transaction
          .update(examples)
          .set({ isHidden })
          .where(eq(examples.id, exampleId));
        if (affectedRows === 0) throw new ApiError('not_found', `No example has id "${exampleId}"`);
      });
    },
  };
}
