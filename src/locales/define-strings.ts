export type Language = 'en' | 'es';

interface StringTree {
  [key: string]: string | StringTree;
}

/**
 * Declares a feature's strings; `es` must have exactly the keys of `en`.
 * `%{name}` is a placeholder, and `{ one, other }` is a plural selected by the `count` parameter.
 */
export function defineStrings<Strings extends StringTree>(strings: {
  en: Strings;
  es: NoInfer<Strings>;
}): Record<Language, Strings> {
  return strings;
}
