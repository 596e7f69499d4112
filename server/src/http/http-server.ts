import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { OperatorError } from '../operator-error.js';

// Longer than the AI deadline, so that a tutor call in progress finishes.
const SHUTDOWN_TIMEOUT_MS = 15_000;
// Longer than the 60 s idle timeout of common load balancers, which otherwise reuse a closed connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// A 100 MB upload on a slow connection outlasts Node's 5-minute default.
const REQUEST_TIMEOUT_MS = 30 * 60_000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  port: number,
  host?: string,
): Promise<HttpServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    listener,
  );
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on port ${port} (${error.code}): set PORT to a free port.`);
  });

  async function close(): Promise<void> {
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleCheck);
    clearTimeout(timeout);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
