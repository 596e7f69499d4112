import { parseReadingField, readDataRows } from './data-files.js';
import { isSameSyllable } from './readings.js';

export interface HskLevels {
  getLevel(simplified: string, reading: string): number | null;
  /** The listed level, else the lowest level of a listed word that contains it, else the highest of its parts. */
  estimateLevel(simplified: string, reading: string): number | null;
}

interface Occurrence {
  syllables: string[];
  level: number;
}

export function loadHskLevels(): HskLevels {
  const listedLevels = new Map<string, number>();
  const occurrencesByText = new Map<string, Occurrence[]>();

  for (const [word = '', readingField = '', levelField] of readDataRows('dictionary/hsk-levels.txt')) {
    const reading = parseReadingField(readingField);
    const syllables = reading.split(' ');
    const level = Number(levelField);
    listedLevels.set(`${word} ${reading}`, level);
    for (let start = 0; start < word.length; start++) {
      for (let end = start + 1; end <= word.length; end++) {
        const text = word.slice(start, end);
        const occurrences = occurrencesByText.get(text) ?? [];
        occurrences.push({ syllables: syllables.slice(start, end), level });
        occurrencesByText.set(text, occurrences);
      }
    }
  }

  function getLevel(simplified: string, reading: string): number | null {
    return listedLevels.get(`${simplified} ${reading}`) ?? null;
  }

  /** Returns Infinity if the text is neither listed nor contained in a listed word with these syllables. */
  function findListedOrContainingLevel(text: string, syllables: string[]): number {
    const containingLevels = (occurrencesByText.get(text) ?? [])
      .filter((occurrence) =>
        occurrence.syllables.every((syllable, index) => isSameSyllable(syllable, syllables[index] ?? '')),
      )
      .map((occurrence) => occurrence.level);
    return getLevel(text, syllables.join(' ')) ?? Math.min(...containingLevels);
  }

  /** Returns the highest level among the parts, for the partition where that level is lowest. */
  function findLevelOfParts(characters: string[], syllables: string[]): number {
    const prefixLevels = [0];
    for (let end = 1; end <= characters.length; end++) {
      const levels = prefixLevels.map((prefixLevel, start) =>
        Math.max(
          prefixLevel,
          findListedOrContainingLevel(characters.slice(start, end).join(''), syllables.slice(start, end)),
        ),
      );
      prefixLevels.push(Math.min(...levels));
    }
    return prefixLevels[characters.length] ?? Infinity;
  }

  function estimateLevel(simplified: string, reading: string): number | null {
    const syllables = reading.split(' ');
    const directLevel = findListedOrContainingLevel(simplified, syllables);
    const level = Number.isFinite(directLevel) ? directLevel : findLevelOfParts([...simplified], syllables);
    return Number.isFinite(level) ? level : null;
  }

  return { getLevel, estimateLevel };
}
