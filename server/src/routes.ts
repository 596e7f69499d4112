import type { Dependencies } from './dependencies.js';
import { registerAccountRoutes } from './features/account/account-routes.js';
import { registerAuthRoutes } from './features/auth/auth-routes.js';
import { registerWordRoutes } from './features/dictionary/word-routes.js';
import { registerEditorRoutes } from './features/editor/editor-routes.js';
import { registerGrammarRoutes } from './features/grammar/grammar-routes.js';
import { registerHealthRoutes } from './features/health/health-routes.js';
import { registerMediaRoutes } from './features/media/media-routes.js';
import { registerPlaylistRoutes } from './features/playlists/playlist-routes.js';
import { registerPurchaseRoutes } from './features/purchases/purchase-routes.js';
import { registerReportRoutes } from './features/reports/report-routes.js';
import { registerRequestQueueRoutes } from './features/requests/request-queue-routes.js';
import { registerRequestRoutes } from './features/requests/request-routes.js';
import { registerSettingsRoutes } from './features/settings/settings-routes.js';
import { registerSongRoutes } from './features/songs/song-routes.js';
import { registerSyncRoutes } from './features/sync/sync-routes.js';
import { registerTutorRoutes } from './features/tutor/tutor-routes.js';
import { registerLookupRoutes } from './features/vocab/lookup-routes.js';
import { registerVocabRoutes } from './features/vocab/vocab-routes.js';
import { type ApiRouter, createApiRouter } from './http/api-router.js';
import type { Services } from './services.js';

export function createRoutes(dependencies: Dependencies, services: Services): ApiRouter {
  const router = createApiRouter((token) => services.sessionService.findUserByToken(token));
  // Express tries routes in order, so the busiest come first.
  registerSongRoutes(router, services.songService);
  registerWordRoutes(router, services.wordService);
  registerMediaRoutes(router, services.mediaService);
  registerHealthRoutes(router, dependencies.database);

  registerAuthRoutes(router, services.authService, services.sessionService);
  registerAccountRoutes(router, services.accountService);
  registerPurchaseRoutes(router, services.purchaseService, dependencies.config.PURCHASE_WEBHOOK_SECRET);

  registerGrammarRoutes(router, services.grammarService);
  registerTutorRoutes(router, services.tutorService);
  registerReportRoutes(router, services.reportService);

  registerVocabRoutes(router, services.vocabService);
  registerLookupRoutes(router, services.lookupService);
  registerPlaylistRoutes(router, services.playlistService);
  registerSettingsRoutes(router, services.settingsService);
  registerSyncRoutes(router, services.syncService);

  registerEditorRoutes(router, dependencies, services);
  registerRequestRoutes(router, services.requestService);
  registerRequestQueueRoutes(router, services.requestQueueService);
  return router;
}
