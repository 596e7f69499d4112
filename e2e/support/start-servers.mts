import { execSync, spawn } from 'node:child_process';

import { ports } from './addresses';

if (!process.env.E2E_PREVIEW_URL)
  execSync('npx expo export --platform web', { cwd: 'dev', stdio: 'inherit' });

const server = spawn(process.execPath, ['--import', 'tsx', 'test/e2e-server.ts'], {
  cwd: 'server',
  stdio: 'inherit',
  env: {
    ...process.env,
    PORT: String(ports.api),
    PREVIEW_PORT: String(ports.preview),
    INBOX_SMTP_PORT: String(ports.inboxSmtp),
    INBOX_WEB_PORT: String(ports.inboxWeb),
  },
});
process.on('SIGTERM', () => server.kill());
server.on('exit', (exitCode) => process.exit(exitCode ?? 1));
