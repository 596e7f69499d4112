import { callApi } from '@/lib/api/client';
import { limits } from '@/lib/api/limits.generated';
import type { Schemas } from '@/lib/api/types';
import { type CreateUploadBody, uploadFile } from '@/lib/api/upload-file';
import type { Language } from '@/lib/i18n';

import { putDraft } from '../draft/draft-api';
import type { DraftSession } from '../draft/draft-session';
import { applyTranslations, createImportedLineInputs } from '../draft/line-edits';
import { pickLyricFile } from '../file-pickers';
import { invalidateDraftWords } from '../words/draft-words';

type ImportedLyrics = Schemas['ImportedLyrics'];

export type ImportMode = 'lyrics' | 'translations';

export interface ImportResult extends Pick<ImportedLyrics, 'warnings' | 'omittedRows'> {
  mode: ImportMode;
  lineCount: number;
  /** Translations for which no line was found. */
  unmatchedTexts: string[];
}

/** Resolves to null when the picker is dismissed. */
export async function parseChosenFile(createBody: CreateUploadBody): Promise<ImportedLyrics | null> {
  const file = await pickLyricFile();
  if (!file) return null;
  return uploadFile({
    path: '/editor/lyrics/import?untimed=allow',
    file,
    maxBytes: limits.lyricFileBytes,
    createBody,
  });
}

export function parsePastedText(text: string): Promise<ImportedLyrics> {
  return callApi((api) => api.POST('/editor/lyrics/parse', { body: { text } }));
}

export async function importLyrics(
  session: DraftSession,
  { lines: importedLines, warnings, omittedRows }: ImportedLyrics,
  language: Language,
): Promise<ImportResult> {
  await session.runServerEdit(async (revision, content) => {
    const lines = createImportedLineInputs(importedLines, content.lines, language);
    return { draft: await putDraft(session.draftId, { revision, ...content.details, lines }) };
  });
  invalidateDraftWords(session);
  return { mode: 'lyrics', lineCount: importedLines.length, warnings, omittedRows, unmatchedTexts: [] };
}

export async function importTranslations(
  session: DraftSession,
  { lines: sourceLines, omittedRows }: ImportedLyrics,
  language: Language,
): Promise<ImportResult> {
  const { lines } = session.store.getState().content;
  const body = { sourceLines, lines: lines.map(({ hanzi, startMs }) => ({ hanzi, startMs })) };
  const { translations, unmatchedTexts } = await callApi((api) =>
    api.POST('/editor/lyrics/match-translations', { body }),
  );
  const translationByLineId = new Map(lines.map(({ id }, index) => [id, translations[index]]));
  session.editLines((currentLines) => applyTranslations(currentLines, language, translationByLineId));
  const lineCount = translations.filter(Boolean).length;
  return { mode: 'translations', lineCount, warnings: [], omittedRows, unmatchedTexts };
}
