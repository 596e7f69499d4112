export function removeDiacritics(text: string): string {
  return text.normalize('NFKD').replace(/[\u0300-\u036F]/g, '');
}

/** Spells a word's space-separated syllables as one: `shí jiān` → `shíjiān`, `kě ài` → `kě’ài`. */
export function joinSyllables(pinyin: string): string {
  return pinyin.replace(/ (.)/g, (_match, initial: string) =>
    /[aeo]/i.test(removeDiacritics(initial)) ? `’${initial}` : initial,
  );
}
