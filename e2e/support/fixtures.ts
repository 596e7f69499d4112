import { test as baseTest, expect } from '@playwright/test';
import { I18n } from 'i18n-js';

import type { Translate } from '../../src/lib/i18n';
import { stringsByNamespace } from '../../src/locales';
import { apiUrl } from './addresses';

export { expect };

export function createTranslate(language: string): Translate {
  const strings = Object.entries(stringsByNamespace).map(([namespace, byLanguage]) => [
    namespace,
    byLanguage[language],
  ]);
  const i18n = new I18n({ [language]: Object.fromEntries(strings) }, { locale: language });
  return (key, parameters) => i18n.t(key, parameters);
}

/** expo-video's browser player leaves the promise of HTMLMediaElement.play() unhandled. */
const MEDIA_REJECTION_PATTERN = /play\(\) request was interrupted|no supported source/;

function setApiUrl(context) {
  return context.addInitScript((url) => Object.assign(globalThis, { TONELARK_API_URL: url }), apiUrl);
}

export const test = baseTest.extend({
  context: async ({ context }, provideFixture) => {
    const uncaughtErrors = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await setApiUrl(context);
    await provideFixture(context);
    expect(uncaughtErrors.filter(({ message }) => !MEDIA_REJECTION_PATTERN.test(message))).toEqual([]);
  },

  /** A page with storage of its own. */
  secondDevice: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await setApiUrl(context);
    await provideFixture(await context.newPage());
    await context.close();
  },

  /** Calls the API directly, signed out. */
  api: async ({ playwright }, provideFixture) => {
    const api = await playwright.request.newContext({ baseURL: apiUrl });
    await provideFixture(api);
    await api.dispose();
  },

  /** The app's strings in the browser's language. */
  t: ({ locale }, provideFixture) => provideFixture(createTranslate(locale.slice(0, 2))),
});

/** Returns the first published song that matches `query`, with its lines. */
export async function findSong(api, query = '等你回来') {
  const { items } = await (await api.get('/songs', { params: { query } })).json();
  const { lines } = await (await api.get(`/songs/${items[0].id}/lines`)).json();
  return { ...items[0], lines };
}
