import { resolve } from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../support/fixtures';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 600;
const PHONE_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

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

/** Saves the current state as `name`, light and dark at each viewport, and fails the test on an axe violation. */
export async function captureScreen(page, name, viewports = PHONE_VIEWPORTS) {
  const language = test.info().project.name;
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${language}.${colorScheme}.${viewport.width}.png`,
      });
    }
    expect.soft(await listViolations(page), `axe violations in ${name} (${colorScheme})`).toEqual([]);
  }
}
