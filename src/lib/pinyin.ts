import { foldText } from './fold-text';

/** Spells a word's space-separated syllables as one: `shí jiān` → `shíjiān`, `kě ài` → `kě’ài`. */
export function joinSyllables(pinyin: string): string {
  return pinyin.replace(/ (.)/g, (_match, initial: string) =>
    /[aeo]/.test(foldText(initial)) ? `’${initial}` : initial,
  );
}
