import type { Dependencies } from './dependencies.js';
import { registerHealthRoutes } from './features/health/health-routes.js';
import { registerSongRoutes } from './features/songs/song-routes.js';
import { createApiRouter, type ApiRouter } from './http/api-router.js';
import type { Services } from './services.js';

export function createRoutes(dependencies: Dependencies, services: Services): ApiRouter {
  const router = createApiRouter((token) => services.sessionService.findUserByToken(token));
  registerHealthRoutes(router, dependencies.database);
  registerSongRoutes(router, services.songService);
  return router;
}
