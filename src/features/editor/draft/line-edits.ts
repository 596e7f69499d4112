import type { Schemas } from '@/lib/api/types';
import type { Language } from '@/lib/i18n';

import type { DraftLine } from './draft-types';

export const TRANSLATION_LANGUAGES = ['en', 'es'] as const;

export const translationFieldByLanguage = { en: 'translationEn', es: 'translationEs' } as const;

export function updateLine(
  lines: DraftLine[],
  lineId: string,
  update: (line: DraftLine) => DraftLine,
): DraftLine[] {
  return lines.map((line) => (line.id === lineId ? update(line) : line));
}

export function insertLine(lines: DraftLine[], index: number, id: string): DraftLine[] {
  const line = {
    id,
    startMs: null,
    endMs: null,
    hanzi: '',
    translationEn: '',
    translationEs: '',
    tokens: [],
  };
  return [...lines.slice(0, index), line, ...lines.slice(index)];
}

export function deleteLine(lines: DraftLine[], lineId: string): DraftLine[] {
  return lines.filter(({ id }) => id !== lineId);
}

export function isLineBlank({ hanzi, translationEn, translationEs, startMs }: DraftLine): boolean {
  return startMs === null && hanzi + translationEn + translationEs === '';
}

/** Normalizes as the server does, so that the tokens it generates spell the stored text. */
export function setHanzi(line: DraftLine, hanzi: string): DraftLine {
  return { ...line, hanzi: hanzi.trim().normalize('NFC') };
}

/** An editor who writes a translation has thereby checked it. */
export function setTranslation(line: DraftLine, language: Language, text: string): DraftLine {
  return {
    ...line,
    [translationFieldByLanguage[language]]: text.trim(),
    aiDraftedLanguages: line.aiDraftedLanguages?.filter((draftedLanguage) => draftedLanguage !== language),
  };
}

export function isAiDrafted(line: DraftLine): boolean {
  return Boolean(line.aiDraftedLanguages?.length);
}

/** Also clears the mark from repeats of the line that have the same translations. */
export function approveTranslations(lines: DraftLine[], approvedLine: DraftLine): DraftLine[] {
  const fields = ['hanzi', 'translationEn', 'translationEs'] as const;
  return lines.map((line) =>
    fields.every((field) => line[field] === approvedLine[field]) ? { ...line, aiDraftedLanguages: [] } : line,
  );
}

/** Counts distinct texts, because a repeated line is translated once. */
export function countUntranslatedTexts(lines: DraftLine[], language: Language): number {
  const untranslatedLines = lines.filter(
    (line) => line[translationFieldByLanguage[language]] === '' && line.tokens.some(({ pinyin }) => pinyin),
  );
  return new Set(untranslatedLines.map(({ hanzi }) => hanzi)).size;
}

/** A line that the import has no translation for keeps its own. */
export function applyTranslations(
  lines: DraftLine[],
  language: Language,
  translationByLineId: Map<string, string | null | undefined>,
): DraftLine[] {
  return lines.map((line) => {
    const translation = translationByLineId.get(line.id);
    return translation ? setTranslation(line, language, translation) : line;
  });
}

/**
 * Omits ids and tokens, so that the server keeps those of matching lines. The nth repeat of a text takes from
 * its nth current line whatever the import lacks: translations, and times if the import has none.
 */
export function createImportedLineInputs(
  importedLines: Schemas['ImportedLine'][],
  currentLines: DraftLine[],
  language: Language,
): Schemas['DraftLineInput'][] {
  return importedLines.map(({ translation, ...line }, index) => {
    const repeatIndex = importedLines.slice(0, index).filter(({ hanzi }) => hanzi === line.hanzi).length;
    const matchingLines = currentLines.filter(({ hanzi }) => hanzi === line.hanzi);
    const { startMs, endMs, segments } = (line.startMs === null && matchingLines[repeatIndex]) || line;
    const translatedLine = matchingLines[repeatIndex] ?? matchingLines[0];
    return {
      hanzi: line.hanzi,
      startMs,
      endMs,
      segments,
      translationEn: translatedLine?.translationEn ?? '',
      translationEs: translatedLine?.translationEs ?? '',
      ...(translation && { [translationFieldByLanguage[language]]: translation }),
      aiDraftedLanguages: translatedLine?.aiDraftedLanguages?.filter(
        (draftedLanguage) => !translation || draftedLanguage !== language,
      ),
    };
  });
}
