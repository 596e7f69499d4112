export const SMALL_PHONE = { width: 320, height: 640, insets: { top: 20 } };
export const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const LANDSCAPE_PHONE = { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } };
export const TABLET = { width: 820, height: 1180, insets: { top: 24, bottom: 20 } };

/** Draws the home indicator on a device that has one, so that a picture shows what it would cover. */
export const HOME_INDICATOR_STYLE = `
  html::after {
    content: '';
    position: fixed;
    z-index: 10000;
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: min(5px, env(safe-area-inset-bottom));
    border-radius: 3px;
    background: gray;
  }`;

const sessionsByPage = new WeakMap();

/** Gives the page the size and the safe areas of `device`. */
export async function emulateDevice(page, { width, height, insets }) {
  // An override ends with the DevTools session that set it, so the session stays open.
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
  await sessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/** Headless Chromium has no voices, and a phone usually has a Mandarin one. Call it before the first `goto`. */
export function installMandarinVoice(page) {
  return page.addInitScript(() => {
    speechSynthesis.getVoices = () => [{ voiceURI: 'mandarin', name: 'Mandarin', lang: 'zh-CN' }];
  });
}
