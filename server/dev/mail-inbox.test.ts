import { expect, it, onTestFinished } from 'vitest';

import { startHttpServer } from '../src/http/http-server.js';
import { findFreePort } from '../test/free-port.js';
import { startMailInbox } from './mail-inbox.js';

it('names the variables to set when the SMTP port is in use', async () => {
  const { port, close } = await startHttpServer(() => {}, 0, '127.0.0.1');
  onTestFinished(close);

  await expect(startMailInbox({ smtp: port, web: await findFreePort() })).rejects.toThrow(
    /EADDRINUSE.*INBOX_SMTP_PORT/,
  );
});
