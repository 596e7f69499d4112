import { minBy } from 'es-toolkit';

import type { ImportedLine } from './lyric-file-schemas.js';
import { isMostlyHanzi } from './row-classification.js';

const MAX_START_DIFFERENCE_MS = 1000;

interface TranslationTarget {
  hanzi: string;
  startMs: number | null;
}

interface MatchedTranslations {
  /** One entry per target line; null where the source has none. */
  translations: (string | null)[];
  unmatchedTexts: string[];
}

/** A translation-only text parses as lines whose `hanzi` holds the translation. */
function getTranslation({ hanzi, translation }: ImportedLine): string | undefined {
  return translation ?? (isMostlyHanzi(hanzi) ? undefined : hanzi);
}

function findNearestIndex(targets: TranslationTarget[], startMs: number): number | undefined {
  const differences = targets.map((target, index) => ({
    index,
    differenceMs: Math.abs((target.startMs ?? Infinity) - startMs),
  }));
  const nearest = minBy(differences, ({ differenceMs }) => differenceMs);
  return nearest && nearest.differenceMs <= MAX_START_DIFFERENCE_MS ? nearest.index : undefined;
}

/** Matches by lyric text in a bilingual source, else by start time, else by position. */
export function matchTranslations(
  sources: ImportedLine[],
  targets: TranslationTarget[],
): MatchedTranslations {
  const translations: (string | null)[] = targets.map(() => null);
  const unmatchedTexts: string[] = [];
  const isBilingual = sources.some(({ translation }) => translation !== undefined);
  const areTargetsTimed = targets.every(({ startMs }) => startMs !== null);

  const findIndexes = (source: ImportedLine, sourceIndex: number): number[] => {
    const sameTextIndexes = targets.flatMap(({ hanzi }, index) => (hanzi === source.hanzi ? [index] : []));
    if (isBilingual && sameTextIndexes.length > 0) return sameTextIndexes;
    if (source.startMs === null || !areTargetsTimed) return isBilingual ? [] : [sourceIndex];
    const nearestIndex = findNearestIndex(targets, source.startMs);
    return nearestIndex === undefined ? [] : [nearestIndex];
  };

  sources.forEach((source, sourceIndex) => {
    const text = getTranslation(source);
    if (text === undefined) {
      // A bilingual source may leave a lyric untranslated; a translation-only source has no lyrics.
      if (!isBilingual) unmatchedTexts.push(source.hanzi);
      return;
    }
    const indexes = findIndexes(source, sourceIndex);
    const openIndexes = indexes.filter((index) => translations[index] === null);
    for (const index of openIndexes) translations[index] = text;
    if (!indexes.some((index) => translations[index] === text)) unmatchedTexts.push(text);
  });
  return { translations, unmatchedTexts };
}
