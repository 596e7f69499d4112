import { groupBy, once, sortBy, uniq } from 'es-toolkit';
import { Converter } from 'opencc-js/cn2t';

import type { CedictEntry } from './cedict.js';
import { readDataRows } from './data-files.js';
import { listLearnerSenses } from './learner-senses.js';
import type { Lexicon, LexiconWord } from './lexicon.js';
import { findReferencedWord, getMeanings, hasOrdinaryDefinition, isVariantSpelling } from './meanings.js';

/** The meanings that one traditional form has: 面 "face" and 麵 "noodles" are two senses of one word. */
export interface WordSense {
  traditional: string;
  meanings: string[];
}

// The package's type declarations do not resolve under NodeNext.
const getTraditionalConverter = once(() => Converter({ from: 'cn', to: 'tw' }) as (text: string) => string);

export function convertToTraditional(simplifiedText: string): string {
  return getTraditionalConverter()(simplifiedText);
}

const getUsualForms = once(
  () =>
    new Map(
      readDataRows('dictionary/usual-traditional-forms.txt').map(([simplified, ...forms]) => [
        simplified,
        forms,
      ]),
    ),
);

/** Returns the entries worth showing to a learner, the most common first. */
export function selectEntries({ simplified, entries }: LexiconWord): CedictEntry[] {
  if (entries.length === 1) return entries;
  const ordinaryEntries = entries.filter(hasOrdinaryDefinition);
  const standardEntries = ordinaryEntries.filter((entry) => !isVariantSpelling(entry));
  const usualForms = [...(getUsualForms().get(simplified) ?? []), convertToTraditional(simplified)];
  return sortBy([standardEntries, ordinaryEntries].find((tier) => tier.length > 0) ?? entries, [
    (entry) => Number(entry.isProperNoun),
    (entry) =>
      usualForms.includes(entry.traditional) ? usualForms.indexOf(entry.traditional) : usualForms.length,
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
  const entriesByTraditional = groupBy(selectEntries(word), (entry) => entry.traditional);
  return Object.entries(entriesByTraditional).map(([traditional, entries]) => ({
    traditional,
    meanings:
      listLearnerSenses(word).find((sense) => sense.traditional === traditional)?.meanings ??
      uniq(entries.flatMap((entry) => resolveMeanings(entry, lexicon))),
  }));
}

/** The project lists only the senses that a learner meets, so its list excludes the word's other `senses`. */
export function listWordMeanings(word: LexiconWord, senses: WordSense[]): string[] {
  const learnerSenses = listLearnerSenses(word);
  return uniq((learnerSenses.length > 0 ? learnerSenses : senses).flatMap((sense) => sense.meanings));
}
