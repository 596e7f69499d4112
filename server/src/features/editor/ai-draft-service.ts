import { and, eq, inArray, sql } from 'drizzle-orm';
import { uniq, zip } from 'es-toolkit';

import { words } from '../../db/schema/dictionary.js';
import type { Dependencies } from '../../dependencies.js';
import type { Language } from '../../http/common-schemas.js';
import { requireAiClient, type WordDraft } from '../../integrations/ai/ai-client.js';
import { limits } from '../../limits.js';
import { hasHanzi } from '../../text/hanzi.js';
import { listAddedWords } from '../dictionary/word-editing.js';
import type { AnnotatedExample } from '../examples/example-order.js';
import { annotateExamples, storeExamples } from '../examples/example-store.js';
import type { Catalogue } from '../songs/catalogue.js';
import { assertRevision, getDraftRow } from './draft-rows.js';
import type { Draft, DraftLine } from './draft-schemas.js';
import type { DraftService } from './draft-service.js';
import type { DraftWords } from './word-edit-schemas.js';
import type { WordEditService } from './word-edit-service.js';

// Small enough for the provider to answer within the AI client's 12 s deadline.
const LINES_PER_BATCH = 15;
const WORDS_PER_BATCH = 8;

const translationFieldByLanguage = { en: 'translationEn', es: 'translationEs' } as const;

type DraftedWord = [target: DraftWords['words'][number], draft: WordDraft];

/** Each call fills one batch of what is missing, and never replaces what is there. */
export interface AiDraftService {
  draftTranslations(
    draftId: string,
    revision: number,
    language: Language,
  ): Promise<{ draft: Draft; remainingCount: number }>;
  /** `cursor` moves past words whose drafted example was unusable, which would otherwise repeat forever. */
  draftWords(
    draftId: string,
    cursor?: string,
  ): Promise<{ nextCursor: string | null; remainingCount: number }>;
}

interface AiDraftServiceOptions extends Pick<Dependencies, 'database' | 'annotator' | 'aiClient'> {
  catalogue: Catalogue;
  draftService: DraftService;
  wordEditService: WordEditService;
}

function listUntranslatedTexts(lines: DraftLine[], language: Language): string[] {
  const untranslatedLines = lines.filter((line) => line[translationFieldByLanguage[language]] === '');
  return uniq(untranslatedLines.map(({ hanzi }) => hanzi)).filter(hasHanzi);
}

function fillTranslation(line: DraftLine, language: Language, translation: string | undefined): DraftLine {
  const field = translationFieldByLanguage[language];
  if (line[field] !== '' || !translation) return line;
  const aiDraftedLanguages = uniq([...(line.aiDraftedLanguages ?? []), language]);
  return { ...line, [field]: truncateText(translation, limits.translationLength), aiDraftedLanguages };
}

/** Text past a limit would make the editor's next save of it fail. */
function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

export function createAiDraftService(options: AiDraftServiceOptions): AiDraftService {
  const { database, annotator, aiClient, catalogue, draftService, wordEditService } = options;

  /** Returns, by word id, the sentences that use their word as a token, with its reading. */
  async function indexUsableExamples(draftedWords: DraftedWord[]): Promise<Map<string, AnnotatedExample>> {
    const wordsWithoutExample = draftedWords.filter(([{ missing }]) => missing.includes('example'));
    const examples = await annotateExamples(
      annotator,
      wordsWithoutExample.map(([, { example }]) => ({ ...example, source: 'ai', credit: null })),
      { addedWords: await listAddedWords(database) },
    );
    const wordIds = wordsWithoutExample.map(([{ word }]) => word.id);
    return new Map(
      zip(wordIds, examples).filter(([id, { tokens }]) => tokens.some(({ wordId }) => wordId === id)),
    );
  }

  async function storeDraftedWords(draftedWords: DraftedWord[]): Promise<void> {
    const exampleByWordId = await indexUsableExamples(draftedWords);
    await catalogue.applyChange(async (transaction) => {
      for (const [{ word }, { meaningsEs }] of draftedWords) {
        await transaction
          .update(words)
          .set({
            meaningsEs: meaningsEs.map((meaning) => truncateText(meaning, limits.meaningLength)),
            isSpanishEdited: true,
            isAiDrafted: true,
          })
          .where(and(eq(words.id, word.id), sql`json_length(${words.meaningsEs}) = 0`));
      }
      await storeExamples(transaction, [...exampleByWordId.values()]);
      await transaction
        .update(words)
        .set({ isAiDrafted: true })
        .where(inArray(words.id, [...exampleByWordId.keys()]));
    });
  }

  return {
    async draftTranslations(draftId, revision, language) {
      const client = requireAiClient(aiClient);
      const row = await getDraftRow(database, draftId);
      assertRevision(row, revision);
      const texts = listUntranslatedTexts(row.lines, language);
      const batch = texts.splice(0, LINES_PER_BATCH);
      if (batch.length === 0) return { draft: await draftService.getDraft(draftId), remainingCount: 0 };

      const translations = await client.draftTranslations({
        songTitle: row.titleHanzi || row.title,
        lines: batch,
        language,
      });
      const translationByHanzi = new Map(zip(batch, translations));
      const lines = row.lines.map((line) =>
        fillTranslation(line, language, translationByHanzi.get(line.hanzi)),
      );
      return {
        draft: await draftService.saveDraft(draftId, { ...row, lines }),
        remainingCount: texts.length,
      };
    },

    async draftWords(draftId, cursor) {
      const client = requireAiClient(aiClient);
      const draftWords = (await wordEditService.listDraftWords(draftId)).words;
      const cursorIndex = draftWords.findIndex(({ word }) => word.id === cursor);
      const targets = draftWords.slice(cursorIndex + 1).filter(({ missing }) => missing.length > 0);
      const batch = targets.splice(0, WORDS_PER_BATCH);
      if (batch.length > 0) {
        const requests = batch.map(({ word: { hanzi, pinyin, meaningsEn } }) => ({
          hanzi,
          pinyin,
          meaningsEn,
        }));
        await storeDraftedWords(zip(batch, await client.draftWords(requests)));
      }
      const nextCursor = targets.length > 0 ? (batch.at(-1)?.word.id ?? null) : null;
      return { nextCursor, remainingCount: targets.length };
    },
  };
}
