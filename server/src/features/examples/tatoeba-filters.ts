import { limits } from '../../limits.js';
import { countHanzi, isHanziText } from '../../text/hanzi.js';
import type { TextToken } from '../annotation/token-schemas.js';
import { hasObsceneChinese, isObsceneTranslation } from './obscenity-filter.js';
import type { TatoebaSentence, TranslationLanguage } from './tatoeba-file.js';

const MIN_HANZI_COUNT = 4;
const MAX_HANZI_COUNT = 24;
/** Digits and Latin letters would have no pinyin. */
const HANZI_AND_PUNCTUATION = /^[\p{Script=Han}\p{P}\s]+$/u;

export type SkipReason = 'too short' | 'too long' | 'digits or Latin text' | 'obscene' | 'unknown word';

/** The checks that need no annotation. One obscene translation rejects the sentence. */
export function findTextSkipReason(
  { hanzi, translations }: TatoebaSentence,
  language: TranslationLanguage,
): SkipReason | null {
  const hanziCount = countHanzi(hanzi);
  const hasLongText =
    hanzi.length > limits.lineLength || translations.some((text) => text.length > limits.translationLength);
  if (hanziCount > MAX_HANZI_COUNT || hasLongText) return 'too long';
  if (hanziCount < MIN_HANZI_COUNT) return 'too short';
  if (!HANZI_AND_PUNCTUATION.test(hanzi)) return 'digits or Latin text';
  return translations.some((text) => isObsceneTranslation(text, language)) ? 'obscene' : null;
}

export function findTokenSkipReason(tokens: TextToken[]): SkipReason | null {
  if (hasObsceneChinese(tokens)) return 'obscene';
  return tokens.some((token) => token.wordId === null && isHanziText(token.text)) ? 'unknown word' : null;
}
