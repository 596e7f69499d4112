import { groupBy, once, sortBy, uniq } from 'es-toolkit';
import { Converter } from 'opencc-js/cn2t';
import type { CedictEntry } from './cedict.js';
import type { Lexicon, LexiconWord } from './lexicon.js';
import { findReferencedWord, getMeanings, hasOrdinaryDefinition } from './meanings.js';
import type { WordSense } from './word-schemas.js';

const getTraditionalConverter = once(() => Converter({ from: 'cn', to: 'tw' }));

export function convertToTraditional(simplifiedText: string): string {
  return getTraditionalConverter()(simplifiedText);
}

/** Returns the entries worth showing to a learner, the most common first. */
export function selectEntries(word: LexiconWord): CedictEntry[] {
  if (word.entries.length === 1) return word.entries;
  const ordinaryEntries = word.entries.filter(hasOrdinaryDefinition);
  const usualTraditional = convertToTraditional(word.simplified);
  return sortBy(ordinaryEntries.length > 0 ? ordinaryEntries : word.entries, [
    (entry) => Number(entry.isProperNoun),
    (entry) => Number(entry.traditional !== usualTraditional),
    (entry) => -entry.definitions.split('/').length,
  ]);
}

/** Replaces a bare pointer ("erhua variant of 玩") with the meanings of the word that it points to. */
function resolveMeanings(entry: CedictEntry, lexicon: Lexicon): string[] {
  const reference = hasOrdinaryDefinition(entry) ? null : findReferencedWord(entry);
  const candidates = (reference && lexicon.wordsBySimplified.get(reference.simplified)) ?? [];
  const target = candidates.find((word) => word.reading === reference?.reading) ?? candidates[0];
  return getMeanings((target && selectEntries(target).find(hasOrdinaryDefinition)) ?? entry);
}

export function getSenses(word: LexiconWord, lexicon: Lexicon): WordSense[] {
  const entries = selectEntries(word);
  const entriesByTraditional = groupBy(entries, (entry) => entry.traditional);
  return uniq(entries.map((entry) => entry.traditional)).map((traditional) => ({
    traditional,
    meanings: uniq(
      (entriesByTraditional[traditional] ?? []).flatMap((entry) => resolveMeanings(entry, lexicon)),
    ),
  }));
}
