import { resolve } from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../support/fixtures';
import { emulateDevice, HOME_INDICATOR_STYLE, PHONE, SMALL_PHONE } from './devices';
import { runWithFontScale } from './font-scale';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 600;
const LARGE_FONT_SCALE = 2;

async function listViolations(page) {
  // The app has no frames, so axe needs no second page to merge their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

async function saveScreenshot(page, name, variant, subject) {
  const language = test.info().project.name;
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${name}.${language}.${variant}.png`,
    style: HOME_INDICATOR_STYLE,
  });
}

/**
 * Saves the current state as `name`: light and dark on both phones and on `extraDevices`, then with large text.
 * `subject` is a locator to scroll into view in each picture. Fails the test on an axe violation.
 */
export async function captureScreen(page, name, { extraDevices = [], subject = undefined } = {}) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const device of [...extraDevices, SMALL_PHONE, PHONE]) {
      await emulateDevice(page, device);
      await saveScreenshot(page, name, `${colorScheme}.${device.width}`, subject);
    }
    expect.soft(await listViolations(page), `axe violations in ${name} (${colorScheme})`).toEqual([]);
  }
  await runWithFontScale(page, LARGE_FONT_SCALE, () =>
    saveScreenshot(page, name, 'light.large-text', subject),
  );
}
