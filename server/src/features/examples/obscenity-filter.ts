import { escapeRegExp } from 'es-toolkit';
import englishTerms from 'naughty-words/en.json' with { type: 'json' };
import spanishTerms from 'naughty-words/es.json' with { type: 'json' };
import chineseTerms from 'naughty-words/zh.json' with { type: 'json' };
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import type { TextToken } from '../annotation/token-schemas.js';
import type { TranslationLanguage } from './tatoeba-file.js';

const chineseTermSet = new Set(chineseTerms);
const inflectedEnglishMatcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

function createTermPattern(terms: string[]): RegExp {
  return new RegExp(`(?<!\\p{L})(?:${terms.map(escapeRegExp).join('|')})(?:e?s)?(?!\\p{L})`, 'iu');
}

const termPatterns = { en: createTermPattern(englishTerms), es: createTermPattern(spanishTerms) };

export function isObsceneTranslation(text: string, language: TranslationLanguage): boolean {
  return termPatterns[language].test(text) || (language === 'en' && inflectedEnglishMatcher.hasMatch(text));
}

/** Matches runs of whole tokens, because listed terms such as 奶 and 性 are also parts of ordinary words. */
export function hasObsceneChinese(tokens: TextToken[]): boolean {
  return tokens.some((_, start) => {
    let text = '';
    return tokens.slice(start).some((token) => {
      text += token.simplified;
      return chineseTermSet.has(text);
    });
  });
}
