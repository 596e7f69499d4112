import { resolve } from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { apiUrl, previewUrl } from './addresses';

/** Chromium at phone size, on the development entry's browser preview and the real server. */
export const baseConfig = defineConfig({
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  outputDir: resolve(__dirname, '../../test-results'),
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
  webServer: {
    command: 'npm run e2e:servers',
    cwd: resolve(__dirname, '../..'),
    url: `${apiUrl}/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 15 * 60_000,
  },
});
