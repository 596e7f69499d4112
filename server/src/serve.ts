import { once } from 'node:events';
import type { RequestListener } from 'node:http';

import { closeDependencies, type Dependencies } from './dependencies.js';
import { startHttpServer } from './http/http-server.js';

/** Serves until SIGINT or SIGTERM, then finishes the requests in progress and closes `dependencies`. */
export async function serveUntilSignal(
  listener: RequestListener,
  dependencies: Dependencies,
  host?: string,
): Promise<void> {
  const { config, logger } = dependencies;
  const server = await startHttpServer(listener, config.PORT, host);
  logger.info({ port: server.port }, 'Server listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  logger.info('Server stopping');
  await server.close();
  await closeDependencies(dependencies);
}
