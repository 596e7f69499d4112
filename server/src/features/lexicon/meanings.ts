import { uniq } from 'es-toolkit';

import type { CedictEntry } from './cedict.js';
import { formatPinyin } from './readings.js';

const PRONUNCIATION_OR_CLASSIFIER_NOTE =
  /^(?:CL:|\(?(?:also|Taiwan|colloquial|coll\.|old|Japanese) pr\. |also written )/;
const CROSS_REFERENCE =
  /^(?:\([^)]*\) )?(?:(?:[\w-]+ ){0,2}variant of|see(?: also)?|used in|same as) [^\sa-z]/;
const NAME_ONLY = /^(?:(?:[\w-]+ ){0,2}surname \S+$|used in (?:\w+ )?names|used in transliteration)/;
const OBSCURE_OR_VULGAR = /\((?:archaic|old|vulgar|classical)\)/;
/** Definitions that only distract from a word's other meanings: radical names, digits and bare pointers. */
const MARGINAL = /Kangxi radical|^\d+$|^abbr\. for [^\s,]+$/;
const REFERENCED_WORD = /(?:variant of|see|same as) (?:[^\s|[]+\|)?([^\s|[,]+)(?:\[([^\]]+)\])?/;

const EXPANSIONS: [pattern: RegExp, replacement: string][] = [
  [/\bsb\b/g, 'someone'],
  [/\bsth\b/g, 'something'],
  [/\babbr\. (?:for|of) /g, 'short for '],
  [/\bcoll\./g, 'informal'],
  [/\bderog\./g, 'derogatory'],
  [/\besp\./g, 'especially'],
  [/\busu\./g, 'usually'],
  [/(?<=^|; )(?:fig|lit)\.(?= )/g, '($&)'],
  [/\bfig\./g, 'figuratively'],
  [/\blit\./g, 'literally'],
  [/\(onom\.\)/g, '(sound)'],
  [/\(Tw\)/g, '(Taiwan)'],
];

function expandAbbreviations(definition: string): string {
  return EXPANSIONS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), definition);
}

function removeMarkup(definition: string): string {
  return definition
    .replace(/\s*\((?:CL:|(?:also|Taiwan|colloquial|coll\.) pr\. )[^)]*\)/g, '')
    .replace(/[,;]?\s*CL:\S+/g, '')
    .replace(/[^\s|(,"]+\|(?=\S)/g, '')
    .replace(/(\S?)\[([^\]]*\d[^\]]*)\]/g, (_match, previous: string, reading: string) =>
      previous === '' || previous === '('
        ? previous + formatPinyin(reading.toLowerCase().replace(/(\d)(?=[a-z])/g, '$1 '))
        : previous,
    )
    .replace(/\((?:bound form|loanword)\) ?/g, '')
    .trim();
}

function splitDefinitions(entry: CedictEntry): string[] {
  return entry.definitions
    .split('/')
    .filter((definition) => !PRONUNCIATION_OR_CLASSIFIER_NOTE.test(definition));
}

function isOrdinaryDefinition(definition: string): boolean {
  return !CROSS_REFERENCE.test(definition) && !NAME_ONLY.test(definition);
}

/** False for an entry that is only a surname or a pointer to another entry. */
export function hasOrdinaryDefinition(entry: CedictEntry): boolean {
  return splitDefinitions(entry).some(isOrdinaryDefinition);
}

/** True for a rare spelling, even if the entry repeats some definitions of the usual one. */
export function isVariantSpelling(entry: CedictEntry): boolean {
  return /^[^/]*variant of /.test(entry.definitions);
}

/** Returns the word that a "variant of" or "see" entry points to. */
export function findReferencedWord(entry: CedictEntry): { simplified: string; reading?: string } | null {
  const [, simplified, reading] = REFERENCED_WORD.exec(entry.definitions) ?? [];
  return simplified === undefined ? null : { simplified, reading: reading?.toLowerCase() };
}

/** Returns the first non-empty tier: everyday definitions, then marginal ones, then obscure ones, then names and pointers. */
export function getMeanings(entry: CedictEntry): string[] {
  const definitions = splitDefinitions(entry);
  const ordinary = definitions.filter(isOrdinaryDefinition);
  const everyday = ordinary.filter((definition) => !OBSCURE_OR_VULGAR.test(definition));
  const central = everyday.filter((definition) => !MARGINAL.test(definition));
  const tier = [central, everyday, ordinary, definitions].find((candidates) => candidates.length > 0);
  return uniq((tier ?? entry.definitions.split('/')).map(removeMarkup).map(expandAbbreviations)).filter(
    (meaning) => meaning !== '',
  );
}
