import type { Dependencies } from '../../dependencies.js';
import type { ApiRouter } from '../../http/api-router.js';
import { registerAiDraftRoutes } from './ai-draft-routes.js';
import { registerDraftMediaRoutes } from './draft-media-routes.js';
import { registerDraftRoutes } from './draft-routes.js';
import type { EditorServices } from './editor-services.js';
import { registerLyricRoutes } from './lyric-routes.js';
import { registerWordEditRoutes } from './word-edit-routes.js';

export function registerEditorRoutes(
  router: ApiRouter,
  dependencies: Dependencies,
  services: EditorServices,
): void {
  registerDraftRoutes(router, services);
  registerDraftMediaRoutes(router, services);
  registerLyricRoutes(router, dependencies);
  registerWordEditRoutes(router, services.wordEditService);
  registerAiDraftRoutes(router, services.aiDraftService);
}
