import { fileURLToPath } from 'node:url';

import { type Config, readConfig } from '../src/config.js';

export const inboxPorts = {
  smtp: Number(process.env.INBOX_SMTP_PORT ?? 1025),
  web: Number(process.env.INBOX_WEB_PORT ?? 1080),
};

export function readDevelopmentConfig(environment: NodeJS.ProcessEnv): Config {
  return readConfig({
    DATABASE_URL: 'mysql://root@127.0.0.1:3306/tonelark_dev',
    PORT: '3000',
    SMTP_URL: `smtp://127.0.0.1:${inboxPorts.smtp}`,
    MAIL_FROM: 'Tonelark <hello@tonelark.test>',
    AUTH_SECRET: 'development-only-authentication-secret',
    PURCHASE_WEBHOOK_SECRET: 'development-only-purchase-webhook-secret',
    MEDIA_DIRECTORY: fileURLToPath(new URL('../.local/media', import.meta.url)),
    ...environment,
  });
}
