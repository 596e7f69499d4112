import { getWordMeanings } from '@/features/dictionary/localized-content';
import type { VocabEntry } from '@/features/sync/engine/sync-types';
import { foldText } from '@/lib/fold-text';
import type { Language } from '@/lib/i18n';

export interface VocabFilter {
  query: string;
  origin: VocabEntry['origin'] | 'all';
  /** Null selects the words that are not in HSK. */
  hskLevel: number | null | 'all';
}

export const EMPTY_FILTER: VocabFilter = { query: '', origin: 'all', hskLevel: 'all' };

interface SearchTerms {
  /** The toneless pinyin from each syllable to the end, so that a match starts at a syllable. */
  pinyinSuffixes: string[];
  textByLanguage: Record<Language, string>;
}

const searchTermsByWord = new WeakMap<VocabEntry['word'], SearchTerms>();

function getSearchTerms(word: VocabEntry['word']): SearchTerms {
  let terms = searchTermsByWord.get(word);
  if (!terms) {
    const syllables = foldText(word.pinyin).split(' ');
    const createText = (language: Language): string =>
      foldText([word.hanzi, word.traditional, ...getWordMeanings(word, language)].join('\n'));
    terms = {
      pinyinSuffixes: syllables.map((_syllable, index) => syllables.slice(index).join('')),
      textByLanguage: { en: createText('en'), es: createText('es') },
    };
    searchTermsByWord.set(word, terms);
  }
  return terms;
}

function createQueryMatcher(query: string, language: Language): (word: VocabEntry['word']) => boolean {
  const text = foldText(query).trim();
  if (text === '') return () => true;
  // Learners type tones as digits, and ü as v or u:.
  const pinyin = text.replace(/[\s'’:1-5]/g, '').replaceAll('v', 'u');

  return (word) => {
    const { pinyinSuffixes, textByLanguage } = getSearchTerms(word);
    return (
      textByLanguage[language].includes(text) ||
      (pinyin !== '' && pinyinSuffixes.some((suffix) => suffix.startsWith(pinyin)))
    );
  };
}

/** Returns the first `limit` matches, and reads no further than that. */
export function findEntries(
  entries: readonly VocabEntry[],
  { query, origin, hskLevel }: VocabFilter,
  { language, limit }: { language: Language; limit: number },
): VocabEntry[] {
  const matchesQuery = createQueryMatcher(query, language);
  const matches: VocabEntry[] = [];
  for (const entry of entries) {
    if (matches.length === limit) break;
    if (origin !== 'all' && entry.origin !== origin) continue;
    if (hskLevel !== 'all' && entry.word.hskLevel !== hskLevel) continue;
    if (matchesQuery(entry.word)) matches.push(entry);
  }
  return matches;
}
