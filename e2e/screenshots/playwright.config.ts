import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/base-config';

export default defineConfig(baseConfig, {
  timeout: 300_000,
  projects: [
    { name: 'en', use: { locale: 'en-US' } },
    { name: 'es', use: { locale: 'es-ES' } },
  ],
});
