import type { Dependencies } from './dependencies.js';
import { createSessionService, type SessionService } from './features/auth/session-service.js';
import { createCatalogue, type Catalogue } from './features/songs/catalogue.js';
import { createSongService, type SongService } from './features/songs/song-service.js';

export interface Services {
  catalogue: Catalogue;
  songService: SongService;
  sessionService: SessionService;
}

export function createServices(dependencies: Dependencies): Services {
  const sessionService = createSessionService(dependencies);
  const catalogue = createCatalogue(dependencies);
  const songService = createSongService({
    ...dependencies,
    catalogue,
    listLearnedWordIds: () => Promise.resolve([]),
  });

  return {
    catalogue,
    songService,
    sessionService,
  };
}
