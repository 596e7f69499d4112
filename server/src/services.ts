import type { Dependencies } from './dependencies.js';
import { createSessionService, type SessionService } from './features/auth/session-service.js';

export interface Services {
  sessionService: SessionService;
}

export function createServices(dependencies: Dependencies): Services {
  const sessionService = createSessionService(dependencies);

  return {
    sessionService,
  };
}
