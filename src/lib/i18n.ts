import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

import { stringsByNamespace } from '@/locales';
import type { Language } from '@/locales/define-strings';

export type { Language };

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

type Namespaces = typeof stringsByNamespace;

export type TranslationKey = KeyPath<{ [Name in keyof Namespaces]: Namespaces[Name]['en'] }>;
export type Translate = (key: TranslationKey, parameters?: Record<string, string | number>) => string;

const LANGUAGES: Language[] = ['en', 'es'];

const i18n = new I18n();
for (const [namespace, strings] of Object.entries(stringsByNamespace)) {
  i18n.store({ en: { [namespace]: strings.en }, es: { [namespace]: strings.es } });
}

/** One function per language, so that memoized components see a new `t` when the language changes. */
export const translateByLanguage: Record<Language, Translate> = {
  en: (key, parameters) => i18n.t(key, { ...parameters, locale: 'en' }),
  es: (key, parameters) => i18n.t(key, { ...parameters, locale: 'es' }),
};

/** Translates outside React. Components use `useTranslation`, which re-renders on a language change. */
export const translate: Translate = (key, parameters) => i18n.t(key, parameters);

export function getLanguage(): Language {
  return i18n.locale as Language;
}

export function setLanguage(language: Language): void {
  i18n.locale = language;
}

export function subscribeToLanguage(listener: () => void): () => void {
  return i18n.onChange(listener);
}

/** The first supported language among the device's preferences, else English. */
export function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap((locale) =>
    LANGUAGES.filter((language) => language === locale.languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}
