import type { Language } from '../../http/common-schemas.js';
import type { LineContext } from '../../integrations/ai/ai-client.js';
import { joinPinyin } from '../annotation/token-text.js';
import type { LineInSong } from './song-service.js';

/** Describes a line for the AI client. */
export function toLineContext(
  { song, line, previousLine, nextLine }: LineInSong,
  language: Language,
): LineContext {
  return {
    songTitle: `${song.titleHanzi} (${song.title})`,
    hanzi: line.hanzi,
    pinyin: joinPinyin(line.tokens),
    translation: (language === 'es' && line.translationEs) || line.translationEn,
    words: line.tokens.map((token) => token.text),
    previousLine: previousLine?.hanzi ?? null,
    nextLine: nextLine?.hanzi ?? null,
  };
}
