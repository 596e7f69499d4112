import { startHttpServer } from '../src/http/http-server.js';

/** Returns a loopback port that this test has just opened and closed. */
export async function findFreePort() {
  const server = await startHttpServer(() => {}, 0, '127.0.0.1');
  await server.close();
  return server.port;
}
