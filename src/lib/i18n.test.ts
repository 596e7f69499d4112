import { getLocales, type Locale } from 'expo-localization';

import { stringsByNamespace } from '@/locales';

import apiDocument from '../../server/openapi.json';
import { getDeviceLanguage, translateByLanguage } from './i18n';

function listPlaceholders(strings: object | string, path = ''): string[] {
  if (typeof strings !== 'string') {
    return Object.entries(strings).flatMap(([key, value]) => listPlaceholders(value, `${path}.${key}`));
  }
  return (strings.match(/%\{\w+\}/g) ?? []).map((placeholder) => `${path} ${placeholder}`);
}

it("has a text for each of the server's error codes", () => {
  const serverCodes = apiDocument.components.schemas.ErrorCode.enum;

  expect(serverCodes.filter((code) => !(code in stringsByNamespace.errors.en))).toEqual([]);
});

it.each(Object.entries(stringsByNamespace))(
  'uses the same placeholders in both languages of %s',
  (_name, strings) => {
    expect(new Set(listPlaceholders(strings.es))).toEqual(new Set(listPlaceholders(strings.en)));
  },
);

it("inserts a user's text literally", () => {
  expect(translateByLanguage.en('common.increase', { name: '$& %{name}' })).toBe('Increase: $& %{name}');
});

it.each([
  [['zh', 'es', 'en'], 'es'],
  [['fr'], 'en'],
])('selects from the device languages %j the language %s', (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValueOnce(locales as [Locale, ...Locale[]]);

  expect(getDeviceLanguage()).toBe(expectedLanguage);
});
